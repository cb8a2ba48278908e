import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';

import { RowAmount } from '@/components/finance/RowAmount';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ValuedHolding } from '@/domain/finance/portfolio';
import { formatQuantity } from '@/domain/finance/quantity';
import { SPACING, type ColorName } from '@/theme';

import { getGainColor, useHoldingFormatters } from './useHoldingFormatters';
import { useDeleteHolding } from './useHoldings';

export function HoldingRow({ holding, color }: { holding: ValuedHolding; color: ColorName }) {
  const navigation = useNavigation();
  const deleteHolding = useDeleteHolding();
  const { locale, formatAmount, formatGain, formatPriceAge } = useHoldingFormatters();
  const { currency } = holding;
  const texts = {
    value: formatAmount(holding.valueMinor, currency),
    units: `${formatQuantity(holding.quantity, locale)} × ${formatAmount(holding.currentPriceMinor, currency)}`,
    gain: formatGain(holding),
    priceAge: `Priced ${formatPriceAge(holding.priceUpdatedAt)}`,
    cost: `Cost ${formatAmount(holding.costBasisMinor, currency)}`,
  };
  const onTrigger = () => deleteHolding(holding);

  return (
    <SwipeRow rightAction={{ label: 'Delete', icon: Trash2, color: 'red', onTrigger }}>
      <Touchable
        aria-label={[holding.symbol, ...Object.values(texts)].join(', ')}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onTrigger()
        }
        onPress={() => navigation.navigate('HoldingDetail', { holdingId: holding.id })}
        style={styles.row}
      >
        <IconTile icon={ChartLine} color={color} />
        <VStack isFlexible>
          <HStack gap="sm">
            <Text variant="rowTitle" numberOfLines={1} style={styles.symbol}>
              {holding.symbol}
            </Text>
            <RowAmount text={texts.value} />
          </HStack>
          <HStack isWrapping style={styles.line}>
            <Text variant="caption" color="textSecondary">
              {texts.units}
            </Text>
            <Text variant="caption" color={getGainColor(holding)} style={styles.lineEnd}>
              {texts.gain}
            </Text>
          </HStack>
          <HStack isWrapping style={styles.line}>
            <Text variant="footnote" color="textSecondary">
              {texts.priceAge}
            </Text>
            <Text variant="footnote" color="textSecondary" style={styles.lineEnd}>
              {texts.cost}
            </Text>
          </HStack>
        </VStack>
      </Touchable>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  symbol: { flex: 1 },
  // Stays right-aligned when it wraps to a line of its own.
  lineEnd: { marginLeft: 'auto' },
  line: { columnGap: SPACING.sm, paddingTop: SPACING.xxs },
});
