import { CellError } from '../csv/csv-errors.js';
import {
  findEditionNameSeasons,
  formatSeasonTitle,
  parseCaseTitle,
} from '../csv/parse-case-title.js';
import { parseFormats, parseGenres, parseMediaType, sortFormats } from '../csv/parse-labels.js';
import {
  parseBarcode,
  parseHttpUrl,
  parseSeasonNumbers,
  parseYear,
  sortSeasonNumbers,
} from '../csv/parse-values.js';
import { MAX_TITLE_LENGTH } from '../domain/limits.js';
import { normalizeText } from '../domain/text.js';
import type { Format, Genre, MediaType } from '../domain/vocabulary.js';
import { EAN_ALIASES, parseName, parseTmdbId, TITLE_ALIASES } from './catalog-columns.js';
import type { RowReader } from './row-reader.js';
import type { StagingTable } from './staging-table.js';

export const EDITION_ALIASES = {
  ...TITLE_ALIASES,
  format: ['format', 'support'],
  ean: EAN_ALIASES,
  source_id: ['source_id', 'référence'],
  edition_name: ['edition_name', 'édition'],
  publisher: ['publisher', 'éditeur'],
  region: ['region', 'zone'],
  release_date: ['release_date', 'date de sortie'],
  cover_url: ['cover_url', 'jaquette'],
  season_numbers: ['season_numbers', 'saison', 'saisons'],
};
export type EditionColumn = keyof typeof EDITION_ALIASES;

export interface StagedEdition {
  line: number;
  /** `#` and the source id, else the barcode. */
  identity: string;
  source_id: string | null;
  ean: string | null;
  /** The row's `TitleReference` as JSON, by which rows of one title are linked together. */
  reference: string;
  tmdb_id: number | null;
  stated_media_type: MediaType | null;
  title: string;
  edition_name: string | null;
  included_formats: Format[];
  publisher: string | null;
  region: string | null;
  release_date: string | null;
  cover_url: string | null;
  media_type: MediaType;
  year: number | null;
  season_numbers: number[];
  genres: Genre[] | null;
}

export const STAGED_EDITIONS: StagingTable<StagedEdition> = {
  name: 'staged_editions',
  columnTypes: {
    line: 'integer',
    identity: 'text COLLATE "C"',
    source_id: 'text',
    ean: 'text',
    reference: 'text COLLATE "C"',
    tmdb_id: 'integer',
    stated_media_type: 'text',
    title: 'text',
    edition_name: 'text',
    included_formats: 'text[]',
    publisher: 'text',
    region: 'text',
    release_date: 'date',
    cover_url: 'text',
    media_type: 'text',
    year: 'integer',
    season_numbers: 'integer[]',
    genres: 'text[]',
  },
};

export function readEditionIdentity(row: RowReader<EditionColumn>): string {
  const sourceId = row.readOptional('source_id', parseName);
  const identity = sourceId ? `#${sourceId}` : row.readOptional('ean', parseBarcode);
  if (identity === null) throw new CellError('missing_value', 'source_id or ean is required');
  return identity;
}

export function parseEditionRow(row: RowReader<EditionColumn>, identity: string): StagedEdition {
  const name = row.readRequired('title', parseName);
  const { caseName, baseName, isSeries, seasonNumbers: titleSeasons } = parseCaseTitle(name);
  const editionName = row.readOptional('edition_name', parseName);
  const year = row.readOptional('year', parseYear);
  const statedMediaType = row.readOptional('media_type', parseMediaType);
  let seasonNumbers = row.readOptional('season_numbers', parseSeasonNumbers) ?? [];
  const mediaType = statedMediaType ?? (seasonNumbers.length > 0 ? 'tv' : null);

  if (seasonNumbers.length === 0) seasonNumbers = titleSeasons;
  if (seasonNumbers.length === 0 && editionName && mediaType === 'tv') {
    seasonNumbers = findEditionNameSeasons(editionName, baseName);
  }
  const namesSeasons = isSeries || /int[ée]grale/i.test(caseName) || mediaType !== 'tv';
  const sourceId = row.readOptional('source_id', parseName) || null;
  const tmdbId = row.readOptional('tmdb_id', parseTmdbId);
  return {
    line: row.line,
    identity,
    source_id: sourceId,
    ean: sourceId ? row.readOptional('ean', parseBarcode) : identity,
    reference: JSON.stringify({ names: [name], mediaType, tmdbId, year }),
    tmdb_id: tmdbId,
    stated_media_type: mediaType,
    title: namesSeasons ? caseName : formatSeasonTitle(caseName, seasonNumbers),
    edition_name: editionName,
    included_formats: row.readRequired('format', parseFormats),
    publisher: row.readOptional('publisher', parseName),
    region: row.readOptional('region', parseName),
    release_date: row.readOptional('release_date', row.dates.parse),
    cover_url: row.readOptional('cover_url', parseHttpUrl),
    media_type: mediaType ?? (isSeries ? 'tv' : 'movie'),
    year,
    season_numbers: seasonNumbers,
    genres: row.readOptional('genres', parseGenres),
  };
}

type CaseNames = Pick<StagedEdition, 'title' | 'edition_name'>;

function getBoxSetNames(rows: StagedEdition[], editionName: string | null): CaseNames {
  const titles = [...new Set(rows.map((row) => row.title))];
  const [firstTitle = ''] = titles;
  if (titles.length === 1) return { title: firstTitle, edition_name: editionName };

  const baseNames = new Set(titles.map((title) => normalizeText(parseCaseTitle(title).baseName)));
  if (baseNames.size === 1) {
    const seasonNumbers = sortSeasonNumbers(rows.flatMap((row) => row.season_numbers));
    const title = formatSeasonTitle(parseCaseTitle(firstTitle).baseName, seasonNumbers);
    return { title, edition_name: editionName };
  }
  return {
    title: editionName ?? titles.join(' / ').slice(0, MAX_TITLE_LENGTH),
    edition_name: null,
  };
}

/** Merges the rows of one edition. Each field comes from the first row that fills it. */
export function mergeEditionRows(rows: [StagedEdition, ...StagedEdition[]]): StagedEdition {
  function findFirst<Key extends keyof StagedEdition>(key: Key): StagedEdition[Key] | null {
    return rows.find((row) => row[key] !== null)?.[key] ?? null;
  }
  const genres = [...new Set(rows.flatMap((row) => row.genres ?? []))];
  return {
    ...rows[0],
    ...getBoxSetNames(rows, findFirst('edition_name')),
    ean: findFirst('ean'),
    included_formats: sortFormats(rows.flatMap((row) => row.included_formats)),
    publisher: findFirst('publisher'),
    region: findFirst('region'),
    release_date: findFirst('release_date'),
    cover_url: findFirst('cover_url'),
    genres: genres.length > 0 ? genres : null,
  };
}
