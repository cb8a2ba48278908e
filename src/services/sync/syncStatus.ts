import { countEntries } from '@/database/repositories/outboxRepository';
import { countConflicts } from '@/database/repositories/syncRecordRepository';
import type { DatabaseHandle } from '@/database/types';
import { formatCount } from '@/domain/text';

import type { SyncFailure } from './runSync';
import type { SyncActivity } from './syncEngine';
import { getSyncBlocker, getSyncState, type SessionUser, type SyncBlocker } from './syncState';

export type SyncPhase =
  'no_server' | SyncBlocker | SyncFailure['reason'] | 'syncing' | 'pending' | 'rejected' | 'synced';

export async function readStoredSyncStatus(db: DatabaseHandle) {
  return {
    state: await getSyncState(db),
    ...(await countEntries(db)),
    conflictCount: await countConflicts(db),
  };
}

type StatusSources = Awaited<ReturnType<typeof readStoredSyncStatus>> & {
  hasServer: boolean;
  user: SessionUser | null;
  activity: SyncActivity;
};

const PHASE_SUMMARIES: Record<SyncPhase, string> = {
  no_server: 'Not available in this version',
  signed_out: 'Not signed in',
  session_expired: 'Sign in again to sync',
  deletion_pending: 'Deletion pending',
  off: 'Sync is off',
  other_owner: 'Sync is paused',
  stale_dataset: 'Sync is paused',
  offline: 'Offline',
  unreachable: 'Can’t reach the server',
  server_error: 'Couldn’t sync',
  storage_error: 'Couldn’t sync',
  syncing: 'Syncing…',
  pending: 'Waiting to sync',
  rejected: 'Some changes didn’t sync',
  synced: 'Up to date',
};

function getPhase({ hasServer, user, state, activity, ...counts }: StatusSources): SyncPhase {
  if (!hasServer) return 'no_server';
  const blocker = getSyncBlocker(state, user?.userId);
  if (blocker) return blocker;
  if (activity.isSyncing) return 'syncing';
  if (activity.failure) return activity.failure.reason;
  if (counts.pendingCount > 0) return 'pending';
  return counts.rejectedCount > 0 ? 'rejected' : 'synced';
}

export function buildSyncStatus(sources: StatusSources) {
  const { state, activity, pendingCount, rejectedCount, conflictCount } = sources;
  const phase = getPhase(sources);
  return {
    phase,
    /** One line for a row that opens the Sync screen. */
    summary:
      phase === 'synced' && conflictCount > 0
        ? `${formatCount(conflictCount, 'item needs', 'items need')} a look`
        : PHASE_SUMMARIES[phase],
    isEnabled: state.isEnabled,
    isDeletionPending: state.pendingDeletion !== null,
    lastEmail: state.lastUser?.email,
    lastSyncedAt: state.lastSyncedAt,
    progress: activity.progress,
    pendingCount,
    rejectedCount,
  };
}

export type SyncStatus = ReturnType<typeof buildSyncStatus>;
