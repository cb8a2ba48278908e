import { getChangedFields } from '../collections';
import type { CalendarItem } from './calendarItem';
import type { SeriesFields } from '../planner/seriesRecord';
import type { Task } from '../planner/task';
import {
  combineDateTime,
  getDatePart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime';

export type ItemSchedule = Pick<CalendarItem, 'startAt' | 'isAllDay' | 'durationMin'>;
export type MovableItem = CalendarItem<'task' | 'reminder'>;

export function isItemMovable(item: CalendarItem): item is MovableItem & { isDone: false } {
  return (item.type === 'task' || item.type === 'reminder') && !item.isDone;
}

export function createAllDaySchedule(date: LocalDate): ItemSchedule {
  return { startAt: combineDateTime(date, '00:00'), isAllDay: true, durationMin: 0 };
}

export function createTimedSchedule(startAt: LocalDateTime, durationMin = 0): ItemSchedule {
  return { startAt, isAllDay: false, durationMin };
}

export function moveScheduleToDate(
  { startAt, isAllDay, durationMin }: ItemSchedule,
  date: LocalDate,
): ItemSchedule {
  return { startAt: combineDateTime(date, getTimePart(startAt)), isAllDay, durationMin };
}

/** The duration of `item` once it has a time, which an all-day task also stores. */
export function getTimedDurationMin(item: MovableItem): number {
  return item.type === 'task' ? item.record.durationMin : 0;
}

/** A task with no `dueAt` becomes an all-day item on the date of `startAt`. */
export function createTaskItem(
  record: Task,
  startAt: LocalDateTime,
  projectName: string | null,
): CalendarItem<'task'> {
  const schedule =
    record.isAllDay || record.dueAt === null
      ? createAllDaySchedule(getDatePart(startAt))
      : createTimedSchedule(startAt, record.durationMin);
  return {
    type: 'task',
    key: `${record.id}/${startAt}`,
    title: record.title,
    ...schedule,
    isDone: record.status === 'done',
    record,
    projectName,
  };
}

/** Returns only the record fields that differ, so that a series keeps the others. */
export function getScheduleChanges(
  item: MovableItem,
  { startAt, isAllDay, durationMin }: ItemSchedule,
): Partial<SeriesFields> {
  if (item.type === 'reminder')
    return getChangedFields({ fireAt: item.startAt }, { fireAt: startAt });
  return getChangedFields<Partial<Task>>(
    { ...item.record, dueAt: item.record.dueAt && item.startAt },
    { dueAt: startAt, isAllDay, durationMin: isAllDay ? item.record.durationMin : durationMin },
  );
}
