import {
  listOneOffRemindersBefore,
  listOneOffRemindersFrom,
  listSnoozedRecords,
} from '@/database/repositories/reminderRepository';
import { listOpenSeries } from '@/database/repositories/seriesRepository';
import type { DatabaseHandle } from '@/database/types';
import { isReminderDone, type Reminder } from '@/domain/planner/reminder';
import { findLatestOccurrence, findNextOpenOccurrence } from '@/domain/planner/reminderOccurrences';
import { getDatePart, type LocalDateTime } from '@/domain/time/localTime';

export type ReminderListItem = {
  reminder: Reminder;
  occurrenceAt: LocalDateTime;
  /** The snooze time when the occurrence is snoozed, and otherwise `occurrenceAt`. */
  alertAt: LocalDateTime;
  /** `due` has fired today and is not done. */
  state: 'due' | 'upcoming' | 'past';
};

function createListItem(
  reminder: Reminder,
  occurrenceAt: LocalDateTime,
  now: LocalDateTime,
): ReminderListItem {
  if (reminder.snoozedUntil !== null && reminder.snoozedUntil > now) {
    return { reminder, occurrenceAt, alertAt: reminder.snoozedUntil, state: 'upcoming' };
  }
  const isPast = isReminderDone(reminder, occurrenceAt) || occurrenceAt < getDatePart(now);
  const openState = occurrenceAt <= now ? 'due' : 'upcoming';
  return { reminder, occurrenceAt, alertAt: occurrenceAt, state: isPast ? 'past' : openState };
}

/** Returns one item per reminder in time order, with at most `pastLimit` from before today. */
export async function listReminderItems(
  db: DatabaseHandle,
  { now, pastLimit }: { now: LocalDateTime; pastLimit: number },
): Promise<ReminderListItem[]> {
  const today = getDatePart(now);
  const itemById = new Map<string, ReminderListItem>();
  const setItem = (reminder: Reminder, occurrenceAt = findLatestOccurrence(reminder, now)) =>
    itemById.set(reminder.id, createListItem(reminder, occurrenceAt, now));

  for (const reminder of await listOneOffRemindersBefore(db, today, pastLimit)) setItem(reminder);
  for (const reminder of await listOneOffRemindersFrom(db, today)) setItem(reminder);
  for (const { record, series } of await listOpenSeries(db, 'reminder', { from: today })) {
    setItem(record, findNextOpenOccurrence(record, series, today));
  }
  for (const reminder of await listSnoozedRecords(db, 'reminder', now)) setItem(reminder);

  return [...itemById.values()].sort((first, second) => (first.alertAt < second.alertAt ? -1 : 1));
}
