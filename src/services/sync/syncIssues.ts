import { findStoredRecord } from '@/database/readRecords';
import { listRejectedEntries } from '@/database/repositories/outboxRepository';
import { listConflicts } from '@/database/repositories/syncRecordRepository';
import type { DatabaseHandle } from '@/database/types';
import { getRecordTitle } from '@/domain/records/describeRecord';
import { isRecordType } from '@/domain/records/recordTypes';
import { tryDeserializeRecord } from '@/domain/records/serializeRecord';

const UNREADABLE_TITLE = 'An item from a newer version';

async function getStoredTitle(db: DatabaseHandle, type: string, id: string): Promise<string> {
  if (!isRecordType(type)) return UNREADABLE_TITLE;
  const record = await findStoredRecord(db, type, id);
  return record ? getRecordTitle(type, record) : UNREADABLE_TITLE;
}

/** Lists up to `limit` rejected records and up to `limit` conflicts. */
export async function listSyncIssues(db: DatabaseHandle, limit: number) {
  const entries = await listRejectedEntries(db, limit);
  const rejections = await Promise.all(
    entries.map(async ({ recordType, recordId, error }) => ({
      recordId,
      title: await getStoredTitle(db, recordType, recordId),
      reason: error,
    })),
  );
  const conflicts = (await listConflicts(db, limit)).map(({ id, recordType, supersededRecord }) => {
    const superseded = tryDeserializeRecord(recordType, supersededRecord);
    const title = superseded
      ? getRecordTitle(superseded.type, superseded.record)
      : UNREADABLE_TITLE;
    return { conflictId: id, title };
  });
  return { rejections, conflicts };
}
