import { getSettings } from '@/database/repositories/settingsRepository';
import type { ChangeTopic } from '@/database/types';
import type { Unsubscribe } from '@/domain/emitter';
import { createMutex } from '@/domain/mutex';
import {
  selectPendingNotifications,
  type PlannedNotification,
} from '@/domain/notifications/plannedNotification';
import type { NotificationChannel } from '@/domain/settings';
import { toLocalDate, toLocalDateTime } from '@/domain/time/localTime';

import type { CoreServices } from '../coreServices';
import { logError } from '../logError';
import type { NotificationSource } from './notificationSource';
import { requestPermissionOnce } from './permission';
import {
  listHabitNotifications,
  listReminderNotifications,
  listTaskNotifications,
  listTimerNotifications,
} from './plannerSources';

const SOURCES: { channel: NotificationChannel; topics: ChangeTopic[]; list: NotificationSource }[] =
  [
    { channel: 'reminders', topics: ['reminder'], list: listReminderNotifications },
    { channel: 'tasks', topics: ['task'], list: listTaskNotifications },
    { channel: 'habits', topics: ['habit', 'habit_check'], list: listHabitNotifications },
    { channel: 'timers', topics: ['timer_session'], list: listTimerNotifications },
  ];
const WATCHED_TOPICS: ChangeTopic[] = ['settings', ...SOURCES.flatMap(({ topics }) => topics)];

async function planNotifications({ adapters, database }: CoreServices) {
  const now = adapters.clock.getNow();
  const { notify } = await getSettings(database.reader);
  const context = {
    db: database.reader,
    now: toLocalDateTime(now),
    today: toLocalDate(now),
    uses24HourClock: adapters.localization.getPreferences().uses24HourClock,
  };
  const candidates: PlannedNotification[] = [];
  for (const { channel, list } of SOURCES.filter(({ channel }) => notify[channel])) {
    for (const candidate of await list(context)) candidates.push({ ...candidate, channel });
  }
  return selectPendingNotifications(candidates, now);
}

/** Makes the system's pending notifications equal to the soonest ones that the records call for. */
export async function reconcileNotifications(
  services: CoreServices,
  { canPrompt }: { canPrompt: boolean },
): Promise<void> {
  const { notifier, clock } = services.adapters;
  const planned = await planNotifications(services);
  if (canPrompt && planned.length > 0) await requestPermissionOnce(services);

  const plannedIds = new Set(planned.map(({ id }) => id));
  const pendingIds = new Set(await notifier.listPendingIds());
  for (const id of pendingIds) {
    if (!plannedIds.has(id)) await notifier.cancelNotification(id);
  }
  if ((await notifier.getPermission()) !== 'granted') return;
  for (const { fireAt, ...notification } of planned) {
    // `fireAt` can pass while the permission prompt is open, and iOS rejects a past date.
    if (pendingIds.has(notification.id) || fireAt <= clock.getNow()) continue;
    await notifier.scheduleNotification(notification, fireAt);
  }
}

/** Reconciles now, on every resume, and after each commit that can affect a notification. */
export function startNotificationScheduler(services: CoreServices): Unsubscribe {
  const runExclusive = createMutex();
  let isQueued = false;

  function queueReconciliation() {
    if (isQueued) return;
    isQueued = true;
    runExclusive(() => {
      isQueued = false;
      return reconcileNotifications(services, { canPrompt: true });
    }).catch((error) => logError('Scheduling notifications', error));
  }

  const subscriptions = [
    services.database.subscribe((topics) => {
      if (WATCHED_TOPICS.some((topic) => topics.has(topic))) queueReconciliation();
    }),
    services.adapters.appLifecycle.subscribe((status) => {
      if (status === 'active') queueReconciliation();
    }),
  ];
  queueReconciliation();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
