import { listRuns } from '@/database/repositories/automationRepository';
import type { DatabaseHandle } from '@/database/types';
import type { Automation } from '@/domain/automations/automation';
import { listScheduleOccurrences } from '@/domain/automations/schedule';
import {
  addDays,
  getDatePart,
  getMonthStart,
  toInstant,
  type DateRange,
  type LocalDateTime,
} from '@/domain/time/localTime';

/** Long enough for three monthly occurrences, after a month that has run already. */
const UPCOMING_DAY_COUNT = 125;

type ScheduledAutomation = Pick<Automation, 'id' | 'trigger' | 'activeFrom'>;

/** Returns the due times in `range` that have no successful run. */
export async function listOpenRunTimes(
  db: DatabaseHandle,
  automation: ScheduledAutomation,
  range: DateRange,
): Promise<LocalDateTime[]> {
  if (automation.trigger.type !== 'schedule') return [];
  const periodStart =
    automation.trigger.frequency === 'monthly' ? getMonthStart(range.from) : range.from;
  // `firedAt` is an instant, so a run from another time zone can be up to two dates away.
  const since = toInstant(addDays(periodStart, -2));
  const completedDates = (await listRuns(db, { automationId: automation.id, since }))
    .filter(({ status }) => status === 'success')
    .map(({ occurrenceKey }) => occurrenceKey);
  return listScheduleOccurrences(automation, range, completedDates);
}

export async function listUpcomingRunTimes(
  db: DatabaseHandle,
  automation: ScheduledAutomation,
  now: LocalDateTime,
): Promise<LocalDateTime[]> {
  const today = getDatePart(now);
  const range = { from: today, to: addDays(today, UPCOMING_DAY_COUNT) };
  return (await listOpenRunTimes(db, automation, range)).filter((dueAt) => dueAt > now);
}
