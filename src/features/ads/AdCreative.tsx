import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { BRAND_GRADIENT } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, radii } from '../../theme/metrics';

/** The banner's height is fixed, so its text grows less than the rest of the app's. */
export const MAX_AD_FONT_SCALE = 1.3;

interface AdCreativeProps {
  icon: IconGlyph;
  headline: string;
  advertiser: string;
  actionLabel: string;
  onPress: () => void;
}

/** The layout of one ad. The whole row is one button, which a screen reader announces as an ad. */
export function AdCreative({
  icon,
  headline,
  advertiser,
  actionLabel,
  onPress,
}: AdCreativeProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_AD_FONT_SCALE };
  return (
    <Touchable
      aria-label={[t('ads.label'), headline, advertiser, actionLabel].join(', ')}
      onPress={() => onPress()}
      style={styles.creative}
    >
      <View style={styles.logo}>
        <Icon glyph={icon} color="onAccent" />
      </View>
      <View style={styles.copy}>
        <Text variant="smallStrong" {...singleLine}>
          {headline}
        </Text>
        <View style={styles.byline}>
          <Text variant="caption" color="textSecondary" {...singleLine} style={styles.tag}>
            {t('ads.tag')}
          </Text>
          <Text variant="small" color="textSecondary" {...singleLine} style={styles.advertiser}>
            {advertiser}
          </Text>
        </View>
      </View>
      <View style={styles.action}>
        <Text variant="smallStrong" {...singleLine}>
          {actionLabel}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  creative: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
  },
  logo: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundImage: BRAND_GRADIENT,
  },
  copy: { flex: 1, gap: 1 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tag: {
    flexShrink: 0,
    paddingHorizontal: 4,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 0.5,
  },
  advertiser: { flexShrink: 1 },
  action: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
