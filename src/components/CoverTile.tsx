import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type CoverGrid, GRID_GAP } from '../responsive/coverGrid';
import { COVER_ASPECT_RATIO, GUTTER, radii } from '../theme/metrics';
import { useColors } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, textVariants } from '../theme/typography';
import { Skeleton } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TITLE_LINE_HEIGHT = 17;
const TEXT_HEIGHT = 2 * TITLE_LINE_HEIGHT + textVariants.mono.lineHeight;
const VERTICAL_SPACING = 20;
const SKELETON_ROW_COUNT = 4;

/** Every tile has this height, loaded or not, so that a grid never shifts. */
export function useTileHeight(width: number): number {
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return Math.round(width / COVER_ASPECT_RATIO + TEXT_HEIGHT * textScale + VERTICAL_SPACING);
}

interface CoverTileProps {
  width: number;
  cover: ReactNode;
  title: string;
  details: ReactNode;
  accessibilityLabel: string;
  onPress: () => void;
}

/** One cell of a cover grid. */
export function CoverTile({
  width,
  cover,
  title,
  details,
  accessibilityLabel,
  onPress,
}: CoverTileProps): ReactElement {
  const height = useTileHeight(width);
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={{ width, height }}>
      {cover}
      <Text variant="smallStrong" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Text variant="mono" color="textSecondary" numberOfLines={1}>
        {details}
      </Text>
    </Touchable>
  );
}

export function CoverTileSkeleton({ width }: { width: number }): ReactElement {
  return (
    <View style={[styles.skeleton, { width, height: useTileHeight(width) }]}>
      <Skeleton height={width / COVER_ASPECT_RATIO} />
      <Skeleton width="80%" height={12} />
      <Skeleton width="45%" height={10} />
    </View>
  );
}

/** Drawn over the cover of the tile that the detail pane shows. */
export function SelectionOutline(): ReactElement {
  return <View style={[styles.selection, { borderColor: useColors().accent }]} />;
}

export function CoverTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function CoverGridSkeleton({
  grid,
  label,
}: {
  grid: CoverGrid;
  label: string;
}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.gridSkeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_row, rowIndex) => (
        <CoverTileRow key={rowIndex}>
          {Array.from({ length: grid.columnCount }, (_column, columnIndex) => (
            <CoverTileSkeleton key={columnIndex} width={grid.coverWidth} />
          ))}
        </CoverTileRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 7, marginBottom: 1, lineHeight: TITLE_LINE_HEIGHT },
  selection: { position: 'absolute', inset: 0, borderRadius: radii.cover, borderWidth: 3 },
  skeleton: { gap: 8 },
  row: { flexDirection: 'row', gap: GRID_GAP, paddingHorizontal: GUTTER },
  gridSkeleton: { flex: 1, overflow: 'hidden' },
});
