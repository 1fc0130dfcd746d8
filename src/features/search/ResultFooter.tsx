import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../components/AlertText';
import { Button } from '../../components/Button';
import { CoverTileRow, CoverTileSkeleton } from '../../components/CoverTile';
import type { CoverGrid } from '../../responsive/coverGrid';
import { GUTTER } from '../../theme/metrics';
import type { SearchResults } from './useTitleSearch';

interface ResultFooterProps {
  search: SearchResults;
  grid: CoverGrid;
}

/** Stands in for the next page. */
export function ResultFooter({ search, grid }: ResultFooterProps): ReactElement | null {
  const { t } = useTranslation();
  if (search.nextPage === 'none') return null;
  if (search.nextPage === 'failed') {
    return (
      <View style={styles.failure}>
        <AlertText variant="body" color="textSecondary" align="center">
          {t('search.nextPageFailed')}
        </AlertText>
        <Button
          label={t('common.retry')}
          icon={RotateCw}
          variant="secondary"
          size="compact"
          onPress={search.loadNextPage}
        />
      </View>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <CoverTileRow>
        {Array.from({ length: grid.columnCount }, (_, columnIndex) => (
          <CoverTileSkeleton key={columnIndex} width={grid.coverWidth} />
        ))}
      </CoverTileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', gap: 10, padding: GUTTER },
});
