import { v4 as uuidv4 } from 'uuid';

import { ApiError } from '@/api/apiErrors';
import type { PulledRecord, SyncApi } from '@/api/syncApi';

/**
 * An append-only log that applies every change. A test appends to `log` to act as another device.
 * The protocol's rules are tested against the real server, in integration/.
 */
export function createFakeSyncApi(): SyncApi & { log: PulledRecord[] } {
  const log: PulledRecord[] = [];
  let datasetId = uuidv4();

  function assertCurrentDataset(requestedId = datasetId) {
    if (requestedId !== datasetId) throw new ApiError({ status: 409, code: 'stale_dataset' });
  }

  return {
    log,
    async pushChanges(_accessToken, request) {
      assertCurrentDataset(request.datasetId);
      log.push(...request.changes.map(({ type, record }) => ({ type, record })));
      return {
        results: request.changes.map(({ record }) => ({ id: record.id, status: 'applied' })),
      };
    },
    async pullRecords(_accessToken, query) {
      assertCurrentDataset(query?.datasetId);
      const records = log.slice(Number(query?.since ?? 0));
      return { datasetId, records, cursor: String(log.length), hasMore: false };
    },
    async deleteAccountData(_accessToken, requestedId) {
      if (requestedId !== datasetId) return;
      log.length = 0;
      datasetId = uuidv4();
    },
  };
}
