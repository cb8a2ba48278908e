import {
  assertParentKind,
  buildEditedTree,
  getCategory,
  getNextSortOrder,
  listSiblings,
  type CategoryEdits,
} from './categoryEdits';
import type { CategoryNode, CategoryTree } from './categoryTree';

export type CategoryPosition = {
  parentId: string | null;
  /** The sibling that follows the category. Without one, the category is last. */
  beforeId?: string;
};

/** Changes the moved row only, unless its neighbors leave no value between their `sortOrder`s. */
function assignSortOrder(
  id: string,
  siblings: readonly CategoryNode[],
  beforeId: string | undefined,
): CategoryEdits {
  const index = siblings.findIndex((sibling) => sibling.id === beforeId);
  const upperBound = siblings[index]?.sortOrder;
  if (upperBound === undefined) return new Map([[id, { sortOrder: getNextSortOrder(siblings) }]]);

  const lowerBound = siblings[index - 1]?.sortOrder ?? upperBound - 2;
  const sortOrder = (lowerBound + upperBound) / 2;
  if (sortOrder > lowerBound && sortOrder < upperBound) return new Map([[id, { sortOrder }]]);

  const orderedIds = siblings.map((sibling) => sibling.id);
  orderedIds.splice(index, 0, id);
  return new Map(orderedIds.map((orderedId, position) => [orderedId, { sortOrder: position }]));
}

/** Returns no edit when the category is at that position already. Throws for an invalid move. */
export function planCategoryMove(
  tree: CategoryTree,
  id: string,
  { parentId, beforeId }: CategoryPosition,
): CategoryEdits {
  const { kind } = getCategory(tree, id);
  assertParentKind(tree, { kind, parentId });
  const siblings = listSiblings(tree, { kind, parentId });
  const currentIndex = siblings.findIndex((sibling) => sibling.id === id);
  if (currentIndex >= 0 && (beforeId === id || beforeId === siblings[currentIndex + 1]?.id)) {
    return new Map();
  }

  const edits = assignSortOrder(
    id,
    siblings.filter((sibling) => sibling.id !== id),
    beforeId,
  );
  edits.set(id, { ...edits.get(id), parentId });
  buildEditedTree(tree, edits);
  return edits;
}
