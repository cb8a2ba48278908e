import { listRecords } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { insertGeneratedRecord, updateRecord } from '@/database/write/writeRecords';
import { getRunId } from '@/domain/automations/automationRun';
import type { InputOf } from '@/domain/records/recordTypes';
import {
  addDays,
  combineDateTime,
  getDatePart,
  getWeekRange,
  toInstant,
} from '@/domain/time/localTime';
import { createAutomation } from '@/services/automations/automations';

import { getDemoAccountId, getDemoCategoryId } from './financeIds';

async function insertRun(tx: WriteTransaction, run: InputOf<'automation_run'>): Promise<string> {
  await insertGeneratedRecord(tx, 'automation_run', run, getRunId(run));
  return getRunId(run);
}

/** Makes the demo's past salaries the outputs of this automation. */
async function seedSalary(tx: WriteTransaction): Promise<void> {
  const { id: automationId } = await createAutomation(tx, {
    name: 'Salary',
    trigger: { type: 'schedule', frequency: 'monthly', dayOfMonth: 1, time: '09:00' },
    actions: [
      {
        type: 'create_transaction',
        transactionType: 'income',
        amountMinor: 320_000,
        accountId: getDemoAccountId('Bank'),
        categoryId: getDemoCategoryId('Salary'),
      },
    ],
  });
  const salaries = (await listRecords(tx.db, 'transaction')).filter(
    ({ note }) => note === 'Salary',
  );
  for (const { id, occurredAt } of salaries) {
    const automationRunId = await insertRun(tx, {
      automationId,
      occurrenceKey: getDatePart(occurredAt),
      firedAt: toInstant(combineDateTime(getDatePart(occurredAt), '09:00')),
      status: 'success',
      message: 'Added €3,200.00 to Bank',
      outputs: [{ type: 'transaction', id }],
    });
    await updateRecord(tx, 'transaction', id, { automationRunId });
  }
}

export async function seedAutomationDemo(tx: WriteTransaction): Promise<void> {
  await seedSalary(tx);
  await createAutomation(tx, {
    name: 'Big spend alert',
    trigger: { type: 'transaction_created' },
    conditions: [
      { field: 'type', operator: 'is', value: 'expense' },
      { field: 'amountMinor', operator: 'greater_than', value: 8000, currency: 'EUR' },
    ],
    actions: [
      {
        type: 'send_notification',
        title: 'You spent {amount}',
        body: '{category}, from {account}',
      },
    ],
  });
  const saving = await createAutomation(tx, {
    name: 'Weekly saving',
    trigger: { type: 'schedule', frequency: 'weekly', weekdays: [1], time: '07:00' },
    actions: [
      {
        type: 'create_transaction',
        transactionType: 'transfer',
        amountMinor: 5000,
        accountId: getDemoAccountId('Bank'),
        toAccountId: getDemoAccountId('Savings'),
      },
    ],
  });
  const lastMonday = getWeekRange(addDays(tx.today, -1), 1).from;
  await insertRun(tx, {
    automationId: saving.id,
    occurrenceKey: lastMonday,
    firedAt: toInstant(combineDateTime(lastMonday, '07:00')),
    status: 'failed',
    message: 'The account Savings is archived',
  });
}
