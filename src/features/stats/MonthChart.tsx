import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';

import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useLayout } from '../../responsive/layout';
import { useMeasuredSize } from '../../responsive/useMeasuredSize';
import { useColors } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';
import type { MonthCount } from './loadStats';

const PLOT_HEIGHT = { phone: 120, tablet: 188 };
const COUNT_LABEL_HEIGHT = 18;
/** A bar's share of its month's width. */
const BAR_WIDTH_RATIO = 0.7;
/** A month with no item keeps a stub of this share of the tallest bar. */
const MIN_BAR_RATIO = 0.035;

export function MonthChart({ months }: { months: MonthCount[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { locale } = useFormatters();
  const [{ width }, handleLayout] = useMeasuredSize();
  const plotHeight = useLayout().isTablet ? PLOT_HEIGHT.tablet : PLOT_HEIGHT.phone;
  const monthNames = new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric' });
  const maxCount = Math.max(1, ...months.map((month) => month.itemCount));
  const bars = months.map(({ itemCount }, index) => ({
    x: index + 0.5,
    y: Math.max(itemCount / maxCount, MIN_BAR_RATIO),
    label: itemCount > 0 ? String(itemCount) : '',
    color:
      itemCount === 0
        ? colors.border
        : colors[index === months.length - 1 ? 'accent' : 'accentFill'],
  }));
  const description = months
    .map(({ start, itemCount }) =>
      t('stats.monthCount', { month: monthNames.format(start), count: itemCount }),
    )
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={handleLayout}
      style={styles.chart}
    >
      <View style={[styles.plot, { height: plotHeight }]}>
        <Svg width={width} height={plotHeight} pointerEvents="none" style={styles.svg}>
          <VictoryBar
            standalone={false}
            width={width}
            height={plotHeight}
            padding={{ top: COUNT_LABEL_HEIGHT }}
            domain={{ x: [0, months.length], y: [0, 1] }}
            barWidth={(width / months.length) * BAR_WIDTH_RATIO}
            cornerRadius={{ top: 3 }}
            data={bars}
            style={{
              data: { fill: ({ datum }) => datum.color },
              labels: {
                fill: colors.textSecondary,
                fontFamily: fonts.mono,
                fontSize: 10,
                padding: 4,
              },
            }}
          />
        </Svg>
      </View>
      <View style={styles.axis}>
        {months.map(({ start }) => (
          <Text
            key={start.getMonth()}
            variant="mono"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.initial}
          >
            {monthNames.format(start).charAt(0).toUpperCase()}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  // The drawing is out of the flow, so that its measured width never holds the card open.
  plot: { overflow: 'hidden' },
  svg: { position: 'absolute' },
  axis: { flexDirection: 'row' },
  initial: { flex: 1 },
});
