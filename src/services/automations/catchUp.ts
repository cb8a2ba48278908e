import { getDeviceValue, setDeviceValue, type DeviceValue } from '@/database/deviceValues';
import { listEnabledAutomations, listRuns } from '@/database/repositories/automationRepository';
import type { DatabaseHandle } from '@/database/types';
import type { Automation } from '@/domain/automations/automation';
import { createScheduleEvent, type TriggerEvent } from '@/domain/automations/triggerEvent';
import {
  addDays,
  getDatePart,
  toDeviceDate,
  toLocalDate,
  type LocalDate,
} from '@/domain/time/localTime';

import type { AppServices } from '../appServices';
import { executeCommand } from '../executeCommand';
import { presentRunNotifications, type RunNotification } from './automationNotifications';
import { runOccurrence } from './runOccurrence';
import { listOpenRunTimes } from './scheduleOccurrences';
import { listMissedHabitEvents } from './triggerEvents';

/** The first date not yet checked for missed habits. A day with no match leaves no run to mark it. */
const NEXT_HABIT_DATE: DeviceValue<LocalDate> = { key: 'nextMissedHabitDate', defaultValue: '' };

function getLatestDate(...dates: LocalDate[]): LocalDate {
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}

/** Occurrences run in order, so only those from the latest run on can still be due. */
async function listDueEvents(
  db: DatabaseHandle,
  automation: Automation,
  now: Date,
): Promise<TriggerEvent[]> {
  const { type } = automation.trigger;
  if (type !== 'schedule' && type !== 'habit_missed') return [];
  const today = toLocalDate(now);
  const [latestRun] = await listRuns(db, { automationId: automation.id, limit: 1 });
  const startDate = getLatestDate(
    getDatePart(automation.activeFrom),
    latestRun ? addDays(toLocalDate(latestRun.firedAt), -1) : '',
  );

  if (type === 'habit_missed') {
    const from = getLatestDate(startDate, await getDeviceValue(db, NEXT_HABIT_DATE));
    return listMissedHabitEvents(db, { from, to: today });
  }
  const runTimes = await listOpenRunTimes(db, automation, {
    from: startDate,
    to: addDays(today, 1),
  });
  const events = runTimes.filter((dueAt) => toDeviceDate(dueAt) <= now).map(createScheduleEvent);
  // A failed or skipped occurrence has no successful run, but it is not due again.
  return events.slice(
    events.findIndex((event) => event.occurrenceKey === latestRun?.occurrenceKey) + 1,
  );
}

async function listDueAutomations(db: DatabaseHandle, now: Date) {
  const entries = (await listEnabledAutomations(db)).map(async (automation) => ({
    automation,
    events: await listDueEvents(db, automation, now),
  }));
  return (await Promise.all(entries)).filter(({ events }) => events.length > 0);
}

/** Runs every scheduled and missed-habit occurrence that has fallen due. */
export async function runCatchUp(services: AppServices): Promise<void> {
  const db = services.database.reader;
  const now = services.adapters.clock.getNow();
  if ((await listDueAutomations(db, now)).length > 0) {
    // Another device may have run the occurrence, checked the habit in or changed the automation.
    await services.sync.waitForPull();
    for (const { automation, events } of await listDueAutomations(db, now)) {
      const notificationsByRun: RunNotification[][] = [];
      for (const event of events)
        notificationsByRun.push(await runOccurrence(services, { automation, event }));
      await presentRunNotifications(services, notificationsByRun);
    }
  }
  const today = toLocalDate(now);
  if ((await getDeviceValue(db, NEXT_HABIT_DATE)) !== today) {
    await executeCommand(services, (tx) => setDeviceValue(tx, NEXT_HABIT_DATE, today));
  }
}
