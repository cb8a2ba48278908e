import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createAllDaySchedule, createTimedSchedule } from '@/domain/calendar/itemSchedule';
import { addDays, addMinutes, getWeekRange } from '@/domain/time/localTime';
import { useListBottomPadding } from '@/hooks/useBottomInset';
import { useSettings } from '@/hooks/useSettings';
import { createStyles } from '@/theme';

import { AllDayRow } from './AllDayRow';
import { DayStrip } from './DayStrip';
import { GridDragPreview } from './GridDragPreview';
import { findGridTarget, GRID_METRICS, GRID_TOP_PADDING, type GridView } from './gridGeometry';
import { GridPage } from './GridPage';
import { HourLines } from './HourLines';
import { toGridDrag, useTimeGrid } from './useTimeGrid';
import { useDateSelection } from '../calendarStore';
import type { DragSession } from '../drag/dragState';
import { DragSurface } from '../drag/DragSurface';
import { Pager, usePagerState } from '../Pager';
import { TaskTray } from '../TaskTray';

/** The day and week views: an all-day row above 24 scrolling hours, paged together. */
export function TimeGridView({ view, width }: { view: GridView; width: number }) {
  const styles = useStyles();
  const { weekStart } = useSettings();
  const paddingBottom = useListBottomPadding();
  const { gutterWidth } = GRID_METRICS[view];
  const selection = useDateSelection(view);
  const pager = usePagerState(selection, width - gutterWidth);
  const grid = useTimeGrid(view, width);
  const {
    hourHeight,
    scrollViewProps: { onLayout, ...scrollViewProps },
  } = grid;
  const heightStyle = useAnimatedStyle(() => ({ height: 24 * hourHeight.get() }));

  function getFirstDate(pageIndex: number) {
    const date = selection.getPageDate(pageIndex);
    return view === 'day' ? date : getWeekRange(date, weekStart).from;
  }

  function getDropSchedule(session: DragSession) {
    const target = findGridTarget(toGridDrag(session), grid.gridTouch.get(), grid.geometry.get());
    if (target === null) return null;
    const date = addDays(getFirstDate(selection.pageIndex), target.columnIndex);
    if (target.span === null) return createAllDaySchedule(date);
    const { startMin, endMin } = target.span;
    return createTimedSchedule(addMinutes(date, startMin), endMin - startMin);
  }

  return (
    <DragSurface
      touch={grid.touch}
      getDropSchedule={getDropSchedule}
      renderPreview={(session) => (
        <GridDragPreview
          session={session}
          grid={grid}
          view={view}
          width={width}
          onStep={selection.stepPage}
        />
      )}
    >
      <TaskTray hint="Hold a task, then drag it to a time" />
      {view === 'day' && <DayStrip width={width} />}
      <View
        onLayout={({ nativeEvent }) => grid.setAllDayHeight(nativeEvent.layout.height)}
        style={styles.allDayRow}
      >
        <AllDayRow view={view} pager={pager} getPageDate={selection.getPageDate} />
      </View>
      <View testID="time-grid" onLayout={onLayout} style={styles.viewport}>
        <GestureDetector gesture={grid.pinchGesture}>
          <View style={styles.viewport}>
            <Animated.ScrollView
              {...scrollViewProps}
              contentContainerStyle={{ paddingTop: GRID_TOP_PADDING, paddingBottom }}
            >
              <Animated.View style={[{ paddingLeft: gutterWidth }, heightStyle]}>
                <HourLines gutterWidth={gutterWidth} />
                <Pager
                  state={pager}
                  isFlexible
                  renderPage={(pageIndex) => (
                    <GridPage
                      view={view}
                      firstDate={getFirstDate(pageIndex)}
                      columnWidth={grid.columnWidth}
                      hourHeight={grid.restingHourHeight}
                    />
                  )}
                />
              </Animated.View>
            </Animated.ScrollView>
          </View>
        </GestureDetector>
      </View>
    </DragSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  allDayRow: { borderBottomWidth: 1, borderColor: colors.border },
  viewport: { flex: 1 },
}));
