import { type ReactElement, useContext } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLayout } from '../responsive/layout';
import { WindowInsetsContext } from '../responsive/WindowInsets';
import { createStyles } from '../theme/createStyles';
import { GUTTER } from '../theme/metrics';
import { SheetContent, type SheetProps } from './SheetContent';
import { SheetPanel } from './SheetPanel';

/**
 * A modal sheet, open while it is mounted. iOS presents one modal at a time from each parent, so a
 * sheet that opens over another must be rendered inside it. Unmount it before navigating.
 */
export function Sheet(props: SheetProps): ReactElement {
  const { title, onClose } = props;
  const styles = useStyles();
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
              <SheetContent {...props} />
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
}));
