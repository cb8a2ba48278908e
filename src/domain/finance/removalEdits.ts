import { normalizeCategoryName } from './category';
import {
  assertParentKind,
  getCategory,
  getNextSortOrder,
  type CategoryEdits,
} from './categoryEdits';
import {
  getCategoryPath,
  isWithinCategory,
  listCategories,
  listSubtree,
  type CategoryNode,
  type CategoryTree,
} from './categoryTree';
import { DomainError } from '../errors';

/** A merge or a delete. Both tombstone the sources and point them at `targetId`. */
export type CategoryRemoval = {
  action: 'merge' | 'delete';
  sourceIds: readonly string[];
  /** Null leaves the transactions uncategorized. */
  targetId: string | null;
  /** For a delete: removes the descendants too, instead of moving them up. */
  deletesChildren?: boolean;
  /** Answers to the plan's `choice` effects: whether to keep a budget, by its id. */
  keptBudgets?: Record<string, boolean>;
};

/** False for a category that the removal deletes, and in a merge for a source's descendants. */
export function isValidTarget(
  tree: CategoryTree,
  { action, sourceIds, deletesChildren }: Omit<CategoryRemoval, 'targetId'>,
  targetId: string,
): boolean {
  return action === 'merge' || deletesChildren
    ? !sourceIds.some((sourceId) => isWithinCategory(tree, targetId, sourceId))
    : !sourceIds.includes(targetId);
}

/** Tombstones the sources and reparents their children. Children of the same name merge. */
export function buildRemovalEdits(tree: CategoryTree, removal: CategoryRemoval): CategoryEdits {
  const { action, targetId, deletesChildren } = removal;
  const sources = removal.sourceIds.map((id) => getCategory(tree, id));
  for (const { kind } of sources) assertParentKind(tree, { kind, parentId: targetId });
  if (targetId !== null && !isValidTarget(tree, removal, targetId)) {
    throw new DomainError('A category can’t be merged into itself or its own subcategory');
  }

  const removedNodes = deletesChildren ? sources.flatMap(listSubtree) : sources;
  const edits: CategoryEdits = new Map(
    removedNodes.map(({ id }) => [id, { replacedById: targetId }]),
  );
  const isRetained = ({ id }: CategoryNode) => edits.get(id)?.replacedById === undefined;

  function reparentChildren(source: CategoryNode, parentId: string | null): void {
    for (const child of source.children.filter(isRetained)) {
      const siblings = listCategories(tree, child.kind)
        .filter(isRetained)
        .map((node) => ({ ...node, ...edits.get(node.id) }))
        .filter((node) => node.parentId === parentId);
      const duplicate = siblings.find(
        ({ name }) => normalizeCategoryName(name) === normalizeCategoryName(child.name),
      );
      if (duplicate) {
        edits.set(child.id, { replacedById: duplicate.id });
        if (duplicate.archived && !child.archived) {
          edits.set(duplicate.id, { ...edits.get(duplicate.id), archived: false });
        }
        reparentChildren(child, duplicate.id);
      } else {
        edits.set(child.id, { parentId, sortOrder: getNextSortOrder(siblings) });
      }
    }
  }

  for (const source of sources) {
    const retainedAncestor = getCategoryPath(tree, source.id).findLast(isRetained);
    reparentChildren(source, action === 'merge' ? targetId : (retainedAncestor?.id ?? null));
  }
  return edits;
}
