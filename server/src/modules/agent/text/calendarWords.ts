import { defineWords } from './pattern.js';

const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Excludes "sun" and "sat", which are also ordinary words. */
export const UNAMBIGUOUS_WEEKDAY =
  defineWords(`sunday, monday, tuesday, wednesday, thursday, friday, saturday,
  mon, tue, tues, wed, weds, thu, thur, thurs, fri`);
export const WEEKDAY = `(${UNAMBIGUOUS_WEEKDAY}|sun|sat)`;
export const PLURAL_WEEKDAY = defineWords(
  'sundays, mondays, tuesdays, wednesdays, thursdays, fridays, saturdays',
);
export const MONTH =
  defineWords(`january, february, march, april, may, june, july, august, september,
  october, november, december, jan, feb, mar, apr, jun, jul, aug, sep, sept, oct, nov, dec`);
export const DATE_UNIT = defineWords(
  'day, days, week, weeks, fortnight, month, months, quarter, year, years',
);
export const TIME_UNIT = defineWords(
  'h, hr, hrs, hour, hours, m, min, mins, minute, minutes, s, sec, secs, second, seconds',
);
export const DAY_PART = defineWords('morning, afternoon, evening, night');
export const EVERY = defineWords('every, each');

/** Returns 0 for Sunday, or -1 when `word` is not a weekday. */
export function parseWeekday(word: string): number {
  return WEEKDAY_PREFIXES.indexOf(word.slice(0, 3));
}

/** Returns 1 for January. */
export function parseMonth(word: string): number {
  return MONTH_PREFIXES.indexOf(word.slice(0, 3)) + 1;
}
