import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { HStack, VStack } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = {
  title: string;
  /** Keeps the title for screen readers only. */
  isTitleHidden?: boolean;
  message?: string;
  /** Fixed above the scrolling content, such as a search field. */
  toolbar?: ReactNode;
  /** A fixed row of buttons. */
  footer?: ReactNode;
  footnote?: string;
  children?: ReactNode;
};

/** The layout of a sheet's content. Open it with useShowSheet. */
export function Sheet({
  title,
  isTitleHidden,
  message,
  toolbar,
  footer,
  footnote,
  children,
}: Props) {
  return (
    <VStack role="dialog" aria-label={title} gap="md" style={styles.sheet}>
      {!isTitleHidden && (
        <VStack gap="xs">
          <Text role="heading" variant="subtitle" numberOfLines={3}>
            {title}
          </Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
        </VStack>
      )}
      {toolbar}
      {children !== undefined && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer !== undefined && (
        <HStack gap="md" style={styles.footer}>
          {footer}
        </HStack>
      )}
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {footnote}
        </Text>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, paddingHorizontal: SPACING.lg },
  // It spans the sheet's padding, so that it does not clip a full-bleed child.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingTop: SPACING.xs },
});
