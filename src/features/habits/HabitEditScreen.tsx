import Bell from 'lucide-react-native/icons/bell';
import Target from 'lucide-react-native/icons/target';

import { ClearableRow } from '@/components/forms/ClearableRow';
import { EditorLoader } from '@/components/forms/EditorLoader';
import { FormBody } from '@/components/forms/FormBody';
import { IconField } from '@/components/forms/IconField';
import { Stepper } from '@/components/forms/Stepper';
import { TextField } from '@/components/forms/TextField';
import { useEditorForm } from '@/components/forms/useEditorForm';
import { WeekdayField } from '@/components/forms/WeekdayField';
import { HABIT_ICONS } from '@/components/planner/habitIcons';
import { useTimePicker } from '@/components/sheets/useTimePicker';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  EVERY_WEEKDAY,
  habitFieldsSchema,
  MAX_TARGET_PER_DAY,
  type Habit,
  type HabitFields,
  type HabitInput,
} from '@/domain/planner/habit';
import { getSchemaDefaults } from '@/domain/records/fieldSchemas';
import { WORKING_WEEKDAYS } from '@/domain/recurrence/recurrence';
import { quoteTitle } from '@/domain/text';
import { useToday } from '@/hooks/useClock';
import { useExecuteCommand, useRunCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { resolveEditorChanges } from '@/services/editorChanges';
import { createHabit, deleteHabit, updateHabit } from '@/services/planner/habits';

const DEFAULT_REMINDER_TIME = '09:00';
const SCHEDULE_OPTIONS = [
  { value: true, label: 'Every day' },
  { value: false, label: 'Chosen days' },
];

type FormProps = { habit: Habit | null; initialValues?: Partial<HabitInput> };

function HabitForm({ habit, initialValues }: FormProps) {
  const execute = useExecuteCommand();
  const runCommand = useRunCommand();
  const pickTime = useTimePicker();
  const { formatTime } = useFormatters();
  const draft = { ...getSchemaDefaults(habitFieldsSchema), name: '', startDate: useToday() };
  const form = useEditorForm<HabitFields, HabitFields>({
    schema: habitFieldsSchema,
    defaultValues: habit ?? { ...draft, ...initialValues },
    onSubmit: (fields) =>
      execute(
        async (tx) =>
          habit
            ? updateHabit(tx, habit.id, await resolveEditorChanges(tx, 'habit', habit, fields))
            : createHabit(tx, fields),
        { undoMessage: habit ? 'Habit saved' : 'Habit added' },
      ),
  });
  const { values, setValues, getError } = form;
  const isDaily = values.weekdays.length === EVERY_WEEKDAY.length;

  async function changeReminderTime() {
    const reminderTime = await pickTime(values.reminderTime ?? DEFAULT_REMINDER_TIME);
    if (reminderTime) setValues({ reminderTime });
  }

  async function deleteAndClose({ id, name }: Habit) {
    const undoMessage = `${quoteTitle(name)} deleted`;
    if (await runCommand((tx) => deleteHabit(tx, id), { undoMessage })) {
      form.closeEditorAndDetail('HabitDetail');
    }
  }

  return (
    <StackScreen title={habit ? 'Edit habit' : 'New habit'} isForm>
      <FormBody
        form={form}
        saveLabel="Save habit"
        deleteAction={habit && { label: 'Delete habit', onPress: () => deleteAndClose(habit) }}
      >
        <TextField
          label="Name"
          placeholder="Read 20 pages"
          autoFocus={!habit}
          value={values.name}
          onChangeText={(name) => setValues({ name })}
          error={getError('name')}
        />
        <Section title="Schedule" detail={habit ? 'A change applies from today' : undefined}>
          <SegmentedControl
            label="Schedule"
            options={SCHEDULE_OPTIONS}
            value={isDaily}
            onChange={(isEveryDay) =>
              setValues({ weekdays: isEveryDay ? EVERY_WEEKDAY : WORKING_WEEKDAYS })
            }
          />
        </Section>
        {!isDaily && (
          <WeekdayField
            weekdays={values.weekdays}
            onChange={(weekdays) => setValues({ weekdays })}
            error={getError('weekdays')}
          />
        )}
        <RowGroup>
          <Row
            icon={Target}
            title="Times a day"
            trailingControl={
              <Stepper
                label="times a day"
                value={values.targetPerDay}
                min={1}
                max={MAX_TARGET_PER_DAY}
                onChange={(targetPerDay) => setValues({ targetPerDay })}
              />
            }
          />
          <ClearableRow
            icon={Bell}
            title="Reminder"
            value={values.reminderTime && formatTime(values.reminderTime)}
            onPress={changeReminderTime}
            onClear={() => setValues({ reminderTime: null })}
          />
        </RowGroup>
        <Section title="Icon">
          <IconField
            icons={HABIT_ICONS}
            value={values.icon}
            color="green"
            onChange={(icon) => setValues({ icon })}
          />
        </Section>
      </FormBody>
    </StackScreen>
  );
}

export function HabitEditScreen({ route: { params } }: ScreenProps<'HabitEdit'>) {
  return (
    <EditorLoader title="Edit habit" type="habit" id={params.habitId}>
      {(habit) => <HabitForm habit={habit} initialValues={params.initialValues} />}
    </EditorLoader>
  );
}
