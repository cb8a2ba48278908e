import { and, eq, gte, inArray, isNotNull, isNull, lt, not, or, sql, type SQL } from 'drizzle-orm';

import {
  findCategory,
  listCategories,
  listStoredIds,
  listSubtree,
  type CategoryNode,
  type CategoryTree,
} from '@/domain/finance/categoryTree';
import type { CashFlow, TransactionFilter } from '@/domain/finance/transactionFilter';
import { listCurrencies } from '@/domain/money/currencyAmounts';
import { parseAmount } from '@/domain/money/parseAmount';
import { matchesSearch } from '@/domain/text';
import type { DateRange } from '@/domain/time/localTime';

import { listAccounts } from './accountRepository';
import { getCategoryTree } from './categoryRepository';
import { isOneOf } from '../readRecords';
import { accounts, categories, transactions } from '../schema/financeTables';
import { selectMatchingIds } from '../searchIndex';
import type { DatabaseHandle } from '../types';

/**
 * The one definition of spending and income. It reads the kind of the stored category, even from a
 * tombstone, so deleting a category never turns its refunds into income.
 */
export const CASH_FLOW = sql<CashFlow | null>`case
  when ${transactions.type} = 'transfer' then null
  when ${transactions.holdingId} is not null and ${transactions.categoryId} is null then null
  when ${transactions.type} = 'expense' then 'spending'
  when ${transactions.categoryId} in (select id from ${categories} where kind = 'expense')
    then 'spending'
  else 'income' end`;

export function isInDateRange({ from, to }: DateRange): SQL | undefined {
  return and(gte(transactions.occurredAt, from), lt(transactions.occurredAt, to));
}

export function resolvesToOneOf(tree: CategoryTree, nodes: readonly CategoryNode[]): SQL {
  return isOneOf(transactions.categoryId, listStoredIds(tree, nodes));
}

/** Includes descendants. A null `categoryId` matches uncategorized spending and income. */
export function isInCategory(tree: CategoryTree, categoryId: string | null): SQL | undefined {
  const category = findCategory(tree, categoryId);
  if (categoryId !== null) return resolvesToOneOf(tree, category ? listSubtree(category) : []);
  return and(
    isNotNull(CASH_FLOW),
    or(isNull(transactions.categoryId), not(resolvesToOneOf(tree, listCategories(tree)))),
  );
}

function involvesAccount(accountId: string): SQL | undefined {
  return or(eq(transactions.accountId, accountId), eq(transactions.toAccountId, accountId));
}

/** The unary `+` keeps SQLite from searching each account instead of a date or category index. */
function hasCurrency(currency: string): SQL {
  return sql`+${transactions.accountId} in (select id from ${accounts} where currency = ${currency})`;
}

async function buildSearchCondition(
  db: DatabaseHandle,
  { text, locale }: NonNullable<TransactionFilter['search']>,
): Promise<SQL | undefined> {
  const tree = await getCategoryTree(db);
  const allAccounts = await listAccounts(db);
  const hasMatchingName = ({ name }: { name: string }) => matchesSearch(name, text);
  const amountConditions = listCurrencies(allAccounts).map((currency) => {
    const parsed = parseAmount(text, currency, locale);
    if ('error' in parsed) return undefined;
    return and(eq(transactions.amountMinor, Math.abs(parsed.amountMinor)), hasCurrency(currency));
  });
  return or(
    inArray(transactions.id, selectMatchingIds(db, 'transaction', text)),
    resolvesToOneOf(tree, listCategories(tree).filter(hasMatchingName).flatMap(listSubtree)),
    ...allAccounts.filter(hasMatchingName).map(({ id }) => involvesAccount(id)),
    ...amountConditions,
  );
}

async function buildCategoryCondition(
  db: DatabaseHandle,
  { categoryId, exactCategoryId }: TransactionFilter,
): Promise<SQL | undefined> {
  if (categoryId === undefined) return undefined;
  const tree = await getCategoryTree(db);
  const exactCategory = categoryId === exactCategoryId && findCategory(tree, categoryId);
  return exactCategory ? resolvesToOneOf(tree, [exactCategory]) : isInCategory(tree, categoryId);
}

export async function buildFilterCondition(
  db: DatabaseHandle,
  filter: TransactionFilter,
): Promise<SQL | undefined> {
  const { range, accountId, sourceAccountId, holdingId, type, flow, currency, search } = filter;
  return and(
    range && isInDateRange(range),
    accountId === undefined ? undefined : involvesAccount(accountId),
    sourceAccountId === undefined ? undefined : eq(transactions.accountId, sourceAccountId),
    await buildCategoryCondition(db, filter),
    holdingId === undefined ? undefined : eq(transactions.holdingId, holdingId),
    type && eq(transactions.type, type),
    flow && eq(CASH_FLOW, flow),
    currency === undefined ? undefined : hasCurrency(currency),
    search && (await buildSearchCondition(db, search)),
  );
}
