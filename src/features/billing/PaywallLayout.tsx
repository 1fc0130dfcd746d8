import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useLayout } from '../../responsive/layout';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { CoverWall } from './CoverWall';

const MIN_WALL_HEIGHT = 60;
/** In a shorter window, it would push the purchase button out of view. */
const MIN_HEIGHT_FOR_LARGE_HEADLINE = 700;

interface PaywallLayoutProps {
  headline: string;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The covers take the space that the text and the offers leave: above them, or beside them in landscape. */
export function PaywallLayout({
  headline,
  footer,
  onClose,
  children,
}: PaywallLayoutProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const hasLargeHeadline = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_HEADLINE;
  return (
    <View style={styles.page}>
      {isLandscape && <CoverWall fadedEdge="right" style={styles.sideWall} />}
      <View style={[styles.close, { top: insets.top + 8, right: insets.right + GUTTER }]}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        style={isLandscape ? styles.sidePane : styles.fullPane}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + 4 },
          isLandscape && {
            paddingTop: insets.top + GUTTER,
            paddingRight: insets.right + MIN_TOUCH_SIZE,
          },
        ]}
      >
        {!isLandscape && (
          <CoverWall
            fadedEdge="bottom"
            style={[styles.topWall, { minHeight: insets.top + MIN_WALL_HEIGHT }]}
          />
        )}
        <View style={styles.column}>
          <View style={styles.heading}>
            <Text variant="caption" color="accent">
              {t('paywall.product')}
            </Text>
            <Text role="heading" variant={hasLargeHeadline ? 'largeTitle' : 'title'}>
              {headline}
            </Text>
          </View>
          {children}
          <View style={styles.footer}>{footer}</View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  close: { position: 'absolute', zIndex: 1 },
  topWall: { flexGrow: 1 },
  sideWall: { flex: 1 },
  fullPane: { flex: 1 },
  sidePane: { flexGrow: 0, width: 600, maxWidth: '75%' },
  content: { flexGrow: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: 16, paddingHorizontal: GUTTER },
  heading: { gap: 6 },
  footer: { gap: 8 },
}));
