import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { GUTTER } from '../../theme/metrics';
import { CoverWall } from './CoverWall';

/** The height that the text, the offers and the footer need. The covers take what is left. */
const CONTENT_HEIGHT = 660;
const WALL_HEIGHT_RANGE = { minimum: 72, maximum: 400 };
const MIN_HEIGHT_FOR_PINNED_FOOTER = 700;

interface PaywallLayoutProps {
  headline: string;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function PaywallLayout({
  headline,
  footer,
  onClose,
  children,
}: PaywallLayoutProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const wallHeight = Math.min(
    Math.max(height - CONTENT_HEIGHT, insets.top + WALL_HEIGHT_RANGE.minimum),
    WALL_HEIGHT_RANGE.maximum,
  );
  // On a short window, or with large text, a pinned footer would leave no room for the offers.
  const isFooterPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  const footerView = (
    <View style={[styles.column, styles.footer, { paddingBottom: insets.bottom + 4 }]}>
      {footer}
    </View>
  );

  return (
    <View style={styles.page}>
      <View style={[styles.close, { top: insets.top + 8, right: insets.right + GUTTER }]}>
        <IconButton icon={X} label={t('common.close')} variant="translucent" onPress={onClose} />
      </View>
      <ScrollView>
        <CoverWall height={wallHeight} />
        <View style={[styles.column, styles.body]}>
          <View style={styles.heading}>
            <Text variant="caption" color="accent">
              {t('paywall.product')}
            </Text>
            <Text role="heading" variant="largeTitle">
              {headline}
            </Text>
          </View>
          {children}
        </View>
        {!isFooterPinned && footerView}
      </ScrollView>
      {isFooterPinned && footerView}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  close: { position: 'absolute', zIndex: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: GUTTER },
  body: { gap: 16, paddingBottom: 4 },
  heading: { gap: 6 },
  footer: { gap: 8, paddingTop: 8 },
}));
