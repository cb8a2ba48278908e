import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { ItemSchedule } from '@/domain/calendar/itemSchedule';
import { createEmitter } from '@/domain/emitter';
import { useAdapters } from '@/hooks/useServices';

import { createDragGesture, type DragOutcome } from './createDragGesture';
import { DragSurfaceContext, useDragStore, type DragSession, type DragTouch } from './dragState';
import { useItemActions } from '../items/useItemActions';
import { useItemEdits } from '../items/useItemEdits';
import { CALENDAR_ITEMS_KEY } from '../useCalendarItems';

type Props = {
  touch: DragTouch;
  /** Returns the schedule under the pointer, or null where a drop changes nothing. */
  getDropSchedule(session: DragSession): ItemSchedule | null;
  renderPreview(session: DragSession): ReactNode;
  children: ReactNode;
};

/** Owns the drag gesture, so that a drag continues after paging unmounts the dragged item. */
export function DragSurface({
  touch: { phase, origin, pointer },
  getDropSchedule,
  renderPreview,
  children,
}: Props) {
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  const { session, setSession } = useDragStore((state) => state);
  const { rescheduleItem } = useItemEdits();
  const { showItemMenu } = useItemActions();
  const [outcomes] = useState(() => createEmitter<DragOutcome>());

  async function finishDrag(outcome: DragOutcome) {
    const schedule = session && outcome === 'dropped' ? getDropSchedule(session) : null;
    if (session && schedule) {
      await rescheduleItem(session.item, schedule);
      // The preview stays until the item has been read at its new time.
      await queryClient.refetchQueries(
        { queryKey: [CALENDAR_ITEMS_KEY], type: 'active' },
        { cancelRefetch: false },
      );
    }
    setSession(null);
    phase.set('idle');
    if (session?.mode === 'move' && outcome === 'held') await showItemMenu(session.item);
  }

  // The emitter connects one stable gesture to the finishDrag of the latest render.
  useEffect(() => outcomes.subscribe(finishDrag));
  useEffect(() => () => setSession(null), [setSession]);

  const surface = useMemo(() => {
    const emitOutcome = (outcome: DragOutcome) => void outcomes.emit(outcome);
    return {
      gesture: createDragGesture({ phase, origin, pointer }, emitOutcome),
      startDrag(nextSession: DragSession) {
        if (phase.get() === 'released') return;
        haptics.playImpact();
        setSession(nextSession);
        phase.modify((currentPhase) => {
          'worklet';
          return currentPhase === 'pressed' ? 'lifted' : currentPhase;
        });
        scheduleOnUI(() => {
          'worklet';
          // The touch has ended already, or a screen reader sent the long press.
          if (phase.get() === 'idle') scheduleOnRN(emitOutcome, 'held');
        });
      },
    };
  }, [phase, origin, pointer, outcomes, haptics, setSession]);

  return (
    <DragSurfaceContext value={surface}>
      <GestureDetector gesture={surface.gesture}>
        <View style={styles.surface}>
          {children}
          {session && (
            <View testID="drag-preview" aria-hidden style={styles.previewLayer}>
              {renderPreview(session)}
            </View>
          )}
        </View>
      </GestureDetector>
    </DragSurfaceContext>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  previewLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
