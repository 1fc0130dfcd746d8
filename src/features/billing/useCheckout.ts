import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../services/billing';
import { useShowToast } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { applyExpiry } from './entitlementRules';
import { storeEntitlement } from './entitlementUpdates';

export type CheckoutFailure = 'cancelled' | 'refused' | 'unavailable' | 'nothingToRestore';

type CheckoutRequest = Plan | 'restore';
type CheckoutOutcome = 'purchased' | 'restored' | CheckoutFailure;

interface Checkout {
  /** Buys a plan, or restores purchases. Ignored while another request runs. */
  start: (request: CheckoutRequest) => void;
  pendingRequest: CheckoutRequest | null;
  failure: CheckoutFailure | null;
}

/** Only a success changes the entitlement. */
export function useCheckout(onSuccess: () => void): Checkout {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { billing, haptics } = runtime.services;
  // A second tap can arrive before the render that shows the first one as pending.
  const isRunning = useRef(false);

  async function runRequest(request: CheckoutRequest): Promise<CheckoutOutcome> {
    if (request === 'restore') {
      const entitlement = applyExpiry(await billing.restore(), Date.now());
      if (entitlement.tier !== 'premium') return 'nothingToRestore';
      storeEntitlement(runtime, entitlement);
      return 'restored';
    }
    const result = await billing.purchase(request);
    if (result.status === 'purchased') storeEntitlement(runtime, result.entitlement);
    return result.status;
  }

  const mutation = useMutation({
    mutationFn: (request: CheckoutRequest) =>
      runRequest(request).catch((): CheckoutOutcome => 'unavailable'),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function handleOutcome(outcome: CheckoutOutcome): void {
    if (outcome !== 'purchased' && outcome !== 'restored') return;
    haptics.play('success');
    showToast({ message: t(`paywall.${outcome}`) });
    onSuccess();
  }

  const outcome = mutation.data;
  return {
    start(request) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutation.mutate(request, { onSuccess: handleOutcome });
    },
    pendingRequest: mutation.isPending ? mutation.variables : null,
    failure:
      outcome === undefined || outcome === 'purchased' || outcome === 'restored' ? null : outcome,
  };
}
