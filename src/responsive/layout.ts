import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SHORTEST_SIDE = 600;
const TWO_PANE_MIN_WIDTH = 900;
/** Above this, a half-width column on a phone would break a word or a price across lines. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export interface Layout {
  isTablet: boolean;
  isLandscape: boolean;
  hasRail: boolean;
  hasTwoPanes: boolean;
}

/** The window decides, not the device model, so that split view gets the phone layout. */
export function getLayout(width: number, height: number): Layout {
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORTEST_SIDE;
  const isLandscape = width > height;
  return {
    isTablet,
    isLandscape,
    hasRail: isTablet || isLandscape,
    hasTwoPanes: isTablet && width >= TWO_PANE_MIN_WIDTH,
  };
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return getLayout(width, height);
}

export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
