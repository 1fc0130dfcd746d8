import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdSlotProps } from '../../services/adSlot';
import { PREMIUM_FEATURES } from '../billing/premiumFeatures';
import { AdCreative } from './AdCreative';

const FIRST_CREATIVE_INDEX = { collection: 0, search: 4 };

/** Our own ads, one for each Premium feature. The ad changes between visits, never while it is read. */
export function HouseAdSlot({ placement, onOpenPaywall }: AdSlotProps): ReactElement | null {
  const { t } = useTranslation();
  const [index, setIndex] = useState(FIRST_CREATIVE_INDEX[placement]);
  useFocusEffect(
    useCallback(() => () => setIndex((current) => (current + 1) % PREMIUM_FEATURES.length), []),
  );

  const feature = PREMIUM_FEATURES[index];
  if (feature === undefined) return null;
  return (
    <AdCreative
      icon={feature.icon}
      headline={t(`ads.headlines.${feature.name}`)}
      advertiser={t('paywall.product')}
      actionLabel={t('ads.action')}
      onPress={() => onOpenPaywall(feature.name)}
    />
  );
}
