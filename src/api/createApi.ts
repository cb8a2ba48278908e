import createClient, { type ClientOptions } from 'openapi-fetch';

import { createAgentApi, type AgentApi } from './agentApi';
import { createAuthApi, type AuthApi } from './authApi';
import type { paths } from './schema';
import { createSyncApi, type SyncApi } from './syncApi';

export type AppApi = {
  /** False in a build without a server address, where nobody can sign in. */
  hasServer: boolean;
  auth: AuthApi;
  sync: SyncApi;
  agent: AgentApi;
};

type ApiOptions = { baseUrl: string | null } & Pick<ClientOptions, 'fetch'>;

export function createApi({ baseUrl, fetch }: ApiOptions): AppApi {
  const client = createClient<paths>({ baseUrl: baseUrl ?? undefined, fetch });
  return {
    hasServer: baseUrl !== null,
    auth: createAuthApi(client),
    sync: createSyncApi(client),
    agent: createAgentApi(client),
  };
}
