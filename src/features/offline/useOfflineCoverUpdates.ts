import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { countListedItems } from '../../database/listing';
import { getListingRevision } from '../../database/listingRevisions';
import { getRetryDelayMs } from '../../lib/backoff';
import { useIsOnline, usePreference } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { useIsPremium } from '../billing/usePremiumGate';
import { updateOfflineCovers } from './offlineCovers';

/** The pages of a sync or an import share one update. */
const WRITE_DEBOUNCE_MS = 1000;

/** Stores the cover of every item while offline mode is on. An expiry keeps those already stored. */
export function useOfflineCoverUpdates(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const [keepsCovers] = usePreference('isOfflineModeOn');
  const [mutex] = useState(() => new Mutex());

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const canDownload = isPremium && isOnline;
    const options = { keepsCovers, canDownload, unavailableUrls: new Set<string>(), signal };
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let lastCheck = { revision: 0, itemCount: 0 };

    async function updateChangedCovers(): Promise<{ hasFailed: boolean }> {
      const revision = await getListingRevision(runtime.database);
      const itemCount = await countListedItems(runtime.database);
      // Only a full check finds a removed item's file, or a cover that an earlier update missed.
      const needsFullCheck =
        itemCount < lastCheck.itemCount || runtime.offlineCoverStore.getState().missingCount > 0;
      const sinceRevision = needsFullCheck ? 0 : lastCheck.revision;
      const result = await updateOfflineCovers(runtime, { ...options, sinceRevision });
      lastCheck = { revision, itemCount };
      return result;
    }

    function scheduleUpdate(delayMs: number): void {
      clearTimeout(timer);
      if (signal.aborted) return;
      timer = setTimeout(() => (mutex.isLocked() ? scheduleUpdate(delayMs) : runUpdate()), delayMs);
    }

    async function runUpdate(): Promise<void> {
      try {
        const { hasFailed } = await mutex.runExclusive(updateChangedCovers);
        failureCount = hasFailed ? failureCount + 1 : 0;
        if (hasFailed) scheduleUpdate(getRetryDelayMs(failureCount));
      } catch (error) {
        runtime.services.crashReporter.reportError(error, 'updateOfflineCovers');
      }
    }

    void runUpdate();
    const unsubscribe = runtime.database.subscribe(() => {
      if (isPremium && keepsCovers) scheduleUpdate(WRITE_DEBOUNCE_MS);
    });
    return () => {
      controller.abort();
      clearTimeout(timer);
      unsubscribe();
    };
  }, [runtime, mutex, isOnline, isPremium, keepsCovers]);
}
