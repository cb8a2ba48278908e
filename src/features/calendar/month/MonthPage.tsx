import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HStack } from '@/components/ui/Stack';
import { getQueryRange } from '@/domain/calendar/calendarPages';
import { splitIntoChunks } from '@/domain/collections';
import { formatCount } from '@/domain/text';
import { formatDate } from '@/domain/time/formatTime';
import { getMonthStart, listDates, type LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { SPACING } from '@/theme';

import { MonthCell } from './MonthCell';
import { MONTH_PADDING } from './monthGeometry';
import { EmptyDayRow } from '../items/EmptyDayRow';
import { ItemRow } from '../items/ItemRow';
import { useItemActions } from '../items/useItemActions';
import { useCalendarItems } from '../useCalendarItems';

type Props = { selectedDate: LocalDate; onSelect(date: LocalDate): void };

/** The month of `selectedDate`, above the items of that date. */
export const MonthPage = memo(function MonthPage({ selectedDate, onSelect }: Props) {
  const today = useToday();
  const actions = useItemActions();
  const range = getQueryRange('month', selectedDate, useSettings().weekStart);
  const itemsByDate = useCalendarItems(range).data;
  const selectedItems = itemsByDate?.get(selectedDate) ?? [];

  return (
    <>
      {splitIntoChunks(listDates(range), 7).map((dates) => (
        <HStack key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <MonthCell
              key={date}
              date={date}
              items={itemsByDate?.get(date) ?? []}
              isSelected={date === selectedDate}
              isToday={date === today}
              isInMonth={getMonthStart(date) === getMonthStart(selectedDate)}
              actions={actions}
              onPress={() => onSelect(date)}
            />
          ))}
        </HStack>
      ))}
      {itemsByDate && (
        <View style={styles.list}>
          <SectionHeader
            title={formatDate(selectedDate, 'dddd D')}
            detail={formatCount(selectedItems.length, 'item')}
          />
          <RowGroup>
            {selectedItems.length === 0 && <EmptyDayRow date={selectedDate} />}
            {selectedItems.map((item) => (
              <ItemRow key={item.key} item={item} date={selectedDate} actions={actions} />
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  week: { paddingHorizontal: MONTH_PADDING },
  list: { paddingHorizontal: SPACING.lg },
});
