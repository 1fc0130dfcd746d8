import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '../database/database';
import { queryKeys, STALE_TIME_MS } from './queryKeys';
import { useRuntime } from './RuntimeProvider';

/**
 * Reads from SQLite, and reads again after every write. `key` is a unique name followed by every
 * value that `read` depends on. With `isCached: false`, a remount never shows an old result.
 */
export function useLocalQuery<Data>(
  key: [name: string, ...args: unknown[]],
  read: (database: Database) => Promise<Data>,
  options: { isEnabled?: boolean; keepsPreviousData?: boolean; isCached?: boolean } = {},
): UseQueryResult<Data> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.local(...key),
    queryFn: () => read(database),
    staleTime: STALE_TIME_MS.local,
    ...(options.isCached === false && { gcTime: 0 }),
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}
