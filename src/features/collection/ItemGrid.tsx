import { FlashList } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';

import { CoverTileRow } from '../../components/CoverTile';
import { findInitialOffset, type ListingQuery } from '../../database/listing';
import { useCoverGrid } from '../../responsive/coverGrid';
import { useGridScroll } from '../../components/useGridScroll';
import { useRuntime } from '../../state/RuntimeProvider';
import { GUTTER } from '../../theme/metrics';
import { useSyncRefresh } from '../sync/useSyncRefresh';
import { ALPHABET_INDEX_WIDTH, AlphabetIndex } from './AlphabetIndex';
import { ItemTile } from './ItemTile';

const MIN_ITEM_COUNT_FOR_INDEX = 24;

interface ItemGridProps {
  query: ListingQuery;
  itemCount: number;
  width: number;
  selectedItemId: string | null;
  onOpenItem: (itemId: string) => void;
}

/**
 * The list holds only row numbers, and each tile reads its own page from SQLite. So any position
 * is one query away, whatever the size of the collection.
 */
export function ItemGrid({
  query,
  itemCount,
  width,
  selectedItemId,
  onOpenItem,
}: ItemGridProps): ReactElement {
  const { database, services } = useRuntime();
  const refreshControl = useSyncRefresh();

  const hasIndex = query.sort.key === 'title' && itemCount >= MIN_ITEM_COUNT_FOR_INDEX;
  const gridWidth = hasIndex ? width + GUTTER - ALPHABET_INDEX_WIDTH : width;
  const grid = useCoverGrid(gridWidth);
  const { columnCount, coverWidth } = grid;
  const rowCount = Math.ceil(itemCount / columnCount);
  const rowIndexes = useMemo(
    () => Array.from({ length: rowCount }, (_, index) => index),
    [rowCount],
  );
  // By value: a purchase swaps the filters for an equal object, and must not move the grid.
  const { listProps, scrollToItem } = useGridScroll(grid, rowCount, hashKey([query]), width);

  function scrollToInitial(initial: string): void {
    findInitialOffset(database, query, initial).then(scrollToItem, (error: unknown) =>
      services.crashReporter.reportError(error, 'findInitialOffset'),
    );
  }

  function renderRow({ item: rowIndex }: { item: number }): ReactElement {
    const firstIndex = rowIndex * columnCount;
    return (
      <CoverTileRow>
        {Array.from({ length: Math.min(columnCount, itemCount - firstIndex) }, (_, columnIndex) => (
          <ItemTile
            key={columnIndex}
            query={query}
            index={firstIndex + columnIndex}
            width={coverWidth}
            selectedItemId={selectedItemId}
            onOpen={onOpenItem}
          />
        ))}
      </CoverTileRow>
    );
  }

  return (
    <>
      <FlashList
        // The list starts again at the same item when a rotation changes what each row holds, and
        // when `refreshControl` comes or goes, which on Android replaces the native scroll view.
        key={`${columnCount}-${refreshControl !== undefined}`}
        {...listProps}
        data={rowIndexes}
        renderItem={renderRow}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={!hasIndex}
      />
      {hasIndex && (
        <AlphabetIndex
          isReversed={query.sort.direction === 'descending'}
          onSelect={scrollToInitial}
        />
      )}
    </>
  );
}
