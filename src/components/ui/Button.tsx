import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING, useTheme, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'raised', foreground: 'text' },
  danger: { background: 'red', foreground: 'onAccent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isFlexible = false,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
}: Props) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isCompact && styles.compact,
        isFlexible && styles.flexible,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={18} />}
      <Text
        variant="rowTitle"
        color={foreground}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: SIZES.touchTarget, borderRadius: RADIUS.control },
  flexible: { flex: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
