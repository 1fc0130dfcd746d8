import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { tmdbColors } from '../../theme/colors';
import { radii } from '../../theme/metrics';

/** TMDB's terms ask for this notice, beside a mark that is less prominent than the app's own. */
export function TmdbAttribution(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.mark}>
        <Text variant="heading" allowFontScaling={false} style={styles.name}>
          {t('settings.about.tmdbName')}
        </Text>
        <View style={styles.pill} />
      </View>
      <Text variant="small" color="textSecondary">
        {t('settings.about.tmdbNotice')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  mark: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.cover,
    backgroundColor: tmdbColors.background,
  },
  name: { letterSpacing: 1, color: tmdbColors.text },
  pill: { width: 32, height: 13, borderRadius: radii.pill, backgroundImage: tmdbColors.gradient },
});
