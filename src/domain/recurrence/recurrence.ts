import { z } from 'zod';

import { localDateSchema, weekdaysSchema } from '../records/fieldSchemas';
import {
  countDaysBetween,
  getDayOfMonth,
  getMonth,
  getMonthRange,
  getWeekday,
  type LocalDate,
} from '../time/localTime';

export const LAST_DAY_OF_MONTH = 31;
const LAST_POSITION = -1;
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
const MAX_DAYS_BY_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

function createCountSchema(maximum: number) {
  const message = `Enter a number from 1 to ${maximum}`;
  return z.int(message).min(1, message).max(maximum, message);
}

/** The supported subset of RRULE. Every rule that passes has an occurrence in each period. */
export const recurrenceSchema = z
  .object({
    frequency: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
    interval: createCountSchema(365),
    /** The days of a weekly rule, or the single weekday of `weekdayPosition`. */
    weekdays: weekdaysSchema.min(1, 'Choose at least one day'),
    weekStart: z.int().min(0).max(6),
    /** Clamps to the end of a shorter month. */
    monthDay: z.int().min(1).max(LAST_DAY_OF_MONTH),
    /** When set, a monthly rule falls on the nth weekday instead of `monthDay`. */
    weekdayPosition: z.literal([1, 2, 3, 4, LAST_POSITION]).nullable(),
    month: z.int().min(1).max(12),
    count: createCountSchema(999).nullable(),
    /** Inclusive. */
    until: localDateSchema.nullable(),
  })
  .refine(({ count, until }) => count === null || until === null)
  .refine(
    ({ frequency, month, monthDay }) =>
      frequency !== 'yearly' || monthDay <= (MAX_DAYS_BY_MONTH[month - 1] ?? 0),
  );

export type Recurrence = z.output<typeof recurrenceSchema>;
export type Frequency = Recurrence['frequency'];

export type MonthlyPattern = Pick<Recurrence, 'monthDay' | 'weekdayPosition' | 'weekdays'>;

function getWeekdayPosition(date: LocalDate): NonNullable<Recurrence['weekdayPosition']> {
  return ([1, 2, 3, 4] as const)[Math.floor((getDayOfMonth(date) - 1) / 7)] ?? LAST_POSITION;
}

/** Returns the endless rule that repeats `startDate` once per period. */
export function createRecurrence(frequency: Frequency, startDate: LocalDate): Recurrence {
  return {
    frequency,
    interval: 1,
    weekdays: [getWeekday(startDate)],
    weekStart: 1,
    monthDay: getDayOfMonth(startDate),
    weekdayPosition: null,
    month: getMonth(startDate),
    count: null,
    until: null,
  };
}

/** Returns each monthly pattern that falls on `date`, starting with its day of the month. */
export function listMonthlyPatterns(date: LocalDate): MonthlyPattern[] {
  const { monthDay, weekdays } = createRecurrence('monthly', date);
  const remainingDayCount = countDaysBetween(date, getMonthRange(date).to);
  const monthDays = new Set([monthDay]);
  const positions = new Set([getWeekdayPosition(date)]);
  if (remainingDayCount === 1) monthDays.add(LAST_DAY_OF_MONTH);
  if (remainingDayCount <= 7) positions.add(LAST_POSITION);
  return [
    ...[...monthDays].map((day) => ({ monthDay: day, weekdayPosition: null, weekdays })),
    ...[...positions].map((weekdayPosition) => ({ monthDay, weekdayPosition, weekdays })),
  ];
}

/** Returns the pattern in which the occurrence on `fromDate` falls on `toDate` instead. */
export function shiftRecurrence(
  recurrence: Recurrence,
  fromDate: LocalDate,
  toDate: LocalDate,
): Recurrence {
  if (fromDate === toDate) return recurrence;
  if (recurrence.frequency === 'weekly') {
    const weekdayOffset = (countDaysBetween(fromDate, toDate) % 7) + 7;
    const shiftWeekday = (weekday: number) => (weekday + weekdayOffset) % 7;
    return {
      ...recurrence,
      weekdays: recurrence.weekdays.map(shiftWeekday),
      weekStart: shiftWeekday(recurrence.weekStart),
    };
  }
  const { weekdays, monthDay, month } = createRecurrence(recurrence.frequency, toDate);
  const weekdayPosition = recurrence.weekdayPosition === null ? null : getWeekdayPosition(toDate);
  return { ...recurrence, weekdays, monthDay, month, weekdayPosition };
}
