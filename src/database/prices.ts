import type { Database } from './database';
import { buildChangedCondition, type SinceRevision } from './listingRevisions';
import { buildInserts } from './statements';

export interface RecommendedPrice {
  editionId: string;
  /** Null when the edition has too few samples. */
  priceCents: number | null;
  sampleCount: number;
}

export function savePrices(database: Database, prices: RecommendedPrice[]): Promise<void> {
  const fetchedAt = new Date().toISOString();
  const rows = prices.map((price) => ({
    edition_id: price.editionId,
    price_cents: price.priceCents,
    sample_count: price.sampleCount,
    fetched_at: fetchedAt,
  }));
  return database.write(
    buildInserts('INSERT OR REPLACE INTO recommended_prices', rows),
    'download',
  );
}

export async function findPrice(
  database: Database,
  editionId: string,
): Promise<RecommendedPrice | null> {
  const [price] = await database.query<RecommendedPrice>(
    `SELECT edition_id AS editionId, price_cents AS priceCents, sample_count AS sampleCount
    FROM recommended_prices WHERE edition_id = ?`,
    [editionId],
  );
  return price ?? null;
}

/** Returns the owned catalog editions whose price is not stored, or was fetched before `staleBefore`. */
export async function findUnpricedEditionIds(
  database: Database,
  staleBefore: Date,
  sinceRevision: SinceRevision,
): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    `SELECT DISTINCT item.edition_id AS id FROM collection_items AS item
    LEFT JOIN recommended_prices AS price ON price.edition_id = item.edition_id
    WHERE ${buildChangedCondition(sinceRevision)} AND item.deleted_at IS NULL
      AND ifnull(price.fetched_at, '') < ?
      AND (SELECT source FROM editions WHERE id = item.edition_id) = 'catalog'`,
    [staleBefore.toISOString()],
  );
  return rows.map((row) => row.id);
}
