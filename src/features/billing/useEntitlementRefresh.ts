import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAccount, useIsOnline } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { refreshEntitlement } from './entitlementUpdates';

/** A longer delay overflows a timer, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Refreshes on launch, on sign-in and sign-out, on reconnect, in the foreground and at expiry. */
export function useEntitlementRefresh(): void {
  const runtime = useRuntime();
  const accountId = useAccount()?.id;
  const isOnline = useIsOnline();
  const { tier, expiresAt } = useStore(runtime.entitlementStore, (state) => state.entitlement);

  useEffect(() => {
    void refreshEntitlement(runtime);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement(runtime);
    });
    return () => subscription.remove();
  }, [runtime, accountId, isOnline]);

  useEffect(() => {
    if (tier !== 'premium' || expiresAt === null) return undefined;
    // One more second, because a timer can fire slightly before its time.
    const delayMs = Math.min(Date.parse(expiresAt) - Date.now() + 1000, MAX_TIMER_DELAY_MS);
    const timer = setTimeout(() => void refreshEntitlement(runtime), delayMs);
    return () => clearTimeout(timer);
  }, [runtime, tier, expiresAt]);
}
