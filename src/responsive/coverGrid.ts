import { useWindowDimensions } from 'react-native';

import { GUTTER } from '../theme/metrics';
import { MAX_COMPACT_FONT_SCALE, useLayout } from './layout';

export const GRID_GAP = 12;

const MIN_COVER_WIDTH = { phone: 96, tablet: 124 };
const MIN_COLUMN_COUNT = 2;

export interface CoverGrid {
  columnCount: number;
  coverWidth: number;
}

/** Fits as many covers as `width` allows. Large text gets fewer, wider columns. */
export function getCoverGrid(width: number, isTablet: boolean, fontScale: number): CoverGrid {
  const baseWidth = isTablet ? MIN_COVER_WIDTH.tablet : MIN_COVER_WIDTH.phone;
  const minCoverWidth = baseWidth * (fontScale > MAX_COMPACT_FONT_SCALE ? 1.4 : 1);
  const availableWidth = width - 2 * GUTTER + GRID_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(availableWidth / (minCoverWidth + GRID_GAP)),
  );
  return { columnCount, coverWidth: availableWidth / columnCount - GRID_GAP };
}

export function useCoverGrid(width: number): CoverGrid {
  return getCoverGrid(width, useLayout().isTablet, useWindowDimensions().fontScale);
}
