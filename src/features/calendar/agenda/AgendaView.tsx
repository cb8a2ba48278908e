import { useEffect, useState } from 'react';

import { addMonths, getMonthStart } from '@/domain/time/localTime';

import { AgendaList } from './AgendaList';
import { useDateSelection } from '../calendarStore';
import { Pager, usePagerState } from '../Pager';
import { TaskTray } from '../TaskTray';

const SCROLL_SETTLE_MS = 300;

/** Scrolling selects the date at the top, and a swipe goes to the start of an adjacent month. */
export function AgendaView({ width }: { width: number }) {
  const { selectedDate, selectDate } = useDateSelection('agenda');
  const [page, setPage] = useState({ index: 0, anchorDate: selectedDate });
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));

  // Debounced, because remounting the adjacent pages would stall a scroll.
  useEffect(() => {
    const timeout = setTimeout(() => setMonthStart(getMonthStart(selectedDate)), SCROLL_SETTLE_MS);
    return () => clearTimeout(timeout);
  }, [selectedDate]);

  function getAnchorDate(pageIndex: number) {
    if (pageIndex === page.index) return page.anchorDate;
    return addMonths(monthStart, pageIndex - page.index);
  }

  function selectPage(index: number) {
    const anchorDate = getAnchorDate(index);
    setPage({ index, anchorDate });
    setMonthStart(anchorDate);
    selectDate(anchorDate);
  }

  function renderPage(pageIndex: number) {
    const anchorDate = getAnchorDate(pageIndex);
    const onScrollToDate = pageIndex === page.index ? selectDate : undefined;
    return <AgendaList key={anchorDate} anchorDate={anchorDate} onScrollToDate={onScrollToDate} />;
  }

  const pager = usePagerState({ pageIndex: page.index, selectPage }, width);
  return (
    <>
      <TaskTray hint="Hold a task to move it" />
      <Pager state={pager} isFlexible renderPage={renderPage} />
    </>
  );
}
