import ChartPie from 'lucide-react-native/icons/chart-pie';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { FittedText } from '@/components/ui/FittedText';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { resolveSpendingPath, type SpendingNode } from '@/domain/finance/spendingBreakdown';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import type { Analytics } from '@/services/finance/analytics';

import { ChartCard, ChartNote, EmptyChartCard } from './ChartCard';
import { DonutChart } from './charts/DonutChart';
import { FigureRow } from './FigureRow';
import { assignSliceColors } from './sliceColors';
import { SpendingLegend } from './SpendingLegend';
import { useOpenTransactions } from './useOpenTransactions';

const TITLE = 'Spending by category';

export function SpendingCard({ analytics: { spending, filter } }: { analytics: Analytics }) {
  const { formatAmount } = useFormatters();
  const isCompact = useIsCompactWindow();
  const openTransactions = useOpenTransactions({ ...filter, flow: 'spending' });
  const [pathKeys, setPathKeys] = useState<string[]>([]);
  const [selectedKey, setSelectedKey] = useState<string>();
  if (spending.children.length === 0) {
    return <EmptyChartCard title={TITLE} icon={ChartPie} hint="No spending in this period" />;
  }

  const path = resolveSpendingPath(spending, pathKeys);
  const parent = path.at(-1) ?? spending;
  const slices = assignSliceColors(parent.children);
  const drawnSlices = slices
    .filter(({ amountMinor }) => amountMinor > 0)
    .map(({ key, amountMinor, sliceColor }) => ({ key, value: amountMinor, color: sliceColor }));
  const selected = slices.find(({ key }) => key === selectedKey);
  const focused = selected ?? parent;
  const canDrillDown = selected !== undefined && selected.children.length > 0;
  const Layout = isCompact ? VStack : HStack;

  const toggleSlice = (key: string | undefined) =>
    setSelectedKey(key === selectedKey ? undefined : key);

  function openPath(nodes: readonly SpendingNode[]) {
    setPathKeys(nodes.map(({ key }) => key));
    setSelectedKey(undefined);
  }

  return (
    <ChartCard
      title={TITLE}
      rows={
        <FigureRow
          title={focused.name}
          subtitle={canDrillDown ? 'See subcategories' : 'See transactions'}
          figure={formatAmount(focused.amountMinor, filter.currency)}
          swatchColor={selected?.sliceColor}
          onPress={() =>
            canDrillDown
              ? openPath([...path, focused])
              : openTransactions(focused.name, focused.filter)
          }
        />
      }
    >
      {path.length > 0 && (
        <HStack>
          <Chip
            icon={ChevronLeft}
            label={path.map(({ name }) => name).join(' › ')}
            accessibilityLabel={`Back from ${parent.name}`}
            isRaised
            onPress={() => openPath(path.slice(0, -1))}
          />
        </HStack>
      )}
      <Layout gap="lg">
        <DonutChart
          label={`Chart of ${parent.name}, ${formatAmount(parent.amountMinor, filter.currency)}`}
          slices={drawnSlices}
          selectedKey={selected?.key}
          onSelect={toggleSlice}
        >
          <FittedText variant="heading" align="center">
            {formatAmount(focused.amountMinor, filter.currency, {
              fraction: selected ? 'always' : 'never',
            })}
          </FittedText>
          <Text variant="footnote" color="textSecondary" align="center" numberOfLines={1}>
            {selected?.name ?? 'spent'}
          </Text>
        </DonutChart>
        <VStack isFlexible={!isCompact}>
          <SpendingLegend
            slices={slices}
            currency={filter.currency}
            selectedKey={selected?.key}
            onSelect={toggleSlice}
          />
        </VStack>
      </Layout>
      {drawnSlices.length < slices.length && (
        <ChartNote>
          Where refunds cover a category’s spending, it has no slice but counts in the total.
        </ChartNote>
      )}
    </ChartCard>
  );
}
