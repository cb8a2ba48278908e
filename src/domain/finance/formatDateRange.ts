import { formatDate, formatDateWithYear } from '../time/formatTime';
import {
  addDays,
  addMonths,
  getMonthRange,
  type DateRange,
  type LocalDate,
} from '../time/localTime';

/** Returns "March" or "2027" for a calendar month or year, and otherwise "25 Feb – 24 Mar". */
export function formatDateRange({ from, to }: DateRange, today: LocalDate): string {
  const month = getMonthRange(from);
  if (from === month.from && to === month.to) return formatDateWithYear(from, today, 'MMMM');
  if (from.endsWith('-01-01') && to === addMonths(from, 12)) return formatDate(from, 'YYYY');
  const dates = new Set([from, addDays(to, -1)]);
  return [...dates].map((date) => formatDateWithYear(date, today, 'D MMM')).join(' – ');
}
