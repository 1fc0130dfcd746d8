import type { Database } from './database';

/** Returns the paths of the photos that an item or an unresolved sync conflict still uses. */
export async function findReferencedCoverPaths(database: Database): Promise<string[]> {
  const rows = await database.query<{ path: string }>(
    `SELECT personal_cover_path AS path FROM collection_items
    WHERE personal_cover_path IS NOT NULL AND deleted_at IS NULL
    UNION SELECT personal_cover_path FROM item_conflicts WHERE personal_cover_path IS NOT NULL`,
  );
  return rows.map((row) => row.path);
}
