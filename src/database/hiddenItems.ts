import type { OwnedItem } from './collectionItem';
import type { Database } from './database';
import { SELECT_LIVE_ITEMS } from './itemQueries';
import { type OwnedItemRow, parseItemRow } from './itemRows';

/** The items on this device that the signed-in account does not own. */
export interface HiddenItemSummary {
  itemCount: number;
  /** The other accounts that own some of them. */
  ownerEmails: string[];
  isMergeDeclined: boolean;
}

export async function getHiddenItemSummary(database: Database): Promise<HiddenItemSummary> {
  const [owners, declined] = await Promise.all([
    database.query<{ email: string | null; itemCount: number }>(
      `SELECT email, COUNT(*) AS itemCount FROM collection_items
      LEFT JOIN accounts USING (user_id) WHERE is_hidden = 1 AND deleted_at IS NULL GROUP BY email`,
    ),
    database.query('SELECT 1 FROM signed_in_account WHERE is_merge_declined = 1'),
  ]);
  return {
    itemCount: owners.reduce((sum, owner) => sum + owner.itemCount, 0),
    ownerEmails: owners.flatMap((owner) => owner.email ?? []),
    isMergeDeclined: declined.length > 0,
  };
}

export async function findHiddenItems(database: Database): Promise<OwnedItem[]> {
  const rows = await database.query<OwnedItemRow>(`${SELECT_LIVE_ITEMS} AND is_hidden = 1`);
  return rows.map(parseItemRow);
}

/** The answer lasts until the next sign-in. */
export function declineMerge(database: Database): Promise<void> {
  return database.write([{ sql: 'UPDATE signed_in_account SET is_merge_declined = 1' }], 'edit');
}
