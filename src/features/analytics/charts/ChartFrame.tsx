import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line, Text } from 'react-native-svg';

import type { AxisTick } from '@/domain/money/amountAxis';
import { SPACING, TYPOGRAPHY, useTheme } from '@/theme';

const CHART_HEIGHT = 164;
// The screen's padding and the card's padding, on both sides.
const HORIZONTAL_INSET = 4 * SPACING.lg;
/** An upper estimate for one character of an axis label. */
export const LABEL_CHARACTER_WIDTH = 7;

type Interval = [number, number];
export type ChartLayout = ReturnType<typeof useChartLayout>;

/** `yTicks` are ascending. Every Victory component of one chart takes the same `plotProps`. */
export function useChartLayout(xDomain: Interval, yTicks: readonly AxisTick[]) {
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const labelWidth = LABEL_CHARACTER_WIDTH * Math.max(...yTicks.map(({ label }) => label.length));
  const padding = {
    top: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.xl,
    left: labelWidth + SPACING.sm,
  };
  const yDomain: Interval = [yTicks[0]?.value ?? 0, yTicks.at(-1)?.value ?? 1];
  return {
    yTicks,
    plotWidth: width - padding.left - padding.right,
    plotProps: {
      standalone: false,
      width,
      height: CHART_HEIGHT,
      padding,
      domain: { x: xDomain, y: yDomain },
    },
  };
}

type Props = { layout: ChartLayout; xTicks: readonly AxisTick[]; children: ReactNode };

function getFraction(value: number, [min, max]: Interval): number {
  return (value - min) / (max - min);
}

/** Draws the axes behind `children`. Victory's own container is not used: it claims every touch. */
export function ChartFrame({ layout: { plotProps, plotWidth, yTicks }, xTicks, children }: Props) {
  const { colors } = useTheme();
  const { width, height, padding, domain } = plotProps;
  const { fontFamily, fontSize } = TYPOGRAPHY.footnote;
  const labelProps = { fontFamily, fontSize, fill: colors.textSecondary };
  const plotBottom = height - padding.bottom;
  const scaleX = (value: number) => padding.left + plotWidth * getFraction(value, domain.x);
  const scaleY = (value: number) =>
    plotBottom - (plotBottom - padding.top) * getFraction(value, domain.y);

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {yTicks.map(({ value, label }) => (
          <Fragment key={value}>
            <Line
              x1={padding.left}
              x2={padding.left + plotWidth}
              y1={scaleY(value)}
              y2={scaleY(value)}
              stroke={colors.border}
            />
            <Text {...labelProps} x={0} y={scaleY(value) + fontSize / 3}>
              {label}
            </Text>
          </Fragment>
        ))}
        {xTicks.map(({ value, label }) => (
          <Text
            key={value}
            {...labelProps}
            x={scaleX(value)}
            y={plotBottom + SPACING.lg}
            textAnchor="middle"
          >
            {label}
          </Text>
        ))}
        {children}
      </Svg>
    </View>
  );
}
