import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';

import { FieldError } from '@/components/forms/FieldError';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { useTaskSchedulePickers } from '@/components/planner/useTaskSchedulePickers';
import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { createTaskDraft, PRIORITY_OPTIONS, taskFieldsSchema } from '@/domain/planner/task';
import { getTimePart } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { createTask } from '@/services/planner/tasks';

import { QuickAddBody, type QuickFormProps } from './QuickAddBody';
import { QuickTextField } from './QuickTextField';
import { RepeatChip } from './RepeatChip';

export function QuickTaskForm({ text, onChangeText, onClose }: QuickFormProps) {
  const { navigate } = useNavigation();
  const execute = useExecuteCommand();
  const pickOption = useOptionPicker();
  const { formatDay, formatTime } = useFormatters();
  const form = useValidatedForm({
    schema: taskFieldsSchema,
    defaultValues: createTaskDraft(useToday(), { title: text }),
    onSubmit: (fields) =>
      execute((tx) => createTask(tx, fields), { undoMessage: 'Task added' }).then(onClose),
  });
  const schedule = useTaskSchedulePickers(form);
  const { dueAt, isAllDay, priority, repeatRule } = form.values;
  const hasTime = dueAt !== null && !isAllDay;

  async function changePriority() {
    const selected = await pickOption({
      title: 'Priority',
      options: PRIORITY_OPTIONS,
      selectedValue: priority,
    });
    if (selected !== undefined) form.setValues({ priority: selected });
  }

  function openEditor() {
    onClose();
    navigate('TaskEdit', { initialValues: form.values });
  }

  return (
    <QuickAddBody form={form} submitLabel="Add task" onMoreOptions={openEditor}>
      <QuickTextField
        form={form}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        onChangeText={onChangeText}
      />
      <ChipRow isFullBleed>
        <Chip
          icon={Calendar}
          label={dueAt ? formatDay(schedule.startDate) : 'Date'}
          isSelected={dueAt !== null}
          onPress={schedule.changeDate}
          onClear={dueAt ? schedule.clearDate : undefined}
        />
        <Chip
          icon={Clock}
          label={hasTime ? formatTime(getTimePart(dueAt)) : 'Time'}
          isSelected={hasTime}
          onPress={schedule.changeTime}
          onClear={hasTime ? schedule.clearTime : undefined}
        />
        <Chip
          icon={Flag}
          label={priority > 0 ? PRIORITY_OPTIONS[priority].label : 'Priority'}
          isSelected={priority > 0}
          onPress={changePriority}
        />
        <RepeatChip
          repeatRule={repeatRule}
          startDate={schedule.startDate}
          onChange={schedule.setRepeatRule}
        />
      </ChipRow>
      <FieldError message={form.getError('repeatRule')} />
    </QuickAddBody>
  );
}
