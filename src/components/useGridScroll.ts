import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

import type { CoverGrid } from '../responsive/coverGrid';
import { useTileHeight } from './CoverTile';

/** Layout and scroll events round a width differently. */
const WIDTH_TOLERANCE = 2;

interface GridScroll {
  scrollToItem: (itemIndex: number) => void;
  /** For a FlashList of row indexes whose `key` changes with `columnCount`. */
  listProps: Partial<FlashListProps<number>> & { ref: RefObject<FlashListRef<number> | null> };
}

/**
 * Keeps a grid on the same item when a rotation changes `columnCount`. It returns to the top when
 * `contentKey` changes, and when the user taps the current tab.
 */
export function useGridScroll(
  { columnCount, coverWidth }: CoverGrid,
  rowCount: number,
  contentKey: unknown,
  listWidth: number,
): GridScroll {
  const listRef = useRef<FlashListRef<number>>(null);
  const firstVisibleItemIndex = useRef(0);
  useScrollToTop(listRef);
  // In a hidden screen the rows can measure zero, and shorter content would clamp the scroll offset.
  const minHeight = rowCount * useTileHeight(coverWidth);

  useEffect(() => {
    firstVisibleItemIndex.current = 0;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);

  function scrollToItem(itemIndex: number): void {
    const index = Math.min(Math.floor(itemIndex / columnCount), rowCount - 1);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return {
    scrollToItem,
    listProps: {
      ref: listRef,
      contentContainerStyle: { minHeight, paddingBottom: 8 },
      maintainVisibleContentPosition: { disabled: true },
      keyboardDismissMode: 'on-drag',
      keyboardShouldPersistTaps: 'handled',
      onLoad: () => {
        if (firstVisibleItemIndex.current > 0) scrollToItem(firstVisibleItemIndex.current);
      },
      onScroll: ({ nativeEvent }) => {
        // A resize moves the list before the grid has its new columns. That is not the user's position.
        if (Math.abs(nativeEvent.layoutMeasurement.width - listWidth) > WIDTH_TOLERANCE) return;
        firstVisibleItemIndex.current =
          (listRef.current?.getFirstVisibleIndex() ?? 0) * columnCount;
      },
    },
  };
}
