import { useCategoryPicker } from '@/components/finance/useCategoryPicker';
import type { Category } from '@/domain/finance/category';
import { isWithinCategory, type CategoryTree } from '@/domain/finance/categoryTree';

import { canHaveChildren } from './treeRows';

type Child = Pick<Category, 'kind' | 'parentId'> & { id?: string };

/** The picker omits the category's own subtree, so a cycle cannot be chosen. */
export function useParentPicker(tree: CategoryTree) {
  const pickCategory = useCategoryPicker();
  return (title: string, { id, kind, parentId }: Child) =>
    pickCategory({
      title,
      kind,
      selectedId: parentId,
      noneLabel: 'Top level',
      isListed: (candidate) =>
        canHaveChildren(candidate) &&
        (id === undefined || !isWithinCategory(tree, candidate.id, id)),
    });
}
