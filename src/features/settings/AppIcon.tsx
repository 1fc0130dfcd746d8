import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { overlayColors, palettes } from '../../theme/colors';

const DISC_SIZE = 60;
/** The icon is dark in both schemes. */
const { accentFill, accentTint, background, text, textSecondary } = palettes.dark;

/** The disc with one violet ray of assets/branding/logo.svg. */
export function AppIcon(): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={DISC_SIZE} height={DISC_SIZE} viewBox="-500 -500 1000 1000">
        <Defs>
          <LinearGradient id="metal" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={textSecondary} />
            <Stop offset="0.5" stopColor={text} />
            <Stop offset="1" stopColor={textSecondary} />
          </LinearGradient>
        </Defs>
        <Circle r={490} fill="url(#metal)" />
        <Path d="M0 0 220-438A490 490 0 0 1 438-220Z" fill={accentFill} />
        <Circle r={160} fill={background} />
        <Circle r={102} fill="none" stroke={text} strokeWidth={64} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: 14,
    marginBottom: 8,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: overlayColors.hairline,
    backgroundImage: `linear-gradient(225deg, ${accentTint}, ${background})`,
  },
});
