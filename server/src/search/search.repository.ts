import { Injectable } from '@nestjs/common';
import { and, type SQL, sql } from 'drizzle-orm';
import type { TitleSummary } from '../catalog/catalog.dto.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { type Genre, GENRES } from '../domain/vocabulary.js';
import type { Cursor } from './cursor.js';
import type { SearchFilters } from './search.dto.js';
import { toTsquery, toWordPattern } from './word-pattern.js';
import { getTitleKey } from './words.js';

/** `posterUrl` is the source URL. `hasAllWords` is false on an exact title spaced differently. */
export type SearchRow = TitleSummary & {
  popularity: number;
  isExact: boolean;
  hasAllWords: boolean;
};
export type GenrePoster = { genre: Genre; id: string; posterUrl: string };

export interface PageRequest {
  filters: SearchFilters;
  after: Cursor | null;
  limit: number;
}

const SUMMARY_COLUMNS = sql.raw(`
  title_id AS id, title, original_title AS "originalTitle", year, media_type AS "mediaType",
  poster_url AS "posterUrl", popularity`);
const POPULARITY_ORDER = sql.raw('popularity DESC, title_id DESC');

@Injectable()
export class SearchRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  findAll(page: PageRequest): Promise<SearchRow[]> {
    return this.selectRows(selectPartialMatches(sql`true`, page));
  }

  findByBarcode(ean: string, page: PageRequest): Promise<SearchRow[]> {
    const hasBarcode = sql`title_id IN (
      SELECT title_id FROM included_titles JOIN editions ON id = edition_id WHERE ean = ${ean})`;
    return this.selectRows(selectPartialMatches(hasBarcode, page));
  }

  /** Returns the titles that equal `words`, then those that contain them, each by popularity. */
  findByWords(words: string[], page: PageRequest): Promise<SearchRow[]> {
    const key = getTitleKey(words.join(' '));
    const hasAllWords = sql`document @@ ${toTsquery([toWordPattern(words)], 'prefix')}::tsquery`;
    const isPartial = sql`${hasAllWords}
      AND title_key <> ${key} AND original_title_key IS DISTINCT FROM ${key}`;
    if (page.after && !page.after.isExact) {
      return this.selectRows(selectPartialMatches(isPartial, page));
    }
    return this.selectRows(sql`
      (SELECT ${SUMMARY_COLUMNS}, true AS "isExact", ${hasAllWords} AS "hasAllWords"
       ${selectPage(sql`(title_key = ${key} OR original_title_key = ${key})`, page)})
      UNION ALL (${selectPartialMatches(isPartial, { ...page, after: null })})
      ORDER BY "isExact" DESC, popularity DESC, id DESC LIMIT ${page.limit}`);
  }

  /** Returns the one of `keys` that belongs to the most popular title, or null. */
  async findMostPopularKey(keys: string[], filters: SearchFilters): Promise<string | null> {
    const keyArray = sql`string_to_array(${keys.join(' ')}, ' ')`;
    const { rows } = await this.database.execute<{ key: string }>(sql`
      SELECT CASE WHEN title_key = ANY(${keyArray}) THEN title_key ELSE original_title_key END AS key
      ${selectMostPopular(sql`(title_key = ANY(${keyArray}) OR original_title_key = ANY(${keyArray}))`, filters)}`);
    return rows[0]?.key ?? null;
  }

  /** Returns the indexed words of the most popular title that matches `tsquery`, if there is one. */
  async findMostPopularWords(tsquery: string, filters: SearchFilters): Promise<string[]> {
    const { rows } = await this.database.execute<{ words: string[] }>(sql`
      SELECT tsvector_to_array(document) AS words
      ${selectMostPopular(sql`document @@ ${tsquery}::tsquery`, filters)}`);
    return rows[0]?.words ?? [];
  }

  /** Returns the `limit` most popular posters of each genre, most popular first. */
  async findGenrePosters(limit: number): Promise<GenrePoster[]> {
    const { rows } = await this.database.execute<GenrePoster>(sql`
      SELECT genre, title_id AS id, poster_url AS "posterUrl"
      FROM unnest(${sql.param(GENRES)}::text[]) AS genre, LATERAL (
        SELECT title_id, poster_url, popularity FROM search_titles
        WHERE poster_url IS NOT NULL AND genre = ANY(genres)
        ORDER BY ${POPULARITY_ORDER} LIMIT ${limit}
      ) AS posters
      ORDER BY ${POPULARITY_ORDER}`);
    return rows;
  }

  private async selectRows(query: SQL): Promise<SearchRow[]> {
    return (await this.database.execute<SearchRow>(query)).rows;
  }
}

function selectPartialMatches(condition: SQL, page: PageRequest): SQL {
  return sql`SELECT ${SUMMARY_COLUMNS}, false AS "isExact", true AS "hasAllWords"
    ${selectPage(condition, page)}`;
}

function selectPage(condition: SQL, { filters, after, limit }: PageRequest): SQL {
  const isAfterCursor = after
    ? sql`(popularity, title_id) < (${after.popularity}, ${after.id})`
    : undefined;
  return sql`FROM search_titles WHERE ${and(condition, matchFilters(filters), isAfterCursor)}
    ORDER BY ${POPULARITY_ORDER} LIMIT ${limit}`;
}

/**
 * Corrections are rare spellings. `+ 0` keeps the planner off the popularity index, which it would
 * expect to stop on early and then read to the end.
 */
function selectMostPopular(condition: SQL, filters: SearchFilters): SQL {
  return sql`FROM search_titles WHERE ${and(condition, matchFilters(filters))}
    ORDER BY popularity + 0 DESC, title_id DESC LIMIT 1`;
}

function matchFilters({
  genre,
  format,
  mediaType,
  yearFrom,
  yearTo,
}: SearchFilters): SQL | undefined {
  return and(
    genre && sql`genres @> ARRAY[${genre}]`,
    mediaType && sql`media_type = ${mediaType}`,
    yearFrom === undefined ? undefined : sql`year >= ${yearFrom}`,
    yearTo === undefined ? undefined : sql`year <= ${yearTo}`,
    format &&
      sql`EXISTS (
        SELECT FROM included_titles JOIN editions ON id = edition_id
        WHERE included_titles.title_id = search_titles.title_id
          AND included_formats @> ARRAY[${format}])`,
  );
}
