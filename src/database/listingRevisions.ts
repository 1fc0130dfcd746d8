import type { Database } from './database';

/** As `sinceRevision`, selects every item, hidden ones included. */
export const ALL_ITEMS = null;

export type SinceRevision = number | typeof ALL_ITEMS;

/** Each listed item that is added or edited, or whose edition is replaced, takes a higher revision. */
export async function getListingRevision(database: Database): Promise<number> {
  const [row] = await database.query<{ revision: number | null }>(
    'SELECT max(revision) AS revision FROM collection_listing',
  );
  return row?.revision ?? 0;
}

/** Returns the SQL condition that keeps the rows of the alias `item` changed after `sinceRevision`. */
export function buildChangedCondition(sinceRevision: SinceRevision): string {
  if (sinceRevision === ALL_ITEMS) return '1';
  return `item.id IN (SELECT item_id FROM collection_listing WHERE revision > ${sinceRevision})`;
}
