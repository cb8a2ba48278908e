import fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { transactionTypeSchema, type Transaction } from '@/domain/finance/transaction';
import { EPOCH } from '@/domain/time/localTime';
import { createTestContext } from '@dev/testing/testContext';
import { createTestLedger } from '@dev/testing/testLedger';

import { listRecords } from '../readRecords';
import { storeRecords } from './storeRecords';
import { buildRecord } from './writeRecords';
import { listHabitDayCounts } from '../repositories/habitRepository';

const PROPERTY_OPTIONS = { seed: 20_270_317, numRuns: 30 };

// With few ids, most writes replace a stored row, and a batch can hold an id twice.
const versionArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  type: fc.constantFrom(...transactionTypeSchema.options),
  amountMinor: fc.integer({ min: 1, max: 10 ** 12 }),
  accountIndex: fc.nat(2),
  toAccountIndex: fc.nat(2),
  deletedAt: fc.constantFrom(null, null, EPOCH),
});
const batchesArbitrary = fc.array(fc.array(versionArbitrary, { maxLength: 6 }), { minLength: 3 });

function storeVersions(tx, accounts, versions) {
  const records = versions.map(({ id, deletedAt, accountIndex, toAccountIndex, ...fields }) => {
    const input = {
      ...fields,
      accountId: accounts[accountIndex].id,
      toAccountId: fields.type === 'transfer' ? accounts[toAccountIndex].id : null,
      occurredAt: tx.localNow,
    };
    return { ...buildRecord(tx, 'transaction', input, id), deletedAt };
  });
  return storeRecords(tx, 'transaction', records);
}

function sumBalance(transactions: Transaction[], id: string): number {
  const outgoing = transactions.filter(({ accountId }) => accountId === id);
  const incoming = transactions.filter(({ toAccountId }) => toAccountId === id);
  return (
    sumBy(outgoing, ({ type, amountMinor }) => (type === 'income' ? amountMinor : -amountMinor)) +
    sumBy(incoming, ({ amountMinor }) => amountMinor)
  );
}

describe('account totals', () => {
  it('equal the sum of the live transactions after every write', async () => {
    const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
      const { db, execute, account, seedAccount, getBalancesByName } = await createTestLedger();
      const accounts = [account, await seedAccount('Cash'), await seedAccount('Card')];

      for (const versions of batches) {
        await execute(storeVersions, accounts, versions);

        const transactions = await listRecords(db, 'transaction');
        const expected = accounts.map(({ id, name }) => [name, sumBalance(transactions, id)]);
        expect(await getBalancesByName()).toEqual(Object.fromEntries(expected));
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('include a transaction that is stored before its account', async () => {
    const { execute, seedRecord, getBalancesByName } = await createTestLedger();
    const account = await execute(async (tx) =>
      buildRecord(tx, 'account', { name: 'Cash', currency: 'EUR' }),
    );
    await seedRecord('transaction', {
      type: 'income',
      amountMinor: 500,
      accountId: account.id,
      occurredAt: '2027-03-17T09:00',
    });

    await execute((tx) => storeRecords(tx, 'account', [account]));

    expect(await getBalancesByName()).toEqual({ Bank: 0, Cash: 500 });
  });
});

describe('habit day totals', () => {
  const dates = ['2027-03-01', '2027-03-02'];
  const checkArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    date: fc.constantFrom(...dates),
    count: fc.integer({ min: 1, max: 9 }),
    deletedAt: fc.constantFrom(null, null, EPOCH),
  });

  function storeChecks(tx, checks) {
    const records = checks.map(({ id, deletedAt, ...fields }) => ({
      ...buildRecord(tx, 'habit_check', { ...fields, habitId: 'habit' }, id),
      deletedAt,
    }));
    return storeRecords(tx, 'habit_check', records);
  }

  it('equal the sum of the live check-ins after any writes', async () => {
    const property = fc.asyncProperty(fc.array(fc.array(checkArbitrary)), async (batches) => {
      const { db, execute } = await createTestContext();

      for (const checks of batches) await execute(storeChecks, checks);

      const checks = await listRecords(db, 'habit_check');
      const expected = dates
        .map((date) => {
          const count = sumBy(checks, (check) => (check.date === date ? check.count : 0));
          return { habitId: 'habit', date, count };
        })
        .filter(({ count }) => count > 0);
      const range = { from: '2027-03-01', to: '2027-04-01' };
      expect(await listHabitDayCounts(db, range, 'habit')).toEqual(expected);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
