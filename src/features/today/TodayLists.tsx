import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { HabitCheckInButton } from '@/components/planner/HabitCheckInButton';
import { getHabitIcon } from '@/components/planner/habitIcons';
import { ReminderRow } from '@/components/planner/ReminderRow';
import { TaskRow } from '@/components/planner/TaskRow';
import { useMoveOverdueAction } from '@/components/planner/useMoveOverdueAction';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import type { TaskListItem } from '@/database/repositories/taskRepository';
import type { LocalDateTime } from '@/domain/time/localTime';
import { useOpenTab } from '@/hooks/useOpenTab';
import type { HabitSummary } from '@/services/planner/habitQueries';
import type { TodayOverview } from '@/services/planner/todayOverview';
import { SPACING } from '@/theme';

// Today is not virtualized, so a longer list continues in the Tasks tab.
const MAX_TASK_ROW_COUNT = 12;

type TaskRowsProps = { tasks: TaskListItem[]; now: LocalDateTime; showsDate: boolean };

function TaskRows({ tasks, ...rowProps }: TaskRowsProps) {
  const { openProductivityTab } = useOpenTab();
  const hiddenCount = tasks.length - MAX_TASK_ROW_COUNT;
  return (
    <RowGroup>
      {tasks.slice(0, MAX_TASK_ROW_COUNT).map((task) => (
        <TaskRow key={task.id} task={task} {...rowProps} />
      ))}
      {hiddenCount > 0 && (
        <Row
          title={`${hiddenCount} more`}
          titleColor="accent"
          hasChevron
          onPress={() => openProductivityTab('Tasks')}
        />
      )}
    </RowGroup>
  );
}

function NoDueTasks({ isAllDone }: { isAllDone: boolean }) {
  return (
    <RowGroup>
      <Row
        title={isAllDone ? 'All done for today' : 'Nothing due today'}
        subtitle="Tap + to plan something"
        leading={<IconTile icon={isAllDone ? Check : Sun} color={isAllDone ? 'green' : 'amber'} />}
      />
    </RowGroup>
  );
}

function OpenHabitRow({ habit, day, streak }: HabitSummary) {
  const { navigate } = useNavigation();
  return (
    <Row
      title={habit.name}
      subtitle={streak > 0 ? `${streak}-day streak` : 'Start a streak today'}
      leading={<IconTile icon={getHabitIcon(habit.icon)} color="green" />}
      trailingControl={
        <View style={{ paddingHorizontal: SPACING.sm }}>
          <HabitCheckInButton habit={habit} day={day} />
        </View>
      }
      onPress={() => navigate('HabitDetail', { habitId: habit.id })}
    />
  );
}

export function TodayLists({ overview, now }: { overview: TodayOverview; now: LocalDateTime }) {
  const { overdueTasks, dueTasks, doneTaskCount, scheduledHabits, reminders, hasRecords } =
    overview;
  const { navigate } = useNavigation();
  const { openProductivityTab } = useOpenTab();
  const moveOverdueAction = useMoveOverdueAction(null);
  const openHabits = scheduledHabits.filter(({ day }) => !day.isDone);

  return (
    <>
      {overdueTasks.length > 0 && (
        <Section title="Overdue" titleColor="red" action={moveOverdueAction}>
          <TaskRows tasks={overdueTasks} now={now} showsDate />
        </Section>
      )}
      {hasRecords.task && (dueTasks.length > 0 || overdueTasks.length === 0) && (
        <Section
          title="Due today"
          action={{
            label: 'See all',
            accessibilityLabel: 'See all tasks',
            onPress: () => openProductivityTab('Tasks'),
          }}
        >
          {dueTasks.length > 0 ? (
            <TaskRows tasks={dueTasks} now={now} showsDate={false} />
          ) : (
            <NoDueTasks isAllDone={doneTaskCount > 0} />
          )}
        </Section>
      )}
      {openHabits.length > 0 && (
        <Section title="Habits still open">
          <RowGroup>
            {openHabits.map((summary) => (
              <OpenHabitRow key={summary.habit.id} {...summary} />
            ))}
          </RowGroup>
        </Section>
      )}
      {reminders.length > 0 && (
        <Section
          title="Upcoming reminders"
          action={{
            label: 'See all',
            accessibilityLabel: 'See all reminders',
            onPress: () => navigate('Reminders'),
          }}
        >
          <RowGroup>
            {reminders.map((item) => (
              <ReminderRow key={item.reminder.id} {...item} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
