import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BlockFrame } from '@/domain/calendar/dayLayout';
import { createStyles, RADIUS, SPACING, useTheme, type ColorName } from '@/theme';

import { toDayPercentage } from './gridGeometry';

export const BLOCK_RADIUS = RADIUS.small - SPACING.xxs;

type Props = { frame: BlockFrame; color: ColorName; opacity?: number; children: ReactNode };

/** A tinted block at `frame`. Its opaque base hides the hour lines behind it. */
export function BlockSurface({
  frame: { startMin, endMin, left, width },
  color,
  opacity,
  children,
}: Props) {
  const styles = useStyles();
  const backgroundColor = useTheme().getTint(color);
  const top = toDayPercentage(startMin);
  const height = toDayPercentage(endMin - startMin);
  return (
    <View style={[styles.frame, { top, height, left, width, opacity }]}>
      <View style={styles.base}>
        <View style={[styles.tint, { backgroundColor }]}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { position: 'absolute', padding: 1 },
  base: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: BLOCK_RADIUS,
    backgroundColor: colors.background,
  },
  tint: { flex: 1 },
}));
