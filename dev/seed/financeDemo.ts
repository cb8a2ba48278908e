import type { WriteTransaction } from '@/database/types';
import { importRecords } from '@/database/write/storeRecords';
import { buildRecord, insertRecord } from '@/database/write/writeRecords';
import {
  addDays,
  addMonths,
  combineDateTime,
  getMonthStart,
  toInstant,
} from '@/domain/time/localTime';
import { adjustAccountBalance } from '@/services/finance/accounts';
import { createBudget } from '@/services/finance/budgets';
import { addDefaultCategories } from '@/services/finance/defaultCategories';

import { getDemoAccountId, getDemoCategoryId } from './financeIds';
import { buildDemoTransactions } from './financeTransactions';
import { insertInBulk } from './history';

export { getDemoAccountId, getDemoCategoryId };

const ACCOUNTS = [
  { name: 'Bank', type: 'bank', currency: 'EUR', balanceMinor: 294_050 },
  { name: 'Savings', type: 'savings', currency: 'EUR', balanceMinor: 840_000 },
  { name: 'Visa', type: 'card', currency: 'EUR', balanceMinor: -36_240 },
  { name: 'Broker', type: 'investment', currency: 'EUR', balanceMinor: 0 },
  { name: 'Cash', type: 'cash', currency: 'EUR', balanceMinor: 18_600 },
  { name: 'Dollar account', type: 'bank', currency: 'USD', balanceMinor: 64_000 },
] as const;

const MONTHLY_BUDGETS_MINOR = {
  Food: 40_000,
  Home: 124_000,
  Leisure: 15_000,
  Transport: 18_000,
  Health: 12_000,
  'Dining out': 16_000,
  Cafés: 4000,
};

const HOLDINGS = [
  { symbol: 'VWCE', quantity: '32', costBasisMinor: 352_000, currentPriceMinor: 12_750 },
  { symbol: 'AGGH', quantity: '250', costBasisMinor: 128_000, currentPriceMinor: 496 },
  { symbol: 'BTC', quantity: '0.0125', costBasisMinor: 65_000, currentPriceMinor: 6_400_000 },
];

async function seedHoldings(tx: WriteTransaction): Promise<void> {
  const accountId = getDemoAccountId('Broker');
  for (const [index, fields] of HOLDINGS.entries()) {
    const priceUpdatedAt = toInstant(addDays(tx.today, -2 * index));
    const holding = await insertRecord(tx, 'holding', { ...fields, accountId, priceUpdatedAt });
    const date = addMonths(tx.today, 3 * index - 8);
    const amountMinor = holding.costBasisMinor;
    await insertInBulk(tx, 'transaction', [
      {
        type: 'transfer',
        amountMinor,
        accountId: getDemoAccountId('Bank'),
        toAccountId: accountId,
        occurredAt: combineDateTime(date, '10:00'),
      },
      {
        type: 'expense',
        amountMinor,
        accountId,
        holdingId: holding.id,
        note: `Bought ${holding.symbol}`,
        occurredAt: combineDateTime(date, '11:00'),
      },
    ]);
  }
}

/** Sets the opening balances so that the current ones are the same whatever history exists. */
export async function resetDemoBalances(tx: WriteTransaction): Promise<void> {
  for (const { name, balanceMinor } of ACCOUNTS) {
    await adjustAccountBalance(tx, getDemoAccountId(name), balanceMinor);
  }
}

export async function seedFinanceDemo(tx: WriteTransaction): Promise<void> {
  const startDate = addMonths(getMonthStart(tx.today), -12);
  // Accounts are listed by `createdAt`.
  const accounts = ACCOUNTS.map((account, index) => ({
    ...buildRecord(tx, 'account', account, getDemoAccountId(account.name)),
    createdAt: toInstant(addDays(startDate, index)),
  }));
  await importRecords(tx, 'account', accounts);
  await addDefaultCategories(tx);
  await insertInBulk(tx, 'transaction', buildDemoTransactions(tx.today));
  await seedHoldings(tx);
  await resetDemoBalances(tx);
  for (const [name, amountMinor] of Object.entries(MONTHLY_BUDGETS_MINOR)) {
    const categoryId = getDemoCategoryId(name);
    await createBudget(tx, {
      categoryId,
      amountMinor,
      currency: 'EUR',
      period: 'monthly',
      startDate,
    });
  }
}
