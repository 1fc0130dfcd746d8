import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { joinDetails } from '../../lib/text';
import { useIsOnline } from '../../state/hooks';
import { GUTTER } from '../../theme/metrics';
import type { SearchResults } from './useTitleSearch';

/** Says what the covers under it answer. */
export function ResultCaption({ search }: { search: SearchResults }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, correctedText } = search;

  function renderContent(): ReactElement {
    if (!isOnline) {
      return (
        <Banner
          tone="neutral"
          icon={WifiOff}
          title={t('search.offline.title')}
          message={t('search.offline.keptResults')}
        />
      );
    }
    if (correctedText !== null) {
      return (
        <Text variant="label" color="accent">
          {t('search.corrected', { text: correctedText })}
        </Text>
      );
    }
    return (
      <Text variant="caption" color="textSecondary">
        {joinDetails([
          query.genre && t(`common.genres.${query.genre}`),
          t(query.text === '' ? 'search.mostPopular' : 'search.bestMatches'),
        ])}
      </Text>
    );
  }

  return (
    <View aria-live="polite" style={styles.caption}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: 32, paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 8 },
});
