import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { listCategories } from '@/domain/finance/categoryTree';
import { createTestLedger } from '@dev/testing/testLedger';

import { suggestReplacements } from './suggestReplacements';

const PATHS = ['Home', 'Travel', 'Food', 'Food/Cafe', 'Food/Shop', 'Pets'];

describe('suggestReplacements', () => {
  it.each([
    ['Cafe', undefined, ['Food', 'Shop']],
    ['Home', undefined, ['Travel', 'Food']],
    ['Cafe', 'Pets', ['Food', 'Pets']],
  ])('for %s with %s selected returns %j', async (sourceName, selectedName, expectedNames) => {
    const { db } = await createTestLedger({ expense: PATHS });
    const categories = listCategories(await getCategoryTree(db));

    const suggestions = suggestReplacements(
      categories.filter(({ name }) => name !== sourceName),
      categories.filter(({ name }) => name === sourceName),
      categories.find(({ name }) => name === selectedName)?.id,
    );

    expect(suggestions.map(({ name }) => name)).toEqual(expectedNames);
  });
});
