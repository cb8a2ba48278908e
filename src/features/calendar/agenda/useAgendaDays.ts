import { useInfiniteQuery } from '@tanstack/react-query';

import { toLocalDateTime, type LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { CALENDAR_TOPICS } from '@/services/calendar/listCalendarItems';
import {
  getNextCursorDate,
  readAgendaPage,
  type AgendaCursor,
} from '@/services/calendar/readAgendaPage';

/**
 * The days on one side of `anchorDate`, nearest page first. Each side is its own query, because a
 * refetch derives every cursor from the first page, which must stay at the anchor.
 */
export function useAgendaDays(anchorDate: LocalDate, direction: AgendaCursor['direction']) {
  const { database, adapters } = useServices();
  const filters = useSettings().calendarFilters;
  const today = useToday();

  return useInfiniteQuery({
    queryKey: ['agendaDays', anchorDate, direction, filters, today],
    queryFn: ({ pageParam: date }) =>
      readAgendaPage(
        database.reader,
        { date, direction },
        { filters, now: toLocalDateTime(adapters.clock.getNow()) },
      ),
    initialPageParam: anchorDate,
    getNextPageParam: (days) => getNextCursorDate(days, direction),
    meta: { topics: CALENDAR_TOPICS },
    subscribed: useIsScreenFocused(),
  });
}
