import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { calculatePercentChange, formatPercent } from '@/domain/money/percent';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import type { Analytics } from '@/services/finance/analytics';
import { SPACING } from '@/theme';

import { CASH_FLOW_SERIES } from './cashFlowSeries';
import { useOpenTransactions } from './useOpenTransactions';

const MAX_COLUMN_FIGURE_LENGTH = 12;
const MAX_DISPLAYED_CHANGE = 999;

type Tile = {
  title: string;
  figure: string;
  /** The difference from the previous period, or null when there is nothing to compare with. */
  change: number | null;
  changeUnit: string;
  isIncreaseFavorable: boolean;
  onPress(): void;
};

function describeChange({ change, changeUnit, isIncreaseFavorable }: Tile) {
  if (change === null) return { badge: null, text: 'nothing to compare with' };
  const magnitude = Math.round(Math.abs(change));
  if (magnitude === 0) {
    return { badge: { color: 'textSecondary', label: 'Same' } as const, text: 'unchanged' };
  }
  const isIncrease = change > 0;
  const label = `${magnitude > MAX_DISPLAYED_CHANGE ? `>${MAX_DISPLAYED_CHANGE}` : magnitude}${changeUnit}`;
  const badge = {
    label,
    icon: isIncrease ? TrendingUp : TrendingDown,
    color: isIncrease === isIncreaseFavorable ? 'green' : 'red',
  } as const;
  return { badge, text: `${isIncrease ? 'up' : 'down'} ${label}` };
}

function SummaryTile({ tile, isFullWidth }: { tile: Tile; isFullWidth: boolean }) {
  const { badge, text } = describeChange(tile);
  return (
    <Card
      accessibilityLabel={`${tile.title}: ${tile.figure}, ${text}`}
      onPress={tile.onPress}
      style={isFullWidth ? styles.fullWidthTile : styles.columnTile}
    >
      <VStack isFlexible={isFullWidth}>
        <Text variant="caption" color="textSecondary">
          {tile.title}
        </Text>
        <FittedText variant="heading">{tile.figure}</FittedText>
      </VStack>
      {badge && (
        <HStack>
          <Badge {...badge} />
        </HStack>
      )}
    </Card>
  );
}

/** Income, spending and the share saved, each compared with the previous period. */
export function SummaryTiles({
  analytics: { cashFlow, previousCashFlow, filter },
}: {
  analytics: Analytics;
}) {
  const { formatAmount, locale } = useFormatters();
  const isCompact = useIsCompactWindow();
  const openTransactions = useOpenTransactions(filter);
  const { savedPercent } = cashFlow;
  const previousPercent = previousCashFlow.savedPercent;
  const tiles: Tile[] = [
    ...CASH_FLOW_SERIES.map(({ flow, title, field }) => ({
      title,
      figure: formatAmount(cashFlow[field], filter.currency),
      change: calculatePercentChange(previousCashFlow[field], cashFlow[field]),
      changeUnit: '%',
      isIncreaseFavorable: flow === 'income',
      onPress: () => openTransactions(title, { flow }),
    })),
    {
      title: 'Saved',
      figure: savedPercent === null ? '–' : formatPercent(savedPercent, locale),
      change:
        savedPercent === null || previousPercent === null ? null : savedPercent - previousPercent,
      changeUnit: ' pts',
      isIncreaseFavorable: true,
      onPress: () => openTransactions('Transactions', {}),
    },
  ];
  const isStacked =
    isCompact || tiles.some(({ figure }) => figure.length > MAX_COLUMN_FIGURE_LENGTH);
  const Layout = isStacked ? VStack : HStack;

  return (
    <Layout gap="sm" align="stretch">
      {tiles.map((tile) => (
        <SummaryTile key={tile.title} tile={tile} isFullWidth={isStacked} />
      ))}
    </Layout>
  );
}

const styles = StyleSheet.create({
  columnTile: { flex: 1, gap: SPACING.xs, padding: SPACING.md },
  fullWidthTile: { flexDirection: 'row', paddingVertical: SPACING.sm },
});
