import { listBudgetProgress, listDailyAllowances } from '@/database/repositories/budgetRepository';
import { createTestLedger } from '@dev/testing/testLedger';

import { updateBudget } from './budgets';

const createFoodLedger = (now) =>
  createTestLedger({ expense: ['Food', 'Food/Cafe', 'Home'], income: ['Salary'], now });

describe('createBudget', () => {
  it.each([
    ['weekly', '2027-03-15'],
    ['monthly', '2027-03-01'],
    ['yearly', '2027-01-01'],
  ])('starts a %s budget on %s by default', async (period, startDate) => {
    const { seedBudget } = await createFoodLedger();

    expect(await seedBudget('Food', 100, { period })).toMatchObject({ startDate });
  });

  it('rejects a second budget with the same category, currency and period', async () => {
    const { seedBudget } = await createFoodLedger();
    await seedBudget('Food', 100);

    await expect(seedBudget('Food', 200)).rejects.toThrow('“Food” already has a monthly budget');
  });

  it('rejects an income category', async () => {
    const { seedBudget } = await createFoodLedger();

    await expect(seedBudget('Salary', 100)).rejects.toThrow('Choose an expense category');
  });
});

describe('updateBudget', () => {
  it('keeps the amount of closed windows', async () => {
    const ledger = await createFoodLedger('2027-03-05T10:00');
    const { id } = await ledger.seedBudget('Food', 20_000, { startDate: '2027-02-01' });
    await ledger.seedExpense('Food', 23_000, { occurredAt: '2027-02-10T12:00' });

    await ledger.execute(updateBudget, id, { amountMinor: 25_000 });
    await ledger.execute(updateBudget, id, { amountMinor: 30_000 });

    expect(await ledger.getBudgetsByName(-1)).toMatchObject({
      Food: { amountMinor: 20_000, state: 'red' },
    });
    expect(await ledger.getBudgetsByName()).toMatchObject({ Food: { amountMinor: 30_000 } });
  });
});

describe('listBudgetProgress', () => {
  it('uses the window that began last month before the anchor day', async () => {
    const { seedBudget, seedExpense, db } = await createFoodLedger();
    await seedBudget('Food', 10_000, { startDate: '2027-01-25' });
    await seedExpense('Food', 3000, { occurredAt: '2027-02-24T23:59' });
    await seedExpense('Food', 6000, { occurredAt: '2027-02-25T00:00' });
    await seedExpense('Food', 4000, { occurredAt: '2027-03-09T12:00' });

    expect(await listBudgetProgress(db, '2027-03-10')).toMatchObject([
      { window: { from: '2027-02-25', to: '2027-03-25' }, spentMinor: 10_000, state: 'amber' },
    ]);
  });

  it('counts descendants, less their refunds', async () => {
    const ledger = await createFoodLedger();
    await ledger.seedBudget('Food', 10_000);
    await ledger.seedExpense('Food/Cafe', 3000);
    await ledger.seedExpense('Food/Cafe', 500, { type: 'income' });
    await ledger.seedExpense('Home', 900);

    expect(await ledger.getBudgetsByName()).toMatchObject({ Food: { spentMinor: 2500 } });
  });

  it('reports spending in another currency as excluded', async () => {
    const { seedAccount, seedBudget, seedExpense, db } = await createFoodLedger();
    const dollarAccount = await seedAccount('Dollars', { currency: 'USD' });
    await seedBudget('Food', 10_000);
    await seedExpense('Food', 700, { accountId: dollarAccount.id });

    expect(await listBudgetProgress(db, '2027-03-17')).toMatchObject([
      { spentMinor: 0, excludedAmounts: [{ currency: 'USD', amountMinor: 700 }] },
    ]);
  });

  it('omits a window before startDate', async () => {
    const ledger = await createFoodLedger();
    await ledger.seedBudget('Food', 10_000);

    expect(await ledger.getBudgetsByName(-1)).toEqual({});
  });
});

describe('listDailyAllowances', () => {
  it('divides what was left at the start of the day by the days left', async () => {
    const { seedBudget, seedExpense, db } = await createFoodLedger();
    await seedBudget('Food', 40_000);
    await seedExpense('Food', 10_000, { occurredAt: '2027-03-02T12:00' });
    await seedExpense('Food', 1200);
    await seedExpense('Home', 300);

    expect(await listDailyAllowances(db, '2027-03-17')).toEqual([
      { currency: 'EUR', allowanceMinor: 2000, spentMinor: 1500, budgetedSpentMinor: 1200 },
    ]);
  });

  it('skips a nested budget', async () => {
    const { seedBudget, db } = await createFoodLedger();
    await seedBudget('Food', 15_000);
    await seedBudget('Food/Cafe', 3000);

    expect(await listDailyAllowances(db, '2027-03-17')).toMatchObject([{ allowanceMinor: 1000 }]);
  });

  it('has no allowance without a budget', async () => {
    const { seedExpense, db } = await createFoodLedger();
    await seedExpense('Home', 300);

    expect(await listDailyAllowances(db, '2027-03-17')).toMatchObject([
      { allowanceMinor: null, spentMinor: 300 },
    ]);
  });
});
