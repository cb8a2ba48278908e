import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { FormBody } from '@/components/forms/FormBody';
import { useEditorForm } from '@/components/forms/useEditorForm';
import { ProjectRow } from '@/components/planner/ProjectRow';
import { useSaveOccurrence } from '@/components/planner/useSaveOccurrence';
import { useTaskActions } from '@/components/planner/useTaskActions';
import { useActionMenu } from '@/components/sheets/useActionMenu';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getChangedFields } from '@/domain/collections';
import { projectOccurrence } from '@/domain/planner/seriesRecord';
import {
  createTaskDraft,
  PRIORITY_OPTIONS,
  taskFieldsSchema,
  type Task,
  type TaskFields,
  type TaskInput,
} from '@/domain/planner/task';
import { quoteTitle } from '@/domain/text';
import type { LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useExecuteCommand, useRunCommand } from '@/hooks/useCommand';
import { createTask, saveTaskWithStatus } from '@/services/planner/tasks';

import { TaskScheduleFields } from './TaskScheduleFields';
import { TaskTextFields } from './TaskTextFields';
import { TaskTimerRow } from './TaskTimerRow';

const STATUS_RESULT_LABELS = { open: 'reopened', done: 'done', cancelled: 'cancelled' };

type Props = { task: Task | null; occurrenceDate?: LocalDate; initialValues?: Partial<TaskInput> };

export function TaskForm({ task, occurrenceDate, initialValues }: Props) {
  const today = useToday();
  const execute = useExecuteCommand();
  const runCommand = useRunCommand();
  const saveOccurrence = useSaveOccurrence();
  const showMenu = useActionMenu();
  const { requestDeleteTask } = useTaskActions();

  const occurrence = task && projectOccurrence(task, occurrenceDate);
  const form = useEditorForm<TaskFields, TaskFields>({
    schema: taskFieldsSchema,
    defaultValues: occurrence
      ? { ...occurrence, ...initialValues }
      : createTaskDraft(today, initialValues),
    hasCarriedInput: Boolean(initialValues?.title),
    onSubmit: (fields) =>
      task
        ? saveOccurrence({ type: 'task', baseline: task, occurrenceDate, fields })
        : execute((tx) => createTask(tx, fields), { undoMessage: 'Task added' }),
  });
  const { values, setValues, closeEditor } = form;
  const isOpen = values.status === 'open';

  async function changeStatus(status: Task['status']) {
    if (!occurrence) return;
    const ref = { id: occurrence.id, occurrenceDate };
    const changes = getChangedFields<TaskFields>(occurrence, values);
    const outcome = await runCommand((tx) => saveTaskWithStatus(tx, ref, { changes, status }), {
      undoMessage: `${quoteTitle(values.title)} ${STATUS_RESULT_LABELS[status]}`,
    });
    if (outcome) closeEditor();
  }

  function openMenu() {
    const duplicateTask = () =>
      runCommand(
        (tx) =>
          createTask(tx, {
            ...values,
            status: 'open',
            completedAt: null,
            seriesId: null,
            originalDate: null,
          }),
        { undoMessage: 'Task duplicated' },
      );
    return showMenu(values.title, [
      isOpen && { label: 'Mark as done', icon: Check, onPress: () => changeStatus('done') },
      isOpen && { label: 'Cancel task', icon: Ban, onPress: () => changeStatus('cancelled') },
      !isOpen && { label: 'Reopen task', icon: Undo2, onPress: () => changeStatus('open') },
      { label: 'Duplicate', icon: Copy, onPress: duplicateTask },
    ]);
  }

  async function deleteAndClose() {
    if (task && (await requestDeleteTask(task, occurrenceDate))) closeEditor();
  }

  return (
    <StackScreen
      title={task ? 'Task' : 'New task'}
      isForm
      headerActions={task && <IconButton icon={Ellipsis} label="More actions" onPress={openMenu} />}
    >
      <FormBody
        form={form}
        saveLabel="Save task"
        deleteAction={task ? { label: 'Delete task', onPress: deleteAndClose } : undefined}
      >
        {!isOpen && (
          <Banner
            icon={values.status === 'done' ? Check : Ban}
            color={values.status === 'done' ? 'green' : 'amber'}
            title={`This task is ${STATUS_RESULT_LABELS[values.status]}`}
            action={{ label: 'Reopen', onPress: () => changeStatus('open') }}
          />
        )}
        <TaskTextFields
          form={form}
          onToggleStatus={task ? () => changeStatus(isOpen ? 'done' : 'open') : undefined}
        />
        <TaskScheduleFields form={form} storedRepeatRule={occurrence?.repeatRule ?? null} />
        <Section title="Priority">
          <SegmentedControl
            label="Priority"
            options={PRIORITY_OPTIONS}
            value={values.priority}
            onChange={(priority) => setValues({ priority })}
          />
        </Section>
        <RowGroup>
          <ProjectRow
            projectId={values.projectId}
            onChange={(projectId) => setValues({ projectId })}
          />
          {task && <TaskTimerRow taskId={task.id} />}
        </RowGroup>
      </FormBody>
    </StackScreen>
  );
}
