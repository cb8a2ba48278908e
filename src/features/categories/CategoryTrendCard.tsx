import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCategoryIcon } from '@/components/finance/categoryIcons';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sumBy } from '@/domain/collections';
import { formatCategoryPath } from '@/domain/finance/categoryTree';
import { listCurrencies } from '@/domain/money/currencyAmounts';
import { formatList } from '@/domain/text';
import { formatDate } from '@/domain/time/formatTime';
import { getMonthStart } from '@/domain/time/localTime';
import { useAmountsFormatter } from '@/hooks/useAmountsFormatter';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';
import { applyOpacity, RADIUS, SPACING, useTheme } from '@/theme';

import type { CategoryDetail } from './useCategoryDetail';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
const UNSELECTED_BAR_OPACITY = 0.35;

/** One bar per month, in one currency. Selecting a bar shows that month's total in every currency. */
export function CategoryTrendCard({
  detail: { tree, category, trend },
}: {
  detail: CategoryDetail;
}) {
  const barColor = useTheme().colors[category.color];
  const { defaultCurrency } = useSettings();
  const { formatAmount } = useFormatters();
  const formatAmounts = useAmountsFormatter();
  const [selectedMonth, setSelectedMonth] = useState(getMonthStart(useToday()));
  const [currency = defaultCurrency] = listCurrencies(
    trend.flatMap(({ amounts }) => amounts),
    defaultCurrency,
  );
  const bars = trend.map((month) => ({
    ...month,
    valueMinor: month.amounts.find((amount) => amount.currency === currency)?.amountMinor ?? 0,
  }));
  const maxValueMinor = Math.max(1, ...bars.map(({ valueMinor }) => valueMinor));
  const averageMinor = Math.round(sumBy(bars, ({ valueMinor }) => valueMinor) / bars.length);
  const [totalText, ...otherTexts] = formatAmounts(
    trend.find(({ startDate }) => startDate === selectedMonth)?.amounts ?? [],
  );
  const parentPath = formatCategoryPath(tree, category.parentId);

  return (
    <Card>
      <HStack gap="md">
        <VStack isFlexible>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatDate(selectedMonth, 'MMMM YYYY')}
            {parentPath && ` · in ${parentPath}`}
          </Text>
          <FittedText variant="display">{totalText}</FittedText>
          <Text variant="caption" color="textSecondary">
            {otherTexts.length > 0
              ? `and ${otherTexts.join(' · ')}`
              : `Six-month average ${formatAmount(averageMinor, currency)}`}
          </Text>
        </VStack>
        <IconTile {...getCategoryIcon(category)} size={48} />
      </HStack>
      <HStack role="radiogroup" aria-label="Last six months" gap="sm" align="stretch">
        {bars.map(({ startDate, amounts, valueMinor }) => {
          const isSelected = startDate === selectedMonth;
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * valueMinor) / maxValueMinor);
          const backgroundColor = isSelected
            ? barColor
            : applyOpacity(barColor, UNSELECTED_BAR_OPACITY);
          return (
            <Touchable
              key={startDate}
              role="radio"
              aria-label={`${formatDate(startDate, 'MMMM')}, ${formatList(formatAmounts(amounts))}`}
              aria-checked={isSelected}
              onPress={() => setSelectedMonth(startDate)}
              style={styles.column}
            >
              <View style={[styles.bar, { height, backgroundColor }]} />
              <Text variant="footnote" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {formatDate(startDate, 'MMM')}
              </Text>
            </Touchable>
          );
        })}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  bar: { borderRadius: RADIUS.small },
});
