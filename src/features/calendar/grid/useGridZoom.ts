import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { DURATION_MS } from '@/theme';

import { GRID_TOP_PADDING } from './gridGeometry';
import { useZoomLevel, ZOOM_LEVELS } from './useZoomLevel';
import type { ScrollViewport } from '../drag/useScrollViewport';

const { min: MIN_ZOOM, max: MAX_ZOOM } = ZOOM_LEVELS;
const ZOOM_ANIMATION = { duration: DURATION_MS.long };

/** A pinch animates `hourHeight`, and stores the zoom when it ends. */
export function useGridZoom(baseHourHeight: number, { scrollY, scrollToY }: ScrollViewport) {
  const { zoom, setZoom } = useZoomLevel();
  const [isPinching, setIsPinching] = useState(false);
  const animatedZoom = useSharedValue(zoom);
  const hourHeight = useDerivedValue(() => baseHourHeight * animatedZoom.get());

  // The time that keeps its position while the zoom changes.
  const focus = useSharedValue({ y: 0, hour: 0 });

  function setFocus(y: number) {
    'worklet';
    focus.set({ y, hour: (scrollY.get() + y - GRID_TOP_PADDING) / hourHeight.get() });
  }

  useAnimatedReaction(
    () => hourHeight.get(),
    (height, previousHeight) => {
      if (previousHeight === null || height === previousHeight) return;
      scrollToY(GRID_TOP_PADDING + focus.get().hour * height - focus.get().y);
    },
  );

  const applyStoredZoom = useEffectEvent(() =>
    scheduleOnUI(() => {
      'worklet';
      if (zoom === animatedZoom.get()) return;
      setFocus(GRID_TOP_PADDING);
      animatedZoom.set(withTiming(zoom, ZOOM_ANIMATION));
    }),
  );
  useEffect(() => applyStoredZoom(), [zoom]);

  const pinchGesture = Gesture.Pinch()
    .onTouchesDown(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      setFocus((first.y + second.y) / 2);
      scheduleOnRN(setIsPinching, true);
    })
    .onChange(({ scaleChange }) => {
      animatedZoom.set(clamp(animatedZoom.get() * scaleChange, MIN_ZOOM, MAX_ZOOM));
    })
    .onEnd(() => scheduleOnRN(setZoom, animatedZoom.get()))
    .onFinalize(() => scheduleOnRN(setIsPinching, false));

  return { hourHeight, pinchGesture, isPinching };
}
