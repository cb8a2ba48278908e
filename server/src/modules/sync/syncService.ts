import type { AppContext } from '../../context.js';
import { runTransaction } from '../../db/database.js';
import { HttpError } from '../../errors.js';
import { SerializedJson } from '../../http/defineRoute.js';
import { parseChange } from './parseChange.js';
import {
  findPage,
  insertMissingVersions,
  insertVersions,
  listVersions,
  upsertVersions,
} from './recordQueries.js';
import { resolveChanges } from './resolveChanges.js';
import { lockSyncState, updateLastSyncedAt } from './syncQueries.js';
import {
  MAX_PAYLOAD_BYTES,
  type PullQuery,
  type PushRequest,
  type PushResult,
} from './syncSchemas.js';

const PAGE_ENVELOPE_BYTES = 256;

function assertCurrentDataset(
  state: { datasetId: string } | undefined,
  datasetId: string | undefined,
): asserts state {
  if (!state) throw new HttpError(401, 'invalid_token', 'The account has been deleted');
  if (datasetId !== undefined && datasetId !== state.datasetId) {
    throw new HttpError(409, 'stale_dataset', `datasetId ${datasetId} is not the current dataset`);
  }
}

export function pushChanges(
  { database }: AppContext,
  userId: string,
  request: PushRequest,
): Promise<{ results: PushResult[] }> {
  const changes = request.changes.map((change) => parseChange(change, userId));
  const ids = changes.flatMap((change) => ('version' in change ? [change.version.id] : []));

  return runTransaction(database, async (tx) => {
    const state = await lockSyncState(tx, userId);
    assertCurrentDataset(state, request.datasetId);
    const storedVersions = await listVersions(tx, userId, ids);
    const { results, writes, conflicts } = resolveChanges(changes, storedVersions);

    const firstWriteMs = Math.max(state.lastSyncedAtMs + 1, Date.now());
    const firstConflictMs = firstWriteMs + writes.length;
    // A plain insert skips the upsert's index probe per row, which matters in a first upload.
    const writeVersions = storedVersions.length === 0 ? insertVersions : upsertVersions;
    await writeVersions(tx, { userId, versions: writes, firstSyncedAtMs: firstWriteMs });
    // An existing conflict is kept, so a retry does not revive one that the user has dismissed.
    await insertMissingVersions(tx, {
      userId,
      versions: conflicts,
      firstSyncedAtMs: firstConflictMs,
    });
    await updateLastSyncedAt(tx, userId, firstConflictMs + conflicts.length - 1);
    return { results };
  });
}

export async function pullRecords(
  { database }: AppContext,
  userId: string,
  { since, datasetId, limit }: PullQuery,
): Promise<SerializedJson> {
  const sinceMs = since === undefined ? 0 : Date.parse(since);
  const maxBytes = MAX_PAYLOAD_BYTES - PAGE_ENVELOPE_BYTES;
  const page = await findPage(database, { userId, sinceMs, maxRecords: limit, maxBytes });
  assertCurrentDataset(page, datasetId);

  // The stored bodies are JSON already, so they are not parsed and serialized again.
  const cursor = new Date(page.lastSyncedAtMs ?? sinceMs).toISOString();
  return new SerializedJson(
    `{"datasetId":"${page.datasetId}","cursor":"${cursor}","hasMore":${page.hasMore},` +
      `"records":[${page.entriesJson ?? ''}]}`,
  );
}
