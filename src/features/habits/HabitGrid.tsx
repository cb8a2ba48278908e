import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { groupBy } from '@/domain/collections';
import type { HabitDay } from '@/domain/planner/habitSchedule';
import { getWeekdayInitial } from '@/domain/time/formatTime';
import { getWeekday, type LocalDate } from '@/domain/time/localTime';
import { HABIT_GRID_WEEK_COUNT } from '@/services/planner/habitQueries';
import { applyOpacity, createStyles, SPACING } from '@/theme';

import { describeHabitDay } from './describeHabitDay';

type Props = { days: HabitDay[]; today: LocalDate; onPressDay(day: HabitDay): void };

/** One row per weekday and one column per week. */
export function HabitGrid({ days, today, onPressDay }: Props) {
  const styles = useStyles();

  function renderDay(day: HabitDay) {
    if (day.date > today) return <View key={day.date} style={styles.target} />;
    return (
      <Touchable
        key={day.date}
        aria-label={describeHabitDay(day)}
        onPress={() => onPressDay(day)}
        style={styles.target}
      >
        <View
          style={[
            styles.cell,
            day.isScheduled ? styles.scheduled : day.count === 0 && styles.unscheduled,
            day.count > 0 && styles.started,
            day.isDone && styles.done,
            day.date === today && styles.today,
          ]}
        />
      </Touchable>
    );
  }

  return (
    <Card>
      <HStack gap="sm" justify="space-between" isWrapping>
        <Text role="heading" variant="heading">
          Last {HABIT_GRID_WEEK_COUNT} weeks
        </Text>
        <Text variant="caption" color="textSecondary">
          Tap a day to edit
        </Text>
      </HStack>
      <View>
        {[...groupBy(days, ({ date }) => getWeekday(date))].map(([weekday, rowDays]) => (
          <HStack key={weekday}>
            <Text aria-hidden variant="footnote" color="textSecondary" style={styles.weekday}>
              {getWeekdayInitial(weekday)}
            </Text>
            {rowDays.map(renderDay)}
          </HStack>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  weekday: { width: SPACING.lg },
  target: { flex: 1, aspectRatio: 1, padding: SPACING.xxs },
  cell: { flex: 1, borderRadius: 6 },
  unscheduled: { borderWidth: 1, borderColor: applyOpacity(colors.outline, 0.35) },
  scheduled: { backgroundColor: colors.raised },
  started: { backgroundColor: applyOpacity(colors.green, 0.4) },
  done: { backgroundColor: colors.green },
  today: { borderWidth: 2, borderColor: colors.text },
}));
