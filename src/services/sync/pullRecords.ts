import { storePulledRecords } from './storePulledRecords';
import { getUnblockedState, type SyncRun } from './syncRun';
import { updateSyncState } from './syncState';

/** Stores each page with its cursor, so an interrupted pull resumes. Returns the dataset id. */
export async function pullRecords(run: SyncRun): Promise<string> {
  let recordCount = 0;
  for (;;) {
    const state = await getUnblockedState(run);
    const query = { since: state.cursor ?? undefined, datasetId: state.datasetId ?? undefined };
    const { records, cursor, datasetId, hasMore } = await run.sendAuthenticated((accessToken) =>
      run.syncApi.pullRecords(accessToken, query),
    );
    await run.database.runTransaction(async (tx) => {
      await storePulledRecords(tx, records);
      await updateSyncState(tx, { cursor, datasetId });
    });
    if (!hasMore) return datasetId;
    recordCount += records.length;
    run.reportProgress({ direction: 'pull', recordCount });
  }
}
