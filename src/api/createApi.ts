import createClient from 'openapi-fetch';

import type { paths } from './schema';

export type AppApi = { checkHealth(): Promise<boolean> };

export function createApi({ baseUrl }: { baseUrl: string | null }): AppApi {
  if (baseUrl === null) return { checkHealth: async () => false };
  const client = createClient<paths>({ baseUrl });
  return { checkHealth: async () => (await client.GET('/health')).response.ok };
}
