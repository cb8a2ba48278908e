import { memo } from 'react';
import { View } from 'react-native';

import { getQueryRange } from '@/domain/calendar/calendarPages';
import { layOutDay } from '@/domain/calendar/dayLayout';
import { addDays, listDates, type LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { createStyles } from '@/theme';

import { EmptySlots } from './EmptySlots';
import { GRID_METRICS, type GridView } from './gridGeometry';
import { GridItem } from './GridItem';
import { GridOverflow } from './GridOverflow';
import { NowLine } from './NowLine';
import { useItemActions } from '../items/useItemActions';
import { useCalendarItems } from '../useCalendarItems';

type Props = { view: GridView; firstDate: LocalDate; columnWidth: number; hourHeight: number };

export const GridPage = memo(function GridPage({
  view,
  firstDate,
  columnWidth,
  hourHeight,
}: Props) {
  const styles = useStyles();
  const today = useToday();
  const actions = useItemActions();
  const itemsByDate = useCalendarItems(
    getQueryRange(view, firstDate, useSettings().weekStart),
  ).data;
  const { columnCount, trailingPadding, minBlockHeight, minItemWidth, overflowWidth } =
    GRID_METRICS[view];
  const minDurationMin = Math.round((minBlockHeight * 60) / hourHeight);
  const options = {
    width: columnWidth - trailingPadding,
    minItemWidth,
    overflowWidth,
    minDurationMin,
  };
  const isCompact = view === 'week';

  function renderColumn(date: LocalDate) {
    const { itemBlocks, overflowBlocks } = layOutDay(itemsByDate?.get(date) ?? [], date, options);
    return (
      <View key={date} style={[styles.column, isCompact && styles.dividedColumn]}>
        <EmptySlots date={date} hourHeight={hourHeight} />
        {itemBlocks.map((block) => (
          <GridItem
            key={block.item.key}
            block={block}
            date={date}
            hourHeight={hourHeight}
            isCompact={isCompact}
            actions={actions}
          />
        ))}
        {overflowBlocks.map((block) => (
          <GridOverflow
            key={block.startMin}
            block={block}
            date={date}
            minDurationMin={minDurationMin}
            isCompact={isCompact}
          />
        ))}
        {date === today && <NowLine />}
      </View>
    );
  }

  const dates = listDates({ from: firstDate, to: addDays(firstDate, columnCount) });
  return <View style={styles.page}>{dates.map(renderColumn)}</View>;
});

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  dividedColumn: { borderLeftWidth: 1, borderColor: colors.border },
}));
