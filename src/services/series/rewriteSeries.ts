import type { WriteTransaction } from '@/database/types';
import {
  buildRecord,
  insertRecord,
  updateRecord,
  writeUserEdits,
} from '@/database/write/writeRecords';
import {
  getSeries,
  getStartAt,
  resetAlertState,
  setSeries,
  setStartAt,
  type SeriesFields,
  type SeriesRecord,
} from '@/domain/planner/seriesRecord';
import { mapOccurrenceDate, shiftSeries, sliceSeriesFrom } from '@/domain/recurrence/seriesEdits';
import {
  addDays,
  combineDateTime,
  countDaysBetween,
  getDatePart,
  getTimePart,
  type LocalDate,
} from '@/domain/time/localTime';

import { endSeriesBefore, isLiveAndOpen, type ScopeRange } from './scopeRange';
import type { SeriesTarget } from './seriesTarget';
import { alignToFirstOccurrence } from './startSeries';

type SeriesPlan = {
  fields: SeriesFields;
  /** Maps an excluded date of the old series to the date that the new series must skip. */
  mapDate(date: LocalDate): LocalDate;
};

/** `edited` is the target occurrence with the user's changes applied. */
function planSeries(target: SeriesTarget, fromDate: LocalDate, edited: SeriesFields): SeriesPlan {
  const editedStartAt = getStartAt(edited);
  const remainder = sliceSeriesFrom({ ...target.series, excludedDates: [] }, fromDate);
  if (editedStartAt === null || remainder === null || getSeries(edited) === null) {
    return { fields: edited, mapDate: (date) => date };
  }
  if (edited.repeatRule === target.record.repeatRule) {
    const shifted = shiftSeries(remainder, target.occurrenceDate, editedStartAt);
    return {
      fields: setSeries(edited, shifted),
      mapDate: (date) => mapOccurrenceDate(remainder, shifted, date),
    };
  }
  const dayOffset = countDaysBetween(target.occurrenceDate, getDatePart(editedStartAt));
  const startAt = combineDateTime(addDays(fromDate, dayOffset), getTimePart(editedStartAt));
  return { fields: alignToFirstOccurrence(setStartAt(edited, startAt)), mapDate: (date) => date };
}

/** A detached occurrence keeps its own time and takes the other changes. */
function applyContentChanges(record: SeriesRecord, changes: Partial<SeriesFields>): SeriesRecord {
  if (!isLiveAndOpen(record)) return record;
  const schedule = { repeatRule: null, ...('isAllDay' in record && { isAllDay: record.isAllDay }) };
  return setStartAt({ ...record, ...changes, ...schedule } as SeriesRecord, getStartAt(record));
}

/** Applies `changes`, made to the target occurrence, to every occurrence in `range`. */
export async function rewriteSeries(
  tx: WriteTransaction,
  target: SeriesTarget,
  { fromDate, detachedRecords }: ScopeRange,
  changes: Partial<SeriesFields>,
): Promise<SeriesRecord> {
  const { type, record } = target;
  const occurrence = resetAlertState(setStartAt(record, target.occurrenceAt));
  const edited = buildRecord(tx, type, { ...occurrence, ...changes } as SeriesFields);
  const { fields, mapDate } = planSeries(target, fromDate, edited);
  const isSplit = fromDate !== target.startDate;
  const seriesId = isSplit ? tx.generateId() : target.seriesId;
  const newStartDate = getDatePart(getStartAt(fields) ?? fromDate);

  // A date before the old start excluded nothing, so it must also precede the new start.
  const moveExclusion = (date: LocalDate) =>
    date < fromDate ? addDays(newStartDate, countDaysBetween(fromDate, date)) : mapDate(date);
  const detachedEdits = detachedRecords.map((before) => ({
    before,
    after: {
      ...applyContentChanges(before, changes),
      seriesId,
      originalDate: before.originalDate && moveExclusion(before.originalDate),
    },
  }));
  await writeUserEdits(tx, type, detachedEdits);

  if (!isSplit) return updateRecord(tx, type, record.id, { ...fields, seriesId });
  await endSeriesBefore(tx, target, fromDate);
  return insertRecord(tx, type, { ...fields, seriesId });
}
