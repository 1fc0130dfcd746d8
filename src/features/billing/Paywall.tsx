import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AlertText } from '../../components/AlertText';
import { useRetryOnReconnect } from '../../api/useRetryOnReconnect';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { PremiumFeature } from '../../services/adSlot';
import type { Offer, Plan } from '../../services/billing';
import { queryKeys } from '../../state/queryKeys';
import { useRuntime } from '../../state/RuntimeProvider';
import { CurrentPlanBanner } from './CurrentPlanBanner';
import { getAvailableOffers, getTrialDays } from './entitlementRules';
import { FeatureList } from './FeatureList';
import { OfferList, OfferListSkeleton } from './OfferList';
import { PaywallLayout } from './PaywallLayout';
import { PurchaseFooter } from './PurchaseFooter';
import { useCheckout } from './useCheckout';

const PLAN_ORDER: Plan[] = ['yearly', 'monthly', 'lifetime'];

function sortOffers(offers: Offer[]): Offer[] {
  return PLAN_ORDER.flatMap((plan) => offers.filter((offer) => offer.plan === plan));
}

interface PaywallProps {
  /** The feature whose locked control was tapped. */
  feature?: PremiumFeature;
  onClose: () => void;
}

export function Paywall({ feature, onClose }: PaywallProps): ReactElement {
  const { t } = useTranslation();
  const { services, entitlementStore } = useRuntime();
  const entitlement = useStore(entitlementStore, (state) => state.entitlement);
  const checkout = useCheckout(onClose);
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
  const isForSale = entitlement.state !== 'lifetime';
  const offersQuery = useQuery({
    queryKey: queryKeys.remote('offers'),
    queryFn: () => services.billing.getOffers(),
    enabled: isForSale,
  });
  useRetryOnReconnect(offersQuery);

  const offers = sortOffers(getAvailableOffers(offersQuery.data ?? [], entitlement));
  const selectedOffer = offers.find((offer) => offer.plan === chosenPlan) ?? offers[0];
  const salesHeadline = t(feature ? `paywall.features.${feature}.headline` : 'paywall.headline');
  const areOffersUnavailable = isForSale && !selectedOffer && !offersQuery.isFetching;

  const footer = isForSale ? (
    <>
      {checkout.failure && (
        <AlertText
          variant="label"
          color={checkout.failure === 'cancelled' ? 'text' : 'error'}
          align="center"
        >
          {t(`paywall.failures.${checkout.failure}`)}
        </AlertText>
      )}
      {selectedOffer && (
        <PurchaseFooter
          offer={selectedOffer}
          trialDays={getTrialDays(selectedOffer, entitlement)}
          isPurchasing={checkout.pendingRequest !== null && checkout.pendingRequest !== 'restore'}
          onPurchase={() => checkout.start(selectedOffer.plan)}
        />
      )}
      {areOffersUnavailable && (
        <Button label={t('common.retry')} onPress={() => void offersQuery.refetch()} />
      )}
      <Button
        label={t('paywall.restore')}
        variant="plain"
        size="compact"
        isBusy={checkout.pendingRequest === 'restore'}
        onPress={() => checkout.start('restore')}
      />
    </>
  ) : (
    <Button label={t('common.done')} onPress={onClose} />
  );

  return (
    <PaywallLayout
      headline={entitlement.tier === 'premium' ? t('paywall.premiumHeadline') : salesHeadline}
      footer={footer}
      onClose={onClose}
    >
      <FeatureList highlightedFeature={feature} />
      <CurrentPlanBanner entitlement={entitlement} />
      {selectedOffer && (
        <OfferList
          offers={offers}
          entitlement={entitlement}
          selectedPlan={selectedOffer.plan}
          onSelect={setChosenPlan}
        />
      )}
      {!selectedOffer && offersQuery.isFetching && <OfferListSkeleton />}
      {areOffersUnavailable && (
        <Banner
          tone="neutral"
          icon={CloudOff}
          title={t('paywall.offersUnavailable.title')}
          message={t('paywall.offersUnavailable.message')}
        />
      )}
    </PaywallLayout>
  );
}
