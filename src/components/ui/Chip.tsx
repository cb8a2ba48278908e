import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, RADIUS, SIZES, SPACING, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  isSelected?: boolean;
  /** For a chip inside a card. */
  isRaised?: boolean;
  /** Shows that the chip opens a picker. */
  hasChevron?: boolean;
  /** Adds a button that clears the chip's value. */
  onClear?(): void;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  icon,
  iconColor,
  isSelected = false,
  isRaised = false,
  hasChevron = false,
  onClear,
}: ChipProps) {
  const styles = useStyles();
  const restingColor = isRaised ? 'text' : 'textSecondary';
  const color = isSelected ? 'background' : restingColor;
  return (
    <View style={styles.chip}>
      <View style={[styles.fill, isRaised && styles.raised, isSelected && styles.selected]} />
      <Touchable
        role={role}
        aria-label={accessibilityLabel}
        aria-checked={role === 'button' ? undefined : isSelected}
        onPress={() => onPress()}
        style={[styles.body, onClear && styles.bodyBeforeClear]}
      >
        {icon && <Icon icon={icon} color={isSelected ? color : (iconColor ?? color)} size={15} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasChevron && !onClear && <Icon icon={ChevronDown} color={color} size={15} />}
      </Touchable>
      {onClear && (
        <Touchable aria-label={`Clear ${label}`} onPress={() => onClear()} style={styles.clear}>
          <Icon icon={X} color={color} size={15} />
        </Touchable>
      )}
    </View>
  );
}

type ChipRowProps = {
  /** For a row with nothing beside it: the chips scroll through the screen's padding. */
  isFullBleed?: boolean;
  children: ReactNode;
};

/** One line of chips that scrolls sideways. */
export function ChipRow({ isFullBleed = false, children }: ChipRowProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isFullBleed && styles.fullBleedRow]}
      contentContainerStyle={[styles.rowContent, isFullBleed && styles.fullBleedContent]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: { flexDirection: 'row', maxWidth: 240 },
  // The fill is shorter than the touch target.
  fill: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  raised: { backgroundColor: colors.raised },
  selected: { backgroundColor: colors.text },
  body: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md,
  },
  bodyBeforeClear: { paddingRight: 0 },
  label: { flexShrink: 1 },
  clear: { justifyContent: 'center', paddingLeft: SPACING.sm, paddingRight: SPACING.md },
  row: { flexGrow: 0 },
  rowContent: { gap: SPACING.sm },
  fullBleedRow: { marginHorizontal: -SPACING.lg },
  fullBleedContent: { paddingHorizontal: SPACING.lg },
}));
