import {
  addDays,
  addUnits,
  countDaysInMonth,
  getTimePart,
  getToday,
  getWeekday,
  splitDate,
} from '../localTime.js';
import type { Recurrence, Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { LAST_DAY_OF_MONTH } from './recurrence.js';

const RRULE_WEEKDAYS = 'SU MO TU WE TH FR SA'.split(' ');
/** The app accepts days 29 to 31 only in these forms, which clamp in a shorter month. */
const CLAMPED_MONTH_DAYS: Record<number, string> = {
  29: '28,29;BYSETPOS=-1',
  30: '28,29,30;BYSETPOS=-1',
  [LAST_DAY_OF_MONTH]: '-1',
};

function isOccurrence(date: string, { weekdays, monthDay, weekdayPosition }: Recurrence): boolean {
  const { day } = splitDate(date);
  const dayCount = countDaysInMonth(date);
  if (monthDay) return day === Math.min(monthDay, dayCount);
  if (weekdays && !weekdays.includes(getWeekday(date))) return false;
  if (weekdayPosition === -1) return day + 7 > dayCount;
  return weekdayPosition === undefined || Math.ceil(day / 7) === weekdayPosition;
}

/** Returns the date of the first occurrence. Without `date`, it is the first that is still ahead. */
export function getStartDate({ date, time, recurrence }: Slots, context: AgentContext): string {
  const hasTimePassed = typeof time === 'string' && time <= getTimePart(context.now);
  let startDate = date ?? addDays(getToday(context), hasTimePassed ? 1 : 0);
  while (recurrence && !isOccurrence(startDate, recurrence)) startDate = addDays(startDate, 1);
  return startDate;
}

/** Returns the inclusive last date of the series. */
export function getEndDate(
  { repeatUntil, repeatLength }: Slots,
  startDate: string,
): string | undefined {
  return (
    repeatUntil ??
    (repeatLength && addDays(addUnits(startDate, repeatLength.count, repeatLength.unit), -1))
  );
}

export function formatRepeatRule(
  slots: Slots,
  startDate: string,
  weekStart: number,
): string | null {
  if (!slots.recurrence) return null;
  const { month, day } = splitDate(startDate);
  const {
    frequency,
    interval,
    weekdayPosition,
    weekdays = [getWeekday(startDate)],
    monthDay = day,
  } = slots.recurrence;
  const dayCodes = weekdays.map((weekday) => RRULE_WEEKDAYS[weekday]);
  const formatMonthDay = (value: number) => `BYMONTHDAY=${CLAMPED_MONTH_DAYS[value] ?? value}`;
  const endDate = getEndDate(slots, startDate);

  const parts = [`FREQ=${frequency.toUpperCase()}`];
  if (interval > 1) parts.push(`INTERVAL=${interval}`);
  if (frequency === 'weekly') parts.push(`BYDAY=${dayCodes.join(',')}`);
  if (frequency === 'weekly' && interval > 1) parts.push(`WKST=${RRULE_WEEKDAYS[weekStart]}`);
  if (frequency === 'monthly')
    parts.push(
      weekdayPosition ? `BYDAY=${weekdayPosition}${dayCodes[0]}` : formatMonthDay(monthDay),
    );
  if (frequency === 'yearly') parts.push(`BYMONTH=${month}`, formatMonthDay(day));
  if (slots.repeatCount) parts.push(`COUNT=${slots.repeatCount}`);
  else if (endDate) parts.push(`UNTIL=${endDate.replaceAll('-', '')}T235959Z`);
  return parts.join(';');
}
