import { matchesConditions } from './conditions';
import { buildCategoryTree } from '../finance/categoryTree';

function buildCategory(id, fields = {}) {
  return {
    id,
    name: id,
    kind: 'expense',
    parentId: null,
    sortOrder: 0,
    deletedAt: null,
    replacedById: null,
    ...fields,
  };
}

const DELETED_AT = '2027-03-01T00:00:00.000Z';
const TREE = buildCategoryTree([
  buildCategory('food'),
  buildCategory('groceries', { parentId: 'food' }),
  buildCategory('home'),
  buildCategory('merged', { deletedAt: DELETED_AT, replacedById: 'food' }),
  buildCategory('deleted', { deletedAt: DELETED_AT }),
]);
const EVENT = {
  type: 'transaction_created',
  facts: {
    type: 'expense',
    amountMinor: 5000,
    currency: 'EUR',
    categoryId: 'groceries',
    note: 'Café stop',
  },
};

describe('matchesConditions', () => {
  it.each([
    ['greater_than', [true, false, false]],
    ['at_least', [true, true, false]],
    ['less_than', [false, false, true]],
    ['at_most', [false, true, true]],
    ['is', [false, true, false]],
  ])('compares 50.00 by %s with 49.99, 50.00 and 50.01', (operator, expectedResults) => {
    const results = [4999, 5000, 5001].map((value) =>
      matchesConditions([{ field: 'amountMinor', operator, value, currency: 'EUR' }], EVENT, TREE),
    );

    expect(results).toEqual(expectedResults);
  });

  it.each([
    ['type', 'is_not', 'income', true],
    ['type', 'is_not', 'expense', false],
    ['note', 'contains', 'CAFE', true],
    ['note', 'contains', 'tea', false],
    ['note', 'does_not_contain', 'cafe', false],
    ['note', 'does_not_contain', 'tea', true],
    ['categoryId', 'is', 'food', true],
    ['categoryId', 'is', 'merged', true],
    ['categoryId', 'is', 'home', false],
    ['categoryId', 'is_not', 'food', false],
    ['categoryId', 'is_not', 'deleted', false],
    ['unknownField', 'is_not', 'anything', false],
  ])('evaluates "%s %s %s" as %s', (field, operator, value, expectedResult) => {
    expect(matchesConditions([{ field, operator, value }], EVENT, TREE)).toBe(expectedResult);
  });

  it('does not compare amounts in different currencies', () => {
    const condition = {
      field: 'amountMinor',
      operator: 'greater_than',
      value: 100,
      currency: 'JPY',
    };

    expect(matchesConditions([condition], EVENT, TREE)).toBe(false);
  });

  it('needs every condition to hold', () => {
    const conditions = [
      { field: 'type', operator: 'is', value: 'expense' },
      { field: 'note', operator: 'contains', value: 'tea' },
    ];

    expect(matchesConditions(conditions, EVENT, TREE)).toBe(false);
  });
});
