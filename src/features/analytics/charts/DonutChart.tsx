import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { Slice, VictoryPie } from 'victory-native';

import { getChartColor } from '@/components/finance/getChartColor';
import { applyOpacity, SPACING, useTheme, type ColorName } from '@/theme';

import { findSliceIndex } from './findSliceIndex';
import { ShapePath } from './ShapePath';

const OUTER_RADIUS = 72;
const RING_WIDTH = 19;
const DIAMETER = 2 * OUTER_RADIUS;
const GAP_WIDTH = 2;
const DIMMED_OPACITY = 0.3;
// Smaller than the hole, so that the ring's touch target is wider than the ring.
const CENTER_TARGET_RADIUS = 28;

type Props = {
  label: string;
  /** Every `value` must be positive. Without slices, the ring is drawn empty. */
  slices: readonly { key: string; value: number; color: ColorName }[];
  selectedKey: string | undefined;
  /** A tap on the center passes undefined. */
  onSelect(key: string | undefined): void;
  /** Shown in the center. */
  children: ReactNode;
};

export function DonutChart({ label, slices, selectedKey, onSelect, children }: Props) {
  const { colors } = useTheme();
  const values = slices.map(({ value }) => value);
  const sliceColors = slices.map(({ key, color }) =>
    selectedKey === undefined || key === selectedKey
      ? colors[getChartColor(color)]
      : applyOpacity(colors[getChartColor(color)], DIMMED_OPACITY),
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SPACING.sm)
    .onStart(({ x, y }) => {
      const offset = { x: x - OUTER_RADIUS, y: y - OUTER_RADIUS };
      const isInCenter = Math.hypot(offset.x, offset.y) < CENTER_TARGET_RADIUS;
      onSelect(isInCenter ? undefined : slices[findSliceIndex(values, offset)]?.key);
    });

  return (
    <GestureDetector gesture={tap}>
      <View accessible role="img" aria-label={label} style={styles.chart}>
        <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
          {slices.length === 0 ? (
            <Circle
              cx={OUTER_RADIUS}
              cy={OUTER_RADIUS}
              r={OUTER_RADIUS - RING_WIDTH / 2}
              fill="none"
              stroke={colors.raised}
              strokeWidth={RING_WIDTH}
            />
          ) : (
            <VictoryPie
              dataComponent={<Slice pathComponent={<ShapePath />} />}
              standalone={false}
              width={DIAMETER}
              height={DIAMETER}
              padding={0}
              innerRadius={OUTER_RADIUS - RING_WIDTH}
              data={values.map((y, x) => ({ x, y }))}
              colorScale={sliceColors}
              labels={() => null}
              style={{ data: { stroke: colors.card, strokeWidth: GAP_WIDTH } }}
            />
          )}
        </Svg>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: RING_WIDTH + SPACING.sm,
  },
});
