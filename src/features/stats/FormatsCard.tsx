import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { CollectionTotals } from '../../database/stats';
import { useFormatters } from '../../i18n/useFormatters';
import { FORMATS } from '../../lib/domain';
import { joinDetails } from '../../lib/text';
import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeProvider';

export function FormatsCard({ totals }: { totals: CollectionTotals }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const { itemCount, copyCount, countsByFormat } = totals;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.total}>
        <Text variant="largeTitle">{formatNumber(itemCount)}</Text>
        <Text variant="control" color="textSecondary" style={styles.totalLabel}>
          {joinDetails([
            t('stats.itemsOnShelf', { count: itemCount }),
            copyCount > itemCount && t('stats.copies', { total: formatNumber(copyCount) }),
          ])}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {FORMATS.filter((format) => countsByFormat[format] > 0).map((format) => (
          <View
            key={format}
            style={[
              styles.segment,
              { flexGrow: countsByFormat[format], backgroundColor: colors[format] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {FORMATS.map((format) => (
          <View key={format} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: colors[format] }]} />
            <Text variant="small">
              {t(`common.formats.${format}`)}{' '}
              <Text variant="smallStrong">{formatNumber(countsByFormat[format])}</Text>
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  total: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  totalLabel: { flex: 1 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 10, minWidth: 10, borderRadius: radii.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
