import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { GRID_TOP_PADDING } from './gridGeometry';
import { useCalendarStore, ZOOM_LEVELS } from '../calendarStore';
import type { ScrollViewport } from '../drag/useScrollViewport';

const { min: MIN_ZOOM, max: MAX_ZOOM } = ZOOM_LEVELS;

/** A pinch animates `hourHeight`, and stores the zoom when it ends. */
export function useGridZoom(baseHourHeight: number, { scrollY, scrollToY }: ScrollViewport) {
  const zoom = useCalendarStore((state) => state.zoom);
  const setZoom = useCalendarStore((state) => state.setZoom);
  const [isPinching, setIsPinching] = useState(false);
  const animatedZoom = useSharedValue(zoom);
  const hourHeight = useDerivedValue(() => baseHourHeight * animatedZoom.get());

  /** Keeps the time at `focalY` in the same position. */
  function applyZoom(nextZoom: number, focalY: number) {
    'worklet';
    const scale = nextZoom / animatedZoom.get();
    if (scale === 1) return;
    animatedZoom.set(nextZoom);
    const focalOffset = focalY - GRID_TOP_PADDING;
    scrollToY((scrollY.get() + focalOffset) * scale - focalOffset);
  }

  const applyStoredZoom = useEffectEvent(() => scheduleOnUI(applyZoom, zoom, GRID_TOP_PADDING));
  useEffect(() => applyStoredZoom(), [zoom]);

  const pinchGesture = Gesture.Pinch()
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches === 2) scheduleOnRN(setIsPinching, true);
    })
    .onChange(({ scaleChange, focalY }) => {
      applyZoom(clamp(animatedZoom.get() * scaleChange, MIN_ZOOM, MAX_ZOOM), focalY);
    })
    .onEnd(() => scheduleOnRN(setZoom, animatedZoom.get()))
    .onFinalize(() => scheduleOnRN(setIsPinching, false));

  return { hourHeight, pinchGesture, isPinching };
}
