import type { AppServices } from '@/services/appServices';
import { reportError } from '@/services/logError';
import { useShowSnackbar } from '@/stores/snackbarStore';

import { useServices } from './useServices';

/** Returns a function that runs a service action. A failure is shown and resolves to false. */
export function useRunAction() {
  const services = useServices();
  const showSnackbar = useShowSnackbar();

  return <Args extends unknown[]>(
    action: (services: AppServices, ...args: Args) => Promise<void>,
    ...args: Args
  ): Promise<boolean> =>
    action(services, ...args).then(
      () => true,
      (error) => {
        showSnackbar({ message: reportError('Action', error) });
        return false;
      },
    );
}
