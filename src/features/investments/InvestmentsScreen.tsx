import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { GroupedCell } from '@/components/ui/GroupedList';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VStack } from '@/components/ui/Stack';
import { useListProps } from '@/components/ui/useListProps';
import { indexById } from '@/domain/collections';
import { buildPortfolios, type ValuedHolding } from '@/domain/finance/portfolio';
import { useSettings } from '@/hooks/useSettings';
import { SPACING } from '@/theme';

import { listAllocationSegments, REMAINDER_COLOR } from './allocation';
import { AllocationChart } from './AllocationChart';
import { HoldingRow } from './HoldingRow';
import { useHoldingFormatters } from './useHoldingFormatters';
import { useHoldings } from './useHoldings';
import { ValuationSummary } from './ValuationSummary';

/** `holdings` must be ordered by account. */
function HoldingList({ holdings }: { holdings: ValuedHolding[] }) {
  const navigation = useNavigation();
  const listProps = useListProps();
  const { formatPriceAge } = useHoldingFormatters();
  const portfolios = buildPortfolios(holdings, useSettings().defaultCurrency);
  const segmentsById = indexById(portfolios.flatMap(listAllocationSegments));

  function renderAccountHeader({ accountId, accountName }: ValuedHolding) {
    const oldest = holdings
      .filter((holding) => holding.accountId === accountId)
      .reduce((first, second) => (second.priceUpdatedAt < first.priceUpdatedAt ? second : first));
    return (
      <SectionHeader
        title={accountName}
        detail={`Prices from ${formatPriceAge(oldest.priceUpdatedAt)}`}
      />
    );
  }

  function renderHolding({ item, index }: { item: ValuedHolding; index: number }) {
    const isFirst = holdings[index - 1]?.accountId !== item.accountId;
    return (
      <>
        {isFirst && renderAccountHeader(item)}
        <GroupedCell isFirst={isFirst} isLast={holdings[index + 1]?.accountId !== item.accountId}>
          <HoldingRow holding={item} color={segmentsById.get(item.id)?.color ?? REMAINDER_COLOR} />
        </GroupedCell>
      </>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={holdings}
      keyExtractor={({ id }) => id}
      renderItem={renderHolding}
      ListHeaderComponent={
        <VStack gap="md" style={styles.header}>
          {portfolios.map((portfolio) => (
            <Card key={portfolio.currency}>
              <ValuationSummary
                title={
                  portfolios.length > 1 ? `Portfolio in ${portfolio.currency}` : 'Portfolio value'
                }
                valuation={portfolio}
              />
              <AllocationChart portfolio={portfolio} />
            </Card>
          ))}
        </VStack>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <Button
            label="Update prices"
            icon={Pencil}
            variant="secondary"
            onPress={() => navigation.navigate('PriceUpdate')}
          />
        </View>
      }
    />
  );
}

export function InvestmentsScreen() {
  const navigation = useNavigation();
  const addHolding = () => navigation.navigate('HoldingEdit', {});
  return (
    <QueryView query={useHoldings()}>
      {(holdings) =>
        holdings.length > 0 ? (
          <VStack isFlexible>
            <HoldingList holdings={holdings} />
            <Fab label="New holding" onPress={addHolding} />
          </VStack>
        ) : (
          <ScrollContent>
            <EmptyState
              icon={ChartLine}
              color="violet"
              title="No holdings yet"
              hint="Add shares, funds or crypto to see what they are worth."
              action={{ label: 'Add holding', onPress: addHolding }}
            />
          </ScrollContent>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg },
  footer: { paddingTop: SPACING.md },
});
