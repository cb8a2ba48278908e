import type { Client } from 'openapi-fetch';

import { ApiError, NetworkError, TimeoutError } from './apiErrors';
import type { components, paths } from './schema';

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

type FetchOptions = { signal: AbortSignal; headers: Record<string, string> };
type FetchResult<Data> = {
  data?: Data;
  error?: Partial<ApiSchemas['ErrorResponse']>;
  response: Response;
};
type RequestOptions = { accessToken?: string; timeoutMs?: number };

/** Returns the response body, or throws an ApiError or a NetworkError. */
export async function sendRequest<Data>(
  callClient: (options: FetchOptions) => Promise<FetchResult<Data>>,
  { accessToken, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<Data> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  const { data, error, response } = await callClient({
    signal: controller.signal,
    headers: accessToken === undefined ? {} : { Authorization: `Bearer ${accessToken}` },
  })
    .catch((cause) => {
      throw controller.signal.aborted ? new TimeoutError(cause) : new NetworkError(cause);
    })
    .finally(() => clearTimeout(timeout));

  if (response.ok) return data as Data;
  const retryAfterMs = 1000 * (Number(response.headers.get('Retry-After')) || 0);
  throw new ApiError({ ...error?.error, status: response.status, retryAfterMs });
}
