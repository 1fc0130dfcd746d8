import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { PremiumFeature } from '../../services/adSlot';
import { useRuntime } from '../../state/RuntimeProvider';

export function useIsPremium(): boolean {
  return useStore(useRuntime().entitlementStore, (state) => state.entitlement.tier === 'premium');
}

interface PremiumGate {
  isLocked: boolean;
  /** Runs `action` for a premium user, and opens the Paywall on the feature for anyone else. */
  runIfUnlocked: (action: () => void) => void;
}

export function usePremiumGate(feature: PremiumFeature): PremiumGate {
  const navigation = useAppNavigation();
  const isLocked = !useIsPremium();
  const runIfUnlocked = useCallback(
    (action: () => void): void =>
      isLocked ? navigation.navigate('Paywall', { feature }) : action(),
    [isLocked, navigation, feature],
  );
  return { isLocked, runIfUnlocked };
}
