import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/theme';

import { HStack } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

export type SectionHeaderProps = {
  title: string;
  titleColor?: ColorName;
  /** Secondary text at the end, such as a count or total. */
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
};

export function SectionHeader({
  title,
  titleColor = 'textSecondary',
  detail,
  action,
}: SectionHeaderProps) {
  return (
    <HStack gap="md" style={styles.header}>
      <Text
        role="heading"
        variant="overline"
        color={titleColor}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary" isTabular>
          {detail}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </HStack>
  );
}

/** A header with its content, for a container that puts a gap between its children. */
export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -SPACING.sm },
  header: { minHeight: 40, paddingTop: SPACING.xs, paddingHorizontal: SPACING.xxs },
  title: { flex: 1 },
  action: { marginVertical: -SPACING.xs },
});
