import type { TransactionType } from './transaction';
import type { DateRange } from '../time/localTime';

/** A refund belongs to `spending`. Transfers and uncategorized holding trades have no flow. */
export type CashFlow = 'spending' | 'income';

/** Lists and totals take the same filter, so a figure equals the sum of the rows that it opens. */
export type TransactionFilter = {
  range?: DateRange;
  /** Matches both sides of a transfer. */
  accountId?: string;
  /** Like `accountId`, without incoming transfers. One index answers it. */
  sourceAccountId?: string;
  /** Includes descendants and replaced categories. Null selects uncategorized transactions. */
  categoryId?: string | null;
  /** While `categoryId` equals this id, that category's descendants are excluded. */
  exactCategoryId?: string;
  holdingId?: string;
  type?: TransactionType;
  flow?: CashFlow;
  currency?: string;
  /** Matches the note, the category's or account's name, or the amount as read in `locale`. */
  search?: { text: string; locale: string };
};

/** A filter for one period and one currency, and optionally one account in that currency. */
export type AnalyticsFilter = { range: DateRange; currency: string; accountId?: string };

export type TransactionTotals = {
  currency: string;
  /** Expenses less refunds. */
  spendingMinor: number;
  incomeMinor: number;
  transactionCount: number;
};
