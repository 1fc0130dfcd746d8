import { useQuery } from '@tanstack/react-query';

import type { Edition } from '../../api/types';
import { useIsOnline } from '../../state/hooks';
import { queryKeys, STALE_TIME_MS } from '../../state/queryKeys';
import { useRuntime } from '../../state/RuntimeProvider';
import { useBackgroundDownload } from '../../state/useBackgroundDownload';
import { createTitleCacheUpdater, downloadTitles } from './titleCache';

export function useTitleCacheUpdates(): void {
  useBackgroundDownload('updateTitleCache', createTitleCacheUpdater);
}

/**
 * Stores the other editions of `edition`'s titles while its form is open, so that they are on the
 * device even if the connection drops right after Save.
 */
export function usePrefetchTitles(
  edition: Pick<Edition, 'includedTitles'>,
  isEnabled = true,
): void {
  const { api, database } = useRuntime();
  const isOnline = useIsOnline();
  const ids = edition.includedTitles.map((title) => title.titleId);
  useQuery({
    queryKey: queryKeys.remote('storedTitles', ids),
    queryFn: () => downloadTitles({ api, database }, ids),
    enabled: isEnabled && isOnline && ids.length > 0,
    staleTime: STALE_TIME_MS.catalog,
  });
}
