import { findRecord, listRecords } from '@/database/readRecords';
import type { RecordType } from '@/domain/records/recordTypes';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is null for a null `id` and for a deleted or missing record. */
export function useRecord<Type extends RecordType>(type: Type, id: string | null) {
  return useDatabaseQuery({
    key: ['record', type, id],
    topics: [type],
    read: (db) => findRecord(db, type, id),
  });
}

/** Every live record of a type whose number does not grow with time, such as projects. */
export function useRecords<Type extends RecordType>(type: Type) {
  return useDatabaseQuery({
    key: ['records', type],
    topics: [type],
    read: (db) => listRecords(db, type),
  });
}
