import { useSyncExternalStore } from 'react';

import type { SessionUser } from '@/services/sync/syncState';

import { useServices } from './useServices';

/** Returns the signed-in user, or null. */
export function useSession(): SessionUser | null {
  const { session } = useServices();
  return useSyncExternalStore(session.subscribe, session.getSession);
}
