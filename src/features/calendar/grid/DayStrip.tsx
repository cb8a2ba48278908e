import { WeekStrip } from '@/components/dates/WeekStrip';
import { getQueryRange } from '@/domain/calendar/calendarPages';
import type { LocalDate } from '@/domain/time/localTime';
import { useSettings } from '@/hooks/useSettings';

import { useDateSelection } from '../calendarStore';
import { ITEM_APPEARANCES, ITEM_TYPES } from '../items/itemAppearance';
import { Pager, usePagerState } from '../Pager';
import { useCalendarItems } from '../useCalendarItems';

const MAX_DOT_COUNT = 4;

function StripPage({ date, onSelect }: { date: LocalDate; onSelect(date: LocalDate): void }) {
  const itemsByDate = useCalendarItems(getQueryRange('week', date, useSettings().weekStart)).data;
  const getDotColors = (stripDate: LocalDate) =>
    ITEM_TYPES.filter((type) => itemsByDate?.get(stripDate)?.some((item) => item.type === type))
      .slice(0, MAX_DOT_COUNT)
      .map((type) => ITEM_APPEARANCES[type].color);
  return <WeekStrip selectedDate={date} onSelect={onSelect} getDotColors={getDotColors} />;
}

/** The day view's week strip, which pages by week. */
export function DayStrip({ width }: { width: number }) {
  const selection = useDateSelection('week');
  const pager = usePagerState(selection, width);
  return (
    <Pager
      state={pager}
      renderPage={(pageIndex) => (
        <StripPage date={selection.getPageDate(pageIndex)} onSelect={selection.selectDate} />
      )}
    />
  );
}
