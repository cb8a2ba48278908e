import { screen } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { fillField, pressElement } from '@dev/testing/renderApp';
import { pressButtons, renderFinanceTab } from '@dev/testing/renderFinance';
import { createTestLedger } from '@dev/testing/testLedger';

async function renderAccounts(seedLedger) {
  const ledger = await createTestLedger();
  await seedLedger?.(ledger);
  await renderFinanceTab(ledger, 'Accounts');
  return ledger;
}

describe('AccountsScreen', () => {
  it('shows one net worth per currency, archived accounts included', async () => {
    await renderAccounts(async ({ seedAccount }) => {
      await seedAccount('Savings', { openingBalanceMinor: 42_000 });
      await seedAccount('Card', { openingBalanceMinor: -7000, archived: true });
      await seedAccount('Dollars', { openingBalanceMinor: 15_000, currency: 'USD' });
      await seedAccount('Yen', { openingBalanceMinor: 9000, currency: 'JPY' });
    });

    expect(await screen.findByText('€350.00')).toBeOnTheScreen();
    expect(screen.getByText('and JP¥9,000 · US$150.00')).toBeOnTheScreen();
  });
});

describe('AccountEditScreen', () => {
  it('saves every field, with a negative opening balance', async () => {
    const { db } = await renderAccounts();

    await pressButtons('Add account');
    await fillField('Name', 'Visa');
    await pressElement('radio', 'Card');
    await fillField('Opening balance', '1.250,50');
    await pressButtons('Change sign', /^Currency/);
    await fillField('Search', 'GBP');
    await pressElement('radio', /^GBP/);
    await pressButtons('Save account');

    await screen.findByRole('button', { name: 'Visa, −£1,250.50' });
    expect(await listRecords(db, 'account')).toContainEqual(
      expect.objectContaining({ type: 'card', currency: 'GBP', openingBalanceMinor: -125_050 }),
    );
  });
});

describe('AccountDetailScreen', () => {
  it('omits the account’s own name from its rows', async () => {
    await renderAccounts(({ seedTransaction }) => seedTransaction({ note: 'Lunch' }));

    await pressButtons(/^Bank, /);

    expect(await screen.findByRole('button', { name: /^Lunch/ })).not.toHaveTextContent(/Bank/);
  });

  it('shows the balance after each transaction', async () => {
    await renderAccounts(async ({ seedAccount, seedTransaction, account }) => {
      const cash = await seedAccount('Cash');
      await seedTransaction({
        note: 'Deposit',
        type: 'transfer',
        amountMinor: 5000,
        accountId: cash.id,
        toAccountId: account.id,
        occurredAt: '2027-03-01T09:00',
      });
      await seedTransaction({ note: 'Lunch', amountMinor: 1200 });
    });

    await pressButtons(/^Bank, /);

    expect(await screen.findByRole('button', { name: /^Lunch/ })).toHaveTextContent(
      /−€12.00€38.00$/,
    );
    expect(await screen.findByRole('button', { name: /^Deposit/ })).toHaveTextContent(
      /\+€50.00€50.00$/,
    );
  });

  it('adjusts the balance', async () => {
    const ledger = await renderAccounts(({ seedTransaction }) => seedTransaction({}));

    await pressButtons(/^Bank, /, 'Adjust balance');
    await fillField('Actual balance', '75');
    await pressButtons('Set balance');

    await screen.findByText('Balance adjusted');
    expect(await ledger.getBalancesByName()).toEqual({ Bank: 7500 });
  });

  it('offers Archive instead of deleting a used account', async () => {
    await renderAccounts(({ seedTransaction }) => seedTransaction({}));

    await pressButtons(/^Bank, /, 'More actions', 'Delete account', 'Archive');

    expect(await screen.findByText('This account is archived')).toBeOnTheScreen();
  });

  it('restores an archived account', async () => {
    await renderAccounts(({ seedAccount }) => seedAccount('Old', { archived: true }));

    await pressButtons(/^Old, /, 'Restore');

    expect(await screen.findByRole('button', { name: 'Adjust balance' })).toBeOnTheScreen();
  });

  it('closes after an unused account is deleted', async () => {
    await renderAccounts();

    await pressButtons(/^Bank, /, 'More actions', 'Delete account');

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
  });
});
