import { MAX_CATEGORY_LEVELS } from '@/domain/finance/categoryEdits';
import type { CategoryPosition } from '@/domain/finance/categoryMove';
import { listSubtree, type CategoryNode } from '@/domain/finance/categoryTree';
import { matchesSearch } from '@/domain/text';
import { SPACING } from '@/theme';

export const CARD_GAP = SPACING.md;
export const INDENT_WIDTH = SPACING.xl;
// Both heights fit a name of two lines.
const SUBTITLED_ROW_HEIGHT = 64;
const PLAIN_ROW_HEIGHT = 48;
// The part of a row's height, at its top and at its bottom, in which a drop reorders.
const EDGE_FRACTION = 0.28;

type RowContent = {
  /** An `add` row ends the card of an expanded root, which is its `category`. */
  type: 'category' | 'add';
  category: CategoryNode;
  childCount: number;
  isExpanded: boolean;
};

/** Heights are fixed, so a drag finds its target without measuring the virtualized list. */
export type TreeRow = RowContent & {
  top: number;
  height: number;
  isFirst: boolean;
  isLast: boolean;
};

export type DropTarget = { row: TreeRow; zone: 'before' | 'inside' | 'after' };

type TreeOptions = {
  expandedIds: readonly string[];
  searchText: string;
  showsArchived: boolean;
  showsAddRows: boolean;
  /** Subcategories then have a subtitle too. */
  isCompact: boolean;
  fontScale: number;
};

export function canHaveChildren({ depth, archived }: CategoryNode): boolean {
  return depth < MAX_CATEGORY_LEVELS - 1 && !archived;
}

/** A search lists the matches, archived or not, below their expanded ancestors. */
export function buildTreeRows(roots: readonly CategoryNode[], options: TreeOptions): TreeRow[] {
  const isSearching = options.searchText.trim() !== '';
  const isListed = (node: CategoryNode) =>
    isSearching
      ? listSubtree(node).some(({ name }) => matchesSearch(name, options.searchText))
      : options.showsArchived || !node.archived;

  function listContents(category: CategoryNode): RowContent[] {
    const children = category.children.filter(isListed);
    const isExpanded =
      children.length > 0 && (isSearching || options.expandedIds.includes(category.id));
    const content: RowContent = {
      type: 'category',
      category,
      isExpanded,
      childCount: isSearching ? 0 : children.length,
    };
    if (!isExpanded) return [content];
    const hasAddRow =
      options.showsAddRows && !isSearching && category.depth === 0 && !category.archived;
    return [
      content,
      ...children.flatMap(listContents),
      ...(hasAddRow ? [{ ...content, type: 'add' as const }] : []),
    ];
  }

  const rows: TreeRow[] = [];
  let top = 0;
  for (const contents of roots.filter(isListed).map(listContents)) {
    for (const [index, content] of contents.entries()) {
      const hasSubtitle = index === 0 || (options.isCompact && content.type === 'category');
      const height = Math.round(
        (hasSubtitle ? SUBTITLED_ROW_HEIGHT : PLAIN_ROW_HEIGHT) * options.fontScale,
      );
      rows.push({
        ...content,
        top,
        height,
        isFirst: index === 0,
        isLast: index === contents.length - 1,
      });
      top += height;
    }
    top += CARD_GAP;
  }
  return rows;
}

/** `contentY` is measured from the top of the first row. Below a card, the target follows its root. */
export function findDropTarget(rows: readonly TreeRow[], contentY: number): DropTarget | null {
  const row = rows.findLast(({ top }) => top <= Math.max(0, contentY));
  if (!row) return null;
  const fraction = (contentY - row.top) / row.height;
  if (row.type === 'add' || fraction > 1) {
    const rootRow = rows.findLast(({ top, isFirst }) => isFirst && top <= row.top);
    return { row: rootRow ?? row, zone: 'after' };
  }
  if (fraction < EDGE_FRACTION) return { row, zone: 'before' };
  return { row, zone: fraction > 1 - EDGE_FRACTION && !row.isExpanded ? 'after' : 'inside' };
}

/** Returns the rows below `row` that belong to its subtree. */
function listNestedRows(rows: readonly TreeRow[], row: TreeRow): TreeRow[] {
  const subtreeIds = new Set(listSubtree(row.category).map(({ id }) => id));
  return rows.filter(({ top, category }) => top > row.top && subtreeIds.has(category.id));
}

/** Returns the row at whose edge the drop is marked: for `after`, the last one of the subtree. */
export function getMarkedRow(rows: readonly TreeRow[], { row, zone }: DropTarget): TreeRow {
  return zone === 'after' ? (listNestedRows(rows, row).at(-1) ?? row) : row;
}

export function getDropPosition(
  rows: readonly TreeRow[],
  { row, zone }: DropTarget,
): CategoryPosition {
  const { id, parentId } = row.category;
  if (zone === 'inside') return { parentId: id };
  if (zone === 'before') return { parentId, beforeId: id };
  const nextSibling = rows.find(
    ({ type, top, category }) =>
      type === 'category' && top > row.top && category.parentId === parentId,
  );
  return { parentId, beforeId: nextSibling?.category.id };
}
