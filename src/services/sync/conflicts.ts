import { findStoredRecord } from '@/database/readRecords';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';
import { deleteRecord, writeUserEdit } from '@/database/write/writeRecords';
import { DomainError } from '@/domain/errors';
import { tryDeserializeRecord } from '@/domain/records/serializeRecord';

/** Returns null when this app version cannot read the superseded version. */
export async function findConflictVersions(db: DatabaseHandle, conflictId: string) {
  // A tombstone is read too, so that the screen keeps its content while it closes.
  const conflict = await findStoredRecord(db, 'conflict', conflictId);
  const superseded =
    conflict && tryDeserializeRecord(conflict.recordType, conflict.supersededRecord);
  if (!superseded) return null;
  const { type, record } = superseded;
  return { type, superseded: record, current: await findStoredRecord(db, type, record.id) };
}

export function dismissConflict(tx: WriteTransaction, conflictId: string): Promise<void> {
  return deleteRecord(tx, 'conflict', conflictId);
}

/** Writes the superseded version as a new edit, which then wins on every device. */
export async function restoreConflict(tx: WriteTransaction, conflictId: string): Promise<void> {
  await dismissConflict(tx, conflictId);
  const versions = await findConflictVersions(tx.db, conflictId);
  if (!versions) throw new DomainError('Update Tessera to restore this version');
  await writeUserEdit(tx, versions.type, { before: versions.current, after: versions.superseded });
}
