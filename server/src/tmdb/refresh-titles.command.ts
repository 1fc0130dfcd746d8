import { type Command, InvalidArgumentError } from 'commander';
import type pg from 'pg';
import { type Config, parseConfig } from '../config/config.js';
import { withDatabase } from '../database/with-database.js';
import { expireTmdbValues, refreshTitles } from './refresh-titles.js';
import { TmdbClient } from './tmdb-client.js';

function parseLimit(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('must be a positive integer');
  return Number(text);
}

async function fetchDueTitles(pool: pg.Pool, config: Config, limit: number | null): Promise<void> {
  const { TMDB_TOKEN: token, TMDB_API_URL: apiUrl, TMDB_IMAGE_URL: imageUrl } = config;
  if (!token) {
    console.log('TMDB_TOKEN is not set: no title was fetched');
    return;
  }
  const tmdb = new TmdbClient({ token, apiUrl, imageUrl });
  const options = { limit, onMessage: console.error };
  const { refreshedCount, notFoundCount, failedCount } = await refreshTitles(pool, tmdb, options);
  console.log(
    `titles: ${refreshedCount} refreshed, ${notFoundCount} not on TMDB, ${failedCount} failed`,
  );
  if (failedCount > 0) process.exitCode = 1;
}

export function registerRefreshTitlesCommand(program: Command): void {
  program
    .command('refresh-titles')
    .description('fill and refresh titles from TMDB, and erase TMDB values past its cache limit')
    .option('--limit <count>', 'fetch at most this many titles', parseLimit)
    .action(({ limit }: { limit?: number }) =>
      withDatabase(async ({ $client: pool }) => {
        try {
          await fetchDueTitles(pool, parseConfig(process.env), limit ?? null);
        } finally {
          // The cache limit holds even when TMDB cannot be read.
          console.log(`expired: ${await expireTmdbValues(pool)} titles`);
        }
      }),
    );
}
