import { hashKey, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { searchCatalog, type SearchParameters } from '../../api/searchCatalog';
import type { Schemas, TitleSummary } from '../../api/types';
import { useIsOnline } from '../../state/hooks';
import { queryKeys, STALE_TIME_MS } from '../../state/queryKeys';
import { useRuntime } from '../../state/RuntimeProvider';
import type { SearchQuery } from './useSearchInput';

export interface SearchResult {
  title: TitleSummary;
  /** The titles that came in the same reply. Their ownership is read in one query. */
  page: TitleSummary[];
}

export interface SearchResults {
  status: 'loaded';
  /** The query that `results` answer. It is the previous one while the current one loads. */
  query: SearchQuery;
  queryHash: string;
  correctedText: string | null;
  results: SearchResult[];
  isOutdated: boolean;
  nextPage: 'none' | 'available' | 'failed';
  loadNextPage: () => void;
  refresh: () => Promise<unknown>;
}

export type TitleSearch =
  | { status: 'idle' }
  | { status: 'loading' }
  | { status: 'offline' }
  | { status: 'failed'; retry: () => void }
  | SearchResults;

type ResultPage = Schemas['SearchPage'] & { query: SearchQuery };

function toSearchParameters({ text, genre, filters }: SearchQuery): SearchParameters {
  return {
    q: text,
    genre: genre ?? undefined,
    format: filters.format ?? undefined,
    mediaType: filters.mediaType ?? undefined,
    yearFrom: filters.yearFrom ?? undefined,
    yearTo: filters.yearTo ?? undefined,
  };
}

/** Searches while `isEnabled`. A new `query` aborts the request of the previous one. */
export function useTitleSearch(query: SearchQuery, isEnabled: boolean): TitleSearch {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const search = useInfiniteQuery({
    queryKey: queryKeys.remote('search', isEnabled ? query : null),
    queryFn: async ({ pageParam: cursor, signal }): Promise<ResultPage> => ({
      ...(await searchCatalog(api, { ...toSearchParameters(query), cursor }, signal)),
      query,
    }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: isEnabled && isOnline,
    staleTime: STALE_TIME_MS.catalog,
    placeholderData: keepPreviousData,
    // The idle state has empty data of its own, or the next search would open on the last one's covers.
    initialData: isEnabled ? undefined : { pages: [], pageParams: [] },
  });
  const pages = search.data?.pages;
  const results = useMemo(
    () => (pages ?? []).flatMap(({ titles }) => titles.map((title) => ({ title, page: titles }))),
    [pages],
  );

  if (!isOnline && (results.length === 0 || search.isPlaceholderData)) return { status: 'offline' };
  if (!isEnabled) return { status: 'idle' };
  const firstPage = pages?.[0];
  if (firstPage === undefined) {
    return search.isError
      ? { status: 'failed', retry: () => void search.refetch() }
      : { status: 'loading' };
  }

  const hasNextPageFailed = search.isFetchNextPageError && !search.isFetching;
  const remainingPages = search.hasNextPage && !search.isPlaceholderData ? 'available' : 'none';
  return {
    status: 'loaded',
    query: firstPage.query,
    queryHash: hashKey([firstPage.query]),
    correctedText: firstPage.correctedQuery,
    results,
    isOutdated: search.isPlaceholderData,
    nextPage: hasNextPageFailed ? 'failed' : remainingPages,
    loadNextPage: () => void search.fetchNextPage({ cancelRefetch: false }),
    refresh: search.refetch,
  };
}
