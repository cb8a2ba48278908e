import { and, eq, gt, gte, isNotNull, lt, ne } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import { getStartAt, type SeriesRecord, type SeriesType } from '@/domain/planner/seriesRecord';
import type { RecordOf } from '@/domain/records/recordTypes';
import { listOccurrences, type Series } from '@/domain/recurrence/occurrences';
import type { DateRange, LocalDate, LocalDateTime } from '@/domain/time/localTime';

import { isOneOf, selectRecords } from '../readRecords';
import { isLive, RECORD_TABLES } from '../recordTables';
import { reminders, tasks } from '../schema/plannerTables';
import type { DatabaseHandle } from '../types';

export type StoredSeries<Type extends SeriesType> = { record: RecordOf<Type>; series: Series };
export type RecordOccurrence<Type extends SeriesType> = {
  record: RecordOf<Type>;
  startAt: LocalDateTime;
};

/** Returns the detached occurrences of `seriesId` with an `originalDate`, tombstones included. */
export function listDetachedOccurrences(
  db: DatabaseHandle,
  type: SeriesType,
  seriesId: string,
): Promise<SeriesRecord[]> {
  const table = RECORD_TABLES[type];
  return selectRecords(db, type, () =>
    and(eq(table.seriesId, seriesId), isNotNull(table.originalDate)),
  );
}

/** Returns every open series, each with its excluded dates from `from` up to the optional `to`. */
export async function listOpenSeries<Type extends SeriesType>(
  db: DatabaseHandle,
  type: Type,
  { from, to }: { from: LocalDate; to?: LocalDate },
): Promise<StoredSeries<Type>[]> {
  const table = RECORD_TABLES[type as SeriesType];
  const isOpen = type === 'task' ? eq(tasks.status, 'open') : undefined;
  // Unlike `is not null`, a range condition makes SQLite choose the partial index.
  const records = await selectRecords(db, type, () =>
    and(isLive(table), isOpen, gt(table.repeatRule, '')),
  );
  const seriesIds = records.map((record) => record.seriesId ?? record.id);
  const exclusions = await db
    .select({ seriesId: table.seriesId, date: table.originalDate })
    .from(table)
    .where(
      and(
        isOneOf(table.seriesId, seriesIds),
        gte(table.originalDate, from),
        to === undefined ? undefined : lt(table.originalDate, to),
      ),
    );
  const exclusionsBySeriesId = groupBy(exclusions, ({ seriesId }) => seriesId);

  return records.flatMap((record) => {
    const startAt = getStartAt(record);
    if (startAt === null || record.repeatRule === null) return [];
    const seriesExclusions = exclusionsBySeriesId.get(record.seriesId ?? record.id) ?? [];
    const excludedDates = seriesExclusions.flatMap(({ date }) => date ?? []);
    return { record, series: { startAt, repeatRule: record.repeatRule, excludedDates } };
  });
}

/** Returns the rows that start in `range`, cancelled tasks excepted, then the projected repeats. */
export async function listRecordOccurrences<Type extends SeriesType>(
  db: DatabaseHandle,
  type: Type,
  range: DateRange,
): Promise<RecordOccurrence<Type>[]> {
  const startColumn = type === 'task' ? tasks.dueAt : reminders.fireAt;
  const isNotCancelled = type === 'task' ? ne(tasks.status, 'cancelled') : undefined;
  const records = await selectRecords(db, type, (table) =>
    and(isLive(table), gte(startColumn, range.from), lt(startColumn, range.to), isNotCancelled),
  );
  const storedOccurrences = records.flatMap((record) => {
    const startAt = getStartAt(record);
    return startAt === null ? [] : { record, startAt };
  });
  const openSeries = await listOpenSeries(db, type, range);
  const projectedOccurrences = openSeries.flatMap(({ record, series }) =>
    listOccurrences(series, range)
      .filter((startAt) => startAt !== series.startAt)
      .map((startAt) => ({ record, startAt })),
  );
  return [...storedOccurrences, ...projectedOccurrences];
}
