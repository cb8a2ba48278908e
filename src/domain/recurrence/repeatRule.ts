import { listIndexes } from '../collections';
import {
  createRecurrence,
  LAST_DAY_OF_MONTH,
  recurrenceSchema,
  type Frequency,
  type Recurrence,
} from './recurrence';
import type { LocalDate } from '../time/localTime';

type RuleParts = Record<string, string | undefined>;

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const SHORTEST_MONTH_LENGTH = 28;
const COMMON_KEYS = ['FREQ', 'INTERVAL', 'COUNT', 'UNTIL', 'WKST'];
const KEYS_BY_FREQUENCY: Record<Frequency, string[]> = {
  daily: COMMON_KEYS,
  weekly: [...COMMON_KEYS, 'BYDAY'],
  monthly: [...COMMON_KEYS, 'BYDAY', 'BYMONTHDAY', 'BYSETPOS'],
  yearly: [...COMMON_KEYS, 'BYMONTH', 'BYMONTHDAY', 'BYSETPOS'],
};

function splitRuleParts(repeatRule: string): RuleParts {
  return Object.fromEntries(repeatRule.split(';').map((part) => part.split('=')));
}

/** Days 29 and 30 are "the last of 28 to N", so they clamp in February instead of skipping it. */
function formatMonthDay(monthDay: number): RuleParts {
  if (monthDay === LAST_DAY_OF_MONTH) return { BYMONTHDAY: '-1' };
  if (monthDay <= SHORTEST_MONTH_LENGTH) return { BYMONTHDAY: String(monthDay) };
  const candidateDays = listIndexes(monthDay + 1).slice(SHORTEST_MONTH_LENGTH);
  return { BYMONTHDAY: candidateDays.join(','), BYSETPOS: '-1' };
}

function parseMonthDay(value: string): number {
  return value === '-1' ? LAST_DAY_OF_MONTH : Number(value.split(',').at(-1));
}

function formatPattern(recurrence: Recurrence): RuleParts {
  const weekdayCodes = [...recurrence.weekdays].sort().map((weekday) => WEEKDAY_CODES[weekday]);
  switch (recurrence.frequency) {
    case 'daily':
      return {};
    case 'weekly':
      return {
        BYDAY: weekdayCodes.join(','),
        WKST: recurrence.interval > 1 ? WEEKDAY_CODES[recurrence.weekStart] : undefined,
      };
    case 'monthly':
      return recurrence.weekdayPosition === null
        ? formatMonthDay(recurrence.monthDay)
        : { BYDAY: `${recurrence.weekdayPosition}${weekdayCodes[0]}` };
    case 'yearly':
      return { BYMONTH: String(recurrence.month), ...formatMonthDay(recurrence.monthDay) };
  }
}

export function formatRepeatRule(recurrence: Recurrence): string {
  const parts: RuleParts = {
    FREQ: recurrence.frequency.toUpperCase(),
    INTERVAL: recurrence.interval > 1 ? String(recurrence.interval) : undefined,
    ...formatPattern(recurrence),
    COUNT: recurrence.count?.toString(),
    UNTIL: recurrence.until ? `${recurrence.until.replaceAll('-', '')}T235959Z` : undefined,
  };
  return Object.entries(parts)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${value}`)
    .join(';');
}

/** `repeatRule` must pass isSupportedRepeatRule. Omitted parts are taken from `startDate`. */
export function parseRepeatRule(repeatRule: string, startDate: LocalDate): Recurrence {
  const { FREQ, INTERVAL, BYDAY, WKST, BYMONTHDAY, BYMONTH, COUNT, UNTIL } =
    splitRuleParts(repeatRule);
  const recurrence = createRecurrence(FREQ?.toLowerCase() as Frequency, startDate);
  if (INTERVAL !== undefined) recurrence.interval = Number(INTERVAL);
  if (WKST !== undefined) recurrence.weekStart = WEEKDAY_CODES.indexOf(WKST);
  if (BYMONTHDAY !== undefined) recurrence.monthDay = parseMonthDay(BYMONTHDAY);
  if (BYMONTH !== undefined) recurrence.month = Number(BYMONTH);
  if (COUNT !== undefined) recurrence.count = Number(COUNT);
  if (UNTIL !== undefined) recurrence.until = UNTIL.replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3');
  if (BYDAY !== undefined && recurrence.frequency === 'monthly') {
    recurrence.weekdays = [WEEKDAY_CODES.indexOf(BYDAY.slice(-2))];
    recurrence.weekdayPosition = Number(BYDAY.slice(0, -2)) as Recurrence['weekdayPosition'];
  } else if (BYDAY !== undefined) {
    recurrence.weekdays = BYDAY.split(',').map((code) => WEEKDAY_CODES.indexOf(code));
  }
  return recurrence;
}

/** rrule blocks for seconds on a rule that never matches, so only known shapes may reach it. */
export function isSupportedRepeatRule(repeatRule: string): boolean {
  const result = recurrenceSchema.safeParse(parseRepeatRule(repeatRule, '2000-01-01'));
  if (!result.success) return false;
  const parts = splitRuleParts(repeatRule);
  const supportedKeys = KEYS_BY_FREQUENCY[result.data.frequency];
  const expectedParts = parts.BYMONTHDAY === undefined ? {} : formatPattern(result.data);
  return (
    Object.keys(parts).every((key) => supportedKeys.includes(key)) &&
    ['BYMONTH', 'BYMONTHDAY', 'BYSETPOS'].every((key) => parts[key] === expectedParts[key])
  );
}
