import type { CategoryChange } from '@/database/repositories/categoryChangeRepository';
import { useRunCommand } from '@/hooks/useCommand';
import type { Command } from '@/services/executeCommand';
import { undoCategoryChange } from '@/services/finance/categoryChanges';
import { useShowSnackbar } from '@/stores/snackbarStore';

/** The snackbar's Undo goes through the change log, so Recent changes shows the same state. */
export function useCategoryCommand() {
  const runCommand = useRunCommand();
  const showSnackbar = useShowSnackbar();

  const undoChange = ({ id }: CategoryChange) => runCommand((tx) => undoCategoryChange(tx, id));

  function offerUndo(change: CategoryChange | undefined): void {
    if (!change) return;
    showSnackbar({
      message: change.summary,
      action: { label: 'Undo', onPress: () => undoChange(change) },
    });
  }

  async function runChange(command: Command<CategoryChange | undefined>): Promise<void> {
    offerUndo((await runCommand(command))?.result);
  }

  return { runChange, offerUndo, undoChange };
}
