import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useGenreCovers } from '../../api/useGenreCovers';
import { removeDuplicates } from '../../lib/arrays';
import { GENRES } from '../../lib/domain';
import { useLayout } from '../../responsive/layout';
import { withOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { CatalogCover } from '../covers/CatalogCover';

const COVER_WIDTH = { phone: 96, tablet: 140 };
const GAP = 10;
const ROW_COUNT = 4;

/** A tilted wall of the catalog's covers that fades into the page. With no connection, it shows fallbacks. */
export function CoverWall({ minHeight }: { minHeight: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const coverWidth = useLayout().isTablet ? COVER_WIDTH.tablet : COVER_WIDTH.phone;
  const columnCount = Math.ceil(useWindowDimensions().width / (coverWidth + GAP)) + 1;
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
    <View aria-hidden style={[styles.frame, { minHeight }]}>
      <View style={styles.wall}>
        {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {Array.from({ length: columnCount }, (_column, columnIndex) =>
              renderCover(rowIndex * columnCount + columnIndex),
            )}
          </View>
        ))}
      </View>
      <View style={styles.fade} />
    </View>
  );
}

const useStyles = createStyles(({ background }) => ({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  wall: { position: 'absolute', gap: GAP, transform: [{ rotate: '-8deg' }] },
  row: { flexDirection: 'row', gap: GAP },
  fade: {
    position: 'absolute',
    inset: -1,
    backgroundImage: `linear-gradient(180deg, ${withOpacity(background, 0.55)} 0%, ${withOpacity(background, 0.15)} 35%, ${background} 97%)`,
  },
}));
