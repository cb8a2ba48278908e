import { listRecordOccurrences } from '@/database/repositories/seriesRepository';
import { buildRecord, insertRecord } from '@/database/write/writeRecords';
import type { RepeatScope } from '@/domain/planner/seriesFields';
import type { SeriesFields, SeriesType } from '@/domain/planner/seriesRecord';
import type { Series } from '@/domain/recurrence/occurrences';
import { getDatePart, type LocalDateTime } from '@/domain/time/localTime';
import { deleteOccurrence } from '@/services/series/deleteOccurrence';
import { startSeries } from '@/services/series/startSeries';
import { updateOccurrence } from '@/services/series/updateOccurrence';

import { createTestContext } from './testContext';

const FULL_RANGE = { from: '2020-01-01', to: '2100-01-01' };

/** A test context with one finite series, whose occurrences are addressed by ascending index. */
export async function createSeriesContext(
  type: SeriesType,
  { startAt, ...fields }: Series & Partial<SeriesFields>,
) {
  const context = await createTestContext({ now: '2027-03-01T08:00' });
  const startField = type === 'task' ? 'dueAt' : 'fireAt';
  const input = { title: 'Review', [startField]: startAt, ...fields } as SeriesFields;
  await context.execute((tx) =>
    insertRecord(tx, type, startSeries(tx, buildRecord(tx, type, input))),
  );

  async function listOccurrences() {
    const occurrences = await listRecordOccurrences(context.db, type, FULL_RANGE);
    return occurrences.sort((first, second) => first.startAt.localeCompare(second.startAt));
  }

  async function getRef(index: number) {
    const occurrence = (await listOccurrences())[index];
    if (!occurrence) throw new RangeError(`No occurrence has index ${index}`);
    return { id: occurrence.record.id, occurrenceDate: getDatePart(occurrence.startAt) };
  }

  async function updateAtIndex(index: number, changes: Partial<SeriesFields>, scope: RepeatScope) {
    return context.executeUndoable(updateOccurrence, type, await getRef(index), { changes, scope });
  }

  return {
    ...context,
    listOccurrences,
    listStartTimes: async () => (await listOccurrences()).map((occurrence) => occurrence.startAt),
    getRef,
    updateAtIndex,
    moveAtIndex: (index: number, targetAt: LocalDateTime, scope: RepeatScope) =>
      updateAtIndex(index, { [startField]: targetAt }, scope),
    deleteAtIndex: async (index: number, scope: RepeatScope) =>
      context.executeUndoable(deleteOccurrence, type, await getRef(index), scope),
  };
}
