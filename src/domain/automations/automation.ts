import { z } from 'zod';

import { transactionTypeSchema } from '../finance/transaction';
import { prioritySchema } from '../planner/task';
import {
  createNestedSchema,
  currencySchema,
  localDateTimeSchema,
  localTimeSchema,
  longTextSchema,
  nameSchema,
  positiveAmountSchema,
  referenceSchema,
  titleSchema,
  weekdaysSchema,
  type RecordMetadata,
} from '../records/fieldSchemas';

export const MAX_CONDITION_COUNT = 20;
export const MAX_ACTION_COUNT = 20;

const triggerSchema = z.discriminatedUnion('type', [
  createNestedSchema({
    type: z.literal('schedule'),
    frequency: z.enum(['daily', 'weekly', 'monthly']),
    weekdays: weekdaysSchema.min(1, 'Choose at least one day').default([1]),
    dayOfMonth: z.int().min(1).max(31).default(1),
    time: localTimeSchema,
  }),
  createNestedSchema({ type: z.literal('transaction_created') }),
  createNestedSchema({ type: z.literal('task_completed') }),
  createNestedSchema({ type: z.literal('habit_missed') }),
]);

/** conditions.ts lists the fields and operators of each trigger. */
const conditionSchema = createNestedSchema({
  field: z.string(),
  operator: z.string(),
  value: z.union([z.string(), z.number()]),
  /** The currency of an amount. Transactions in any other currency do not match. */
  currency: currencySchema.optional(),
});

const actionSchema = z.discriminatedUnion('type', [
  createNestedSchema({
    type: z.literal('create_transaction'),
    transactionType: transactionTypeSchema,
    amountMinor: positiveAmountSchema,
    accountId: z.string('Choose an account').min(1, 'Choose an account'),
    toAccountId: referenceSchema,
    categoryId: referenceSchema,
    note: longTextSchema.default(''),
  }),
  createNestedSchema({
    type: z.literal('send_notification'),
    title: titleSchema,
    body: longTextSchema.default(''),
  }),
  createNestedSchema({
    type: z.literal('create_task'),
    title: titleSchema,
    priority: prioritySchema.default(0),
    projectId: referenceSchema,
    dueInDays: z.int().min(0).nullable().default(0),
  }),
  createNestedSchema({
    type: z.literal('create_note'),
    title: titleSchema,
    body: longTextSchema.default(''),
  }),
]);

export const automationFieldsSchema = z.object({
  name: nameSchema,
  enabled: z.boolean().default(true),
  trigger: triggerSchema,
  conditions: z
    .array(conditionSchema)
    .max(MAX_CONDITION_COUNT, `Use ${MAX_CONDITION_COUNT} conditions or fewer`)
    .default([]),
  actions: z
    .array(actionSchema)
    .min(1, 'Add at least one action')
    .max(MAX_ACTION_COUNT, `Use ${MAX_ACTION_COUNT} actions or fewer`),
  activeFrom: localDateTimeSchema,
});

export type Trigger = z.output<typeof triggerSchema>;
export type TriggerType = Trigger['type'];
export type ScheduleTrigger = Extract<Trigger, { type: 'schedule' }>;
export type Condition = z.output<typeof conditionSchema>;
export type Action = z.output<typeof actionSchema>;
export type AutomationFields = z.output<typeof automationFieldsSchema>;
export type Automation = RecordMetadata & AutomationFields;
