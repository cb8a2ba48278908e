import { useNavigation } from '@react-navigation/native';

import type { Task } from '@/domain/planner/task';
import { quoteTitle } from '@/domain/text';
import type { LocalDate } from '@/domain/time/localTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useServices';
import { completeTask, deleteTask, reopenTask } from '@/services/planner/tasks';

import { useRepeatScopePicker } from './useRepeatScopePicker';

/** `occurrenceDate` names a projected occurrence. The async actions resolve to true on success. */
export function useTaskActions() {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const pickScope = useRepeatScopePicker();
  const { haptics } = useAdapters();

  return {
    openTask(task: Task, occurrenceDate?: LocalDate): void {
      navigation.navigate('TaskEdit', { taskId: task.id, occurrenceDate });
    },

    async toggleTask({ id, title, status }: Task, occurrenceDate?: LocalDate): Promise<boolean> {
      if (status !== 'open') {
        const undoMessage = `${quoteTitle(title)} reopened`;
        return Boolean(await runCommand((tx) => reopenTask(tx, id), { undoMessage }));
      }
      haptics.playSuccess();
      const outcome = await runCommand((tx) => completeTask(tx, { id, occurrenceDate }), {
        undoMessage: `${quoteTitle(title)} done`,
      });
      return outcome !== undefined;
    },

    async requestDeleteTask(task: Task, occurrenceDate?: LocalDate): Promise<boolean> {
      const title = quoteTitle(task.title);
      const scope = await pickScope({ title: `Delete ${title}?`, record: task, occurrenceDate });
      if (scope === undefined) return false;
      const ref = { id: task.id, occurrenceDate };
      const outcome = await runCommand((tx) => deleteTask(tx, ref, scope), {
        undoMessage: `${title} deleted`,
      });
      return outcome !== undefined;
    },
  };
}
