import { logCategoryChange } from '@/database/repositories/categoryChangeRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { isCategoryUsed } from '@/database/repositories/categoryUsageRepository';
import type { WriteTransaction } from '@/database/types';
import { insertRecord } from '@/database/write/writeRecords';
import { DomainError, parseInput } from '@/domain/errors';
import {
  categoryFieldsSchema,
  type Category,
  type CategoryFields,
  type CategoryInput,
} from '@/domain/finance/category';
import {
  assertNoNewViolation,
  assertParentKind,
  buildEditedTree,
  getCategory,
  getNextSortOrder,
  listSiblings,
} from '@/domain/finance/categoryEdits';
import { planCategoryMove, type CategoryPosition } from '@/domain/finance/categoryMove';
import { findCategory, getCategoryPath } from '@/domain/finance/categoryTree';
import { quoteTitle } from '@/domain/text';

import { writeCategoryEdits } from './categoryChanges';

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

export async function updateCategory(
  tx: WriteTransaction,
  id: string,
  changes: Partial<Pick<CategoryFields, 'name' | 'kind' | 'parentId' | 'color' | 'icon'>>,
) {
  const tree = await getCategoryTree(tx.db);
  const category = getCategory(tree, id);
  const { name, kind, parentId, color, icon } = parseInput(categoryFieldsSchema, {
    ...category,
    ...changes,
  });
  if (kind !== category.kind && (await isCategoryUsed(tx.db, id))) {
    throw new DomainError('The type can’t change once the category is in use', 'kind');
  }
  assertParentKind(tree, { kind, parentId });
  const sortOrder =
    parentId === category.parentId
      ? category.sortOrder
      : getNextSortOrder(listSiblings(tree, { kind, parentId }));
  const edits = new Map([[id, { name, kind, parentId, color, icon, sortOrder }]]);
  buildEditedTree(tree, edits);
  await writeCategoryEdits(tx, tree, edits);
  const result = name === category.name ? 'edited' : `renamed to ${quoteTitle(name)}`;
  return logCategoryChange(tx, 'edit', `${quoteTitle(category.name)} ${result}`);
}

export async function moveCategory(tx: WriteTransaction, id: string, position: CategoryPosition) {
  const tree = await getCategoryTree(tx.db);
  await writeCategoryEdits(tx, tree, planCategoryMove(tree, id, position));
  const { name, parentId } = getCategory(tree, id);
  const parent = findCategory(tree, position.parentId);
  const destination = parent ? quoteTitle(parent.name) : 'the top level';
  const result = position.parentId === parentId ? 'reordered' : `moved to ${destination}`;
  return logCategoryChange(tx, 'move', `${quoteTitle(name)} ${result}`);
}

/** Descendants inherit `archived`, so restoring a category also restores its ancestors. */
export async function setCategoryArchived(tx: WriteTransaction, id: string, archived: boolean) {
  const tree = await getCategoryTree(tx.db);
  const category = getCategory(tree, id);
  const nodes = archived ? [category] : getCategoryPath(tree, id);
  await writeCategoryEdits(tx, tree, new Map(nodes.map((node) => [node.id, { archived }])));
  return logCategoryChange(
    tx,
    'archive',
    `${quoteTitle(category.name)} ${archived ? 'archived' : 'restored'}`,
  );
}
