import type { ChangeTopic, SqlExecutor } from '@/database/types';
import { RECORD_TYPES, type RecordType } from '@/domain/records/recordTypes';

import { signOut } from './accountActions';
import type { AppServices } from '../appServices';
import { ensureSettings } from '../settings';
import { updateSyncState, type SyncState } from '../sync/syncState';

// A Record, so that the compiler reports a topic that is missing here.
const DEVICE_TOPICS: Record<Exclude<ChangeTopic, RecordType>, true> = {
  outbox: true,
  device_value: true,
  agent_message: true,
  category_change: true,
};
const ALL_TOPICS = [...RECORD_TYPES, ...Object.keys(DEVICE_TOPICS)] as ChangeTopic[];

async function emptyAllTables(executor: SqlExecutor): Promise<void> {
  const rows = await executor.execute(
    `select name from sqlite_master where type = 'table' and name not like 'sqlite%'`,
  );
  // By default the deleted text would stay readable in the file's free pages.
  await executor.execute('pragma secure_delete = on');
  for (const [tableName] of rows) await executor.execute(`delete from "${tableName}"`);
}

/** Waits for a running sync. It writes no tombstones, so the server's data is not affected. */
async function resetDatabase(
  { adapters, database, sync }: AppServices,
  syncState?: Partial<SyncState>,
) {
  await sync.runExclusive(() =>
    database.runTransaction(async (tx) => {
      await emptyAllTables(tx.executor);
      await ensureSettings(tx, adapters.localization.getPreferences());
      if (syncState) await updateSyncState(tx, syncState);
      for (const topic of ALL_TOPICS) tx.changedTopics.add(topic);
    }),
  );
}

/** Signs out and returns the device to a fresh install. */
export async function eraseLocalData(services: AppServices): Promise<void> {
  await signOut(services);
  await resetDatabase(services);
}

/** Erases the device's data, stays signed in, and downloads the user's records. */
export async function replaceLocalData(services: AppServices): Promise<void> {
  const { userId, email } = services.session.requireSession();
  await resetDatabase(services, { lastUser: { userId, email }, ownerUserId: userId });
  void services.sync.syncNow();
}
