import type { Database } from './database';

/** Returns the id of the account that new items belong to, or null when signed out. */
export async function getSignedInUserId(database: Database): Promise<string | null> {
  const [row] = await database.query<{ userId: string }>(
    'SELECT user_id AS userId FROM signed_in_account',
  );
  return row?.userId ?? null;
}
