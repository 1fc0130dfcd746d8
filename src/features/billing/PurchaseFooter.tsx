import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Offer } from '../../services/billing';

interface PurchaseFooterProps {
  offer: Offer;
  trialDays: number;
  isPurchasing: boolean;
  onPurchase: () => void;
}

/** The purchase button, with the terms of the selected plan. */
export function PurchaseFooter({
  offer,
  trialDays,
  isPurchasing,
  onPurchase,
}: PurchaseFooterProps): ReactElement {
  const { t } = useTranslation();
  const price = useFormatters().formatPrice(offer.priceEur * 100);
  const terms = t(`paywall.plans.${offer.plan}.terms`, { price });
  return (
    <>
      <Button
        label={t(trialDays > 0 ? 'paywall.startTrial' : `paywall.plans.${offer.plan}.action`)}
        isBusy={isPurchasing}
        onPress={onPurchase}
      />
      <Text variant="small" color="textSecondary" align="center">
        {trialDays > 0 ? t('paywall.trialTerms', { count: trialDays, terms }) : terms}
      </Text>
    </>
  );
}
