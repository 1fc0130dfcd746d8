import type pg from 'pg';
import { rebuildSearchIndex } from '../search/rebuild-search-index.js';
import {
  EDITION_ALIASES,
  type EditionColumn,
  mergeEditionRows,
  parseEditionRow,
  readEditionIdentity,
  STAGED_EDITIONS,
  type StagedEdition,
} from './edition-rows.js';
import type { ImportContext, ImportCounts, ImportJob } from './import-job.js';
import { linkTitles } from './link-titles.js';
import {
  assignUnlessEmpty,
  copyRows,
  countRows,
  createStagingTable,
  fetchBatches,
  updateChangedRows,
} from './staging-table.js';

const MERGED_EDITIONS = { ...STAGED_EDITIONS, name: 'merged_editions' };
const EDITION_COLUMNS = [
  'source_id',
  'ean',
  'title',
  'edition_name',
  'format',
  'included_formats',
  'publisher',
  'region',
  'release_date',
  'cover_url',
  'media_type',
  'year',
];

/** Stages the file, and returns the identities of the editions that have a rejected row. */
async function stageRows(context: ImportContext<EditionColumn>): Promise<string[]> {
  const incompleteIdentities = new Set<string>();
  const rows = context.readRows((row) => {
    const identity = readEditionIdentity(row);
    try {
      return parseEditionRow(row, identity);
    } catch (error) {
      incompleteIdentities.add(identity);
      throw error;
    }
  });
  await createStagingTable(context.client, STAGED_EDITIONS);
  await copyRows(context.client, STAGED_EDITIONS, rows);
  await context.client.query('ANALYZE staged_editions (identity, reference, tmdb_id)');
  return [...incompleteIdentities];
}

/** Fills `merged_editions` with one row for each edition that has several. */
async function mergeBoxSets(client: pg.ClientBase): Promise<void> {
  await createStagingTable(client, MERGED_EDITIONS);
  const batches = fetchBatches<{ rows: [StagedEdition, ...StagedEdition[]] }>(
    client,
    `SELECT json_agg(staged ORDER BY line) AS rows FROM staged_editions staged
     WHERE identity IN (SELECT identity FROM staged_editions GROUP BY identity HAVING count(*) > 1)
     GROUP BY identity`,
  );
  for await (const boxSets of batches) {
    const mergedRows = boxSets.map(({ rows }) => mergeEditionRows(rows));
    await copyRows(client, MERGED_EDITIONS, mergedRows);
  }
  await client.query('ANALYZE merged_editions');
}

/** Creates `file_editions` and `file_links`: the file's content, with the stored or new ids. */
async function assignIds(client: pg.ClientBase): Promise<void> {
  await client.query(`
    CREATE TEMPORARY TABLE file_editions ON COMMIT DROP AS
    SELECT coalesce(stored.id, gen_random_uuid()) AS id, stored.id IS NULL AS is_new, identity,
      staged.source_id, staged.ean, staged.title, staged.edition_name,
      staged.included_formats[1] AS format, staged.included_formats, staged.publisher,
      staged.region, staged.release_date, staged.cover_url, staged.year, staged.genres,
      coalesce(title_links.media_type, staged.media_type) AS media_type,
      is_merged, title_id, staged.season_numbers
    FROM (
      SELECT *, true AS is_merged FROM merged_editions
      UNION ALL
      SELECT *, false FROM staged_editions single
      WHERE NOT EXISTS (SELECT FROM merged_editions WHERE identity = single.identity)
    ) staged
    LEFT JOIN title_links USING (reference)
    LEFT JOIN editions stored ON identity = coalesce('#' || stored.source_id, stored.ean);
    ANALYZE file_editions (id, is_new, is_merged, identity);

    CREATE TEMPORARY TABLE file_links ON COMMIT DROP AS
    SELECT id AS edition_id, is_new, title_id, 0 AS position,
      CASE WHEN media_type = 'tv' THEN season_numbers ELSE '{}' END AS season_numbers
    FROM file_editions WHERE NOT is_merged AND title_id IS NOT NULL
    UNION ALL
    SELECT id, is_new, link.title_id,
      row_number() OVER (PARTITION BY id ORDER BY min(line))::integer - 1,
      array_remove(array_agg(DISTINCT season_number), NULL)
    FROM staged_editions staged
    JOIN file_editions USING (identity)
    JOIN title_links link USING (reference)
    LEFT JOIN unnest(staged.season_numbers) season_number ON link.media_type = 'tv'
    WHERE is_merged
    GROUP BY id, is_new, link.title_id;
    ANALYZE file_links (edition_id, is_new, title_id)`);
}

/** Brings the links of the stored editions in line with the file, and adds to `updated_ids`. */
async function updateLinks(client: pg.ClientBase, incompleteIdentities: string[]): Promise<void> {
  // An edition with a rejected or unlinked row keeps its other titles: the file may still mean them.
  await client.query(
    `WITH deleted AS (
       DELETE FROM included_titles stored USING file_editions edition
       WHERE edition.id = stored.edition_id AND NOT edition.is_new AND edition.identity <> ALL($1)
         AND NOT EXISTS (
           SELECT FROM file_links WHERE edition_id = stored.edition_id AND title_id = stored.title_id
         )
         AND NOT EXISTS (
           SELECT FROM staged_editions LEFT JOIN title_links USING (reference)
           WHERE identity = edition.identity AND title_links.reference IS NULL
         )
       RETURNING edition_id
     ), upserted AS (
       INSERT INTO included_titles (edition_id, title_id, position, season_numbers)
       SELECT edition_id, title_id, position, season_numbers FROM file_links WHERE NOT is_new
       EXCEPT
       SELECT edition_id, title_id, position, season_numbers FROM included_titles
       ON CONFLICT (edition_id, title_id)
       DO UPDATE SET position = excluded.position, season_numbers = excluded.season_numbers
       RETURNING edition_id
     )
     INSERT INTO updated_ids (TABLE deleted UNION TABLE upserted EXCEPT TABLE updated_ids)`,
    [incompleteIdentities],
  );
}

async function insertNewEditions(client: pg.ClientBase): Promise<void> {
  // In id order, the index pages and the foreign key checks are visited one after the other.
  await client.query(`
    INSERT INTO editions (id, genres, ${EDITION_COLUMNS.join()})
    SELECT id, coalesce(genres, '{}'), ${EDITION_COLUMNS.join()}
    FROM file_editions WHERE is_new ORDER BY id;
    ANALYZE editions;
    INSERT INTO included_titles (edition_id, title_id, position, season_numbers)
    SELECT edition_id, title_id, position, season_numbers
    FROM file_links WHERE is_new ORDER BY edition_id;
    ANALYZE included_titles`);
}

async function loadEditions(context: ImportContext<EditionColumn>): Promise<ImportCounts> {
  const { client } = context;
  const incompleteIdentities = await stageRows(context);

  context.onProgress('linking editions to titles');
  await linkTitles(client, context);
  await mergeBoxSets(client);
  await assignIds(client);

  context.onProgress('writing editions');
  const assignments = assignUnlessEmpty([...EDITION_COLUMNS, 'genres']);
  await updateChangedRows(client, 'editions', 'file_editions', assignments);
  await updateLinks(client, incompleteIdentities);
  await insertNewEditions(client);

  context.onProgress('indexing titles for search');
  await rebuildSearchIndex(client);

  const createdCount = await countRows(client, 'file_editions WHERE is_new');
  const updatedCount = await countRows(client, 'updated_ids');
  const storedCount = await countRows(client, 'file_editions WHERE NOT is_new');
  return { createdCount, updatedCount, unchangedCount: storedCount - updatedCount };
}

export const editionsJob: ImportJob<EditionColumn> = {
  layout: {
    aliases: EDITION_ALIASES,
    requiredColumnGroups: [['title'], ['format'], ['source_id', 'ean']],
  },
  load: loadEditions,
};
