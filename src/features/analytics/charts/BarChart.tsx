import { StyleSheet, View } from 'react-native';
import { Bar, VictoryBar } from 'victory-native';

import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { groupBy } from '@/domain/collections';
import type { AxisTick } from '@/domain/money/amountAxis';
import { RADIUS, SPACING, useTheme, type ColorName } from '@/theme';

import { ChartFrame, LABEL_CHARACTER_WIDTH, useChartLayout } from './ChartFrame';
import { GuideLine } from './GuideLine';
import { ShapePath } from './ShapePath';

const MAX_GROUP_WIDTH = 32;
const GROUP_WIDTH_FRACTION = 0.72;
const BAR_WIDTH_FRACTION = 0.84;
const MAX_CORNER_RADIUS = 4;

type BarGroup = {
  axisLabel: string;
  /** The group's text equivalent. */
  accessibilityLabel: string;
  bars: { value: number; color: ColorName }[];
};

type Props = {
  label: string;
  groups: readonly BarGroup[];
  yTicks: readonly AxisTick[];
  /** Draws a dashed line at this value. */
  limit?: number;
  selectedIndex: number;
  onSelect(index: number): void;
};

/** Omits labels at a regular interval where they would overlap. */
function listGroupTicks(groups: readonly BarGroup[], columnWidth: number): AxisTick[] {
  const labelWidth =
    LABEL_CHARACTER_WIDTH * Math.max(...groups.map(({ axisLabel }) => axisLabel.length));
  const interval = Math.ceil((labelWidth + SPACING.xs) / columnWidth);
  return groups
    .map(({ axisLabel }, index) => ({ value: index, label: axisLabel }))
    .filter(({ value }) => value % interval === 0);
}

export function BarChart({ label, groups, yTicks, limit, selectedIndex, onSelect }: Props) {
  const { colors } = useTheme();
  const layout = useChartLayout([-0.5, groups.length - 0.5], yTicks);
  const { plotProps, plotWidth } = layout;
  const { left } = plotProps.padding;
  const columnWidth = plotWidth / groups.length;
  const barsPerGroup = groups[0]?.bars.length ?? 1;
  const barSpacing = Math.min(MAX_GROUP_WIDTH, GROUP_WIDTH_FRACTION * columnWidth) / barsPerGroup;
  const barWidth = BAR_WIDTH_FRACTION * barSpacing;
  const points = groups
    .flatMap(({ bars }, groupIndex) =>
      bars.map(({ value, color }, barIndex) => ({
        x: groupIndex + ((barIndex - (barsPerGroup - 1) / 2) * barSpacing) / columnWidth,
        y: value,
        color,
      })),
    )
    .filter(({ y }) => y !== 0);
  const highlightStyle = {
    left: left + selectedIndex * columnWidth,
    width: columnWidth,
    backgroundColor: colors.raised,
  };

  return (
    <View>
      {groups.length > 1 && <View style={[styles.overlay, styles.highlight, highlightStyle]} />}
      <ChartFrame layout={layout} xTicks={listGroupTicks(groups, columnWidth)}>
        {[...groupBy(points, ({ color }) => color)].map(([color, data]) => (
          <VictoryBar
            dataComponent={<Bar pathComponent={<ShapePath />} />}
            key={color}
            {...plotProps}
            data={data}
            barWidth={barWidth}
            cornerRadius={Math.min(MAX_CORNER_RADIUS, barWidth / 3)}
            style={{ data: { fill: colors[color] } }}
          />
        ))}
        {limit !== undefined && (
          <GuideLine layout={layout} color="textSecondary" position={{ y: limit }} />
        )}
      </ChartFrame>
      <HStack
        role="radiogroup"
        aria-label={label}
        align="stretch"
        style={[styles.overlay, { left, width: plotWidth }]}
      >
        {groups.map(({ accessibilityLabel }, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-label={accessibilityLabel}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.column}
          />
        ))}
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, bottom: 0 },
  highlight: { borderRadius: RADIUS.small, opacity: 0.7 },
  column: { flex: 1 },
});
