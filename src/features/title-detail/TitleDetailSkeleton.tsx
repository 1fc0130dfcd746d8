import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailPage } from '../../components/DetailPage';
import { Skeleton } from '../../components/Skeleton';
import { COVER_ASPECT_RATIO, radii } from '../../theme/metrics';
import { POSTER_WIDTH } from './TitleHero';

const ROW_HEIGHT = 75;

export function TitleDetailSkeleton({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailPage title={null} coverUri={null} onBack={onBack}>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
        <View style={styles.hero}>
          <Skeleton width={POSTER_WIDTH} height={POSTER_WIDTH / COVER_ASPECT_RATIO} />
          <View style={[styles.lines, styles.facts]}>
            <Skeleton width="80%" height={26} />
            <Skeleton width="50%" height={12} />
            <Skeleton width="65%" height={28} radius={radii.pill} />
          </View>
        </View>
        <View style={styles.lines}>
          <Skeleton height={14} />
          <Skeleton height={14} />
          <Skeleton width="55%" height={14} />
        </View>
        <View style={styles.lines}>
          <Skeleton width={90} height={12} />
          <Skeleton height={ROW_HEIGHT} radius={radii.card} />
          <Skeleton height={ROW_HEIGHT} radius={radii.card} />
        </View>
      </View>
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: 20 },
  hero: { flexDirection: 'row', alignItems: 'flex-end', gap: 16 },
  facts: { flex: 1 },
  lines: { gap: 9 },
});
