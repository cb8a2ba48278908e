import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useShowSnackbar } from '@/stores/snackbarStore';
import { useTheme } from '@/theme';

import { useServices } from './useServices';
import { useSyncBlocker } from './useSyncStatus';

/** Returns a list's `refreshControl`, or undefined when sync is off. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { sync } = useServices();
  const { colors } = useTheme();
  const showSnackbar = useShowSnackbar();
  const blocker = useSyncBlocker();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords() {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
    const { failure } = sync.getActivity();
    if (!failure) return;
    const cause = failure.reason === 'offline' ? 'You’re offline' : 'Couldn’t sync';
    showSnackbar({ message: `${cause}. Your changes are saved on this phone.` });
  }

  if (blocker !== null) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
