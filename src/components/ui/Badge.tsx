import { StyleSheet } from 'react-native';

import { applyOpacity, RADIUS, SIZES, SPACING, useTheme, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

// On a dark card, the standard tint would leave the label's contrast below 4.5.
const FILL_OPACITY = 0.12;

type BadgeProps = { label: string; color?: ColorName; icon?: IconComponent };

export function Badge({ label, color = 'accent', icon }: BadgeProps) {
  const backgroundColor = applyOpacity(useTheme().colors[color], FILL_OPACITY);
  return (
    <HStack gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="badge" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </HStack>
  );
}

type BadgeButtonProps = BadgeProps & { onPress(): void; accessibilityLabel?: string };

/** A badge with a full-size touch target, sized for a Row's `trailingControl`. */
export function BadgeButton({ onPress, accessibilityLabel, ...badge }: BadgeButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? badge.label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
  button: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
