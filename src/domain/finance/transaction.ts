import { z } from 'zod';

import {
  localDateTimeSchema,
  longTextSchema,
  positiveAmountSchema,
  referenceSchema,
  type RecordMetadata,
} from '../records/fieldSchemas';

export const transactionTypeSchema = z.enum(['expense', 'income', 'transfer']);

export const transactionFieldsSchema = z.object({
  type: transactionTypeSchema,
  amountMinor: positiveAmountSchema,
  accountId: z.string('Choose an account').min(1, 'Choose an account'),
  toAccountId: referenceSchema,
  categoryId: referenceSchema,
  occurredAt: localDateTimeSchema,
  note: longTextSchema.default(''),
  holdingId: referenceSchema,
  automationRunId: referenceSchema,
});

export type TransactionInput = z.input<typeof transactionFieldsSchema>;
export type TransactionFields = z.output<typeof transactionFieldsSchema>;
export type Transaction = RecordMetadata & TransactionFields;
export type TransactionType = Transaction['type'];

export const TRANSACTION_TYPE_LABELS: Record<TransactionType, string> = {
  expense: 'Expense',
  income: 'Income',
  transfer: 'Transfer',
};

export const TRANSACTION_TYPE_OPTIONS = transactionTypeSchema.options.map((value) => ({
  value,
  label: TRANSACTION_TYPE_LABELS[value],
}));
