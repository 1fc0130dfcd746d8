import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayout } from '../responsive/layout';
import { createStyles } from '../theme/createStyles';
import { MOTION_DURATION_MS, radii } from '../theme/metrics';

const ENTRY_OFFSET = 48;
const DISMISS_DISTANCE = 80;
const MAX_PANEL_WIDTH = 520;

interface SheetPanelProps {
  /** Called when the user drags the handle down. The panel returns to its position until unmounted. */
  onDismiss: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The surface of a sheet. On its own it blocks nothing behind it; Sheet makes it modal. */
export function SheetPanel({ onDismiss, children, style }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => {
    offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
  }, [offset]);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    },
  });
  return (
    <Animated.View
      style={[styles.panel, isTablet ? styles.floating : styles.docked, style, position]}
    >
      <GestureDetector gesture={drag}>
        <View style={styles.handleArea}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  docked: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  floating: {
    borderWidth: 1,
    borderRadius: radii.sheet,
    boxShadow: `0 16px 48px ${colors.shadow}`,
  },
  handleArea: { height: 24, alignItems: 'center', paddingTop: 8 },
  handle: { width: 36, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
}));
