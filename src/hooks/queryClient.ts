import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { ChangeTopic, Database } from '@/database/types';
import type { Unsubscribe } from '@/domain/emitter';
import { DomainError } from '@/domain/errors';
import { logError } from '@/services/logError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly ChangeTopic[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, { queryKey }) {
        if (!(error instanceof DomainError)) logError(`Query ${String(queryKey[0])}`, error);
      },
    }),
    // The default network mode would pause SQLite reads while the device is offline.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

/** Invalidates every query that declares a topic which a commit has changed. */
export function invalidateOnCommit(queryClient: QueryClient, database: Database): Unsubscribe {
  return database.subscribe(async (changedTopics) => {
    const filters: Parameters<QueryClient['cancelQueries']>[0] = {
      predicate: ({ meta }) => meta?.topics.some((topic) => changedTopics.has(topic)) ?? false,
    };
    // Invalidation does not restart a first fetch, which may have read rows before the commit.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  });
}
