import { getTransactionPage } from '@/database/repositories/transactionRepository';
import { createTestLedger } from '@dev/testing/testLedger';

import { listMonthlyCashFlows } from './analytics';

describe('listMonthlyCashFlows', () => {
  // 21:30 on 31 March in New York is already 1 April in UTC and in Berlin.
  it('keeps a month-end expense on its entered date in every time zone', async () => {
    const { db, seedTransaction } = await createTestLedger();
    await seedTransaction({ amountMinor: 2600, occurredAt: '2027-03-31T21:30' });
    const filter = { currency: 'EUR', range: { from: '2027-03-01', to: '2027-05-01' } };

    expect((await listMonthlyCashFlows(db, filter)).slice(-2)).toMatchObject([
      { range: { from: '2027-03-01' }, spendingMinor: 2600 },
      { range: { from: '2027-04-01' }, spendingMinor: 0 },
    ]);
    expect((await getTransactionPage(db, filter, 1)).dayTotals).toMatchObject([
      { startDate: '2027-03-31' },
    ]);
  });
});
