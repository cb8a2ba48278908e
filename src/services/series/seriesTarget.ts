import { getRecord, RecordNotFoundError } from '@/database/readRecords';
import { listDetachedOccurrences } from '@/database/repositories/seriesRepository';
import type { WriteTransaction } from '@/database/types';
import type { OccurrenceRef } from '@/domain/planner/seriesFields';
import { getSeries, type SeriesRecord, type SeriesType } from '@/domain/planner/seriesRecord';
import { listOccurrences, type Series } from '@/domain/recurrence/occurrences';
import {
  getDatePart,
  getDayRange,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/time/localTime';

/** One occurrence of an open series, with the stored rows that an edit of it can affect. */
export type SeriesTarget = {
  type: SeriesType;
  record: SeriesRecord;
  seriesId: string;
  series: Series;
  startDate: LocalDate;
  occurrenceAt: LocalDateTime;
  occurrenceDate: LocalDate;
  detachedRecords: SeriesRecord[];
};

/** Returns null when `ref` names a row that is not an open series. */
export async function findSeriesTarget(
  tx: WriteTransaction,
  type: SeriesType,
  ref: OccurrenceRef,
): Promise<SeriesTarget | null> {
  const record = await getRecord(tx.db, type, ref.id);
  const storedSeries = getSeries(record);
  if (storedSeries === null) return null;

  const seriesId = record.seriesId ?? record.id;
  const startDate = getDatePart(storedSeries.startAt);
  const detachedRecords = await listDetachedOccurrences(tx.db, type, seriesId);
  const excludedDates = detachedRecords.flatMap(({ originalDate }) => originalDate ?? []);
  const series = { ...storedSeries, excludedDates };

  const occurrenceDate = ref.occurrenceDate ?? startDate;
  const [occurrenceAt] =
    occurrenceDate === startDate
      ? [series.startAt]
      : listOccurrences(series, getDayRange(occurrenceDate));
  if (occurrenceAt === undefined) throw new RecordNotFoundError();
  return {
    type,
    record,
    seriesId,
    series,
    startDate,
    occurrenceAt,
    occurrenceDate,
    detachedRecords,
  };
}
