import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getSyncBlocker, getSyncState } from '@/services/sync/syncState';
import { buildSyncStatus, readStoredSyncStatus, type SyncStatus } from '@/services/sync/syncStatus';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** For a screen that shows the loading and error states. */
export function useSyncStatusQuery() {
  const { api, sync } = useServices();
  const user = useSession();
  const activity = useSyncExternalStore(sync.subscribe, sync.getActivity);
  const query = useDatabaseQuery({
    key: ['syncStatus'],
    topics: ['device_value', 'outbox', 'conflict'],
    read: readStoredSyncStatus,
  });
  const data =
    query.data && buildSyncStatus({ ...query.data, hasServer: api.hasServer, user, activity });
  return { ...query, data } as UseQueryResult<SyncStatus>;
}

/** Returns undefined while it loads. */
export function useSyncStatus(): SyncStatus | undefined {
  return useSyncStatusQuery().data;
}

/**
 * Returns why sync does not run, null when it does, and undefined while it loads. Unlike
 * useSyncStatus, it does not re-render its caller on each sync or local change.
 */
export function useSyncBlocker() {
  const userId = useSession()?.userId;
  return useDatabaseQuery({
    key: ['syncBlocker', userId],
    topics: ['device_value'],
    read: async (db) => getSyncBlocker(await getSyncState(db), userId),
  }).data;
}
