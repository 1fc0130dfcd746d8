import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';

import { CoverTileRow } from '../../components/CoverTile';
import { useCoverGrid } from '../../responsive/coverGrid';
import { useGridScroll } from '../../components/useGridScroll';
import { ResultFooter } from './ResultFooter';
import { ResultTile } from './ResultTile';
import type { SearchResults } from './useTitleSearch';

/** The next page is requested this many screens before the end. */
const PREFETCH_SCREEN_COUNT = 1;

interface ResultGridProps {
  search: SearchResults;
  width: number;
  selectedTitleId: string | null;
  onOpenTitle: (titleId: string) => void;
}

export function ResultGrid({
  search,
  width,
  selectedTitleId,
  onOpenTitle,
}: ResultGridProps): ReactElement {
  const { results, nextPage } = search;
  const grid = useCoverGrid(width);
  const { columnCount, coverWidth } = grid;
  const rowCount = Math.ceil(results.length / columnCount);
  const rowIndexes = useMemo(
    () => Array.from({ length: Math.ceil(results.length / columnCount) }, (_, index) => index),
    [results, columnCount],
  );
  const { listProps } = useGridScroll(grid, rowCount, search.queryHash, width);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await search.refresh();
    setIsRefreshing(false);
  }

  function renderRow({ item: rowIndex }: { item: number }): ReactElement {
    const firstIndex = rowIndex * columnCount;
    return (
      <CoverTileRow>
        {results.slice(firstIndex, firstIndex + columnCount).map((result, columnIndex) => (
          <ResultTile
            key={columnIndex}
            result={result}
            width={coverWidth}
            isSelected={result.title.id === selectedTitleId}
            onOpen={onOpenTitle}
          />
        ))}
      </CoverTileRow>
    );
  }

  return (
    <FlashList
      key={columnCount}
      {...listProps}
      data={rowIndexes}
      renderItem={renderRow}
      onEndReached={nextPage === 'available' ? search.loadNextPage : undefined}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
      refreshing={isRefreshing}
      onRefresh={() => void refresh()}
      ListFooterComponent={<ResultFooter search={search} grid={grid} />}
    />
  );
}
