import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import { EditorLoader } from '@/components/forms/EditorLoader';
import { FieldError } from '@/components/forms/FieldError';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { useEditorForm } from '@/components/forms/useEditorForm';
import { RepeatRow } from '@/components/planner/RepeatRow';
import { useReminderActions } from '@/components/planner/useReminderActions';
import { useReminderSchedulePickers } from '@/components/planner/useReminderSchedulePickers';
import { useSaveOccurrence } from '@/components/planner/useSaveOccurrence';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { HStack } from '@/components/ui/Stack';
import {
  createReminderDraft,
  isReminderDone,
  reminderFieldsSchema,
  type Reminder,
  type ReminderFields,
} from '@/domain/planner/reminder';
import { projectOccurrence } from '@/domain/planner/seriesRecord';
import { useLocalNow } from '@/hooks/useClock';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import type { RootStackParams, ScreenProps } from '@/navigation/types';
import { createReminder } from '@/services/planner/reminders';

import { ReminderLinkFields } from './ReminderLinkFields';

type FormProps = RootStackParams['ReminderEdit'] & { reminder: Reminder | null };

function ReminderForm({ reminder, occurrenceDate, initialValues }: FormProps) {
  const now = useLocalNow();
  const execute = useExecuteCommand();
  const saveOccurrence = useSaveOccurrence();
  const { toggleReminder, requestSnooze, requestDeleteReminder } = useReminderActions();
  const { formatDay, formatTime } = useFormatters();

  const occurrence = reminder && projectOccurrence(reminder, occurrenceDate);
  const form = useEditorForm<ReminderFields, ReminderFields>({
    schema: reminderFieldsSchema,
    defaultValues: occurrence ?? createReminderDraft(now, initialValues),
    hasCarriedInput: Boolean(initialValues?.title),
    onSubmit: (fields) =>
      reminder
        ? saveOccurrence({ type: 'reminder', baseline: reminder, occurrenceDate, fields })
        : execute((tx) => createReminder(tx, fields), { undoMessage: 'Reminder added' }),
  });
  const { values, setValues, getError } = form;
  const schedule = useReminderSchedulePickers(form, occurrence?.repeatRule);
  const hasPassed = values.fireAt <= now;
  const isAwaitingAction = !form.isDirty && hasPassed && !isReminderDone(values, values.fireAt);

  async function closeOnSuccess(action: Promise<boolean>) {
    if (await action) form.closeEditor();
  }

  return (
    <StackScreen title={reminder ? 'Reminder' : 'New reminder'} isForm>
      <FormBody
        form={form}
        saveLabel="Save reminder"
        deleteAction={
          reminder && {
            label: 'Delete reminder',
            onPress: () => closeOnSuccess(requestDeleteReminder(reminder, occurrenceDate)),
          }
        }
      >
        <TextField
          label="Title"
          placeholder="Remind me to…"
          autoFocus={!reminder}
          value={values.title}
          onChangeText={(title) => setValues({ title })}
          error={getError('title')}
        />
        {reminder && isAwaitingAction && (
          <HStack gap="md">
            <Button
              label="Snooze"
              icon={AlarmClockPlus}
              variant="secondary"
              isFlexible
              onPress={() => closeOnSuccess(requestSnooze(reminder))}
            />
            <Button
              label="Done"
              icon={Check}
              variant="secondary"
              isFlexible
              onPress={() => closeOnSuccess(toggleReminder(reminder, values.fireAt))}
            />
          </HStack>
        )}
        <Section
          title="When"
          detail={hasPassed && !values.repeatRule ? 'This time has passed' : undefined}
        >
          <RowGroup>
            <Row
              icon={Calendar}
              title="Date"
              value={formatDay(schedule.date)}
              hasChevron
              onPress={schedule.changeDate}
            />
            <Row
              icon={Clock}
              title="Time"
              value={formatTime(schedule.time)}
              hasChevron
              onPress={schedule.changeTime}
            />
            <RepeatRow
              repeatRule={values.repeatRule}
              startDate={schedule.date}
              onChange={(repeatRule) => setValues({ repeatRule })}
            />
          </RowGroup>
          <FieldError message={getError('repeatRule')} />
        </Section>
        <ReminderLinkFields form={form} />
      </FormBody>
    </StackScreen>
  );
}

export function ReminderEditScreen({ route: { params } }: ScreenProps<'ReminderEdit'>) {
  return (
    <EditorLoader title="Reminder" type="reminder" id={params.reminderId}>
      {(reminder) => <ReminderForm reminder={reminder} {...params} />}
    </EditorLoader>
  );
}
