import { v4 as createUuid } from 'uuid';

import type { Edition, Schemas } from '../api/types';
import type { SqlStatement } from '../services/storage';
import type { OwnedItem } from './collectionItem';
import type { Database } from './database';
import { SELECT_LIVE_ITEMS } from './itemQueries';
import { type OwnedItemRow, parseItemRow, SELECT_ITEMS } from './itemRows';
import { buildInserts, buildInStatements, queryIn } from './statements';

/** The server's copy of an item. `edition` is null when the reply leaves it out. */
export interface ServerItem extends Readonly<Schemas['SyncItem']> {
  edition: Edition | null;
}

/**
 * Returns deletions first, then the oldest edits, so that an edition is free on the server before
 * another item takes it. An item whose photo is not uploaded yet is left out.
 */
export async function findPushableItems(
  database: Database,
  userId: string,
  limit: number,
): Promise<OwnedItem[]> {
  const order = 'ORDER BY deleted_at IS NULL, updated_at';
  // The subquery sorts narrow rows, so only one batch of edition documents is read.
  const rows = await database.query<OwnedItemRow>(
    `${SELECT_ITEMS} WHERE item.id IN (
      SELECT id FROM collection_items WHERE sync_state = 'pending' AND user_id = ?
        AND (deleted_at IS NOT NULL OR personal_cover_path IS NULL OR personal_cover_key IS NOT NULL)
      ${order} LIMIT CAST(? AS INTEGER)
    ) ${order}`,
    [userId, limit],
  );
  return rows.map(parseItemRow);
}

export async function findItemsIncludingDeleted(
  database: Database,
  ids: string[],
): Promise<OwnedItem[]> {
  const rows = await queryIn<OwnedItemRow>(database, `${SELECT_ITEMS} WHERE item.id IN`, ids);
  return rows.map(parseItemRow);
}

export async function findAccountItemsOfEditions(
  database: Database,
  userId: string,
  editionIds: string[],
): Promise<OwnedItem[]> {
  const sql = `${SELECT_LIVE_ITEMS} AND item.edition_id IN`;
  const rows = await queryIn<OwnedItemRow>(database, sql, editionIds);
  return rows.filter((row) => row.userId === userId).map(parseItemRow);
}

export function buildReplaceItemId(id: string): SqlStatement {
  return { sql: 'UPDATE collection_items SET id = ? WHERE id = ?', params: [createUuid(), id] };
}

/** Queues every acknowledged item again, with its mutation id and timestamps unchanged. */
export function buildResendItems(userId: string): SqlStatement[] {
  return [
    {
      sql: `UPDATE collection_items SET sync_state = 'pending', is_resent = 1
        WHERE user_id = ? AND sync_state != 'pending'`,
      params: [userId],
    },
    { sql: 'DELETE FROM deferred_items WHERE user_id = ?', params: [userId] },
  ];
}

export async function findResentItemIds(database: Database, ids: string[]): Promise<string[]> {
  const sql = 'SELECT id FROM collection_items WHERE is_resent = 1 AND id IN';
  const rows = await queryIn<{ id: string }>(database, sql, ids);
  return rows.map((row) => row.id);
}

export async function findDeferredItems(database: Database, userId: string): Promise<ServerItem[]> {
  const rows = await database.query<{ document: string }>(
    'SELECT document FROM deferred_items WHERE user_id = ?',
    [userId],
  );
  return rows.map((row) => JSON.parse(row.document) as ServerItem);
}

export function buildRemoveDeferredItems(itemIds: string[]): SqlStatement[] {
  return buildInStatements('DELETE FROM deferred_items WHERE item_id IN', itemIds);
}

export function buildDeferItems(userId: string, items: ServerItem[]): SqlStatement[] {
  return buildInserts(
    'INSERT INTO deferred_items',
    items.map((item) => ({ user_id: userId, item_id: item.id, document: JSON.stringify(item) })),
  );
}
