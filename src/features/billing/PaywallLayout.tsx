import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { GUTTER } from '../../theme/metrics';
import { CoverWall } from './CoverWall';

const MIN_WALL_HEIGHT = 60;

interface PaywallLayoutProps {
  headline: string;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The covers take the height that the text and the offers leave. */
export function PaywallLayout({
  headline,
  footer,
  onClose,
  children,
}: PaywallLayoutProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <View style={[styles.close, { top: insets.top + 8, right: insets.right + GUTTER }]}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 4 }]}>
        <CoverWall minHeight={insets.top + MIN_WALL_HEIGHT} />
        <View style={styles.column}>
          <View style={styles.heading}>
            <Text variant="caption" color="accent">
              {t('paywall.product')}
            </Text>
            <Text role="heading" variant="largeTitle">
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
  page: { flex: 1, backgroundColor: colors.background },
  close: { position: 'absolute', zIndex: 1 },
  content: { flexGrow: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: 16, paddingHorizontal: GUTTER },
  heading: { gap: 6 },
  footer: { gap: 8 },
}));
