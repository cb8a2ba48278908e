import { useCallback } from 'react';

import type { RecordChange, TransactionResult } from '@/database/types';
import { undoChanges } from '@/database/write/undoChanges';
import { executeCommand, type Command } from '@/services/executeCommand';
import { reportError } from '@/services/logError';
import { useShowSnackbar } from '@/stores/snackbarStore';

import { useServices } from './useServices';

type CommandOptions = {
  /** Shown in the snackbar with Undo, when the command changed something. */
  undoMessage?: string;
};

/** Returns a function that executes a command and rejects when it fails. Forms use this one. */
export function useExecuteCommand() {
  const services = useServices();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    async <Result>(command: Command<Result>, { undoMessage }: CommandOptions = {}) => {
      const undoCommand = (changes: RecordChange[]) =>
        executeCommand(services, (tx) => undoChanges(tx, changes)).catch((error) =>
          showSnackbar({ message: reportError('Undo', error) }),
        );

      const outcome = await executeCommand(services, command);
      if (undoMessage !== undefined && outcome.changes.length > 0) {
        const action = { label: 'Undo', onPress: () => void undoCommand(outcome.changes) };
        showSnackbar({ message: undoMessage, action });
      }
      return outcome;
    },
    [services, showSnackbar],
  );
}

/** Like useExecuteCommand, but a failure is shown in the snackbar and resolves to undefined. */
export function useRunCommand() {
  const execute = useExecuteCommand();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    <Result>(
      command: Command<Result>,
      options?: CommandOptions,
    ): Promise<TransactionResult<Result> | undefined> =>
      execute(command, options).catch((error) => {
        showSnackbar({ message: reportError('Command', error) });
        return undefined;
      }),
    [execute, showSnackbar],
  );
}
