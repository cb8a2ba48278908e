import { getRecord } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { buildRecord, updateRecord, writeUserEdit } from '@/database/write/writeRecords';
import type { OccurrenceRef, RepeatScope } from '@/domain/planner/seriesFields';
import {
  getSeries,
  getStartAt,
  resetAlertState,
  type SeriesFields,
  type SeriesRecord,
  type SeriesType,
} from '@/domain/planner/seriesRecord';
import { EPOCH } from '@/domain/time/localTime';

import { detachOccurrence } from './detachOccurrence';
import { rewriteSeries } from './rewriteSeries';
import { getScopeRange } from './scopeRange';
import { findSeriesTarget } from './seriesTarget';
import { startSeries } from './startSeries';

async function updateSingleRecord(
  tx: WriteTransaction,
  type: SeriesType,
  record: SeriesRecord,
  changes: Partial<SeriesFields>,
): Promise<SeriesRecord> {
  const edited = buildRecord(tx, type, { ...record, ...changes } as SeriesFields);
  if (record.originalDate !== null && getSeries(edited) !== null) {
    // The row leaves its series, so a tombstone takes over the exclusion of its date.
    const exclusion = { ...buildRecord(tx, type, record), deletedAt: EPOCH };
    await writeUserEdit(tx, type, { before: null, after: exclusion });
  }
  const isRescheduled = getStartAt(edited) !== getStartAt(record);
  const fields = startSeries(tx, isRescheduled ? resetAlertState(edited) : edited);
  return updateRecord(tx, type, record.id, fields);
}

/**
 * Edits a task or reminder and returns the row that holds the result. `scope` applies only when
 * `ref` names an occurrence of an open series.
 */
export async function updateOccurrence(
  tx: WriteTransaction,
  type: SeriesType,
  ref: OccurrenceRef,
  { changes, scope }: { changes: Partial<SeriesFields>; scope: RepeatScope },
): Promise<SeriesRecord> {
  const target = await findSeriesTarget(tx, type, ref);
  if (target !== null && scope !== 'this') {
    return rewriteSeries(tx, target, getScopeRange(target, scope), changes);
  }
  const record = target ? await detachOccurrence(tx, target) : await getRecord(tx.db, type, ref.id);
  return updateSingleRecord(tx, type, record, changes);
}
