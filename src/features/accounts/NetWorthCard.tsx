import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

import { Sparkline } from './Sparkline';
import type { AccountOverview } from './useAccountOverview';

export function NetWorthCard({ overview }: { overview: AccountOverview }) {
  const { formatAmount } = useFormatters();
  const { netWorth, otherNetWorths, trendMinor } = overview;
  const savedMinor = overview.incomeMinor - overview.spendingMinor;
  const netWorthText = formatAmount(netWorth.amountMinor, netWorth.currency);
  const otherTexts = otherNetWorths.map(({ amountMinor, currency }) =>
    formatAmount(amountMinor, currency),
  );

  return (
    <Card>
      <VStack>
        <HStack gap="sm" justify="space-between" isWrapping>
          <Text variant="caption" color="textSecondary">
            Net worth
          </Text>
          {savedMinor !== 0 && (
            <Badge
              icon={savedMinor > 0 ? TrendingUp : TrendingDown}
              color={savedMinor > 0 ? 'green' : 'amber'}
              label={`${formatAmount(savedMinor, netWorth.currency, { showsPlusSign: true })} this month`}
            />
          )}
        </HStack>
        <FittedText variant="display">{netWorthText}</FittedText>
        {otherTexts.length > 0 && (
          <Text variant="caption" color="textSecondary" isTabular>
            and {otherTexts.join(' · ')}
          </Text>
        )}
      </VStack>
      {new Set(trendMinor).size > 1 && (
        <Sparkline
          values={trendMinor}
          label={`Net worth over twelve months, from ${formatAmount(trendMinor[0] ?? 0, netWorth.currency)} to ${netWorthText}`}
        />
      )}
    </Card>
  );
}
