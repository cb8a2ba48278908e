import { ApiError } from '@/api/apiErrors';
import type { Change, PulledRecord, PushResult } from '@/api/syncApi';
import {
  countEntries,
  deleteEntries,
  listPendingEntries,
  setEntryError,
} from '@/database/repositories/outboxRepository';
import { getSerializedRecords } from '@/database/repositories/syncRecordRepository';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';

import { storePulledRecords } from './storePulledRecords';
import { getUnblockedState, type SyncRun } from './syncRun';

const MAX_BATCH_CHANGES = 500;
// A UTF-16 unit takes at most 3 bytes, so a batch is well below the server's limit of 2 MB, and
// small enough to upload within the request timeout on a slow connection.
const MAX_BATCH_JSON_LENGTH = 300_000;

async function readBatch(db: DatabaseHandle, afterRowId: number) {
  const entries = await listPendingEntries(db, afterRowId, MAX_BATCH_CHANGES);
  const keys = entries.map(({ recordType, recordId }) => ({ type: recordType, id: recordId }));
  const recordsById = await getSerializedRecords(db, keys);

  const changes: Change[] = [];
  let lastRowId = afterRowId;
  let jsonLength = 0;
  for (const { recordType, recordId, changeId, baseUpdatedAt, rowId } of entries) {
    const record = recordsById.get(recordId);
    if (!record) continue;
    jsonLength += JSON.stringify(record).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && changes.length > 0) break;
    changes.push({ type: recordType, record, changeId, baseUpdatedAt });
    lastRowId = rowId;
  }
  return { changes, lastRowId };
}

async function sendBatch(
  run: SyncRun,
  datasetId: string,
  changes: Change[],
): Promise<PushResult[]> {
  try {
    const { results } = await run.sendAuthenticated((accessToken) =>
      run.syncApi.pushChanges(accessToken, { datasetId, changes }),
    );
    return results;
  } catch (error) {
    // A record that exceeds the request limit is alone in its batch, and must not block the rest.
    if (!(error instanceof ApiError && error.status === 413 && changes.length === 1)) throw error;
    const rejection = { code: 'record_too_large', message: error.message };
    return changes.map(({ record }) => ({ id: record.id, status: 'rejected', error: rejection }));
  }
}

function describeRejection({ error }: PushResult): string {
  return error?.code === 'record_too_large'
    ? 'Too large to sync. Shorten it and try again.'
    : `The server refused it (${error?.message})`;
}

async function applyResults(tx: WriteTransaction, changes: Change[], results: PushResult[]) {
  const keys = changes.map(({ type, record }) => ({ type, id: record.id }));
  const recordsById = await getSerializedRecords(tx.db, keys);
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const acknowledgedIds: string[] = [];
  const currentRecords: PulledRecord[] = [];

  for (const { type, record } of changes) {
    const result = resultsById.get(record.id);
    // A record that was edited during the request keeps its entry for the next push.
    if (!result || recordsById.get(record.id)?.updatedAt !== record.updatedAt) continue;
    if (result.status === 'rejected') await setEntryError(tx, record.id, describeRejection(result));
    else acknowledgedIds.push(record.id);
    if (result.currentRecord) currentRecords.push({ type, record: result.currentRecord });
  }
  await deleteEntries(tx, acknowledgedIds);
  await storePulledRecords(tx, currentRecords);
}

/** Sends each pending outbox entry once, in batches. */
export async function pushChanges(run: SyncRun, datasetId: string): Promise<void> {
  const { database } = run;
  const { pendingCount: totalCount } = await countEntries(database.reader);
  let recordCount = 0;
  let batch = await readBatch(database.reader, 0);
  while (batch.changes.length > 0) {
    const { changes, lastRowId } = batch;
    await getUnblockedState(run);
    if (changes.length < totalCount)
      run.reportProgress({ direction: 'push', recordCount, totalCount });
    const results = await sendBatch(run, datasetId, changes);
    await database.runTransaction((tx) => applyResults(tx, changes, results));
    recordCount += changes.length;
    batch = await readBatch(database.reader, lastRowId);
  }
}
