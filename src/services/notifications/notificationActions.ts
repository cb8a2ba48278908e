import type { WriteTransaction } from '@/database/types';
import type { NotificationTarget } from '@/domain/notifications/notification';
import { addMinutes, getDatePart } from '@/domain/time/localTime';

import { checkInHabit } from '../planner/habits';
import { completeReminder, snoozeAlert } from '../planner/reminders';
import { completeTask } from '../planner/tasks';

export const NOTIFICATION_SNOOZE_MIN = 10;

/** The "Done" button. It returns the use case's result, so that its events are raised. */
export async function completeNotificationTarget(
  tx: WriteTransaction,
  { type, id, occurrenceAt }: NotificationTarget,
): Promise<unknown> {
  const occurrenceDate = getDatePart(occurrenceAt);
  if (type === 'task') return completeTask(tx, { id, occurrenceDate });
  if (type === 'habit') return checkInHabit(tx, id, occurrenceDate);
  return completeReminder(tx, id, occurrenceAt);
}

/** The "Snooze" button, which tasks and reminders have. */
export function snoozeNotificationTarget(
  tx: WriteTransaction,
  { type, id }: NotificationTarget,
): Promise<void> {
  const snoozedUntil = addMinutes(tx.localNow, NOTIFICATION_SNOOZE_MIN);
  return snoozeAlert(tx, { type: type === 'task' ? type : 'reminder', id }, snoozedUntil);
}
