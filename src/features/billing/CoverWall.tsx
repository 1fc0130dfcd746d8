import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useGenreCovers } from '../../api/useGenreCovers';
import { removeDuplicates } from '../../lib/arrays';
import { GENRES } from '../../lib/domain';
import { useLayout } from '../../responsive/layout';
import { useMeasuredSize } from '../../responsive/useMeasuredSize';
import { withOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { COVER_ASPECT_RATIO } from '../../theme/metrics';
import { CatalogCover } from '../covers/CatalogCover';

const COVER_WIDTH = { phone: 96, tablet: 140 };
const GAP = 10;

interface CoverWallProps {
  /** The edge that fades into the page. */
  fadedEdge: 'bottom' | 'right';
  style: StyleProp<ViewStyle>;
}

/** A tilted wall of the catalog's covers that fades into the page. With no connection, it shows fallbacks. */
export function CoverWall({ fadedEdge, style }: CoverWallProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const coverWidth = useLayout().isTablet ? COVER_WIDTH.tablet : COVER_WIDTH.phone;
  const [{ width, height }, handleLayout] = useMeasuredSize();
  // The extra row and column fill the corners that the tilt uncovers.
  const columnCount = Math.ceil(width / (coverWidth + GAP)) + 1;
  const rowCount = Math.ceil(height / (coverWidth / COVER_ASPECT_RATIO + GAP)) + 1;
  const genres = useGenreCovers().data ?? [];
  const posterUrls = removeDuplicates(genres.flatMap((genre) => genre.posterUrls));

  function renderCover(index: number): ReactElement {
    const genre = GENRES[index % GENRES.length] ?? 'action';
    return (
      <CatalogCover
        key={index}
        title={t(`common.genres.${genre}`)}
        imageUrl={posterUrls[index % posterUrls.length] ?? null}
        width={coverWidth}
      />
    );
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.frame, style]}>
      <View style={styles.wall}>
        {Array.from({ length: rowCount }, (_row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {Array.from({ length: columnCount }, (_column, columnIndex) =>
              renderCover(rowIndex * columnCount + columnIndex),
            )}
          </View>
        ))}
      </View>
      <View style={[styles.fade, styles[fadedEdge]]} />
    </View>
  );
}

const useStyles = createStyles(({ background }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  wall: { position: 'absolute', gap: GAP, transform: [{ rotate: '-8deg' }] },
  row: { flexDirection: 'row', gap: GAP },
  fade: { position: 'absolute', inset: -1 },
  right: {
    backgroundImage: `linear-gradient(90deg, ${withOpacity(background, 0.1)} 0%, ${withOpacity(background, 0.2)} 55%, ${background} 99%)`,
  },
  bottom: {
    backgroundImage: `linear-gradient(180deg, ${withOpacity(background, 0.55)} 0%, ${withOpacity(background, 0.15)} 35%, ${background} 97%)`,
  },
}));
