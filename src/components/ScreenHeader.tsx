import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  caption?: string;
  /** Given on a pushed screen, which has a back button and a smaller title. */
  onBack?: () => void;
  /** Aligns the header with a ScreenScrollView on a wide window. */
  isCentered?: boolean;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  caption,
  onBack,
  isCentered,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, isCentered && styles.centered]}>
      {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      <View style={[styles.titles, onBack && styles.titlesAfterButton]}>
        <Text role="heading" variant={onBack ? 'title' : 'largeTitle'} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 8,
  },
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 4 },
  titlesAfterButton: { marginLeft: 4 },
});
