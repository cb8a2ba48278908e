import { ApiError, hasErrorCode, NetworkError } from '@/api/apiErrors';

import { pullRecords } from './pullRecords';
import { pushChanges } from './pushChanges';
import { getUnblockedState, SyncBlockedError, type SyncRun } from './syncRun';
import { getSyncState, updateSyncState } from './syncState';
import { SignedOutError } from '../account/sessionManager';
import { logError } from '../logError';

export type SyncFailure = {
  reason: 'offline' | 'unreachable' | 'server_error' | 'storage_error';
  retryAfterMs?: number;
};

async function sendPendingDeletion({ database, userId, syncApi, sendAuthenticated }: SyncRun) {
  const { pendingDeletion } = await getSyncState(database.reader);
  if (pendingDeletion?.userId !== userId) return;

  // The device's own dataset id may be stale, which would delete nothing. The fetched id is stored
  // before it is sent, so that a retry cannot delete a later dataset.
  const datasetId =
    pendingDeletion.datasetId ??
    (await sendAuthenticated((accessToken) => syncApi.pullRecords(accessToken, { limit: 1 })))
      .datasetId;
  await database.runTransaction((tx) =>
    updateSyncState(tx, { pendingDeletion: { userId, datasetId } }),
  );
  await sendAuthenticated((accessToken) => syncApi.deleteAccountData(accessToken, datasetId));
  await database.runTransaction((tx) => updateSyncState(tx, { pendingDeletion: null }));
}

async function exchangeRecords(run: SyncRun): Promise<void> {
  const { datasetId } = await getUnblockedState(run);
  try {
    await pushChanges(run, datasetId ?? (await pullRecords(run)));
    await pullRecords(run);
    await run.database.runTransaction((tx) => updateSyncState(tx, { lastSyncedAt: tx.now }));
  } catch (error) {
    if (!hasErrorCode(error, 'stale_dataset')) throw error;
    await run.database.runTransaction((tx) => updateSyncState(tx, { isDatasetStale: true }));
  }
}

/** Returns null when the sync finished, or stopped for a reason that a retry cannot change. */
export async function runSync(run: SyncRun): Promise<SyncFailure | null> {
  try {
    await sendPendingDeletion(run);
    await exchangeRecords(run);
    return null;
  } catch (error) {
    if (error instanceof SyncBlockedError || error instanceof SignedOutError) return null;
    if (error instanceof NetworkError) return { reason: 'unreachable' };
    if (error instanceof ApiError)
      return { reason: 'server_error', retryAfterMs: error.retryAfterMs };
    logError('Sync', error);
    return { reason: 'storage_error' };
  }
}
