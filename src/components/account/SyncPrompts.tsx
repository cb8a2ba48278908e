import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSyncBlocker } from '@/hooks/useSyncStatus';
import type { SyncBlocker } from '@/services/sync/syncState';
import { useShowSnackbar } from '@/stores/snackbarStore';

type Prompt = { message: string; label: string; route: 'SignIn' | 'Sync' };

const PAUSED_PROMPT: Prompt = { message: 'Sync is paused', label: 'Review', route: 'Sync' };

const PROMPTS: Partial<Record<SyncBlocker, Prompt>> = {
  session_expired: { message: 'You’ve been signed out', label: 'Sign in again', route: 'SignIn' },
  other_owner: PAUSED_PROMPT,
  stale_dataset: PAUSED_PROMPT,
};

/** Tells the user, on any other screen and at each launch, when sync has stopped until they act. */
export function SyncPrompts() {
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const blocker = useSyncBlocker();

  useEffect(() => {
    const prompt = blocker && PROMPTS[blocker];
    const routeName = navigation.getState()?.routes.at(-1)?.name;
    if (!prompt || routeName === 'Sync' || routeName === 'SignIn') return;
    const { message, label, route } = prompt;
    showSnackbar({ message, action: { label, onPress: () => navigation.navigate(route) } });
  }, [blocker, navigation, showSnackbar]);

  return null;
}
