import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, radii } from '../theme/metrics';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { height: MIN_TOUCH_SIZE, marginVertical: -8, justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.onAccent },
}));
