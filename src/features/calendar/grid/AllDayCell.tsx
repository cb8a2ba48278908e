import { StyleSheet, View } from 'react-native';

import { countHabits, truncateItems, type CalendarItem } from '@/domain/calendar/calendarItem';
import { formatDate } from '@/domain/time/formatTime';
import type { LocalDate } from '@/domain/time/localTime';
import { SPACING } from '@/theme';

import { AllDayChip } from './AllDayChip';
import { useDragSourceStyle } from '../drag/dragState';
import { getItemColor, ITEM_APPEARANCES } from '../items/itemAppearance';
import { ItemMarker } from '../items/ItemMarker';
import type { ItemActions } from '../items/useItemActions';
import { useItemListSheet } from '../items/useItemListSheet';

type ItemChipProps = { item: CalendarItem; isCompact: boolean; actions: ItemActions };

function ItemChip({ item, isCompact, actions }: ItemChipProps) {
  const dragSourceStyle = useDragSourceStyle(item);
  return (
    <AllDayChip
      {...actions.getPressProps(item)}
      label={item.title}
      color={getItemColor(item)}
      isCompact={isCompact}
      isStruckThrough={item.isDone}
      marker={<ItemMarker item={item} actions={actions} style={StyleSheet.absoluteFill} />}
      style={[styles.itemChip, dragSourceStyle]}
    />
  );
}

type Props = Omit<ItemChipProps, 'item'> & {
  date: LocalDate;
  items: readonly CalendarItem[];
  /** Infinity while the row is expanded. */
  slotCount: number;
  onExpand(): void;
};

/** The all-day items of one date. Its habits, timed ones included, share one chip. */
export function AllDayCell({ date, items, slotCount, isCompact, actions, onExpand }: Props) {
  const showItemList = useItemListSheet();
  const { doneCount, totalCount } = countHabits(items);
  const allDayItems = items.filter((item) => item.isAllDay && item.type !== 'habit');
  const { visibleItems, hiddenCount } = truncateItems(
    allDayItems,
    slotCount - Math.min(totalCount, 1),
  );
  const { icon, color } = ITEM_APPEARANCES.habit;
  const dateLabel = formatDate(date, 'ddd D MMM');

  return (
    <View
      style={isCompact ? styles.column : [styles.row, slotCount === Infinity && styles.wrappingRow]}
    >
      {totalCount > 0 && (
        <AllDayChip
          aria-label={`Habits, ${dateLabel}, ${doneCount} of ${totalCount} done`}
          label={`${isCompact ? '' : 'Habits '}${doneCount}/${totalCount}`}
          color={color}
          isCompact={isCompact}
          icon={icon}
          onPress={() =>
            showItemList({ title: 'Habits', date, isListed: ({ type }) => type === 'habit' })
          }
        />
      )}
      {visibleItems.map((item) => (
        <ItemChip key={item.key} item={item} isCompact={isCompact} actions={actions} />
      ))}
      {hiddenCount > 0 && (
        <AllDayChip
          aria-label={`${hiddenCount} more all-day items, ${dateLabel}`}
          label={`+${hiddenCount}`}
          color="textSecondary"
          isCompact={isCompact}
          onPress={onExpand}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.xxs, paddingHorizontal: 1, paddingBottom: SPACING.xxs },
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs + SPACING.xxs,
    padding: SPACING.sm,
    paddingLeft: 1,
  },
  wrappingRow: { flexWrap: 'wrap' },
  itemChip: { flexShrink: 1 },
});
