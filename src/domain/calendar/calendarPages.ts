import type { SettingsFields } from '../settings';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getMonthGridRange,
  getWeekRange,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../time/localTime';

export type CalendarView = SettingsFields['defaultViews']['calendar'];

/** The date on page 0. It is a Sunday, so weeks with either start get consecutive indexes. */
const ORIGIN_DATE = '2023-01-01';

/** Returns the index of the page that contains `date`. The agenda pages by month. */
export function getPageIndex(view: CalendarView, date: LocalDate, weekStart: WeekStart): number {
  if (view === 'day') return countDaysBetween(ORIGIN_DATE, date);
  if (view !== 'week') return countMonthsBetween(ORIGIN_DATE, date);
  return Math.floor(countDaysBetween(ORIGIN_DATE, getWeekRange(date, weekStart).from) / 7);
}

export function addPages(view: CalendarView, date: LocalDate, pageCount: number): LocalDate {
  if (view === 'day') return addDays(date, pageCount);
  return view === 'week' ? addDays(date, pageCount * 7) : addMonths(date, pageCount);
}

/** Returns the dates to read for the page of `date`. A day needs its week for the strip's dots. */
export function getQueryRange(
  view: Exclude<CalendarView, 'agenda'>,
  date: LocalDate,
  weekStart: WeekStart,
): DateRange {
  return view === 'month' ? getMonthGridRange(date, weekStart) : getWeekRange(date, weekStart);
}
