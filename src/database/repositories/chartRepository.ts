// A chart has one currency, so these totals need no join with accounts, unlike totalsRepository's.
import { and, sql, type SQL } from 'drizzle-orm';

import type { DailyBalanceChange } from '@/domain/finance/balanceTrend';
import type { AnalyticsFilter, TransactionFilter } from '@/domain/finance/transactionFilter';
import type { DateRange } from '@/domain/time/localTime';

import { INCOME_SUM, PERIOD_STARTS, SPENDING_SUM } from './totalsRepository';
import { buildFilterCondition } from './transactionConditions';
import { isLive } from '../recordTables';
import { transactions } from '../schema/financeTables';
import type { DatabaseHandle } from '../types';

async function buildCondition(db: DatabaseHandle, filter: TransactionFilter) {
  return and(isLive(transactions), await buildFilterCondition(db, filter));
}

/** Returns one entry per stored `categoryId`, which may name a tombstone. */
export async function sumSpendingByStoredCategory(db: DatabaseHandle, filter: AnalyticsFilter) {
  return db
    .select({ categoryId: transactions.categoryId, spendingMinor: SPENDING_SUM })
    .from(transactions)
    .where(await buildCondition(db, filter))
    .groupBy(transactions.categoryId);
}

/** A subquery over the `range` of the outer query's `scope`. Unlike GROUP BY, it needs no sort. */
function selectForScope(total: SQL<number>, condition: SQL | undefined): SQL {
  return sql`(select ${total} from ${transactions}
    where ${transactions.occurredAt} >= scope.value ->> '$.range.from'
      and ${transactions.occurredAt} < scope.value ->> '$.range.to' and ${condition})`;
}

/** Returns one entry for each of `ranges`, in order. They replace the range of `filter`. */
export async function sumCashFlowByRange(
  db: DatabaseHandle,
  filter: AnalyticsFilter,
  ranges: readonly DateRange[],
) {
  const condition = await buildCondition(db, { ...filter, range: undefined });
  const rows = await db.values<[number, number]>(sql`
    select ${selectForScope(INCOME_SUM, condition)}, ${selectForScope(SPENDING_SUM, condition)}
    from json_each(${JSON.stringify(ranges.map((range) => ({ range })))}) as scope
    order by scope.key`);
  return rows.map(([incomeMinor, spendingMinor]) => ({ incomeMinor, spendingMinor }));
}

/** Returns the spending of each of `scopes`, in order. `categoryIds` are stored ids. */
export async function sumSpendingByScope(
  db: DatabaseHandle,
  currency: string,
  scopes: readonly { range: DateRange; categoryIds: readonly string[] }[],
): Promise<number[]> {
  const condition = and(
    sql`${transactions.categoryId} in (select value from json_each(scope.value, '$.categoryIds'))`,
    await buildCondition(db, { currency }),
  );
  const rows = await db.values<[number]>(sql`
    select ${selectForScope(SPENDING_SUM, condition)}
    from json_each(${JSON.stringify(scopes)}) as scope
    order by scope.key`);
  return rows.map(([spendingMinor]) => spendingMinor);
}

/** Without `accountId`, both sides of a transfer are included and cancel out. */
function sumBalanceEffect(accountId: string | undefined): SQL<number> {
  const { type, amountMinor, toAccountId } = transactions;
  const transferSign =
    accountId === undefined ? sql`0` : sql`iif(${toAccountId} = ${accountId}, 1, -1)`;
  return sql`coalesce(sum(${amountMinor}
    * case ${type} when 'expense' then -1 when 'income' then 1 else ${transferSign} end), 0)`;
}

/** Unlike income less spending, a balance change includes transfers and holding trades. */
export async function getBalanceChangeTotal(
  db: DatabaseHandle,
  filter: AnalyticsFilter,
): Promise<number> {
  const [row] = await db
    .select({ changeMinor: sumBalanceEffect(filter.accountId) })
    .from(transactions)
    .where(await buildCondition(db, filter));
  return row?.changeMinor ?? 0;
}

/** Returns one entry per day that has a transaction, in date order. */
export async function listDailyBalanceChanges(
  db: DatabaseHandle,
  filter: AnalyticsFilter,
): Promise<DailyBalanceChange[]> {
  return db
    .select({ date: PERIOD_STARTS.day, changeMinor: sumBalanceEffect(filter.accountId) })
    .from(transactions)
    .where(await buildCondition(db, filter))
    .groupBy(PERIOD_STARTS.day)
    .orderBy(PERIOD_STARTS.day);
}
