import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import type { Entitlement, Offer, Plan } from '../../services/billing';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/metrics';
import { getTrialDays, getYearlySavingPercent } from './entitlementRules';

const OFFER_HEIGHT = 60;

interface OfferListProps {
  offers: Offer[];
  entitlement: Entitlement;
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function OfferList({
  offers,
  entitlement,
  selectedPlan,
  onSelect,
}: OfferListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const savingPercent = getYearlySavingPercent(offers);

  function describeOffer(offer: Offer): string {
    const trialDays = getTrialDays(offer, entitlement);
    return trialDays > 0
      ? t('paywall.trialDays', { count: trialDays })
      : t(`paywall.plans.${offer.plan}.billing`);
  }

  return (
    <View role="radiogroup" aria-label={t('paywall.choosePlan')} style={styles.list}>
      {offers.map((offer) => {
        const isSelected = offer.plan === selectedPlan;
        return (
          <Touchable
            key={offer.plan}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(offer.plan)}
            style={[styles.offer, isSelected && styles.selected]}
          >
            <Icon
              glyph={isSelected ? CircleCheck : Circle}
              size={22}
              color={isSelected ? 'accent' : 'textSecondary'}
            />
            <View style={styles.labels}>
              <View style={styles.name}>
                <Text variant="bodyStrong">{t(`paywall.plans.${offer.plan}.name`)}</Text>
                {offer.plan === 'yearly' && savingPercent > 0 && (
                  <View style={styles.saving}>
                    <Text variant="smallStrong" color="onAccent">
                      {t('paywall.saving', { percent: savingPercent })}
                    </Text>
                  </View>
                )}
              </View>
              <Text variant="small" color="textSecondary">
                {describeOffer(offer)}
              </Text>
            </View>
            <Text variant="bodyStrong" align="right" style={styles.price}>
              {t(`paywall.plans.${offer.plan}.price`, { price: formatPrice(offer.priceEur * 100) })}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function OfferListSkeleton(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      <Skeleton height={OFFER_HEIGHT} radius={radii.card} />
      <Skeleton height={OFFER_HEIGHT} radius={radii.card} />
      <Skeleton height={OFFER_HEIGHT} radius={radii.card} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: 8 },
  offer: {
    minHeight: OFFER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  labels: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  saving: { paddingHorizontal: 7, borderRadius: radii.pill, backgroundColor: colors.accentFill },
  price: { maxWidth: '45%' },
}));
