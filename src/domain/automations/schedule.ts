import type { AutomationFields } from './automation';
import { listOccurrences } from '../recurrence/occurrences';
import { createRecurrence } from '../recurrence/recurrence';
import { formatRepeatRule } from '../recurrence/repeatRule';
import {
  combineDateTime,
  getDatePart,
  getMonthStart,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime';

/**
 * Returns the times in `range`, at or after `activeFrom`, at which a schedule trigger is due. Days
 * 29 to 31 clamp to the end of a shorter month. Each of `completedDates` removes the occurrence of
 * its date or, for a monthly schedule, of its month. An event trigger has no occurrences.
 */
export function listScheduleOccurrences(
  { trigger, activeFrom }: Pick<AutomationFields, 'trigger' | 'activeFrom'>,
  range: DateRange,
  completedDates: readonly LocalDate[] = [],
): LocalDateTime[] {
  if (trigger.type !== 'schedule') return [];
  const startDate = getDatePart(activeFrom);
  const series = {
    startAt: combineDateTime(startDate, trigger.time),
    repeatRule: formatRepeatRule({
      ...createRecurrence(trigger.frequency, startDate),
      weekdays: trigger.weekdays,
      monthDay: trigger.dayOfMonth,
    }),
  };
  const getPeriodStart = trigger.frequency === 'monthly' ? getMonthStart : getDatePart;
  const completedPeriods = new Set(completedDates.map(getPeriodStart));
  return listOccurrences(series, range).filter(
    (dueAt) => dueAt >= activeFrom && !completedPeriods.has(getPeriodStart(dueAt)),
  );
}
