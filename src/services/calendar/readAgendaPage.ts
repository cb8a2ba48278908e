import type { DatabaseHandle } from '@/database/types';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { addDays, type LocalDate } from '@/domain/time/localTime';

import { listCalendarItems, type CalendarOptions } from './listCalendarItems';

const MAX_DAYS_PER_PAGE = 28;
/** Consecutive windows, which together search about 26 years. */
const SEARCH_WINDOW_DAYS = [28, 112, 448, 1792, 7168];

export type AgendaDay = { date: LocalDate; items: CalendarItem[] };

/** Direction 1 reads from `date` on, and -1 reads the dates before it. */
export type AgendaCursor = { date: LocalDate; direction: 1 | -1 };

/** Returns the nearest days that have items, in ascending order. An empty page is the last one. */
export async function readAgendaPage(
  db: DatabaseHandle,
  { date, direction }: AgendaCursor,
  options: CalendarOptions,
): Promise<AgendaDay[]> {
  let nearDate = date;
  for (const dayCount of SEARCH_WINDOW_DAYS) {
    const farDate = addDays(nearDate, direction * dayCount);
    const range =
      direction === 1 ? { from: nearDate, to: farDate } : { from: farDate, to: nearDate };
    const days = [...(await listCalendarItems(db, range, options))]
      .map(([itemDate, items]) => ({ date: itemDate, items }))
      .sort((first, second) => (first.date < second.date ? -1 : 1));
    if (days.length > 0) {
      return direction === 1 ? days.slice(0, MAX_DAYS_PER_PAGE) : days.slice(-MAX_DAYS_PER_PAGE);
    }
    nearDate = farDate;
  }
  return [];
}
