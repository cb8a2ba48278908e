import { buildCategoryTree, listCategories } from '@/domain/finance/categoryTree';

import { suggestReplacements } from './suggestReplacements';

const PARENT_IDS = { home: null, travel: null, food: null, cafe: 'food', shop: 'food', pets: null };
const categories = listCategories(
  buildCategoryTree(
    Object.entries(PARENT_IDS).map(([id, parentId], sortOrder) => ({
      id,
      name: id,
      kind: 'expense',
      parentId,
      sortOrder,
      deletedAt: null,
    })),
  ),
);

describe('suggestReplacements', () => {
  it.each([
    ['cafe', undefined, ['food', 'shop']],
    ['home', undefined, ['travel', 'food']],
    ['cafe', 'pets', ['food', 'pets']],
  ])('for %s with %s selected returns %j', (sourceId, selectedId, expectedIds) => {
    const sources = categories.filter(({ id }) => id === sourceId);
    const candidates = categories.filter(({ id }) => id !== sourceId);

    const suggestions = suggestReplacements(candidates, sources, selectedId);

    expect(suggestions.map(({ id }) => id)).toEqual(expectedIds);
  });
});
