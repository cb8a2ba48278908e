import { getAccountBalance } from '@/database/repositories/accountRepository';
import { getValuedHolding, listValuedHoldings } from '@/database/repositories/holdingRepository';
import { listTransactions } from '@/database/repositories/transactionRepository';
import { buildPortfolios } from '@/domain/finance/portfolio';
import { toInstant } from '@/domain/time/localTime';
import { createTestLedger } from '@dev/testing/testLedger';

import { createHolding, deleteHolding, updateHolding, updatePrices } from './holdings';

const LATER = '2027-03-20T12:00';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

async function addHolding(overrides = {}, paymentAccountId = null) {
  const input = {
    accountId: ledger.account.id,
    symbol: 'SOLAR',
    quantity: '16.5',
    costBasisMinor: 60_000,
    currentPriceMinor: 4000,
    ...overrides,
  };
  return (await ledger.execute(createHolding, input, paymentAccountId)).holding;
}

describe('createHolding', () => {
  it('raises net worth only by the gain when it records the cost', async () => {
    await addHolding({}, ledger.account.id);

    expect(await getAccountBalance(ledger.db, ledger.account.id)).toMatchObject({
      balanceMinor: -60_000,
      valueMinor: 6000,
    });
  });

  it('links the recorded cost to the holding', async () => {
    await ledger.seedTransaction({});
    const { id } = await addHolding({}, ledger.account.id);

    expect(await listTransactions(ledger.db, { holdingId: id }, 10)).toMatchObject([
      { note: 'Bought SOLAR', amountMinor: 60_000, flow: null },
    ]);
  });

  it('records no expense for a cost of zero', async () => {
    await addHolding({ costBasisMinor: 0 }, ledger.account.id);

    expect(await listTransactions(ledger.db, {}, 10)).toEqual([]);
  });

  it('stores nothing when the payment account has another currency', async () => {
    const { id } = await ledger.seedAccount('Dollars', { currency: 'USD' });

    await expect(addHolding({}, id)).rejects.toThrow('Choose an account in EUR');
    expect(await listValuedHoldings(ledger.db)).toEqual([]);
  });

  it('rejects an archived account', async () => {
    const { id } = await ledger.seedAccount('Old', { archived: true });

    await expect(addHolding({ accountId: id })).rejects.toThrow('The account Old is archived');
  });

  it('rejects a market value of 13 digits', async () => {
    await expect(addHolding({ quantity: '25000000000' })).rejects.toThrow('more than 12 digits');
  });
});

describe('updateHolding', () => {
  it.each([
    [{ currentPriceMinor: 4100 }, LATER],
    [{ quantity: '20' }, '2027-03-17T10:20'],
  ])('with %j dates the price %s', async (changes, expected) => {
    const { id } = await addHolding();
    ledger.adapters.clock.setLocalTime(LATER);

    expect((await ledger.execute(updateHolding, id, changes)).priceUpdatedAt).toBe(
      toInstant(expected),
    );
  });
});

describe('updatePrices', () => {
  it('renews the date of a price that is confirmed unchanged', async () => {
    const { id } = await addHolding();
    ledger.adapters.clock.setLocalTime(LATER);

    await ledger.execute(updatePrices, [{ id, currentPriceMinor: 4000 }]);

    expect((await getValuedHolding(ledger.db, id)).priceUpdatedAt).toBe(toInstant(LATER));
  });
});

describe('deleteHolding', () => {
  it('does not turn the purchase into spending', async () => {
    const { id } = await addHolding({}, ledger.account.id);

    await ledger.execute(deleteHolding, id);

    expect(await ledger.getSpending()).toBe(0);
  });
});

describe('listValuedHoldings', () => {
  it('rounds 1.005 × 100 up, which binary floating point would round down', async () => {
    await addHolding({ quantity: '1.005', currentPriceMinor: 100 });

    expect(await listValuedHoldings(ledger.db)).toMatchObject([{ valueMinor: 101 }]);
  });
});

describe('buildPortfolios', () => {
  it('returns one total per currency, the default first', async () => {
    const { id } = await ledger.seedAccount('Dollars', { currency: 'USD' });
    await addHolding();
    await addHolding({ quantity: '6', costBasisMinor: 40_000 });
    await addHolding({ accountId: id, costBasisMinor: 0 });

    expect(buildPortfolios(await listValuedHoldings(ledger.db), 'USD')).toMatchObject([
      { currency: 'USD', valueMinor: 66_000, gainMinor: 66_000, gainPercent: null },
      { currency: 'EUR', valueMinor: 90_000, gainMinor: -10_000, gainPercent: -10 },
    ]);
  });
});
