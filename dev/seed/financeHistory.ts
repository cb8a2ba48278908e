import type { WriteTransaction } from '@/database/types';
import { listIndexes, sumBy } from '@/domain/collections';
import type { TransactionInput } from '@/domain/finance/transaction';
import { combineDateTime, fromMinuteOfDay } from '@/domain/time/localTime';

import { getDemoAccountId, getDemoCategoryId, resetDemoBalances } from './financeDemo';
import { insertInBulk, type HistoryOptions } from './history';

const NOTES_BY_CATEGORY = {
  Groceries: ['Supermarket', 'Bakery', 'Greengrocer'],
  'Dining out': ['Lunch', 'Noodle bar'],
  Cafés: ['Flat white', 'Espresso'],
  Household: ['Cleaning supplies', 'Light bulbs'],
  'Going out': ['Museum', 'Cinema'],
  'Public transport': ['Tram', 'Bus', 'Train'],
  Car: ['Parking'],
  Pharmacy: ['Vitamins'],
  Shopping: ['Books', 'Stationery', ''],
};

/** Adds about 10,000 transactions a year: many small expenses and one income that covers them. */
export async function seedFinanceHistory(
  tx: WriteTransaction,
  { dates, random }: HistoryOptions,
): Promise<void> {
  const accountIds = (['Bank', 'Visa', 'Cash'] as const).map(getDemoAccountId);
  const incomeCategoryId = getDemoCategoryId('Freelance');
  const expenseSources = Object.entries(NOTES_BY_CATEGORY).map(([name, notes]) => ({
    categoryId: getDemoCategoryId(name),
    notes,
  }));

  const transactions = dates.flatMap((date): TransactionInput[] => {
    const accountId = random.pickItem(accountIds);
    const expenses = listIndexes(random.getInteger(20, 33)).map((): TransactionInput => {
      const { categoryId, notes } = random.pickItem(expenseSources);
      return {
        type: 'expense',
        amountMinor: random.getInteger(100, 900),
        accountId,
        categoryId,
        note: random.pickItem(notes),
        occurredAt: combineDateTime(date, fromMinuteOfDay(random.getInteger(7 * 60, 22 * 60))),
      };
    });
    const income: TransactionInput = {
      type: 'income',
      amountMinor: sumBy(expenses, ({ amountMinor }) => amountMinor),
      accountId,
      categoryId: incomeCategoryId,
      note: 'Shop sales',
      occurredAt: combineDateTime(date, '18:00'),
    };
    return [...expenses, income];
  });
  await insertInBulk(tx, 'transaction', transactions);
  await resetDemoBalances(tx);
}
