import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGenreCovers } from '../../api/useGenreCovers';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { splitIntoChunks } from '../../lib/arrays';
import type { Genre } from '../../lib/domain';
import { GRID_GAP } from '../../responsive/coverGrid';
import { useLayout } from '../../responsive/layout';
import { overlayColors, palettes } from '../../theme/colors';
import { getGenreGradient } from '../../theme/genreColors';
import { radii } from '../../theme/metrics';
import { CatalogCover } from '../covers/CatalogCover';
import { useSortedGenres } from './useSortedGenres';

const MIN_TILE_WIDTH = { phone: 150, tablet: 210 };
const COVER_WIDTH_RATIO = 0.35;

/** Back to front. Offsets are fractions of a cover's width. */
const COVER_POSITIONS = [
  { posterIndex: 2, right: 1.56, bottom: -0.3, rotate: '-12deg' },
  { posterIndex: 1, right: 0.3, bottom: -0.3, rotate: '12deg' },
  { posterIndex: 0, right: 0.93, bottom: -0.06, rotate: '0deg' },
];

interface GenreTilesProps {
  width: number;
  onSelect: (genre: Genre) => void;
}

/** The tiles work at once. Their covers are decoration, so a failed request shows no error. */
export function GenreTiles({ width, onSelect }: GenreTilesProps): ReactElement {
  const genres = useSortedGenres();
  const { data: genreCovers } = useGenreCovers();
  const { isTablet } = useLayout();
  const { fontScale } = useWindowDimensions();
  const minTileWidth = MIN_TILE_WIDTH[isTablet ? 'tablet' : 'phone'] * Math.max(1, fontScale * 0.8);
  const columnCount = Math.max(1, Math.floor((width + GRID_GAP) / (minTileWidth + GRID_GAP)));
  const tileWidth = (width + GRID_GAP) / columnCount - GRID_GAP;

  return (
    <View style={styles.rows}>
      {splitIntoChunks(genres, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ genre, label }) => (
            <Touchable
              key={genre}
              aria-label={label}
              onPress={() => onSelect(genre)}
              style={[styles.tile, { width: tileWidth, backgroundImage: getGenreGradient(genre) }]}
            >
              <Text variant="heading" color="onAccent" style={styles.label}>
                {label}
              </Text>
              <CoverFan
                label={label}
                posterUrls={genreCovers?.find((tile) => tile.genre === genre)?.posterUrls ?? []}
                coverWidth={Math.round(tileWidth * COVER_WIDTH_RATIO)}
              />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

interface CoverFanProps {
  label: string;
  posterUrls: string[];
  coverWidth: number;
}

function CoverFan({ label, posterUrls, coverWidth }: CoverFanProps): ReactElement {
  return (
    <View aria-hidden style={{ height: coverWidth * 1.4 }}>
      {COVER_POSITIONS.map(({ posterIndex, right, bottom, rotate }) => (
        <View
          key={posterIndex}
          style={[
            styles.cover,
            { right: right * coverWidth, bottom: bottom * coverWidth, transform: [{ rotate }] },
          ]}
        >
          <CatalogCover
            title={label}
            imageUrl={posterUrls[posterIndex] ?? null}
            width={coverWidth}
            size="thumbnail"
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: GRID_GAP },
  row: { flexDirection: 'row', gap: GRID_GAP },
  tile: {
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: overlayColors.fill,
  },
  label: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 4 },
  cover: {
    position: 'absolute',
    borderRadius: radii.badge,
    boxShadow: `0 2px 10px ${palettes.dark.shadow}`,
  },
});
