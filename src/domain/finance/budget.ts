import { z } from 'zod';

import {
  createNestedSchema,
  currencySchema,
  localDateSchema,
  positiveAmountSchema,
  type RecordMetadata,
} from '../records/fieldSchemas';

export const budgetFieldsSchema = z.object({
  categoryId: z.string('Choose a category').min(1, 'Choose a category'),
  amountMinor: positiveAmountSchema,
  currency: currencySchema,
  period: z.enum(['weekly', 'monthly', 'yearly']),
  startDate: localDateSchema,
  /** Earlier amounts in ascending order. Each `endDate` is exclusive. */
  amountHistory: z
    .array(createNestedSchema({ amountMinor: positiveAmountSchema, endDate: localDateSchema }))
    .default([]),
});

export type BudgetFields = z.output<typeof budgetFieldsSchema>;
export type Budget = RecordMetadata & BudgetFields;
export type BudgetPeriod = Budget['period'];

export const BUDGET_PERIOD_LABELS: Record<BudgetPeriod, { adjective: string; unit: string }> = {
  weekly: { adjective: 'Weekly', unit: 'week' },
  monthly: { adjective: 'Monthly', unit: 'month' },
  yearly: { adjective: 'Yearly', unit: 'year' },
};
