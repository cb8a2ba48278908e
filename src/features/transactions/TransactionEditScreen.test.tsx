import { screen } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { fillField, pressElement, selectTime } from '@dev/testing/renderApp';
import { pressButtons, renderFinanceTab } from '@dev/testing/renderFinance';
import { createTestContext } from '@dev/testing/testContext';
import { createTestLedger } from '@dev/testing/testLedger';

async function renderEditor(seedLedger, buttonName = 'New transaction') {
  const ledger = await createTestLedger({ expense: ['Food'] });
  await seedLedger?.(ledger);
  await renderFinanceTab(ledger, 'Transactions');
  await pressButtons(buttonName);
  return ledger;
}

async function saveAndList({ db }, saveLabel = 'Save expense') {
  await pressButtons(saveLabel);
  await screen.findByRole('button', { name: 'New transaction' });
  return listRecords(db, 'transaction');
}

const seedLunch = ({ seedExpense }) =>
  seedExpense('Food', 1200, { note: 'Lunch', occurredAt: '2027-03-02T12:00' });

describe('TransactionEditScreen', () => {
  it('saves an expense with the amount and two taps', async () => {
    const ledger = await renderEditor();

    await pressButtons('4', 'Decimal separator', '5');
    await pressElement('radio', 'Food');

    expect(await saveAndList(ledger)).toMatchObject([
      {
        amountMinor: 450,
        categoryId: ledger.getCategoryId('Food'),
        occurredAt: '2027-03-17T10:20',
      },
    ]);
  });

  it('groups the digits of the amount as they are typed', async () => {
    await renderEditor();

    await pressButtons('1', '2', '3', '4', '5', 'Decimal separator', '6');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('€12,345.6');
  });

  it.each(Object.entries({ '19,99': 1999, '19.99': 1999, '7,5': 750 }))(
    'reads the amount %s as %i cents',
    async (text, amountMinor) => {
      const ledger = await renderEditor();

      await fillField('Amount', text);

      expect(await saveAndList(ledger)).toMatchObject([{ amountMinor }]);
    },
  );

  it.each([
    ['0', 'Enter an amount above zero'],
    ['1.999', 'Use at most 2 decimals'],
  ])('rejects the amount %s with "%s"', async (text, message) => {
    const { db } = await renderEditor();

    await fillField('Amount', text);
    await pressButtons('Save expense');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(await listRecords(db, 'transaction')).toEqual([]);
  });

  it('saves the date, time, note and investment link', async () => {
    const ledger = await renderEditor(({ seedHolding }) => seedHolding('1', 100));

    await fillField('Amount', '5');
    await fillField('Note', 'Shares');
    await pressButtons(/^Date/, 'Tomorrow', 'Change time');
    await selectTime('08:15');
    await pressButtons(/^Investment/);
    await pressElement('radio', /^VWCE/);

    expect(await saveAndList(ledger)).toMatchObject([
      { note: 'Shares', occurredAt: '2027-03-18T08:15', holdingId: expect.any(String) },
    ]);
  });

  it('remembers the last account', async () => {
    const ledger = await renderEditor(({ seedAccount }) => seedAccount('Cash'));
    await pressButtons('5', 'Account, Bank');
    await pressElement('radio', /^Cash/);
    await saveAndList(ledger);

    await pressButtons('New transaction');

    expect(await screen.findByRole('button', { name: 'Account, Cash' })).toBeOnTheScreen();
  });

  it('describes the balance of an account with holdings as cash', async () => {
    await renderEditor(({ seedHolding }) => seedHolding('1', 100));

    await pressButtons('Account, Bank');

    expect(await screen.findByText('€0.00 in cash')).toBeOnTheScreen();
  });

  it('creates a category in the picker', async () => {
    await renderEditor();

    await pressButtons('All categories');
    await fillField('Find or create a category', 'Pets');
    await pressButtons('Create “Pets”');

    expect(await screen.findByRole('radio', { name: 'Pets', checked: true })).toBeOnTheScreen();
  });

  it('counts an edited transaction once in the budget effect', async () => {
    await renderEditor(async (ledger) => {
      await ledger.seedBudget('Food', 10_000);
      await seedLunch(ledger);
    }, /^Lunch/);

    await fillField('Amount', '30');

    expect(await screen.findByText('Food: €70.00 left after this')).toBeOnTheScreen();
  });

  it('saves an edit to the stored transaction', async () => {
    const ledger = await renderEditor(seedLunch, /^Lunch/);

    await fillField('Amount', '30');

    expect(await saveAndList(ledger)).toMatchObject([{ note: 'Lunch', amountMinor: 3000 }]);
  });

  it('duplicates a transaction to now', async () => {
    const ledger = await renderEditor(seedLunch, /^Lunch/);

    await pressButtons('More actions', 'Duplicate');
    await screen.findByText('Today, 10:20');

    expect(await saveAndList(ledger)).toMatchObject([
      { occurredAt: '2027-03-02T12:00' },
      { note: 'Lunch', occurredAt: '2027-03-17T10:20' },
    ]);
  });

  it('reduces the spending of a category by a partial refund', async () => {
    const ledger = await renderEditor(seedLunch, /^Lunch/);

    await pressButtons('More actions', 'Refund');
    await screen.findByRole('button', { name: 'Save refund' });
    await fillField('Amount', '5');
    await saveAndList(ledger, 'Save refund');

    expect(await ledger.getSpending('Food')).toBe(700);
  });

  it('leads to creating the first account', async () => {
    await renderFinanceTab(await createTestContext(), 'Transactions');

    await pressButtons('New transaction', 'Add account');
    await fillField('Name', 'Wallet');
    await pressButtons('Save account');

    expect(await screen.findByRole('button', { name: 'Account, Wallet' })).toBeOnTheScreen();
  });
});
