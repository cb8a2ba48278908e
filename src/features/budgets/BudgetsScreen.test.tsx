import { screen } from '@testing-library/react-native';

import { fillField, pressElement } from '@dev/testing/renderApp';
import { pressButtons, renderFinanceTab } from '@dev/testing/renderFinance';
import { createTestLedger } from '@dev/testing/testLedger';

async function renderBudgets(seedLedger) {
  const ledger = await createTestLedger({ expense: ['Food', 'Food/Cafe'] });
  await seedLedger?.(ledger);
  await renderFinanceTab(ledger, 'Budgets');
}

describe('BudgetsScreen', () => {
  it('leaves a nested budget out of the total', async () => {
    await renderBudgets(async ({ seedBudget, seedExpense }) => {
      await seedBudget('Food', 40_000);
      await seedBudget('Food/Cafe', 4000);
      await seedExpense('Food/Cafe', 1000);
    });

    expect(await screen.findByText('€390.00')).toBeOnTheScreen();
  });

  it('says that spending in another currency is left out', async () => {
    await renderBudgets(async ({ seedAccount, seedBudget, seedExpense }) => {
      const { id } = await seedAccount('Dollars', { currency: 'USD' });
      await seedBudget('Food', 10_000, { period: 'weekly' });
      await seedExpense('Food', 700, { accountId: id });
    });

    expect(await screen.findByText('Counts EUR only, so US$7.00 is left out')).toBeOnTheScreen();
  });

  it('describes what is left of an ended period as under budget', async () => {
    await renderBudgets(({ seedBudget }) => seedBudget('Food', 100, { startDate: '2027-02-01' }));

    await pressButtons('Previous month');

    expect(await screen.findByText('Under budget')).toBeOnTheScreen();
  });

  it('lists a budget that starts later', async () => {
    await renderBudgets(({ seedBudget }) =>
      seedBudget('Food', 100, { period: 'yearly', startDate: '2027-04-06' }),
    );

    expect(await screen.findByText('Yearly from 6 Apr')).toBeOnTheScreen();
  });
});

describe('BudgetDetailScreen', () => {
  it('opens on the transactions of the browsed period', async () => {
    await renderBudgets(async ({ seedBudget, seedExpense }) => {
      await seedBudget('Food', 20_000, { startDate: '2027-02-01' });
      await seedExpense('Food', 23_000, { note: 'Banquet', occurredAt: '2027-02-10T19:00' });
      await seedExpense('Food', 500, { note: 'Snack' });
    });

    await pressButtons('Previous month', /€30.00 over/);

    expect(await screen.findByText('Banquet')).toBeOnTheScreen();
    expect(screen.queryByText('Snack')).toBeNull();
  });

  it('closes after its budget is deleted', async () => {
    await renderBudgets(({ seedBudget }) => seedBudget('Food', 100));

    await pressButtons(/^Food/, 'Edit budget', 'Delete budget');

    expect(await screen.findByText('No budgets yet')).toBeOnTheScreen();
  });
});

describe('BudgetEditScreen', () => {
  it.each([
    ['19,99', '€19.99 left'],
    ['19.99', '€19.99 left'],
    ['7,5', '€7.50 left'],
  ])('saves the amount %s', async (text, expectedText) => {
    await renderBudgets();

    await pressButtons('Add budget', /^Category/);
    await pressElement('radio', 'Food');
    await fillField('Amount', text);
    await pressButtons('Save budget');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a missing amount and a missing category together', async () => {
    await renderBudgets();

    await pressButtons('Add budget', 'Save budget');

    expect(await screen.findByText('Enter an amount')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category')).toBeOnTheScreen();
  });

  it('asks for a category', async () => {
    await renderBudgets();

    await pressButtons('Add budget');
    await fillField('Amount', '100');
    await pressButtons('Save budget');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a category');
  });
});
