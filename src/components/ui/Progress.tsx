import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import Svg, { Circle } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

const BAR_HEIGHT = 8;

type ProgressProps = {
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
};

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction || 0));
}

function useProgress({ label, fraction, color = 'accent' }: ProgressProps) {
  const { colors } = useTheme();
  const progress = clampFraction(fraction);
  return {
    accessibilityProps: {
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(progress * 100),
    } as const,
    shapeProps: {
      progress,
      color: colors[color === 'amber' ? 'amberBar' : color],
      unfilledColor: colors.raised,
    },
  };
}

/** `markerFraction` draws a tick, such as how far a budget's period has run. */
export function ProgressBar({
  markerFraction,
  ...props
}: ProgressProps & { markerFraction?: number }) {
  const { colors } = useTheme();
  const { accessibilityProps, shapeProps } = useProgress(props);
  return (
    <View {...accessibilityProps}>
      <Bar
        {...shapeProps}
        animated={false}
        borderWidth={0}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
      />
      {markerFraction !== undefined && (
        <View
          style={[
            styles.marker,
            { left: `${clampFraction(markerFraction) * 100}%`, backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

type RingProps = ProgressProps & { size: number; thickness?: number; children?: ReactNode };

export function ProgressRing({ size, thickness = 7, children, ...props }: RingProps) {
  const { accessibilityProps, shapeProps } = useProgress(props);
  const { progress, color, unfilledColor } = shapeProps;
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth: thickness, fill: 'none' };
  return (
    <View {...accessibilityProps} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={unfilledColor} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[progress * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.ringContent, { padding: thickness }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, borderRadius: 1 },
  ringContent: { alignItems: 'center', justifyContent: 'center' },
});
