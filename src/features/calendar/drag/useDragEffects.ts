import {
  clamp,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAdapters } from '@/hooks/useServices';

import type { DragTouch } from './dragState';
import type { ScrollViewport } from './useScrollViewport';

const SCROLL_ZONE_HEIGHT = 44;
const SCROLL_DELAY_MS = 250;
const MAX_SCROLL_POINTS_PER_MS = 0.6;
const PAGING_ZONE_WIDTH = 16;
const PAGING_DELAY_MS = 800;
/** Limits the effect of a stalled frame. */
const MAX_FRAME_MS = 50;

/** Calls the `onFrame` worklet on each frame while the touch moves an item. */
function useMovingFrames({ phase }: DragTouch, onFrame: (elapsedMs: number) => void): void {
  useFrameCallback(({ timeSincePreviousFrame }) => {
    if (phase.get() === 'moving') onFrame(Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS));
  });
}

/** Scrolls while the pointer rests near the top or bottom, faster the closer it is to the edge. */
export function useAutoScroll(touch: DragTouch, viewport: ScrollViewport): void {
  const { origin, pointer } = touch;
  const { top, bottom, height, scrollY, contentHeight, scrollToY } = viewport;
  const dwellMs = useSharedValue(0);

  useMovingFrames(touch, (elapsedMs) => {
    'worklet';
    const { y } = pointer.get();
    const originY = origin.get().y;
    // A drag that starts inside a zone scrolls only when it moves towards that edge.
    const canScrollUp = y >= top && (y < originY || originY < top);
    const topDepth = canScrollUp ? Math.max(0, top + SCROLL_ZONE_HEIGHT - y) : 0;
    const bottomDepth = y > originY ? Math.max(0, y - bottom + SCROLL_ZONE_HEIGHT) : 0;
    const speedFraction = clamp((bottomDepth - topDepth) / SCROLL_ZONE_HEIGHT, -1, 1);
    dwellMs.set(speedFraction === 0 ? 0 : dwellMs.get() + elapsedMs);
    if (dwellMs.get() < SCROLL_DELAY_MS) return;
    const distance = speedFraction * MAX_SCROLL_POINTS_PER_MS * elapsedMs;
    scrollToY(Math.min(scrollY.get() + distance, contentHeight.get() - height));
  });
}

/** Calls `onStep` repeatedly while the pointer rests at the left (-1) or right (1) edge. */
export function useEdgePaging(
  touch: DragTouch,
  width: number,
  onStep: (direction: number) => void,
): void {
  const { pointer } = touch;
  const dwellMs = useSharedValue(0);

  useMovingFrames(touch, (elapsedMs) => {
    'worklet';
    const { x } = pointer.get();
    const direction = Number(x > width - PAGING_ZONE_WIDTH) - Number(x < PAGING_ZONE_WIDTH);
    dwellMs.set(direction === 0 ? 0 : dwellMs.get() + elapsedMs);
    if (dwellMs.get() < PAGING_DELAY_MS) return;
    dwellMs.set(0);
    scheduleOnRN(onStep, direction);
  });
}

/** Plays a tick whenever the drop target changes. */
export function useSnapHaptics<Target>(target: DerivedValue<Target>): void {
  const { haptics } = useAdapters();
  const playTick = () => haptics.playSelection();
  useAnimatedReaction(
    () => JSON.stringify(target.get()),
    (targetKey, previousKey) => {
      if (previousKey !== null && targetKey !== previousKey) scheduleOnRN(playTick);
    },
  );
}
