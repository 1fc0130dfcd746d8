import pg from 'pg';
import { parseConfig } from '../../src/config/config.js';

/** Returns the address of database `name` on DATABASE_URL's server. */
export function getDatabaseUrl(name: string) {
  const url = new URL(parseConfig(process.env).DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export async function runAdminQuery(statement: string, values: unknown[] = []) {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
