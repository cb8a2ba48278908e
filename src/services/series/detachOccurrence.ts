import { findStoredRecord } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { insertGeneratedRecord, insertRecord, updateRecord } from '@/database/write/writeRecords';
import { deriveId } from '@/domain/ids';
import { isReminderDone } from '@/domain/planner/reminder';
import {
  resetAlertState,
  setSeries,
  setStartAt,
  type SeriesRecord,
} from '@/domain/planner/seriesRecord';
import { sliceSeriesFrom } from '@/domain/recurrence/seriesEdits';
import { addDays, EPOCH, type LocalDate } from '@/domain/time/localTime';

import type { SeriesTarget } from './seriesTarget';

/** Stores the row that continues the series on or after `fromDate`, unless the series has ended. */
export async function createSuccessor(
  tx: WriteTransaction,
  { type, record, seriesId, series }: SeriesTarget,
  fromDate: LocalDate,
): Promise<void> {
  const remainder = sliceSeriesFrom(series, fromDate);
  if (remainder === null) return;
  const fields = { ...setSeries(record, remainder), seriesId, snoozedUntil: null };
  const successorId = deriveId('successor', record.id);
  const stored = await findStoredRecord(tx.db, type, successorId);

  if (stored === null) await insertGeneratedRecord(tx, type, fields, successorId);
  // The row belonged to another series earlier, and that series still uses the derived id.
  else if (stored.seriesId !== seriesId) await insertRecord(tx, type, fields);
  else if (stored.deletedAt !== null) await insertRecord(tx, type, fields, successorId);
}

/** Makes the target occurrence a row that does not repeat, and returns that row. */
export async function detachOccurrence(
  tx: WriteTransaction,
  target: SeriesTarget,
): Promise<SeriesRecord> {
  const { type, record, seriesId, occurrenceAt, occurrenceDate } = target;
  const detachment = { repeatRule: null, seriesId, originalDate: occurrenceDate };
  if (occurrenceDate === target.startDate) {
    await createSuccessor(tx, target, addDays(occurrenceDate, 1));
    return updateRecord(tx, type, record.id, detachment);
  }

  const isDone = 'fireAt' in record && isReminderDone(record, occurrenceAt);
  const fields = setStartAt(isDone ? record : resetAlertState(record), occurrenceAt);
  const derivedId = deriveId('occurrence', seriesId, occurrenceDate);
  // A shift or split changes the `originalDate` and `seriesId` of detached rows, but not their ids.
  // Only the tombstone of an undone detachment, which excludes no date, may be replaced.
  const stored = await findStoredRecord(tx.db, type, derivedId);
  const isIdTaken = stored !== null && (stored.deletedAt !== EPOCH || stored.originalDate !== null);
  return insertRecord(tx, type, { ...fields, ...detachment }, isIdTaken ? undefined : derivedId);
}
