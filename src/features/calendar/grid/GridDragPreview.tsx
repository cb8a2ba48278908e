import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { DraggedBlock } from './DraggedBlock';
import { findGridTarget, type GridView } from './gridGeometry';
import { toGridDrag, type TimeGrid } from './useTimeGrid';
import type { DragSession } from '../drag/dragState';
import { DropHighlight } from '../drag/DropHighlight';
import { PointerChip } from '../drag/PointerChip';
import { useAutoScroll, useEdgePaging, useSnapHaptics } from '../drag/useDragEffects';

type Props = {
  session: DragSession;
  grid: TimeGrid;
  view: GridView;
  width: number;
  onStep(direction: number): void;
};

/** A full-size block over the hours, and a chip at the pointer anywhere above them. */
export function GridDragPreview({ session, grid, view, width, onStep }: Props) {
  const { touch, gridTouch, geometry, viewport } = grid;
  const drag = toGridDrag(session);
  const target = useDerivedValue(() => findGridTarget(drag, gridTouch.get(), geometry.get()));
  useSnapHaptics(target);
  useAutoScroll(touch, viewport);
  useEdgePaging(touch, width, (direction) => {
    if (session.mode === 'move') onStep(direction);
  });

  const allDayFrame = useDerivedValue(() => {
    const { left, columnWidth, allDayTop, top } = geometry.get();
    const currentTarget = target.get();
    if (currentTarget === null || currentTarget.span !== null) return null;
    const x = left + currentTarget.columnIndex * columnWidth;
    return { x, y: allDayTop, width: columnWidth, height: top - allDayTop };
  });
  const chipStyle = useAnimatedStyle(() => ({ opacity: target.get()?.span ? 0 : 1 }));

  return (
    <>
      <DraggedBlock item={session.item} target={target} grid={grid} view={view} />
      <DropHighlight frame={allDayFrame} />
      <Animated.View style={chipStyle}>
        <PointerChip item={session.item} pointer={touch.pointer} surfaceWidth={width} />
      </Animated.View>
    </>
  );
}
