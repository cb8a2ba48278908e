import type { TransactionTotals } from './transactionFilter';
import type { DateRange } from '../time/localTime';

export type PeriodCashFlow = {
  range: DateRange;
  incomeMinor: number;
  spendingMinor: number;
  /** The share of income that was not spent. Negative when overspent, and null without income. */
  savedPercent: number | null;
};

export function buildCashFlow(
  range: DateRange,
  totals: Pick<TransactionTotals, 'incomeMinor' | 'spendingMinor'> | undefined,
): PeriodCashFlow {
  const { incomeMinor = 0, spendingMinor = 0 } = totals ?? {};
  const savedPercent =
    incomeMinor === 0 ? null : (100 * (incomeMinor - spendingMinor)) / incomeMinor;
  return { range, incomeMinor, spendingMinor, savedPercent };
}
