import { listRecords } from '@/database/readRecords';
import { listCategoryChanges } from '@/database/repositories/categoryChangeRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { updateRecord } from '@/database/write/writeRecords';
import { listCategories } from '@/domain/finance/categoryTree';
import { createTestLedger } from '@dev/testing/testLedger';

import { createCategory, moveCategory, setCategoryArchived, updateCategory } from './categories';
import { undoCategoryChange } from './categoryChanges';
import { addDefaultCategories } from './defaultCategories';

async function createLedger(expense = ['Home', 'Home/Garden', 'Leisure']) {
  const ledger = await createTestLedger({ expense });
  const getOptionalId = (path) => path && ledger.getCategoryId(path);
  return {
    ...ledger,
    movePath: (path, parentPath, beforePath) =>
      ledger.execute(moveCategory, ledger.getCategoryId(path), {
        parentId: getOptionalId(parentPath),
        beforeId: getOptionalId(beforePath),
      }),
    updatePath: (path, changes) =>
      ledger.execute(updateCategory, ledger.getCategoryId(path), changes),
  };
}

describe('createCategory', () => {
  it('rejects a sibling name that differs in case and spaces only', async () => {
    const { execute } = await createLedger();

    await expect(
      execute(createCategory, { name: ' hOME ', kind: 'expense' }),
    ).rejects.toMatchObject({ field: 'name' });
  });

  it('rejects a fourth level', async () => {
    await expect(createLedger(['A', 'A/B', 'A/B/C', 'A/B/C/D'])).rejects.toThrow(
      'more than three levels',
    );
  });

  it('rejects a parent of the other kind', async () => {
    const { execute, getCategoryId } = await createLedger();

    await expect(
      execute(createCategory, { name: 'Tips', kind: 'income', parentId: getCategoryId('Home') }),
    ).rejects.toThrow('can’t be mixed');
  });
});

describe('updateCategory', () => {
  it('locks the kind of a used category', async () => {
    const { seedExpense, updatePath } = await createLedger();
    await seedExpense('Leisure', 100);

    await expect(updatePath('Leisure', { kind: 'income' })).rejects.toMatchObject({
      field: 'kind',
    });
  });

  it('logs nothing when no field changes', async () => {
    const { updatePath } = await createLedger();

    expect(await updatePath('Home', { name: 'Home' })).toBeUndefined();
  });
});

describe('moveCategory', () => {
  it('moves the total of a child to its new parent', async () => {
    const ledger = await createLedger();
    await ledger.seedExpense('Home', 1000);
    await ledger.seedExpense('Home/Garden', 2500);
    await ledger.seedExpense('Leisure', 400);

    await ledger.movePath('Home/Garden', 'Leisure');

    expect(await ledger.listCategoryPaths()).toEqual(['Home', 'Leisure', 'Leisure/Garden']);
    expect([await ledger.getSpending('Home'), await ledger.getSpending('Leisure')]).toEqual([
      1000, 2900,
    ]);
  });

  it('rejects a move under the own descendant', async () => {
    const { movePath } = await createLedger();
    await movePath('Home/Garden', 'Leisure');

    await expect(movePath('Leisure', 'Home/Garden')).rejects.toThrow('inside itself');
  });

  it('rejects a move that gives a descendant a fourth level', async () => {
    const { movePath } = await createLedger(['A', 'A/B', 'C', 'C/D']);

    await expect(movePath('C', 'A/B')).rejects.toThrow('“D” would be more than three levels deep');
  });

  it('reorders siblings by writing one row', async () => {
    const ledger = await createLedger(['A', 'B', 'C']);

    const change = await ledger.movePath('C', null, 'B');

    expect(await ledger.listCategoryPaths()).toEqual(['A', 'C', 'B']);
    expect(change.recordChanges).toHaveLength(1);
  });

  it('reorders between siblings with an equal sortOrder', async () => {
    const ledger = await createLedger(['A', 'B', 'C']);
    await ledger.execute(updateRecord, 'category', ledger.getCategoryId('B'), { sortOrder: 0 });

    await ledger.movePath('C', null, 'B');

    expect(await ledger.listCategoryPaths()).toEqual(['A', 'C', 'B']);
  });

  it('repairs a parent cycle from sync instead of inverting it', async () => {
    const ledger = await createLedger(['A', 'A/B']);
    await ledger.execute(updateRecord, 'category', ledger.getCategoryId('A'), {
      parentId: ledger.getCategoryId('A/B'),
    });
    const [, child] = listCategories(await getCategoryTree(ledger.db));

    await ledger.execute(moveCategory, child.id, { parentId: null });

    expect((await ledger.listCategoryPaths()).sort()).toEqual(['A', 'B']);
  });
});

describe('setCategoryArchived', () => {
  it('restores the archived ancestors of a restored child', async () => {
    const { execute, getCategoryId, db } = await createLedger();
    await execute(setCategoryArchived, getCategoryId('Home'), true);

    await execute(setCategoryArchived, getCategoryId('Home/Garden'), false);

    expect(listCategories(await getCategoryTree(db)).filter(({ archived }) => archived)).toEqual(
      [],
    );
  });
});

describe('undoCategoryChange', () => {
  it('undoes an earlier change and keeps an unrelated later one', async () => {
    const ledger = await createLedger();
    const change = await ledger.movePath('Home/Garden', 'Leisure');
    await ledger.updatePath('Leisure', { name: 'Fun' });

    await ledger.execute(undoCategoryChange, change.id);

    expect(await ledger.listCategoryPaths()).toEqual(['Home', 'Home/Garden', 'Fun']);
  });

  it('refuses an undo that would create a cycle', async () => {
    const ledger = await createLedger();
    const change = await ledger.movePath('Home/Garden', null);
    await ledger.movePath('Home', 'Home/Garden');

    await expect(ledger.execute(undoCategoryChange, change.id)).rejects.toThrow('inside itself');
  });

  it('refuses to restore the kind of a category that is now used', async () => {
    const ledger = await createLedger();
    const change = await ledger.updatePath('Leisure', { kind: 'income' });
    await ledger.seedExpense('Leisure', 100, { type: 'income' });

    await expect(ledger.execute(undoCategoryChange, change.id)).rejects.toThrow('can’t be undone');
  });

  it('keeps the last 20 changes', async () => {
    const { updatePath, db } = await createLedger();

    for (let index = 1; index <= 22; index += 1)
      await updatePath('Home', { name: `Home ${index}` });

    const changes = await listCategoryChanges(db);
    expect(changes).toHaveLength(20);
    expect(changes[0].summary).toBe('“Home 21” renamed to “Home 22”');
  });
});

describe('addDefaultCategories', () => {
  it('skips names that exist', async () => {
    const ledger = await createLedger(['food', 'Groceries']);

    await ledger.execute(addDefaultCategories);

    expect((await ledger.listCategoryPaths()).slice(0, 5)).toEqual([
      'food',
      'food/Dining out',
      'food/Cafés',
      'Groceries',
      'Home',
    ]);
  });

  it('adds the set again after it was undone', async () => {
    const ledger = await createLedger([]);
    const { undo } = await ledger.executeUndoable(addDefaultCategories);
    const expectedPaths = await ledger.listCategoryPaths();
    await undo();

    await ledger.execute(addDefaultCategories);

    expect(await ledger.listCategoryPaths()).toEqual(expectedPaths);
  });

  it('stores generated rows, which any edit from another device replaces', async () => {
    const ledger = await createLedger([]);

    await ledger.execute(addDefaultCategories);

    const categories = await listRecords(ledger.db, 'category');
    expect(new Set(categories.map(({ updatedAt }) => Date.parse(updatedAt)))).toEqual(new Set([0]));
  });
});
