import { countEntries } from '@/database/repositories/outboxRepository';
import { countConflicts } from '@/database/repositories/syncRecordRepository';
import type { DatabaseHandle } from '@/database/types';
import { formatCount } from '@/domain/text';

import type { SyncFailure } from './runSync';
import type { SyncActivity } from './syncEngine';
import { getSyncBlocker, getSyncState, type SessionUser, type SyncBlocker } from './syncState';

type SyncPhase =
  SyncBlocker | SyncFailure['reason'] | 'syncing' | 'pending' | 'rejected' | 'synced';

export async function readStoredSyncStatus(db: DatabaseHandle) {
  const state = await getSyncState(db);
  // Without an account the outbox has an entry for every record, and no screen shows the counts.
  const entryCounts =
    state.lastUser === null ? { pendingCount: 0, rejectedCount: 0 } : await countEntries(db);
  return { state, ...entryCounts, conflictCount: await countConflicts(db) };
}

type StatusSources = Awaited<ReturnType<typeof readStoredSyncStatus>> & {
  hasServer: boolean;
  user: SessionUser | null;
  activity: SyncActivity;
};

const PHASE_SUMMARIES: Record<SyncPhase, string> = {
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

function getUnblockedPhase({ activity, pendingCount, rejectedCount }: StatusSources): SyncPhase {
  if (activity.isSyncing) return 'syncing';
  if (activity.failure) return activity.failure.reason;
  if (pendingCount > 0) return 'pending';
  return rejectedCount > 0 ? 'rejected' : 'synced';
}

function getSummary(phase: SyncPhase, { hasServer, conflictCount }: StatusSources): string {
  if (!hasServer) return 'Not available in this version';
  if (phase === 'synced' && conflictCount > 0) {
    return `${formatCount(conflictCount, 'item needs', 'items need')} a look`;
  }
  return PHASE_SUMMARIES[phase];
}

export function buildSyncStatus(sources: StatusSources) {
  const { state, user, activity, pendingCount, rejectedCount } = sources;
  const blocker = getSyncBlocker(state, user?.userId);
  const phase = blocker ?? getUnblockedPhase(sources);
  return {
    phase,
    blocker,
    /** One line for a row that opens the Sync screen. */
    summary: getSummary(phase, sources),
    isEnabled: state.isEnabled,
    isDeletionPending: state.pendingDeletion !== null,
    lastSyncedAt: state.lastSyncedAt,
    progress: activity.progress,
    pendingCount,
    rejectedCount,
  };
}

export type SyncStatus = ReturnType<typeof buildSyncStatus>;
