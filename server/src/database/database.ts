import { Inject } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export const DATABASE = Symbol('DATABASE');

const CONNECTION_TIMEOUT_MS = 10_000;

export function InjectDatabase(): ParameterDecorator {
  return Inject(DATABASE);
}

/** Opens a pool that reconnects by itself. Close it with `database.$client.end()`. */
export function createDatabase(databaseUrl: string, poolConfig: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolConfig,
  });
  // An `error` event with no listener ends the process. The pool discards the broken connection,
  // and a query that was using it rejects with its own error.
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool);
}

function ignoreConnectionError(): void {}
