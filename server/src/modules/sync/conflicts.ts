import { isDeepStrictEqual } from 'node:util';
import { v5 as uuidv5 } from 'uuid';

import type { RecordVersion, SyncRecord } from './syncSchemas.js';

const CONFLICT_ID_NAMESPACE = 'b3a1d6f2-58c4-4e07-8f19-7d2c0a9e6b35';
const TYPES_WITHOUT_CONFLICTS = ['settings', 'conflict'];
const GENERATED_UPDATED_AT_MS = 0;

function omitTimestamps(record: SyncRecord) {
  return { ...record, createdAt: null, updatedAt: null, deletedAt: null };
}

/** Returns the record that preserves `superseded`, or undefined when it holds no user edit. */
export function buildConflict(
  superseded: RecordVersion,
  current: RecordVersion,
): RecordVersion | undefined {
  const { type, changeId, updatedAtMs } = superseded;
  if (TYPES_WITHOUT_CONFLICTS.includes(type) || updatedAtMs === GENERATED_UPDATED_AT_MS) return;

  const supersededRecord: SyncRecord = JSON.parse(superseded.body);
  const currentRecord: SyncRecord = JSON.parse(current.body);
  if (supersededRecord.deletedAt) return;
  if (isDeepStrictEqual(omitTimestamps(supersededRecord), omitTimestamps(currentRecord))) return;

  // A retried push derives the same id, so it adds no second conflict.
  const id = uuidv5(`${superseded.id}/${changeId}/${updatedAtMs}`, CONFLICT_ID_NAMESPACE);
  const body = JSON.stringify({
    id,
    createdAt: supersededRecord.updatedAt,
    updatedAt: supersededRecord.updatedAt,
    deletedAt: null,
    userId: supersededRecord.userId,
    recordType: type,
    supersededRecord,
  });
  return { id, type: 'conflict', body, updatedAtMs, changeId: id };
}
