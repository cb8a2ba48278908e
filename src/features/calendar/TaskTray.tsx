import { FlatList, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { getDatePart } from '@/domain/time/localTime';
import { useLocalNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import { listTrayItems } from '@/services/calendar/trayItems';
import { createStyles, RADIUS, SPACING } from '@/theme';

import { useCalendarStore } from './calendarStore';
import { useDragSourceStyle } from './drag/dragState';
import { useItemActions, type ItemActions } from './items/useItemActions';

const CARD_HEIGHT = 48;

function TrayCard({ item, actions }: { item: CalendarItem<'task'>; actions: ItemActions }) {
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const dragSourceStyle = useDragSourceStyle(item);
  const { dueAt } = item.record;
  const status = dueAt === null ? 'No date' : `Overdue · ${formatDay(getDatePart(dueAt), 'D MMM')}`;
  return (
    <Touchable
      {...actions.getPressProps(item)}
      aria-label={`${item.title}, ${status}`}
      style={[styles.card, dragSourceStyle]}
    >
      <Text variant="label" numberOfLines={1}>
        {item.title}
      </Text>
      <Text variant="footnote" color={dueAt === null ? 'textSecondary' : 'red'}>
        {status}
      </Text>
    </Touchable>
  );
}

/** The overdue and unscheduled tasks, shown while the toolbar's tray button is selected. */
export function TaskTray({ hint }: { hint: string }) {
  const styles = useStyles();
  const now = useLocalNow();
  const actions = useItemActions();
  const isOpen = useCalendarStore((state) => state.isTrayOpen);
  const { limit, loadNextPage } = usePageLimit();
  const {
    data: items,
    isError,
    refetch,
  } = useDatabaseQuery({
    key: ['trayItems', now, limit],
    topics: ['task', 'project'],
    read: (db) => listTrayItems(db, now, limit),
    keepsPreviousData: true,
    isEnabled: isOpen,
  });

  if (!isOpen) return null;
  if (isError) return <TextButton label="These tasks didn’t load. Retry" onPress={refetch} />;
  return (
    <View style={styles.tray}>
      <FlatList
        horizontal
        data={items}
        renderItem={({ item }) => <TrayCard item={item} actions={actions} />}
        onEndReached={() => loadNextPage(items?.length ?? 0)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.cards, items === undefined && styles.loadingCards]}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        {items?.length === 0 ? 'Nothing is overdue or waiting for a date.' : hint}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tray: {
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    marginBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  cards: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  loadingCards: { height: CARD_HEIGHT },
  card: {
    maxWidth: 180,
    minHeight: CARD_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
}));
