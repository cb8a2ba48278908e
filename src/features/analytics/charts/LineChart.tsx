import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { G } from 'react-native-svg';
import { Area, Point, VictoryArea, VictoryScatter } from 'victory-native';

import type { AxisTick } from '@/domain/money/amountAxis';
import { useTheme } from '@/theme';

import { ChartFrame, useChartLayout } from './ChartFrame';
import { GuideLine } from './GuideLine';
import { ShapePath } from './ShapePath';

const PAN_THRESHOLD = 8;
const MARKER_RADIUS = 5;
const X_TICK_FRACTIONS = [0.1, 0.5, 0.9];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  /** The chart's text equivalent. A screen reader also steps through the points. */
  label: string;
  values: readonly number[];
  yTicks: readonly AxisTick[];
  getAxisLabel(index: number): string;
  selectedIndex: number;
  selectedText: string;
  onSelect(index: number): void;
};

/** A tap or a sideways drag selects the nearest point. */
export function LineChart({
  label,
  values,
  yTicks,
  getAxisLabel,
  selectedIndex,
  selectedText,
  onSelect,
}: Props) {
  const { colors, getTint } = useTheme();
  const lastIndex = values.length - 1;
  const layout = useChartLayout([-0.5, lastIndex + 0.5], yTicks);
  const { domain, padding } = layout.plotProps;
  // The default group clips the stroke where it touches the edge of the plot.
  const seriesProps = { ...layout.plotProps, groupComponent: <G /> };
  const [minY, maxY] = domain.y;
  const baseline = Math.min(maxY, Math.max(minY, 0));
  const points = useMemo(() => values.map((y, x) => ({ x, y, y0: baseline })), [values, baseline]);
  const tickIndexes = new Set(
    X_TICK_FRACTIONS.map((fraction) => Math.floor(fraction * values.length)),
  );
  const xTicks = [...tickIndexes].map((value) => ({ value, label: getAxisLabel(value) }));
  const selectedValue = values[selectedIndex] ?? 0;

  const selectIndex = (index: number) => onSelect(Math.min(lastIndex, Math.max(0, index)));
  const selectAtTouch = ({ x }: { x: number }) =>
    selectIndex(Math.floor((values.length * (x - padding.left)) / layout.plotWidth));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
      .onUpdate(selectAtTouch),
    Gesture.Tap().runOnJS(true).maxDistance(PAN_THRESHOLD).onStart(selectAtTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectedText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <ChartFrame layout={layout} xTicks={xTicks}>
          {points.length > 1 && (
            <VictoryArea
              dataComponent={<Area pathComponent={<ShapePath />} />}
              {...seriesProps}
              data={points}
              interpolation="monotoneX"
              style={{ data: { fill: getTint('accent'), stroke: colors.accent, strokeWidth: 2 } }}
            />
          )}
          {minY < 0 && maxY >= 0 && <GuideLine layout={layout} color="red" position={{ y: 0 }} />}
          <GuideLine layout={layout} color="outline" position={{ x: selectedIndex }} />
          <VictoryScatter
            dataComponent={<Point pathComponent={<ShapePath />} />}
            {...seriesProps}
            data={[{ x: selectedIndex, y: selectedValue }]}
            size={MARKER_RADIUS}
            style={{
              data: {
                fill: selectedValue < 0 ? colors.red : colors.accent,
                stroke: colors.card,
                strokeWidth: 2,
              },
            }}
          />
        </ChartFrame>
      </View>
    </GestureDetector>
  );
}
