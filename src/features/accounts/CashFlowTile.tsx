import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CashFlow } from '@/domain/finance/transactionFilter';
import type { CurrencyAmount } from '@/domain/money/currencyAmounts';
import { getMonthRange } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme';

const FLOW_APPEARANCES = {
  income: { title: 'Income', icon: ArrowDownLeft, color: 'green' },
  spending: { title: 'Spending', icon: ArrowUpRight, color: 'red' },
} as const;

type Props = CurrencyAmount & { flow: CashFlow; isFullWidth: boolean };

/** This month's income or spending. It opens the transactions that it sums. */
export function CashFlowTile({ flow, amountMinor, currency, isFullWidth }: Props) {
  const navigation = useNavigation();
  const range = getMonthRange(useToday());
  const amountText = useFormatters().formatAmount(amountMinor, currency);
  const { title, icon, color } = FLOW_APPEARANCES[flow];
  return (
    <Card
      accessibilityLabel={`${title} this month, ${amountText}`}
      onPress={() =>
        navigation.navigate('TransactionList', { title, filter: { flow, currency, range } })
      }
      style={[styles.tile, !isFullWidth && styles.column]}
    >
      <HStack justify="space-between">
        <Text variant="caption" color="textSecondary">
          {title}
        </Text>
        <Icon icon={icon} color={color} size={16} />
      </HStack>
      <FittedText variant="subtitle">{amountText}</FittedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 0, paddingVertical: SPACING.md },
  column: { flex: 1 },
});
