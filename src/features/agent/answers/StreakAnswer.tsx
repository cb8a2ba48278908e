import { useNavigation } from '@react-navigation/native';

import type { QueryOf } from '@/api/agentApi';
import { getHabitIcon } from '@/components/planner/habitIcons';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import type { HabitDay } from '@/domain/planner/habitSchedule';
import { formatCount } from '@/domain/text';
import { useHabitSummaries } from '@/hooks/useHabitSummaries';
import type { HabitSummary } from '@/services/planner/habitQueries';

import { AnswerRow, AnswerRows } from './AnswerRows';

function describeToday({ isDone, isScheduled, count, target }: HabitDay): string {
  if (isDone) return 'Done today';
  return isScheduled ? `${count} of ${target} today` : 'Not due today';
}

export function StreakAnswer({ habitId }: QueryOf<'streak'>) {
  const { navigate } = useNavigation();
  const summariesQuery = useHabitSummaries();

  function renderStreaks(allSummaries: HabitSummary[]) {
    const summaries = allSummaries.filter(({ habit }) => habitId === null || habit.id === habitId);
    if (summaries.length === 0) {
      return (
        <Text>
          {habitId
            ? 'That habit is no longer active.'
            : 'You have no habits yet. Ask me to add one.'}
        </Text>
      );
    }
    return (
      <>
        <Text>Your current {summaries.length === 1 ? 'streak' : 'streaks'}:</Text>
        <AnswerRows items={summaries}>
          {({ habit, streak, day }) => (
            <AnswerRow
              key={habit.id}
              icon={getHabitIcon(habit.icon)}
              color="green"
              title={habit.name}
              subtitle={describeToday(day)}
              value={formatCount(streak, 'day')}
              onPress={() => navigate('HabitDetail', { habitId: habit.id })}
            />
          )}
        </AnswerRows>
      </>
    );
  }

  return (
    <QueryView query={summariesQuery} isInline>
      {renderStreaks}
    </QueryView>
  );
}
