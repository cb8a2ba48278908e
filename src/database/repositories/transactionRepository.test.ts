import { createTestLedger } from '@dev/testing/testLedger';

import { listCategoryTotals, listCurrencyTotals, listPeriodTotals } from './totalsRepository';
import { listTransactions } from './transactionRepository';

let ledger;
let savings;

beforeAll(async () => {
  ledger = await createTestLedger({ expense: ['Food', 'Food/Cafés'], income: ['Salary'] });
  savings = await ledger.seedAccount('Savings');
  const dollarAccount = await ledger.seedAccount('Dollars', { currency: 'USD' });
  const holding = await ledger.seedHolding('1', 100);
  const foodId = ledger.getCategoryId('Food');
  const inputs = [
    {
      note: 'Pay',
      type: 'income',
      amountMinor: 200_000,
      categoryId: ledger.getCategoryId('Salary'),
    },
    { note: 'Crêpe 100%', amountMinor: 1999, categoryId: ledger.getCategoryId('Food/Cafés') },
    { note: 'Refund', type: 'income', amountMinor: 500, categoryId: foodId },
    { note: 'Transfer', type: 'transfer', amountMinor: 7000, toAccountId: savings.id },
    { note: 'Shares', amountMinor: 9000, holdingId: holding.id },
    { note: 'Parcel', amountMinor: 300 },
    { note: 'Diner', amountMinor: 800, categoryId: foodId, accountId: dollarAccount.id },
  ];
  for (const [index, input] of inputs.entries()) {
    await ledger.seedTransaction({ ...input, occurredAt: `2027-03-0${index + 1}T12:00` });
  }
});

async function listNotes(filter, limit = 50) {
  return (await listTransactions(ledger.db, filter, limit)).map(({ note }) => note);
}

describe('listTransactions', () => {
  it('returns the newest rows up to the limit', async () => {
    expect(await listNotes({}, 2)).toEqual(['Diner', 'Parcel']);
  });

  it.each([
    [{ range: { from: '2027-03-02', to: '2027-03-04' } }, ['Refund', 'Crêpe 100%']],
    [{ type: 'transfer' }, ['Transfer']],
    [{ flow: 'income' }, ['Pay']],
    [{ currency: 'USD' }, ['Diner']],
    [{ categoryId: null }, ['Parcel']],
  ])('filters by %j', async (filter, expectedNotes) => {
    expect(await listNotes(filter)).toEqual(expectedNotes);
  });

  it('pages both sides of an account in one order', async () => {
    const { db, seedAccount, seedTransaction } = await createTestLedger();
    const { id } = await seedAccount('Savings');
    const transfer = { type: 'transfer', toAccountId: id };
    for (const [day, fields] of [
      transfer,
      { accountId: id },
      transfer,
      { accountId: id },
    ].entries()) {
      await seedTransaction({
        ...fields,
        amountMinor: day + 1,
        occurredAt: `2027-03-1${day}T09:00`,
      });
    }

    const items = await listTransactions(db, { accountId: id }, 3);

    expect(items.map(({ amountMinor }) => amountMinor)).toEqual([4, 3, 2]);
  });

  it('includes incoming transfers in an account filter', async () => {
    expect(await listNotes({ accountId: savings.id })).toEqual(['Transfer']);
  });

  it('includes descendants in a category filter', async () => {
    expect(await listNotes({ categoryId: ledger.getCategoryId('Food') })).toEqual([
      'Diner',
      'Refund',
      'Crêpe 100%',
    ]);
  });

  it.each([
    ['CREPE', ['Crêpe 100%']],
    ['%', ['Crêpe 100%']],
    ['cafes', ['Crêpe 100%']],
    ['19,99', ['Crêpe 100%']],
    ['savings', ['Transfer']],
    ["O'Brien", []],
  ])('searches for %j', async (text, expectedNotes) => {
    expect(await listNotes({ search: { text, locale: 'en-IE' } })).toEqual(expectedNotes);
  });
});

describe('totals', () => {
  it('subtracts refunds and skips transfers and holding trades, per currency', async () => {
    expect(await listCurrencyTotals(ledger.db, {})).toMatchObject([
      { currency: 'EUR', spendingMinor: 1799, incomeMinor: 200_000 },
      { currency: 'USD', spendingMinor: 800, incomeMinor: 0 },
    ]);
  });

  it('groups by month', async () => {
    expect(await listPeriodTotals(ledger.db, { currency: 'EUR' }, 'month')).toMatchObject([
      { startDate: '2027-03-01', spendingMinor: 1799 },
    ]);
  });

  it('groups by category without descendants', async () => {
    const totals = await listCategoryTotals(ledger.db, { currency: 'EUR', flow: 'spending' });

    expect(new Map(totals.map((entry) => [entry.categoryId, entry.spendingMinor]))).toEqual(
      new Map([
        [null, 300],
        [ledger.getCategoryId('Food'), -500],
        [ledger.getCategoryId('Food/Cafés'), 1999],
      ]),
    );
  });
});
