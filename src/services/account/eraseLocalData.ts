import type { ChangeTopic, SqlExecutor } from '@/database/types';
import { RECORD_TYPES, type RecordType } from '@/domain/records/recordTypes';

import { signOut } from './accountActions';
import type { AppServices } from '../appServices';
import { ensureSettings } from '../settings';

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

/** Signs out and returns the device to a fresh install. It writes no tombstones. */
export async function eraseLocalData(services: AppServices): Promise<void> {
  const { adapters, database, sync } = services;
  await signOut(services);
  await sync.runExclusive(() =>
    database.runTransaction(async (tx) => {
      await emptyAllTables(tx.executor);
      await ensureSettings(tx, adapters.localization.getPreferences());
      for (const topic of ALL_TOPICS) tx.changedTopics.add(topic);
    }),
  );
}
