import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { ClearableRow } from '@/components/forms/ClearableRow';
import type { ValidatedForm } from '@/components/forms/useValidatedForm';
import { getHabitIcon } from '@/components/planner/habitIcons';
import { useTaskPicker } from '@/components/planner/useTaskPicker';
import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/SectionHeader';
import type { ReminderFields } from '@/domain/planner/reminder';
import { useRecord, useRecords } from '@/hooks/useRecords';

export function ReminderLinkFields({
  form: { values, setValues },
}: {
  form: ValidatedForm<ReminderFields>;
}) {
  const { navigate } = useNavigation();
  const pickTask = useTaskPicker();
  const pickOption = useOptionPicker();
  const { linkedType, linkedId } = values;
  const { data: habits = [] } = useRecords('habit');
  const task = useRecord('task', linkedType === 'task' ? linkedId : null).data;
  const habit = habits.find(({ id }) => id === linkedId);
  const clearLink = () => setValues({ linkedType: 'none', linkedId: null });

  async function linkTask() {
    const taskId = await pickTask(linkedId);
    if (taskId) setValues({ linkedType: 'task', linkedId: taskId });
  }

  async function linkHabit() {
    const habitId = await pickOption({
      title: 'Choose a habit',
      emptyHint: 'Add a habit in the Habits tab first.',
      options: habits
        .filter(({ archived }) => !archived)
        .map(({ id, name, icon }) => ({
          value: id,
          label: name,
          icon: getHabitIcon(icon),
          color: 'green' as const,
        })),
      selectedValue: habit?.id,
    });
    if (habitId) setValues({ linkedType: 'habit', linkedId: habitId });
  }

  const openTaskAction = task && {
    label: 'Open task',
    onPress: () => navigate('TaskEdit', { taskId: task.id }),
  };
  const openHabitAction = habit && {
    label: 'Open habit',
    onPress: () => navigate('HabitDetail', { habitId: habit.id }),
  };

  return (
    <Section title="Linked to" action={openTaskAction ?? openHabitAction}>
      <RowGroup>
        <ClearableRow
          icon={SquareCheck}
          title="Task"
          value={task?.title}
          onPress={linkTask}
          onClear={clearLink}
        />
        <ClearableRow
          icon={Flame}
          title="Habit"
          value={habit?.name}
          onPress={linkHabit}
          onClear={clearLink}
        />
      </RowGroup>
    </Section>
  );
}
