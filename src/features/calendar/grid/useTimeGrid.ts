import { useState } from 'react';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { getTimedDurationMin } from '@/domain/calendar/itemSchedule';
import { useAdapters } from '@/hooks/useServices';

import {
  getMinuteAtY,
  GRID_METRICS,
  type GridDrag,
  type GridGeometry,
  type GridView,
} from './gridGeometry';
import { useGridZoom } from './useGridZoom';
import { useZoomLevel } from './useZoomLevel';
import { useDragTouch, type DragSession } from '../drag/dragState';
import { useScrollViewport } from '../drag/useScrollViewport';

const INITIAL_PAST_HOUR_COUNT = 2;

/** Returns the part of a session that worklets need, without the item's record. */
export function toGridDrag({ item, mode, startMin }: DragSession): GridDrag {
  return {
    mode,
    startMin,
    durationMin: getTimedDurationMin(item),
    canBeAllDay: item.type === 'task',
  };
}

/** The scroll position, zoom and touch of a time grid, as values that worklets can read. */
export function useTimeGrid(view: GridView, width: number) {
  const { columnCount, gutterWidth, hourHeight: baseHourHeight } = GRID_METRICS[view];
  const columnWidth = (width - gutterWidth) / columnCount;
  const restingHourHeight = baseHourHeight * useZoomLevel().zoom;
  const initialHour = Math.max(
    0,
    useAdapters().clock.getNow().getHours() - INITIAL_PAST_HOUR_COUNT,
  );
  const { viewport, scrollViewProps } = useScrollViewport(initialHour * restingHourHeight);
  const { hourHeight, pinchGesture, isPinching } = useGridZoom(baseHourHeight, viewport);
  const [allDayHeight, setAllDayHeight] = useState(0);

  const { top, bottom, scrollY } = viewport;
  const geometry = useDerivedValue<GridGeometry>(() => ({
    allDayTop: top - allDayHeight,
    top,
    bottom,
    left: gutterWidth,
    columnWidth,
    columnCount,
    scrollY: scrollY.get(),
    hourHeight: hourHeight.get(),
  }));

  const touch = useDragTouch();
  const { origin, pointer } = touch;
  const originMinute = useSharedValue(0);
  useAnimatedReaction(
    () => origin.get(),
    (point, previousPoint) => {
      if (point !== previousPoint) originMinute.set(getMinuteAtY(point.y, geometry.get()));
    },
  );

  const gridTouch = useDerivedValue(() => ({
    pointer: pointer.get(),
    origin: origin.get(),
    originMinute: originMinute.get(),
  }));

  return {
    touch,
    viewport,
    geometry,
    gridTouch,
    columnWidth,
    hourHeight,
    restingHourHeight,
    pinchGesture,
    setAllDayHeight,
    scrollViewProps: {
      ...scrollViewProps,
      scrollEnabled: scrollViewProps.scrollEnabled && !isPinching,
    },
  };
}

export type TimeGrid = ReturnType<typeof useTimeGrid>;
