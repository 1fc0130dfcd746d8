import { useEffect } from 'react';

import { useServices } from '../../state/hooks';
import { useSessionEndNotice } from '../auth/useSessionEndNotice';
import { useEntitlementRefresh } from '../billing/useEntitlementRefresh';
import { useCoverCleanup } from '../item-form/personalCovers';
import { useOfflineCoverUpdates } from '../offline/useOfflineCoverUpdates';
import { useTitleCacheUpdates } from '../ownership/useTitleCache';
import { usePriceCacheUpdates } from '../prices/usePriceCacheUpdates';

/** Runs the work that belongs to no screen. Each task is a hook in its own feature. */
export function BackgroundTasks(): null {
  const { splashScreen } = useServices();
  useEffect(() => splashScreen.hide(), [splashScreen]);
  useTitleCacheUpdates();
  useCoverCleanup();
  useEntitlementRefresh();
  useOfflineCoverUpdates();
  useSessionEndNotice();
  usePriceCacheUpdates();
  return null;
}
