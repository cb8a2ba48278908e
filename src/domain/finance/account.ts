import { z } from 'zod';

import { currencySchema, nameSchema, type RecordMetadata } from '../records/fieldSchemas';

export const accountFieldsSchema = z.object({
  name: nameSchema,
  type: z.enum(['cash', 'bank', 'card', 'savings', 'investment']).default('bank'),
  currency: currencySchema,
  openingBalanceMinor: z.int('Enter an amount').default(0),
  archived: z.boolean().default(false),
});

export type AccountInput = z.input<typeof accountFieldsSchema>;
export type AccountFields = z.output<typeof accountFieldsSchema>;
export type Account = RecordMetadata & AccountFields;
