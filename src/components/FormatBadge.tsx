import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import type { Format } from '../lib/domain';
import { overlayColors, palettes } from '../theme/colors';
import { radii } from '../theme/metrics';
import { fonts } from '../theme/typography';

/** Dark in both schemes, because it also lies on covers. */
export function FormatBadge({ format }: { format: Format }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <Text maxFontSizeMultiplier={1.4} style={[styles.label, { color: palettes.dark[format] }]}>
        {t(`common.formats.${format}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: overlayColors.hairline,
    backgroundColor: overlayColors.fill,
  },
  label: {
    fontFamily: fonts.monoSemibold,
    fontSize: 10.5,
    lineHeight: 13,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
});
