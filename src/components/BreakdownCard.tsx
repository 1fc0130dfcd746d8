import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import type { ColorName } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useColors } from '../theme/ThemeProvider';
import { Card } from './Card';
import { Text } from './Text';

/** A longer legend can wrap, and spread lines would not align with each other. */
const MAX_SPREAD_PART_COUNT = 3;

interface BreakdownCardProps {
  total: number;
  label: string;
  parts: { label: string; count: number; color: ColorName }[];
}

/** A large figure over a stacked bar and its legend. */
export function BreakdownCard({ total, label, parts }: BreakdownCardProps): ReactElement {
  const colors = useColors();
  const { formatNumber } = useFormatters();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.total}>
        <Text variant="largeTitle">{formatNumber(total)}</Text>
        <Text variant="control" color="textSecondary" style={styles.totalLabel}>
          {label}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter((part) => part.count > 0)
          .map((part) => (
            <View
              key={part.label}
              style={[
                styles.segment,
                { flexGrow: part.count, backgroundColor: colors[part.color] },
              ]}
            />
          ))}
      </View>
      <View style={[styles.legend, parts.length <= MAX_SPREAD_PART_COUNT && styles.spread]}>
        {parts.map((part) => (
          <View key={part.label} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: colors[part.color] }]} />
            <Text variant="small">
              {part.label} <Text variant="smallStrong">{formatNumber(part.count)}</Text>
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
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, columnGap: 14 },
  spread: { justifyContent: 'space-between' },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
