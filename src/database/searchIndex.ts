import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { RecordOf, RecordType } from '@/domain/records/recordTypes';
import { getSearchDocumentBuilder } from '@/domain/records/searchDocuments';
import { normalizeSearchText } from '@/domain/text';

import { isOneOf } from './readRecords';
import { searchEntries } from './schema/deviceTables';
import type { DatabaseHandle, WriteTransaction } from './types';
import { upsertRows } from './write/upsertRows';

export async function updateSearchIndex<Type extends RecordType>(
  tx: WriteTransaction,
  recordType: Type,
  records: readonly RecordOf<Type>[],
): Promise<void> {
  const buildDocument = getSearchDocumentBuilder(recordType);
  if (!buildDocument) return;

  const deletedIds = records.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id);
  if (deletedIds.length > 0) {
    await tx.db.delete(searchEntries).where(isOneOf(searchEntries.recordId, deletedIds));
  }
  const entries = records
    .filter(({ deletedAt }) => deletedAt === null)
    .map((record) => {
      const { texts, sortKey } = buildDocument(record);
      const text = normalizeSearchText(texts.join('\n'));
      return { recordId: record.id, recordType, sortKey, text };
    });
  await upsertRows(tx, searchEntries, entries);
}

/** Selects the ids of live records that contain every word of `searchText`. */
export function selectMatchingIds(db: DatabaseHandle, recordType: RecordType, searchText: string) {
  const wordConditions: SQL[] = normalizeSearchText(searchText)
    .split(/\s+/)
    .map((word) => sql`instr(${searchEntries.text}, ${word}) > 0`);
  return db
    .select({ id: searchEntries.recordId })
    .from(searchEntries)
    .where(and(eq(searchEntries.recordType, recordType), ...wordConditions));
}
