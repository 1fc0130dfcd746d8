import type pg from 'pg';
import { changeCatalog } from '../catalog-import/catalog-transaction.js';
import {
  copyRows,
  createStagingTable,
  type StagingTable,
  updateChangedRows,
} from '../catalog-import/staging-table.js';
import { normalizeText } from '../domain/text.js';
import { rebuildSearchIndex } from '../search/rebuild-search-index.js';
import { TMDB_COLUMNS, type TmdbColumn } from './tmdb-columns.js';
import type { TmdbValues } from './tmdb-details.js';

export interface TmdbUpdate extends TmdbValues {
  id: string;
  /** Null marks the title as never fetched. */
  fetched_at: string | null;
}

const TMDB_UPDATES: StagingTable<TmdbUpdate & { normalized_original_title: string | null }> = {
  name: 'tmdb_updates',
  columnTypes: {
    id: 'uuid',
    fetched_at: 'timestamptz',
    original_title: 'text',
    normalized_original_title: 'text',
    overview: 'text',
    year: 'integer',
    runtime: 'integer',
    seasons: 'integer',
    poster_url: 'text',
    genres: 'text[]',
    cast_members: 'text[]',
  },
};

function getEmptyValue(column: TmdbColumn): string {
  return column === 'genres' || column === 'cast_members' ? "'{}'" : 'NULL';
}

/** Returns the SQL condition under which TMDB may write `column`: it is empty, or TMDB's already. */
export function getWritableCondition(column: TmdbColumn): string {
  const isEmpty = `stored.${column} IS NOT DISTINCT FROM ${getEmptyValue(column)}`;
  return `(${isEmpty} OR '${column}' = ANY(stored.tmdb_columns))`;
}

function getAssignments(): Record<string, string> {
  const chooseValue = (column: string, owner: TmdbColumn): string => `
    CASE WHEN ${getWritableCondition(owner)}
    THEN coalesce(staged.${column}, ${getEmptyValue(owner)}) ELSE stored.${column} END`;
  const filledColumns = TMDB_COLUMNS.map(
    (column) =>
      `CASE WHEN ${getWritableCondition(column)} AND staged.${column} IS NOT NULL THEN '${column}' END`,
  );
  return {
    ...Object.fromEntries(TMDB_COLUMNS.map((column) => [column, chooseValue(column, column)])),
    normalized_original_title: chooseValue('normalized_original_title', 'original_title'),
    tmdb_columns: `array_remove(ARRAY[${filledColumns.join()}], NULL)`,
    fetched_at: 'staged.fetched_at',
  };
}

/** Replaces what TMDB gave each title before, and leaves imported values alone. */
export async function saveTmdbValues(pool: pg.Pool, updates: TmdbUpdate[]): Promise<void> {
  if (updates.length === 0) return;
  const rows = updates.map((update) => ({
    ...update,
    normalized_original_title: update.original_title && normalizeText(update.original_title),
  }));
  await changeCatalog(pool, { isDryRun: false }, async (client) => {
    await createStagingTable(client, TMDB_UPDATES);
    await copyRows(client, TMDB_UPDATES, rows);
    await updateChangedRows(client, 'titles', TMDB_UPDATES.name, getAssignments());
    await rebuildSearchIndex(client);
  });
}
