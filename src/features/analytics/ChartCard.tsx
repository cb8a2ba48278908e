import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import type { IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme';

type ChartCardProps = {
  title: string;
  badge?: ReactNode;
  /** The figures of the chart's selection, shown below a divider. */
  rows?: ReactNode;
  children: ReactNode;
};

export function ChartCard({ title, badge, rows, children }: ChartCardProps) {
  return (
    <RowGroup>
      <VStack gap="md" style={styles.body}>
        <HStack gap="xs" justify="space-between" isWrapping>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {badge}
        </HStack>
        {children}
      </VStack>
      {rows}
    </RowGroup>
  );
}

export function ChartNote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

type EmptyChartCardProps = {
  title: string;
  icon: IconComponent;
  hint: string;
  children?: ReactNode;
};

export function EmptyChartCard({ title, icon, hint, children }: EmptyChartCardProps) {
  return (
    <ChartCard title={title}>
      <VStack gap="sm" align="center" style={styles.placeholder}>
        <IconTile icon={icon} color="textSecondary" size={48} />
        <Text color="textSecondary" align="center">
          {hint}
        </Text>
        {children}
      </VStack>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.lg },
  placeholder: { paddingVertical: SPACING.sm },
});
