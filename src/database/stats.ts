import type { Format } from '../lib/domain';
import type { Database } from './database';

export interface CollectionTotals {
  itemCount: number;
  copyCount: number;
  /** A pack counts once, under its main format. */
  countsByFormat: Record<Format, number>;
  spentCents: number;
  paidItemCount: number;
  valueCents: number;
  valuedItemCount: number;
  /** Catalog items whose recommended price has not been downloaded yet. */
  unpricedItemCount: number;
}

export async function getCollectionTotals(database: Database): Promise<CollectionTotals> {
  const [row] = await database.query<
    Omit<CollectionTotals, 'countsByFormat'> & Record<Format, number>
  >(
    `SELECT count(*) AS itemCount, total(quantity) AS copyCount,
      total(format = 'dvd') AS dvd, total(format = 'bluray') AS bluray,
      total(format = 'uhd4k') AS uhd4k,
      total(purchase_price_cents * quantity) AS spentCents,
      count(purchase_price_cents) AS paidItemCount,
      total(price_cents * quantity) AS valueCents, count(price_cents) AS valuedItemCount,
      total(source = 'catalog' AND fetched_at IS NULL) AS unpricedItemCount
    FROM collection_items AS item INDEXED BY collection_items_totals
    JOIN editions AS edition INDEXED BY editions_totals ON edition.id = item.edition_id
    LEFT JOIN recommended_prices AS price ON price.edition_id = item.edition_id
    WHERE item.deleted_at IS NULL AND item.is_hidden = 0`,
  );
  if (row === undefined) throw new Error('the totals query returned no row');
  const { dvd, bluray, uhd4k, ...totals } = row;
  return { ...totals, countsByFormat: { dvd, bluray, uhd4k } };
}

/** Counts the visible items added from `start` up to, but not including, `end`. */
export async function countItemsAddedBetween(
  database: Database,
  start: Date,
  end: Date,
): Promise<number> {
  const [row] = await database.query<{ itemCount: number }>(
    'SELECT count(*) AS itemCount FROM collection_listing WHERE added_at >= ? AND added_at < ?',
    [start.toISOString(), end.toISOString()],
  );
  return row?.itemCount ?? 0;
}
