import type { PulledRecord } from '@/api/syncApi';
import { listEnqueuedIds } from '@/database/repositories/outboxRepository';
import {
  deleteUnreadableRecords,
  listUnreadableRecords,
  storeUnreadableRecords,
  type UnreadableRecord,
} from '@/database/repositories/syncRecordRepository';
import type { WriteTransaction } from '@/database/types';
import { storeRecords } from '@/database/write/storeRecords';
import { groupBy } from '@/domain/collections';
import { tryDeserializeRecord, type TypedRecord } from '@/domain/records/serializeRecord';

/** Skips records that have an outbox entry, because their next push resolves them. */
export async function storePulledRecords(tx: WriteTransaction, pulledRecords: PulledRecord[]) {
  const ids = pulledRecords.map(({ record }) => record.id);
  const enqueuedIds = new Set(await listEnqueuedIds(tx.db, ids));
  const readableRecords: TypedRecord[] = [];
  const unreadableRecords: UnreadableRecord[] = [];
  for (const { type, record } of pulledRecords) {
    if (enqueuedIds.has(record.id)) continue;
    const readableRecord = tryDeserializeRecord(type, record);
    if (readableRecord) readableRecords.push(readableRecord);
    else unreadableRecords.push({ id: record.id, type, record });
  }

  await deleteUnreadableRecords(
    tx,
    readableRecords.map(({ record }) => record.id),
  );
  await storeUnreadableRecords(tx, unreadableRecords);
  for (const [type, group] of groupBy(readableRecords, (entry) => entry.type)) {
    await storeRecords(
      tx,
      type,
      group.map(({ record }) => record),
    );
  }
}

/** Stores the kept records that an app update has made readable. */
export async function retryUnreadableRecords(tx: WriteTransaction): Promise<void> {
  const unreadableRecords = await listUnreadableRecords(tx.db);
  if (unreadableRecords.length > 0) await storePulledRecords(tx, unreadableRecords);
}
