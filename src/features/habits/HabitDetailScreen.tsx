import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';

import { useHabitActions } from '@/components/planner/useHabitActions';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScreenFooter, ScrollContent, StackScreen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { describeHabitSchedule, type HabitDay } from '@/domain/planner/habitSchedule';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/useClock';
import { useRunCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/types';
import {
  getHabitDetail,
  getHabitLifetimeTotals,
  HABIT_GRID_WEEK_COUNT,
  type HabitDetail,
} from '@/services/planner/habitQueries';
import { updateHabit } from '@/services/planner/habits';

import { HabitGrid } from './HabitGrid';

function getCheckInLabel({ count, target, isDone }: HabitDay): string {
  if (isDone) return 'Done today';
  return target > 1 ? `Check in (${count} of ${target})` : 'Check in today';
}

function HabitDetailContent({ detail, onEdit }: { detail: HabitDetail; onEdit(): void }) {
  const { habit, day, gridDays, streak, completionRate } = detail;
  const { data: totals } = useDatabaseQuery({
    key: ['habitLifetimeTotals', habit.id, day.date],
    topics: ['habit', 'habit_check'],
    read: (db) => getHabitLifetimeTotals(db, habit.id, day.date),
  });
  const runCommand = useRunCommand();
  const { formatTime } = useFormatters();
  const { checkIn, editHabitDay } = useHabitActions();
  const toggleArchived = () =>
    runCommand((tx) => updateHabit(tx, habit.id, { archived: !habit.archived }), {
      undoMessage: habit.archived ? 'Habit restored' : 'Habit archived',
    });

  return (
    <>
      <ScrollContent>
        <VStack gap="xs" align="center">
          <IconTile icon={Flame} color={streak > 0 ? 'amber' : 'textSecondary'} size={64} />
          <Text variant="display">{formatCount(streak, 'day')}</Text>
          <Text variant="caption" color="textSecondary">
            Current streak
          </Text>
        </VStack>
        <HStack gap="sm">
          <StatTile value={String(totals?.bestStreak ?? '–')} label="Best streak" />
          <StatTile
            value={completionRate === null ? '–' : `${Math.round(completionRate * 100)}%`}
            label={`Last ${HABIT_GRID_WEEK_COUNT} weeks`}
          />
          <StatTile value={String(totals?.checkInCount ?? '–')} label="Check-ins" />
        </HStack>
        <HabitGrid
          days={gridDays}
          today={day.date}
          onPressDay={(gridDay) => editHabitDay(habit, gridDay)}
        />
        <RowGroup>
          <Row
            icon={Calendar}
            title="Schedule"
            value={describeHabitSchedule(habit)}
            onPress={onEdit}
          />
          <Row
            icon={Bell}
            title="Reminder"
            value={habit.reminderTime ? formatTime(habit.reminderTime) : 'None'}
            onPress={onEdit}
          />
          {!habit.archived && <Row icon={Archive} title="Archive habit" onPress={toggleArchived} />}
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        {habit.archived ? (
          <Button label="Restore habit" icon={ArchiveRestore} isFlexible onPress={toggleArchived} />
        ) : (
          <Button
            label={getCheckInLabel(day)}
            icon={Check}
            variant={day.isDone ? 'secondary' : 'primary'}
            isFlexible
            onPress={() => checkIn(habit, day)}
          />
        )}
      </ScreenFooter>
    </>
  );
}

export function HabitDetailScreen({ route }: ScreenProps<'HabitDetail'>) {
  const { habitId } = route.params;
  const { navigate } = useNavigation();
  const today = useToday();
  const { weekStart } = useSettings();
  const query = useDatabaseQuery({
    key: ['habitDetail', habitId, today, weekStart],
    topics: ['habit', 'habit_check'],
    read: (db) => getHabitDetail(db, habitId, { today, weekStart }),
  });
  const editHabit = () => navigate('HabitEdit', { habitId });

  return (
    <StackScreen
      title={query.data?.habit.name ?? 'Habit'}
      headerActions={<IconButton icon={Pencil} size={20} label="Edit habit" onPress={editHabit} />}
    >
      <QueryView query={query}>
        {(detail) => <HabitDetailContent detail={detail} onEdit={editHabit} />}
      </QueryView>
    </StackScreen>
  );
}
