import { G } from 'react-native-svg';
import { Curve, VictoryLine } from 'victory-native';

import { useTheme, type ColorName } from '@/theme';

import type { ChartLayout } from './ChartFrame';
import { ShapePath } from './ShapePath';

type Props = { layout: ChartLayout; color: ColorName; position: { x: number } | { y: number } };

/** A dashed line across the plot, at a constant x or y. */
export function GuideLine({ layout: { plotProps }, color, position }: Props) {
  const { x, y } = plotProps.domain;
  return (
    <VictoryLine
      {...plotProps}
      data={[
        { x: x[0], y: y[0], ...position },
        { x: x[1], y: y[1], ...position },
      ]}
      dataComponent={<Curve pathComponent={<ShapePath />} />}
      groupComponent={<G />}
      style={{ data: { stroke: useTheme().colors[color], strokeWidth: 1, strokeDasharray: '4 4' } }}
    />
  );
}
