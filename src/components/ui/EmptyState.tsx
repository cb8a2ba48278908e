import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type ColorName } from '@/theme';

import { Button } from './Button';
import type { IconComponent } from './Icon';
import { Mark } from './Mark';
import { VStack } from './Stack';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconComponent;
  color?: ColorName;
  title: string;
  hint: string;
  /** The add button. */
  action?: { label: string; icon?: IconComponent; onPress(): void };
  children?: ReactNode;
};

export function EmptyState({ icon, color, title, hint, action, children }: EmptyStateProps) {
  return (
    <VStack gap="xl" align="center" justify="center" style={styles.container}>
      <Mark icon={icon} color={color} />
      <VStack gap="sm">
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {hint}
        </Text>
      </VStack>
      <VStack gap="sm" align="center">
        {action && <Button icon={Plus} {...action} />}
        {children}
      </VStack>
    </VStack>
  );
}

type NoResultsProps = { hint?: string; onClearFilters?(): void };

export function NoResults({
  hint = 'Try other words or filters.',
  onClearFilters,
}: NoResultsProps) {
  return (
    <EmptyState icon={SearchX} color="textSecondary" title="No results" hint={hint}>
      {onClearFilters && (
        <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}

type ErrorStateProps = { title?: string; hint?: string; onRetry(): void };

export function ErrorState({
  title = 'This didn’t load',
  hint = 'Your data is safe. Try again.',
  onRetry,
}: ErrorStateProps) {
  const action = { label: 'Retry', icon: RefreshCw, onPress: onRetry };
  return <EmptyState icon={TriangleAlert} color="red" title={title} hint={hint} action={action} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
});
