import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER } from '../theme/metrics';
import { FieldScrollView } from './FieldScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Under this height, a fixed header and the keyboard would leave no room for a field. */
const MIN_HEIGHT_FOR_FIXED_HEADER = 500;

export interface SheetProps {
  title: string;
  /** Shown in place of the title, which stays the sheet's accessible name. Null removes the row. */
  header?: ReactNode;
  /** Stays in view above the keyboard while the children scroll. */
  footer?: ReactNode;
  /** Called by the close button, the backdrop, a drag of the handle and Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** The header, scrolling body and footer that fill a SheetPanel. */
export function SheetContent({
  title,
  header,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const isHeaderFixed = useWindowDimensions().height >= MIN_HEIGHT_FOR_FIXED_HEADER;
  const headerRow = header !== null && (
    <View style={styles.header}>
      <View style={styles.title}>
        {header ?? (
          <Text role="heading" variant="title">
            {title}
          </Text>
        )}
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );
  return (
    <>
      {isHeaderFixed && headerRow}
      <FieldScrollView style={styles.body}>
        {!isHeaderFixed && headerRow}
        <View style={styles.content}>{children}</View>
      </FieldScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingBottom: 12 },
  title: { flex: 1, justifyContent: 'center' },
  body: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: GUTTER },
  footer: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 16 },
});
