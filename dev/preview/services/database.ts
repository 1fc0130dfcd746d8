import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDatabase } from '../../../src/services/storage';
import { createSqlJsDatabase } from '../../sqlite/sqlJsDatabase';
import type { PreviewStorage } from './indexedDb';

const FILE_KEY = 'cinerayon.db';

/** A write resolves only once IndexedDB holds it, so a reload loses nothing acknowledged. */
export async function openPersistedDatabase(storage: PreviewStorage): Promise<SqlDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const engine = new sqlJs.Database(await storage.get('sqlite', FILE_KEY));
  const database = createSqlJsDatabase(engine);
  return {
    query: database.query,
    async executeBatch(statements) {
      await database.executeBatch(statements);
      await storage.put('sqlite', engine.export(), FILE_KEY);
    },
  };
}
