import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../responsive/layout';
import type { PremiumFeature } from '../../services/adSlot';
import { PREMIUM_FEATURES } from './premiumFeatures';

export function FeatureList({
  highlightedFeature,
}: {
  highlightedFeature?: PremiumFeature;
}): ReactElement {
  const { t } = useTranslation();
  const width = useIsTextLarge() ? '100%' : '50%';
  return (
    <View role="list" style={styles.list}>
      {PREMIUM_FEATURES.map(({ name, icon }) => {
        const isHighlighted = name === highlightedFeature;
        return (
          <View key={name} role="listitem" style={[styles.feature, { width }]}>
            <Icon glyph={icon} size={16} color="accent" />
            <Text
              variant={isHighlighted ? 'smallStrong' : 'small'}
              color={isHighlighted ? 'accent' : 'text'}
              style={styles.label}
            >
              {t(`paywall.features.${name}.name`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 9 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 4 },
  label: { flex: 1 },
});
