import { View } from 'react-native';
import Animated, { useDerivedValue } from 'react-native-reanimated';

import { WeekdayLabels } from '@/components/dates/WeekdayLabels';
import { moveScheduleToDate, type MovableItem } from '@/domain/calendar/itemSchedule';
import { addDays, countDaysBetween, getMonthGridRange } from '@/domain/time/localTime';
import { useListBottomPadding } from '@/hooks/useBottomInset';
import { useSettings } from '@/hooks/useSettings';
import { SPACING } from '@/theme';

import { findMonthCell, MONTH_PADDING, type MonthGeometry } from './monthGeometry';
import { MonthPage } from './MonthPage';
import { useDateSelection } from '../calendarStore';
import { useDragTouch, type DragSession, type DragTouch } from '../drag/dragState';
import { DragSurface } from '../drag/DragSurface';
import { DropHighlight } from '../drag/DropHighlight';
import { PointerChip } from '../drag/PointerChip';
import { useAutoScroll, useEdgePaging, useSnapHaptics } from '../drag/useDragEffects';
import { useScrollViewport, type ScrollViewport } from '../drag/useScrollViewport';
import { Pager, usePagerState } from '../Pager';
import { TaskTray } from '../TaskTray';

type PreviewProps = {
  item: MovableItem;
  touch: DragTouch;
  viewport: ScrollViewport;
  geometry: MonthGeometry;
  onStep(direction: number): void;
};

function MonthDragPreview({ item, touch, viewport, geometry, onStep }: PreviewProps) {
  const { pointer } = touch;
  const { scrollY } = viewport;
  const cell = useDerivedValue(() => findMonthCell(pointer.get(), scrollY.get(), geometry));
  const frame = useDerivedValue(() => cell.get()?.frame ?? null);
  useSnapHaptics(useDerivedValue(() => cell.get()?.cellIndex ?? null));
  useAutoScroll(touch, viewport);
  useEdgePaging(touch, geometry.width, onStep);
  return (
    <>
      <DropHighlight frame={frame} />
      <PointerChip item={item} pointer={pointer} surfaceWidth={geometry.width} />
    </>
  );
}

export function MonthView({ width }: { width: number }) {
  const paddingBottom = useListBottomPadding();
  const selection = useDateSelection('month');
  const pager = usePagerState(selection, width);
  const touch = useDragTouch();
  const { viewport, scrollViewProps } = useScrollViewport();
  const { from, to } = getMonthGridRange(selection.selectedDate, useSettings().weekStart);
  const geometry = { top: viewport.top, width, rowCount: countDaysBetween(from, to) / 7 };

  function getDropSchedule({ item, startMin }: DragSession) {
    const cell = findMonthCell(touch.pointer.get(), viewport.scrollY.get(), geometry);
    // An item that is dragged by its part after midnight starts on the day before the cell.
    const dayOffset = startMin !== null && startMin < 0 ? -1 : 0;
    return cell && moveScheduleToDate(item, addDays(from, cell.cellIndex + dayOffset));
  }

  return (
    <DragSurface
      touch={touch}
      getDropSchedule={getDropSchedule}
      renderPreview={({ item }) => (
        <MonthDragPreview
          item={item}
          touch={touch}
          viewport={viewport}
          geometry={geometry}
          onStep={selection.stepPage}
        />
      )}
    >
      <TaskTray hint="Hold a task, then drag it to a date" />
      <View style={{ paddingHorizontal: MONTH_PADDING, paddingBottom: SPACING.xs }}>
        <WeekdayLabels />
      </View>
      <Animated.ScrollView {...scrollViewProps} contentContainerStyle={{ paddingBottom }}>
        <Pager
          state={pager}
          renderPage={(pageIndex) => (
            <MonthPage
              selectedDate={selection.getPageDate(pageIndex)}
              onSelect={selection.selectDate}
            />
          )}
        />
      </Animated.ScrollView>
    </DragSurface>
  );
}
