import { toLocalDateTime, type DateRange } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAdapters } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { CALENDAR_TOPICS, listCalendarItems } from '@/services/calendar/listCalendarItems';

export const CALENDAR_ITEMS_KEY = 'calendarItems';

export function useCalendarItems(range: DateRange) {
  const { clock } = useAdapters();
  const filters = useSettings().calendarFilters;
  return useDatabaseQuery({
    key: [CALENDAR_ITEMS_KEY, range, filters, useToday()],
    topics: CALENDAR_TOPICS,
    read: (db) => listCalendarItems(db, range, { filters, now: toLocalDateTime(clock.getNow()) }),
    keepsPreviousData: true,
  });
}
