import Popcorn from 'lucide-react-native/icons/popcorn';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../src/components/Skeleton';
import { AdCreative } from '../../src/features/ads/AdCreative';
import type { AdSlot, AdSlotProps } from '../../src/services/adSlot';

export const AD_STATES = ['loaded', 'slow', 'unresponsive', 'failed'] as const;
export type AdState = (typeof AD_STATES)[number];

const SLOW_LOAD_MS = 4000;

const COPY = {
  en: {
    headline: 'Classics on the big screen',
    advertiser: 'Sample advertiser',
    actionLabel: 'Remove ads',
  },
  fr: {
    headline: 'Les classiques en salle',
    advertiser: 'Annonceur fictif',
    actionLabel: 'Sans pub',
  },
};

function PlaceholderAd({
  state,
  onLoadError,
  onOpenPaywall,
}: AdSlotProps & { state: AdState }): ReactElement {
  const { language } = useTranslation().i18n;
  const [isLoaded, setIsLoaded] = useState(state === 'loaded');

  useEffect(() => {
    if (state === 'failed') onLoadError();
    if (state !== 'slow') return undefined;
    const timer = setTimeout(() => setIsLoaded(true), SLOW_LOAD_MS);
    return () => clearTimeout(timer);
  }, [state, onLoadError]);

  if (isLoaded) {
    return (
      <AdCreative
        icon={Popcorn}
        {...COPY[language === 'fr' ? 'fr' : 'en']}
        onPress={() => onOpenPaywall('noAds')}
      />
    );
  }
  return (
    <View style={styles.loading}>
      <Skeleton width={38} height={38} />
      <View style={styles.lines}>
        <Skeleton width="60%" height={12} />
        <Skeleton width="40%" height={10} />
      </View>
    </View>
  );
}

export function createPlaceholderAdSlot(useAdState: () => AdState): AdSlot {
  return function PlaceholderAdSlot(props: AdSlotProps): ReactElement {
    const state = useAdState();
    return <PlaceholderAd key={state} state={state} {...props} />;
  };
}

const styles = StyleSheet.create({
  loading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16 },
  lines: { flex: 1, gap: 8 },
});
