import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Badge } from '@/components/ui/Badge';
import { FittedText } from '@/components/ui/FittedText';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Valuation } from '@/domain/finance/portfolio';

import { getGainColor, useHoldingFormatters } from './useHoldingFormatters';

export function ValuationSummary({ title, valuation }: { title: string; valuation: Valuation }) {
  const { formatAmount, formatGain } = useHoldingFormatters();
  const { valueMinor, costBasisMinor, gainMinor, currency } = valuation;
  const trendIcon = gainMinor > 0 ? TrendingUp : TrendingDown;
  return (
    <VStack>
      <HStack gap="xs" justify="space-between" isWrapping>
        <Text variant="caption" color="textSecondary">
          {title}
        </Text>
        <Badge
          icon={gainMinor === 0 ? undefined : trendIcon}
          color={getGainColor(valuation)}
          label={formatGain(valuation)}
        />
      </HStack>
      <FittedText variant="display">{formatAmount(valueMinor, currency)}</FittedText>
      <Text variant="caption" color="textSecondary" isTabular>
        Cost {formatAmount(costBasisMinor, currency)}
      </Text>
    </VStack>
  );
}
