import { StyleSheet, View } from 'react-native';

import { getChartColor } from '@/components/finance/getChartColor';
import { LegendSwatch } from '@/components/finance/LegendSwatch';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Portfolio } from '@/domain/finance/portfolio';
import { formatShare } from '@/domain/money/percent';
import { SPACING, useTheme } from '@/theme';

import { listAllocationSegments } from './allocation';

export function AllocationChart({ portfolio }: { portfolio: Portfolio }) {
  const { colors } = useTheme();
  const segments = listAllocationSegments(portfolio).map((segment) => ({
    ...segment,
    percent: (100 * segment.valueMinor) / portfolio.valueMinor,
    share: formatShare(segment.valueMinor, portfolio.valueMinor),
  }));
  if (segments.length === 0) return null;
  const description = segments.map(({ symbol, share }) => `${symbol} ${share}`).join(', ');

  return (
    <VStack accessible role="img" aria-label={`Allocation: ${description}`} gap="sm">
      <HStack gap="xxs">
        {segments.map(({ id, percent, color }) => (
          <View
            key={id}
            style={[
              styles.segment,
              { flexGrow: percent, backgroundColor: colors[getChartColor(color)] },
            ]}
          />
        ))}
      </HStack>
      <HStack isWrapping style={styles.legend}>
        {segments.map(({ id, symbol, share, color }) => (
          <HStack key={id} gap="xs">
            <LegendSwatch color={color} />
            <Text variant="footnote" numberOfLines={1} style={styles.symbol}>
              {symbol}
            </Text>
            <Text variant="footnote" color="textSecondary" isTabular>
              {share}
            </Text>
          </HStack>
        ))}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  segment: { height: SPACING.md, minWidth: SPACING.xs, borderRadius: SPACING.xs },
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs },
  symbol: { maxWidth: 120 },
});
