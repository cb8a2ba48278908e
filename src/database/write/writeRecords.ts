import { getChangedFields } from '@/domain/collections';
import { parseInput } from '@/domain/errors';
import type { RecordMetadata } from '@/domain/records/fieldSchemas';
import {
  RECORD_FIELD_SCHEMAS,
  type AnyRecord,
  type FieldsOf,
  type InputOf,
  type RecordOf,
  type RecordType,
} from '@/domain/records/recordTypes';
import { EPOCH, type Instant } from '@/domain/time/localTime';

import { findStoredRecord, getRecord } from '../readRecords';
import type { WriteTransaction } from '../types';
import { storeAndEnqueueRecords, type RecordVersions } from './storeRecords';

/** Stays above the previous value when the device clock is behind the device that wrote it. */
function getNextUpdatedAt(now: Instant, previous: RecordMetadata | null): Instant {
  if (previous === null || previous.updatedAt < now) return now;
  return new Date(Date.parse(previous.updatedAt) + 1).toISOString();
}

async function storeUndoableVersions<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  versions: readonly RecordVersions<Type>[],
): Promise<void> {
  await storeAndEnqueueRecords(tx, type, versions);
  for (const version of versions) {
    // The first `before` of a record in this transaction is the one that undo restores.
    const { before } = tx.changes.get(version.after.id) ?? version;
    tx.changes.set(version.after.id, {
      type,
      before: before as AnyRecord | null,
      after: version.after as AnyRecord,
    });
  }
}

/** Writes each `after` as a user edit, without validation, and returns the stamped records. */
export async function writeUserEdits<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  edits: readonly RecordVersions<Type>[],
): Promise<RecordOf<Type>[]> {
  const versions = edits.map(({ before, after }) => ({
    before,
    after: { ...after, updatedAt: getNextUpdatedAt(tx.now, before) },
  }));
  await storeUndoableVersions(tx, type, versions);
  return versions.map(({ after }) => after);
}

export async function writeUserEdit<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  edit: RecordVersions<Type>,
): Promise<RecordOf<Type>> {
  const [record] = await writeUserEdits(tx, type, [edit]);
  return record as RecordOf<Type>;
}

function parseFields<Type extends RecordType>(type: Type, input: unknown): FieldsOf<Type> {
  return parseInput(RECORD_FIELD_SCHEMAS[type], input) as FieldsOf<Type>;
}

/** Validates `input` and returns a record that is not stored yet. */
export function buildRecord<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  input: InputOf<Type>,
  id: string = tx.generateId(),
): RecordOf<Type> {
  const metadata: RecordMetadata = {
    id,
    createdAt: tx.now,
    updatedAt: tx.now,
    deletedAt: null,
    userId: null,
    unknownFields: null,
  };
  return { ...metadata, ...parseFields(type, input) };
}

/** Validates and inserts a record. With `derivedId` it replaces any row that has that id. */
export async function insertRecord<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  input: InputOf<Type>,
  derivedId?: string,
): Promise<RecordOf<Type>> {
  const before = derivedId ? await findStoredRecord(tx.db, type, derivedId) : null;
  return writeUserEdit(tx, type, { before, after: buildRecord(tx, type, input, derivedId) });
}

/**
 * Inserts a record that another device may also generate, with `updatedAt` at the epoch so that
 * any edit replaces it. Returns null when `derivedId` is stored already, even as a tombstone.
 */
export async function insertGeneratedRecord<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  input: InputOf<Type>,
  derivedId: string,
): Promise<RecordOf<Type> | null> {
  if (await findStoredRecord(tx.db, type, derivedId)) return null;
  const after = { ...buildRecord(tx, type, input, derivedId), updatedAt: EPOCH };
  await storeUndoableVersions(tx, type, [{ before: null, after }]);
  return after;
}

/** Validates the record with `changes` applied. Writes nothing when no field differs. */
export async function updateRecord<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  id: string,
  changes: Partial<FieldsOf<Type>>,
): Promise<RecordOf<Type>> {
  const before = await getRecord(tx.db, type, id);
  const after = { ...before, ...parseFields(type, { ...before, ...changes }) };
  const isUnchanged = Object.keys(getChangedFields(before, after)).length === 0;
  return isUnchanged ? before : writeUserEdit(tx, type, { before, after });
}

/** Tombstones a record. `changes` are stored on the tombstone. */
export async function deleteRecord<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  id: string,
  changes: Partial<FieldsOf<Type>> = {},
): Promise<void> {
  const before = await getRecord(tx.db, type, id);
  await writeUserEdit(tx, type, { before, after: { ...before, ...changes, deletedAt: tx.now } });
}
