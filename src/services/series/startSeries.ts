import type { WriteTransaction } from '@/database/types';
import { DomainError } from '@/domain/errors';
import { getSeries, setSeries, type SeriesFields } from '@/domain/planner/seriesRecord';
import { sliceSeriesFrom } from '@/domain/recurrence/seriesEdits';
import { getDatePart } from '@/domain/time/localTime';

/** Moves the start of validated, repeating `fields` to the first occurrence of their rule. */
export function alignToFirstOccurrence<Fields extends SeriesFields>(fields: Fields): Fields {
  const series = getSeries(fields);
  if (series === null) return fields;
  const alignedSeries = sliceSeriesFrom(series, getDatePart(series.startAt));
  if (alignedSeries === null) {
    throw new DomainError('This repeat ends before its first date', 'repeatRule');
  }
  return setSeries(fields, alignedSeries);
}

/** Makes repeating `fields` the first row of a new series. Other fields are returned unchanged. */
export function startSeries<Fields extends SeriesFields>(
  tx: WriteTransaction,
  fields: Fields,
): Fields {
  if (getSeries(fields) === null) return fields;
  return { ...alignToFirstOccurrence(fields), seriesId: tx.generateId(), originalDate: null };
}
