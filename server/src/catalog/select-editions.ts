import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import type { Genre } from '../domain/vocabulary.js';
import type { IncludedTitle } from './catalog.dto.js';
import { editions } from './catalog.tables.js';

export type LinkedTitle = IncludedTitle & {
  tmdbId: number | null;
  posterUrl: string | null;
  genres: Genre[];
};
export type EditionRow = typeof editions.$inferSelect & { linkedTitles: LinkedTitle[] };

export interface PreparedEditionQuery {
  execute(placeholders: Record<string, unknown>): Promise<EditionRow[]>;
}

interface EditionQuery {
  prepare(name: string): PreparedEditionQuery;
  toSQL(): { sql: string };
}

const linkedTitles = sql<LinkedTitle[]>`(
  SELECT coalesce(json_agg(json_build_object(
    'titleId', titles.id, 'seasonNumbers', season_numbers, 'title', titles.title,
    'originalTitle', original_title, 'year', titles.year, 'mediaType', titles.media_type,
    'tmdbId', tmdb_id, 'posterUrl', poster_url, 'genres', titles.genres
  ) ORDER BY position, titles.id), '[]')
  FROM included_titles JOIN titles ON titles.id = title_id
  WHERE edition_id = editions.id
)`;

/** Selects the editions that meet `condition`, newest first, each with its titles. */
export function selectEditions(database: Database, condition: SQL): EditionQuery {
  return database
    .select({ ...getTableColumns(editions), linkedTitles })
    .from(editions)
    .where(condition)
    .orderBy(sql`${editions.releaseDate} DESC NULLS LAST`, editions.title, editions.id);
}

export function selectEditionsByBarcode(database: Database): EditionQuery {
  return selectEditions(database, eq(editions.ean, sql.placeholder('ean')));
}
