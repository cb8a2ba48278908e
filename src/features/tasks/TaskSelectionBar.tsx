import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useDatePicker } from '@/components/sheets/useDatePicker';
import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import { IconButton } from '@/components/ui/IconButton';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { getSeries } from '@/domain/planner/seriesRecord';
import type { Task } from '@/domain/planner/task';
import { formatCount } from '@/domain/text';
import { useRunCommand } from '@/hooks/useCommand';
import type { Command } from '@/services/executeCommand';
import { completeTasks, deleteTasks, moveTasksToDate } from '@/services/planner/tasks';

const DELETE_SCOPE_OPTIONS = [
  { value: 'this', label: 'Only these', description: 'Repeating tasks carry on' },
  { value: 'all', label: 'These and their repeats', description: 'Completed ones stay' },
] as const;

type Props = { selectedTasks: readonly Task[]; onFinish(): void };

export function TaskSelectionBar({ selectedTasks, onFinish }: Props) {
  const runCommand = useRunCommand();
  const pickDate = useDatePicker();
  const pickOption = useOptionPicker();
  const ids = selectedTasks.map(({ id }) => id);
  const countLabel = formatCount(ids.length, 'task');

  async function runBulkCommand(command: Command<unknown>, resultLabel: string) {
    if (await runCommand(command, { undoMessage: `${countLabel} ${resultLabel}` })) onFinish();
  }

  async function moveSelection() {
    const date = await pickDate({ title: `Move ${countLabel} to`, value: null });
    if (date) await runBulkCommand((tx) => moveTasksToDate(tx, ids, date), 'moved');
  }

  async function deleteSelection() {
    const scope = selectedTasks.some(getSeries)
      ? await pickOption({ title: `Delete ${countLabel}?`, options: DELETE_SCOPE_OPTIONS })
      : 'this';
    if (scope) await runBulkCommand((tx) => deleteTasks(tx, ids, scope), 'deleted');
  }

  return (
    <SelectionBar selectedCount={ids.length} onCancel={onFinish}>
      <IconButton
        icon={Check}
        color="green"
        label="Complete selected"
        isDisabled={ids.length === 0}
        onPress={() => runBulkCommand((tx) => completeTasks(tx, ids), 'done')}
      />
      <IconButton
        icon={CalendarArrowUp}
        color="text"
        label="Move selected"
        isDisabled={ids.length === 0}
        onPress={moveSelection}
      />
      <IconButton
        icon={Trash2}
        color="red"
        label="Delete selected"
        isDisabled={ids.length === 0}
        onPress={deleteSelection}
      />
    </SelectionBar>
  );
}
