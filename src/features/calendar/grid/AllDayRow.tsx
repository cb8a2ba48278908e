import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { WeekStrip } from '@/components/dates/WeekStrip';
import { IconButton } from '@/components/ui/IconButton';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getQueryRange } from '@/domain/calendar/calendarPages';
import { listDates, type LocalDate } from '@/domain/time/localTime';
import { useSettings } from '@/hooks/useSettings';
import { SPACING } from '@/theme';

import { AllDayCell } from './AllDayCell';
import { GRID_METRICS, type GridView } from './gridGeometry';
import { useCalendarStore, useDateSelection } from '../calendarStore';
import { GRID_FONT_SCALE } from '../items/itemAppearance';
import { useItemActions } from '../items/useItemActions';
import { Pager, type PagerState } from '../Pager';
import { useCalendarItems } from '../useCalendarItems';

const MAX_EXPANDED_HEIGHT = 180;
const COLLAPSED_SLOT_COUNTS = { day: 3, week: 2 };

function WeekHeader({ date }: { date: LocalDate }) {
  const { selectDate } = useDateSelection('week');
  const selectView = useCalendarStore((state) => state.selectView);
  function openDay(dayDate: LocalDate) {
    selectDate(dayDate);
    selectView('day');
  }
  return <WeekStrip selectedDate={date} onSelect={openDay} getDotColors={() => []} />;
}

type PageProps = {
  view: GridView;
  date: LocalDate;
  slotCount: number;
  setIsExpanded(isExpanded: boolean): void;
};

const AllDayPage = memo(function AllDayPage({ view, date, slotCount, setIsExpanded }: PageProps) {
  const actions = useItemActions();
  const range = getQueryRange(view, date, useSettings().weekStart);
  const itemsByDate = useCalendarItems(range).data;
  const dates = view === 'day' ? [date] : listDates(range);
  const isEmpty = itemsByDate !== undefined && !dates.some((cellDate) => itemsByDate.has(cellDate));

  return (
    <>
      {view === 'week' && <WeekHeader date={date} />}
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.cells}
      >
        {isEmpty ? (
          <Text variant="footnote" color="textSecondary" style={styles.hint}>
            Nothing planned. Tap a time to add a task.
          </Text>
        ) : (
          dates.map((cellDate) => (
            <AllDayCell
              key={cellDate}
              date={cellDate}
              items={itemsByDate?.get(cellDate) ?? []}
              slotCount={slotCount}
              isCompact={view === 'week'}
              actions={actions}
              onExpand={() => setIsExpanded(true)}
            />
          ))
        )}
      </ScrollView>
    </>
  );
});

type Props = { view: GridView; pager: PagerState; getPageDate(pageIndex: number): LocalDate };

export function AllDayRow({ view, pager, getPageDate }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const slotCount = isExpanded ? Infinity : COLLAPSED_SLOT_COUNTS[view];
  return (
    <HStack align="stretch">
      <VStack
        align="center"
        justify={view === 'day' ? 'center' : 'flex-end'}
        style={{ width: GRID_METRICS[view].gutterWidth }}
      >
        {view === 'day' && (
          <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={GRID_FONT_SCALE}>
            All day
          </Text>
        )}
        {isExpanded && (
          <IconButton
            icon={ChevronUp}
            size={18}
            label="Show fewer all-day items"
            onPress={() => setIsExpanded(false)}
          />
        )}
      </VStack>
      <Pager
        state={pager}
        isFlexible
        renderPage={(pageIndex) => (
          <AllDayPage
            view={view}
            date={getPageDate(pageIndex)}
            slotCount={slotCount}
            setIsExpanded={setIsExpanded}
          />
        )}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  scrollView: { maxHeight: MAX_EXPANDED_HEIGHT },
  cells: { minHeight: 42, flexDirection: 'row' },
  hint: { alignSelf: 'center', paddingHorizontal: SPACING.sm },
});
