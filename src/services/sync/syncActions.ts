import { enqueueAllRecords, setEntryError } from '@/database/repositories/outboxRepository';
import type { WriteTransaction } from '@/database/types';

import { getSyncState, updateSyncState } from './syncState';
import type { AppServices } from '../appServices';
import type { Command } from '../executeCommand';

async function commitAndSync({ database, sync }: AppServices, command: Command<void>) {
  await database.runTransaction(command);
  void sync.syncNow();
}

export function setSyncEnabled(services: AppServices, isEnabled: boolean): Promise<void> {
  return commitAndSync(services, (tx) => updateSyncState(tx, { isEnabled }));
}

/** Ends the sign-in prompts that follow an expired session. */
export function dismissSessionExpiry(tx: WriteTransaction): Promise<void> {
  return updateSyncState(tx, { isSessionExpired: false });
}

export function retryRejectedRecord(services: AppServices, recordId: string): Promise<void> {
  return commitAndSync(services, (tx) => setEntryError(tx, recordId, null));
}

/** Makes the signed-in user the owner of this device's records, and sends all of them. */
export function uploadLocalData(services: AppServices): Promise<void> {
  return services.sync.runExclusive(() =>
    commitAndSync(services, async (tx) => {
      await enqueueAllRecords(tx);
      await updateSyncState(tx, {
        isEnabled: true,
        ownerUserId: services.session.requireSession().userId,
        datasetId: null,
        isDatasetStale: false,
        cursor: null,
        lastSyncedAt: null,
      });
    }),
  );
}

/** Turns sync off and stores the request, which each later sync sends until it is accepted. */
export function requestAccountDataDeletion(services: AppServices): Promise<void> {
  return commitAndSync(services, async (tx) => {
    const { userId } = services.session.requireSession();
    const { ownerUserId } = await getSyncState(tx.db);
    await updateSyncState(tx, {
      isEnabled: false,
      pendingDeletion: { userId, datasetId: null },
      ...(ownerUserId === userId && { isDatasetStale: true }),
    });
  });
}
