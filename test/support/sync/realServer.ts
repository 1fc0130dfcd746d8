import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signInThroughInbox } from '../../../dev/fake-auth/hostedSignIn';
import { startSmtpInbox } from '../../../dev/smtp-inbox/smtpInbox';
import { SERVER_DIRECTORY } from '../../../dev/stack/paths';
import { findFreePorts } from '../../../dev/stack/ports';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getConfiguredDatabaseUrl,
  replaceDatabaseName,
  runQuery,
} from '../../../dev/stack/postgres';
import { waitUntilResponding } from '../../../dev/stack/processes';
import { runServerCli } from '../../../dev/stack/server';
import type { Edition } from '../../../src/api/types';
import { splitIntoChunks } from '../../../src/lib/arrays';
import { MAX_BATCH_SIZE } from '../../../src/lib/domain';

/** Inserts one film for each id, with one Blu-ray edition that has the same id. */
function insertCatalog(databaseUrl: string, ids: string[]) {
  return runQuery(
    databaseUrl,
    `WITH films AS (
       SELECT id, 'Le Film numéro ' || number AS title
       FROM unnest('{${ids}}'::uuid[]) WITH ORDINALITY AS ids (id, number)
     ), new_titles AS (
       INSERT INTO titles (id, title, normalized_title, media_type)
       SELECT id, title, lower(title), 'movie' FROM films
     ), new_editions AS (
       INSERT INTO editions (id, source_id, title, media_type, format, included_formats)
       SELECT id, id, title, 'movie', 'bluray', '{bluray}' FROM films
     )
     INSERT INTO included_titles (edition_id, title_id) SELECT id, id FROM films`,
  );
}

async function fetchEditions(url: string, ids: string[]) {
  const editions: Edition[] = [];
  for (const batch of splitIntoChunks(ids, MAX_BATCH_SIZE)) {
    const response = await fetch(`${url}/catalog/editions/batch`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ids: batch }),
    });
    editions.push(...(await response.json()).editions);
  }
  return editions;
}

/** Starts the built API as its own process, on a new database with `editionCount` editions. */
export async function startRealServer(editionCount: number) {
  const databaseName = `cinerayon_sync_${randomBytes(6).toString('hex')}`;
  const backupName = `${databaseName}_backup`;
  const getDatabaseUrl = (name: string) => replaceDatabaseName(getConfiguredDatabaseUrl(), name);
  const databaseUrl = getDatabaseUrl(databaseName);
  const ports = await findFreePorts();
  const url = `http://127.0.0.1:${ports.api}`;
  const inbox = await startSmtpInbox({ smtpPort: ports.smtp, httpPort: ports.inbox });
  const coverDirectory = await mkdtemp(path.join(tmpdir(), 'cinerayon-covers-'));
  const environment = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(ports.api),
    LOG_LEVEL: 'error',
    SMTP_URL: inbox.smtpUrl,
    COVER_DIRECTORY: coverDirectory,
    // Every simulated device has the same address.
    RATE_LIMIT_PER_MINUTE: '1000000',
    SIGN_IN_CODES_PER_CLIENT_PER_HOUR: '10000',
  };
  let child: ChildProcess | null = null;

  async function start() {
    child = spawn(process.execPath, ['dist/main.js'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: 'inherit',
    });
    await waitUntilResponding(child, `${url}/health`);
  }

  async function kill() {
    const exit = child?.kill('SIGKILL') && once(child, 'exit');
    child = null;
    await exit;
  }

  async function close() {
    await kill();
    await inbox.close();
    await dropDatabase(databaseUrl);
    await dropDatabase(getDatabaseUrl(backupName));
    await rm(coverDirectory, { recursive: true });
  }

  /** PostgreSQL copies only a database that has no connections. */
  async function copyDatabase(sourceName: string, targetName: string) {
    await kill();
    await dropDatabase(getDatabaseUrl(targetName));
    const sql = `CREATE DATABASE ${targetName} TEMPLATE ${sourceName}`;
    await runQuery(getDatabaseUrl('postgres'), sql);
  }

  async function loadCatalog() {
    const editionIds = Array.from({ length: editionCount }, () => randomUUID());
    await createDatabaseIfMissing(databaseUrl);
    await runServerCli(['migrate'], environment);
    await insertCatalog(databaseUrl, editionIds);
    await start();
    return fetchEditions(url, editionIds);
  }

  const editions = await loadCatalog().catch(async (error) => {
    await close();
    throw error;
  });

  return {
    url,
    databaseUrl,
    editions,
    start,
    kill,
    close,
    /** Signs in through the hosted page and the emailed code, by default to a new account. */
    signIn: (email = `${randomUUID()}@cinerayon.test`) =>
      signInThroughInbox({ apiUrl: url, inboxUrl: inbox.url, email }),
    async backUp() {
      await copyDatabase(databaseName, backupName);
      await start();
    },
    /** Follows the documented procedure: restore, rotate the epoch, start. */
    async restoreBackup() {
      await copyDatabase(backupName, databaseName);
      await runServerCli(['rotate-sync-epoch'], environment);
      await start();
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;
