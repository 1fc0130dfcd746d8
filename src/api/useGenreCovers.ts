import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys, STALE_TIME_MS } from '../state/queryKeys';
import { useRuntime } from '../state/RuntimeProvider';
import { callApi } from './client';
import type { Schemas } from './types';
import { useRetryOnReconnect } from './useRetryOnReconnect';

/** Each genre with the posters of its most popular titles. */
export function useGenreCovers(): UseQueryResult<Schemas['GenreList']['genres']> {
  const { api } = useRuntime();
  const query = useQuery({
    queryKey: queryKeys.remote('genres'),
    queryFn: async () => (await callApi((signal) => api.GET('/catalog/genres', { signal }))).genres,
    staleTime: STALE_TIME_MS.catalog,
  });
  useRetryOnReconnect(query);
  return query;
}
