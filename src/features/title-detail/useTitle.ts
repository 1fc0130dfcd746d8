import { useQuery } from '@tanstack/react-query';

import { callApi } from '../../api/client';
import { ApiError } from '../../api/errors';
import type { Title } from '../../api/types';
import { findTitle } from '../../database/titles';
import { useIsOnline } from '../../state/hooks';
import { queryKeys, STALE_TIME_MS } from '../../state/queryKeys';
import { useRuntime } from '../../state/RuntimeProvider';
import { useLocalQuery } from '../../state/useLocalQuery';

export type TitleState =
  | { status: 'loading' | 'offline' | 'not_found' }
  | { status: 'failed'; retry: () => void }
  | {
      status: 'loaded';
      title: Title;
      /** True when the stored copy is all there is, because the catalog cannot be read. */
      isStoredCopy: boolean;
    };

/** The copy stored on the device shows at once, and the catalog's replaces it. */
export function useTitle(id: string): TitleState {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const stored = useLocalQuery(['title', id], (database) => findTitle(database, id));
  const remote = useQuery({
    queryKey: queryKeys.remote('title', id),
    queryFn: ({ signal }) =>
      callApi(
        (requestSignal) =>
          api.GET('/catalog/titles/{id}', { params: { path: { id } }, signal: requestSignal }),
        { signal },
      ),
    enabled: isOnline,
    staleTime: STALE_TIME_MS.catalog,
  });

  if (remote.data) return { status: 'loaded', title: remote.data, isStoredCopy: false };
  if (stored.data) {
    return { status: 'loaded', title: stored.data, isStoredCopy: !isOnline || remote.isError };
  }
  if (stored.isPending) return { status: 'loading' };
  if (!isOnline) return { status: 'offline' };
  if (remote.error instanceof ApiError && remote.error.code === 'title_not_found') {
    return { status: 'not_found' };
  }
  if (remote.isError) return { status: 'failed', retry: () => void remote.refetch() };
  return { status: 'loading' };
}
