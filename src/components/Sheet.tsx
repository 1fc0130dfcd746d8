import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLayout } from '../responsive/layout';
import { WindowInsetsContext } from '../responsive/WindowInsets';
import { createStyles } from '../theme/createStyles';
import { GUTTER } from '../theme/metrics';
import { IconButton } from './IconButton';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Shown in place of the title, which stays the sheet's accessible name. */
  header?: ReactNode;
  /** Stays in view above the keyboard while the children scroll. */
  footer?: ReactNode;
  /** Called by the close button, the backdrop, a drag of the handle and Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal sheet, open while it is mounted. iOS presents one modal at a time from each parent, so a
 * sheet that opens over another must be rendered inside it. Unmount it before navigating.
 */
export function Sheet({ title, header, footer, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const insets = useContext(WindowInsetsContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
          <View
            style={[styles.position, isTablet && styles.centered, { paddingTop: insets.top + 12 }]}
          >
            <SheetPanel
              onDismiss={onClose}
              style={{ paddingBottom: isTablet ? GUTTER : Math.max(insets.bottom, GUTTER) }}
            >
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
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.body}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {footer !== undefined && <View style={styles.footer}>{footer}</View>}
            </SheetPanel>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
  position: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', paddingBottom: 24 },
  header: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingBottom: 12 },
  title: { flex: 1, justifyContent: 'center' },
  body: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: GUTTER },
  footer: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 16 },
}));
