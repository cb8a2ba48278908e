import { findRecord, findStoredRecord } from '@/database/readRecords';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { listHabitDayCounts, listHabits } from '@/database/repositories/habitRepository';
import type { DatabaseHandle } from '@/database/types';
import type { Trigger } from '@/domain/automations/automation';
import {
  createHabitMissedEvent,
  createScheduleEvent,
  createTaskEvent,
  createTransactionEvent,
  type TriggerEvent,
} from '@/domain/automations/triggerEvent';
import { UNCATEGORIZED_LABEL } from '@/domain/finance/category';
import { findCategory } from '@/domain/finance/categoryTree';
import type { AmountFormatter } from '@/domain/money/formatAmount';
import { createHabitDayReader } from '@/domain/planner/habitSchedule';
import { localDateSchema } from '@/domain/records/fieldSchemas';
import { combineDateTime, listDates, type DateRange } from '@/domain/time/localTime';

export type EventContext = { db: DatabaseHandle; formatAmount: AmountFormatter };

async function findTransactionEvent({ db, formatAmount }: EventContext, id: string) {
  const transaction = await findRecord(db, 'transaction', id);
  const account = transaction && (await findStoredRecord(db, 'account', transaction.accountId));
  if (!transaction || !account) return null;
  const category = findCategory(await getCategoryTree(db), transaction.categoryId);
  return createTransactionEvent(transaction, {
    currency: account.currency,
    amount: formatAmount(transaction.amountMinor, account.currency),
    account: account.name,
    category: category?.name ?? UNCATEGORIZED_LABEL,
  });
}

/** Returns null when the record is gone, or when `occurrenceKey` is from another trigger type. */
export async function findTriggerEvent(
  context: EventContext,
  trigger: Trigger,
  occurrenceKey: string,
): Promise<TriggerEvent | null> {
  const { db } = context;
  switch (trigger.type) {
    case 'schedule': {
      const isDate = localDateSchema.safeParse(occurrenceKey).success;
      return isDate ? createScheduleEvent(combineDateTime(occurrenceKey, trigger.time)) : null;
    }
    case 'transaction_created':
      return findTransactionEvent(context, occurrenceKey);
    case 'task_completed': {
      const task = await findRecord(db, 'task', occurrenceKey);
      const project = task && (await findRecord(db, 'project', task.projectId));
      return task && createTaskEvent(task, project?.name ?? null);
    }
    case 'habit_missed': {
      const [habitId = '', missedDate = ''] = occurrenceKey.split('/');
      const habit = await findRecord(db, 'habit', habitId);
      return habit && createHabitMissedEvent(habit, missedDate);
    }
  }
}

/** Returns one event per active habit and scheduled date that was not done, in date order. */
export async function listMissedHabitEvents(
  db: DatabaseHandle,
  range: DateRange,
): Promise<TriggerEvent[]> {
  const dates = listDates(range);
  if (dates.length === 0) return [];
  const counts = await listHabitDayCounts(db, range);
  const readers = (await listHabits(db)).map((habit) => ({
    habit,
    readDay: createHabitDayReader(
      habit,
      counts.filter(({ habitId }) => habitId === habit.id),
    ),
  }));
  return dates.flatMap((date) =>
    readers.flatMap(({ habit, readDay }) => {
      const { isScheduled, isDone } = readDay(date);
      return isScheduled && !isDone ? createHabitMissedEvent(habit, date) : [];
    }),
  );
}
