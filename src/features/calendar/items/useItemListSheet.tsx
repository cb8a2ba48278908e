import { Sheet } from '@/components/sheets/Sheet';
import { RowGroup } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { getQueryRange } from '@/domain/calendar/calendarPages';
import { formatDate } from '@/domain/time/formatTime';
import type { LocalDate } from '@/domain/time/localTime';
import { useSettings } from '@/hooks/useSettings';
import { useShowSheet } from '@/stores/sheetStore';

import { ItemRow } from './ItemRow';
import { useItemActions } from './useItemActions';
import { useCalendarItems } from '../useCalendarItems';

type ItemListOptions = { title: string; date: LocalDate; isListed(item: CalendarItem): boolean };

function ItemListSheet({ title, date, isListed, onClose }: ItemListOptions & { onClose(): void }) {
  const actions = useItemActions(onClose);
  const query = useCalendarItems(getQueryRange('day', date, useSettings().weekStart));
  const items = query.data?.get(date)?.filter(isListed) ?? [];
  return (
    <Sheet title={title} message={formatDate(date, 'dddd D MMMM')}>
      <QueryView query={query} isInline>
        {() => (
          <RowGroup>
            {items.length === 0 && <Row title="Nothing left here" titleColor="textSecondary" />}
            {items.map((item) => (
              <ItemRow key={item.key} item={item} date={date} actions={actions} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}

/** Returns a function that lists some items of a date in a sheet, which follows their changes. */
export function useItemListSheet() {
  const showSheet = useShowSheet();
  return (options: ItemListOptions) =>
    showSheet((close) => <ItemListSheet {...options} onClose={close} />);
}
