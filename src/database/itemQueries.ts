import type { Edition } from '../api/types';
import type { OwnedItem } from './collectionItem';
import type { Database } from './database';
import { type OwnedItemRow, parseItemRow, SELECT_ITEMS } from './itemRows';
import { queryIn } from './statements';

export const SELECT_LIVE_ITEMS = `${SELECT_ITEMS} WHERE item.deleted_at IS NULL`;

/** Returns the whole collection, hidden items included. */
export async function findLiveItems(database: Database): Promise<OwnedItem[]> {
  return (await database.query<OwnedItemRow>(SELECT_LIVE_ITEMS)).map(parseItemRow);
}

export async function findItemsByIds(database: Database, ids: string[]): Promise<OwnedItem[]> {
  const rows = await queryIn<OwnedItemRow>(database, `${SELECT_LIVE_ITEMS} AND item.id IN`, ids);
  return rows.map(parseItemRow);
}

export async function findItem(database: Database, id: string): Promise<OwnedItem | null> {
  const [item] = await findItemsByIds(database, [id]);
  return item ?? null;
}

export async function findItemsByBarcode(database: Database, ean: string): Promise<OwnedItem[]> {
  const rows = await database.query<OwnedItemRow>(`${SELECT_LIVE_ITEMS} AND edition.ean = ?`, [
    ean,
  ]);
  return rows.map(parseItemRow);
}

/**
 * Two catalog editions can share a barcode and still differ. A manual edition has only its barcode
 * to tell what it is.
 */
export function isSameEdition(first: Edition, second: Edition): boolean {
  if (first.id === second.id) return true;
  const isEitherManual = first.source === 'manual' || second.source === 'manual';
  return isEitherManual && first.ean !== null && first.ean === second.ean;
}

/** Returns the items that a new item of `edition` would duplicate, visible ones first. */
export async function findItemsOfEdition(
  database: Database,
  edition: Edition,
): Promise<OwnedItem[]> {
  const rows = await database.query<OwnedItemRow>(
    `${SELECT_LIVE_ITEMS} AND item.edition_id IN (SELECT ? UNION SELECT id FROM editions WHERE ean = ?)
    ORDER BY is_hidden`,
    [edition.id, edition.ean ?? ''],
  );
  return rows.map(parseItemRow).filter((item) => isSameEdition(item.edition, edition));
}
