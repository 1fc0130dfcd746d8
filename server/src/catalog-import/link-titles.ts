import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { parseCaseTitle } from '../csv/parse-case-title.js';
import { normalizeText } from '../domain/text.js';
import type { Genre, MediaType } from '../domain/vocabulary.js';
import type { ImportListener } from './import-job.js';
import { copyRows, createStagingTable, fetchBatches, type StagingTable } from './staging-table.js';
import { type KnownTitle, TitleMatcher, type TitleReference } from './title-matcher.js';

interface ReferenceGroup {
  reference: string;
  lines: number[];
  genres: Genre[] | null;
}

interface TitleLink {
  reference: string;
  title_id: string;
  media_type: MediaType;
}

const TITLE_LINKS: StagingTable<TitleLink> = {
  name: 'title_links',
  columnTypes: { reference: 'text COLLATE "C"', title_id: 'uuid', media_type: 'text' },
};

/**
 * The most precise references come first, so that a vague one sees the titles that the others
 * create. Otherwise the links would depend on the row order, and change at the second import.
 */
const UNLINKED_REFERENCES = `
  SELECT reference, array_agg(line) AS lines, min(genres) AS genres
  FROM staged_editions staged
  WHERE NOT EXISTS (SELECT FROM title_links WHERE title_links.reference = staged.reference)
  GROUP BY reference
  ORDER BY min(tmdb_id) IS NULL, min(year), min(stated_media_type) IS NULL, min(line)`;

function createTitle({ names: [name = ''], mediaType, tmdbId, year }: TitleReference): KnownTitle {
  const { caseName, baseName, isSeries } = parseCaseTitle(name);
  return {
    id: randomUUID(),
    mediaType: mediaType ?? (isSeries ? 'tv' : 'movie'),
    tmdbId,
    title: mediaType === 'movie' ? caseName : baseName,
    originalTitle: null,
    year,
  };
}

async function saveTitles(
  client: pg.ClientBase,
  titles: (KnownTitle & { genres: Genre[] })[],
): Promise<void> {
  const rows = titles.map((title) => ({ ...title, normalizedTitle: normalizeText(title.title) }));
  await client.query(
    `INSERT INTO titles (id, media_type, tmdb_id, title, normalized_title, year, genres)
     SELECT * FROM json_to_recordset($1) AS (id uuid, "mediaType" text, "tmdbId" integer,
       title text, "normalizedTitle" text, year integer, genres text[])
     ON CONFLICT (id) DO UPDATE SET tmdb_id = excluded.tmdb_id`,
    [JSON.stringify(rows)],
  );
}

async function linkBatch(
  client: pg.ClientBase,
  groups: ReferenceGroup[],
  listener: ImportListener,
): Promise<void> {
  const batch = groups.map((group) => ({
    ...group,
    parsed: JSON.parse(group.reference) as TitleReference,
  }));
  const matcher = await TitleMatcher.load(
    client,
    batch.map(({ parsed }) => parsed),
  );
  const links: TitleLink[] = [];
  const changedTitles = [];

  for (const { reference, parsed, lines, genres } of batch) {
    const matches = matcher.findTitles(parsed);
    if (matches.length > 1) {
      const names = matches.map(({ title, year }) => `${title} (${year ?? 'no year'})`).join(', ');
      const message = `not linked, since the title can be ${names}: add tmdb_id, media_type or year`;
      for (const line of lines) listener.onWarning(line, message);
      continue;
    }
    const title = matches[0] ?? createTitle(parsed);
    // A title that gains the row's TMDB id can no longer be matched by a row with another one.
    if (matches.length === 0 || (parsed.tmdbId !== null && title.tmdbId === null)) {
      title.tmdbId = parsed.tmdbId;
      matcher.addTitle(title);
      changedTitles.push({ ...title, genres: genres ?? [] });
    }
    links.push({ reference, title_id: title.id, media_type: title.mediaType });
  }
  await saveTitles(client, changedTitles);
  await copyRows(client, TITLE_LINKS, links);
}

/** Fills `title_links` with the title of each staged reference, creating the missing titles. */
export async function linkTitles(client: pg.ClientBase, listener: ImportListener): Promise<void> {
  await createStagingTable(client, TITLE_LINKS);
  // Most rows of a feed name their title by id, which a join settles much faster than the matcher.
  await client.query(`
    INSERT INTO title_links
    SELECT DISTINCT reference, titles.id, titles.media_type
    FROM staged_editions staged
    JOIN titles ON titles.tmdb_id = staged.tmdb_id AND titles.media_type = stated_media_type;
    ANALYZE title_links`);
  for await (const groups of fetchBatches<ReferenceGroup>(client, UNLINKED_REFERENCES)) {
    await linkBatch(client, groups, listener);
  }
  await client.query('ANALYZE title_links');
}
