import { useEffect } from 'react';
import { AppState } from 'react-native';

import { ApiError, NetworkError } from '../api/errors';
import { useIsOnline } from './hooks';
import type { Runtime } from './runtime';
import { useRuntime } from './RuntimeProvider';

const RETRY_DELAY_MS = 60_000;
/**
 * A download first reads the whole collection, and SQLite runs one statement at a time. The delay
 * lets the owned check and the grid read first, and lets a burst of writes share one download.
 */
const WRITE_DEBOUNCE_MS = 1000;

export type CreateDownload = (context: Runtime & { signal: AbortSignal }) => () => Promise<void>;

/**
 * Keeps a cache up to date while the device is online. The download runs on launch, on reconnect,
 * on return to the app, shortly after a database write and a minute after a failure, never twice at
 * once. It must write nothing when the cache is complete, or its own write would start it again.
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
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleDownload(delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(requestDownload, delayMs);
    }

    async function requestDownload(): Promise<void> {
      isRequested = true;
      if (isRunning) return;
      isRunning = true;
      clearTimeout(timer);
      try {
        while (isRequested && !signal.aborted) {
          isRequested = false;
          await runDownload();
        }
      } catch (error) {
        if (signal.aborted) return;
        scheduleDownload(RETRY_DELAY_MS);
        if (error instanceof NetworkError || error instanceof ApiError) return;
        runtime.services.crashReporter.reportError(error, operation);
      } finally {
        isRunning = false;
      }
    }

    void requestDownload();
    const unsubscribe = runtime.database.subscribe(() => scheduleDownload(WRITE_DEBOUNCE_MS));
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void requestDownload();
    });
    return () => {
      controller.abort();
      clearTimeout(timer);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [runtime, operation, createDownload, isOnline, isEnabled]);
}
