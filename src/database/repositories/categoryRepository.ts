import { desc } from 'drizzle-orm';

import {
  buildCategoryTree,
  resolveReplacements,
  type CategoryTree,
} from '@/domain/finance/categoryTree';

import { isLive } from '../recordTables';
import { categories, transactions } from '../schema/financeTables';
import type { DatabaseHandle } from '../types';

const RECENT_TRANSACTION_COUNT = 200;

export async function getCategoryTree(db: DatabaseHandle): Promise<CategoryTree> {
  return buildCategoryTree(await db.select().from(categories));
}

/** Reads only the part of the tree that resolveCategoryId needs. */
export async function getCategoryReplacements(
  db: DatabaseHandle,
): Promise<Pick<CategoryTree, 'resolvedIds'>> {
  const { id, deletedAt, replacedById } = categories;
  const rows = await db.select({ id, deletedAt, replacedById }).from(categories);
  return { resolvedIds: resolveReplacements(rows) };
}

/** Returns the stored `categoryId` of each of the latest transactions, newest first. */
export async function listRecentCategoryIds(db: DatabaseHandle): Promise<(string | null)[]> {
  const rows = await db
    .select({ categoryId: transactions.categoryId })
    .from(transactions)
    .where(isLive(transactions))
    .orderBy(desc(transactions.occurredAt))
    .limit(RECENT_TRANSACTION_COUNT);
  return rows.map(({ categoryId }) => categoryId);
}
