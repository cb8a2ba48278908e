import { z } from 'zod';

import { idSchema, localDateSchema } from './fieldSchemas.js';

const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .meta({ id: 'AgentDateRange', description: '`from` is inclusive and `to` is exclusive.' });

const accountFilterSchema = idSchema.nullable().describe('Null selects every account.');

export const querySchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('balance'), accountId: accountFilterSchema }),
    z.object({
      type: z.literal('spending'),
      range: dateRangeSchema,
      categoryId: idSchema
        .nullable()
        .describe('Includes its subcategories. Null selects every category.'),
      accountId: accountFilterSchema,
    }),
    z.object({
      type: z.literal('budget'),
      categoryId: idSchema.nullable().describe('Null selects every budget.'),
    }),
    z.object({ type: z.literal('agenda'), range: dateRangeSchema }),
    z.object({
      type: z.literal('streak'),
      habitId: idSchema.nullable().describe('Null selects every habit.'),
    }),
  ])
  .meta({ id: 'AgentQuery', description: 'A question that the app answers from its database.' });

export type Query = z.output<typeof querySchema>;
export type DateRange = z.output<typeof dateRangeSchema>;
