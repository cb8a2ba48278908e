import type { WriteTransaction } from '@/database/types';
import { combineDateTime } from '@/domain/time/localTime';

import { getDemoAccountId } from './financeDemo';
import { insertInBulk, type HistoryOptions } from './history';

export async function seedFinanceHistory(
  tx: WriteTransaction,
  { dates, random }: HistoryOptions,
): Promise<void> {
  const transactions = dates.map((date) => ({
    type: 'expense' as const,
    amountMinor: random.getInteger(200, 6000),
    accountId: getDemoAccountId('Bank'),
    occurredAt: combineDateTime(date, '12:00'),
  }));
  await insertInBulk(tx, 'transaction', transactions);
}
