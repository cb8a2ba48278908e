import { useInfiniteQuery } from '@tanstack/react-query';

import { addDays, toLocalDateTime, type LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { CALENDAR_TOPICS } from '@/services/calendar/listCalendarItems';
import {
  readAgendaPage,
  type AgendaCursor,
  type AgendaDay,
} from '@/services/calendar/readAgendaPage';

/**
 * The days on one side of `anchorDate`, nearest page first. Each side is its own query, because a
 * refetch derives every cursor from the first page, which must stay at the anchor.
 */
export function useAgendaDays(anchorDate: LocalDate, direction: AgendaCursor['direction']) {
  const { database, adapters } = useServices();
  const filters = useSettings().calendarFilters;
  const today = useToday();

  function getNextCursorDate(days: AgendaDay[]): LocalDate | undefined {
    const lastDay = days.at(-1);
    return direction === 1 ? lastDay && addDays(lastDay.date, 1) : days[0]?.date;
  }

  return useInfiniteQuery({
    queryKey: ['agendaDays', anchorDate, direction, filters, today],
    queryFn: ({ pageParam: date }) =>
      readAgendaPage(
        database.reader,
        { date, direction },
        { filters, now: toLocalDateTime(adapters.clock.getNow()) },
      ),
    initialPageParam: anchorDate,
    getNextPageParam: getNextCursorDate,
    meta: { topics: CALENDAR_TOPICS },
    subscribed: useIsScreenFocused(),
  });
}
