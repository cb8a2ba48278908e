import { z } from 'zod';

import {
  amountMinorSchema,
  currencySchema,
  idSchema,
  localTimeSchema,
  prioritySchema,
  titleSchema,
  transactionTypeSchema,
  weekdaysSchema,
} from './fieldSchemas.js';

export const eventTypeSchema = z.enum(['transaction_created', 'task_completed', 'habit_missed']);

const triggerSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('schedule'),
    frequency: z.enum(['daily', 'weekly', 'monthly']),
    weekdays: weekdaysSchema.describe('Applies to a weekly schedule. 0 is Sunday.'),
    dayOfMonth: z.int().min(1).max(31).describe('Applies to a monthly schedule.'),
    time: localTimeSchema,
  }),
  z.object({ type: eventTypeSchema }),
]);

export const conditionSchema = z.object({
  field: z.enum([
    'amountMinor',
    'type',
    'categoryId',
    'accountId',
    'title',
    'projectId',
    'habitId',
  ]),
  operator: z.enum(['is', 'greater_than', 'at_least', 'less_than', 'at_most', 'contains']),
  value: z.union([titleSchema, z.int()]),
  currency: currencySchema.optional().describe('Present when `field` is `amountMinor`.'),
});

export const transactionDetailsShape = {
  amountMinor: amountMinorSchema.describe('Minor units of the currency of `accountId`.'),
  accountId: idSchema,
  toAccountId: idSchema.nullable().describe('Null except for a transfer.'),
  categoryId: idSchema.nullable(),
  note: z.string(),
};

const actionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('create_transaction'),
    transactionType: transactionTypeSchema,
    ...transactionDetailsShape,
  }),
  z.object({ type: z.literal('send_notification'), title: titleSchema, body: z.string() }),
  z.object({ type: z.literal('create_note'), title: titleSchema, body: z.string() }),
  z.object({
    type: z.literal('create_task'),
    title: titleSchema,
    priority: prioritySchema,
    projectId: idSchema.nullable(),
    dueInDays: z.int().min(0),
  }),
]);

export const automationFieldsSchema = z.object({
  name: titleSchema,
  trigger: triggerSchema,
  conditions: z.array(conditionSchema),
  actions: z.array(actionSchema).min(1),
});
