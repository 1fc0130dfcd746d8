import { useEffect } from 'react';
import { AppState } from 'react-native';

import { ApiError, NetworkError } from '../api/errors';
import { ALL_ITEMS, getListingRevision, type SinceRevision } from '../database/listingRevisions';
import { useIsOnline } from './hooks';
import type { Runtime } from './runtime';
import { useRuntime } from './RuntimeProvider';

const RETRY_DELAY_MS = 60_000;
/**
 * SQLite runs one statement at a time. The delay lets the first screen and the owned check read
 * first, and lets a burst of writes share one download.
 */
const START_DELAY_MS = 1000;

export type CreateDownload = (
  context: Runtime & { signal: AbortSignal },
) => (sinceRevision: SinceRevision) => Promise<void>;

/**
 * Keeps a cache up to date while the device is online. The download checks every item on launch,
 * on reconnect, on return to the app and a minute after a failure. After a write it checks only the
 * changed items, whatever the size of the collection. It never runs twice at once, and must write
 * nothing when the cache is complete, or its own write would start it again.
 */
export function useBackgroundDownload(
  operation: string,
  createDownload: CreateDownload,
  isEnabled = true,
): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !isEnabled) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const runDownload = createDownload({ ...runtime, signal });
    let isRunning = false;
    let isRequested = false;
    let isFullCheckDue = true;
    let checkedRevision = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleDownload(delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(requestDownload, delayMs);
    }

    async function downloadChanges(): Promise<void> {
      const sinceRevision = isFullCheckDue ? ALL_ITEMS : checkedRevision;
      isFullCheckDue = false;
      checkedRevision = await getListingRevision(runtime.database);
      if (checkedRevision !== sinceRevision) await runDownload(sinceRevision);
    }

    async function requestDownload(): Promise<void> {
      isRequested = true;
      if (isRunning) return;
      isRunning = true;
      clearTimeout(timer);
      try {
        while (isRequested && !signal.aborted) {
          isRequested = false;
          await downloadChanges();
        }
      } catch (error) {
        if (signal.aborted) return;
        isFullCheckDue = true;
        scheduleDownload(RETRY_DELAY_MS);
        if (error instanceof NetworkError || error instanceof ApiError) return;
        runtime.services.crashReporter.reportError(error, operation);
      } finally {
        isRunning = false;
      }
    }

    scheduleDownload(START_DELAY_MS);
    const unsubscribe = runtime.database.subscribe(() => scheduleDownload(START_DELAY_MS));
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      isFullCheckDue = true;
      void requestDownload();
    });
    return () => {
      controller.abort();
      clearTimeout(timer);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [runtime, operation, createDownload, isOnline, isEnabled]);
}
