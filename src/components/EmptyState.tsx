import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useMeasuredSize } from '../responsive/useMeasuredSize';
import { createStyles } from '../theme/createStyles';
import { COVER_ASPECT_RATIO, radii } from '../theme/metrics';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

const CASE_WIDTH = 96;
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;
/** In a shorter window, the buttons go beside the text, or the icon gives them its height. */
const MIN_HEIGHT_FOR_STACK = 500;
const MIN_WIDTH_FOR_ROW = 520;

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  /** Buttons, stacked. */
  children?: ReactNode;
}

/** Fills the rest of a screen for its empty, offline and error states. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const [{ width }, handleLayout] = useMeasuredSize();
  const hasIllustration = windowHeight >= MIN_HEIGHT_FOR_ILLUSTRATION;
  const isShort = windowHeight < MIN_HEIGHT_FOR_STACK;
  const isRow = isShort && width >= MIN_WIDTH_FOR_ROW && Boolean(children);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      contentContainerStyle={[styles.content, isRow && styles.row]}
    >
      <View style={[styles.column, styles.summary, isRow && styles.half]}>
        {hasIllustration ? (
          <View style={styles.illustration}>
            <View style={[styles.discCase, styles.leftCase]} />
            <View style={[styles.discCase, styles.rightCase]} />
            <View style={styles.discCase}>
              <Icon glyph={icon} size={44} color="accent" />
            </View>
          </View>
        ) : (
          (isRow || !isShort) && <Icon glyph={icon} size={40} color="accent" />
        )}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      <View style={[styles.column, styles.actions, isRow && styles.half]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: 22,
    columnGap: 32,
    paddingHorizontal: 32,
    paddingVertical: 16,
  },
  illustration: { marginBottom: 32 },
  discCase: {
    width: CASE_WIDTH,
    height: CASE_WIDTH / COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cover,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
  },
  leftCase: {
    position: 'absolute',
    top: 14,
    left: -58,
    opacity: 0.7,
    transform: [{ rotate: '-12deg' }],
  },
  rightCase: {
    position: 'absolute',
    top: 14,
    left: 58,
    opacity: 0.7,
    transform: [{ rotate: '12deg' }],
  },
  row: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: 360 },
  half: { flex: 1 },
  summary: { alignItems: 'center', gap: 8 },
  actions: { gap: 10 },
}));
