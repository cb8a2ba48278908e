import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countHabits, truncateItems, type CalendarItem } from '@/domain/calendar/calendarItem';
import { formatCount } from '@/domain/text';
import { formatDate } from '@/domain/time/formatTime';
import { getDayOfMonth, type LocalDate } from '@/domain/time/localTime';
import { createStyles, RADIUS, SPACING, type ColorName } from '@/theme';

import { MONTH_ROW_HEIGHT } from './monthGeometry';
import { useDragSourceStyle } from '../drag/dragState';
import { CompactChip } from '../items/CompactChip';
import { getItemColor, GRID_FONT_SCALE, ITEM_APPEARANCES } from '../items/itemAppearance';
import type { ItemActions } from '../items/useItemActions';

const CHIP_SLOT_COUNT = 2;
const CHIP_HEIGHT = 16;
const DOT_SIZE = 6;

type Props = {
  date: LocalDate;
  items: readonly CalendarItem[];
  isSelected: boolean;
  isToday: boolean;
  isInMonth: boolean;
  actions: ItemActions;
  onPress(): void;
};

/** Too small to open by a tap, which selects its date instead. A long press drags it. */
function ItemChip({
  item,
  date,
  actions,
  onPress,
}: Pick<Props, 'date' | 'actions' | 'onPress'> & { item: CalendarItem }) {
  const dragSourceStyle = useDragSourceStyle(item);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      {...actions.getLongPressProps(item, date)}
      style={dragSourceStyle}
    >
      <CompactChip label={item.title} color={getItemColor(item)} height={CHIP_HEIGHT} />
    </Pressable>
  );
}

export function MonthCell({
  date,
  items,
  isSelected,
  isToday,
  isInMonth,
  actions,
  onPress,
}: Props) {
  const styles = useStyles();
  const { doneCount, totalCount } = countHabits(items);
  const habitDotStyle = doneCount === totalCount ? styles.doneHabitDot : styles.openHabitDot;
  const hasDiaryEntry = items.some(({ type }) => type === 'diary');
  const titledItems = items.filter(({ type }) => type !== 'habit' && type !== 'diary');
  const { visibleItems, hiddenCount } = truncateItems(titledItems, CHIP_SLOT_COUNT);
  const monthColor: ColorName = isInMonth ? 'text' : 'textSecondary';
  const unselectedColor = isToday ? 'accent' : monthColor;

  return (
    <Touchable
      role="radio"
      aria-label={`${formatDate(date, 'dddd D MMMM YYYY')}, ${formatCount(items.length, 'item')}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={styles.header}>
        <View style={[styles.dot, totalCount > 0 && habitDotStyle]} />
        <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
          <Text
            variant="label"
            weight={isInMonth ? 'semibold' : 'regular'}
            color={isSelected ? 'onAccent' : unselectedColor}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {getDayOfMonth(date)}
          </Text>
        </View>
        <View style={[styles.dot, hasDiaryEntry && styles.diaryDot]} />
      </View>
      {visibleItems.map((item) => (
        <ItemChip key={item.key} item={item} date={date} actions={actions} onPress={onPress} />
      ))}
      {hiddenCount > 0 && (
        <CompactChip label={`+${hiddenCount}`} color="textSecondary" height={CHIP_HEIGHT} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  cell: {
    flex: 1,
    height: MONTH_ROW_HEIGHT,
    gap: SPACING.xxs,
    paddingTop: SPACING.xxs,
    paddingHorizontal: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  number: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: getTint('accent') },
  selected: { backgroundColor: colors.accent },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full },
  openHabitDot: { borderWidth: 1, borderColor: colors[ITEM_APPEARANCES.habit.color] },
  doneHabitDot: { backgroundColor: colors[ITEM_APPEARANCES.habit.color] },
  diaryDot: { backgroundColor: colors[ITEM_APPEARANCES.diary.color] },
}));
