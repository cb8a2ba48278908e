import { createStore } from 'zustand/vanilla';

import { createMutex } from '@/domain/mutex';

import { runSync, type SyncFailure } from './runSync';
import type { SyncProgress } from './syncRun';
import type { SessionManager } from '../account/sessionManager';
import type { CoreServices } from '../coreServices';

export type SyncActivity = {
  isSyncing: boolean;
  /** Set only during a sync of several batches or pages. */
  progress: SyncProgress | null;
  /** How the last sync failed. */
  failure: SyncFailure | null;
  consecutiveFailureCount: number;
};

const IDLE_ACTIVITY: SyncActivity = {
  isSyncing: false,
  progress: null,
  failure: null,
  consecutiveFailureCount: 0,
};

export function createSyncEngine(
  { adapters, api, database }: CoreServices,
  session: SessionManager,
) {
  const activityStore = createStore(() => IDLE_ACTIVITY);
  const runExclusive = createMutex();
  let queuedSync: Promise<void> | undefined;
  let runningSync: Promise<void> | undefined;

  async function attemptSync(): Promise<SyncFailure | null> {
    const userId = session.getSession()?.userId;
    if (userId === undefined) return null;
    if (!(await adapters.connectivity.isConnected())) return { reason: 'offline' };
    activityStore.setState({ isSyncing: true });
    return runSync({
      userId,
      database,
      syncApi: api.sync,
      sendAuthenticated: session.sendAuthenticated,
      reportProgress: (progress) => activityStore.setState({ progress }),
    });
  }

  function recordOutcome(failure: SyncFailure | null): void {
    activityStore.setState(({ consecutiveFailureCount }) => ({
      ...IDLE_ACTIVITY,
      failure,
      consecutiveFailureCount:
        failure && failure.reason !== 'offline' ? consecutiveFailureCount + 1 : 0,
    }));
  }

  /** Resolves after a sync that starts after this call. Its failure is reported in the activity. */
  function syncNow(): Promise<void> {
    queuedSync ??= runExclusive(() => {
      queuedSync = undefined;
      runningSync = attemptSync()
        .then(recordOutcome)
        .finally(() => (runningSync = undefined));
      return runningSync;
    });
    return queuedSync;
  }

  return {
    syncNow,
    /** Resolves when a pull has finished or failed, and without a request when sync is off. */
    waitForPull: (): Promise<void> => runningSync ?? syncNow(),
    /** Runs an operation while no sync is running. */
    runExclusive,
    getActivity: activityStore.getState,
    subscribe: activityStore.subscribe,
  };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
