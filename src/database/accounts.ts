import type { SqlStatement } from '../services/storage';
import type { Database } from './database';

const ACCOUNT_TABLES = ['item_conflicts', 'deferred_items', 'accounts'];

const SIGN_OUT: SqlStatement[] = [
  { sql: 'DELETE FROM signed_in_account' },
  { sql: 'UPDATE collection_items SET is_hidden = 0 WHERE is_hidden = 1' },
];

/** Hides every item that the account does not own, so that none is sent to it unasked. */
export function markSignedIn(
  database: Database,
  { id, email }: { id: string; email: string },
): Promise<void> {
  return database.write(
    [
      ...SIGN_OUT,
      { sql: 'INSERT INTO signed_in_account (singleton, user_id) VALUES (1, ?)', params: [id] },
      { sql: 'INSERT OR IGNORE INTO accounts (user_id, email) VALUES (?, ?)', params: [id, email] },
      { sql: 'UPDATE collection_items SET is_hidden = 1 WHERE user_id IS NOT ?', params: [id] },
    ],
    'download',
  );
}

/** Keeps every item with its owner. `statements` run in the same transaction. */
export function markSignedOut(database: Database, statements: SqlStatement[] = []): Promise<void> {
  return database.write([...statements, ...SIGN_OUT], 'download');
}

/** Returns the statements that remove everything of an account from this device. */
export function buildRemoveAccount(userId: string): SqlStatement[] {
  const tables = ['collection_items', ...ACCOUNT_TABLES];
  const unusedManualEditionIds = `SELECT id FROM editions WHERE source = 'manual'
    AND id NOT IN (SELECT edition_id FROM collection_items)`;
  return [
    ...tables.map((table) => ({ sql: `DELETE FROM ${table} WHERE user_id = ?`, params: [userId] })),
    { sql: `DELETE FROM edition_titles WHERE edition_id IN (${unusedManualEditionIds})` },
    { sql: `DELETE FROM edition_names WHERE edition_id IN (${unusedManualEditionIds})` },
    { sql: `DELETE FROM editions WHERE id IN (${unusedManualEditionIds})` },
  ];
}

/** Returns the statements that turn a deleted account's items into items of no account. */
export function buildDetachAccount(userId: string): SqlStatement[] {
  return [
    'DELETE FROM collection_items WHERE user_id = ? AND deleted_at IS NOT NULL',
    // A hidden item of no account can have the same edition. IGNORE keeps both.
    `UPDATE OR IGNORE collection_items
      SET user_id = NULL, sync_state = 'local', personal_cover_key = NULL WHERE user_id = ?`,
    ...ACCOUNT_TABLES.map((table) => `DELETE FROM ${table} WHERE user_id = ?`),
  ].map((sql) => ({ sql, params: [userId] }));
}

/** The account's next sync then pulls all of its items again. */
export function buildClearCursor(userId: string): SqlStatement {
  return { sql: 'UPDATE accounts SET cursor = NULL WHERE user_id = ?', params: [userId] };
}

export async function getCursor(database: Database, userId: string): Promise<string | null> {
  const [row] = await database.query<{ cursor: string | null }>(
    'SELECT cursor FROM accounts WHERE user_id = ?',
    [userId],
  );
  return row?.cursor ?? null;
}

/** `syncedAt` is null for a page that more pages follow. */
export function buildSaveCursor(
  userId: string,
  cursor: string,
  syncedAt: string | null,
): SqlStatement {
  return {
    sql: 'UPDATE accounts SET cursor = ?, last_synced_at = ifnull(?, last_synced_at) WHERE user_id = ?',
    params: [cursor, syncedAt, userId],
  };
}

export interface AccountSummary {
  userId: string;
  email: string;
  lastSyncedAt: string | null;
  pendingItemCount: number;
  conflictCount: number;
}

/** Returns the accounts that have data on this device, the most recently synced first. */
export function getAccountSummaries(database: Database): Promise<AccountSummary[]> {
  return database.query<AccountSummary>(
    `SELECT user_id AS userId, email, last_synced_at AS lastSyncedAt,
      (SELECT COUNT(*) FROM collection_items
        WHERE sync_state = 'pending' AND user_id = account.user_id) AS pendingItemCount,
      (SELECT COUNT(*) FROM item_conflicts WHERE user_id = account.user_id) AS conflictCount
    FROM accounts AS account ORDER BY last_synced_at DESC`,
  );
}
