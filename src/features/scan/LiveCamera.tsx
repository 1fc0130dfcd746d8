import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { CameraViewProps } from '../../services/camera';
import { useServices } from '../../state/hooks';
import { overlayColors } from '../../theme/colors';
import { MOTION_DURATION_MS, radii } from '../../theme/metrics';

const RING_SIZE = 64;
const RING_VISIBLE_MS = 700;

type Point = NonNullable<CameraViewProps['focusPoint']>;

/** Fills its parent with the camera's image. A tap focuses there. */
export function LiveCamera(props: Omit<CameraViewProps, 'focusPoint'>): ReactElement {
  const { CameraView } = useServices().camera;
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);
  return (
    <View style={StyleSheet.absoluteFill}>
      <CameraView {...props} focusPoint={focusPoint} />
      {focusPoint && <FocusRing point={focusPoint} />}
      <Pressable
        testID="focus-area"
        accessible={false}
        tabIndex={-1}
        onPressIn={({ nativeEvent }) =>
          setFocusPoint({ x: nativeEvent.locationX, y: nativeEvent.locationY })
        }
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function FocusRing({ point }: { point: Point }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(1);
    opacity.set(withDelay(RING_VISIBLE_MS, withTiming(0, { duration: MOTION_DURATION_MS })));
  }, [opacity, point]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  const position = { left: point.x - RING_SIZE / 2, top: point.y - RING_SIZE / 2 };
  return <Animated.View style={[styles.ring, position, fade]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: overlayColors.text,
  },
});
