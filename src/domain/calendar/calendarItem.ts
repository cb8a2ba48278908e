import type { TransactionFields } from '../finance/transaction';
import type { Mood } from '../planner/diaryEntry';
import type { Habit } from '../planner/habit';
import type { HabitDay } from '../planner/habitSchedule';
import type { Reminder } from '../planner/reminder';
import type { Task } from '../planner/task';
import type { SettingsFields } from '../settings';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  getTimePart,
  isInRange,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime';

export type CalendarFilters = SettingsFields['calendarFilters'];
export type CalendarItemType = keyof CalendarFilters;

type ItemDetails = {
  task: { record: Task; projectName: string | null };
  reminder: { record: Reminder };
  /** `streak` is 0 on every date but today. */
  habit: { habit: Habit; day: HabitDay; streak: number };
  diary: { mood: Mood | null };
  timeLog: { timerSessionId: string; elapsedMin: number };
  project: { projectId: string };
  transaction: {
    source: { transactionId: string } | { automationId: string };
    transactionType: TransactionFields['type'];
    amountMinor: number;
    currency: string;
    accountName: string;
    /** True when the automation has conditions, so the run may be skipped. */
    isConditional: boolean;
  };
};

export type CalendarItem<Type extends CalendarItemType = CalendarItemType> = {
  [Key in Type]: ItemDetails[Key] & {
    type: Key;
    key: string;
    title: string;
    /** 00:00 for an all-day item. */
    startAt: LocalDateTime;
    isAllDay: boolean;
    /** 0 for an all-day item and for a point in time, such as a reminder. */
    durationMin: number;
    isDone: boolean;
  };
}[Type];

export type ItemsByDate = ReadonlyMap<LocalDate, CalendarItem[]>;

/** Minutes from the midnight of a date. `endMin` is exclusive. */
export type MinuteSpan = { startMin: number; endMin: number };

/** The span extends below 0 or above 1440 when the item crosses a midnight of `date`. */
export function getMinuteSpan(item: CalendarItem, date: LocalDate): MinuteSpan {
  const dayOffset = countDaysBetween(date, getDatePart(item.startAt));
  const startMin = dayOffset * MINUTES_PER_DAY + toMinuteOfDay(getTimePart(item.startAt));
  return { startMin, endMin: startMin + item.durationMin };
}

function listCoveredDates({ startAt, durationMin }: CalendarItem): LocalDate[] {
  const startDate = getDatePart(startAt);
  const endMin = toMinuteOfDay(getTimePart(startAt)) + durationMin;
  const dates = [startDate];
  while (dates.length * MINUTES_PER_DAY < endMin) dates.push(addDays(startDate, dates.length));
  return dates;
}

function compareItems(first: CalendarItem, second: CalendarItem): number {
  if (first.isAllDay !== second.isAllDay) return first.isAllDay ? -1 : 1;
  if (first.startAt === second.startAt) return 0;
  return first.startAt < second.startAt ? -1 : 1;
}

/** Lists each item under every date of `range` that it covers: all-day first, then by time. */
export function groupItemsByDate(items: readonly CalendarItem[], range: DateRange): ItemsByDate {
  const itemsByDate = new Map<LocalDate, CalendarItem[]>();
  for (const item of items) {
    for (const date of listCoveredDates(item)) {
      if (isInRange(date, range)) itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
    }
  }
  for (const dayItems of itemsByDate.values()) dayItems.sort(compareItems);
  return itemsByDate;
}

function filterItemsByType<Type extends CalendarItemType>(
  items: readonly CalendarItem[],
  type: Type,
) {
  return items.filter((item): item is Extract<CalendarItem, { type: Type }> => item.type === type);
}

export function countHabits(items: readonly CalendarItem[]) {
  const habits = filterItemsByType(items, 'habit');
  return { totalCount: habits.length, doneCount: habits.filter(({ isDone }) => isDone).length };
}

/** When `items` exceed `slotCount`, the last slot is reserved for the "+N" of `hiddenCount`. */
export function truncateItems(items: readonly CalendarItem[], slotCount: number) {
  const visibleItems = items.length > slotCount ? items.slice(0, slotCount - 1) : items;
  return { visibleItems, hiddenCount: items.length - visibleItems.length };
}
