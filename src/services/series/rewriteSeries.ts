import type { WriteTransaction } from '@/database/types';
import {
  buildRecord,
  insertRecord,
  updateRecord,
  writeUserEdits,
} from '@/database/write/writeRecords';
import { getChangedFields } from '@/domain/collections';
import {
  getSeries,
  getStartAt,
  resetAlertState,
  setSeries,
  setStartAt,
  type SeriesFields,
  type SeriesRecord,
} from '@/domain/planner/seriesRecord';
import { listOccurrences } from '@/domain/recurrence/occurrences';
import { mapOccurrenceDate, shiftSeries, sliceSeriesFrom } from '@/domain/recurrence/seriesEdits';
import {
  addDays,
  combineDateTime,
  countDaysBetween,
  getDatePart,
  getDayRange,
  getTimePart,
  type LocalDate,
} from '@/domain/time/localTime';

import { endSeriesBefore, isLiveAndOpen, type ScopeRange } from './scopeRange';
import type { SeriesTarget } from './seriesTarget';
import { alignToFirstOccurrence } from './startSeries';

type SeriesPlan = {
  fields: SeriesFields;
  /** Maps an excluded date of the old series to the date that the new series must skip, if any. */
  mapDate(date: LocalDate): LocalDate | null;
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
      mapDate: (date) =>
        listOccurrences(remainder, getDayRange(date)).length > 0
          ? mapOccurrenceDate(remainder, shifted, date)
          : null,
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

  function moveExclusion({ originalDate }: SeriesRecord) {
    if (originalDate === null || (isSplit && originalDate < fromDate)) return {};
    // A date that excluded no occurrence must precede the new start, where it excludes none.
    const inactiveDate = originalDate < newStartDate ? originalDate : addDays(newStartDate, -1);
    const mappedDate = originalDate < fromDate ? null : mapDate(originalDate);
    return { seriesId, originalDate: mappedDate ?? inactiveDate };
  }

  const detachedEdits = target.detachedRecords
    .map((before) => {
      const content = detachedRecords.includes(before)
        ? applyContentChanges(before, changes)
        : before;
      return { before, after: { ...content, ...moveExclusion(before) } };
    })
    .filter(({ before, after }) => Object.keys(getChangedFields(before, after)).length > 0);
  await writeUserEdits(tx, type, detachedEdits);

  if (!isSplit) return updateRecord(tx, type, record.id, { ...fields, seriesId });
  await endSeriesBefore(tx, target, fromDate);
  return insertRecord(tx, type, { ...fields, seriesId });
}
