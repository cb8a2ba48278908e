import { indexById } from '@/domain/collections';
import type { AnyRecord, RecordOf, RecordType } from '@/domain/records/recordTypes';

import { listStoredRecords } from '../readRecords';
import { RECORD_TABLES, type RecordTable } from '../recordTables';
import { outbox } from '../schema/syncTables';
import { updateSearchIndex } from '../searchIndex';
import type { WriteTransaction } from '../types';
import { updateDerivedTotals } from './derivedTotals';
import { upsertRows } from './upsertRows';

export type RecordVersions<Type extends RecordType> = {
  before: RecordOf<Type> | null;
  after: RecordOf<Type>;
};

/** Stores records exactly as given, with no outbox entry. Sync uses it for pulled records. */
export async function storeRecords<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  records: readonly RecordOf<Type>[],
): Promise<void> {
  if (records.length === 0) return;
  const ids = records.map(({ id }) => id);
  await updateDerivedTotals(tx, type, ids, -1);
  await upsertRows<RecordTable>(tx, RECORD_TABLES[type], records as unknown as AnyRecord[]);
  await updateDerivedTotals(tx, type, ids, 1);
  await updateSearchIndex(tx, type, records);
  tx.changedTopics.add(type);
}

/** Adds an outbox entry per record. An existing entry is kept, and its error is cleared. */
export async function enqueueRecords(
  tx: WriteTransaction,
  recordType: RecordType,
  entries: readonly { recordId: string; baseUpdatedAt: string | null }[],
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => ({
    ...entry,
    recordType,
    changeId: tx.generateId(),
    error: null,
  }));
  await upsertRows(tx, outbox, rows, ['error']);
  tx.changedTopics.add('outbox');
}

export async function storeAndEnqueueRecords<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  versions: readonly RecordVersions<Type>[],
): Promise<void> {
  const records = versions.map(({ after }) => after);
  const entries = versions.map(({ before, after }) => ({
    recordId: after.id,
    baseUpdatedAt: before?.updatedAt ?? null,
  }));
  await storeRecords(tx, type, records);
  await enqueueRecords(tx, type, entries);
}

/** Stores records with their own `updatedAt` and enqueues them. They are not part of an undo. */
export async function importRecords<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  records: readonly RecordOf<Type>[],
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const storedById = indexById(await listStoredRecords(tx.db, type, ids));
  const versions = records.map((after) => ({ before: storedById.get(after.id) ?? null, after }));
  await storeAndEnqueueRecords(tx, type, versions);
}
