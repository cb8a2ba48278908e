import { z } from 'zod';

import { isSupportedDate } from '../localTime.js';
import {
  accountTypeSchema,
  currencySchema,
  idSchema,
  localDateTimeSchema,
  MAX_MESSAGE_LENGTH,
  MAX_TITLE_LENGTH,
} from './fieldSchemas.js';
import { proposalSchema, proposalTypeSchema } from './proposalSchemas.js';
import { querySchema } from './querySchemas.js';

const MAX_RECORDS_PER_LIST = 2000;

const nameSchema = z.string().max(MAX_TITLE_LENGTH);

function createListSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.array(z.object({ id: idSchema, ...shape })).max(MAX_RECORDS_PER_LIST);
}

function isLocale(locale: string): boolean {
  try {
    return Intl.getCanonicalLocales(locale).length === 1;
  } catch {
    return false;
  }
}

const draftEnvelopeSchema = z.looseObject({ intent: proposalTypeSchema }).meta({
  id: 'AgentDraft',
  description:
    'The request in progress. Echo it in the next message, until its proposal is confirmed, cancelled or expired. The server owns every field but `intent`, and ignores a draft whose fields are invalid.',
});

const contextSchema = z
  .object({
    now: localDateTimeSchema.refine(isSupportedDate, 'Expected a year from 2000 to 2999'),
    locale: z
      .string()
      .max(64)
      .refine(isLocale, 'Expected a BCP 47 tag')
      .describe('A BCP 47 tag. It decides how "2.400" and "3/4" are read.'),
    defaultCurrency: currencySchema,
    weekStart: z.int().min(0).max(6).describe('0 is Sunday.'),
    accounts: createListSchema({
      name: nameSchema,
      type: accountTypeSchema,
      currency: currencySchema,
    }),
    categories: createListSchema({
      name: nameSchema,
      kind: z.enum(['expense', 'income']),
      parentId: idSchema.nullable(),
    }),
    projects: createListSchema({ name: nameSchema }),
    habits: createListSchema({ name: nameSchema }),
    openTasks: createListSchema({ title: nameSchema }),
    draft: draftEnvelopeSchema.optional(),
  })
  .meta({ id: 'AgentContext', description: 'Names of active records. No amounts or long text.' });

export const agentRequestSchema = z
  .object({ text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH), context: contextSchema })
  .meta({ id: 'AgentRequest' });

export const agentResponseSchema = z
  .union([
    z
      .object({
        proposal: proposalSchema,
        draft: draftEnvelopeSchema,
        isCorrection: z
          .boolean()
          .describe(
            'True when this continues the echoed draft, and so replaces any proposal made from it.',
          ),
      })
      .meta({ id: 'AgentProposalResponse' }),
    z.object({ reply: z.string(), query: querySchema }).meta({ id: 'AgentQueryResponse' }),
    z
      .object({
        reply: z.string(),
        draft: draftEnvelopeSchema.optional(),
        suggestions: z
          .array(z.string())
          .optional()
          .describe('Each can be sent as it is, as the next `text`.'),
        isCancellation: z
          .boolean()
          .optional()
          .describe(
            'True when the user withdrew or reopened the echoed draft, which cancels any proposal made from it.',
          ),
      })
      .meta({
        id: 'AgentReplyResponse',
        description:
          'With `draft`, a question about a missing detail. Otherwise help or a refusal.',
      }),
  ])
  .meta({ id: 'AgentResponse' });

export type AgentContext = z.output<typeof contextSchema>;
export type AgentRequest = z.output<typeof agentRequestSchema>;
export type AgentResponse = z.output<typeof agentResponseSchema>;
