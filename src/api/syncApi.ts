import type { operations } from './schema';
import { sendRequest, type ApiClient, type ApiSchemas } from './sendRequest';

export type Change = ApiSchemas['Change'];
export type PushResult = ApiSchemas['PushResult'];
export type PulledRecord = ApiSchemas['PullPage']['records'][number];

type PullQuery = operations['pullRecords']['parameters']['query'];

export type SyncApi = {
  pushChanges(
    accessToken: string,
    request: ApiSchemas['PushRequest'],
  ): Promise<{ results: PushResult[] }>;
  pullRecords(accessToken: string, query: PullQuery): Promise<ApiSchemas['PullPage']>;
  deleteAccountData(accessToken: string, datasetId: string): Promise<void>;
};

export function createSyncApi(client: ApiClient): SyncApi {
  return {
    pushChanges: (accessToken, body) =>
      sendRequest((options) => client.POST('/sync/push', { ...options, body }), { accessToken }),
    pullRecords: (accessToken, query) =>
      sendRequest((options) => client.GET('/sync/pull', { ...options, params: { query } }), {
        accessToken,
      }),
    deleteAccountData: (accessToken, datasetId) =>
      sendRequest(
        (options) =>
          client.DELETE('/account/data', { ...options, params: { query: { datasetId } } }),
        { accessToken },
      ),
  };
}
