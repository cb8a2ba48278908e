import { desc, gte } from 'drizzle-orm';

import type { AnyRecord, RecordType } from '@/domain/records/recordTypes';
import type { Instant } from '@/domain/time/localTime';

import { RECORD_TABLES } from '../recordTables';
import type { DatabaseHandle } from '../types';

export function listTombstonesSince(
  db: DatabaseHandle,
  type: RecordType,
  { since, limit }: { since: Instant; limit: number },
): Promise<AnyRecord[]> {
  const table = RECORD_TABLES[type];
  return db
    .select()
    .from(table)
    .where(gte(table.deletedAt, since))
    .orderBy(desc(table.deletedAt))
    .limit(limit);
}
