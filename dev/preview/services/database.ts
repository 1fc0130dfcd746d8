import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDatabase } from '../../../src/services/storage';
import { createSqlJsDatabase } from '../../sqlite/sqlJsDatabase';
import type { PreviewStorage } from './indexedDb';

const FILE_KEY = 'cinerayon.db';

/** Adds the synchronous part of `task` to the User Timing track of the browser's profiler. */
function measureTask<Result>(name: string, detail: string, task: () => Result): Result {
  const start = performance.now();
  const result = task();
  performance.measure(name, { start, detail });
  return result;
}

/**
 * A write resolves only once IndexedDB holds the whole file, so a reload loses nothing
 * acknowledged. A phone has no such cost, and `?persistence=off` removes it for measurements.
 */
export async function openPersistedDatabase(storage: PreviewStorage): Promise<SqlDatabase> {
  const isPersisted = new URLSearchParams(location.search).get('persistence') !== 'off';
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const engine = new sqlJs.Database(await storage.get('sqlite', FILE_KEY));
  const database = createSqlJsDatabase(engine);
  return {
    query: (sql, params) => measureTask('sql', sql, () => database.query(sql, params)),
    async executeBatch(statements) {
      await measureTask('sql', 'write', () => database.executeBatch(statements));
      if (!isPersisted) return;
      const start = performance.now();
      await storage.put('sqlite', engine.export(), FILE_KEY);
      performance.measure('persist', { start });
    },
  };
}
