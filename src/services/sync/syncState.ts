import { getDeviceValue, setDeviceValue, type DeviceValue } from '@/database/deviceValues';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';
import type { Instant } from '@/domain/time/localTime';

export type SessionUser = { userId: string; email: string };

/** Everything except the tokens, so all of it survives a sign-out. */
export type SyncState = {
  /** Who signed in last. */
  lastUser: SessionUser | null;
  isSessionExpired: boolean;
  isEnabled: boolean;
  /** The user whose dataset the records, the outbox and the cursor belong to. */
  ownerUserId: string | null;
  datasetId: string | null;
  isDatasetStale: boolean;
  cursor: string | null;
  lastSyncedAt: Instant | null;
  /** A "Delete account data" request that the server has not accepted yet. */
  pendingDeletion: { userId: string; datasetId: string | null } | null;
};

const SYNC_STATE: DeviceValue<SyncState> = {
  key: 'syncState',
  defaultValue: {
    lastUser: null,
    isSessionExpired: false,
    isEnabled: true,
    ownerUserId: null,
    datasetId: null,
    isDatasetStale: false,
    cursor: null,
    lastSyncedAt: null,
    pendingDeletion: null,
  },
};

export function getSyncState(db: DatabaseHandle): Promise<SyncState> {
  return getDeviceValue(db, SYNC_STATE);
}

export async function updateSyncState(tx: WriteTransaction, changes: Partial<SyncState>) {
  await setDeviceValue(tx, SYNC_STATE, { ...(await getSyncState(tx.db)), ...changes });
}

export type SyncBlocker =
  'signed_out' | 'session_expired' | 'deletion_pending' | 'off' | 'other_owner' | 'stale_dataset';

/** Returns why no record may be pushed or pulled for `userId`, or null when sync may run. */
export function getSyncBlocker(state: SyncState, userId: string | undefined): SyncBlocker | null {
  if (userId === undefined) return state.isSessionExpired ? 'session_expired' : 'signed_out';
  if (state.pendingDeletion?.userId === userId) return 'deletion_pending';
  if (!state.isEnabled) return 'off';
  if (state.ownerUserId !== userId) return 'other_owner';
  return state.isDatasetStale ? 'stale_dataset' : null;
}

/** Whether the user must choose to keep, upload or erase the data on this device. */
export function needsOwnershipDecision(blocker: SyncBlocker | null): boolean {
  return blocker === 'other_owner' || blocker === 'stale_dataset';
}
