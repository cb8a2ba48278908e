import { StyleSheet, View } from 'react-native';

import { getWeekRange, listDates, type LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { RADIUS, useTheme, type ColorName } from '@/theme';

import { DayButton } from './DayButton';
import { WeekdayLabels } from './WeekdayLabels';
import { HStack } from '../ui/Stack';

const DOT_SIZE = 5;

type Props = {
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
  getDotColors(date: LocalDate): readonly ColorName[];
};

/** The week of `selectedDate`, with dots below each date. */
export function WeekStrip({ selectedDate, onSelect, getDotColors }: Props) {
  const { colors } = useTheme();
  const { weekStart } = useSettings();
  const today = useToday();
  return (
    <View>
      <WeekdayLabels />
      <HStack>
        {listDates(getWeekRange(selectedDate, weekStart)).map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            onPress={() => onSelect(date)}
          >
            <HStack gap="xxs" style={styles.dots}>
              {getDotColors(date).map((color) => (
                <View key={color} style={[styles.dot, { backgroundColor: colors[color] }]} />
              ))}
            </HStack>
          </DayButton>
        ))}
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full },
});
