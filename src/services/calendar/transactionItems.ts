import { listRecords } from '@/database/readRecords';
import {
  listFutureTransactions,
  listSuccessfulRunDates,
} from '@/database/repositories/calendarRepository';
import { listScheduleOccurrences } from '@/domain/automations/schedule';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { createTimedSchedule } from '@/domain/calendar/itemSchedule';
import { indexById } from '@/domain/collections';
import { getDatePart, getMonthStart } from '@/domain/time/localTime';

import type { ItemSource } from './itemSource';

const FALLBACK_TITLES = { expense: 'Expense', income: 'Income', transfer: 'Transfer' };

type ScheduledTransaction = { accountId: string } & Pick<
  CalendarItem<'transaction'>,
  'key' | 'title' | 'startAt' | 'source' | 'transactionType' | 'amountMinor' | 'isConditional'
>;
type TransactionSource = (
  ...args: Parameters<ItemSource<'transaction'>>
) => Promise<ScheduledTransaction[]>;

const listStoredTransactions: TransactionSource = async (db, range, now) =>
  (await listFutureTransactions(db, range, now)).map((transaction) => ({
    key: transaction.id,
    title: transaction.note.trim().split('\n')[0] || FALLBACK_TITLES[transaction.type],
    startAt: transaction.occurredAt,
    source: { transactionId: transaction.id },
    transactionType: transaction.type,
    amountMinor: transaction.amountMinor,
    accountId: transaction.accountId,
    isConditional: false,
  }));

const listAutomatedTransactions: TransactionSource = async (db, range, now) => {
  const automations = (await listRecords(db, 'automation')).filter(
    ({ enabled, trigger }) => enabled && trigger.type === 'schedule',
  );
  const transactionLists = automations.map(async (automation) => {
    const actions = automation.actions.filter((action) => action.type === 'create_transaction');
    if (actions.length === 0) return [];
    const runDates = await listSuccessfulRunDates(
      db,
      automation.id,
      getMonthStart(getDatePart(now)),
    );
    const dueTimes = listScheduleOccurrences(automation, range, runDates).filter(
      (dueAt) => dueAt > now,
    );
    return dueTimes.flatMap((startAt) =>
      actions.map(({ transactionType, amountMinor, accountId }, actionIndex) => ({
        key: `${automation.id}/${startAt}/${actionIndex}`,
        title: automation.name,
        startAt,
        source: { automationId: automation.id },
        transactionType,
        amountMinor,
        accountId,
        isConditional: automation.conditions.length > 0,
      })),
    );
  });
  return (await Promise.all(transactionLists)).flat();
};

/** Lists the transactions dated after `now`, and those that scheduled automations will create. */
export const listTransactionItems: ItemSource<'transaction'> = async (db, range, now) => {
  if (range.to <= now) return [];
  const accountsById = indexById(await listRecords(db, 'account'));
  const transactions = [
    ...(await listStoredTransactions(db, range, now)),
    ...(await listAutomatedTransactions(db, range, now)),
  ];
  return transactions.flatMap(({ accountId, ...transaction }) => {
    const account = accountsById.get(accountId);
    if (!account) return [];
    return {
      type: 'transaction',
      ...transaction,
      ...createTimedSchedule(transaction.startAt),
      isDone: false,
      currency: account.currency,
      accountName: account.name,
    };
  });
};
