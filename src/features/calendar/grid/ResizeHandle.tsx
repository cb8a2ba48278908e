import { useContext } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

import { DragSurfaceContext } from '../drag/dragState';

/** Below the slop of the scroll view, so that a drag on the handle does not scroll. */
const RESIZE_SLOP = 3;

type Props = { item: CalendarItem<'task'>; startMin: number; onPress(): void };

/** Starts a resize, which the DragSurface then tracks. Screen readers use "Move to…" instead. */
export function ResizeHandle({ item, startMin, onPress }: Props) {
  const styles = useStyles();
  const surface = useContext(DragSurfaceContext);
  if (surface === null) throw new Error('ResizeHandle must be rendered inside a DragSurface');

  const startResize = () => surface.startDrag({ item, mode: 'resize', startMin });
  const gesture = Gesture.Pan()
    .activeOffsetY([-RESIZE_SLOP, RESIZE_SLOP])
    .simultaneousWithExternalGesture(surface.gesture)
    .onStart(() => scheduleOnRN(startResize));

  return (
    <GestureDetector gesture={gesture}>
      <Pressable
        testID="resize-handle"
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '70%',
    maxWidth: SIZES.touchTarget,
    height: '35%',
    maxHeight: 20,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingBottom: SPACING.xxs,
  },
  grip: {
    width: '60%',
    height: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.indigo,
    opacity: 0.5,
  },
}));
