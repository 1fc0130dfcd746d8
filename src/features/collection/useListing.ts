import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { OwnedItem } from '../../database/collectionItem';
import {
  countListedItems,
  findListedItems,
  type ListingFilters,
  type ListingQuery,
  NO_FILTERS,
  PAGE_SIZE,
} from '../../database/listing';
import { usePreference } from '../../state/hooks';
import { useLocalQuery } from '../../state/useLocalQuery';
import { useIsPremium } from '../billing/usePremiumGate';

/** Without Premium the stored filters are kept, but not applied. */
export function useAppliedFilters(): ListingFilters {
  const [filters] = usePreference('collectionFilters');
  return useIsPremium() ? filters : NO_FILTERS;
}

export function hasActiveFilter({ format, genre, favorite, watched }: ListingFilters): boolean {
  return format !== null || genre !== null || favorite || watched !== null;
}

/** A find ignores the filters: in a shop, a forgotten filter must not hide an owned disc. */
export function useListingQuery(findText: string): ListingQuery {
  const [sort] = usePreference('collectionSort');
  const appliedFilters = useAppliedFilters();
  const filters = findText.trim() === '' ? appliedFilters : NO_FILTERS;
  return useMemo(() => ({ sort, filters, findText }), [sort, filters, findText]);
}

export interface ListingCounts {
  totalCount: number;
  matchCount: number;
}

export function useListingCounts({
  filters,
  findText,
}: ListingQuery): UseQueryResult<ListingCounts> {
  return useLocalQuery(
    ['listingCounts', filters, findText],
    async (database) => {
      const [totalCount, matchCount] = await Promise.all([
        countListedItems(database),
        countListedItems(database, { filters, findText }),
      ]);
      return { totalCount, matchCount };
    },
    { keepsPreviousData: true },
  );
}

/** Returns the item at `index` of the listing, or undefined while its page loads. */
export function useListedItem(query: ListingQuery, index: number): OwnedItem | undefined {
  const offset = index - (index % PAGE_SIZE);
  const { data: page } = useLocalQuery(
    ['listingPage', query, offset],
    async (database) => ({
      offset,
      items: await findListedItems(database, query, { offset, limit: PAGE_SIZE }),
    }),
    { keepsPreviousData: true },
  );
  // A recycled cell still holds the page of its previous index.
  return page?.offset === offset ? page.items[index - offset] : undefined;
}
