import { readFileSync, existsSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { Client, escapeIdentifier } from 'pg';
import { SERVER_DIRECTORY } from './paths';
import { SetupError } from './SetupError';

const CONNECTION_TIMEOUT_MS = 5000;
const MISSING_DATABASE_CODE = '3D000';

function readDatabaseUrl(fileName: string): string | undefined {
  const filePath = path.join(SERVER_DIRECTORY, fileName);
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')).DATABASE_URL : undefined;
}

export function getConfiguredDatabaseUrl(): string {
  const url =
    process.env.DATABASE_URL || readDatabaseUrl('.env') || readDatabaseUrl('.env.example');
  if (!url || !URL.canParse(url)) {
    throw new SetupError('DATABASE_URL must have the form postgres://user:password@host:port/name');
  }
  return url;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Returns the number of rows that `sql` selected or changed. */
export async function runQuery(databaseUrl: string, sql: string): Promise<number> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'SELECT 1').catch((error) => {
      if (error.code !== MISSING_DATABASE_CODE) throw error;
      const sql = `CREATE DATABASE ${getQuotedName(databaseUrl)}`;
      return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql);
    });
  } catch (thrown) {
    const { message, code } = thrown as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or set DATABASE_URL to postgres://user:password@host:port/cinerayon.`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`;
  await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}
