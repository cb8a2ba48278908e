import { getRecord, listRecords } from '@/database/readRecords';
import { createTestLedger } from '@dev/testing/testLedger';

import { deleteAccount, setAccountArchived } from './accounts';
import {
  categorizeTransactions,
  createTransaction,
  deleteTransactions,
  updateTransaction,
} from './transactions';

describe('createTransaction', () => {
  it('raises transaction_created', async () => {
    const { execute, account } = await createTestLedger();
    const input = {
      type: 'expense',
      amountMinor: 100,
      accountId: account.id,
      occurredAt: '2027-03-17T09:00',
    };

    const { transaction, events } = await execute(createTransaction, input);

    expect(events).toEqual([{ type: 'transaction_created', transaction }]);
  });

  it('moves a transfer from one balance to the other', async () => {
    const ledger = await createTestLedger();
    const savings = await ledger.seedAccount('Savings');

    await ledger.seedTransaction({ type: 'transfer', amountMinor: 4000, toAccountId: savings.id });

    expect(await ledger.getBalancesByName()).toEqual({ Bank: -4000, Savings: 4000 });
  });

  it('rejects a transfer between different currencies and stores nothing', async () => {
    const ledger = await createTestLedger();
    const dollarAccount = await ledger.seedAccount('Dollars', { currency: 'USD' });

    const result = ledger.seedTransaction({ type: 'transfer', toAccountId: dollarAccount.id });

    await expect(result).rejects.toMatchObject({
      message: 'Transfers need matching currencies',
      field: 'toAccountId',
    });
    expect(await listRecords(ledger.db, 'transaction')).toEqual([]);
  });

  it('rejects a transfer to the same account', async () => {
    const { seedTransaction, account } = await createTestLedger();

    await expect(seedTransaction({ type: 'transfer', toAccountId: account.id })).rejects.toThrow(
      'Choose two different accounts',
    );
  });

  it.each([
    [{ amountMinor: 0 }, 'amountMinor'],
    [{ accountId: 'missing' }, 'accountId'],
    [{ categoryId: 'missing' }, 'categoryId'],
    [{ holdingId: 'missing' }, 'holdingId'],
    [{ type: 'transfer' }, 'toAccountId'],
  ])('rejects %j on field %s', async (input, field) => {
    const { seedTransaction } = await createTestLedger();

    await expect(seedTransaction(input)).rejects.toMatchObject({ field });
  });

  it('rejects an archived account', async () => {
    const { execute, seedTransaction, account } = await createTestLedger();
    await execute(setAccountArchived, account.id, true);

    await expect(seedTransaction({})).rejects.toThrow('The account Bank is archived');
  });

  it('rejects a deleted account', async () => {
    const { execute, seedTransaction, account } = await createTestLedger();
    await execute(deleteAccount, account.id);

    await expect(seedTransaction({})).rejects.toThrow('The account Bank has been deleted');
  });

  it('rejects an expense in an income category', async () => {
    const { seedExpense } = await createTestLedger({ income: ['Salary'] });

    await expect(seedExpense('Salary', 100)).rejects.toThrow(
      'An expense needs an expense category',
    );
  });
});

describe('updateTransaction', () => {
  it('edits a transaction of an archived account', async () => {
    const ledger = await createTestLedger();
    const { id } = await ledger.seedTransaction({});
    await ledger.execute(setAccountArchived, ledger.account.id, true);

    await ledger.execute(updateTransaction, id, { amountMinor: 250 });

    expect(await ledger.getBalancesByName()).toEqual({ Bank: -250 });
  });

  it('clears toAccountId when a transfer becomes an expense', async () => {
    const ledger = await createTestLedger();
    const savings = await ledger.seedAccount('Savings');
    const { id } = await ledger.seedTransaction({ type: 'transfer', toAccountId: savings.id });

    await ledger.execute(updateTransaction, id, { type: 'expense' });

    expect(await ledger.getBalancesByName()).toEqual({ Bank: -1000, Savings: 0 });
  });
});

describe('deleteTransactions', () => {
  it('removes the amounts from the balance', async () => {
    const ledger = await createTestLedger();
    const { id } = await ledger.seedTransaction({});

    await ledger.execute(deleteTransactions, [id]);

    expect(await ledger.getBalancesByName()).toEqual({ Bank: 0 });
  });

  it('deletes nothing when one of the transactions is deleted already', async () => {
    const ledger = await createTestLedger();
    const live = await ledger.seedTransaction({});
    const deleted = await ledger.seedTransaction({});
    await ledger.execute(deleteTransactions, [deleted.id]);

    const result = ledger.execute(deleteTransactions, [live.id, deleted.id]);

    await expect(result).rejects.toThrow('This item has been deleted');
    expect(await ledger.getBalancesByName()).toEqual({ Bank: -1000 });
  });
});

describe('categorizeTransactions', () => {
  it('categorizes expenses and skips transfers', async () => {
    const ledger = await createTestLedger({ expense: ['Food'] });
    const savings = await ledger.seedAccount('Savings');
    const expense = await ledger.seedTransaction({});
    const transfer = await ledger.seedTransaction({ type: 'transfer', toAccountId: savings.id });

    await ledger.execute(
      categorizeTransactions,
      [expense.id, transfer.id],
      ledger.getCategoryId('Food'),
    );

    expect(await ledger.getSpending('Food')).toBe(1000);
    expect(await getRecord(ledger.db, 'transaction', transfer.id)).toEqual(transfer);
  });
});
