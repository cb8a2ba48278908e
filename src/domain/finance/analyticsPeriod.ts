import type { BudgetPeriod } from './budget';
import { getBudgetWindow, getPeriodStart } from './budgetWindow';
import { listIndexes } from '../collections';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getMonthRange,
  getMonthStart,
  isInRange,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../time/localTime';

const MIN_BAR_COUNT = 6;
const MAX_BAR_COUNT = 24;

/** Returns the calendar week, month or year that is `offset` periods after the one of `date`. */
export function getCalendarPeriod(
  period: BudgetPeriod,
  date: LocalDate,
  weekStart: WeekStart,
  offset = 0,
): DateRange {
  return getBudgetWindow(
    { period, startDate: getPeriodStart(period, date, weekStart) },
    date,
    offset,
  );
}

/** Moves a range by `offset` times its length, counted in months when it has only whole months. */
export function shiftRange({ from, to }: DateRange, offset: number): DateRange {
  if (from === getMonthStart(from) && to === getMonthStart(to)) {
    const monthCount = offset * countMonthsBetween(from, to);
    return { from: addMonths(from, monthCount), to: addMonths(to, monthCount) };
  }
  const dayCount = offset * countDaysBetween(from, to);
  return { from: addDays(from, dayCount), to: addDays(to, dayCount) };
}

/** Returns `today` when `range` contains it, and otherwise the last day of `range`. */
export function getReferenceDate(range: DateRange, today: LocalDate): LocalDate {
  return isInRange(today, range) ? today : addDays(range.to, -1);
}

/** Returns the number of months that `range` touches, clamped to what a bar chart can show. */
export function countChartPeriods({ from, to }: DateRange): number {
  const monthCount = countMonthsBetween(from, addDays(to, -1)) + 1;
  return Math.min(MAX_BAR_COUNT, Math.max(MIN_BAR_COUNT, monthCount));
}

/** Returns whole calendar months, ending with the one in which `range` ends. */
export function listChartMonths(range: DateRange): DateRange[] {
  const lastDate = addDays(range.to, -1);
  return listIndexes(countChartPeriods(range))
    .map((index) => getMonthRange(addMonths(lastDate, -index)))
    .reverse();
}
