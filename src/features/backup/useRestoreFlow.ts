import { useState } from 'react';

import type { Backup } from '@/domain/backup/parseBackup';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import {
  previewRestore,
  readBackupFile,
  restoreBackup,
  type RestorePreview,
} from '@/services/backup/restoreBackup';
import { completeWelcome } from '@/services/firstLaunch';
import { reportError } from '@/services/logError';

export type LoadedBackup = { fileName: string; backup: Backup; preview: RestorePreview };

type RestoreState =
  | { step: 'choose'; error?: string }
  | { step: 'reading' }
  | { step: 'preview'; loaded: LoadedBackup }
  | { step: 'restoring'; fraction: number }
  | { step: 'finished' };

export function useRestoreFlow() {
  const { adapters, database } = useServices();
  const execute = useExecuteCommand();
  const [state, setState] = useState<RestoreState>({ step: 'choose' });
  const showError = (error: unknown) =>
    setState({ step: 'choose', error: reportError('Restore', error) });

  async function loadFile() {
    const file = await adapters.fileAccess.pickFile();
    if (!file) return;
    setState({ step: 'reading' });
    const backup = await readBackupFile(file);
    const preview = await previewRestore(database.reader, backup);
    setState({ step: 'preview', loaded: { fileName: file.name, backup, preview } });
  }

  async function applyBackup(backup: Backup, revivesDeleted: boolean) {
    const onProgress = (fraction: number) => setState({ step: 'restoring', fraction });
    onProgress(0);
    await execute(async (tx) => {
      await restoreBackup(tx, backup, { revivesDeleted, onProgress });
      await completeWelcome(tx);
    });
    setState({ step: 'finished' });
  }

  return {
    state,
    chooseFile: () => loadFile().catch(showError),
    startRestore: (backup: Backup, revivesDeleted: boolean) =>
      applyBackup(backup, revivesDeleted).catch(showError),
  };
}
