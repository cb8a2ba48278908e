import { getAccountBalance, listAccounts } from '@/database/repositories/accountRepository';
import { createTestLedger } from '@dev/testing/testLedger';

import { adjustAccountBalance, deleteAccount, setAccountArchived, updateAccount } from './accounts';

const ACCOUNT_USES = [
  ['a transaction', (ledger) => ledger.seedTransaction({})],
  ['a holding', (ledger) => ledger.seedHolding('1', 100)],
  [
    'an incoming transfer',
    async (ledger) => {
      const cash = await ledger.seedAccount('Cash');
      await ledger.seedTransaction({
        type: 'transfer',
        accountId: cash.id,
        toAccountId: ledger.account.id,
      });
    },
  ],
];

describe('deleteAccount', () => {
  it.each(ACCOUNT_USES)('is blocked by %s', async (_, seedUse) => {
    const ledger = await createTestLedger();
    await seedUse(ledger);

    await expect(ledger.execute(deleteAccount, ledger.account.id)).rejects.toThrow(
      'can only be archived',
    );
  });

  it('deletes an unused account', async () => {
    const { execute, account, db } = await createTestLedger();

    await execute(deleteAccount, account.id);

    expect(await listAccounts(db)).toEqual([]);
  });
});

describe('a deleted account that gains a transaction through sync', () => {
  async function createLedgerAfterSync() {
    const ledger = await createTestLedger();
    await ledger.execute(deleteAccount, ledger.account.id);
    await ledger.seedRecord('transaction', {
      type: 'income',
      amountMinor: 500,
      accountId: ledger.account.id,
      occurredAt: '2027-03-01T09:00',
    });
    return ledger;
  }

  it('is listed as archived', async () => {
    const { db, account } = await createLedgerAfterSync();

    expect(await getAccountBalance(db, account.id)).toMatchObject({
      archived: true,
      balanceMinor: 500,
    });
  });

  it('can be restored', async () => {
    const { db, account, execute } = await createLedgerAfterSync();

    await execute(setAccountArchived, account.id, false);

    expect(await listAccounts(db)).toMatchObject([{ archived: false, deletedAt: null }]);
  });
});

describe('updateAccount', () => {
  it('locks the currency of a used account', async () => {
    const { execute, account, seedTransaction } = await createTestLedger();
    await seedTransaction({});

    await expect(execute(updateAccount, account.id, { currency: 'USD' })).rejects.toMatchObject({
      field: 'currency',
    });
  });
});

describe('adjustAccountBalance', () => {
  it('changes the opening balance by the difference', async () => {
    const { execute, account, seedTransaction, db } = await createTestLedger();
    await seedTransaction({ amountMinor: 3000 });

    await execute(adjustAccountBalance, account.id, 5000);

    expect(await getAccountBalance(db, account.id)).toMatchObject({
      openingBalanceMinor: 8000,
      balanceMinor: 5000,
    });
  });
});

describe('getAccountBalance', () => {
  it('counts a future-dated transaction', async () => {
    const ledger = await createTestLedger();
    await ledger.seedTransaction({ occurredAt: '2028-01-01T09:00' });

    expect(await ledger.getBalancesByName()).toEqual({ Bank: -1000 });
  });

  it('adds the exact market value of holdings to valueMinor only', async () => {
    const { seedHolding, db, account } = await createTestLedger();
    // In binary floating point 1.005 * 100 is below 100.5.
    await seedHolding('1.005', 100);

    expect(await getAccountBalance(db, account.id)).toMatchObject({
      balanceMinor: 0,
      valueMinor: 101,
    });
  });
});
