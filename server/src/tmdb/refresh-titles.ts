import type pg from 'pg';
import type { MediaType } from '../domain/vocabulary.js';
import { getWritableCondition, saveTmdbValues, type TmdbUpdate } from './save-tmdb-values.js';
import { type TmdbClient, TmdbTokenError } from './tmdb-client.js';
import { TMDB_COLUMNS } from './tmdb-columns.js';
import { EMPTY_TMDB_VALUES } from './tmdb-details.js';

export interface RefreshOptions {
  /** The most titles to fetch. */
  limit: number | null;
  onMessage(message: string): void;
}

export interface RefreshSummary {
  refreshedCount: number;
  notFoundCount: number;
  failedCount: number;
}

interface DueTitle {
  id: string;
  media_type: MediaType;
  tmdb_id: number;
}

const REFRESH_AGE_DAYS = 30;
/** TMDB allows 6 months of caching. With a weekly run, no value gets older than 180 days. */
const EXPIRY_AGE_DAYS = 173;
const BATCH_SIZE = 300;
const CONCURRENT_REQUEST_COUNT = 10;
const MAX_CONSECUTIVE_FAILURE_COUNT = 20;

/** The titles nearest to expiry come first, then the unfetched ones by popularity. */
async function findDueTitles(pool: pg.Pool, limit: number | null): Promise<DueTitle[]> {
  const { rows } = await pool.query<DueTitle>(
    `SELECT id, media_type, tmdb_id FROM titles stored
     WHERE tmdb_id IS NOT NULL
       AND (fetched_at IS NULL OR fetched_at < now() - make_interval(days => $1))
       AND (${TMDB_COLUMNS.map(getWritableCondition).join(' OR ')})
     ORDER BY fetched_at NULLS LAST, popularity DESC, id LIMIT $2`,
    [REFRESH_AGE_DAYS, limit],
  );
  return rows;
}

/** Fetches the due titles and saves them batch by batch, so that a stopped run can be resumed. */
export async function refreshTitles(
  pool: pg.Pool,
  tmdb: TmdbClient,
  { limit, onMessage }: RefreshOptions,
): Promise<RefreshSummary> {
  const dueTitles = await findDueTitles(pool, limit);
  const summary = { refreshedCount: 0, notFoundCount: 0, failedCount: 0 };
  let consecutiveFailureCount = 0;

  async function fetchUpdates(queue: DueTitle[], updates: TmdbUpdate[]): Promise<void> {
    for (let title = queue.shift(); title; title = queue.shift()) {
      try {
        const values = await tmdb.fetchValues(title.media_type, title.tmdb_id);
        const fetchedAt = new Date().toISOString();
        updates.push({ id: title.id, fetched_at: fetchedAt, ...(values ?? EMPTY_TMDB_VALUES) });
        summary[values ? 'refreshedCount' : 'notFoundCount'] += 1;
        consecutiveFailureCount = 0;
      } catch (error) {
        if (error instanceof TmdbTokenError) throw error;
        summary.failedCount += 1;
        consecutiveFailureCount += 1;
        onMessage(`${title.media_type} ${title.tmdb_id}: ${String(error)}`);
        if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
          throw new Error(`stopped after ${MAX_CONSECUTIVE_FAILURE_COUNT} failed titles in a row`);
        }
      }
    }
  }

  for (let offset = 0; offset < dueTitles.length; offset += BATCH_SIZE) {
    const queue = dueTitles.slice(offset, offset + BATCH_SIZE);
    const updates: TmdbUpdate[] = [];
    const results = await Promise.allSettled(
      Array.from({ length: CONCURRENT_REQUEST_COUNT }, () => fetchUpdates(queue, updates)),
    );
    await saveTmdbValues(pool, updates);
    for (const result of results) if (result.status === 'rejected') throw result.reason;
    onMessage(`fetched ${Math.min(offset + BATCH_SIZE, dueTitles.length)} of ${dueTitles.length}`);
  }
  return summary;
}

/** Erases the TMDB values that reach the cache limit. Returns the number of titles concerned. */
export async function expireTmdbValues(pool: pg.Pool): Promise<number> {
  const { rows } = await pool.query<{ id: string }>(
    `SELECT id FROM titles
     WHERE tmdb_columns <> '{}' AND fetched_at < now() - make_interval(days => $1)`,
    [EXPIRY_AGE_DAYS],
  );
  const updates = rows.map(({ id }) => ({ id, fetched_at: null, ...EMPTY_TMDB_VALUES }));
  await saveTmdbValues(pool, updates);
  return updates.length;
}
