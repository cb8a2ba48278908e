import { desc, eq, lte } from 'drizzle-orm';

import { categoryChanges } from '../schema/financeTables';
import type { DatabaseHandle, WriteTransaction } from '../types';

export const MAX_CATEGORY_CHANGE_COUNT = 20;

export type CategoryChange = typeof categoryChanges.$inferSelect;

/** Returns the newest change first. */
export function listCategoryChanges(db: DatabaseHandle): Promise<CategoryChange[]> {
  return db.select().from(categoryChanges).orderBy(desc(categoryChanges.id));
}

/** Logs everything that `tx` has written so far. Returns undefined when it has written nothing. */
export async function logCategoryChange(
  tx: WriteTransaction,
  action: CategoryChange['action'],
  summary: string,
): Promise<CategoryChange | undefined> {
  if (tx.changes.size === 0) return undefined;
  const [latestChange] = await listCategoryChanges(tx.db);
  const id = (latestChange?.id ?? 0) + 1;
  const change = {
    id,
    action,
    summary,
    recordChanges: [...tx.changes.values()],
    createdAt: tx.now,
    undoneAt: null,
  };
  await tx.db.insert(categoryChanges).values(change);
  await tx.db
    .delete(categoryChanges)
    .where(lte(categoryChanges.id, id - MAX_CATEGORY_CHANGE_COUNT));
  tx.changedTopics.add('category_change');
  return change;
}

export async function markCategoryChangeUndone(tx: WriteTransaction, id: number): Promise<void> {
  await tx.db.update(categoryChanges).set({ undoneAt: tx.now }).where(eq(categoryChanges.id, id));
  tx.changedTopics.add('category_change');
}
