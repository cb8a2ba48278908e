import moment from 'moment';

import { formatCount, formatList } from '../text';
import {
  LAST_DAY_OF_MONTH,
  WORKING_WEEKDAYS,
  type Frequency,
  type MonthlyPattern,
  type Recurrence,
} from './recurrence';
import { parseRepeatRule } from './repeatRule';
import { formatDate, getShortWeekdayName, getWeekdayName } from '../time/formatTime';
import { listWeekdays, type LocalDate } from '../time/localTime';

export const FREQUENCY_NAMES: Record<Frequency, { adverb: string; unit: string }> = {
  daily: { adverb: 'Daily', unit: 'day' },
  weekly: { adverb: 'Weekly', unit: 'week' },
  monthly: { adverb: 'Monthly', unit: 'month' },
  yearly: { adverb: 'Yearly', unit: 'year' },
};
const POSITION_NAMES = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [-1]: 'last' };

function describeInterval({ frequency, interval }: Recurrence): string {
  const { unit } = FREQUENCY_NAMES[frequency];
  return `Every ${interval === 1 ? unit : formatCount(interval, unit)}`;
}

/** Returns "Monday", "weekdays" or "Mon, Wed and Fri". */
export function describeWeekdays(weekdays: readonly number[]): string {
  const sortedWeekdays = listWeekdays(1).filter((weekday) => weekdays.includes(weekday));
  if (sortedWeekdays.join() === WORKING_WEEKDAYS.join()) return 'weekdays';
  const getName = sortedWeekdays.length === 1 ? getWeekdayName : getShortWeekdayName;
  return formatList(sortedWeekdays.map(getName));
}

/** Returns "the 17th", "the last day" or "the third Wednesday". */
export function describeMonthlyDay({
  monthDay,
  weekdayPosition,
  weekdays,
}: MonthlyPattern): string {
  if (weekdayPosition !== null) {
    return `the ${POSITION_NAMES[weekdayPosition]} ${describeWeekdays(weekdays)}`;
  }
  if (monthDay === LAST_DAY_OF_MONTH) return 'the last day';
  return `the ${moment.localeData().ordinal(monthDay)}`;
}

function describePattern(recurrence: Recurrence): string {
  const interval = describeInterval(recurrence);
  switch (recurrence.frequency) {
    case 'daily':
      return interval;
    case 'weekly': {
      const weekdays = describeWeekdays(recurrence.weekdays);
      if (recurrence.interval > 1) return `${interval} on ${weekdays}`;
      return weekdays === 'weekdays' ? 'Every weekday' : `Every ${weekdays}`;
    }
    case 'monthly':
      return `${interval} on ${describeMonthlyDay(recurrence)}`;
    case 'yearly':
      return `${interval} on ${recurrence.monthDay} ${moment.months(recurrence.month - 1)}`;
  }
}

/** Returns a full summary, such as "Every 2 weeks on Mon and Thu, 6 times". */
export function describeRecurrence(recurrence: Recurrence): string {
  const pattern = describePattern(recurrence);
  if (recurrence.count !== null) return `${pattern}, ${formatCount(recurrence.count, 'time')}`;
  if (recurrence.until === null) return pattern;
  return `${pattern}, until ${formatDate(recurrence.until, 'D MMM YYYY')}`;
}

export function describeRepeatRule(repeatRule: string, startDate: LocalDate): string {
  return describeRecurrence(parseRepeatRule(repeatRule, startDate));
}

/** Returns a label for a list row, such as "Monthly" or "Every 2 weeks". */
export function getRepeatLabel(repeatRule: string, startDate: LocalDate): string {
  const recurrence = parseRepeatRule(repeatRule, startDate);
  return recurrence.interval === 1
    ? FREQUENCY_NAMES[recurrence.frequency].adverb
    : describeInterval(recurrence);
}
