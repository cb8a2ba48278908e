import type { DatabaseHandle } from '@/database/types';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { addDays, type LocalDate } from '@/domain/time/localTime';

import { listCalendarItems, type CalendarOptions } from './listCalendarItems';

/** More than a screen, so that the list leaves its edge and can reach it again. */
const MIN_DAYS_PER_PAGE = 12;
const MAX_DAYS_PER_PAGE = 28;
/** Consecutive windows, which together search about 26 years. */
const SEARCH_WINDOW_DAYS = [28, 112, 448, 1792, 7168];

export type AgendaDay = { date: LocalDate; items: CalendarItem[] };

/** Direction 1 reads from `date` on, and -1 reads the dates before it. */
export type AgendaCursor = { date: LocalDate; direction: 1 | -1 };

/** Returns the nearest days that have items, in ascending order. */
export async function readAgendaPage(
  db: DatabaseHandle,
  { date, direction }: AgendaCursor,
  options: CalendarOptions,
): Promise<AgendaDay[]> {
  const days: AgendaDay[] = [];
  let nearDate = date;
  for (const dayCount of SEARCH_WINDOW_DAYS) {
    const farDate = addDays(nearDate, direction * dayCount);
    const range =
      direction === 1 ? { from: nearDate, to: farDate } : { from: farDate, to: nearDate };
    for (const [itemDate, items] of await listCalendarItems(db, range, options)) {
      days.push({ date: itemDate, items });
    }
    if (days.length >= MIN_DAYS_PER_PAGE) break;
    nearDate = farDate;
  }
  days.sort((first, second) => (first.date < second.date ? -1 : 1));
  return direction === 1 ? days.slice(0, MAX_DAYS_PER_PAGE) : days.slice(-MAX_DAYS_PER_PAGE);
}

/** Returns the date from which the page after `days` is read, or undefined after the last page. */
export function getNextCursorDate(
  days: readonly AgendaDay[],
  direction: AgendaCursor['direction'],
): LocalDate | undefined {
  const farthestDay = days.at(direction === 1 ? -1 : 0);
  if (!farthestDay || days.length < MIN_DAYS_PER_PAGE) return undefined;
  return direction === 1 ? addDays(farthestDay.date, 1) : farthestDay.date;
}
