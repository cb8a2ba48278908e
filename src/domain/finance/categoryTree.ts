import type { Category, CategoryKind } from './category';
import { groupBy, indexById } from '../collections';

/** A visible category. `parentId` is resolved, and `archived` is inherited from its ancestors. */
export type CategoryNode = Category & {
  /** 0 for a root. */
  depth: number;
  children: CategoryNode[];
};

export type CategoryTree = {
  /** Every visible category, in depth-first display order. */
  nodesById: Map<string, CategoryNode>;
  /** The rows as stored, tombstones included. */
  storedById: Map<string, Category>;
  /** Maps each stored id to the visible category that represents it, or to null. */
  resolvedIds: Map<string, string | null>;
  /** The categories that are roots only because their stored parents form a cycle. */
  cycleRootIds: string[];
};

/** Follows `getNextId` to the last id of the chain, or to the smallest id of a cycle. */
function findChainEnd(startId: string, getNextId: (id: string) => string | null): string {
  const visitedIds = [startId];
  let currentId = startId;
  for (let nextId = getNextId(currentId); nextId !== null; nextId = getNextId(currentId)) {
    if (visitedIds.includes(nextId)) {
      const cycleIds = visitedIds.slice(visitedIds.indexOf(nextId));
      return cycleIds.reduce((smallestId, id) => (id < smallestId ? id : smallestId));
    }
    visitedIds.push(nextId);
    currentId = nextId;
  }
  return currentId;
}

export function resolveReplacements(
  categories: readonly Pick<Category, 'id' | 'deletedAt' | 'replacedById'>[],
): CategoryTree['resolvedIds'] {
  const storedById = indexById(categories);

  function getReplacementId(id: string): string | null {
    const category = storedById.get(id);
    return category?.deletedAt ? category.replacedById : null;
  }

  return new Map(
    [...storedById.keys()].map((id) => {
      const endId = findChainEnd(id, getReplacementId);
      const isLive = storedById.get(endId)?.deletedAt === null;
      const isInMergeCycle = getReplacementId(endId) !== null;
      return [id, isLive || isInMergeCycle ? endId : null];
    }),
  );
}

function compareSiblings(first: Category, second: Category): number {
  return (
    first.kind.localeCompare(second.kind) ||
    first.sortOrder - second.sortOrder ||
    first.name.localeCompare(second.name)
  );
}

/** `categories` must include tombstones. Cycles from concurrent edits are broken, not rejected. */
export function buildCategoryTree(categories: readonly Category[]): CategoryTree {
  const storedById = indexById(categories);
  const resolvedIds = resolveReplacements(categories);
  const visibleCategories = categories.filter(({ id }) => resolvedIds.get(id) === id);

  function getParentId(id: string): string | null {
    const category = storedById.get(id);
    const parentId = category?.parentId ? resolvedIds.get(category.parentId) : null;
    return parentId && storedById.get(parentId)?.kind === category?.kind ? parentId : null;
  }

  const cycleRootIds = visibleCategories
    .map(({ id }) => id)
    .filter((id) => getParentId(id) !== null && findChainEnd(id, getParentId) === id);
  const childrenByParentId = groupBy(visibleCategories.sort(compareSiblings), ({ id }) =>
    cycleRootIds.includes(id) ? null : getParentId(id),
  );
  const nodesById = new Map<string, CategoryNode>();

  function addChildren(parent: CategoryNode | null): void {
    for (const category of childrenByParentId.get(parent?.id ?? null) ?? []) {
      const node: CategoryNode = {
        ...category,
        parentId: parent?.id ?? null,
        archived: category.archived || (parent?.archived ?? false),
        depth: parent ? parent.depth + 1 : 0,
        children: [],
      };
      nodesById.set(node.id, node);
      parent?.children.push(node);
      addChildren(node);
    }
  }

  addChildren(null);
  return { nodesById, storedById, resolvedIds, cycleRootIds };
}

/** Follows merges and deletes to a visible category's id. Null means uncategorized. */
export function resolveCategoryId(
  tree: Pick<CategoryTree, 'resolvedIds'>,
  categoryId: string | null,
): string | null {
  return categoryId === null ? null : (tree.resolvedIds.get(categoryId) ?? null);
}

/** Returns the visible category that `categoryId` resolves to. */
export function findCategory(tree: CategoryTree, categoryId: string | null): CategoryNode | null {
  const resolvedId = resolveCategoryId(tree, categoryId);
  return resolvedId === null ? null : (tree.nodesById.get(resolvedId) ?? null);
}

/** Returns visible categories, archived ones included, in depth-first display order. */
export function listCategories(tree: CategoryTree, kind?: CategoryKind): CategoryNode[] {
  return [...tree.nodesById.values()].filter((node) => kind === undefined || node.kind === kind);
}

/** Returns `node` and its descendants. */
export function listSubtree(node: CategoryNode): CategoryNode[] {
  return [node, ...node.children.flatMap(listSubtree)];
}

/** Returns the categories from the root down to the one that `categoryId` resolves to. */
export function getCategoryPath(tree: CategoryTree, categoryId: string | null): CategoryNode[] {
  const node = findCategory(tree, categoryId);
  return node ? [...getCategoryPath(tree, node.parentId), node] : [];
}

/** Returns "Food › Groceries", or an empty string for no category. */
export function formatCategoryPath(tree: CategoryTree, categoryId: string | null): string {
  return getCategoryPath(tree, categoryId)
    .map(({ name }) => name)
    .join(' › ');
}

/** True when `categoryId` resolves to `ancestorId`'s category or to one of its descendants. */
export function isWithinCategory(
  tree: CategoryTree,
  categoryId: string | null,
  ancestorId: string,
): boolean {
  const resolvedAncestorId = resolveCategoryId(tree, ancestorId);
  return getCategoryPath(tree, categoryId).some(({ id }) => id === resolvedAncestorId);
}

/** Returns every stored id that resolves to one of `categories`. */
export function listStoredIds(tree: CategoryTree, categories: readonly { id: string }[]): string[] {
  const visibleIds = new Set<string | null>(categories.map(({ id }) => id));
  return [...tree.storedById.keys()].filter((id) => visibleIds.has(resolveCategoryId(tree, id)));
}
