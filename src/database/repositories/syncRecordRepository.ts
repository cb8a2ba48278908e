import { desc } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import type { Conflict } from '@/domain/records/conflict';
import { isRecordType } from '@/domain/records/recordTypes';
import { serializeRecord } from '@/domain/records/serializeRecord';

import { isOneOf, listStoredRecords } from '../readRecords';
import { isLive } from '../recordTables';
import { unreadableRecords } from '../schema/syncTables';
import { conflicts } from '../schema/systemTables';
import type { DatabaseHandle, WriteTransaction } from '../types';
import { upsertRows } from '../write/upsertRows';

export type UnreadableRecord = typeof unreadableRecords.$inferSelect;

/** Lists every unreadable record, or those with the given `ids`. */
export function listUnreadableRecords(db: DatabaseHandle, ids?: string[]) {
  return db
    .select()
    .from(unreadableRecords)
    .where(ids && isOneOf(unreadableRecords.id, ids));
}

export function storeUnreadableRecords(tx: WriteTransaction, rows: UnreadableRecord[]) {
  return upsertRows(tx, unreadableRecords, rows);
}

export async function deleteUnreadableRecords(tx: WriteTransaction, ids: string[]) {
  await tx.db.delete(unreadableRecords).where(isOneOf(unreadableRecords.id, ids));
}

/** Returns this device's version of each record by id. A readable version takes precedence. */
export async function getSerializedRecords(
  db: DatabaseHandle,
  keys: { type: string; id: string }[],
) {
  const unreadableRows = await listUnreadableRecords(
    db,
    keys.map(({ id }) => id),
  );
  const recordsById = new Map(unreadableRows.map(({ id, record }) => [id, record]));
  for (const [type, typeKeys] of groupBy(keys, (key) => key.type)) {
    const ids = typeKeys.map(({ id }) => id);
    const records = isRecordType(type) ? await listStoredRecords(db, type, ids) : [];
    for (const record of records) recordsById.set(record.id, serializeRecord(record));
  }
  return recordsById;
}

export function listConflicts(db: DatabaseHandle, limit: number): Promise<Conflict[]> {
  return db
    .select()
    .from(conflicts)
    .where(isLive(conflicts))
    .orderBy(desc(conflicts.createdAt))
    .limit(limit);
}

export async function countConflicts(db: DatabaseHandle): Promise<number> {
  return db.$count(conflicts, isLive(conflicts));
}
