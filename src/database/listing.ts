import {
  type Format,
  FORMATS,
  type Genre,
  GENRES,
  normalizeBarcode,
  normalizeText,
} from '../lib/domain';
import type { OwnedItem } from './collectionItem';
import type { Database } from './database';
import { toListColumn } from './editions';
import { findItemsByIds } from './itemQueries';

export const PAGE_SIZE = 48;

export const SORT_KEYS = ['title', 'added', 'year', 'format'] as const;
export const SORT_DIRECTIONS = ['ascending', 'descending'] as const;

export interface ListingSort {
  key: (typeof SORT_KEYS)[number];
  direction: (typeof SORT_DIRECTIONS)[number];
}

export interface ListingFilters {
  format: Format | null;
  genre: Genre | null;
  favorite: boolean;
  /** False selects the items that are not watched yet. */
  watched: boolean | null;
}

export const NO_FILTERS: ListingFilters = {
  format: null,
  genre: null,
  favorite: false,
  watched: null,
};

export interface ListingQuery {
  sort: ListingSort;
  filters: ListingFilters;
  findText: string;
}

/** Each clause matches an index. An unknown year comes last, and ties are in title order. */
const ORDER_CLAUSES: Record<ListingSort['key'], Record<ListingSort['direction'], string>> = {
  title: {
    ascending: 'sort_title, year, item_id',
    descending: 'sort_title DESC, year DESC, item_id DESC',
  },
  added: { ascending: 'added_at, item_id', descending: 'added_at DESC, item_id DESC' },
  year: {
    ascending: 'ifnull(year, 9999), sort_title, item_id',
    descending: 'year DESC, sort_title, item_id',
  },
  format: {
    ascending: 'format_rank, sort_title, item_id',
    descending: 'format_rank DESC, sort_title, item_id',
  },
};

interface Condition {
  sql: string;
  value: string | number;
}

function buildFindConditions(findText: string): Condition[] {
  const ean = normalizeBarcode(findText);
  if (ean !== null)
    return [{ sql: 'edition_id IN (SELECT id FROM editions WHERE ean = ?)', value: ean }];
  const words = normalizeText(findText).split(' ').filter(Boolean);
  return words.map((word) => ({ sql: 'instr(search_text, ?)', value: word }));
}

function buildConditions({ filters, findText }: Omit<ListingQuery, 'sort'>): Condition[] {
  const conditions = buildFindConditions(findText);
  if (filters.format)
    conditions.push({ sql: 'instr(formats, ?)', value: toListColumn([filters.format]) });
  if (filters.genre)
    conditions.push({ sql: 'instr(genres, ?)', value: toListColumn([filters.genre]) });
  if (filters.favorite) conditions.push({ sql: 'favorite = ?', value: 1 });
  if (filters.watched !== null)
    conditions.push({ sql: 'watched = ?', value: Number(filters.watched) });
  return conditions;
}

/** `buildSql` receives the FROM and WHERE clauses that select the matching rows. */
function queryListing<Row>(
  database: Database,
  conditions: Condition[],
  buildSql: (fromMatches: string) => string,
): Promise<Row[]> {
  const where =
    conditions.length > 0 ? `WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}` : '';
  return database.query<Row>(
    buildSql(`FROM collection_listing ${where}`),
    conditions.map(({ value }) => value),
  );
}

async function countRows(database: Database, conditions: Condition[]): Promise<number> {
  const [row] = await queryListing<{ rowCount: number }>(
    database,
    conditions,
    (fromMatches) => `SELECT count(*) AS rowCount ${fromMatches}`,
  );
  return row?.rowCount ?? 0;
}

/** Counts the visible items that match `query`, or all of them. */
export function countListedItems(
  database: Database,
  query?: Omit<ListingQuery, 'sort'>,
): Promise<number> {
  return countRows(database, query ? buildConditions(query) : []);
}

export async function findListedItems(
  database: Database,
  query: ListingQuery,
  { offset, limit }: { offset: number; limit: number },
): Promise<OwnedItem[]> {
  const order = ORDER_CLAUSES[query.sort.key][query.sort.direction];
  const rows = await queryListing<{ id: string }>(
    database,
    buildConditions(query),
    (fromMatches) =>
      `SELECT item_id AS id ${fromMatches} ORDER BY ${order} LIMIT ${limit} OFFSET ${offset}`,
  );
  const items = await findItemsByIds(
    database,
    rows.map((row) => row.id),
  );
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return rows.flatMap((row) => itemsById.get(row.id) ?? []);
}

/** In the title sort, returns the index of the first title at or after `initial`: A to Z, or #. */
export function findInitialOffset(
  database: Database,
  query: ListingQuery,
  initial: string,
): Promise<number> {
  const letter = initial.toLowerCase();
  // Titles that start with a digit sort before "a", and are listed under #.
  const nextLetter = letter === '#' ? 'a' : String.fromCharCode(letter.charCodeAt(0) + 1);
  const precedesInitial: Condition =
    query.sort.direction === 'ascending'
      ? { sql: 'sort_title < ?', value: letter }
      : { sql: 'sort_title >= ?', value: nextLetter };
  return countRows(database, [...buildConditions(query), precedesInitial]);
}

export type FilterCounts = Record<Format | Genre | 'favorite' | 'watched' | 'unwatched', number>;

/** The columns of the index listing_filters. Items with the same values are tested once, as a group. */
const FILTER_COLUMNS = 'genres, formats, favorite, watched';

const FILTER_COUNT_COLUMNS = [
  ...FORMATS.map((format) => `total(size * (instr(formats, '|${format}|') > 0)) AS "${format}"`),
  ...GENRES.map((genre) => `total(size * (instr(genres, '|${genre}|') > 0)) AS "${genre}"`),
  'total(size * favorite) AS favorite',
  'total(size * watched) AS watched',
  'total(size * (NOT watched)) AS unwatched',
].join(', ');

/** Counts, among the items that match `query`, those that each filter value would keep. */
export async function countFilterMatches(
  database: Database,
  query: Omit<ListingQuery, 'sort'>,
): Promise<FilterCounts> {
  const [counts] = await queryListing<FilterCounts>(
    database,
    buildConditions(query),
    (fromMatches) => `SELECT ${FILTER_COUNT_COLUMNS}
      FROM (SELECT ${FILTER_COLUMNS}, count(*) AS size ${fromMatches} GROUP BY ${FILTER_COLUMNS})`,
  );
  if (counts === undefined) throw new Error('the filter count query returned no row');
  return counts;
}
