import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, SPACING } from '@/theme';

import { Divider } from './Card';
import { ScrollContent } from './Screen';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { useListProps } from './useListProps';

export type ListSection<Item> = {
  key: string;
  header?: SectionHeaderProps;
  items: readonly Item[];
};

type ListEntry<Item> =
  | { type: 'header'; key: string; header: SectionHeaderProps | undefined }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

type Props<Item> = {
  sections: readonly ListSection<Item>[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** Scrolls with the list, and is also shown above `empty`. */
  header?: ReactElement;
  /** Shown when there are no sections. */
  empty: ReactNode;
  onEndReached?(): void;
};

type GroupedCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a card, so that a virtualized list looks like a RowGroup. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/** A virtualized list of sections, each drawn as a header above a card of rows. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderItem,
  header,
  empty,
  onEndReached,
}: Props<Item>) {
  const styles = useStyles();
  const listProps = useListProps();
  if (sections.length === 0) {
    return (
      <ScrollContent>
        {header}
        {empty}
      </ScrollContent>
    );
  }

  const entries = sections.flatMap((section): ListEntry<Item>[] => [
    { type: 'header', key: `header/${section.key}`, header: section.header },
    ...section.items.map((item, index) => ({
      type: 'item' as const,
      key: getKey(item),
      item,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    })),
  ]);

  function renderEntry({ item: entry }: { item: ListEntry<Item> }) {
    if (entry.type === 'header') {
      return entry.header ? <SectionHeader {...entry.header} /> : <View style={styles.spacer} />;
    }
    return (
      <GroupedCell isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </GroupedCell>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header && <View style={styles.listHeader}>{header}</View>}
      onEndReached={onEndReached}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  listHeader: { paddingTop: SPACING.lg, gap: SPACING.md },
  spacer: { height: SPACING.md },
  cell: { overflow: 'hidden', backgroundColor: colors.card },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
