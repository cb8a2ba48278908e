import {
  buildCategoryTree,
  findCategory,
  formatCategoryPath,
  listCategories,
  resolveCategoryId,
} from './categoryTree';

const buildCategory = (id, fields) => ({
  id,
  name: id,
  kind: 'expense',
  parentId: null,
  sortOrder: 0,
  archived: false,
  deletedAt: null,
  replacedById: null,
  ...fields,
});
const buildTombstone = (id, replacedById) =>
  buildCategory(id, { replacedById, deletedAt: '2027-03-01T00:00:00.000Z' });
const listPaths = (tree) => listCategories(tree).map(({ id }) => formatCategoryPath(tree, id));

describe('resolveCategoryId', () => {
  it.each([
    [
      'a chain of merges',
      [buildTombstone('a', 'b'), buildTombstone('b', 'c'), buildCategory('c')],
      'c',
    ],
    ['a chain that ends in a delete', [buildTombstone('a', 'b'), buildTombstone('b', null)], null],
    ['a replacement that has not synced', [buildTombstone('a', 'b')], null],
    [
      'a chain into a merge cycle',
      [buildTombstone('a', 'c'), buildTombstone('c', 'b'), buildTombstone('b', 'c')],
      'b',
    ],
    ['an unknown id', [], null],
  ])('resolves %s', (_, categories, expectedId) => {
    expect(resolveCategoryId(buildCategoryTree(categories), 'a')).toBe(expectedId);
  });
});

describe('buildCategoryTree', () => {
  it('makes the smallest id of a parent cycle a root', () => {
    const categories = [
      buildCategory('c', { parentId: 'b' }),
      buildCategory('b', { parentId: 'c' }),
      buildCategory('a', { parentId: 'c' }),
    ];

    expect(listPaths(buildCategoryTree(categories))).toEqual(['b', 'b › c', 'b › c › a']);
  });

  it('keeps the smallest id of a merge cycle visible', () => {
    expect(
      listPaths(buildCategoryTree([buildTombstone('b', 'a'), buildTombstone('a', 'b')])),
    ).toEqual(['a']);
  });

  it('places the child of a merged parent under the target', () => {
    const categories = [
      buildCategory('a', { parentId: 'b' }),
      buildTombstone('b', 'c'),
      buildCategory('c'),
    ];

    expect(listPaths(buildCategoryTree(categories))).toEqual(['c', 'c › a']);
  });

  it('marks the descendants of an archived category as archived', () => {
    const tree = buildCategoryTree([
      buildCategory('a', { archived: true }),
      buildCategory('b', { parentId: 'a' }),
    ]);

    expect(findCategory(tree, 'b').archived).toBe(true);
  });
});
