import { clamp } from 'react-native-reanimated';

import type { MinuteSpan } from '@/domain/calendar/calendarItem';
import { MINUTES_PER_DAY } from '@/domain/time/localTime';

import type { DragSession, Point } from '../drag/dragState';

export const GRID_TOP_PADDING = 14;
const SNAP_MIN = 15;

export type GridView = 'day' | 'week';

export const GRID_METRICS = {
  day: {
    columnCount: 1,
    gutterWidth: 52,
    hourHeight: 60,
    minBlockHeight: 30,
    trailingPadding: 10,
    minItemWidth: 84,
    overflowWidth: 36,
  },
  week: {
    columnCount: 7,
    gutterWidth: 48,
    hourHeight: 48,
    minBlockHeight: 24,
    trailingPadding: 1,
    minItemWidth: 25,
    overflowWidth: 18,
  },
} satisfies Record<GridView, object>;

/** Positions are relative to the DragSurface. */
export type GridGeometry = {
  allDayTop: number;
  top: number;
  bottom: number;
  left: number;
  columnWidth: number;
  columnCount: number;
  scrollY: number;
  hourHeight: number;
};

export type GridDrag = Pick<DragSession, 'mode' | 'startMin'> & {
  durationMin: number;
  canBeAllDay: boolean;
};

/** `originMinute` is the minute that was under `origin` when the touch began. */
type GridTouch = { pointer: Point; origin: Point; originMinute: number };

/** A null `span` is the all-day row. */
export type GridTarget = { columnIndex: number; span: MinuteSpan | null };

/** Percentages let a pinch resize every block by animating one height. */
export function toDayPercentage(minuteCount: number): `${number}%` {
  return `${(minuteCount / MINUTES_PER_DAY) * 100}%`;
}

export function getMinuteAtY(y: number, { top, scrollY, hourHeight }: GridGeometry): number {
  'worklet';
  return ((y - top + scrollY - GRID_TOP_PADDING) * 60) / hourHeight;
}

function getColumnIndexAtX(x: number, { left, columnWidth, columnCount }: GridGeometry): number {
  'worklet';
  return clamp(Math.floor((x - left) / columnWidth), 0, columnCount - 1);
}

function snapMinute(minute: number): number {
  'worklet';
  return Math.round(minute / SNAP_MIN) * SNAP_MIN;
}

/** A time between two snap points is kept until the pointer moves half a step. */
function shiftMinute(minute: number, deltaMin: number): number {
  'worklet';
  return Math.abs(deltaMin) < SNAP_MIN / 2 ? minute : snapMinute(minute + deltaMin);
}

/** Returns null above the all-day row, where a drop cancels the drag. */
export function findGridTarget(
  { mode, startMin, durationMin, canBeAllDay }: GridDrag,
  { pointer, origin, originMinute }: GridTouch,
  geometry: GridGeometry,
): GridTarget | null {
  'worklet';
  const pointerMinute = getMinuteAtY(clamp(pointer.y, geometry.top, geometry.bottom), geometry);
  const deltaMin = pointerMinute - originMinute;

  if (mode === 'resize' && startMin !== null) {
    const maxEndMin = Math.min(startMin, 0) + MINUTES_PER_DAY;
    const endMin = clamp(
      shiftMinute(startMin + durationMin, deltaMin),
      startMin + SNAP_MIN,
      maxEndMin,
    );
    return { columnIndex: getColumnIndexAtX(origin.x, geometry), span: { startMin, endMin } };
  }

  if (pointer.y < geometry.allDayTop) return null;
  const columnIndex = getColumnIndexAtX(pointer.x, geometry);
  if (pointer.y < geometry.top && canBeAllDay) return { columnIndex, span: null };

  // The part of an item after midnight has a negative start, which must stay possible.
  const minStartMin = startMin !== null && startMin < 0 ? -MINUTES_PER_DAY : 0;
  const snappedMin =
    startMin === null ? snapMinute(pointerMinute) : shiftMinute(startMin, deltaMin);
  const targetMin = clamp(snappedMin, minStartMin, MINUTES_PER_DAY - SNAP_MIN);
  return { columnIndex, span: { startMin: targetMin, endMin: targetMin + durationMin } };
}
