import { normalizeCategoryName, type Category, type CategoryFields } from './category';
import {
  buildCategoryTree,
  listCategories,
  type CategoryNode,
  type CategoryTree,
} from './categoryTree';
import { getChangedFields, groupBy, indexById } from '../collections';
import { DomainError } from '../errors';
import { quoteTitle } from '../text';
import { EPOCH, type Instant } from '../time/localTime';

export const MAX_CATEGORY_LEVELS = 3;

/** Changed fields by category id. An edit that has `replacedById` tombstones its category. */
export type CategoryEdits = Map<string, Partial<CategoryFields>>;

type Violation = { key: string; message: string; field: keyof CategoryFields };

export function getCategory(tree: CategoryTree, id: string): CategoryNode {
  const node = tree.nodesById.get(id);
  if (!node) throw new DomainError('This category has been deleted');
  return node;
}

export function listSiblings(
  tree: CategoryTree,
  { kind, parentId }: Pick<Category, 'kind' | 'parentId'>,
): CategoryNode[] {
  return listCategories(tree, kind).filter((node) => node.parentId === parentId);
}

export function getNextSortOrder(siblings: readonly Category[]): number {
  return Math.max(-1, ...siblings.map(({ sortOrder }) => sortOrder)) + 1;
}

function listViolations(tree: CategoryTree): Violation[] {
  const nodes = listCategories(tree);
  const nodesByName = groupBy(
    nodes,
    ({ kind, parentId, name }) => `${kind}/${parentId}/${normalizeCategoryName(name)}`,
  );
  const cycles = tree.cycleRootIds.map((id): Violation => ({
    key: `cycle/${id}`,
    message: 'A category can’t go inside itself',
    field: 'parentId',
  }));
  const depthOverflows = nodes
    .filter(({ depth }) => depth >= MAX_CATEGORY_LEVELS)
    .map(({ id, name }): Violation => ({
      key: `depth/${id}`,
      message: `${quoteTitle(name)} would be more than three levels deep`,
      field: 'parentId',
    }));
  const duplicates = [...nodesByName].flatMap(([nameKey, namedNodes]) =>
    namedNodes.slice(0, -1).map(({ name }, index): Violation => ({
      key: `name/${index}/${nameKey}`,
      message: `There is already a category called ${quoteTitle(name)} there`,
      field: 'name',
    })),
  );
  return [...cycles, ...depthOverflows, ...duplicates];
}

/** Ignores a violation that `previous` has too, since sync can create one and edits must go on. */
export function assertNoNewViolation(previous: CategoryTree, next: CategoryTree): void {
  const previousKeys = new Set(listViolations(previous).map(({ key }) => key));
  const violation = listViolations(next).find(({ key }) => !previousKeys.has(key));
  if (violation) throw new DomainError(violation.message, violation.field);
}

/** Returns the rows to write. They also store the way in which `tree` broke a cycle. */
export function listEditedRows(
  tree: CategoryTree,
  edits: CategoryEdits,
  deletedAt: Instant,
): { before: Category; after: Category }[] {
  return [...tree.storedById.values()]
    .filter(({ id }) => edits.has(id) || tree.cycleRootIds.includes(id))
    .map((before) => {
      const edit = edits.get(before.id);
      const after = {
        ...before,
        parentId: getCategory(tree, before.id).parentId,
        replacedById: null,
        deletedAt: edit?.replacedById === undefined ? null : deletedAt,
        ...edit,
      };
      return { before, after };
    })
    .filter(({ before, after }) => Object.keys(getChangedFields(before, after)).length > 0);
}

/** Returns the tree after `edits`. Throws for a cycle, a fourth level or a duplicate name. */
export function buildEditedTree(tree: CategoryTree, edits: CategoryEdits): CategoryTree {
  const editedRows = listEditedRows(tree, edits, EPOCH).map(({ after }) => after);
  const rowsById = indexById([...tree.storedById.values(), ...editedRows]);
  const editedTree = buildCategoryTree([...rowsById.values()]);
  assertNoNewViolation(tree, editedTree);
  return editedTree;
}

export function assertParentKind(
  tree: CategoryTree,
  { kind, parentId }: Pick<Category, 'kind' | 'parentId'>,
): void {
  if (parentId !== null && getCategory(tree, parentId).kind !== kind) {
    throw new DomainError('Expense and income categories can’t be mixed', 'parentId');
  }
}
