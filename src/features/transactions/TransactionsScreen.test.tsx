import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressElement } from '@dev/testing/renderApp';
import { pressButtons, renderFinanceTab, triggerRowAction } from '@dev/testing/renderFinance';
import { createTestLedger } from '@dev/testing/testLedger';

const NOTES = ['Lunch', 'Tram', 'Wages'];

async function renderTransactions() {
  const ledger = await createTestLedger({ expense: ['Food'] });
  const cash = await ledger.seedAccount('Cash');
  await ledger.seedExpense('Food', 1080, { note: 'Lunch' });
  await ledger.seedTransaction({ note: 'Tram', amountMinor: 320, accountId: cash.id });
  await ledger.seedTransaction({ note: 'Wages', type: 'income', occurredAt: '2027-02-01T09:00' });
  await renderFinanceTab(ledger, 'Transactions');
}

function expectNotes(expectedNotes) {
  return waitFor(() =>
    expect(NOTES.filter((note) => screen.queryByText(note))).toEqual(expectedNotes),
  );
}

describe('TransactionsScreen', () => {
  it('shows the total of a day that is longer than a page', async () => {
    const ledger = await createTestLedger();
    for (let index = 0; index < 55; index += 1) await ledger.seedTransaction({ amountMinor: 100 });

    await renderFinanceTab(ledger, 'Transactions');

    expect(await screen.findByText('−€55.00')).toBeOnTheScreen();
  });

  it.each([
    ['Dates', /^Last month/, ['Wages']],
    ['Account', /^Cash/, ['Tram']],
    ['Category', 'Food', ['Lunch']],
    ['Type', 'Expense', ['Lunch', 'Tram']],
  ])('filters by %s', async (filterName, optionName, expectedNotes) => {
    await renderTransactions();

    await pressButtons(filterName);
    await pressElement('radio', optionName);

    await expectNotes(expectedNotes);
  });

  it('clears a search that has no results', async () => {
    await renderTransactions();
    await pressButtons('Search transactions');
    await fillField('Note, category or amount', 'yacht');

    await pressButtons('Clear filters');

    await expectNotes(NOTES);
  });

  it('deletes the selected transactions', async () => {
    await renderTransactions();

    await triggerRowAction(/^Lunch/, 'Select');
    await pressElement('checkbox', /^Tram/);
    await pressButtons('Delete selected');

    await expectNotes(['Wages']);
  });

  it('refuses to give expenses and income one category', async () => {
    await renderTransactions();

    await triggerRowAction(/^Lunch/, 'Select');
    await pressButtons('Select all');
    await screen.findByText('3 selected');
    await pressButtons('Categorise selected');

    expect(await screen.findByText(/^Select only expenses or only income/)).toBeOnTheScreen();
  });
});

describe('"Select all" with more matches than a page', () => {
  /** Selects 60 expenses of €1, and filters out an income of €10. */
  async function selectAllExpenses() {
    const ledger = await createTestLedger({ expense: ['Food'] });
    const cash = await ledger.seedAccount('Cash');
    await ledger.seedTransaction({ type: 'income' });
    await ledger.seedTransaction({ amountMinor: 100, note: 'Tram', accountId: cash.id });
    for (let index = 0; index < 58; index += 1) {
      await ledger.seedTransaction({ amountMinor: 100, occurredAt: '2027-03-02T12:00' });
    }
    await ledger.seedTransaction({ amountMinor: 100, note: 'Lunch' });
    await renderFinanceTab(ledger, 'Transactions');
    await pressButtons('Type');
    await pressElement('radio', 'Expense');
    await triggerRowAction(/^Lunch/, 'Select');
    await pressButtons('Select all');
    await screen.findByText('60 selected');
    return ledger;
  }

  it('categorizes every match except a deselected one', async () => {
    const ledger = await selectAllExpenses();

    await pressElement('checkbox', /^Lunch/);
    await pressButtons('Categorise selected');
    await pressElement('radio', 'Food');

    await screen.findByText('59 transactions categorised');
    expect(await ledger.getSpending('Food')).toBe(5900);
  });

  it('deletes every match after a confirmation', async () => {
    const ledger = await selectAllExpenses();

    await pressButtons('Delete selected', 'Delete');

    await screen.findByText('60 transactions deleted');
    expect(await ledger.getBalancesByName()).toEqual({ Bank: 1000, Cash: 0 });
  });

  it('restores every deleted match on Undo', async () => {
    const ledger = await selectAllExpenses();

    await pressButtons('Delete selected', 'Delete', 'Undo');

    await screen.findByText('Lunch');
    expect(await ledger.getBalancesByName()).toEqual({ Bank: -4900, Cash: -100 });
  });

  it('counts only the matches of a narrower filter', async () => {
    await selectAllExpenses();

    await pressButtons('Account');
    await pressElement('radio', /^Bank/);

    expect(await screen.findByText('59 selected')).toBeOnTheScreen();
  });
});
