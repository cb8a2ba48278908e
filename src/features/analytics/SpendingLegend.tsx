import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { LegendSwatch } from '@/components/finance/LegendSwatch';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { sumBy } from '@/domain/collections';
import { formatShare } from '@/domain/money/percent';
import { useFormatters } from '@/hooks/useFormatters';
import { SIZES, SPACING } from '@/theme';

import type { SpendingSlice } from './sliceColors';

const MAX_UNCOLLAPSED_COUNT = 7;
const COLLAPSED_COUNT = 5;
const MAX_FULL_HEIGHT_COUNT = 4;
const DENSE_ROW_HEIGHT = 30;

type Props = {
  slices: readonly SpendingSlice[];
  currency: string;
  selectedKey: string | undefined;
  onSelect(key: string): void;
};

export function SpendingLegend({ slices, currency, selectedKey, onSelect }: Props) {
  const { formatAmount } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && slices.length > MAX_UNCOLLAPSED_COUNT;
  const drawnTotalMinor = sumBy(slices, ({ amountMinor }) => Math.max(0, amountMinor));
  const minHeight = slices.length > MAX_FULL_HEIGHT_COUNT ? DENSE_ROW_HEIGHT : SIZES.touchTarget;

  function renderSlice({ key, name, amountMinor, sliceColor }: SpendingSlice) {
    const share = amountMinor > 0 ? formatShare(amountMinor, drawnTotalMinor) : 'Refund';
    const isSelected = key === selectedKey;
    return (
      <Touchable
        key={key}
        role="radio"
        aria-label={`${name}, ${formatAmount(amountMinor, currency)}, ${share}`}
        aria-checked={isSelected}
        onPress={() => onSelect(key)}
        style={[styles.row, { minHeight }]}
      >
        <LegendSwatch color={sliceColor} />
        <Text
          variant="tab"
          weight={isSelected ? 'bold' : 'regular'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} isTabular>
          {share}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <VStack role="radiogroup" aria-label="Categories">
        {(isCollapsed ? slices.slice(0, COLLAPSED_COUNT) : slices).map(renderSlice)}
      </VStack>
      {isCollapsed && (
        <TextButton label={`Show all ${slices.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
