import { getRecord } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { insertRecord, updateRecord } from '@/database/write/writeRecords';
import { parseInput } from '@/domain/errors';
import {
  isReminderDone,
  reminderFieldsSchema,
  type Reminder,
  type ReminderInput,
} from '@/domain/planner/reminder';
import { listOccurrences } from '@/domain/recurrence/occurrences';
import { getDatePart, type LocalDateTime } from '@/domain/time/localTime';

import { startSeries } from '../series/startSeries';

// Reminders are edited and deleted by updateOccurrence and deleteOccurrence.

export function createReminder(tx: WriteTransaction, input: ReminderInput): Promise<Reminder> {
  return insertRecord(tx, 'reminder', startSeries(tx, parseInput(reminderFieldsSchema, input)));
}

/** Marks the occurrence at `occurrenceAt`, and every earlier one, as done. */
export async function completeReminder(
  tx: WriteTransaction,
  id: string,
  occurrenceAt: LocalDateTime,
): Promise<void> {
  const reminder = await getRecord(tx.db, 'reminder', id);
  const completion = isReminderDone(reminder, occurrenceAt)
    ? {}
    : { completedThrough: occurrenceAt };
  await updateRecord(tx, 'reminder', id, { ...completion, snoozedUntil: null });
}

/** Marks the occurrence at `occurrenceAt`, and every later one, as not done. */
export async function reopenReminder(
  tx: WriteTransaction,
  id: string,
  occurrenceAt: LocalDateTime,
): Promise<void> {
  const { fireAt, repeatRule } = await getRecord(tx.db, 'reminder', id);
  const earlierRange = { from: getDatePart(fireAt), to: getDatePart(occurrenceAt) };
  const earlierOccurrences = repeatRule
    ? listOccurrences({ startAt: fireAt, repeatRule }, earlierRange)
    : [];
  await updateRecord(tx, 'reminder', id, { completedThrough: earlierOccurrences.at(-1) ?? null });
}

/** Adds one notification at `snoozedUntil`. The record's own time does not move. */
export async function snoozeAlert(
  tx: WriteTransaction,
  { type, id }: { type: 'task' | 'reminder'; id: string },
  snoozedUntil: LocalDateTime,
): Promise<void> {
  await updateRecord(tx, type, id, { snoozedUntil });
}
