import {
  listCategoryChanges,
  markCategoryChangeUndone,
} from '@/database/repositories/categoryChangeRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { isCategoryUsed } from '@/database/repositories/categoryUsageRepository';
import type { WriteTransaction } from '@/database/types';
import { undoChanges, UndoConflictError } from '@/database/write/undoChanges';
import { writeUserEdits } from '@/database/write/writeRecords';
import {
  assertNoNewViolation,
  listEditedRows,
  type CategoryEdits,
} from '@/domain/finance/categoryEdits';
import { listCategories, type CategoryTree } from '@/domain/finance/categoryTree';

export async function writeCategoryEdits(
  tx: WriteTransaction,
  tree: CategoryTree,
  edits: CategoryEdits,
): Promise<void> {
  await writeUserEdits(tx, 'category', listEditedRows(tree, edits, tx.now));
}

/**
 * Changes can be undone in any order. Restoring rows that are unchanged can still conflict with a
 * later edit of other rows, so the resulting tree is validated too.
 */
export async function undoCategoryChange(tx: WriteTransaction, changeId: number): Promise<void> {
  const change = (await listCategoryChanges(tx.db)).find(({ id }) => id === changeId);
  if (change?.undoneAt !== null) throw new UndoConflictError();
  const tree = await getCategoryTree(tx.db);
  await undoChanges(tx, change.recordChanges);

  const restoredTree = await getCategoryTree(tx.db);
  assertNoNewViolation(tree, restoredTree);
  for (const { id, kind } of listCategories(restoredTree)) {
    const changesKind = tree.storedById.get(id)?.kind !== kind;
    if (changesKind && (await isCategoryUsed(tx.db, id))) throw new UndoConflictError();
  }
  await markCategoryChangeUndone(tx, changeId);
}
