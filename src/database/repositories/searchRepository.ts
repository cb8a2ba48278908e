import { desc } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import type { RecordOf, RecordType } from '@/domain/records/recordTypes';

import { listStoredRecords } from '../readRecords';
import { searchEntries } from '../schema/deviceTables';
import { selectMatchingIds } from '../searchIndex';
import type { DatabaseHandle } from '../types';

/** Returns the latest records that contain every word of `searchText`. */
export async function searchRecords<Type extends RecordType>(
  db: DatabaseHandle,
  type: Type,
  { searchText, limit }: { searchText: string; limit: number },
): Promise<RecordOf<Type>[]> {
  const matches = await selectMatchingIds(db, type, searchText)
    .orderBy(desc(searchEntries.sortKey))
    .limit(limit);
  const ids = matches.map(({ id }) => id);
  const recordById = indexById(ids.length > 0 ? await listStoredRecords(db, type, ids) : []);
  return ids.flatMap((id) => recordById.get(id) ?? []);
}
