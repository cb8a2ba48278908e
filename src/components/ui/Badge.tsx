import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING, useTheme, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BadgeProps = { label: string; color?: ColorName; icon?: IconComponent };

export function Badge({ label, color = 'accent', icon }: BadgeProps) {
  const theme = useTheme();
  return (
    <HStack gap="xs" style={[styles.badge, { backgroundColor: theme.getTint(color) }]}>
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
