import {
  addDays,
  addUnits,
  createDate,
  getNextWeekday,
  getPeriodStart,
  getToday,
  splitDate,
} from '../localTime.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import type { DateRange } from '../schemas/querySchemas.js';
import { DATE_UNIT, MONTH, parseMonth, WEEKDAY } from '../text/calendarWords.js';
import type { Message } from '../text/message.js';
import { definePattern } from '../text/pattern.js';
import { extractDate, getPeriodOffset, MONDAY, SATURDAY, type Direction } from './date.js';
import { extractTime } from './time.js';

const ROLLING_PERIOD = definePattern(
  `(?<modifier> past|coming|(?<= the) (last|next)|(last|next) (?= INTEGER|few|couple)) (?<count> INTEGER|few|couple)? of? (?<unit> ${DATE_UNIT})`,
);
const CALENDAR_PERIOD = definePattern(
  `(?<! (${WEEKDAY}|ORDINAL) of?) (?<modifier> this|last|previous|next|current|the|my) (?<unit> week|weekend|month|quarter|year) (?! on? ${WEEKDAY})`,
);
const WHOLE_MONTH = definePattern(
  `(?<! (INTEGER|ORDINAL) of?) (?! may (i|we)) (?<month> ${MONTH}) (?! the? (INTEGER|ORDINAL)) (?<year> YEAR)?`,
);
const WHOLE_YEAR = definePattern('(in|for|of|during|since) (?<year> YEAR)');
const SINCE = definePattern('since');
const INTERVAL_START = definePattern('(between|from) WORD{1,4}? (and|to|until|through)');
const VAGUE_COUNTS: Record<string, number> = { couple: 2, few: 3 };

export function createRange(from: string, count: number, unit: string): DateRange {
  return { from, to: addUnits(from, count, unit) };
}

/** Returns the `count` units that end with `today`. */
export function createTrailingRange(today: string, count: number, unit: string): DateRange {
  const to = addDays(today, 1);
  return { from: addUnits(to, -count, unit), to };
}

function extractRelativeRange(message: Message, context: AgentContext): DateRange | undefined {
  const today = getToday(context);
  const rollingPeriod = message.consume(ROLLING_PERIOD);
  if (rollingPeriod) {
    const { modifier, count = '1', unit = '' } = rollingPeriod.groups;
    const unitCount = VAGUE_COUNTS[count] ?? Math.max(1, Number(count));
    const isPast = modifier === 'past' || modifier === 'last';
    return (isPast ? createTrailingRange : createRange)(today, unitCount, unit);
  }
  const { modifier, unit } = message.consume(CALENDAR_PERIOD)?.groups ?? {};
  if (!unit) return undefined;
  const offset = getPeriodOffset(modifier);
  if (unit !== 'weekend')
    return createRange(
      addUnits(getPeriodStart(today, unit, context.weekStart), offset, unit),
      1,
      unit,
    );
  const saturday = getNextWeekday(getPeriodStart(today, 'week', MONDAY), SATURDAY);
  return createRange(addUnits(saturday, offset, 'week'), 2, 'day');
}

function extractSingleRange(
  message: Message,
  context: AgentContext,
  direction: Direction,
): DateRange | undefined {
  const today = splitDate(getToday(context));
  const relativeRange = extractRelativeRange(message, context);
  const { month: monthName, year } = message.consume(WHOLE_MONTH)?.groups ?? {};
  if (monthName) {
    const month = parseMonth(monthName);
    const nearestYear =
      direction === 'past'
        ? today.year - Number(month > today.month)
        : today.year + Number(month < today.month);
    const impliedYear = relativeRange ? splitDate(relativeRange.from).year : nearestYear;
    return createRange(createDate(Number(year ?? impliedYear), month, 1), 1, 'month');
  }
  if (relativeRange) return relativeRange;
  const { dayOffset } = extractTime(message, false);
  const date =
    dayOffset === undefined
      ? extractDate(message, context, direction)
      : addDays(getToday(context), dayOffset);
  if (date) return createRange(date, 1, 'day');
  const wholeYear = message.consume(WHOLE_YEAR)?.groups.year;
  return wholeYear ? createRange(`${wholeYear}-01-01`, 1, 'year') : undefined;
}

export function extractDateRange(
  message: Message,
  context: AgentContext,
  direction: Direction,
): DateRange | undefined {
  const interval = message.find(INTERVAL_START);
  if (interval) {
    const first = extractSingleRange(
      message.slice(interval.start, interval.end),
      context,
      direction,
    );
    const last = extractSingleRange(message.slice(interval.end), context, direction);
    const nextLast = extractSingleRange(message.slice(interval.end), context, 'future');
    const end = [last, nextLast].find((range) => first && range && range.to > first.from);
    if (first && end) {
      message.mask(interval);
      extractSingleRange(message, context, direction);
      return { from: first.from, to: end.to };
    }
  }
  const isOpenEnded = message.has(SINCE);
  const range = extractSingleRange(message, context, direction);
  const tomorrow = addDays(getToday(context), 1);
  return range && isOpenEnded && range.from < tomorrow ? { from: range.from, to: tomorrow } : range;
}
