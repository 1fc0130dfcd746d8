import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '../../components/ErrorBoundary';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsKeyboardVisible } from '../../responsive/useIsKeyboardVisible';
import type { AdSlotProps } from '../../services/adSlot';
import { useRuntime } from '../../state/RuntimeProvider';
import { createStyles } from '../../theme/createStyles';
import { MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { useIsPremium } from '../billing/usePremiumGate';
import { MAX_AD_FONT_SCALE } from './AdCreative';
import { HouseAdSlot } from './HouseAdSlot';

const SLOT_HEIGHT = 48;
/** Separates the ad's touch target from the tab bar's. */
const PADDING = 6;

/**
 * The free tier's banner. It is the last child of its screen's column, so it covers nothing, and
 * its height never depends on the slot. A slot that fails or throws gives way to our own ad.
 */
export function AdBanner({ placement }: Pick<AdSlotProps, 'placement'>): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { services, entitlementRefreshStore } = useRuntime();
  const isPremium = useIsPremium();
  // Until billing has answered, a user stored as free may have bought Premium on another device.
  const hasRefreshed = useStore(entitlementRefreshStore, (state) => state.hasRefreshed);
  const isKeyboardVisible = useIsKeyboardVisible();
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_AD_FONT_SCALE);
  const [hasFailed, setHasFailed] = useState(false);
  const onLoadError = useCallback(() => setHasFailed(true), []);
  if (isPremium) return null;

  const slotProps: AdSlotProps = {
    placement,
    onLoadError,
    onOpenPaywall: (feature) => navigation.navigate('Paywall', { feature }),
  };
  const houseAd = <HouseAdSlot {...slotProps} />;
  return (
    <View
      style={[
        styles.banner,
        { marginBottom: -insets.bottom, paddingBottom: insets.bottom + PADDING },
        { marginRight: -insets.right, paddingRight: insets.right },
        isKeyboardVisible && styles.hidden,
      ]}
    >
      <View style={[styles.frame, { height: SLOT_HEIGHT * fontScale }]}>
        {hasRefreshed && (
          <View role="complementary" aria-label={t('ads.label')} style={styles.slot}>
            <ErrorBoundary
              fallback={houseAd}
              onError={(error) => services.crashReporter.reportError(error, 'renderAdSlot')}
            >
              {hasFailed ? houseAd : <services.AdSlot {...slotProps} />}
            </ErrorBoundary>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    paddingTop: PADDING,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hidden: { display: 'none' },
  frame: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', overflow: 'hidden' },
  slot: { flex: 1 },
}));
