import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { ApiError, NetworkError } from '../../api/errors';
import type { Edition } from '../../api/types';
import { useIsOnline } from '../../state/hooks';
import { queryKeys, STALE_TIME_MS } from '../../state/queryKeys';
import { useRuntime } from '../../state/RuntimeProvider';
import { createTitleCacheUpdater, downloadTitles } from './titleCache';

const RETRY_DELAY_MS = 60_000;

/** Updates the title cache on launch, on reconnect, on return to the app and after every write. */
export function useTitleCacheUpdates(): void {
  const { api, database, services } = useRuntime();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const updateTitleCache = createTitleCacheUpdater({ api, database, signal });
    let isRunning = false;
    let isRequested = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function requestUpdate(): Promise<void> {
      isRequested = true;
      if (isRunning) return;
      isRunning = true;
      clearTimeout(retryTimer);
      try {
        while (isRequested && !signal.aborted) {
          isRequested = false;
          await updateTitleCache();
        }
      } catch (error) {
        if (signal.aborted) return;
        retryTimer = setTimeout(requestUpdate, RETRY_DELAY_MS);
        if (error instanceof NetworkError || error instanceof ApiError) return;
        services.crashReporter.reportError(error, 'updateTitleCache');
      } finally {
        isRunning = false;
      }
    }

    void requestUpdate();
    const unsubscribe = database.subscribe(requestUpdate);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void requestUpdate();
    });
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [api, database, services, isOnline]);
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
