import type { ChangeTopic, DatabaseHandle } from '@/database/types';
import {
  groupItemsByDate,
  type CalendarFilters,
  type CalendarItem,
  type CalendarItemType,
  type ItemsByDate,
} from '@/domain/calendar/calendarItem';
import type { DateRange, LocalDateTime } from '@/domain/time/localTime';

import type { ItemSource } from './itemSource';
import {
  listDiaryItems,
  listHabitItems,
  listProjectItems,
  listReminderItems,
  listTaskItems,
  listTimeLogItems,
} from './plannerItems';
import { listTransactionItems } from './transactionItems';

// Items with the same time appear in this order.
const ITEM_SOURCES: { [Type in CalendarItemType]: ItemSource<Type> } = {
  project: listProjectItems,
  task: listTaskItems,
  reminder: listReminderItems,
  transaction: listTransactionItems,
  habit: listHabitItems,
  timeLog: listTimeLogItems,
  diary: listDiaryItems,
};

/** Everything that listCalendarItems reads. */
export const CALENDAR_TOPICS: readonly ChangeTopic[] = [
  'task',
  'reminder',
  'project',
  'habit',
  'habit_check',
  'diary_entry',
  'timer_session',
  'transaction',
  'account',
  'automation',
  'automation_run',
];

export type CalendarOptions = { filters: CalendarFilters; now: LocalDateTime };

/** Returns the items of every type that `filters` enables. Dates without items have no entry. */
export async function listCalendarItems(
  db: DatabaseHandle,
  range: DateRange,
  { filters, now }: CalendarOptions,
): Promise<ItemsByDate> {
  const types = (Object.keys(ITEM_SOURCES) as CalendarItemType[]).filter((type) => filters[type]);
  const itemLists: CalendarItem[][] = await Promise.all(
    types.map((type) => ITEM_SOURCES[type](db, range, now)),
  );
  return groupItemsByDate(itemLists.flat(), range);
}
