import { useRunCommand } from '@/hooks/useCommand';
import { moveOverdueTasksToToday } from '@/services/planner/tasks';

/** The action of an "Overdue" header. A null `projectId` moves the tasks of every project. */
export function useMoveOverdueAction(projectId: string | null) {
  const runCommand = useRunCommand();
  return {
    label: 'Move to today',
    onPress: () =>
      runCommand((tx) => moveOverdueTasksToToday(tx, projectId), { undoMessage: 'Moved to today' }),
  };
}
