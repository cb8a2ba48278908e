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

export type AccountWithBalance = Account & {
  /** Includes future-dated transactions and excludes holdings. */
  balanceMinor: number;
  /** `balanceMinor` plus the market value of the account's holdings. */
  valueMinor: number;
  holdingCount: number;
};

export const ACCOUNT_TYPE_LABELS: Record<Account['type'], string> = {
  bank: 'Bank account',
  cash: 'Cash',
  card: 'Card',
  savings: 'Savings',
  investment: 'Investment',
};
