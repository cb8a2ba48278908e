import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { exportBackup } from '@/services/backup/exportBackup';
import { logError } from '@/services/logError';
import { useShowSnackbar } from '@/stores/snackbarStore';

/** `startExport` opens the share sheet with a backup file, and shows a failure in the snackbar. */
export function useExportBackup() {
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const [isExporting, setIsExporting] = useState(false);

  async function startExport(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    await exportBackup(services).catch((error) => {
      logError('Export', error);
      showSnackbar({
        message: 'The backup couldn’t be written. Check your free space and try again.',
      });
    });
    setIsExporting(false);
  }

  return { startExport, isExporting };
}
