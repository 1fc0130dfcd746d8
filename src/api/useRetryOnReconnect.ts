import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '../state/hooks';

/** Runs a failed query again when the device comes back online. */
export function useRetryOnReconnect(query: UseQueryResult): void {
  const isOnline = useIsOnline();
  const retryIfFailed = useEffectEvent(() => {
    if (query.isError) void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline]);
}
