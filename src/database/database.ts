import { Mutex } from 'async-mutex';

import type { SqlDatabase, SqlStatement } from '../services/storage';

/** `edit` is a change that the user made on this device; `download` is data from the server. */
export type ChangeSource = 'edit' | 'download';

export interface Database {
  query: SqlDatabase['query'];
  /** Runs the statements in one transaction, then notifies the subscribers. */
  write(statements: SqlStatement[], source: ChangeSource): Promise<void>;
  /**
   * Runs `task` while no other task runs. Every write that depends on an earlier read of the
   * collection belongs in one. Tasks must not nest, and must not wait for the network.
   */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (source: ChangeSource) => void): () => void;
}

export function createDatabase(connection: SqlDatabase): Database {
  const mutex = new Mutex();
  const listeners = new Set<(source: ChangeSource) => void>();
  return {
    query: (sql, params) => connection.query(sql, params),
    runExclusive: (task) => mutex.runExclusive(task),
    async write(statements, source) {
      if (statements.length === 0) return;
      await connection.executeBatch(statements);
      for (const listener of listeners) listener(source);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
