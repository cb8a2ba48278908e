import { getDeviceValue, setDeviceValue, type DeviceValue } from '@/database/deviceValues';
import {
  listEnabledAutomations,
  listRunStatuses,
} from '@/database/repositories/automationRepository';
import { getSettings } from '@/database/repositories/settingsRepository';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';
import type { Automation } from '@/domain/automations/automation';
import { fillActionText } from '@/domain/automations/fillActionText';
import { createScheduleEvent, type TriggerEvent } from '@/domain/automations/triggerEvent';
import type { LocalNotification, NotificationTarget } from '@/domain/notifications/notification';
import { MAX_PENDING_NOTIFICATIONS } from '@/domain/notifications/plannedNotification';
import { getDatePart, toDeviceDate } from '@/domain/time/localTime';

import type { CoreServices } from '../coreServices';
import { listUpcomingRunTimes } from './scheduleOccurrences';
import type { NotificationSource } from '../notifications/notificationSource';

export type RunNotification = Pick<LocalNotification, 'title' | 'body' | 'target'>;

/** The occurrences that this device gave to the system, which catch-up must not announce again. */
const SCHEDULED_TARGETS: DeviceValue<NotificationTarget[]> = {
  key: 'scheduledAutomationNotifications',
  defaultValue: [],
};

export async function listNotifyingAutomations(db: DatabaseHandle): Promise<Automation[]> {
  const automations = await listEnabledAutomations(db);
  return automations.filter(({ actions }) =>
    actions.some(({ type }) => type === 'send_notification'),
  );
}

function buildNotifications(
  { id, name, actions }: Automation,
  event: TriggerEvent,
): RunNotification[] {
  const target = { type: 'automation', id, occurrenceAt: event.dueAt } as const;
  return actions
    .map((action) => fillActionText(action, event, name))
    .filter((action) => action.type === 'send_notification')
    .map(({ title, body }) => ({ title, body, target }));
}

/** An unconditional schedule is given to the system, so it notifies while the app is closed. */
export const listAutomationNotifications: NotificationSource = async ({ db, now }) => {
  const automations = await listNotifyingAutomations(db);
  const candidateLists = automations
    .filter(({ conditions }) => conditions.length === 0)
    .map(async (automation) => {
      const runTimes = await listUpcomingRunTimes(db, automation, now);
      return runTimes.slice(0, MAX_PENDING_NOTIFICATIONS).flatMap((dueAt) =>
        buildNotifications(automation, createScheduleEvent(dueAt)).map((notification) => ({
          ...notification,
          fireAt: toDeviceDate(dueAt),
        })),
      );
    });
  return (await Promise.all(candidateLists)).flat();
};

/** Stores `pendingTargets`, and keeps each delivered target until its occurrence has a run. */
export async function storeScheduledTargets(
  tx: WriteTransaction,
  pendingTargets: readonly NotificationTarget[],
): Promise<void> {
  const storedTargets = await getDeviceValue(tx.db, SCHEDULED_TARGETS);
  const targets: NotificationTarget[] = [];
  for (const target of storedTargets.filter(({ occurrenceAt }) => occurrenceAt <= tx.localNow)) {
    const statuses = await listRunStatuses(tx.db, target.id, getDatePart(target.occurrenceAt));
    if (statuses.length === 0) targets.push(target);
  }
  targets.push(...pendingTargets.filter(({ type }) => type === 'automation'));
  if (JSON.stringify(targets) !== JSON.stringify(storedTargets)) {
    await setDeviceValue(tx, SCHEDULED_TARGETS, targets);
  }
}

export async function listUndeliveredNotifications(
  db: DatabaseHandle,
  automation: Automation,
  event: TriggerEvent,
): Promise<RunNotification[]> {
  const notifications = buildNotifications(automation, event);
  if (notifications.length === 0) return [];
  const wasScheduled = (await getDeviceValue(db, SCHEDULED_TARGETS)).some(
    ({ id, occurrenceAt }) => id === automation.id && occurrenceAt === event.dueAt,
  );
  return wasScheduled ? [] : notifications;
}

/** Presents the notifications of one automation's runs. Those of several runs collapse into one. */
export async function presentRunNotifications(
  { adapters, database }: CoreServices,
  notificationsByRun: readonly RunNotification[][],
): Promise<void> {
  const notifications = notificationsByRun.flat();
  const latest = notifications.at(-1);
  if (!latest || !(await getSettings(database.reader)).notify.automations) return;

  const isCollapsed = notificationsByRun.filter((run) => run.length > 0).length > 1;
  const summary = { ...latest, body: `And ${notifications.length - 1} more while you were away` };
  for (const notification of isCollapsed ? [summary] : notifications) {
    const id = adapters.idGenerator.generateId();
    await adapters.notifier.presentNotification({ ...notification, id, channel: 'automations' });
  }
}
