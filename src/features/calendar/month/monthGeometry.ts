import { clamp } from 'react-native-reanimated';

import { SPACING } from '@/theme';

import type { Point } from '../drag/dragState';

export const MONTH_ROW_HEIGHT = 68;
export const MONTH_PADDING = SPACING.sm;

/** `top` is the scroll view's position in the DragSurface. */
export type MonthGeometry = { top: number; width: number; rowCount: number };

/** Returns the cell under `pointer` with its frame in the DragSurface, or null outside the grid. */
export function findMonthCell(
  pointer: Point,
  scrollY: number,
  { top, width, rowCount }: MonthGeometry,
) {
  'worklet';
  const rowIndex = Math.floor((pointer.y - top + scrollY) / MONTH_ROW_HEIGHT);
  if (pointer.y < top || rowIndex < 0 || rowIndex >= rowCount) return null;
  const columnWidth = (width - 2 * MONTH_PADDING) / 7;
  const columnIndex = clamp(Math.floor((pointer.x - MONTH_PADDING) / columnWidth), 0, 6);
  return {
    cellIndex: rowIndex * 7 + columnIndex,
    frame: {
      x: MONTH_PADDING + columnIndex * columnWidth,
      y: top - scrollY + rowIndex * MONTH_ROW_HEIGHT,
      width: columnWidth,
      height: MONTH_ROW_HEIGHT,
    },
  };
}
