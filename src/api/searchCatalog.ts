import { type ApiClient, callApi } from './client';
import type { operations } from './schema.generated';
import type { Schemas } from './types';

export type SearchParameters = NonNullable<operations['searchTitles']['parameters']['query']>;

export function searchCatalog(
  api: ApiClient,
  query: SearchParameters,
  signal: AbortSignal,
): Promise<Schemas['SearchPage']> {
  return callApi(
    (requestSignal) => api.GET('/catalog/search', { params: { query }, signal: requestSignal }),
    { signal },
  );
}
