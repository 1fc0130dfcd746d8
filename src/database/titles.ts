import type { Edition, Title } from '../api/types';
import type { SqlStatement } from '../services/storage';
import type { Database } from './database';
import { buildSaveEditions, parseEditionRow } from './editions';
import { ALL_ITEMS, buildChangedCondition, type SinceRevision } from './listingRevisions';
import { buildInserts, queryIn } from './statements';

export type StoredTitle = Omit<Title, 'editions'>;
type TitleDocument = StoredTitle & { editionIds: string[] };

function toTitleDocument({ editions, ...title }: Title): TitleDocument {
  return { ...title, editionIds: editions.map((edition) => edition.id) };
}

/** Returns the statements that store `titles` and all their editions, dated `fetchedAt`. */
export function buildSaveTitles(titles: Title[], fetchedAt = new Date()): SqlStatement[] {
  const rows = titles.map((title) => ({
    id: title.id,
    fetched_at: fetchedAt.toISOString(),
    document: JSON.stringify(toTitleDocument(title)),
  }));
  return [
    ...buildSaveEditions(titles.flatMap((title) => title.editions)),
    ...buildInserts('INSERT OR REPLACE INTO titles', rows),
  ];
}

export function saveTitles(database: Database, titles: Title[]): Promise<void> {
  return database.write(buildSaveTitles(titles), 'download');
}

/** Returns the stored catalog editions that include any of the titles. */
export async function findEditionsOfTitles(
  database: Database,
  titleIds: string[],
): Promise<Edition[]> {
  const rows = await queryIn<{ document: string }>(
    database,
    `SELECT DISTINCT document FROM edition_titles JOIN editions ON editions.id = edition_id
    WHERE source = 'catalog' AND title_id IN`,
    titleIds,
  );
  return rows.map(parseEditionRow);
}

/** Returns the stored titles among `ids`, by id. */
export async function findStoredTitles(
  database: Database,
  ids: string[],
): Promise<Map<string, StoredTitle>> {
  const rows = await queryIn<{ id: string; document: string }>(
    database,
    'SELECT id, document FROM titles WHERE id IN',
    ids,
  );
  return new Map(rows.map(({ id, document }) => [id, JSON.parse(document) as StoredTitle]));
}

/** Returns the title as the API last sent it, or null when it was never stored. */
export async function findTitle(database: Database, id: string): Promise<Title | null> {
  const [row] = await database.query<{ document: string }>(
    'SELECT document FROM titles WHERE id = ?',
    [id],
  );
  if (row === undefined) return null;

  const { editionIds, ...title } = JSON.parse(row.document) as TitleDocument;
  const editions = await findEditionsOfTitles(database, [id]);
  return {
    ...title,
    editions: editionIds.flatMap((editionId) => editions.filter(({ id }) => id === editionId)),
  };
}

/**
 * Returns the ids of the owned titles that are not stored, and with `fetchedBefore` also of those
 * stored before that time.
 */
export async function findMissingTitleIds(
  database: Database,
  fetchedBefore = new Date(0),
  sinceRevision: SinceRevision = ALL_ITEMS,
): Promise<string[]> {
  const rows = await database.query<{ titleId: string }>(
    `SELECT DISTINCT link.title_id AS titleId FROM collection_items AS item
    JOIN edition_titles AS link ON link.edition_id = item.edition_id
    LEFT JOIN titles ON titles.id = link.title_id
    WHERE ${buildChangedCondition(sinceRevision)} AND item.deleted_at IS NULL
      AND (titles.id IS NULL OR titles.fetched_at < ?)`,
    [fetchedBefore.toISOString()],
  );
  return rows.map((row) => row.titleId);
}

/** Returns the ids of the owned catalog editions that the catalog had not linked to a title. */
export async function findUnlinkedEditionIds(
  database: Database,
  sinceRevision: SinceRevision,
): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    `SELECT DISTINCT editions.id AS id FROM collection_items AS item
    JOIN editions ON editions.id = item.edition_id
    WHERE ${buildChangedCondition(sinceRevision)} AND item.deleted_at IS NULL AND source = 'catalog'
      AND NOT EXISTS (SELECT 1 FROM edition_titles WHERE edition_id = editions.id)`,
  );
  return rows.map((row) => row.id);
}

export async function countOwnedTitles(
  database: Database,
): Promise<{ storedCount: number; missingCount: number }> {
  const [counts] = await database.query<{ storedCount: number; missingCount: number }>(
    `SELECT COUNT(titles.id) AS storedCount, COUNT(*) - COUNT(titles.id) AS missingCount
    FROM (SELECT DISTINCT title_id FROM collection_listing JOIN edition_titles USING (edition_id))
    LEFT JOIN titles ON titles.id = title_id`,
  );
  return counts ?? { storedCount: 0, missingCount: 0 };
}
