import type { WriteTransaction } from '@/database/types';
import { insertRecord } from '@/database/write/writeRecords';
import { deriveId } from '@/domain/ids';
import { addDays, combineDateTime } from '@/domain/time/localTime';

const ACCOUNTS = [
  { name: 'Bank', type: 'bank', openingBalanceMinor: 150_000 },
  { name: 'Savings', type: 'savings', openingBalanceMinor: 700_000 },
  { name: 'Cash', type: 'cash', openingBalanceMinor: 20_000 },
] as const;

export function getDemoAccountId(name: (typeof ACCOUNTS)[number]['name']): string {
  return deriveId('demo_account', name);
}

export async function seedFinanceDemo(tx: WriteTransaction): Promise<void> {
  for (const account of ACCOUNTS) {
    await insertRecord(
      tx,
      'account',
      { ...account, currency: 'EUR' },
      getDemoAccountId(account.name),
    );
  }
  await insertRecord(tx, 'transaction', {
    type: 'expense',
    amountMinor: 1200,
    accountId: getDemoAccountId('Bank'),
    occurredAt: combineDateTime(addDays(tx.today, 2), '09:00'),
    note: 'Music subscription',
  });
}
