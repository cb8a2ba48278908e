import { useCategoryPicker } from '@/components/finance/useCategoryPicker';
import { isCategoryUsed } from '@/database/repositories/categoryUsageRepository';
import type { CategoryNode, CategoryTree } from '@/domain/finance/categoryTree';
import { isValidTarget, type CategoryRemoval } from '@/domain/finance/removalEdits';
import { describeCategories } from '@/domain/finance/removalPlan';
import { useRunCommand } from '@/hooks/useCommand';
import { removeCategories } from '@/services/finance/categoryRemoval';
import { useShowSheet } from '@/stores/sheetStore';

import { DeleteSheet } from './DeleteSheet';
import { MergeSheet } from './MergeSheet';
import { useCategoryCommand } from './useCategoryCommand';

/** `sources` have one kind. Each function resolves to false when the user cancels. */
export function useCategoryRemoval(tree: CategoryTree) {
  const showSheet = useShowSheet();
  const pickCategory = useCategoryPicker();
  const runCommand = useRunCommand();
  const { runChange } = useCategoryCommand();

  async function applyRemoval(removal: CategoryRemoval | undefined): Promise<boolean> {
    if (removal) await runChange((tx) => removeCategories(tx, removal));
    return removal !== undefined;
  }

  async function requestMerge(sources: readonly CategoryNode[]): Promise<boolean> {
    const selectedIds = sources.map(({ id }) => id);
    // The target may be one of several selected categories. The others then merge into it.
    const getSourceIds = (targetId: string) => selectedIds.filter((id) => id !== targetId);
    const targetId = await pickCategory({
      title: `Merge ${describeCategories(tree, selectedIds)} into…`,
      kind: sources[0]?.kind,
      isListed: ({ id, archived }) =>
        !archived &&
        getSourceIds(id).length > 0 &&
        isValidTarget(tree, { action: 'merge', sourceIds: getSourceIds(id) }, id),
    });
    if (!targetId) return false;
    return applyRemoval(
      await showSheet<CategoryRemoval>((close) => (
        <MergeSheet
          initialMerge={{ sourceIds: getSourceIds(targetId), targetId }}
          onClose={close}
        />
      )),
    );
  }

  async function requestDelete(sources: readonly CategoryNode[]): Promise<boolean> {
    const sourceIds = sources.map(({ id }) => id);
    const usage = await runCommand((tx) =>
      Promise.all(sourceIds.map((id) => isCategoryUsed(tx.db, id))),
    );
    if (!usage) return false;
    if (!usage.result.includes(true))
      return applyRemoval({ action: 'delete', sourceIds, targetId: null });
    return applyRemoval(
      await showSheet<CategoryRemoval>((close) => (
        <DeleteSheet tree={tree} sources={sources} onClose={close} />
      )),
    );
  }

  return { requestMerge, requestDelete };
}
