import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { DragTouch } from './dragState';

const MOVE_SLOP = 6;

/** `held` is a release without movement. */
export type DragOutcome = 'dropped' | 'held' | 'cancelled';

/** Tracks every touch, and takes it from scroll views and buttons only once it is lifted. */
export function createDragGesture(
  { phase, origin, pointer }: DragTouch,
  onFinish: (outcome: DragOutcome) => void,
) {
  function endTouch(isCancelled: boolean) {
    'worklet';
    const endedPhase = phase.get();
    if (endedPhase === 'pressed') phase.set('idle');
    if (endedPhase !== 'lifted' && endedPhase !== 'moving') return;
    phase.set('released');
    const outcome = endedPhase === 'moving' ? 'dropped' : 'held';
    scheduleOnRN(onFinish, isCancelled ? 'cancelled' : outcome);
  }

  return Gesture.Pan()
    .manualActivation(true)
    .onTouchesDown(({ numberOfTouches, changedTouches }) => {
      const touch = changedTouches[0];
      if (numberOfTouches > 1) return endTouch(true);
      if (!touch || phase.get() === 'released') return;
      origin.set({ x: touch.x, y: touch.y });
      pointer.set(origin.get());
      phase.set('pressed');
    })
    .onTouchesMove(({ changedTouches }, stateManager) => {
      const touch = changedTouches[0];
      if (!touch || (phase.get() !== 'lifted' && phase.get() !== 'moving')) return;
      pointer.set({ x: touch.x, y: touch.y });
      if (phase.get() === 'moving') return;
      stateManager.activate();
      const distance = Math.hypot(touch.x - origin.get().x, touch.y - origin.get().y);
      if (distance > MOVE_SLOP) phase.set('moving');
    })
    .onTouchesUp(() => endTouch(false))
    .onFinalize((_event, isCompleted) => endTouch(!isCompleted));
}
