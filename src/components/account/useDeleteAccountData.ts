import { useNavigation } from '@react-navigation/native';

import { useRunAction } from '@/hooks/useRunAction';
import { useServices } from '@/hooks/useServices';
import { requestAccountDataDeletion } from '@/services/sync/syncActions';
import { getSyncState } from '@/services/sync/syncState';
import { useShowSnackbar } from '@/stores/snackbarStore';

import { useConfirm } from '../sheets/useConfirm';

/** Returns the "Delete account data" flow. It opens Sign in for a signed-out user. */
export function useDeleteAccountData(): () => Promise<void> {
  const { session } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();

  return async () => {
    if (!session.getSession()) return navigation.navigate('SignIn');
    const isConfirmed = await confirm({
      title: 'Delete account data?',
      message:
        'Everything you have synced is deleted from the server for good, and sync is turned off. You keep your account and the data on this phone.',
      confirmLabel: 'Delete data',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await runAction(async (services) => {
      await requestAccountDataDeletion(services);
      await services.sync.syncNow();
      const { pendingDeletion } = await getSyncState(services.database.reader);
      showSnackbar({
        message: pendingDeletion
          ? 'Your data will be deleted once the server can be reached'
          : 'Account data deleted',
      });
    });
  };
}
