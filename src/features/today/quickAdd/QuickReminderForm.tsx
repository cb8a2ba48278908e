import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';

import { FieldError } from '@/components/forms/FieldError';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { useReminderSchedulePickers } from '@/components/planner/useReminderSchedulePickers';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { createReminderDraft, reminderFieldsSchema } from '@/domain/planner/reminder';
import { useLocalNow } from '@/hooks/useClock';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { createReminder } from '@/services/planner/reminders';

import { QuickAddBody, type QuickFormProps } from './QuickAddBody';
import { QuickTextField } from './QuickTextField';
import { RepeatChip } from './RepeatChip';

export function QuickReminderForm({ text, onChangeText, onClose }: QuickFormProps) {
  const { navigate } = useNavigation();
  const execute = useExecuteCommand();
  const { formatDay, formatTime } = useFormatters();
  const form = useValidatedForm({
    schema: reminderFieldsSchema,
    defaultValues: createReminderDraft(useLocalNow(), { title: text }),
    onSubmit: (fields) =>
      execute((tx) => createReminder(tx, fields), { undoMessage: 'Reminder added' }).then(onClose),
  });
  const schedule = useReminderSchedulePickers(form);

  function openEditor() {
    onClose();
    navigate('ReminderEdit', { initialValues: form.values });
  }

  return (
    <QuickAddBody form={form} submitLabel="Add reminder" onMoreOptions={openEditor}>
      <QuickTextField
        form={form}
        name="title"
        label="Title"
        placeholder="Remind me to…"
        onChangeText={onChangeText}
      />
      <ChipRow isFullBleed>
        <Chip
          icon={Calendar}
          label={formatDay(schedule.date)}
          isSelected
          onPress={schedule.changeDate}
        />
        <Chip
          icon={Clock}
          label={formatTime(schedule.time)}
          isSelected
          onPress={schedule.changeTime}
        />
        <RepeatChip
          repeatRule={form.values.repeatRule}
          startDate={schedule.date}
          onChange={(repeatRule) => form.setValues({ repeatRule })}
        />
      </ChipRow>
      <FieldError message={form.getError('repeatRule')} />
    </QuickAddBody>
  );
}
