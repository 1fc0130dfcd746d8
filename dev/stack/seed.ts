import { readFile, writeFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { parse, unparse } from 'papaparse';
import { SEED_DIRECTORY } from './paths';
import { runQuery } from './postgres';
import { runServerCli } from './server';

const DAY_MS = 24 * 60 * 60 * 1000;

type Row = Record<string, string | undefined>;

interface SeedOptions {
  coverOrigin: string;
  outputDirectory: string;
  serverEnvironment: NodeJS.Dict<string> & { DATABASE_URL: string };
}

/** Serves dev/seed/covers to the API, which fetches posters by URL as it does in production. */
export function serveSeedCover(request: IncomingMessage, response: ServerResponse): void {
  readFile(path.join(SEED_DIRECTORY, 'covers', path.basename(request.url ?? ''))).then(
    (bytes) => response.writeHead(200, { 'content-type': 'image/jpeg' }).end(bytes),
    () => response.writeHead(404).end(),
  );
}

function resolveImageUrl(row: Row, column: string, coverOrigin: string): Row {
  const relativeUrl = row[column];
  return relativeUrl ? { ...row, [column]: new URL(relativeUrl, coverOrigin).href } : row;
}

function resolveObservationDate({ days_ago: daysAgo, ...row }: Row): Row {
  const date = new Date(Date.now() - Number(daysAgo) * DAY_MS);
  return { ...row, observed_at: date.toISOString().slice(0, 10) };
}

/** Loads dev/seed through the real import jobs. */
export async function seedCatalog({
  coverOrigin,
  outputDirectory,
  serverEnvironment,
}: SeedOptions): Promise<void> {
  async function importFile(name: string, convertRow: (row: Row) => Row): Promise<void> {
    const text = await readFile(path.join(SEED_DIRECTORY, `${name}.csv`), 'utf8');
    const rows = parse<Row>(text, { header: true, skipEmptyLines: true }).data;
    const filePath = path.join(outputDirectory, `${name}.csv`);
    await writeFile(filePath, unparse(rows.map(convertRow)));
    await runServerCli([`import-${name}`, filePath], serverEnvironment);
  }

  await importFile('titles', (row) => resolveImageUrl(row, 'poster_url', coverOrigin));
  await importFile('editions', (row) => resolveImageUrl(row, 'cover_url', coverOrigin));

  // The dates move with each day, so a second import would add every sample again.
  const sampleCount = await runQuery(
    serverEnvironment.DATABASE_URL,
    'SELECT FROM price_samples LIMIT 1',
  );
  if (sampleCount === 0) await importFile('prices', resolveObservationDate);
}
