import { type ApiClient, callApi } from '../../api/client';
import type { Database } from '../../database/database';
import { buildSaveEditions } from '../../database/editions';
import { ALL_ITEMS, type SinceRevision } from '../../database/listingRevisions';
import {
  buildSaveTitles,
  findEditionsOfTitles,
  findMissingTitleIds,
  findUnlinkedEditionIds,
} from '../../database/titles';
import { splitIntoChunks } from '../../lib/arrays';

const MAX_TITLE_AGE_MS = 7 * 24 * 60 * 60 * 1000;
/** Under the API's limit, so that one reply is quick to parse and store on a slow phone. */
const BATCH_SIZE = 100;

interface Catalog {
  api: ApiClient;
  database: Database;
  signal?: AbortSignal;
}

async function downloadEditions({ api, database, signal }: Catalog, ids: string[]): Promise<void> {
  for (const batch of splitIntoChunks(ids, BATCH_SIZE)) {
    const { editions } = await callApi(
      (requestSignal) =>
        api.POST('/catalog/editions/batch', { body: { ids: batch }, signal: requestSignal }),
      { signal },
    );
    await database.write(buildSaveEditions(editions), 'download');
  }
}

/** Stores the titles with all their editions. Returns the ids that the catalog does not have. */
export async function downloadTitles(catalog: Catalog, ids: string[]): Promise<string[]> {
  const { api, database, signal } = catalog;
  const unknownIds: string[] = [];
  for (const batch of splitIntoChunks(ids, BATCH_SIZE)) {
    const { titles } = await callApi(
      (requestSignal) =>
        api.POST('/catalog/titles/batch', { body: { ids: batch }, signal: requestSignal }),
      { signal },
    );
    const listedIds = new Set(titles.flatMap((title) => title.editions.map(({ id }) => id)));
    const foundIds = titles.map((title) => title.id);
    const storedIds = (await findEditionsOfTitles(database, foundIds)).map(({ id }) => id);
    // An edition that its title no longer lists was linked to another title. It is read again
    // before the titles are marked as fresh, so that a failure here is retried.
    await downloadEditions(
      catalog,
      storedIds.filter((id) => !listedIds.has(id)),
    );
    await database.write(buildSaveTitles(titles), 'download');
    unknownIds.push(...batch.filter((id) => !foundIds.includes(id)));
  }
  return unknownIds;
}

/**
 * Returns the function that stores what the owned check needs offline: every edition of every
 * owned title. It rejects on a failed request, and its next call continues from there.
 */
export function createTitleCacheUpdater(
  catalog: Catalog,
): (sinceRevision?: SinceRevision) => Promise<void> {
  // Ids that a download leaves missing or unlinked would otherwise be requested after every write.
  const requestTimesById = new Map<string, number>();
  const recordRequests = (ids: string[]): void =>
    ids.forEach((id) => requestTimesById.set(id, Date.now()));

  return async function updateTitleCache(sinceRevision = ALL_ITEMS) {
    const staleTime = Date.now() - MAX_TITLE_AGE_MS;
    const isDue = (id: string): boolean => (requestTimesById.get(id) ?? 0) < staleTime;

    const unlinkedIds = await findUnlinkedEditionIds(catalog.database, sinceRevision);
    const editionIds = unlinkedIds.filter(isDue);
    await downloadEditions(catalog, editionIds);
    recordRequests(editionIds);

    const titleIds = await findMissingTitleIds(
      catalog.database,
      new Date(staleTime),
      sinceRevision,
    );
    recordRequests(await downloadTitles(catalog, titleIds.filter(isDue)));
  };
}
