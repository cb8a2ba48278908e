import type { Budget, BudgetPeriod } from './budget';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getMonthStart,
  getWeekRange,
  getYear,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../time/localTime';

type BudgetSchedule = Pick<Budget, 'period' | 'startDate'>;

const MONTHS_PER_PERIOD = { monthly: 1, yearly: 12 };

function getWindowStart({ period, startDate }: BudgetSchedule, windowIndex: number): LocalDate {
  return period === 'weekly'
    ? addDays(startDate, 7 * windowIndex)
    : addMonths(startDate, MONTHS_PER_PERIOD[period] * windowIndex);
}

function getWindowIndex(schedule: BudgetSchedule, date: LocalDate): number {
  const { period, startDate } = schedule;
  if (period === 'weekly') return Math.floor(countDaysBetween(startDate, date) / 7);
  const windowIndex = Math.floor(countMonthsBetween(startDate, date) / MONTHS_PER_PERIOD[period]);
  return getWindowStart(schedule, windowIndex) > date ? windowIndex - 1 : windowIndex;
}

/** Returns the window that contains `date`, or the one `windowOffset` windows after it. */
export function getBudgetWindow(
  schedule: BudgetSchedule,
  date: LocalDate,
  windowOffset = 0,
): DateRange {
  const windowIndex = getWindowIndex(schedule, date) + windowOffset;
  return {
    from: getWindowStart(schedule, windowIndex),
    to: getWindowStart(schedule, windowIndex + 1),
  };
}

/** Returns up to `windowCount` windows since `startDate`, ending with the one that contains `date`. */
export function listRecentWindows(
  schedule: BudgetSchedule,
  date: LocalDate,
  windowCount: number,
): DateRange[] {
  const lastIndex = getWindowIndex(schedule, date);
  const windows: DateRange[] = [];
  for (let index = Math.max(0, lastIndex + 1 - windowCount); index <= lastIndex; index += 1) {
    const from = windows.at(-1)?.to ?? getWindowStart(schedule, index);
    windows.push({ from, to: getWindowStart(schedule, index + 1) });
  }
  return windows;
}

/** Returns the first day of the calendar week, month or year that contains `date`. */
export function getPeriodStart(
  period: BudgetPeriod,
  date: LocalDate,
  weekStart: WeekStart,
): LocalDate {
  if (period === 'weekly') return getWeekRange(date, weekStart).from;
  return period === 'monthly' ? getMonthStart(date) : `${getYear(date)}-01-01`;
}

/** Returns the amount of the window whose exclusive end is `windowEnd`; 0 before `startDate`. */
export function getBudgetAmount(budget: Budget, windowEnd: LocalDate): number {
  if (windowEnd <= budget.startDate) return 0;
  return (budget.amountHistory.find(({ endDate }) => windowEnd <= endDate) ?? budget).amountMinor;
}
