import { listRecentCategoryIds } from '@/database/repositories/categoryRepository';
import { groupBy } from '@/domain/collections';
import type { CategoryKind } from '@/domain/finance/category';
import { findCategory, type CategoryNode } from '@/domain/finance/categoryTree';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useCategoryTree } from './useFinance';

type CategoryUsage = { category: CategoryNode; transactionCount: number };

/** The active categories of the latest transactions, the most recently used first. */
export function useCategoryUsage(kind?: CategoryKind): CategoryUsage[] {
  const tree = useCategoryTree().data;
  const { data: categoryIds = [] } = useDatabaseQuery({
    key: ['recentCategoryIds'],
    topics: ['transaction'],
    read: listRecentCategoryIds,
  });
  if (!tree) return [];
  return [...groupBy(categoryIds, (id) => findCategory(tree, id))].flatMap(([category, ids]) =>
    category && !category.archived && (kind === undefined || category.kind === kind)
      ? [{ category, transactionCount: ids.length }]
      : [],
  );
}
