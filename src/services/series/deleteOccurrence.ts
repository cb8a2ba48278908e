import type { WriteTransaction } from '@/database/types';
import { deleteRecord } from '@/database/write/writeRecords';
import type { OccurrenceRef, RepeatScope } from '@/domain/planner/seriesFields';
import type { SeriesType } from '@/domain/planner/seriesRecord';

import { detachOccurrence } from './detachOccurrence';
import { rewriteSeries } from './rewriteSeries';
import { getScopeRange, isLiveAndOpen } from './scopeRange';
import { findSeriesTarget } from './seriesTarget';

/** Splits the scope off as rows of its own and tombstones them, so they can be restored later. */
export async function deleteOccurrence(
  tx: WriteTransaction,
  type: SeriesType,
  ref: OccurrenceRef,
  scope: RepeatScope,
): Promise<void> {
  const target = await findSeriesTarget(tx, type, ref);
  if (target === null) return deleteRecord(tx, type, ref.id);
  if (scope === 'this') return deleteRecord(tx, type, (await detachOccurrence(tx, target)).id);

  const range = getScopeRange(target, scope);
  const seriesRecord = await rewriteSeries(tx, target, range, {});
  for (const record of [seriesRecord, ...range.detachedRecords.filter(isLiveAndOpen)]) {
    await deleteRecord(tx, type, record.id);
  }
}
