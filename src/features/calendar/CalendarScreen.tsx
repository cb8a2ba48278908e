import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Fab } from '@/components/ui/Fab';
import { QueryView } from '@/components/ui/QueryView';
import { VStack } from '@/components/ui/Stack';
import { getQueryRange, type CalendarView } from '@/domain/calendar/calendarPages';
import { getAllDaySchedule } from '@/domain/planner/task';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';

import { AgendaView } from './agenda/AgendaView';
import { useCalendarStore, useCalendarView, useDateSelection } from './calendarStore';
import { CalendarToolbar } from './CalendarToolbar';
import { TimeGridView } from './grid/TimeGridView';
import { useZoomLevel } from './grid/useZoomLevel';
import { MonthView } from './month/MonthView';
import { TodayButton } from './TodayButton';
import { useCalendarItems } from './useCalendarItems';

function GridViewLoader({ view, width }: { view: Exclude<CalendarView, 'agenda'>; width: number }) {
  const { selectedDate } = useDateSelection(view);
  // Read before the items, so that the grid's first scroll position uses the stored zoom.
  useZoomLevel();
  const query = useCalendarItems(getQueryRange(view, selectedDate, useSettings().weekStart));
  return (
    <QueryView query={query}>
      {() =>
        view === 'month' ? <MonthView width={width} /> : <TimeGridView view={view} width={width} />
      }
    </QueryView>
  );
}

export function CalendarScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const view = useCalendarView();
  const { selectedDate, isTodayOnPage, jumpToDate } = useDateSelection(view);
  const jumpCount = useCalendarStore((state) => state.jumpCount);
  const selectView = useCalendarStore((state) => state.selectView);
  const defaultView = useSettings().defaultViews.calendar;
  useEffect(() => selectView(null), [defaultView, selectView]);

  const windowWidth = useWindowDimensions().width;
  const [layoutWidth, setLayoutWidth] = useState(0);
  const width = layoutWidth || windowWidth;
  const isTodayVisible = view === 'agenda' ? selectedDate === today : isTodayOnPage;
  const addTask = () =>
    navigation.navigate('TaskEdit', { initialValues: getAllDaySchedule(selectedDate) });

  return (
    <VStack isFlexible onLayout={({ nativeEvent }) => setLayoutWidth(nativeEvent.layout.width)}>
      <CalendarToolbar />
      {view === 'agenda' ? (
        <AgendaView key={jumpCount} width={width} />
      ) : (
        <GridViewLoader key={view} view={view} width={width} />
      )}
      {!isTodayVisible && (
        <TodayButton isTodayEarlier={today < selectedDate} onPress={() => jumpToDate(today)} />
      )}
      <Fab label="New task" onPress={addTask} />
    </VStack>
  );
}
