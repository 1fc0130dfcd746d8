import type { SqlStatement } from '../services/storage';
import type { OwnedItem } from './collectionItem';
import type { Database } from './database';
import { buildInserts, buildInStatements, queryIn } from './statements';

/** What happened on another device: a later edit, a deletion, or an item of the same edition. */
export type ConflictReason = 'edited' | 'deleted' | 'duplicate';

/** Values that lost to another device's, kept until the user restores or dismisses them. */
export interface Conflict {
  /** The mutation id of the losing values. */
  id: string;
  userId: string;
  /** The item that the values lost to. */
  itemId: string;
  reason: ConflictReason;
  losingItem: OwnedItem;
}

type ConflictRow = Omit<Conflict, 'losingItem'> & { document: string };

const SELECT_CONFLICTS =
  'SELECT id, user_id AS userId, item_id AS itemId, reason, document FROM item_conflicts';

function parseConflictRow({ document, ...row }: ConflictRow): Conflict {
  return { ...row, losingItem: JSON.parse(document) as OwnedItem };
}

export async function findConflicts(
  database: Database,
  userId: string,
  limit: number,
): Promise<Conflict[]> {
  const rows = await database.query<ConflictRow>(
    `${SELECT_CONFLICTS} WHERE user_id = ? ORDER BY rowid LIMIT CAST(? AS INTEGER)`,
    [userId, limit],
  );
  return rows.map(parseConflictRow);
}

export async function findConflictsOfItems(
  database: Database,
  itemIds: string[],
): Promise<Conflict[]> {
  const sql = `${SELECT_CONFLICTS} WHERE item_id IN`;
  return (await queryIn<ConflictRow>(database, sql, itemIds)).map(parseConflictRow);
}

/** A pending item stays pending. The `+` keeps SQLite from scanning the sync_state index. */
const UPDATE_SYNC_STATES: SqlStatement[] = [
  {
    sql: `UPDATE collection_items SET sync_state = 'conflict'
      WHERE +sync_state = 'synced' AND id IN (SELECT item_id FROM item_conflicts)`,
  },
  {
    sql: `UPDATE collection_items SET sync_state = 'synced'
      WHERE sync_state = 'conflict' AND id NOT IN (SELECT item_id FROM item_conflicts)`,
  },
];

/** Also sets the sync state of the affected items, so these statements follow the items' own. */
export function buildUpdateConflicts(added: Conflict[], removedIds: string[]): SqlStatement[] {
  const rows = added.map(({ id, userId, itemId, reason, losingItem }) => ({
    id,
    user_id: userId,
    item_id: itemId,
    reason,
    personal_cover_path: losingItem.personalCoverPath,
    document: JSON.stringify(losingItem),
  }));
  return [
    ...buildInserts('INSERT OR REPLACE INTO item_conflicts', rows),
    ...buildInStatements('DELETE FROM item_conflicts WHERE id IN', removedIds),
    ...UPDATE_SYNC_STATES,
  ];
}

export function buildRemoveAllConflicts(userId: string): SqlStatement[] {
  return [
    { sql: 'DELETE FROM item_conflicts WHERE user_id = ?', params: [userId] },
    ...UPDATE_SYNC_STATES,
  ];
}
