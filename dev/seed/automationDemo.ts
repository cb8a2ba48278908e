import type { WriteTransaction } from '@/database/types';
import { insertRecord } from '@/database/write/writeRecords';

import { getDemoAccountId } from './financeDemo';

export async function seedAutomationDemo(tx: WriteTransaction): Promise<void> {
  await insertRecord(tx, 'automation', {
    name: 'Salary',
    trigger: { type: 'schedule', frequency: 'monthly', dayOfMonth: 1, time: '09:00' },
    actions: [
      {
        type: 'create_transaction',
        transactionType: 'income',
        amountMinor: 320_000,
        accountId: getDemoAccountId('Bank'),
        note: 'Salary',
      },
    ],
    activeFrom: tx.localNow,
  });
}
