import { getChangedFields } from '../collections';
import type { AnyRecord } from '../records/recordTypes';
import { EPOCH } from '../time/localTime';

/** `deletedSince` is live in the backup and has a later tombstone on this device. */
export type RestoreOutcome =
  'added' | 'updated' | 'removed' | 'deletedSince' | 'kept' | 'tombstone';

function replacesStored(record: AnyRecord, stored: AnyRecord): boolean {
  if (record.updatedAt !== stored.updatedAt) return record.updatedAt > stored.updatedAt;
  // Generated records all have the epoch as `updatedAt`, and a restored one replaces them.
  return stored.updatedAt === EPOCH && Object.keys(getChangedFields(stored, record)).length > 0;
}

/** Returns what restoring `record` does, merging by the latest `updatedAt`. */
export function classifyRecord(record: AnyRecord, stored: AnyRecord | undefined): RestoreOutcome {
  const isLive = record.deletedAt === null;
  const isStoredLive = stored?.deletedAt === null;
  if (stored && !replacesStored(record, stored)) {
    return isLive && !isStoredLive ? 'deletedSince' : 'kept';
  }
  if (isLive) return isStoredLive ? 'updated' : 'added';
  return isStoredLive ? 'removed' : 'tombstone';
}
