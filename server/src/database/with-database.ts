import { parseConfig } from '../config/config.js';
import { createDatabase, type Database } from './database.js';

/** Runs a staff command on DATABASE_URL, and closes the pool so that the process can exit. */
export async function withDatabase(run: (database: Database) => Promise<void>): Promise<void> {
  const database = createDatabase(parseConfig(process.env).DATABASE_URL);
  try {
    await run(database);
  } finally {
    await database.$client.end();
  }
}
