import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { ClearableRow } from '@/components/forms/ClearableRow';
import type { ValidatedForm } from '@/components/forms/useValidatedForm';
import { useHabitPicker } from '@/components/planner/useHabitPicker';
import { useTaskPicker } from '@/components/planner/useTaskPicker';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/SectionHeader';
import type { ReminderFields } from '@/domain/planner/reminder';
import { useRecord } from '@/hooks/useRecords';

export function ReminderLinkFields({
  form: { values, setValues },
}: {
  form: ValidatedForm<ReminderFields>;
}) {
  const { navigate } = useNavigation();
  const pickTask = useTaskPicker();
  const pickHabit = useHabitPicker();
  const { linkedType, linkedId } = values;
  const task = useRecord('task', linkedType === 'task' ? linkedId : null).data;
  const habit = useRecord('habit', linkedType === 'habit' ? linkedId : null).data;
  const clearLink = () => setValues({ linkedType: 'none', linkedId: null });

  async function linkTask() {
    const taskId = await pickTask(linkedId);
    if (taskId) setValues({ linkedType: 'task', linkedId: taskId });
  }

  async function linkHabit() {
    const habitId = await pickHabit(linkedId);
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
    <Section title="Linked to" action={openTaskAction ?? openHabitAction ?? undefined}>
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
