import { searchRecords } from '@/database/repositories/searchRepository';
import type { DatabaseHandle } from '@/database/types';
import type { TypedRecord } from '@/domain/records/recordTypes';

export const SEARCHABLE_TYPES = [
  'task',
  'project',
  'habit',
  'reminder',
  'note',
  'diary_entry',
  'transaction',
] as const;

export type SearchableType = (typeof SEARCHABLE_TYPES)[number];
export type SearchResult = TypedRecord<SearchableType>;
export type SearchGroup = { type: SearchableType; results: SearchResult[]; hasMore: boolean };

type SearchQuery = { searchText: string; types: readonly SearchableType[]; limitPerType: number };

/** Returns one group for each type that has a match. */
export async function searchAllRecords(
  db: DatabaseHandle,
  { searchText, types, limitPerType }: SearchQuery,
): Promise<SearchGroup[]> {
  const groups = types.map(async (type) => {
    const records = await searchRecords(db, type, { searchText, limit: limitPerType + 1 });
    const results = records
      .slice(0, limitPerType)
      .map((record) => ({ type, record }) as SearchResult);
    return { type, results, hasMore: records.length > limitPerType };
  });
  return (await Promise.all(groups)).filter(({ results }) => results.length > 0);
}
