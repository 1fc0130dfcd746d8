import type pg from 'pg';
import { CellError } from '../csv/csv-errors.js';
import { isFooterLabel } from '../csv/parse-case-title.js';
import { parseGenres, parseMediaType } from '../csv/parse-labels.js';
import {
  parseDecimal,
  parseHttpUrl,
  parseInteger,
  parseText,
  parseYear,
  splitList,
} from '../csv/parse-values.js';
import { normalizeText } from '../domain/text.js';
import { rebuildSearchIndex } from '../search/rebuild-search-index.js';
import { TMDB_COLUMNS } from '../tmdb/tmdb-columns.js';
import { parseName, parseTmdbId, TITLE_ALIASES } from './catalog-columns.js';
import type { ImportContext, ImportCounts, ImportJob } from './import-job.js';
import type { RowReader } from './row-reader.js';
import {
  assignUnlessEmpty,
  copyRows,
  countRows,
  createStagingTable,
  type StagingTable,
  updateChangedRows,
} from './staging-table.js';

const MAX_RUNTIME_MINUTES = 100_000;
const MAX_SEASON_COUNT = 1000;
const MAX_TEXT_LENGTH = 10_000;
const MAX_POPULARITY = 1e12;

const ALIASES = {
  ...TITLE_ALIASES,
  original_title: ['original_title', 'titre original'],
  runtime: ['runtime', 'durée'],
  seasons: ['seasons', 'saisons'],
  cast: ['cast', 'acteurs', 'distribution'],
  overview: ['overview', 'synopsis', 'résumé'],
  poster_url: ['poster_url', 'affiche'],
  popularity: ['popularity', 'popularité'],
};
type Column = keyof typeof ALIASES;

interface StagedTitle {
  line: number;
  media_type: string;
  tmdb_id: number | null;
  title: string;
  normalized_title: string;
  original_title: string | null;
  normalized_original_title: string | null;
  year: number | null;
  genres: string[] | null;
  runtime: number | null;
  seasons: number | null;
  cast_members: string[] | null;
  overview: string | null;
  poster_url: string | null;
  popularity: number | null;
}

const STAGED_TITLES: StagingTable<StagedTitle> = {
  name: 'staged_titles',
  columnTypes: {
    line: 'integer',
    media_type: 'text',
    tmdb_id: 'integer',
    title: 'text',
    normalized_title: 'text',
    original_title: 'text',
    normalized_original_title: 'text',
    year: 'integer',
    genres: 'text[]',
    runtime: 'integer',
    seasons: 'integer',
    cast_members: 'text[]',
    overview: 'text',
    poster_url: 'text',
    popularity: 'double precision',
  },
};
const TITLE_COLUMNS = Object.keys(STAGED_TITLES.columnTypes).filter((name) => name !== 'line');
const COLUMN_DEFAULTS: Record<string, string> = {
  genres: "'{}'",
  cast_members: "'{}'",
  popularity: '0',
};

function parseTitleRow(row: RowReader<Column>): StagedTitle {
  const title = row.readRequired('title', parseName);
  const originalTitle = row.readOptional('original_title', parseName);
  const seasons = row.readOptional('seasons', (text) => parseInteger(text, 0, MAX_SEASON_COUNT));
  const runtime = row.readOptional('runtime', (text) =>
    parseInteger(text.replace(/\s*(mn|min|minutes)$/i, ''), 0, MAX_RUNTIME_MINUTES),
  );
  const tmdbId = row.readOptional('tmdb_id', parseTmdbId);
  const year = row.readOptional('year', parseYear);
  if (tmdbId === null && year === null && isFooterLabel(title)) {
    throw new CellError(
      'invalid_value',
      `title "${title}" looks like a footer: add year or tmdb_id`,
    );
  }
  return {
    line: row.line,
    media_type: row.readOptional('media_type', parseMediaType) ?? (seasons ? 'tv' : 'movie'),
    tmdb_id: tmdbId,
    title,
    normalized_title: normalizeText(title),
    original_title: originalTitle,
    normalized_original_title: originalTitle && normalizeText(originalTitle),
    year,
    genres: row.readOptional('genres', parseGenres),
    // Feeds write 0 for unknown.
    runtime: runtime || null,
    seasons: seasons || null,
    cast_members: row.readOptional('cast', (text) => splitList(parseText(text, MAX_TEXT_LENGTH))),
    overview: row.readOptional('overview', (text) => parseText(text, MAX_TEXT_LENGTH)),
    poster_url: row.readOptional('poster_url', parseHttpUrl),
    popularity: row.readOptional('popularity', (text) => parseDecimal(text, MAX_POPULARITY)),
  };
}

async function rejectRepeatedTitles(context: ImportContext<Column>): Promise<void> {
  const { rows } = await context.client.query<{ line: number; first_line: number }>(`
    WITH repeats AS (
      DELETE FROM staged_titles USING (
        SELECT line, min(line) OVER (PARTITION BY media_type, tmdb_id,
          CASE WHEN tmdb_id IS NULL THEN concat(normalized_title, '|', year) END COLLATE "C") AS first_line
        FROM staged_titles
      ) identities
      WHERE identities.line = staged_titles.line AND identities.line > first_line
      RETURNING identities.line, first_line
    )
    SELECT * FROM repeats ORDER BY line`);
  for (const { line, first_line } of rows) {
    context.onRejectedRow(line, `the row repeats the title of line ${first_line}`);
  }
}

/** Creates `matched_titles`: the staged rows with the `id` of their stored title, or null. */
async function matchStoredTitles(client: pg.ClientBase): Promise<void> {
  const sameName = `stored.media_type = staged.media_type
    AND stored.normalized_title = staged.normalized_title
    AND coalesce(stored.year, 0) = coalesce(staged.year, 0)`;
  await client.query(`
    ANALYZE staged_titles;
    CREATE TEMPORARY TABLE title_matches ON COMMIT DROP AS
      SELECT line, stored.id FROM staged_titles JOIN titles stored USING (media_type, tmdb_id)
      UNION ALL
      (SELECT DISTINCT ON (line) line, stored.id FROM staged_titles staged JOIN titles stored ON ${sameName}
       WHERE staged.tmdb_id IS NULL AND stored.tmdb_id IS NULL ORDER BY line, stored.id);
    ANALYZE title_matches;

    -- A title keeps its id when a feed adds or drops its TMDB id, if the pair is unmistakable.
    INSERT INTO title_matches
    SELECT line, id FROM (
      SELECT line, stored.id,
        count(*) OVER (PARTITION BY line) AS title_count,
        count(*) OVER (PARTITION BY stored.id) AS row_count
      FROM staged_titles staged JOIN titles stored ON ${sameName}
      WHERE (staged.tmdb_id IS NULL) <> (stored.tmdb_id IS NULL)
        AND NOT EXISTS (SELECT FROM title_matches WHERE title_matches.line = staged.line)
        AND NOT EXISTS (SELECT FROM title_matches WHERE title_matches.id = stored.id)
    ) pairs WHERE title_count = 1 AND row_count = 1;

    CREATE TEMPORARY TABLE matched_titles ON COMMIT DROP AS
      SELECT * FROM staged_titles LEFT JOIN title_matches USING (line);
    ANALYZE matched_titles`);
}

async function loadTitles(context: ImportContext<Column>): Promise<ImportCounts> {
  const { client } = context;
  await createStagingTable(client, STAGED_TITLES);
  await copyRows(client, STAGED_TITLES, context.readRows(parseTitleRow));
  await rejectRepeatedTitles(context);

  context.onProgress('writing titles');
  await matchStoredTitles(client);
  // A column that the file fills is no longer TMDB's to refresh or expire.
  const filledColumns = TMDB_COLUMNS.map(
    (column) => `CASE WHEN staged.${column} IS NOT NULL THEN '${column}' ELSE '' END`,
  );
  await updateChangedRows(client, 'titles', 'matched_titles', {
    ...assignUnlessEmpty(TITLE_COLUMNS),
    tmdb_columns: filledColumns.reduce(
      (list, column) => `array_remove(${list}, ${column})`,
      'stored.tmdb_columns',
    ),
  });
  const values = TITLE_COLUMNS.map(
    (name) => `coalesce(${name}, ${COLUMN_DEFAULTS[name] ?? 'NULL'})`,
  );
  const inserted = await client.query(`
    INSERT INTO titles (${TITLE_COLUMNS.join()})
    SELECT ${values.join()} FROM matched_titles WHERE id IS NULL`);
  const updatedCount = await countRows(client, 'updated_ids');
  const matchedCount = await countRows(client, 'title_matches');
  const createdCount = inserted.rowCount ?? 0;

  if (createdCount + updatedCount > 0) {
    context.onProgress('indexing titles for search');
    await client.query('ANALYZE titles');
    await rebuildSearchIndex(client);
  }
  return { createdCount, updatedCount, unchangedCount: matchedCount - updatedCount };
}

export const titlesJob: ImportJob<Column> = {
  layout: { aliases: ALIASES, requiredColumnGroups: [['title']] },
  load: loadTitles,
};
