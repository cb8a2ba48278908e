import { z } from 'zod';

import { isSupportedDate } from '../localTime.js';
import { conditionSchema, eventTypeSchema } from './automationSchemas.js';
import {
  accountTypeSchema,
  budgetPeriodSchema,
  currencySchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  MAX_MESSAGE_LENGTH,
  prioritySchema,
  transactionTypeSchema,
  weekdaysSchema,
} from './fieldSchemas.js';
import { proposalTypeSchema } from './proposalSchemas.js';

export const MAX_SUGGESTION_COUNT = 6;

const textSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);
const dateSchema = localDateSchema.refine(isSupportedDate);

const amountSchema = z.object({
  /** Major units, because the exponent is unknown until the account is. */
  decimal: z
    .string()
    .max(MAX_MESSAGE_LENGTH)
    .regex(/^\d+(\.\d+)?$/),
  sign: z.enum(['+', '-']).optional(),
  currency: currencySchema.optional(),
});

export const recurrenceSchema = z.object({
  frequency: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
  interval: z.int().min(1).max(365),
  weekdays: weekdaysSchema.optional(),
  monthDay: z.int().min(1).max(31).optional(),
  /** With one weekday, the nth such day of the month. -1 is the last. */
  weekdayPosition: z.literal([1, 2, 3, 4, -1]).optional(),
});

const slotsSchema = z
  .object({
    title: textSchema,
    body: textSchema,
    amount: amountSchema,
    currency: currencySchema,
    transactionType: transactionTypeSchema,
    accountType: accountTypeSchema,
    accountId: idSchema.nullable(),
    toAccountId: idSchema.nullable(),
    categoryId: idSchema.nullable(),
    projectId: idSchema.nullable(),
    habitId: idSchema.nullable(),
    taskId: idSchema.nullable(),
    /** The records that an ambiguous name could mean. */
    candidateIds: z.array(idSchema).max(MAX_SUGGESTION_COUNT),
    date: dateSchema,
    time: localTimeSchema.nullable(),
    recurrence: recurrenceSchema.nullable(),
    repeatCount: z.int().min(1).max(999),
    repeatUntil: dateSchema,
    repeatLength: z.object({
      count: z.int().min(1).max(999),
      unit: z.enum(['day', 'week', 'month', 'year']),
    }),
    /** The typed part of a schedule that no extractor understood. */
    unparsedSchedule: textSchema,
    durationSec: z.number().min(0),
    timerMode: z.enum(['countdown', 'stopwatch']),
    priority: prioritySchema,
    period: budgetPeriodSchema,
    targetPerDay: z.int().min(0),
    eventType: eventTypeSchema,
    conditions: z.array(conditionSchema).max(20),
    /** The typed part of an automation's trigger that no extractor understood. */
    unparsedCondition: textSchema.nullable(),
    actionType: z.enum(['create_transaction', 'send_notification', 'create_task', 'create_note']),
  })
  .partial();

export const draftSchema = z.object({
  intent: proposalTypeSchema,
  slots: slotsSchema,
  /** The slot that the last question asked for. It is absent after a proposal. */
  pendingSlot: slotsSchema.keyof().optional(),
});

export type Amount = z.output<typeof amountSchema>;
export type Recurrence = z.output<typeof recurrenceSchema>;
/** A slot is undefined until it is mentioned. A null id is a name that matched no single record. */
export type Slots = z.output<typeof slotsSchema>;
export type Draft = z.output<typeof draftSchema>;
