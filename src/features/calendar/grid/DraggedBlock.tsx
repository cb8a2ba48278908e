import { useMemo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { MovableItem } from '@/domain/calendar/itemSchedule';
import { listIndexes } from '@/domain/collections';
import { fromMinuteOfDay, MINUTES_PER_DAY } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles, RADIUS, SPACING, TYPOGRAPHY, useTheme } from '@/theme';

import { BLOCK_RADIUS } from './BlockSurface';
import { GRID_METRICS, GRID_TOP_PADDING, type GridTarget, type GridView } from './gridGeometry';
import type { TimeGrid } from './useTimeGrid';
import { AnimatedLabel } from '../drag/AnimatedLabel';
import { getItemColor, GRID_FONT_SCALE } from '../items/itemAppearance';

type Props = {
  item: MovableItem;
  target: DerivedValue<GridTarget | null>;
  grid: TimeGrid;
  view: GridView;
};

function useTimeLabels(target: Props['target']) {
  const { formatTime } = useFormatters();
  // formatTime is not a worklet, so each minute of the day is formatted in advance.
  const labels = useMemo(
    () => listIndexes(MINUTES_PER_DAY).map((minute) => formatTime(fromMinuteOfDay(minute))),
    [formatTime],
  );
  function getLabel(minute: number | undefined): string {
    'worklet';
    return minute === undefined ? '' : (labels.at(minute % MINUTES_PER_DAY) ?? '');
  }

  const startLabel = useDerivedValue(() => getLabel(target.get()?.span?.startMin));
  const endLabel = useDerivedValue(() => getLabel(target.get()?.span?.endMin));
  const rangeLabel = useDerivedValue(() => `${startLabel.get()} – ${endLabel.get()}`);
  return { startLabel, endLabel, rangeLabel };
}

/** The block at the drop target, with its times beside it in the gutter. */
export function DraggedBlock({
  item,
  target,
  grid: { geometry, viewport, columnWidth },
  view,
}: Props) {
  const styles = useStyles();
  const color = getItemColor(item);
  const backgroundColor = useTheme().colors[color];
  const { gutterWidth, minBlockHeight, trailingPadding } = GRID_METRICS[view];
  const { startLabel, endLabel, rangeLabel } = useTimeLabels(target);
  const variant = useFormatters().uses24HourClock ? 'footnote' : 'micro';
  const gutterLabelProps = { variant, color, align: 'center' } as const;
  const hasDuration = item.type === 'task';

  const rowStyle = useAnimatedStyle(() => {
    const { hourHeight, scrollY } = geometry.get();
    const { startMin = 0, endMin = 0 } = target.get()?.span ?? {};
    return {
      opacity: target.get()?.span ? 1 : 0,
      height: Math.max(minBlockHeight, ((endMin - startMin) * hourHeight) / 60),
      transform: [{ translateY: GRID_TOP_PADDING + (startMin * hourHeight) / 60 - scrollY }],
    };
  });
  const columnStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (target.get()?.columnIndex ?? 0) * columnWidth }],
  }));
  const blockStyle = [
    styles.block,
    view === 'week' && styles.compactBlock,
    { width: columnWidth - trailingPadding, backgroundColor },
  ];

  return (
    <View style={[styles.viewport, { top: viewport.top }]}>
      <Animated.View style={[styles.row, rowStyle]}>
        <View style={[styles.gutter, { width: gutterWidth }]}>
          <AnimatedLabel testID="drag-start-time" text={startLabel} {...gutterLabelProps} />
          {hasDuration && (
            <AnimatedLabel testID="drag-end-time" text={endLabel} {...gutterLabelProps} />
          )}
        </View>
        <Animated.View style={[blockStyle, columnStyle]}>
          <View style={styles.text}>
            <Text
              variant={view === 'day' ? 'label' : 'micro'}
              color="onAccent"
              numberOfLines={view === 'day' ? 1 : 3}
              maxFontSizeMultiplier={GRID_FONT_SCALE}
            >
              {item.title}
            </Text>
            {hasDuration && view === 'day' && <AnimatedLabel text={rangeLabel} color="onAccent" />}
          </View>
          {hasDuration && <View style={styles.grip} />}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  viewport: { position: 'absolute', left: 0, right: 0, bottom: 0, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  // The negative margin centers each label on an edge of the block.
  gutter: {
    justifyContent: 'space-between',
    marginVertical: -TYPOGRAPHY.footnote.lineHeight / 2,
    backgroundColor: colors.background,
  },
  block: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: BLOCK_RADIUS,
    boxShadow: shadow,
  },
  compactBlock: { paddingHorizontal: SPACING.xxs },
  text: { flex: 1, overflow: 'hidden' },
  grip: {
    alignSelf: 'center',
    width: 28,
    height: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onAccent,
  },
}));
