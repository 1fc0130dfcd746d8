import Disc3 from 'lucide-react-native/icons/disc-3';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLayout } from '../../responsive/layout';
import { useMeasuredSize } from '../../responsive/useMeasuredSize';
import { createStyles } from '../../theme/createStyles';
import { GUTTER } from '../../theme/metrics';

const SIDE_PANE_WIDTH = { phone: 360, tablet: 440 };
const MAX_SIDE_PANE_SHARE = 0.55;
const MAX_CONTROLS_WIDTH = 520;
const HEADER_HEIGHT = 66;
/** Upright, the controls keep this height, so that the viewfinder stays still as they change. */
const CONTROLS_HEIGHT = 160;

interface ScanLayoutProps {
  camera: ReactNode;
  header: ReactNode;
  /** The viewfinder, or the reason why there is none. */
  children: ReactNode;
  /** Shown while there is no sheet. */
  controls: ReactNode;
  sheet: ReactNode;
  hasSheet: boolean;
}

/**
 * Upright, the controls and the sheet lie over the camera. In landscape they get a pane beside it.
 * Both layouts share one element tree, so that a rotation keeps the camera and the form.
 */
export function ScanLayout({
  camera,
  header,
  children,
  controls,
  sheet,
  hasSheet,
}: ScanLayoutProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isTablet, isLandscape } = useLayout();
  const { width, height } = useWindowDimensions();
  const [screenSize, measureScreen] = useMeasuredSize();
  const [sheetSize, measureSheet] = useMeasuredSize();
  const paneWidth =
    Math.min(SIDE_PANE_WIDTH[isTablet ? 'tablet' : 'phone'], width * MAX_SIDE_PANE_SHARE) + right;
  const sheetTop = (screenSize?.height ?? height) - bottom - (sheetSize?.height ?? 0);
  const isHeaderCovered = hasSheet && !isLandscape && sheetTop < top + HEADER_HEIGHT;

  return (
    <View style={styles.screen} onLayout={measureScreen}>
      <View style={[styles.cameraPane, { paddingTop: top, paddingLeft: left }]}>
        {camera}
        <View style={styles.header}>{!isHeaderCovered && header}</View>
        {children}
        {!isLandscape && (
          <View style={[styles.passThrough, { height: CONTROLS_HEIGHT + bottom }]} />
        )}
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        style={
          isLandscape
            ? [styles.sidePane, { width: paneWidth }]
            : [StyleSheet.absoluteFill, styles.passThrough]
        }
      >
        <View
          style={[
            styles.foreground,
            { paddingTop: top + 8, paddingRight: right, paddingBottom: bottom },
          ]}
        >
          {isLandscape && !hasSheet && (
            <View style={styles.idle}>
              <Icon glyph={Disc3} size={40} color="accent" />
              <Text color="textSecondary" align="center">
                {t('scan.idle')}
              </Text>
            </View>
          )}
          {!hasSheet && <View style={styles.controls}>{controls}</View>}
          <View
            onLayout={measureSheet}
            style={[styles.sheet, isTablet && hasSheet && styles.floatingSheet]}
          >
            {sheet}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  cameraPane: { flex: 1, overflow: 'hidden' },
  // Above the viewfinder's shadow, which dims everything drawn before it.
  header: { zIndex: 1, minHeight: HEADER_HEIGHT },
  passThrough: { pointerEvents: 'box-none' },
  sidePane: { borderLeftWidth: 1, borderColor: colors.border },
  foreground: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  idle: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: GUTTER },
  controls: {
    width: '100%',
    maxWidth: MAX_CONTROLS_WIDTH,
    alignSelf: 'center',
    gap: 10,
    padding: GUTTER,
  },
  sheet: { flexShrink: 1, pointerEvents: 'box-none' },
  floatingSheet: { padding: GUTTER },
}));
