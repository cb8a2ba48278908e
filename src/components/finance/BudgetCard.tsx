import { StyleSheet } from 'react-native';

import {
  getBudgetPercent,
  getElapsedFraction,
  type BudgetProgress,
  type BudgetState,
} from '@/domain/finance/budgetProgress';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import type { AmountFormatter } from '@/domain/money/formatAmount';
import { formatList } from '@/domain/text';
import { useAmountsFormatter } from '@/hooks/useAmountsFormatter';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { SPACING, type ColorName } from '@/theme';

import { getCategoryIcon } from './categoryIcons';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/Progress';
import { HStack, VStack } from '../ui/Stack';
import { Text } from '../ui/Text';

export const BUDGET_STATE_COLORS: Record<BudgetState, ColorName> = {
  normal: 'green',
  amber: 'amber',
  red: 'red',
};
const STATE_LABELS: Record<BudgetState, string> = {
  normal: 'within budget',
  amber: 'nearly used',
  red: 'over budget',
};

/** Returns "€60.00 left" or "€18.00 over". */
export function formatRemaining(
  formatAmount: AmountFormatter,
  remainingMinor: number,
  currency: string,
): string {
  return `${formatAmount(Math.abs(remainingMinor), currency)} ${remainingMinor < 0 ? 'over' : 'left'}`;
}

type Props = { progress: BudgetProgress; showsDates?: boolean; onPress?(): void };

export function BudgetCard({ progress, showsDates = false, onPress }: Props) {
  const today = useToday();
  const { formatAmount } = useFormatters();
  const formatAmounts = useAmountsFormatter();
  const isCompact = useIsCompactWindow();
  const { category, spentMinor, amountMinor, state, excludedAmounts } = progress;
  const { currency } = progress.budget;
  const color = BUDGET_STATE_COLORS[state];
  const notes = [
    showsDates && formatDateRange(progress.window, today),
    excludedAmounts.length > 0 &&
      `Counts ${currency} only, so ${formatList(formatAmounts(excludedAmounts))} is left out`,
  ].filter(Boolean);

  const amountsRow = (
    <HStack justify="space-between" isWrapping style={styles.amounts}>
      <Text variant="caption" color="textSecondary" isTabular>
        {formatAmount(spentMinor, currency)} of {formatAmount(amountMinor, currency)}
      </Text>
      <Text variant="caption" color="textSecondary" isTabular>
        {formatRemaining(formatAmount, progress.remainingMinor, currency)}
      </Text>
    </HStack>
  );

  return (
    <Card onPress={onPress}>
      <HStack gap="md">
        <IconTile {...getCategoryIcon(category)} />
        <VStack isFlexible>
          <HStack gap="sm">
            <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
              {category.name}
            </Text>
            <Text variant="rowTitle" color={color} isTabular>
              {getBudgetPercent(progress)}%
            </Text>
          </HStack>
          {!isCompact && amountsRow}
        </VStack>
      </HStack>
      <ProgressBar
        label={`${category.name}, ${STATE_LABELS[state]}`}
        fraction={spentMinor / amountMinor}
        color={color}
        markerFraction={getElapsedFraction(progress.window, today)}
      />
      {isCompact && amountsRow}
      {notes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {notes.join(' · ')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, amounts: { columnGap: SPACING.sm } });
