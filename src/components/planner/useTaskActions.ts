import { useNavigation } from '@react-navigation/native';

import type { Task } from '@/domain/planner/task';
import { quoteTitle } from '@/domain/text';
import type { LocalDate } from '@/domain/time/localTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useServices';
import { completeTask, reopenTask } from '@/services/planner/tasks';

import { useDeleteOccurrence } from './useDeleteOccurrence';

/** `occurrenceDate` names a projected occurrence. The async actions resolve to true on success. */
export function useTaskActions() {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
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

    requestDeleteTask: useDeleteOccurrence('task'),
  };
}
