import { deriveId } from '../ids';
import type { LocalNotification } from './notification';

/** iOS keeps only this many pending notifications, and drops the rest without an error. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export type PlannedNotification = Omit<LocalNotification, 'id'> & { fireAt: Date };

/**
 * Returns the soonest candidates after `now`. Each id is derived from the content and the instant,
 * so an edit or a change of time zone gives a new id and the stale request is cancelled.
 */
export function selectPendingNotifications(
  candidates: readonly PlannedNotification[],
  now: Date,
): (PlannedNotification & { id: string })[] {
  return candidates
    .filter(({ fireAt }) => fireAt.getTime() > now.getTime())
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_PENDING_NOTIFICATIONS)
    .map((notification) => ({ ...notification, id: deriveId(JSON.stringify(notification)) }));
}
