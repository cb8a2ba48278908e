import { listRecords } from '@/database/readRecords';
import { createTestLedger } from '@dev/testing/testLedger';

import { updateBudget } from './budgets';
import { setCategoryArchived } from './categories';
import { undoCategoryChange } from './categoryChanges';
import { previewCategoryRemoval, removeCategories } from './categoryRemoval';

async function createLedger(expense = ['Cafe', 'Dining']) {
  const ledger = await createTestLedger({ expense });
  const buildRemoval = (action, sourcePaths, targetPath, options) => ({
    action,
    sourceIds: [sourcePaths].flat().map(ledger.getCategoryId),
    targetId: targetPath && ledger.getCategoryId(targetPath),
    ...options,
  });
  return {
    ...ledger,
    mergePaths: (...args) => ledger.execute(removeCategories, buildRemoval('merge', ...args)),
    deletePaths: (...args) => ledger.execute(removeCategories, buildRemoval('delete', ...args)),
    previewRemoval: (...args) => previewCategoryRemoval(ledger.db, buildRemoval(...args)),
  };
}

describe('merging categories', () => {
  it('moves the spending of several sources without rewriting a transaction', async () => {
    const ledger = await createLedger(['Cafe', 'Bar', 'Dining']);
    const transactions = [
      await ledger.seedExpense('Cafe', 300),
      await ledger.seedExpense('Bar', 500),
    ];

    await ledger.mergePaths(['Cafe', 'Bar'], 'Dining');

    expect(await ledger.getSpending('Dining')).toBe(800);
    expect(await listRecords(ledger.db, 'transaction')).toEqual(transactions);
  });

  it('counts in the target a transaction that arrives later with the source id', async () => {
    const ledger = await createLedger();
    const transaction = await ledger.seedExpense('Cafe', 300);
    await ledger.mergePaths('Cafe', 'Dining');

    await ledger.seedRecord('transaction', transaction);

    expect(await ledger.getSpending('Dining')).toBe(600);
  });

  it('moves children under the target and merges those of the same name', async () => {
    const ledger = await createLedger(['A', 'A/other', 'A/other/Deep', 'A/Unique', 'B', 'B/Other']);

    await ledger.mergePaths('A', 'B');

    expect(await ledger.listCategoryPaths()).toEqual(['B', 'B/Other', 'B/Other/Deep', 'B/Unique']);
  });

  it.each([
    ['A', 'into itself'],
    ['A/B', 'its own subcategory'],
    ['D/E', '“C” would be more than three levels deep'],
  ])('refuses to merge A into %s', async (targetPath, message) => {
    const ledger = await createLedger(['A', 'A/B', 'A/B/C', 'D', 'D/E']);

    await expect(ledger.mergePaths('A', targetPath)).rejects.toThrow(message);
  });

  it('restores an archived child that an active one merges into', async () => {
    const ledger = await createLedger(['A', 'A/Other', 'B', 'B/Other']);
    await ledger.execute(setCategoryArchived, ledger.getCategoryId('B/Other'), true);

    await ledger.mergePaths('A', 'B');

    expect(await listRecords(ledger.db, 'category')).toMatchObject([
      { name: 'B' },
      { name: 'Other', archived: false },
    ]);
  });

  it('refuses a target of the other kind', async () => {
    const { execute, getCategoryId } = await createTestLedger({
      expense: ['Cafe'],
      income: ['Salary'],
    });
    const removal = {
      action: 'merge',
      sourceIds: [getCategoryId('Cafe')],
      targetId: getCategoryId('Salary'),
    };

    await expect(execute(removeCategories, removal)).rejects.toThrow('can’t be mixed');
  });
});

describe('budgets in a merge', () => {
  it('adds budgets with the same windows, and undo separates them', async () => {
    const ledger = await createLedger();
    await ledger.seedBudget('Cafe', 4000);
    await ledger.seedBudget('Dining', 16_000);
    await ledger.seedExpense('Cafe', 3500);
    await ledger.seedExpense('Dining', 12_500);

    const change = await ledger.mergePaths('Cafe', 'Dining');
    expect(await ledger.getBudgetsByName()).toEqual({
      Dining: { amountMinor: 20_000, spentMinor: 16_000, state: 'amber' },
    });

    await ledger.execute(undoCategoryChange, change.id);
    expect(await ledger.getBudgetsByName()).toEqual({
      Cafe: { amountMinor: 4000, spentMinor: 3500, state: 'amber' },
      Dining: { amountMinor: 16_000, spentMinor: 12_500, state: 'normal' },
    });
  });

  it.each([
    [0, 21_000],
    [-1, 20_000],
    [-2, 4000],
  ])('adds the amounts that applied %i windows from now', async (windowOffset, amountMinor) => {
    const ledger = await createLedger();
    const { id } = await ledger.seedBudget('Cafe', 4000, { startDate: '2027-01-01' });
    await ledger.execute(updateBudget, id, { amountMinor: 5000 });
    await ledger.seedBudget('Dining', 16_000, { startDate: '2027-02-01' });

    await ledger.mergePaths('Cafe', 'Dining');

    expect(await ledger.getBudgetsByName(windowOffset)).toMatchObject({ Dining: { amountMinor } });
  });

  it('does not add to the budget of an ancestor', async () => {
    const ledger = await createLedger(['Food', 'Food/Cafe']);
    await ledger.seedBudget('Food', 40_000);
    await ledger.seedBudget('Food/Cafe', 4000);

    await ledger.mergePaths('Food/Cafe', 'Food');

    expect(await listRecords(ledger.db, 'budget')).toMatchObject([{ amountMinor: 40_000 }]);
  });

  it('asks which budget to keep when the windows differ', async () => {
    const ledger = await createLedger();
    await ledger.seedBudget('Cafe', 1000, { period: 'weekly' });
    await ledger.seedBudget('Dining', 16_000);

    const { budgetPlan } = await ledger.previewRemoval('merge', 'Cafe', 'Dining');

    expect(budgetPlan.effects).toMatchObject([
      { type: 'choice', category: { name: 'Dining' }, isKept: true },
      { type: 'choice', category: { name: 'Cafe' }, isKept: false },
    ]);
  });

  it('keeps only the chosen budget', async () => {
    const ledger = await createLedger();
    const source = await ledger.seedBudget('Cafe', 1000, { period: 'weekly' });
    const target = await ledger.seedBudget('Dining', 16_000);

    await ledger.mergePaths('Cafe', 'Dining', {
      keptBudgets: { [source.id]: true, [target.id]: false },
    });

    expect(await listRecords(ledger.db, 'budget')).toMatchObject([
      { id: source.id, categoryId: target.categoryId },
    ]);
  });
});

describe('deleting categories', () => {
  const HOBBY_PATHS = ['Hobby', 'Hobby/Paint', 'Home'];

  it('moves children up', async () => {
    const ledger = await createLedger(HOBBY_PATHS);

    await ledger.deletePaths('Hobby', 'Home');

    expect(await ledger.listCategoryPaths()).toEqual(['Home', 'Paint']);
  });

  it('gives the replacement the spending of children that are deleted too', async () => {
    const ledger = await createLedger(HOBBY_PATHS);
    await ledger.seedExpense('Hobby/Paint', 700);

    await ledger.deletePaths('Hobby', 'Home', { deletesChildren: true });

    expect(await ledger.listCategoryPaths()).toEqual(['Home']);
    expect(await ledger.getSpending('Home')).toBe(700);
  });

  it('keeps a refund as negative spending without a replacement', async () => {
    const ledger = await createLedger();
    await ledger.seedExpense('Cafe', 700);
    await ledger.seedExpense('Cafe', 200, { type: 'income' });

    await ledger.deletePaths('Cafe', null);

    expect(await ledger.getSpending(null)).toBe(500);
  });

  it.each([
    [null, false],
    ['Dining', true],
  ])(
    'with replacement %s leaves an automation with its condition enabled: %s',
    async (targetPath, enabled) => {
      const ledger = await createLedger();
      await ledger.seedCategoryAlert('Cafe');

      await ledger.deletePaths('Cafe', targetPath);

      expect(await listRecords(ledger.db, 'automation')).toMatchObject([{ enabled }]);
    },
  );

  it('disables an automation that reaches the category through an earlier merge', async () => {
    const ledger = await createLedger();
    await ledger.seedCategoryAlert('Cafe');
    await ledger.mergePaths('Cafe', 'Dining');

    await ledger.deletePaths('Dining', null);

    expect(await listRecords(ledger.db, 'automation')).toMatchObject([{ enabled: false }]);
  });
});

describe('previewCategoryRemoval', () => {
  it('summarizes the affected transactions and writes nothing', async () => {
    const ledger = await createLedger();
    await ledger.seedExpense('Cafe', 300, { occurredAt: '2026-06-02T09:00' });
    await ledger.seedExpense('Cafe', 450);
    await ledger.seedExpense('Dining', 9000);

    expect(await ledger.previewRemoval('merge', 'Cafe', 'Dining')).toMatchObject({
      transactionCount: 2,
      amounts: [{ currency: 'EUR', amountMinor: 750 }],
      firstOccurredAt: '2026-06-02T09:00',
    });
    expect(await ledger.listCategoryPaths()).toEqual(['Cafe', 'Dining']);
  });
});
