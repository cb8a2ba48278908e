import { listTransactions } from '@/database/repositories/transactionRepository';
import { sumBy } from '@/domain/collections';
import { createTestLedger } from '@dev/testing/testLedger';

import { getAnalytics } from './analytics';
import { updateBudget } from './budgets';
import { removeCategories } from './categoryRemoval';
import { deleteTransactions } from './transactions';

const MARCH = { from: '2027-03-01', to: '2027-04-01' };
const FEBRUARY = { from: '2027-02-01', to: '2027-03-01' };

let ledger, savings, foodBudget;

// Every expected figure in this file is calculated from these rows without the code under test.
beforeEach(async () => {
  ledger = await createTestLedger({ expense: ['Food', 'Food/Cafe', 'Bar', 'Home'] });
  const { seedAccount, seedBudget, seedExpense, seedHolding, seedTransaction } = ledger;
  savings = await seedAccount('Savings', { openingBalanceMinor: 50_000 });
  const dollars = await seedAccount('Dollars', { currency: 'USD' });
  foodBudget = await seedBudget('Food', 10_000, { startDate: '2027-02-01' });
  await seedTransaction({ type: 'income', amountMinor: 100_000, occurredAt: '2027-02-01T00:00' });
  await seedExpense('Food', 12_000, { occurredAt: '2027-02-28T23:59' });
  await seedTransaction({ type: 'income', amountMinor: 200_000, occurredAt: '2027-03-01T00:00' });
  await seedExpense('Home', 80_000, { occurredAt: '2027-03-02T09:00' });
  await seedExpense('Food', 5000, { occurredAt: '2027-03-03T09:00' });
  await seedExpense('Food/Cafe', 3000, { occurredAt: '2027-03-03T10:00' });
  await seedExpense('Bar', 2000, { occurredAt: '2027-03-04T09:00', accountId: savings.id });
  await seedExpense('Food', 700, { occurredAt: '2027-03-04T09:00', accountId: dollars.id });
  await seedTransaction({
    type: 'transfer',
    amountMinor: 30_000,
    toAccountId: savings.id,
    occurredAt: '2027-03-05T09:00',
  });
  await seedTransaction({
    amountMinor: 9000,
    holdingId: (await seedHolding('1', 9500)).id,
    occurredAt: '2027-03-06T09:00',
  });
  const deleted = await seedExpense('Food', 999, { occurredAt: '2027-03-02T09:00' });
  await ledger.execute(deleteTransactions, [deleted.id]);
});

function readAnalytics(overrides = {}) {
  return getAnalytics(ledger.db, { range: MARCH, currency: 'EUR', ...overrides }, '2027-03-17');
}

function listDescendants({ children }) {
  return children.flatMap((child) => [child, ...listDescendants(child)]);
}

async function readChartFigures(overrides = {}) {
  const { spending, months, balanceTrend, adherence } = await readAnalytics(overrides);
  return {
    spending: Object.fromEntries(
      listDescendants(spending).map((node) => [node.name, node.amountMinor]),
    ),
    lastMonth: [months.at(-1).incomeMinor, months.at(-1).spendingMinor],
    firstBalances: balanceTrend.balancesMinor.slice(0, 6),
    budgets: adherence[0]?.points.map(
      ({ spentMinor, amountMinor }) => `${spentMinor}/${amountMinor}`,
    ),
  };
}

function mergeBarIntoCafe() {
  const { execute, getCategoryId } = ledger;
  return execute(removeCategories, {
    action: 'merge',
    sourceIds: [getCategoryId('Bar')],
    targetId: getCategoryId('Food/Cafe'),
  });
}

function refundCafe() {
  return ledger.seedExpense('Food/Cafe', 4000, { type: 'income', occurredAt: '2027-03-05T12:00' });
}

describe('the charts of getAnalytics', () => {
  it('count transfers and holding purchases as neither income nor spending', async () => {
    expect(await readChartFigures()).toEqual({
      spending: { Home: 80_000, Food: 8000, 'Other Food': 5000, Cafe: 3000, Bar: 2000 },
      lastMonth: [200_000, 90_000],
      firstBalances: [338_000, 258_000, 250_000, 248_000, 248_000, 239_000],
      budgets: ['12000/10000', '8000/10000'],
    });
  });

  it('count a merged category in its target', async () => {
    await mergeBarIntoCafe();

    expect(await readChartFigures()).toEqual({
      spending: { Home: 80_000, Food: 10_000, 'Other Food': 5000, Cafe: 5000 },
      lastMonth: [200_000, 90_000],
      firstBalances: [338_000, 258_000, 250_000, 248_000, 248_000, 239_000],
      budgets: ['12000/10000', '10000/10000'],
    });
  });

  it('count a refund as negative spending and not as income', async () => {
    await refundCafe();

    expect(await readChartFigures()).toEqual({
      spending: { Home: 80_000, Food: 4000, 'Other Food': 5000, Cafe: -1000, Bar: 2000 },
      lastMonth: [200_000, 86_000],
      firstBalances: [338_000, 258_000, 250_000, 248_000, 252_000, 243_000],
      budgets: ['12000/10000', '4000/10000'],
    });
  });

  it('apply an account filter to everything except budgets', async () => {
    expect(await readChartFigures({ accountId: savings.id })).toEqual({
      spending: { Bar: 2000 },
      lastMonth: [0, 2000],
      firstBalances: [50_000, 50_000, 50_000, 48_000, 78_000, 78_000],
      budgets: ['12000/10000', '8000/10000'],
    });
  });

  it('show only the selected currency', async () => {
    expect(await readChartFigures({ currency: 'USD' })).toEqual({
      spending: { Food: 700 },
      lastMonth: [0, 700],
      firstBalances: [0, 0, 0, -700, -700, -700],
      budgets: undefined,
    });
  });
});

describe('getAnalytics', () => {
  it('returns the cash flow of the period and of the previous one', async () => {
    expect(await readAnalytics()).toMatchObject({
      cashFlow: { incomeMinor: 200_000, spendingMinor: 90_000, savedPercent: 55 },
      previousCashFlow: { incomeMinor: 100_000, spendingMinor: 12_000, savedPercent: 88 },
    });
  });

  it('gives each spending figure a filter whose transactions add up to it', async () => {
    await refundCafe();
    await mergeBarIntoCafe();
    await ledger.seedTransaction({ amountMinor: 450 });
    const { spending, filter } = await readAnalytics();
    const nodes = [spending, ...listDescendants(spending)];

    expect(nodes).toHaveLength(6);
    for (const node of nodes) {
      const rows = await listTransactions(
        ledger.db,
        { ...filter, ...node.filter, flow: 'spending' },
        50,
      );
      expect(sumBy(rows, (row) => (row.type === 'expense' ? 1 : -1) * row.amountMinor)).toBe(
        node.amountMinor,
      );
    }
  });

  it('includes months without transactions', async () => {
    const { months } = await readAnalytics();

    expect(months.map(({ spendingMinor }) => spendingMinor)).toEqual([0, 0, 0, 0, 12_000, 90_000]);
  });

  it('ends the balance trend of a past period before later transactions', async () => {
    const { balanceTrend } = await readAnalytics({ range: FEBRUARY, accountId: ledger.account.id });

    expect(balanceTrend.balancesMinor).toEqual([...Array(27).fill(100_000), 88_000]);
  });

  it('extends the balance trend to an upcoming transaction', async () => {
    await ledger.seedExpense('Home', 1000, { occurredAt: '2027-03-19T09:00' });
    const { balanceTrend } = await readAnalytics();

    expect(balanceTrend.balancesMinor.slice(16)).toEqual([239_000, 239_000, 238_000]);
  });

  it('leaves a nested budget out of the total, and a later budget out of earlier periods', async () => {
    await ledger.seedBudget('Food/Cafe', 4000);
    await ledger.seedBudget('Home', 90_000);

    expect((await readChartFigures()).budgets).toEqual(['12000/10000', '88000/100000']);
  });

  it('compares an earlier period with the budget amount that applied then', async () => {
    await ledger.execute(updateBudget, foodBudget.id, { amountMinor: 15_000 });

    expect((await readChartFigures()).budgets).toEqual(['12000/10000', '8000/15000']);
  });

  it('puts weekly budgets in a series of their own', async () => {
    await ledger.seedBudget('Bar', 1500, { period: 'weekly', startDate: '2026-12-07' });
    const { points } = (await readAnalytics()).adherence.find(({ period }) => period === 'weekly');

    expect(points.map(({ spentMinor }) => spentMinor)).toEqual([0, 0, 0, 2000, 0, 0]);
  });
});
