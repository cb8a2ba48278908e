import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowAmount } from '@/components/finance/RowAmount';
import type { IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING, type ColorName } from '@/theme';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 20;

type RowProps = {
  icon: IconComponent;
  color: ColorName;
  title: string;
  subtitle?: string;
  value?: string;
  onPress(): void;
};

export function AnswerRow({ icon, color, title, subtitle, value, onPress }: RowProps) {
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconTile icon={icon} color={color} size={SPACING.xxl} />
      <VStack isFlexible>
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </VStack>
      {value !== undefined && <RowAmount text={value} />}
    </Touchable>
  );
}

type RowsProps<Item> = { items: readonly Item[]; children(item: Item): ReactNode };

/** Shows the first few `items`, and more on request. */
export function AnswerRows<Item>({ items, children: renderItem }: RowsProps<Item>) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextCount = Math.min(PAGE_SIZE, items.length - rowCount);
  return (
    <View>
      {items.slice(0, rowCount).map(renderItem)}
      {nextCount > 0 && (
        <TextButton
          label={`Show ${nextCount} more`}
          onPress={() => setRowCount(rowCount + nextCount)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
