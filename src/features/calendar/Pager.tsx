import { useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { DURATION_MS } from '@/theme';

import { DragSurfaceContext, useIsDragging } from './drag/dragState';

const SWIPE_SLOP = 14;
/** A released page is projected along its velocity for this long to choose where it settles. */
const FLING_PROJECTION_SEC = 0.25;
const SETTLE_ANIMATION = { duration: DURATION_MS.long, easing: Easing.out(Easing.cubic) };

type Paging = { pageIndex: number; selectPage(pageIndex: number): void };

/** `position` is a fractional page index. */
export type PagerState = Paging & { position: SharedValue<number>; pageWidth: number };

/** Only `pageIndex` and its neighbors are mounted, so any other position would be blank. */
function clampToMountedPages(position: number, pageIndex: number): number {
  'worklet';
  return clamp(position, pageIndex - 1, pageIndex + 1);
}

/** Pagers that share the returned state move together. */
export function usePagerState({ pageIndex, selectPage }: Paging, pageWidth: number): PagerState {
  const position = useSharedValue(pageIndex);
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      position.set(clampToMountedPages(position.get(), pageIndex));
      position.set(withTiming(pageIndex, SETTLE_ANIMATION));
    });
  }, [pageIndex, position]);
  return { pageIndex, selectPage, position, pageWidth };
}

type PageProps = { state: PagerState; index: number; children: ReactNode };

function Page({ state: { position, pageIndex, pageWidth }, index, children }: PageProps) {
  const offsetStyle = useAnimatedStyle(() => {
    const pageOffset = index - clampToMountedPages(position.get(), pageIndex);
    return { transform: [{ translateX: pageOffset * pageWidth }] };
  });
  const isCurrent = index === pageIndex;
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[isCurrent ? styles.currentPage : styles.adjacentPage, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

type Props = {
  state: PagerState;
  /** Fills its parent. By default it has the height of the current page. */
  isFlexible?: boolean;
  renderPage(pageIndex: number): ReactNode;
};

/** An endless horizontal pager. Pages keep their index as a key, so a swipe mounts only one. */
export function Pager({ state, isFlexible = false, renderPage }: Props) {
  const { position, pageIndex, pageWidth, selectPage } = state;
  const isDragging = useIsDragging();
  const dragSurface = useContext(DragSurfaceContext);
  const swipeGesture = Gesture.Pan()
    .enabled(!isDragging)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onChange(({ changeX }) => {
      position.set(clampToMountedPages(position.get() - changeX / pageWidth, pageIndex));
    })
    .onEnd(({ velocityX }, isCompleted) => {
      const projection = position.get() - (velocityX * FLING_PROJECTION_SEC) / pageWidth;
      const targetIndex = isCompleted
        ? clampToMountedPages(Math.round(projection), pageIndex)
        : pageIndex;
      position.set(withTiming(targetIndex, SETTLE_ANIMATION));
      if (targetIndex !== pageIndex) scheduleOnRN(selectPage, targetIndex);
    });
  // `enabled` applies a frame after a lift. A swipe that activates earlier must not cancel the drag.
  if (dragSurface) swipeGesture.simultaneousWithExternalGesture(dragSurface.gesture);

  return (
    <GestureDetector gesture={swipeGesture}>
      <View testID="pager" style={[styles.pager, isFlexible && styles.flexible]}>
        {[pageIndex - 1, pageIndex, pageIndex + 1].map((index) => (
          <Page key={index} state={state} index={index}>
            {renderPage(index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
  flexible: { flex: 1 },
  currentPage: { flexGrow: 1, flexShrink: 1 },
  adjacentPage: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
