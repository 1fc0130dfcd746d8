import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';

import { Text } from '../../components/Text';
import { useMeasuredSize } from '../../responsive/useMeasuredSize';
import { useServices } from '../../state/hooks';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';

export const ALPHABET_INDEX_WIDTH = 28;

const INITIALS = [...'#ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const LETTER_HEIGHT = 12;
const MAX_LETTER_HEIGHT = 20;

interface AlphabetIndexProps {
  isReversed: boolean;
  onSelect: (initial: string) => void;
}

/** One slider that follows the finger, since 27 separate buttons would each be too small to tap. */
export function AlphabetIndex({ isReversed, onSelect }: AlphabetIndexProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [size, handleLayout] = useMeasuredSize();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const trackPageY = useRef(0);
  const initials = isReversed ? [...INITIALS].reverse() : INITIALS;
  const letterHeight = size.height / initials.length;
  const labelStep = letterHeight >= LETTER_HEIGHT ? 1 : 2;

  function selectIndex(requestedIndex: number): void {
    const index = Math.min(Math.max(requestedIndex, 0), initials.length - 1);
    if (isDragging && index === selectedIndex) return;
    setSelectedIndex(index);
    haptics.play('selection');
    onSelect(initials[index] ?? '#');
  }

  // During a drag, Android measures `locationY` in whichever view the finger has drifted onto.
  function followTouch({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor((nativeEvent.pageY - trackPageY.current) / letterHeight));
  }

  function startDrag(event: GestureResponderEvent): void {
    trackPageY.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    followTouch(event);
    setIsDragging(true);
  }

  return (
    <View style={styles.column}>
      <View
        accessible
        role="slider"
        aria-label={t('collection.alphabetIndex')}
        aria-valuemin={0}
        aria-valuemax={initials.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={initials[selectedIndex]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={followTouch}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        style={styles.track}
      >
        {initials.map((initial, index) => (
          <View key={initial} style={styles.slot}>
            <Text
              variant="mono"
              color="accent"
              align="center"
              allowFontScaling={false}
              style={styles.letter}
            >
              {index % labelStep === 0 ? initial : ''}
            </Text>
          </View>
        ))}
        {isDragging && (
          <View style={[styles.bubble, { top: (selectedIndex + 0.5) * letterHeight }]}>
            <Text variant="title" color="onAccent" allowFontScaling={false}>
              {initials[selectedIndex]}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 12,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  track: {
    width: MIN_TOUCH_SIZE,
    paddingLeft: MIN_TOUCH_SIZE - ALPHABET_INDEX_WIDTH,
    flex: 1,
    maxHeight: INITIALS.length * MAX_LETTER_HEIGHT,
    userSelect: 'none',
  },
  // The track must be the touch target, so that `locationY` is relative to it.
  slot: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  letter: { position: 'absolute', left: 0, right: 0, fontSize: 10.5, lineHeight: LETTER_HEIGHT },
  bubble: {
    position: 'absolute',
    right: 56,
    width: 52,
    height: 52,
    marginTop: -26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
    pointerEvents: 'none',
  },
}));
