import { getDeviceValue, setDeviceValue } from '@/database/deviceValues';
import type { ChangeTopic, SqlExecutor, WriteTransaction } from '@/database/types';
import { RECORD_TYPES, type RecordType } from '@/domain/records/recordTypes';

import { signOut } from './accountActions';
import { IS_LOCK_ENABLED } from '../appLock';
import type { AppServices } from '../appServices';
import type { Command } from '../executeCommand';
import { completeWelcome } from '../firstLaunch';
import { ensureSettings } from '../settings';
import { updateSyncState } from '../sync/syncState';

// A Record, so that the compiler reports a topic that is missing here.
const DEVICE_TOPICS: Record<Exclude<ChangeTopic, RecordType>, true> = {
  outbox: true,
  device_value: true,
  agent_message: true,
  category_change: true,
};
const ALL_TOPICS = [...RECORD_TYPES, ...Object.keys(DEVICE_TOPICS)] as ChangeTopic[];

async function clearAllTables(executor: SqlExecutor): Promise<void> {
  const rows = await executor.execute(
    `select name from sqlite_master where type = 'table' and name not like 'sqlite%'`,
  );
  // By default the deleted text would stay readable in the file's free pages.
  await executor.execute('pragma secure_delete = on');
  for (const [tableName] of rows) await executor.execute(`delete from "${tableName}"`);
}

/** Writes no tombstones, so the server's data is not affected. */
async function resetDatabase(tx: WriteTransaction, { adapters }: AppServices): Promise<void> {
  await clearAllTables(tx.executor);
  await ensureSettings(tx, adapters.localization.getPreferences());
  for (const topic of ALL_TOPICS) tx.changedTopics.add(topic);
}

async function commitAfterSync({ database, sync }: AppServices, command: Command<void>) {
  await sync.runExclusive(() => database.runTransaction(command));
}

/** Signs out and returns the device to a fresh install. */
export async function eraseLocalData(services: AppServices): Promise<void> {
  await signOut(services);
  await commitAfterSync(services, (tx) => resetDatabase(tx, services));
}

/** Erases the device's data and downloads the user's. The session and the app lock stay. */
export async function replaceLocalData(services: AppServices): Promise<void> {
  const { userId, email } = services.session.requireSession();
  await commitAfterSync(services, async (tx) => {
    const isLockEnabled = await getDeviceValue(tx.db, IS_LOCK_ENABLED);
    await resetDatabase(tx, services);
    await setDeviceValue(tx, IS_LOCK_ENABLED, isLockEnabled);
    await completeWelcome(tx);
    await updateSyncState(tx, { lastUser: { userId, email }, ownerUserId: userId });
  });
  void services.sync.syncNow();
}
