import { isReminderDone, type Reminder, type ReminderFields } from './reminder';
import type { Task, TaskFields } from './task';
import { findNextOccurrence, type Series } from '../recurrence/occurrences';
import { sliceSeriesFrom } from '../recurrence/seriesEdits';
import { addDays, getDatePart, type LocalDate, type LocalDateTime } from '../time/localTime';

/** The record types that can repeat. */
export type SeriesType = 'task' | 'reminder';
export type SeriesFields = TaskFields | ReminderFields;
export type SeriesRecord = Task | Reminder;

export function getStartAt(fields: SeriesFields): LocalDateTime | null {
  return 'fireAt' in fields ? fields.fireAt : fields.dueAt;
}

export function setStartAt<Fields extends SeriesFields>(
  fields: Fields,
  startAt: LocalDateTime | null,
): Fields {
  return { ...fields, ['fireAt' in fields ? 'fireAt' : 'dueAt']: startAt };
}

export function setSeries<Fields extends SeriesFields>(fields: Fields, series: Series): Fields {
  return { ...setStartAt(fields, series.startAt), repeatRule: series.repeatRule };
}

/** A closed task keeps its `repeatRule` as a label, but only an open row is a series. */
export function getSeries(fields: SeriesFields): Series | null {
  const startAt = getStartAt(fields);
  const isClosedTask = 'status' in fields && fields.status !== 'open';
  if (fields.repeatRule === null || startAt === null || isClosedTask) return null;
  return { startAt, repeatRule: fields.repeatRule };
}

/** Applies to a row that does not repeat. */
export function isOccurrenceOpen(fields: SeriesFields): boolean {
  return 'status' in fields ? fields.status === 'open' : !isReminderDone(fields, fields.fireAt);
}

/** A task's row is its first open occurrence. A reminder's row also holds completed ones. */
export function findFirstOpenDate(fields: SeriesFields, series: Series): LocalDate | undefined {
  if (!('completedThrough' in fields) || fields.completedThrough === null) {
    return getDatePart(series.startAt);
  }
  const occurrence = findNextOccurrence(series, addDays(getDatePart(fields.completedThrough), 1));
  return occurrence && getDatePart(occurrence);
}

/** Returns `record` as the rest of its series from `occurrenceDate` on. */
export function projectOccurrence<Fields extends SeriesFields>(
  record: Fields,
  occurrenceDate: LocalDate | undefined,
): Fields {
  const series = getSeries(record);
  const remainder = series && occurrenceDate && sliceSeriesFrom(series, occurrenceDate);
  return remainder ? setSeries(record, remainder) : record;
}

/** Clears the snooze and a reminder's completion, which belong to the previous time. */
export function resetAlertState<Fields extends SeriesFields>(fields: Fields): Fields {
  const isReminder = 'completedThrough' in fields;
  return { ...fields, snoozedUntil: null, ...(isReminder && { completedThrough: null }) };
}
