import { getCategoryTree } from '@/database/repositories/categoryRepository';
import type { WriteTransaction } from '@/database/types';
import { insertGeneratedRecord, insertRecord } from '@/database/write/writeRecords';
import {
  normalizeCategoryName,
  type Category,
  type CategoryFields,
} from '@/domain/finance/category';
import { getNextSortOrder, listSiblings } from '@/domain/finance/categoryEdits';
import { listCategories } from '@/domain/finance/categoryTree';
import { DEFAULT_CATEGORIES } from '@/domain/finance/defaultCategories';
import { deriveId } from '@/domain/ids';

type TemplateFields = Pick<CategoryFields, 'name' | 'kind' | 'color' | 'icon' | 'parentId'>;

/** Returns the existing category of this kind and name, at any level, or else a new one. */
async function ensureCategory(tx: WriteTransaction, fields: TemplateFields): Promise<Category> {
  const tree = await getCategoryTree(tx.db);
  const existing = listCategories(tree, fields.kind).find(
    ({ name }) => normalizeCategoryName(name) === normalizeCategoryName(fields.name),
  );
  if (existing) return existing;
  const input = { ...fields, sortOrder: getNextSortOrder(listSiblings(tree, fields)) };
  const generated = await insertGeneratedRecord(
    tx,
    'category',
    input,
    getDefaultCategoryId(fields.name),
  );
  return generated ?? insertRecord(tx, 'category', input);
}

/** The id is derived, so two devices that add the default set offline end up with one set. */
export function getDefaultCategoryId(name: string): string {
  return deriveId('default_category', name);
}

export async function addDefaultCategories(tx: WriteTransaction): Promise<void> {
  for (const { children, ...template } of DEFAULT_CATEGORIES) {
    const parent = await ensureCategory(tx, { ...template, parentId: null });
    // Children of a category that the user has nested could exceed the maximum depth.
    if (parent.parentId !== null) continue;
    for (const [name, icon] of Object.entries(children)) {
      await ensureCategory(tx, { ...template, name, icon, parentId: parent.id });
    }
  }
}
