import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryPie } from 'victory-native/lib/components/victory-pie';

import { Text } from '../../components/Text';
import { useIsTextLarge, useLayout } from '../../responsive/layout';
import { chartColors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useColors, useScheme } from '../../theme/ThemeProvider';
import type { GenreShare } from './statsRules';

const PIE_SIZE = { phone: 132, tablet: 200 };
const INNER_RADIUS_RATIO = 0.325;

/** The legend is the pie's text equivalent. */
export function GenreChart({ shares }: { shares: GenreShare[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const seriesColors = chartColors[useScheme()];
  const { isTablet } = useLayout();
  const isStacked = useIsTextLarge();
  const pieSize = isTablet ? PIE_SIZE.tablet : PIE_SIZE.phone;
  if (shares.length === 0) return <Text color="textSecondary">{t('stats.noGenres')}</Text>;

  const sliceColors = shares.map((_share, index) => seriesColors[index] ?? colors.switchTrack);
  return (
    <View style={[styles.chart, isTablet && styles.tabletChart, isStacked && styles.stackedChart]}>
      <View aria-hidden>
        {/* Victory's own container would capture the touches that scroll the page. */}
        <Svg width={pieSize} height={pieSize} pointerEvents="none">
          <VictoryPie
            standalone={false}
            width={pieSize}
            height={pieSize}
            padding={0}
            innerRadius={pieSize * INNER_RADIUS_RATIO}
            padAngle={shares.length > 1 ? 2 : 0}
            data={shares}
            x="genre"
            y="share"
            colorScale={sliceColors}
            labels={() => null}
            style={{ data: { strokeWidth: 0 } }}
          />
        </Svg>
      </View>
      <View role="list" style={isStacked ? styles.stackedLegend : styles.legend}>
        {shares.map(({ genre, share }, index) => (
          <View key={genre} accessible role="listitem" style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: sliceColors[index] }]} />
            <Text variant={isTablet ? 'body' : 'small'} style={styles.name}>
              {genre === 'other' ? t('stats.otherGenres') : t(`common.genres.${genre}`)}
            </Text>
            <Text variant={isTablet ? 'code' : 'mono'} color="textSecondary">
              {t('stats.percent', { percent: Math.round(share * 100) })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'center', gap: 22, paddingVertical: 4 },
  tabletChart: { justifyContent: 'center', gap: 48, paddingHorizontal: 16 },
  stackedChart: { flexDirection: 'column' },
  stackedLegend: { alignSelf: 'stretch', gap: 6 },
  legend: { flex: 1, maxWidth: 300, gap: 6 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  name: { flex: 1 },
});
