import { en } from 'chrono-node';

import {
  addDays,
  addUnits,
  createDate,
  getNextWeekday,
  getPeriodStart,
  getToday,
  isSupportedDate,
  splitDate,
} from '../localTime.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import {
  DATE_UNIT,
  DAY_PART,
  MONTH,
  parseMonth,
  parseWeekday,
  UNAMBIGUOUS_WEEKDAY,
  WEEKDAY,
} from '../text/calendarWords.js';
import type { Groups, Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';

/** Decides which Friday or which 3 March is meant. */
export type Direction = 'past' | 'future';
type Reference = Pick<AgentContext, 'locale' | 'weekStart'> & {
  today: string;
  direction: Direction;
};
type DateResolver = (groups: Groups, reference: Reference) => string | undefined;

export const MONDAY = 1;
const FRIDAY = 5;
export const SATURDAY = 6;
const PERIOD_OFFSETS: Record<string, number> = { last: -1, previous: -1, next: 1 };
const DAY_OFFSETS: Record<string, number> = {
  today: 0,
  tomorrow: 1,
  yesterday: -1,
  'day after tomorrow': 2,
  'day before yesterday': -2,
};
const PREPOSITION = `(${defineWords('due, starting, beginning, dated, deadline')}? (on (?! today|tomorrow)|by|for|from|at|before)? the?)`;
/** What may follow "the 3rd" or "sat" for it to be a date and not an adjective or a verb. */
const DATE_BOUNDARY = `(?= $|MASK|NUMBER|CLOCK|${DAY_PART}|at|to|i|and|from|with|for|on|in|about|that|add|remind|by|until)`;

export function getPeriodOffset(modifier = ''): number {
  return PERIOD_OFFSETS[modifier] ?? 0;
}

function shiftPeriod({ modifier, unit = 'week' }: Groups, { today, weekStart }: Reference): string {
  return addUnits(getPeriodStart(today, unit, weekStart), getPeriodOffset(modifier), unit);
}

/** `dates` is in ascending order. */
function selectNearest(dates: string[], { today, direction }: Reference): string | undefined {
  return direction === 'past'
    ? dates.findLast((date) => date <= today)
    : dates.find((date) => date >= today);
}

const resolveCalendarDate: DateResolver = ({ text = '' }, reference) => {
  const isMonthFirst = new Intl.Locale(reference.locale).maximize().region === 'US';
  // 2000 is a leap year, so 29 February parses when no year is given.
  const parser = isMonthFirst || /^[a-z]/.test(text) ? en.casual : en.GB;
  const [result] = parser.parse(text.replace(' the ', ' '), new Date(2000, 5, 15));
  if (!result?.start.isCertain('day')) return undefined;
  const [year = 0, month = 0, day = 0] = (['year', 'month', 'day'] as const).map(
    (part) => result.start.get(part) ?? 0,
  );
  if (result.start.isCertain('year')) return createDate(year, month, day);
  const dates = [-1, 0, 1].map((offset) =>
    createDate(splitDate(reference.today).year + offset, month, day),
  );
  return selectNearest(
    dates.filter((date) => splitDate(date).day === day),
    reference,
  );
};

const resolveDayOfMonth: DateResolver = ({ ordinal = '', modifier }, reference) => {
  const { year, month } = splitDate(reference.today);
  const day = parseInt(ordinal);
  const dates = (modifier ? [getPeriodOffset(modifier)] : [-2, -1, 0, 1, 2])
    .map((offset) => createDate(year, month + offset, day))
    .filter((date) => splitDate(date).day === day);
  return modifier ? dates[0] : selectNearest(dates, reference);
};

const resolveWeekdayOfWeek: DateResolver = ({ weekday = '', modifier }, reference) =>
  getNextWeekday(shiftPeriod({ modifier }, reference), parseWeekday(weekday));

const resolveWeekday: DateResolver = ({ weekday = '', modifier }, reference) => {
  if (modifier === 'next') return resolveWeekdayOfWeek({ weekday, modifier }, reference);
  const findFrom = (dayOffset: number) =>
    getNextWeekday(addDays(reference.today, dayOffset), parseWeekday(weekday));
  if (modifier === 'last') return findFrom(-7);
  if (reference.direction === 'past') return findFrom(-6);
  return findFrom(modifier === 'this' ? 0 : 1);
};

const resolvePeriodEnd: DateResolver = ({ modifier, unit = '' }, reference) => {
  const start = shiftPeriod({ modifier, unit }, reference);
  const friday = getNextWeekday(start, FRIDAY);
  return unit === 'week' && friday >= reference.today
    ? friday
    : addDays(addUnits(start, 1, unit), -1);
};

const resolveMonthEdge: DateResolver = ({ edge, month = '' }, reference) => {
  const { year } = splitDate(reference.today);
  const createEdge = (offset: number) =>
    edge === 'end'
      ? createDate(year + offset, parseMonth(month) + 1, 0)
      : createDate(year + offset, parseMonth(month), 1);
  return selectNearest([-1, 0, 1].map(createEdge), reference);
};

const resolveOffset: DateResolver = ({ count = '', unit = '', origin = 'today' }, reference) => {
  const unitCount = count.includes('couple') ? 2 : Number(count.replace(/^a$/, '1'));
  if (origin === 'ago') return addUnits(reference.today, -unitCount, unit);
  const weekday = parseWeekday(origin);
  const start =
    weekday < 0
      ? addDays(reference.today, DAY_OFFSETS[origin] ?? 0)
      : getNextWeekday(reference.today, weekday);
  return addUnits(start, unitCount, unit);
};

/** After a fraction, as in "1/2 kg". */
const MEASURE = defineWords(
  'of, a, kg, kilo, lb, pound, cup, inch, litre, liter, pint, mile, hour, day, dozen, price',
);
const MODIFIER = '(?<modifier> this|next|last)';
const OFFSET = `(?<count> INTEGER|a couple of?|a) (?<unit> ${DATE_UNIT})`;

/** In order of precedence. */
const RULE_SOURCES: [string, DateResolver][] = [
  [
    `(${WEEKDAY} the?)? (?<text> ORDINAL of? ${MONTH} YEAR?|${MONTH} the? ORDINAL YEAR?)`,
    resolveCalendarDate,
  ],
  [
    `${WEEKDAY}? (?<text> INTEGER of? ${MONTH} YEAR?|${MONTH} INTEGER YEAR?|NUMERIC_DATE (?! ${MEASURE}))`,
    resolveCalendarDate,
  ],
  [`${OFFSET} from? (?<origin> ago|now|today|tomorrow|(?<= from) ${WEEKDAY})`, resolveOffset],
  [`(in|after|within) ${OFFSET} time?`, resolveOffset],
  [
    `(?<day> ${defineWords(Object.keys(DAY_OFFSETS).join(','))})`,
    ({ day = '' }, { today }) => addDays(today, DAY_OFFSETS[day] ?? 0),
  ],
  [`(?<weekday> ${WEEKDAY}) of? ${MODIFIER} week`, resolveWeekdayOfWeek],
  [`${MODIFIER} week on? (?<weekday> ${WEEKDAY})`, resolveWeekdayOfWeek],
  [`(?<ordinal> ORDINAL) of? (${MODIFIER}|the) month`, resolveDayOfMonth],
  [`${MODIFIER} month on the (?<ordinal> ORDINAL)`, resolveDayOfMonth],
  [`(${WEEKDAY} the?|the|on) (?<ordinal> ORDINAL) ${DATE_BOUNDARY}`, resolveDayOfMonth],
  [
    `${MODIFIER}? coming? (?<weekday> ${UNAMBIGUOUS_WEEKDAY}|(?<! the) ${WEEKDAY} ${DATE_BOUNDARY})`,
    resolveWeekday,
  ],
  [`end of (${MODIFIER}|the)? (?<unit> day|week|month|quarter|year)`, resolvePeriodEnd],
  [`(?<edge> end|start|beginning) of (?<month> ${MONTH})`, resolveMonthEdge],
  [
    `(${MODIFIER}|(at|on|over|for) the) weekend`,
    ({ modifier }, reference) => {
      const saturday = getNextWeekday(
        shiftPeriod({ modifier }, { ...reference, weekStart: MONDAY }),
        SATURDAY,
      );
      return modifier === 'last'
        ? saturday
        : selectNearest([addDays(saturday, -7), saturday, addDays(saturday, 1)], reference);
    },
  ],
  [
    '((start|beginning) of)? (?<modifier> next) (?<unit> week|month|year)',
    (groups, reference) => {
      const start = shiftPeriod(groups, reference);
      return groups.unit === 'week' ? getNextWeekday(start, MONDAY) : start;
    },
  ],
];
const RULES = RULE_SOURCES.map(([source, resolveDate]) => ({
  pattern: definePattern(`${PREPOSITION} ${source}`),
  resolveDate,
}));

/** Leaves an impossible date such as 30 February unconsumed, so that the intent asks about it. */
export function extractDate(
  message: Message,
  context: AgentContext,
  direction: Direction,
): string | undefined {
  const reference = {
    locale: context.locale,
    weekStart: context.weekStart,
    today: getToday(context),
    direction,
  };
  for (const { pattern, resolveDate } of RULES) {
    const match = message.find(pattern);
    if (!match) continue;
    const date = resolveDate(match.groups, reference);
    if (date === undefined || !isSupportedDate(date)) return undefined;
    message.mask(match);
    return date;
  }
  return undefined;
}
