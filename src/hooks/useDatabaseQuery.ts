import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChangeTopic, DatabaseHandle } from '@/database/types';

import { useIsScreenFocused } from './useIsScreenFocused';
import { useServices } from './useServices';

type DatabaseQueryOptions<Data> = {
  /** A unique name, then every value that `read` depends on. */
  key: readonly [string, ...unknown[]];
  /** The query runs again after a commit that changes one of these. */
  topics: readonly ChangeTopic[];
  read(db: DatabaseHandle): Promise<Data>;
  /** Shows the previous key's data, instead of a skeleton, while the next key loads. */
  keepsPreviousData?: boolean;
  isEnabled?: boolean;
};

/** A screen that is not focused defers its reads until it is focused again. */
export function useDatabaseQuery<Data>({
  key,
  topics,
  read,
  keepsPreviousData = false,
  isEnabled = true,
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: key,
    queryFn: () => read(database.reader),
    meta: { topics },
    enabled: isEnabled,
    subscribed: useIsScreenFocused(),
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
  });
}
