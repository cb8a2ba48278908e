import { useId } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { isCategoryUsed } from '@/database/repositories/categoryUsageRepository';
import { getCategory } from '@/domain/finance/categoryEdits';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useCategoryTree } from '@/hooks/useFinance';
import type { ScreenProps } from '@/navigation/types';

import { CategoryForm } from './CategoryForm';

export function CategoryEditScreen({ route }: ScreenProps<'CategoryEdit'>) {
  const { categoryId, initialValues } = route.params;
  const treeQuery = useCategoryTree();
  // Not EditorLoader: the category that a merge cycle leaves visible is stored as a tombstone.
  const baselineQuery = useDatabaseQuery({
    key: ['categoryBaseline', useId()],
    topics: [],
    read: async (db) =>
      categoryId === undefined
        ? { category: null, isUsed: false }
        : {
            category: getCategory(await getCategoryTree(db), categoryId),
            isUsed: await isCategoryUsed(db, categoryId),
          },
  });

  return (
    <StackScreen title={categoryId === undefined ? 'New category' : 'Edit category'} isForm>
      <QueryView query={baselineQuery}>
        {(baseline) => (
          <QueryView query={treeQuery}>
            {(tree) => <CategoryForm {...baseline} tree={tree} initialValues={initialValues} />}
          </QueryView>
        )}
      </QueryView>
    </StackScreen>
  );
}
