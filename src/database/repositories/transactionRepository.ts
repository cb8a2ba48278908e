import { and, desc, eq, not, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { findCategory, type CategoryNode } from '@/domain/finance/categoryTree';
import type { Transaction } from '@/domain/finance/transaction';
import type { CashFlow, TransactionFilter } from '@/domain/finance/transactionFilter';
import { addDays, getDatePart } from '@/domain/time/localTime';

import { getCategoryTree } from './categoryRepository';
import { getSettings } from './settingsRepository';
import { listPeriodTotals } from './totalsRepository';
import { buildFilterCondition, CASH_FLOW } from './transactionConditions';
import { isLive } from '../recordTables';
import { accounts, holdings, transactions } from '../schema/financeTables';
import type { DatabaseHandle } from '../types';

export type TransactionListItem = Transaction & {
  currency: string;
  flow: CashFlow | null;
  category: CategoryNode | null;
  accountName: string | null;
  toAccountName: string | null;
  holdingSymbol: string | null;
};

const toAccounts = alias(accounts, 'to_accounts');

/** Selects live transactions with their references resolved, newest first. */
async function selectTransactions(
  db: DatabaseHandle,
  condition: SQL | undefined,
  limit: number,
): Promise<TransactionListItem[]> {
  const tree = await getCategoryTree(db);
  const { defaultCurrency } = await getSettings(db);
  const rows = await db
    .select({
      transaction: transactions,
      flow: CASH_FLOW,
      currency: accounts.currency,
      accountName: accounts.name,
      toAccountName: toAccounts.name,
      holdingSymbol: holdings.symbol,
    })
    .from(transactions)
    .leftJoin(accounts, eq(accounts.id, transactions.accountId))
    .leftJoin(toAccounts, eq(toAccounts.id, transactions.toAccountId))
    .leftJoin(holdings, eq(holdings.id, transactions.holdingId))
    .where(and(isLive(transactions), condition))
    .orderBy(desc(transactions.occurredAt), desc(transactions.createdAt), desc(transactions.id))
    .limit(limit);
  return rows.map(({ transaction, currency, ...references }) => ({
    ...transaction,
    ...references,
    // Sync can deliver a transaction before its account.
    currency: currency ?? defaultCurrency,
    category: findCategory(tree, transaction.categoryId),
  }));
}

/** The order of selectTransactions. */
function compareNewestFirst(first: Transaction, second: Transaction): number {
  const toSortKey = ({ occurredAt, createdAt, id }: Transaction) => occurredAt + createdAt + id;
  return toSortKey(first) < toSortKey(second) ? 1 : -1;
}

export async function listTransactions(
  db: DatabaseHandle,
  { accountId, ...otherFilters }: TransactionFilter,
  limit: number,
): Promise<TransactionListItem[]> {
  const condition = await buildFilterCondition(db, otherFilters);
  if (accountId === undefined) return selectTransactions(db, condition, limit);
  // One query for both sides would scan every account's transactions until it had `limit` rows.
  const isSource = eq(transactions.accountId, accountId);
  const isDestination = and(eq(transactions.toAccountId, accountId), not(isSource));
  const items = [
    ...(await selectTransactions(db, and(condition, isSource), limit)),
    ...(await selectTransactions(db, and(condition, isDestination), limit)),
  ];
  return items.sort(compareNewestFirst).slice(0, limit);
}

/** What a bulk action needs to know about a transaction. */
export type TransactionSummary = Pick<TransactionListItem, 'id' | 'type' | 'flow'>;

/** Returns every match of `filter`, unordered and without paging. */
export async function listTransactionSummaries(
  db: DatabaseHandle,
  filter: TransactionFilter,
): Promise<TransactionSummary[]> {
  const condition = await buildFilterCondition(db, filter);
  return db
    .select({ id: transactions.id, type: transactions.type, flow: CASH_FLOW })
    .from(transactions)
    .where(and(isLive(transactions), condition));
}

/** `dayTotals` cover whole days, also where `limit` ends the page in the middle of one. */
export async function getTransactionPage(
  db: DatabaseHandle,
  filter: TransactionFilter,
  limit: number,
) {
  const items = await listTransactions(db, filter, limit);
  const [newest, oldest] = [items[0], items.at(-1)];
  if (!newest || !oldest) return { items, dayTotals: [] };
  const range = {
    from: getDatePart(oldest.occurredAt),
    to: addDays(getDatePart(newest.occurredAt), 1),
  };
  // An incoming transfer is neither spending nor income, so the totals need only the source side.
  const totalsFilter = {
    ...filter,
    range,
    accountId: undefined,
    sourceAccountId: filter.accountId,
  };
  return { items, dayTotals: await listPeriodTotals(db, totalsFilter, 'day') };
}
