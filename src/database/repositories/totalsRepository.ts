import { and, count, eq, sql, type SQL } from 'drizzle-orm';

import { resolveCategoryId } from '@/domain/finance/categoryTree';
import type {
  CashFlow,
  TransactionFilter,
  TransactionTotals,
} from '@/domain/finance/transactionFilter';
import type { LocalDate } from '@/domain/time/localTime';

import { getCategoryReplacements } from './categoryRepository';
import { buildFilterCondition, CASH_FLOW } from './transactionConditions';
import { isLive } from '../recordTables';
import { accounts, transactions } from '../schema/financeTables';
import type { DatabaseHandle } from '../types';

export type CategoryTotals = TransactionTotals & { categoryId: string | null };
export type PeriodTotals = TransactionTotals & { startDate: LocalDate };

export const PERIOD_STARTS = {
  day: sql<LocalDate>`substr(${transactions.occurredAt}, 1, 10)`,
  month: sql<LocalDate>`substr(${transactions.occurredAt}, 1, 8) || '01'`,
};

function sumFlow(flow: CashFlow, amount: SQL): SQL<number> {
  return sql`coalesce(sum(${amount}) filter (where ${CASH_FLOW} = ${flow}), 0)`;
}

export const INCOME_SUM = sumFlow('income', sql`${transactions.amountMinor}`);
export const SPENDING_SUM = sumFlow(
  'spending',
  sql`iif(${transactions.type} = 'expense', ${transactions.amountMinor}, -${transactions.amountMinor})`,
);

function selectTotals<Key>(db: DatabaseHandle, condition: SQL | undefined, groupKey: SQL<Key>) {
  return (
    db
      .select({
        groupKey,
        totals: {
          currency: accounts.currency,
          spendingMinor: SPENDING_SUM,
          incomeMinor: INCOME_SUM,
          transactionCount: count(),
        },
      })
      .from(transactions)
      // SQLite does not reorder a cross join, so `condition` chooses the covering index.
      .crossJoin(accounts)
      .where(and(eq(accounts.id, transactions.accountId), isLive(transactions), condition))
      .groupBy(groupKey, accounts.currency)
  );
}

/** Returns one entry per currency. */
export async function sumTransactions(
  db: DatabaseHandle,
  condition: SQL | undefined,
): Promise<TransactionTotals[]> {
  return (await selectTotals(db, condition, sql`null`)).map(({ totals }) => totals);
}

/** Returns one entry per currency and stored `categoryId`, which may name a tombstone. */
export async function sumByStoredCategory(
  db: DatabaseHandle,
  condition: SQL | undefined,
): Promise<CategoryTotals[]> {
  const rows = await selectTotals(db, condition, sql<string | null>`${transactions.categoryId}`);
  return rows.map(({ groupKey, totals }) => ({ ...totals, categoryId: groupKey }));
}

/** Returns spending and income per currency. */
export async function listCurrencyTotals(
  db: DatabaseHandle,
  filter: TransactionFilter,
): Promise<TransactionTotals[]> {
  return sumTransactions(db, await buildFilterCondition(db, filter));
}

/** Returns one entry per currency and day or month that has a transaction. */
export async function listPeriodTotals(
  db: DatabaseHandle,
  filter: TransactionFilter,
  period: keyof typeof PERIOD_STARTS,
): Promise<PeriodTotals[]> {
  const condition = await buildFilterCondition(db, filter);
  const rows = await selectTotals(db, condition, PERIOD_STARTS[period]);
  return rows.map(({ groupKey, totals }) => ({ ...totals, startDate: groupKey }));
}

/** Returns one entry per currency and resolved category. An entry excludes descendants. */
export async function listCategoryTotals(
  db: DatabaseHandle,
  filter: TransactionFilter,
): Promise<CategoryTotals[]> {
  const replacements = await getCategoryReplacements(db);
  const condition = await buildFilterCondition(db, filter);
  const entries = new Map<string, CategoryTotals>();
  for (const totals of await sumByStoredCategory(db, condition)) {
    const categoryId = resolveCategoryId(replacements, totals.categoryId);
    const entryKey = `${categoryId}/${totals.currency}`;
    const entry = entries.get(entryKey);
    if (entry) {
      entry.spendingMinor += totals.spendingMinor;
      entry.incomeMinor += totals.incomeMinor;
      entry.transactionCount += totals.transactionCount;
    } else {
      entries.set(entryKey, { ...totals, categoryId });
    }
  }
  return [...entries.values()];
}
