import type { SqlStatement } from '../services/storage';
import type { Database } from './database';

export interface CoverUpload {
  itemId: string;
  path: string;
}

export function findCoversToUpload(database: Database, userId: string): Promise<CoverUpload[]> {
  return database.query<CoverUpload>(
    `SELECT id AS itemId, personal_cover_path AS path FROM collection_items
    WHERE sync_state = 'pending' AND user_id = ? AND deleted_at IS NULL
      AND personal_cover_path IS NOT NULL AND personal_cover_key IS NULL`,
    [userId],
  );
}

/** Changes nothing if the user replaced the photo during the upload. */
export function buildSaveCoverKey({ itemId, path }: CoverUpload, key: string): SqlStatement {
  return {
    sql: 'UPDATE collection_items SET personal_cover_key = ? WHERE id = ? AND personal_cover_path = ?',
    params: [key, itemId, path],
  };
}

export function buildClearCoverPath({ itemId, path }: CoverUpload): SqlStatement {
  return {
    sql: 'UPDATE collection_items SET personal_cover_path = NULL WHERE id = ? AND personal_cover_path = ?',
    params: [itemId, path],
  };
}

export function buildClearCoverKey(itemId: string, key: string | null): SqlStatement {
  return {
    sql: 'UPDATE collection_items SET personal_cover_key = NULL WHERE id = ? AND personal_cover_key = ?',
    params: [itemId, key],
  };
}

/** These terms match the partial index collection_items_missing_cover. */
const IS_COVER_MISSING =
  'personal_cover_key IS NOT NULL AND personal_cover_path IS NULL AND deleted_at IS NULL';

export async function findCoverKeysToDownload(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database.query<{ coverKey: string }>(
    `SELECT DISTINCT personal_cover_key AS coverKey FROM collection_items
    WHERE ${IS_COVER_MISSING} AND user_id = ?`,
    [userId],
  );
  return rows.map((row) => row.coverKey);
}

export function buildSaveCoverPath(key: string, path: string): SqlStatement {
  return {
    sql: `UPDATE collection_items SET personal_cover_path = ?
      WHERE ${IS_COVER_MISSING} AND personal_cover_key = ?`,
    params: [path, key],
  };
}

/** Returns the catalog image of every item in the grid whose revision is after `sinceRevision`. */
export async function findOwnedCoverUrls(
  database: Database,
  sinceRevision: number,
): Promise<string[]> {
  const rows = await database.query<{ coverUrl: string }>(
    `SELECT DISTINCT cover_url AS coverUrl FROM collection_listing
    JOIN editions ON editions.id = edition_id WHERE revision > ? AND cover_url IS NOT NULL`,
    [sinceRevision],
  );
  return rows.map((row) => row.coverUrl);
}
