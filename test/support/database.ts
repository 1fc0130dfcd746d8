import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/sqlite/sqlJsDatabase';
import type { SqlDatabase } from '../../src/services/storage';

/** Returns an empty in-memory database, with no migration applied. */
export async function createTestDatabase(): Promise<SqlDatabase> {
  const sqlJs = await initSqlJs();
  return createSqlJsDatabase(new sqlJs.Database());
}
