import { z } from 'zod';

import { automationFieldsSchema, transactionDetailsShape } from './automationSchemas.js';
import {
  accountTypeSchema,
  amountMinorSchema,
  budgetPeriodSchema,
  currencySchema,
  idSchema,
  localDateSchema,
  localDateTimeSchema,
  localTimeSchema,
  prioritySchema,
  titleSchema,
  transactionTypeSchema,
  weekdaysSchema,
} from './fieldSchemas.js';

const repeatRuleSchema = z.string().nullable().describe('An RRULE without DTSTART.');

function defineProposal<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  description: string,
  fieldsShape: Shape,
) {
  return z.object({
    type: z.literal(type),
    fields: z.object(fieldsShape).describe(description),
    expiresAt: z.iso.datetime().describe('10 minutes after the response, by the server clock.'),
  });
}

export const proposalSchema = z
  .discriminatedUnion('type', [
    defineProposal('create_transaction', 'An expense, an income or a transfer.', {
      type: transactionTypeSchema,
      ...transactionDetailsShape,
      occurredAt: localDateTimeSchema,
    }),
    defineProposal('create_task', 'A task. An all-day task has `dueAt` at T00:00.', {
      title: titleSchema,
      dueAt: localDateTimeSchema.nullable(),
      isAllDay: z.boolean(),
      durationMin: z.int().positive().optional(),
      priority: prioritySchema,
      projectId: idSchema.nullable(),
      repeatRule: repeatRuleSchema,
    }),
    defineProposal('create_reminder', 'A reminder. `fireAt` is its first occurrence.', {
      title: titleSchema,
      fireAt: localDateTimeSchema,
      repeatRule: repeatRuleSchema,
    }),
    defineProposal('create_note', 'A note. At least one field is not empty.', {
      title: z.string(),
      body: z.string(),
    }),
    defineProposal('create_habit', 'A habit.', {
      name: titleSchema,
      weekdays: weekdaysSchema,
      targetPerDay: z.int().positive(),
      reminderTime: localTimeSchema.nullable(),
      startDate: localDateSchema,
    }),
    defineProposal('create_project', 'A project.', {
      name: titleSchema,
      targetDate: localDateSchema.nullable(),
    }),
    defineProposal('create_account', 'An account.', {
      name: titleSchema,
      type: accountTypeSchema,
      currency: currencySchema,
      openingBalanceMinor: z.int(),
    }),
    defineProposal('create_budget', 'A budget. `startDate` starts the current period.', {
      categoryId: idSchema,
      amountMinor: amountMinorSchema,
      currency: currencySchema,
      period: budgetPeriodSchema,
      startDate: localDateSchema,
    }),
    defineProposal('create_automation', 'An automation.', automationFieldsSchema.shape),
    defineProposal('append_diary_entry', 'A paragraph to append to the entry of `date`.', {
      date: localDateSchema,
      text: z.string().min(1),
    }),
    defineProposal('start_timer', 'A timer. `durationSec` is null for a stopwatch.', {
      mode: z.enum(['countdown', 'stopwatch']),
      durationSec: z.int().positive().nullable(),
      taskId: idSchema.nullable(),
    }),
    defineProposal('complete_task', 'The open task to complete.', { taskId: idSchema }),
    defineProposal('reschedule_task', 'A new schedule. `date` and `time` are never both null.', {
      taskId: idSchema,
      date: localDateSchema
        .nullable()
        .describe('YYYY-MM-DD. Null keeps the date of the task, or means today if it has none.'),
      time: localTimeSchema
        .nullable()
        .describe('HH:mm. Null keeps the time of the task, or means all-day if it has none.'),
    }),
    defineProposal('check_in_habit', 'One check-in.', { habitId: idSchema, date: localDateSchema }),
  ])
  .meta({ id: 'AgentProposal', description: 'An action that the user must confirm.' });

export const proposalTypeSchema = z.enum(
  proposalSchema.options.map(({ shape }) => shape.type.value),
);

export type Proposal = z.output<typeof proposalSchema>;
export type ProposalType = Proposal['type'];
export type ProposalFields<Type extends ProposalType> = Extract<Proposal, { type: Type }>['fields'];
