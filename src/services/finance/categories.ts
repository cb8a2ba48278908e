import { getCategoryTree } from '@/database/repositories/categoryRepository';
import type { WriteTransaction } from '@/database/types';
import { insertRecord } from '@/database/write/writeRecords';
import { parseInput } from '@/domain/errors';
import { categoryFieldsSchema, type Category, type CategoryInput } from '@/domain/finance/category';
import {
  assertNoNewViolation,
  assertParentKind,
  getNextSortOrder,
  listSiblings,
} from '@/domain/finance/categoryEdits';

/** Adds the category after its siblings. */
export async function createCategory(
  tx: WriteTransaction,
  input: CategoryInput,
): Promise<Category> {
  const fields = parseInput(categoryFieldsSchema, input);
  const tree = await getCategoryTree(tx.db);
  assertParentKind(tree, fields);
  const sortOrder = getNextSortOrder(listSiblings(tree, fields));
  const category = await insertRecord(tx, 'category', { ...fields, sortOrder });
  assertNoNewViolation(tree, await getCategoryTree(tx.db));
  return category;
}
