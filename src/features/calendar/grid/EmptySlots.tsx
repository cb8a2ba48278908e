import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { DEFAULT_TASK_DURATION_MIN } from '@/domain/planner/task';
import { formatDate } from '@/domain/time/formatTime';
import { addMinutes, type LocalDate } from '@/domain/time/localTime';
import { createStyles, RADIUS } from '@/theme';

import { toDayPercentage } from './gridGeometry';

const SLOT_MIN = DEFAULT_TASK_DURATION_MIN;
/** Used when a screen reader presses without a touch position. */
const DEFAULT_START_MIN = 9 * 60;

/** The background of a day's column. A tap starts a task in the half hour that it hits. */
export function EmptySlots({ date, hourHeight }: { date: LocalDate; hourHeight: number }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [startMin, setStartMin] = useState(DEFAULT_START_MIN);

  function selectSlot({ nativeEvent }: GestureResponderEvent) {
    const minute = (nativeEvent.locationY * 60) / hourHeight;
    if (minute >= 0) setStartMin(Math.floor(minute / SLOT_MIN) * SLOT_MIN);
  }

  return (
    <Pressable
      role="button"
      aria-label={`Add a task on ${formatDate(date, 'dddd D MMMM')}`}
      onPressIn={selectSlot}
      onPress={() =>
        navigation.navigate('TaskEdit', { initialValues: { dueAt: addMinutes(date, startMin) } })
      }
      style={StyleSheet.absoluteFill}
    >
      {({ pressed }) =>
        pressed && <View style={[styles.slot, { top: toDayPercentage(startMin) }]} />
      }
    </Pressable>
  );
}

const useStyles = createStyles(({ getTint }) => ({
  slot: {
    position: 'absolute',
    width: '100%',
    height: toDayPercentage(SLOT_MIN),
    borderRadius: RADIUS.small,
    backgroundColor: getTint('accent'),
    pointerEvents: 'none',
  },
}));
