import { listPendingEntries } from '@/database/repositories/outboxRepository';
import type { Unsubscribe } from '@/domain/emitter';
import type { AppStatus } from '@/platform/types';

import type { SyncActivity } from './syncEngine';
import type { AppServices } from '../appServices';
import { logError } from '../logError';

const DEBOUNCE_MS = 1500;
const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** After a failure the delay doubles, and jitter keeps devices from retrying together. */
function getNextSyncDelayMs({ failure, consecutiveFailureCount }: SyncActivity): number {
  if (consecutiveFailureCount === 0) return POLL_INTERVAL_MS;
  const backoffMs = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** (consecutiveFailureCount - 1),
  );
  return (failure?.retryAfterMs ?? 0) + (backoffMs * (1 + Math.random())) / 2;
}

/** Syncs now, after local changes, on resume, on reconnection and periodically in the foreground. */
export function startSyncScheduler({
  adapters,
  database,
  session,
  sync,
}: AppServices): Unsubscribe {
  let nextSyncTimeout: ReturnType<typeof setTimeout> | undefined;
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;
  let isInBackground = false;
  let wasConnected: boolean | undefined;

  function scheduleNextSync() {
    clearTimeout(nextSyncTimeout);
    const activity = sync.getActivity();
    if (activity.isSyncing || isInBackground || !session.getSession()) return;
    nextSyncTimeout = setTimeout(sync.syncNow, getNextSyncDelayMs(activity));
  }

  function syncPendingChanges() {
    // During a backoff, the scheduled retry sends them.
    if (sync.getActivity().consecutiveFailureCount > 0) return;
    listPendingEntries(database.reader, 0, 1)
      .then((entries) => (entries.length > 0 ? sync.syncNow() : undefined))
      .catch((error) => logError('Syncing pending changes', error));
  }

  function handleAppStatus(status: AppStatus) {
    isInBackground = status === 'background';
    if (status === 'active') void sync.syncNow();
    if (status === 'background') {
      clearTimeout(nextSyncTimeout);
      // The system may suspend the app before the debounce ends.
      syncPendingChanges();
    }
  }

  const subscriptions = [
    sync.subscribe(scheduleNextSync),
    adapters.appLifecycle.subscribe(handleAppStatus),
    adapters.connectivity.subscribe((isConnected) => {
      // NetInfo also reports changes of signal strength. A sync while offline only sets the status.
      if (isConnected !== wasConnected) void sync.syncNow();
      wasConnected = isConnected;
    }),
    database.subscribe((topics) => {
      if (!topics.has('outbox') || !session.getSession()) return;
      clearTimeout(debounceTimeout);
      debounceTimeout = setTimeout(syncPendingChanges, DEBOUNCE_MS);
    }),
  ];
  void sync.syncNow();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(nextSyncTimeout);
    clearTimeout(debounceTimeout);
  };
}
