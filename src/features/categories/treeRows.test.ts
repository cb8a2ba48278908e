import { buildCategoryTree, listCategories } from '@/domain/finance/categoryTree';

import { buildTreeRows, findDropTarget, getDropPosition } from './treeRows';

const PARENT_IDS = { food: null, cafe: 'food', shop: 'food', home: null };
const tree = buildCategoryTree(
  Object.entries(PARENT_IDS).map(([id, parentId], sortOrder) => ({
    id,
    name: id,
    kind: 'expense',
    parentId,
    sortOrder,
    deletedAt: null,
  })),
);
const rows = buildTreeRows(
  listCategories(tree).filter(({ depth }) => depth === 0),
  {
    expandedIds: ['food'],
    searchText: '',
    showsArchived: false,
    showsAddRows: true,
    isCompact: false,
    fontScale: 1.3,
  },
);

describe('getDropPosition', () => {
  it.each([
    ['above the first row', 0, -1, { parentId: null, beforeId: 'food' }],
    ['in the middle of a child', 1, 0.5, { parentId: 'cafe' }],
    ['at the bottom of a child', 1, 0.9, { parentId: 'food', beforeId: 'shop' }],
    ['at the bottom of the last child', 2, 0.9, { parentId: 'food' }],
    ['in the gap below a card', 3, 1.1, { parentId: null, beforeId: 'home' }],
    ['below the last row', 4, 3, { parentId: null }],
  ])('%s', (_, rowIndex, heightFraction, expectedPosition) => {
    const { top, height } = rows[rowIndex];

    expect(getDropPosition(rows, findDropTarget(rows, top + heightFraction * height))).toEqual(
      expectedPosition,
    );
  });
});
