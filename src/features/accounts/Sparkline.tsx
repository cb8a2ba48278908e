import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '@/theme';

const HEIGHT = 52;
const STROKE_WIDTH = 2;
const MIN_AREA_HEIGHT = 8;

/** `values` needs at least two entries. */
export function Sparkline({ values, label }: { values: readonly number[]; label: string }) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const minValue = Math.min(...values);
  const scaleY = (HEIGHT - MIN_AREA_HEIGHT - STROKE_WIDTH) / (Math.max(...values) - minValue || 1);
  const stepX = width / (values.length - 1);
  const points = values
    .map(
      (value, index) =>
        `${index * stepX},${HEIGHT - MIN_AREA_HEIGHT - (value - minValue) * scaleY}`,
    )
    .join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Polygon
          points={`0,${HEIGHT} ${points} ${width},${HEIGHT}`}
          fill={theme.getTint('accent')}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={theme.colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
