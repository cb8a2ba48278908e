import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { useListProps } from '@/components/ui/useListProps';
import { groupBy } from '@/domain/collections';
import type { Note } from '@/domain/planner/note';
import { SPACING } from '@/theme';

import { NOTE_CARD_MARGIN, NoteCard } from './NoteCard';

const COLUMN_COUNT = 2;

/** A string is a section title. */
type GridEntry = Note | string;

function buildEntries(notes: Note[]): GridEntry[] {
  if (!notes.some(({ pinned }) => pinned)) return notes;
  return [...groupBy(notes, ({ pinned }) => (pinned ? 'Pinned' : 'Others'))].flat(2);
}

function renderEntry({ item }: { item: GridEntry }) {
  if (typeof item !== 'string') return <NoteCard note={item} />;
  return (
    <View style={styles.header}>
      <SectionHeader title={item} />
    </View>
  );
}

export function NoteGrid({ notes, onEndReached }: { notes: Note[]; onEndReached(): void }) {
  return (
    <FlashList
      {...useListProps(SPACING.lg - NOTE_CARD_MARGIN)}
      masonry
      numColumns={COLUMN_COUNT}
      data={buildEntries(notes)}
      renderItem={renderEntry}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={(entry) => typeof entry}
      overrideItemLayout={(layout, entry) => {
        layout.span = typeof entry === 'string' ? COLUMN_COUNT : 1;
      }}
      ListHeaderComponent={<View style={styles.topSpacer} />}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  topSpacer: { height: SPACING.md },
  header: { marginHorizontal: NOTE_CARD_MARGIN, marginTop: -SPACING.sm },
});
