import type { QueryOf } from '@/api/agentApi';
import { useOpenCalendarItem } from '@/components/planner/useOpenCalendarItem';
import { RECORD_ICONS } from '@/components/records/recordIcons';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import { formatCount } from '@/domain/text';
import {
  countDaysBetween,
  getDatePart,
  getTimePart,
  toLocalDateTime,
} from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useAdapters } from '@/hooks/useServices';
import { listAgendaItems } from '@/services/agent/answerQueries';
import { CALENDAR_TOPICS } from '@/services/calendar/listCalendarItems';

import { AnswerRow, AnswerRows } from './AnswerRows';

function AgendaRow({ item, showsDate }: { item: CalendarItem; showsDate: boolean }) {
  const openItem = useOpenCalendarItem();
  const { formatDay, formatTime } = useFormatters();
  if (item.type === 'diary' || item.type === 'timeLog') return null;

  const date = getDatePart(item.startAt);
  const details = [
    showsDate && formatDay(date),
    item.isAllDay ? 'All day' : formatTime(getTimePart(item.startAt)),
    item.isDone && 'Done',
  ];

  const subtitle = details.filter(Boolean).join(' · ');
  return (
    <AnswerRow
      {...RECORD_ICONS[item.type]}
      title={item.title}
      subtitle={subtitle}
      onPress={() => openItem(item)}
    />
  );
}

export function AgendaAnswer({ range }: QueryOf<'agenda'>) {
  const { clock } = useAdapters();
  const today = useToday();
  const { formatDay } = useFormatters();
  const itemsQuery = useDatabaseQuery({
    key: ['agendaAnswer', range, today],
    topics: CALENDAR_TOPICS,
    read: (db) => listAgendaItems(db, range, toLocalDateTime(clock.getNow())),
  });
  const isSingleDay = countDaysBetween(range.from, range.to) === 1;
  const period = isSingleDay ? formatDay(range.from) : formatDateRange(range, today);

  return (
    <QueryView query={itemsQuery} isInline>
      {(items) =>
        items.length === 0 ? (
          <Text>{period}: nothing planned.</Text>
        ) : (
          <>
            <Text>
              {period}: <Text weight="bold">{formatCount(items.length, 'item')}</Text> planned.
            </Text>
            <AnswerRows items={items}>
              {(item) => <AgendaRow key={item.key} item={item} showsDate={!isSingleDay} />}
            </AnswerRows>
          </>
        )
      }
    </QueryView>
  );
}
