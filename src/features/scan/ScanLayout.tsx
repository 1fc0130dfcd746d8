import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../responsive/layout';
import { createStyles } from '../../theme/createStyles';
import { GUTTER } from '../../theme/metrics';

const SIDE_PANEL_WIDTH = 400;
const MAX_CONTROLS_WIDTH = 520;

interface ScanLayoutProps {
  camera: ReactNode;
  header: ReactNode;
  /** The viewfinder, or the reason why there is none. */
  children: ReactNode;
  controls: ReactNode;
  sheet: ReactNode;
}

/** Upright, the controls and the sheet are under the viewfinder. In landscape they are beside it. */
export function ScanLayout({
  camera,
  header,
  children,
  controls,
  sheet,
}: ScanLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const sideWidth = { width: Math.min(SIDE_PANEL_WIDTH, width * 0.55) };
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={styles.screen}>
      {camera}
      <View style={[styles.layer, safeArea, isLandscape && styles.row]}>
        <View style={styles.layer}>
          <View style={styles.header}>{header}</View>
          {children}
        </View>
        <View style={[styles.controls, isLandscape && [sideWidth, styles.centered]]}>
          {controls}
        </View>
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.passThrough]}
      >
        <View style={[styles.layer, safeArea, isLandscape && styles.end]}>
          <View
            style={[
              styles.sheet,
              isLandscape && sideWidth,
              isTablet && styles.floatingSheet,
              isTablet && isLandscape && styles.centered,
            ]}
          >
            {sheet}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  layer: { flex: 1, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
  end: { alignItems: 'flex-end' },
  // Above the viewfinder's shadow, which dims everything drawn before it.
  header: { zIndex: 1 },
  controls: {
    width: '100%',
    maxWidth: MAX_CONTROLS_WIDTH,
    // Keeps room for the last-change card, so that the viewfinder never moves.
    minHeight: 160,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  sheet: { flex: 1, justifyContent: 'flex-end', paddingTop: 8, pointerEvents: 'box-none' },
  floatingSheet: { padding: GUTTER },
  centered: { justifyContent: 'center' },
}));
