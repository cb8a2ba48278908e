import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADIUS, SPACING, useTheme, type ColorName } from '@/theme';

import { CompactChip } from '../items/CompactChip';
import { GRID_FONT_SCALE } from '../items/itemAppearance';

const COMPACT_HEIGHT = 19;
const MARKER_WIDTH = 26;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  color: ColorName;
  /** The week's narrow form, which omits `icon` and `marker`. */
  isCompact: boolean;
  isStruckThrough?: boolean;
  icon?: IconComponent;
  /** A control of its own, before the label. */
  marker?: ReactNode;
};

export function AllDayChip({
  label,
  color,
  isCompact,
  isStruckThrough,
  icon,
  marker,
  style,
  ...pressProps
}: Props) {
  const backgroundColor = useTheme().getTint(color);
  if (isCompact) {
    return (
      <Touchable {...pressProps} style={style}>
        <CompactChip
          label={label}
          color={color}
          height={COMPACT_HEIGHT}
          isStruckThrough={isStruckThrough}
        />
      </Touchable>
    );
  }
  const hasMarker = marker !== undefined;
  return (
    <View style={[styles.pill, hasMarker && styles.pillWithMarker, { backgroundColor }, style]}>
      {hasMarker && <View style={styles.marker}>{marker}</View>}
      <Touchable {...pressProps} style={[styles.body, hasMarker && styles.bodyAfterMarker]}>
        {icon && <Icon icon={icon} color={color} size={14} />}
        <Text
          variant="badge"
          color={color}
          numberOfLines={1}
          isStruckThrough={isStruckThrough}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { height: 26, flexDirection: 'row', borderRadius: RADIUS.full },
  pillWithMarker: { minWidth: 72, paddingLeft: SPACING.xxs },
  marker: { width: MARKER_WIDTH },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
  },
  bodyAfterMarker: { paddingLeft: 0 },
  label: { flexShrink: 1 },
});
