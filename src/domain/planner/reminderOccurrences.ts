import { isReminderDone, type ReminderFields } from './reminder';
import { getSeries } from './seriesRecord';
import { listNextOccurrences, listOccurrences, type Series } from '../recurrence/occurrences';
import { addDays, getDatePart, type LocalDate, type LocalDateTime } from '../time/localTime';

/** Returns the latest occurrence at or before `now`, or else the first. A snooze refers to it. */
export function findLatestOccurrence(reminder: ReminderFields, now: LocalDateTime): LocalDateTime {
  const series = getSeries(reminder);
  const range = { from: getDatePart(reminder.fireAt), to: addDays(getDatePart(now), 1) };
  const occurrences = series ? listOccurrences(series, range) : [];
  return occurrences.findLast((occurrenceAt) => occurrenceAt <= now) ?? reminder.fireAt;
}

/** Returns the first occurrence from the start of `today` that is not done. */
export function findNextOpenOccurrence(
  reminder: ReminderFields,
  series: Series,
  today: LocalDate,
): LocalDateTime | undefined {
  const completedDate = getDatePart(reminder.completedThrough ?? today);
  const occurrences = listNextOccurrences(series, completedDate > today ? completedDate : today, 2);
  return occurrences.find((occurrenceAt) => !isReminderDone(reminder, occurrenceAt));
}
