import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { HabitCheckInButton } from '@/components/planner/HabitCheckInButton';
import { useHabitActions } from '@/components/planner/useHabitActions';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeHabitSchedule, type HabitDay } from '@/domain/planner/habitSchedule';
import { getWeekdayInitial } from '@/domain/time/formatTime';
import { getWeekday } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import type { HabitSummary } from '@/services/planner/habitQueries';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

import { describeHabitDay } from './describeHabitDay';

function DayCircle({ day, onPress }: { day: HabitDay; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={describeHabitDay(day)} onPress={onPress} style={styles.dayTarget}>
      <View
        style={[
          styles.circle,
          day.isScheduled && styles.scheduled,
          day.count > 0 && styles.started,
          day.isDone && styles.done,
        ]}
      >
        {day.isDone ? (
          <Icon icon={Check} color="green" size={16} />
        ) : (
          <Text variant="badge" color="textSecondary">
            {getWeekdayInitial(getWeekday(day.date))}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function HabitCard({ habit, streak, day, weekDays }: HabitSummary) {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { openHabit, editHabitDay } = useHabitActions();
  const timeLabel = habit.reminderTime === null ? '' : ` · ${formatTime(habit.reminderTime)}`;
  return (
    <Card style={styles.card}>
      <HStack gap="md">
        <Touchable
          aria-label={`${habit.name}, ${streak}-day streak`}
          onPress={() => openHabit(habit.id)}
          style={styles.labels}
        >
          <HStack gap="sm">
            <Text variant="heading" numberOfLines={2} style={styles.name}>
              {habit.name}
            </Text>
            <View>
              <Badge
                icon={Flame}
                color={streak > 0 ? 'amber' : 'textSecondary'}
                label={String(streak)}
              />
            </View>
          </HStack>
          <Text variant="caption" color="textSecondary">
            {describeHabitSchedule(habit) + timeLabel}
          </Text>
        </Touchable>
        <HabitCheckInButton habit={habit} day={day} />
      </HStack>
      <HStack justify="space-between" style={styles.week}>
        {weekDays.map((weekDay) => (
          <DayCircle
            key={weekDay.date}
            day={weekDay}
            onPress={() => editHabitDay(habit, weekDay)}
          />
        ))}
      </HStack>
    </Card>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm + SPACING.xxs },
  labels: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  name: { flexShrink: 1 },
  week: { marginHorizontal: -SPACING.sm },
  dayTarget: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  scheduled: { borderWidth: 1, borderColor: colors.outline },
  started: { borderWidth: 2, borderColor: colors.green },
  done: { borderWidth: 0, backgroundColor: getTint('green') },
}));
