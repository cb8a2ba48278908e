import type { WriteTransaction } from '@/database/types';
import { updateRecord } from '@/database/write/writeRecords';
import {
  findFirstOpenDate,
  isOccurrenceOpen,
  type SeriesRecord,
} from '@/domain/planner/seriesRecord';
import { sliceSeriesBefore } from '@/domain/recurrence/seriesEdits';
import type { LocalDate } from '@/domain/time/localTime';

import type { SeriesTarget } from './seriesTarget';

export type ScopeRange = {
  /** The first projected occurrence in the scope. */
  fromDate: LocalDate;
  /** The detached rows in the scope, including completed ones and tombstones. */
  detachedRecords: SeriesRecord[];
};

export function getScopeRange(target: SeriesTarget, scope: 'following' | 'all'): ScopeRange {
  const { record, series, occurrenceDate, detachedRecords } = target;
  const firstOpenDate = findFirstOpenDate(record, series) ?? occurrenceDate;
  if (scope === 'all') return { fromDate: firstOpenDate, detachedRecords };
  return {
    fromDate: occurrenceDate > firstOpenDate ? occurrenceDate : firstOpenDate,
    detachedRecords: detachedRecords.filter(
      ({ originalDate }) => originalDate !== null && originalDate >= occurrenceDate,
    ),
  };
}

export function isLiveAndOpen(record: SeriesRecord): boolean {
  return record.deletedAt === null && isOccurrenceOpen(record);
}

/** Ends the stored series before `date`, which must be after its first occurrence. */
export async function endSeriesBefore(
  tx: WriteTransaction,
  { type, record, series }: SeriesTarget,
  date: LocalDate,
): Promise<void> {
  const { repeatRule } = sliceSeriesBefore(series, date);
  await updateRecord(tx, type, record.id, { repeatRule });
}
