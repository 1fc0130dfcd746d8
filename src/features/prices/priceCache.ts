import { type ApiClient, callApi } from '../../api/client';
import type { Database } from '../../database/database';
import { ALL_ITEMS, type SinceRevision } from '../../database/listingRevisions';
import { findUnpricedEditionIds, savePrices } from '../../database/prices';
import { splitIntoChunks } from '../../lib/arrays';

const MAX_PRICE_AGE_MS = 24 * 60 * 60 * 1000;
const BATCH_SIZE = 1000;

interface PriceSource {
  api: ApiClient;
  database: Database;
  signal?: AbortSignal;
}

export async function downloadPrices(
  { api, database, signal }: PriceSource,
  editionIds: string[],
): Promise<void> {
  for (const ids of splitIntoChunks(editionIds, BATCH_SIZE)) {
    const { prices } = await callApi(
      (requestSignal) => api.POST('/editions/prices', { body: { ids }, signal: requestSignal }),
      { signal },
    );
    const pricesById = new Map(prices.map((price) => [price.editionId, price]));
    // An edition that the catalog no longer has is stored too, so that it is not requested again.
    const rows = ids.map((editionId) => {
      const { recommendedPrice = null, sampleCount = 0 } = pricesById.get(editionId) ?? {};
      return {
        editionId,
        sampleCount,
        priceCents: recommendedPrice === null ? null : Math.round(recommendedPrice * 100),
      };
    });
    await savePrices(database, rows);
  }
}

/** Stores the recommended price of every owned edition that has none, or one older than a day. */
export async function updatePriceCache(
  source: PriceSource,
  sinceRevision: SinceRevision = ALL_ITEMS,
): Promise<void> {
  const staleBefore = new Date(Date.now() - MAX_PRICE_AGE_MS);
  const editionIds = await findUnpricedEditionIds(source.database, staleBefore, sinceRevision);
  await downloadPrices(source, editionIds);
}
