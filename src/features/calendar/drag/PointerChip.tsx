import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { MovableItem } from '@/domain/calendar/itemSchedule';
import { createStyles, RADIUS, SPACING, useTheme } from '@/theme';

import type { DragTouch } from './dragState';
import { getItemColor } from '../items/itemAppearance';

const CHIP_WIDTH = 132;
/** Keeps the chip clear of the finger. */
const POINTER_OFFSET = 64;

type Props = { item: MovableItem; pointer: DragTouch['pointer']; surfaceWidth: number };

/** The dragged item's title, which follows the pointer. */
export function PointerChip({ item, pointer, surfaceWidth }: Props) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[getItemColor(item)];
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(pointer.get().x - CHIP_WIDTH / 2, 0, surfaceWidth - CHIP_WIDTH) },
      { translateY: Math.max(0, pointer.get().y - POINTER_OFFSET) },
    ],
  }));
  return (
    <Animated.View style={[styles.chip, { backgroundColor }, positionStyle]}>
      <Text variant="label" color="onAccent" align="center" numberOfLines={1}>
        {item.title}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ shadow }) => ({
  chip: {
    position: 'absolute',
    width: CHIP_WIDTH,
    padding: SPACING.sm,
    borderRadius: RADIUS.small,
    boxShadow: shadow,
  },
}));
