import { and, count, eq, getTableColumns, gt, gte, isNull, sql } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import { RECORD_TYPES, type RecordType } from '@/domain/records/recordTypes';

import { isOneOf } from '../readRecords';
import { RECORD_TABLES } from '../recordTables';
import { outbox, unreadableRecords } from '../schema/syncTables';
import type { DatabaseHandle, WriteTransaction } from '../types';
import { enqueueRecords } from '../write/storeRecords';

export type OutboxEntry = typeof outbox.$inferSelect;

const ROW_ID = sql<number>`rowid`;

/** Lists entries that are not rejected, oldest first. */
export function listPendingEntries(db: DatabaseHandle, afterRowId: number, limit: number) {
  return db
    .select({ ...getTableColumns(outbox), rowId: ROW_ID })
    .from(outbox)
    .where(and(gt(ROW_ID, afterRowId), isNull(outbox.error)))
    .orderBy(ROW_ID)
    .limit(limit);
}

/** Lists rejected entries by reason, and the oldest first within a reason. */
export function listRejectedEntries(db: DatabaseHandle, limit: number): Promise<OutboxEntry[]> {
  // Unlike `is not null`, a range condition makes SQLite search the index.
  return db
    .select()
    .from(outbox)
    .where(gte(outbox.error, ''))
    .orderBy(outbox.error, ROW_ID)
    .limit(limit);
}

export async function countEntries(db: DatabaseHandle) {
  const [{ totalCount, rejectedCount } = { totalCount: 0, rejectedCount: 0 }] = await db
    .select({ totalCount: count(), rejectedCount: count(outbox.error) })
    .from(outbox);
  return { pendingCount: totalCount - rejectedCount, rejectedCount };
}

export async function listEnqueuedIds(db: DatabaseHandle, recordIds: string[]): Promise<string[]> {
  const entries = await db.select().from(outbox).where(isOneOf(outbox.recordId, recordIds));
  return entries.map(({ recordId }) => recordId);
}

export async function deleteEntries(tx: WriteTransaction, recordIds: string[]): Promise<void> {
  await tx.db.delete(outbox).where(isOneOf(outbox.recordId, recordIds));
  tx.changedTopics.add('outbox');
}

/** A null `error` makes the entry pending again. */
export async function setEntryError(tx: WriteTransaction, recordId: string, error: string | null) {
  await tx.db.update(outbox).set({ error }).where(eq(outbox.recordId, recordId));
  tx.changedTopics.add('outbox');
}

/** Includes tombstones, and records that this app version cannot read. */
export async function enqueueAllRecords(tx: WriteTransaction): Promise<void> {
  const enqueueRows = (type: RecordType, rows: { id: string }[]) =>
    enqueueRecords(
      tx,
      type,
      rows.map(({ id }) => ({ recordId: id, baseUpdatedAt: null })),
    );

  for (const type of RECORD_TYPES) {
    const table = RECORD_TABLES[type];
    await enqueueRows(type, await tx.db.select({ id: table.id }).from(table));
  }
  const unreadableRows = await tx.db.select().from(unreadableRecords);
  for (const [type, rows] of groupBy(unreadableRows, (row) => row.type)) {
    await enqueueRows(type as RecordType, rows);
  }
}
