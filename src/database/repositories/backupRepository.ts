import { asc, gt } from 'drizzle-orm';

import type { AnyRecord, RecordType } from '@/domain/records/recordTypes';

import { RECORD_TABLES } from '../recordTables';
import type { DatabaseHandle } from '../types';

/** Returns one page of records in id order, tombstones included. */
export function listRecordPage(
  db: DatabaseHandle,
  type: RecordType,
  { afterId, limit }: { afterId: string; limit: number },
): Promise<AnyRecord[]> {
  const table = RECORD_TABLES[type];
  return db.select().from(table).where(gt(table.id, afterId)).orderBy(asc(table.id)).limit(limit);
}
