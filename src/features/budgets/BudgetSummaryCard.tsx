import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { ProgressRing } from '@/components/ui/Progress';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getBudgetPercent, getBudgetState } from '@/domain/finance/budgetProgress';
import { formatCount } from '@/domain/text';
import { useFormatters } from '@/hooks/useFormatters';

import type { BudgetSummary } from './useBudgetPeriod';

type Props = { summary: BudgetSummary; hasEnded: boolean };

export function BudgetSummaryCard({ summary, hasEnded }: Props) {
  const { formatAmount } = useFormatters();
  const { currency, amountMinor, spentMinor, allowanceMinor, remainingDayCount } = summary;
  const state = getBudgetState(summary);
  const remainingLabel = hasEnded ? 'Under budget' : 'Left to spend';
  const duration =
    remainingDayCount === null ? '' : ` for ${formatCount(remainingDayCount, 'day')}`;
  const caption =
    allowanceMinor > 0 && spentMinor < amountMinor
      ? `About ${formatAmount(allowanceMinor, currency, { fraction: 'never' })} a day${duration}`
      : `${formatAmount(spentMinor, currency)} of ${formatAmount(amountMinor, currency)}`;

  return (
    <Card>
      <HStack gap="lg">
        <ProgressRing
          label={`All ${currency} budgets`}
          size={84}
          fraction={spentMinor / amountMinor}
          color={state === 'normal' ? 'accent' : state}
        >
          <FittedText variant="rowTitle" weight="bold" align="center">
            {`${getBudgetPercent(summary)}%`}
          </FittedText>
        </ProgressRing>
        <VStack isFlexible>
          <Text variant="caption" color="textSecondary">
            {state === 'red' ? 'Over budget' : remainingLabel}
          </Text>
          <FittedText variant="title">
            {formatAmount(Math.abs(amountMinor - spentMinor), currency)}
          </FittedText>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </VStack>
      </HStack>
    </Card>
  );
}
