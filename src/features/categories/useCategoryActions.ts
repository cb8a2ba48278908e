import { StackActions, useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useActionMenu, type MenuAction } from '@/components/sheets/useActionMenu';
import { listSiblings } from '@/domain/finance/categoryEdits';
import type { CategoryPosition } from '@/domain/finance/categoryMove';
import type { CategoryNode, CategoryTree } from '@/domain/finance/categoryTree';
import { quoteTitle } from '@/domain/text';
import { moveCategory, setCategoryArchived } from '@/services/finance/categories';

import { useExpansionStore } from './expansionStore';
import { canHaveChildren } from './treeRows';
import { useCategoryCommand } from './useCategoryCommand';
import { useCategoryRemoval } from './useCategoryRemoval';
import { useParentPicker } from './useParentPicker';

export function useCategoryActions(tree: CategoryTree) {
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const pickParent = useParentPicker(tree);
  const expandPath = useExpansionStore((state) => state.expandPath);
  const { runChange } = useCategoryCommand();
  const { requestMerge, requestDelete } = useCategoryRemoval(tree);

  // A push, because navigating from one detail screen to another would replace its parameters.
  const openDetails = ({ id }: CategoryNode) =>
    navigation.dispatch(StackActions.push('CategoryDetail', { categoryId: id }));
  const openEditor = ({ id }: CategoryNode) =>
    navigation.navigate('CategoryEdit', { categoryId: id });
  const addChild = ({ id, kind, color, icon }: CategoryNode) =>
    navigation.navigate('CategoryEdit', { initialValues: { parentId: id, kind, color, icon } });
  const toggleArchived = ({ id, archived }: CategoryNode) =>
    runChange((tx) => setCategoryArchived(tx, id, !archived));

  function moveToPosition({ id }: CategoryNode, position: CategoryPosition) {
    expandPath(tree, position.parentId);
    return runChange((tx) => moveCategory(tx, id, position));
  }

  async function changeParent(category: CategoryNode) {
    const parentId = await pickParent(`Move ${quoteTitle(category.name)} to…`, category);
    if (parentId !== undefined && parentId !== category.parentId)
      await moveToPosition(category, { parentId });
  }

  function listReorderActions(category: CategoryNode): (MenuAction | false)[] {
    const siblings = listSiblings(tree, category).filter(
      ({ archived }) => archived === category.archived,
    );
    const index = siblings.findIndex(({ id }) => id === category.id);
    const moveBefore = (siblingIndex: number) =>
      moveToPosition(category, {
        parentId: category.parentId,
        beforeId: siblings[siblingIndex]?.id,
      });
    return [
      index > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => moveBefore(index - 1) },
      index < siblings.length - 1 && {
        label: 'Move down',
        icon: ArrowDown,
        onPress: () => moveBefore(index + 2),
      },
    ];
  }

  /** `isInTree` adds the actions that the detail screen has no use for. */
  function openMenu(category: CategoryNode, { isInTree }: { isInTree: boolean }) {
    return showMenu(category.name, [
      isInTree && {
        label: 'View details',
        icon: ChartColumn,
        onPress: () => openDetails(category),
      },
      isInTree && { label: 'Edit', icon: Pencil, onPress: () => openEditor(category) },
      canHaveChildren(category) && {
        label: 'Add subcategory',
        icon: Plus,
        onPress: () => addChild(category),
      },
      { label: 'Move to…', icon: FolderInput, onPress: () => changeParent(category) },
      ...(isInTree ? listReorderActions(category) : []),
      { label: 'Merge into…', icon: Merge, onPress: () => requestMerge([category]) },
      {
        ...(category.archived
          ? { label: 'Restore', icon: ArchiveRestore }
          : { label: 'Archive', icon: Archive }),
        onPress: () => toggleArchived(category),
      },
      {
        label: 'Delete',
        icon: Trash2,
        isDestructive: true,
        onPress: () => requestDelete([category]),
      },
    ]);
  }

  return { openDetails, openEditor, openMenu, addChild, moveToPosition, toggleArchived };
}
