import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTitleGradient, withOpacity } from '../theme/colors';
import { useColors, useScheme } from '../theme/ThemeProvider';

const BLUR_RADIUS = 40;
const VEIL_OPACITY = { dark: 0.42, light: 0.55 };

interface CoverBackdropProps {
  title: string;
  uri: string | null;
  height: number;
}

/** The cover's colors, blurred and fading into the background, at the top of a detail page. */
export function CoverBackdrop({ title, uri, height }: CoverBackdropProps): ReactElement {
  const { background } = useColors();
  const veil = withOpacity(background, VEIL_OPACITY[useScheme()]);
  const fade = `linear-gradient(180deg, ${veil} 0%, ${withOpacity(background, 0.82)} 55%, ${background} 98%)`;
  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <View style={[styles.art, { backgroundImage: getTitleGradient(title) }]}>
        {uri !== null && (
          <Image
            source={{ uri }}
            accessibilityLabel=""
            blurRadius={BLUR_RADIUS}
            contentFit="fill"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={[StyleSheet.absoluteFill, { backgroundImage: fade }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // Larger than the backdrop, so that the blur's soft edges are clipped.
  art: { position: 'absolute', inset: -2 * BLUR_RADIUS },
});
