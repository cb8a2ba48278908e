import Trash2 from 'lucide-react-native/icons/trash-2';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { listCategories, type CategoryTree } from '@/domain/finance/categoryTree';
import type { Selection } from '@/hooks/useSelection';

import { useCategoryRemoval } from './useCategoryRemoval';

export function CategorySelectionBar({
  tree,
  selection,
}: {
  tree: CategoryTree;
  selection: Selection;
}) {
  const { requestMerge, requestDelete } = useCategoryRemoval(tree);
  const selected = listCategories(tree).filter(({ id }) => selection.selectedIds.includes(id));
  const isEmpty = selected.length === 0;

  async function removeSelection(requestRemoval: typeof requestMerge) {
    if (await requestRemoval(selected)) selection.clearSelection();
  }

  return (
    <SelectionBar selectedCount={selected.length} onCancel={selection.clearSelection}>
      <IconButton
        icon={Trash2}
        color="red"
        label="Delete selected"
        isDisabled={isEmpty}
        onPress={() => removeSelection(requestDelete)}
      />
      <Button
        label="Merge"
        isCompact
        isDisabled={isEmpty}
        onPress={() => removeSelection(requestMerge)}
      />
    </SelectionBar>
  );
}
