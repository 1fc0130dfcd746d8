import { Image } from 'expo-image';
import Disc3 from 'lucide-react-native/icons/disc-3';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getTitleGradient, overlayColors } from '../theme/colors';
import { COVER_ASPECT_RATIO, radii } from '../theme/metrics';
import { fonts } from '../theme/typography';

const MIN_WIDTH_FOR_TITLE = 64;
/** A longer word would break in the middle at the regular size. */
const MAX_REGULAR_WORD_LENGTH = 11;
const FADE_DURATION_MS = 150;

interface CoverProps {
  title: string;
  uri: string | null;
  width: number;
  /** Badges, positioned over the image by the caller. */
  children?: ReactNode;
}

/** The designed fallback lies under the image, so it shows while that loads and if it fails. */
export function Cover({ title, uri, width, children }: CoverProps): ReactElement {
  const borderRadius = width < MIN_WIDTH_FOR_TITLE ? radii.badge : radii.cover;
  return (
    <View style={[styles.cover, { width, height: width / COVER_ASPECT_RATIO, borderRadius }]}>
      <CoverFallback title={title} width={width} />
      {uri !== null && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.outline, { borderRadius }]} />
      {children}
    </View>
  );
}

function CoverFallback({ title, width }: { title: string; width: number }): ReactElement {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const fontSize = Math.round(width * (longestWordLength > MAX_REGULAR_WORD_LENGTH ? 0.1 : 0.125));
  return (
    <View
      aria-hidden
      style={[styles.fallback, { padding: width * 0.08, backgroundImage: getTitleGradient(title) }]}
    >
      <View style={[styles.disc, { top: width * 0.14, right: -width * 0.32 }]}>
        <Disc3 size={width} strokeWidth={0.9} color={overlayColors.glyph} />
      </View>
      {width >= MIN_WIDTH_FOR_TITLE && (
        <Text
          numberOfLines={4}
          allowFontScaling={false}
          style={[styles.title, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  fallback: { flex: 1, justifyContent: 'flex-end' },
  disc: { position: 'absolute' },
  title: { fontFamily: fonts.display, color: overlayColors.text },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: overlayColors.hairline },
});
