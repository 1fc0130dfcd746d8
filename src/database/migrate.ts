import type { SqlDatabase } from '../services/storage';
import { collectionSchema } from './migrations/001-collection';
import { syncSchema } from './migrations/002-sync';
import { pricesSchema } from './migrations/003-prices';

/** The schema version is the number of migrations applied. A released migration never changes. */
export const MIGRATIONS: string[][] = [collectionSchema, syncSchema, pricesSchema];

/** Each migration commits with its version number, so an interrupted one runs again in full. */
export async function migrateDatabase(
  connection: SqlDatabase,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  await connection.executeBatch([
    { sql: 'CREATE TABLE IF NOT EXISTS schema_migrations (version INTEGER PRIMARY KEY)' },
  ]);
  const applied = await connection.query('SELECT version FROM schema_migrations');
  if (applied.length > migrations.length) {
    throw new Error(`schema version must be at most ${migrations.length}, found ${applied.length}`);
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < applied.length) continue;
    await connection.executeBatch([
      ...statements.map((sql) => ({ sql })),
      { sql: 'INSERT INTO schema_migrations (version) VALUES (?)', params: [index + 1] },
    ]);
  }
}
