import { drizzle } from 'drizzle-orm/node-postgres';
import type { Database, Transaction } from './database.js';
import { isConnectionError, unwrapQueryError } from './errors.js';

/**
 * Runs `task` in a transaction. Use this and not `database.transaction`, which never returns its
 * connection to the pool when BEGIN fails: a few PostgreSQL restarts would empty the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(task);
    client.release();
    return result;
  } catch (error) {
    const shouldDiscardClient = isConnectionError(unwrapQueryError(error));
    client.release(shouldDiscardClient);
    throw error;
  }
}
