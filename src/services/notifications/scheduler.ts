import { getSettings } from '@/database/repositories/settingsRepository';
import type { ChangeTopic } from '@/database/types';
import type { Unsubscribe } from '@/domain/emitter';
import {
  selectPendingNotifications,
  type PlannedNotification,
} from '@/domain/notifications/plannedNotification';
import type { NotificationChannel } from '@/domain/settings';
import { toLocalDate, toLocalDateTime } from '@/domain/time/localTime';

import {
  listAutomationNotifications,
  listNotifyingAutomations,
  storeScheduledTargets,
} from '../automations/automationNotifications';
import { coalesceCalls } from '../coalesceCalls';
import type { CoreServices } from '../coreServices';
import { executeCommand } from '../executeCommand';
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
    { channel: 'automations', topics: ['automation'], list: listAutomationNotifications },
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
  const needsPermission =
    planned.length > 0 || (await listNotifyingAutomations(services.database.reader)).length > 0;
  if (canPrompt && needsPermission) await requestPermissionOnce(services);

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
  const targets = planned.map(({ target }) => target);
  await executeCommand(services, (tx) => storeScheduledTargets(tx, targets));
}

/** Reconciles now, on every resume, and after each commit that can affect a notification. */
export function startNotificationScheduler(services: CoreServices): Unsubscribe {
  const queueReconciliation = coalesceCalls('Scheduling notifications', () =>
    reconcileNotifications(services, { canPrompt: true }),
  );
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
