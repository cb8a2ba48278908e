import { getChangedFields, groupBy, indexById } from '@/domain/collections';
import { DomainError } from '@/domain/errors';
import type { AnyRecord } from '@/domain/records/recordTypes';
import { EPOCH } from '@/domain/time/localTime';

import { listStoredRecords } from '../readRecords';
import type { RecordChange, WriteTransaction } from '../types';
import { writeUserEdits } from './writeRecords';

// Sync and an earlier undo can rewrite these without changing the record's content.
const IGNORED_FIELDS = ['createdAt', 'updatedAt', 'userId'];

export class UndoConflictError extends DomainError {
  constructor() {
    super('This can’t be undone, because it has been changed since');
  }
}

function hasSameContent(stored: AnyRecord, written: AnyRecord): boolean {
  const changedKeys = Object.keys(getChangedFields(stored, written));
  return changedKeys.every((key) => IGNORED_FIELDS.includes(key));
}

/**
 * `deletedAt` is the epoch because the user deleted nothing that could be restored.
 * `originalDate` is cleared because a series also skips the dates of its tombstones.
 */
function revertInsert(record: AnyRecord): AnyRecord {
  const tombstone = { ...record, deletedAt: EPOCH };
  return 'originalDate' in tombstone ? { ...tombstone, originalDate: null } : tombstone;
}

/** Writes the previous rows back as new edits. Throws when any row has changed since. */
export async function undoChanges(
  tx: WriteTransaction,
  changes: readonly RecordChange[],
): Promise<void> {
  for (const [type, typeChanges] of groupBy(changes, (change) => change.type)) {
    const ids = typeChanges.map(({ after }) => after.id);
    const storedById = indexById(await listStoredRecords(tx.db, type, ids));
    const edits = typeChanges.map(({ before, after }) => {
      const stored = storedById.get(after.id);
      if (!stored || !hasSameContent(stored, after)) throw new UndoConflictError();
      return { before: stored, after: before ? { ...stored, ...before } : revertInsert(stored) };
    });
    await writeUserEdits(tx, type, edits);
  }
}
