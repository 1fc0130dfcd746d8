import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { getDatabaseUrl, runAdminQuery } from './postgres.js';

/** Returns the address of a new, migrated database, which is dropped at the end of the run. */
export async function createTestDatabase(template = inject('templateDatabaseName')) {
  const name = `${inject('templateDatabaseName')}_${randomBytes(4).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  return getDatabaseUrl(name);
}
