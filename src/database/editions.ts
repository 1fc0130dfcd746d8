import type { Edition } from '../api/types';
import { removeDuplicates } from '../lib/arrays';
import { getTitleSortKey, normalizeText } from '../lib/domain';
import type { SqlStatement, SqlValue } from '../services/storage';
import type { Database } from './database';
import { getStoredNameKeys } from './editionNames';
import { buildInserts, buildInStatements, queryIn } from './statements';

/** A list column holds `|a|b|`, so that `instr(column, '|a|')` tests membership. */
export function toListColumn(values: readonly string[]): string {
  return `|${values.join('|')}|`;
}

function buildSearchText(edition: Edition): string {
  const names = [
    edition.title,
    edition.editionName ?? '',
    ...edition.includedTitles.flatMap((title) => [title.title, title.originalTitle ?? '']),
  ];
  // Each word of a query is matched as a substring. With the spaces removed from the names,
  // both "spiderman" and "spider man" find Spider-Man.
  const joinedNames = names.map((name) => normalizeText(name).replaceAll(' ', ''));
  return removeDuplicates(joinedNames).join(' ');
}

function toEditionRow(edition: Edition): Record<string, SqlValue> {
  return {
    id: edition.id,
    ean: edition.ean,
    source: edition.source,
    format: edition.format,
    year: edition.year,
    formats: toListColumn(edition.includedFormats),
    genres: toListColumn(edition.genres),
    cover_url: edition.coverUrl,
    sort_title: getTitleSortKey(edition.title),
    search_text: buildSearchText(edition),
    document: JSON.stringify(edition),
  };
}

/** Returns the statements that insert or replace `editions`, with their lookup rows. */
export function buildSaveEditions(editions: Edition[]): SqlStatement[] {
  const uniqueEditions = [...new Map(editions.map((edition) => [edition.id, edition])).values()];
  const ids = uniqueEditions.map((edition) => edition.id);
  const titleRows = uniqueEditions.flatMap((edition) =>
    edition.includedTitles.map((title) => ({ title_id: title.titleId, edition_id: edition.id })),
  );
  const nameRows = uniqueEditions.flatMap((edition) =>
    getStoredNameKeys(edition).map((name) => ({ name, edition_id: edition.id })),
  );
  return [
    ...buildInStatements('DELETE FROM edition_titles WHERE edition_id IN', ids),
    ...buildInStatements('DELETE FROM edition_names WHERE edition_id IN', ids),
    ...buildInserts('INSERT OR REPLACE INTO editions', uniqueEditions.map(toEditionRow)),
    ...buildInserts('INSERT OR IGNORE INTO edition_titles', titleRows),
    ...buildInserts('INSERT INTO edition_names', nameRows),
  ];
}

export function parseEditionRow(row: { document: string }): Edition {
  return JSON.parse(row.document) as Edition;
}

export async function findEditionsByIds(database: Database, ids: string[]): Promise<Edition[]> {
  const rows = await queryIn<{ document: string }>(
    database,
    'SELECT document FROM editions WHERE id IN',
    ids,
  );
  return rows.map(parseEditionRow);
}

/** Returns the stored catalog editions with this barcode, whether they are owned or not. */
export async function findCatalogEditionsByBarcode(
  database: Database,
  ean: string,
): Promise<Edition[]> {
  const rows = await database.query<{ document: string }>(
    "SELECT document FROM editions WHERE ean = ? AND source = 'catalog'",
    [ean],
  );
  return rows.map(parseEditionRow);
}
