import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressElement } from '@dev/testing/renderApp';
import { renderFinanceTab } from '@dev/testing/renderFinance';
import { createTestContext } from '@dev/testing/testContext';
import { createTestLedger } from '@dev/testing/testLedger';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger({ expense: ['Food', 'Food/Cafe', 'Home'] });
  const { seedBudget, seedExpense, seedTransaction } = ledger;
  await seedBudget('Food', 40_000, { startDate: '2027-02-01' });
  await seedTransaction({ type: 'income', amountMinor: 100_000, occurredAt: '2027-02-01T09:00' });
  await seedExpense('Food', 50_000, { note: 'Banquet', occurredAt: '2027-02-10T19:00' });
  await seedTransaction({ type: 'income', amountMinor: 125_000, occurredAt: '2027-03-01T09:00' });
  await seedExpense('Food', 20_000, { note: 'Market', occurredAt: '2027-03-02T09:00' });
  await seedExpense('Food/Cafe', 5000, { note: 'Brunch' });
});

const renderAnalytics = () => renderFinanceTab(ledger, 'Analytics');

async function expectElement(role, name) {
  expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
}

describe('AnalyticsScreen', () => {
  it('compares income, spending and the share saved with the previous month', async () => {
    await renderAnalytics();

    await expectElement('button', 'Income: €1,250.00, up 25%');
    await expectElement('button', 'Spending: €250.00, down 50%');
    await expectElement('button', 'Saved: 80%, up 30 pts');
  });

  it.each([
    ['Week', /^Spending: €50.00/],
    ['Year', /^Spending: €750.00/],
  ])('sums the current %s', async (unit, expected) => {
    await renderAnalytics();

    await pressElement('radio', unit);

    await expectElement('button', expected);
  });

  it('names the month of the share saved above the monthly chart', async () => {
    await renderAnalytics();

    await pressElement('radio', 'Year');

    expect(await screen.findByText('Mar: 80% saved')).toBeOnTheScreen();
  });

  it('sums a custom range', async () => {
    await renderAnalytics();

    await pressElement('radio', 'Custom');
    await pressElement('radio', /^Last month/);

    await expectElement('button', 'Spending: €500.00, nothing to compare with');
  });

  it.each([
    ['Currency: EUR', 'USD'],
    ['Account: All accounts', /^Dollars/],
  ])('changes the currency through %s', async (chipName, optionName) => {
    const { id } = await ledger.seedAccount('Dollars', { currency: 'USD' });
    await ledger.seedExpense('Home', 700, { accountId: id });
    await renderAnalytics();

    await pressButton(chipName);
    await pressElement('radio', optionName);

    await expectElement('radio', 'Home, US$7.00, 100%');
  });

  it('opens the transactions of a parent category without those of its children', async () => {
    await renderAnalytics();

    await pressElement('radio', 'Food, €250.00, 100%');
    await pressButton(/See subcategories$/);
    await pressElement('radio', 'Other Food, €200.00, 80%');
    await pressButton(/See transactions$/);

    await expectElement('button', /^Market/);
    expect(screen.queryByText('Brunch')).toBeNull();
  });

  it('lists a category with a net refund without a share', async () => {
    await ledger.seedExpense('Home', 3000, { type: 'income' });
    await renderAnalytics();

    await expectElement('radio', 'Home, −€30.00, Refund');
  });

  it.each([
    ['February 2027, income €1,000.00, spending €500.00', 'Spending, €500.00, February 2027'],
    ['February: 125% used, €500.00 of €400.00', 'Food, 125%, €500.00 of €400.00'],
  ])('opens the transactions of the bar "%s"', async (barName, rowName) => {
    await renderAnalytics();

    await pressElement('radio', barName);
    await pressButton(rowName);

    await expectElement('button', /^Banquet/);
    expect(screen.queryByText('Market')).toBeNull();
  });

  it('lets a screen reader step through the balance trend', async () => {
    await renderAnalytics();
    const chart = await screen.findByRole('slider', { name: /^Balance trend, opening €500.00/ });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: 'Yesterday, €1,550.00' });
  });

  it('explains each empty chart', async () => {
    await renderFinanceTab(await createTestLedger(), 'Analytics');

    expect(await screen.findAllByText(/^No .* in (this period|these months)$/)).toHaveLength(4);
  });

  it('offers to add the first account', async () => {
    await renderFinanceTab(await createTestContext(), 'Analytics');

    expect(await screen.findByText(/charts will show where your money goes/)).toBeOnTheScreen();
  });

  it('recovers from a failed read with Retry', async () => {
    await renderAnalytics();
    await expectElement('button', /^Saved: 80%/);
    console.error.mockImplementation(() => undefined);
    await ledger.adapters.sqlExecutor.execute('alter table budgets rename to unavailable');
    await pressButton('Previous month');
    await expectElement('button', 'Retry');
    await ledger.adapters.sqlExecutor.execute('alter table unavailable rename to budgets');

    await pressButton('Retry');

    await expectElement('button', /^Saved: 50%/);
  });
});
