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
    await pressButtons('Select all shown', 'Categorise selected');

    expect(await screen.findByText(/^Select only expenses or only income/)).toBeOnTheScreen();
  });
});
