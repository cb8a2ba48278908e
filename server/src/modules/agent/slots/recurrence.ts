import { ALL_WEEKDAYS } from '../localTime.js';
import { recurrenceSchema, type Recurrence } from '../schemas/draftSchema.js';
import {
  DATE_UNIT,
  DAY_PART,
  EVERY,
  MONTH,
  parseWeekday,
  PLURAL_WEEKDAY,
  WEEKDAY,
} from '../text/calendarWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';

export const LAST_DAY_OF_MONTH = 31;

const PERIODS: Record<string, Recurrence> = {
  day: { frequency: 'daily', interval: 1 },
  week: { frequency: 'weekly', interval: 1 },
  fortnight: { frequency: 'weekly', interval: 2 },
  month: { frequency: 'monthly', interval: 1 },
  quarter: { frequency: 'monthly', interval: 3 },
  year: { frequency: 'yearly', interval: 1 },
};
const UNITS_BY_ADVERB: Record<string, string> = {
  daily: 'day',
  nightly: 'day',
  everyday: 'day',
  weekly: 'week',
  fortnightly: 'fortnight',
  biweekly: 'fortnight',
  monthly: 'month',
  quarterly: 'quarter',
  yearly: 'year',
  annually: 'year',
};

const REPEATING = '((that|and)? (repeat|repeats|repeating|recurring) it?)';
const MULTIPLE = '(?<multiple> other|INTEGER|ORDINAL)';
const DAY_GROUP = defineWords('weekday, workday, work day, working day, week day, weekend');
const PLURAL_DAYS = `(${PLURAL_WEEKDAY}|weekdays|workdays|weekends)`;
const DAY_NAME = `(${WEEKDAY}|${PLURAL_DAYS}|${DAY_GROUP})`;
const MORE_DAYS = `((and|to|through|thru)? ${DAY_NAME})`;

const NTH_WEEKDAY = definePattern(
  `(${EVERY}|on? the)? (?<position> 1st|2nd|3rd|4th|last) (?<weekday> ${WEEKDAY}) (of|in)? (${EVERY}|the) month`,
);
const EVERY_NTH_WEEKDAY = definePattern(
  `(${EVERY} (?! 2nd)|(monthly|${EVERY} month) on the) (?<position> 1st|2nd|3rd|4th|last) (?<weekday> ${WEEKDAY})`,
);
const PERIOD = definePattern(
  `${REPEATING}? of? (once? ${EVERY} single? ${MULTIPLE}?|once (a|per)) (?! week day) (?<unit> ${DATE_UNIT})`,
  `${REPEATING}? (?<! the|my|our|from|to|into|with) (?<adverb> ${defineWords(Object.keys(UNITS_BY_ADVERB).join(','))})`,
  `${EVERY} (?= ${DAY_PART})`,
);
const REPEATED_DAYS = definePattern(
  `${REPEATING}? (on|for)? ${EVERY} ${MULTIPLE}? ${DAY_NAME} ${MORE_DAYS}*`,
  `only? on? ${PLURAL_DAYS} ${MORE_DAYS}* only?`,
  `on? (${WEEKDAY}|${DAY_GROUP}) (?= mornings|afternoons|evenings|nights)`,
  `on? ${WEEKDAY} (and? ${WEEKDAY}){2,6}`,
);
const LISTED_DAYS = definePattern(`(on|from)? ${DAY_NAME} ${MORE_DAYS}*`);
const EXCLUDED_DAYS = definePattern(
  `(except|excluding|but not?|apart from) (on|for|at)? the? ${DAY_NAME} ${MORE_DAYS}*`,
);
const MONTH_DAY = definePattern(
  `(?<! until|till|starting|from|the|${MONTH}) on? the? (?<ordinal> ORDINAL) day? (?! of? ${MONTH})`,
  `(on day|^ (?= INTEGER $)) (?<number> INTEGER)`,
  `(on|at)? the? (?<edge> last day|(end|start|beginning) (?= MASK))`,
);
const EVERY_MONTH_DAY = definePattern(
  `on? ${EVERY} (?<ordinal> ORDINAL) (day? of the month|(?! ${DATE_UNIT}|${WEEKDAY}))`,
);

/** Reads "mon and thu", "weekdays" and "monday to friday". */
function parseWeekdays(phrase: string, isHyphenated: boolean): number[] {
  const weekdays: number[] = [];
  let isRange = false;
  for (const word of phrase.split(' ')) {
    const weekday = parseWeekday(word);
    if (word.startsWith('weekend')) weekdays.push(6, 0);
    else if (/^(week|work)/.test(word)) weekdays.push(1, 2, 3, 4, 5);
    else if (weekday >= 0) {
      for (let day = weekdays.at(-1) ?? weekday; isRange && day !== weekday; day = (day + 1) % 7)
        weekdays.push(day);
      weekdays.push(weekday);
    }
    isRange = isHyphenated || ['to', 'through', 'thru'].includes(word);
  }
  return ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
}

export function extractWeekdays(message: Message, pattern = LISTED_DAYS): number[] | undefined {
  const match = message.consume(pattern);
  return (
    match && parseWeekdays(match.phrase, message.getTypedText(match).split(/[-–]/).length === 2)
  );
}

function parseMultiple(multiple = '1'): number {
  return multiple === 'other' ? 2 : parseInt(multiple);
}

export function extractMonthDay(message: Message): number | undefined {
  const { ordinal, number, edge } = message.consume(MONTH_DAY)?.groups ?? {};
  if (edge) return ['start', 'beginning'].includes(edge) ? 1 : LAST_DAY_OF_MONTH;
  const day = ordinal ?? number;
  return day === undefined ? undefined : parseInt(day);
}

function extractMonthlyRule(message: Message): Recurrence | undefined {
  const { position, weekday } =
    (message.consume(NTH_WEEKDAY) ?? message.consume(EVERY_NTH_WEEKDAY))?.groups ?? {};
  if (position && weekday) {
    const weekdayPosition = ([1, 2, 3, 4] as const)[parseInt(position) - 1] ?? -1;
    return {
      frequency: 'monthly',
      interval: 1,
      weekdays: [parseWeekday(weekday)],
      weekdayPosition,
    };
  }
  const ordinal = message.consume(EVERY_MONTH_DAY)?.groups.ordinal;
  return ordinal ? { frequency: 'monthly', interval: 1, monthDay: parseInt(ordinal) } : undefined;
}

function extractPeriod(message: Message): Recurrence | undefined {
  const match = message.consume(PERIOD);
  if (!match) return undefined;
  const { unit = 'day', adverb = '', multiple } = match.groups;
  const period = PERIODS[UNITS_BY_ADVERB[adverb] ?? unit.replace(/s$/, '')];
  return period && { ...period, interval: period.interval * parseMultiple(multiple) };
}

function extractRule(message: Message): Recurrence | undefined {
  const monthlyRule = extractMonthlyRule(message);
  if (monthlyRule) return monthlyRule;
  const period = extractPeriod(message);
  if (period?.frequency === 'monthly') return { ...period, monthDay: extractMonthDay(message) };
  const isWeekly = period?.frequency === 'weekly';
  const isEveryDay = period?.frequency === 'daily' && period.interval === 1;
  if (period && !isWeekly && !isEveryDay) return period;

  const excludedDays = extractWeekdays(message, EXCLUDED_DAYS);
  const interval = period?.interval ?? parseMultiple(message.find(REPEATED_DAYS)?.groups.multiple);
  const namedDays =
    extractWeekdays(message, REPEATED_DAYS) ?? (isWeekly ? extractWeekdays(message) : undefined);
  const weekdays = namedDays ?? (isEveryDay && excludedDays ? ALL_WEEKDAYS : undefined);
  if (!weekdays) return excludedDays ? undefined : period;
  return {
    frequency: 'weekly',
    interval,
    weekdays: weekdays.filter((weekday) => !excludedDays?.includes(weekday)),
  };
}

/** Leaves an impossible rule such as "every 0 days" unconsumed, so that the intent asks about it. */
export function extractRecurrence(message: Message): Recurrence | undefined {
  const rule = extractRule(message.clone());
  return rule && recurrenceSchema.safeParse(rule).success ? extractRule(message) : undefined;
}
