import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { searchCatalog } from '../../api/searchCatalog';
import type { TitleSummary } from '../../api/types';
import { parseCaseName } from '../../lib/caseName';
import { MAX_TITLE_LENGTH, normalizeText } from '../../lib/domain';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { useIsOnline } from '../../state/hooks';
import { queryKeys, STALE_TIME_MS } from '../../state/queryKeys';
import { useRuntime } from '../../state/RuntimeProvider';

const DEBOUNCE_MS = 250;
/** More than are shown, because the titles that are already linked are left out. */
const REQUESTED_COUNT = 12;

export function useTitleSuggestions(typedName: string): UseQueryResult<TitleSummary[]> {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const name = useDebouncedValue(typedName.trim().slice(0, MAX_TITLE_LENGTH), DEBOUNCE_MS);

  async function fetchSuggestions({ signal }: { signal: AbortSignal }): Promise<TitleSummary[]> {
    const page = await searchCatalog(api, { q: name, limit: REQUESTED_COUNT }, signal);
    // The catalog has "Lost", not "Lost saison 2 DVD".
    const bareName = parseCaseName(name).readings.at(-1)?.text ?? '';
    const hasExactResults = page.titles.length > 0 && page.correctedQuery === null;
    if (hasExactResults || bareName === normalizeText(name)) return page.titles;
    return (await searchCatalog(api, { q: bareName, limit: REQUESTED_COUNT }, signal)).titles;
  }

  return useQuery({
    queryKey: queryKeys.remote('titleSuggestions', name),
    queryFn: fetchSuggestions,
    enabled: isOnline && normalizeText(name) !== '',
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS.catalog,
  });
}
