import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverGridSkeleton } from '../../components/CoverTile';
import { Skeleton } from '../../components/Skeleton';
import { useCoverGrid } from '../../responsive/coverGrid';
import { GUTTER } from '../../theme/metrics';
import { NoResults } from './NoResults';
import { ResultCaption } from './ResultCaption';
import { ResultGrid } from './ResultGrid';
import { SearchStart } from './SearchStart';
import { SearchFailed, SearchOffline } from './SearchUnavailable';
import type { SearchInput } from './useSearchInput';
import type { TitleSearch } from './useTitleSearch';

interface TitleResultsProps {
  input: SearchInput;
  search: TitleSearch;
  width: number;
  carriedBarcode?: string;
  selectedTitleId: string | null;
  onOpenTitle: (titleId: string) => void;
}

/** The grid of covers, or the state that stands in for it. */
export function TitleResults({
  input,
  search,
  width,
  carriedBarcode,
  selectedTitleId,
  onOpenTitle,
}: TitleResultsProps): ReactElement {
  const { t } = useTranslation();
  const grid = useCoverGrid(width);

  if (search.status === 'idle') return <SearchStart input={input} width={width} />;
  if (search.status === 'offline') return <SearchOffline />;
  if (search.status === 'failed') return <SearchFailed onRetry={search.retry} />;
  if (search.status === 'loading') {
    return (
      <>
        <View style={styles.captionSkeleton}>
          <Skeleton width={160} height={12} />
        </View>
        <CoverGridSkeleton grid={grid} label={t('search.searching')} />
      </>
    );
  }
  if (search.results.length === 0) {
    return <NoResults query={search.query} input={input} carriedBarcode={carriedBarcode} />;
  }
  return (
    <>
      <ResultCaption search={search} />
      <ResultGrid
        search={search}
        width={width}
        selectedTitleId={selectedTitleId}
        onOpenTitle={onOpenTitle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  captionSkeleton: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
});
