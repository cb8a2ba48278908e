import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link from 'lucide-react-native/icons/link';

import { ClearableRow } from '@/components/forms/ClearableRow';
import { EditorLoader } from '@/components/forms/EditorLoader';
import { FormBody } from '@/components/forms/FormBody';
import { useEditorForm } from '@/components/forms/useEditorForm';
import { useTaskPicker } from '@/components/planner/useTaskPicker';
import { useDatePicker } from '@/components/sheets/useDatePicker';
import { useDurationPicker } from '@/components/sheets/useDurationPicker';
import { useTimePicker } from '@/components/sheets/useTimePicker';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import {
  fromTimeLogValues,
  timeLogSchema,
  toTimeLogValues,
  type TimeLogValues,
} from '@/domain/planner/timeLog';
import type { TimerSession } from '@/domain/planner/timerSession';
import { formatLoggedTime } from '@/domain/time/formatTime';
import { useExecuteCommand, useRunCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecords';
import { useAdapters } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/types';
import { resolveEditorChanges } from '@/services/editorChanges';
import { createTimeLog, deleteTimerSession, updateTimerSession } from '@/services/planner/timers';

function TimeLogForm({ session }: { session: TimerSession | null }) {
  const execute = useExecuteCommand();
  const runCommand = useRunCommand();
  const pickDate = useDatePicker();
  const pickTime = useTimePicker();
  const pickDuration = useDurationPicker();
  const pickTask = useTaskPicker();
  const { formatDay, formatTime } = useFormatters();
  const form = useEditorForm({
    schema: timeLogSchema,
    defaultValues: toTimeLogValues(session, useAdapters().clock.getNow()),
    onSubmit: (values) =>
      execute(
        async (tx) => {
          const fields = fromTimeLogValues(values);
          if (!session) return createTimeLog(tx, fields);
          const changes = await resolveEditorChanges(tx, 'timer_session', session, fields);
          return updateTimerSession(tx, session.id, changes);
        },
        { undoMessage: session ? 'Time log saved' : 'Time log added' },
      ),
  });
  const { date, time, loggedSec, taskId } = form.values;
  const task = useRecord('task', taskId).data;

  async function setPickedValue(key: keyof TimeLogValues, picker: Promise<unknown>) {
    const value = await picker;
    if (value) form.setValues({ [key]: value });
  }

  async function pickLoggedSec() {
    const durationMin = await pickDuration({
      title: 'Time spent',
      durationMin: Math.round(loggedSec / 60),
    });
    return durationMin && durationMin * 60;
  }

  async function deleteAndClose({ id }: TimerSession) {
    const undoMessage = 'Time log deleted';
    if (await runCommand((tx) => deleteTimerSession(tx, id), { undoMessage })) form.closeEditor();
  }

  return (
    <StackScreen title={session ? 'Time log' : 'Log time'} isForm>
      <FormBody
        form={form}
        saveLabel="Save time log"
        deleteAction={
          session && { label: 'Delete time log', onPress: () => deleteAndClose(session) }
        }
      >
        <RowGroup>
          <Row
            icon={Calendar}
            title="Date"
            value={formatDay(date)}
            hasChevron
            onPress={() => setPickedValue('date', pickDate({ title: 'Date', value: date }))}
          />
          <Row
            icon={Clock}
            title="Started"
            value={formatTime(time)}
            hasChevron
            onPress={() => setPickedValue('time', pickTime(time))}
          />
          <Row
            icon={Hourglass}
            title="Time spent"
            value={formatLoggedTime(loggedSec)}
            hasChevron
            onPress={() => setPickedValue('loggedSec', pickLoggedSec())}
          />
        </RowGroup>
        <RowGroup>
          <ClearableRow
            icon={Link}
            title="Task"
            value={task?.title}
            onPress={() => setPickedValue('taskId', pickTask(taskId))}
            onClear={() => form.setValues({ taskId: null })}
          />
        </RowGroup>
      </FormBody>
    </StackScreen>
  );
}

export function TimeLogEditScreen({ route }: ScreenProps<'TimeLogEdit'>) {
  return (
    <EditorLoader title="Time log" type="timer_session" id={route.params.timerSessionId}>
      {(session) => <TimeLogForm session={session} />}
    </EditorLoader>
  );
}
