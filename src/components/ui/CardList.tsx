import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { ScrollContent } from './Screen';
import { useListProps } from './useListProps';

type Props<Item> = {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown above `footer` when there are no items. */
  empty: ReactNode;
};

/** A virtualized list in which each item is a card of its own. */
export function CardList<Item>({ items, getKey, renderItem, header, footer, empty }: Props<Item>) {
  const listProps = useListProps();
  if (items.length === 0) {
    return (
      <ScrollContent>
        {empty}
        {footer}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      ListHeaderComponent={header ?? <View style={styles.topSpacer} />}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  topSpacer: { height: SPACING.sm },
  cell: { paddingBottom: SPACING.md },
});
