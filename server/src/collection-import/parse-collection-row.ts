import type { TitleReference } from '../catalog-import/title-matcher.js';
import { idSchema } from '../catalog/catalog.dto.js';
import { createInvalidValueError } from '../csv/csv-errors.js';
import { findEditionNameSeasons, parseCaseTitle } from '../csv/parse-case-title.js';
import { type DateOrder, parseDate } from '../csv/parse-date.js';
import {
  createLabelParser,
  findFormats,
  findMediaType,
  parseBoolean,
  parseCondition,
  sortFormats,
} from '../csv/parse-labels.js';
import {
  parseBarcode,
  parseInteger,
  parsePriceCents,
  parseSeasonNumbers,
  parseYear,
  splitList,
} from '../csv/parse-values.js';
import { type ExportedTitleLink, SOURCE_LABELS } from '../domain/collection-csv.js';
import {
  MAX_INCLUDED_TITLE_COUNT,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  MAX_TITLE_LENGTH,
} from '../domain/limits.js';
import { normalizeText } from '../domain/text.js';
import type { Format } from '../domain/vocabulary.js';
import type { CellReader } from './cell-reader.js';
import type { ImportedItem, ImportReason } from './collection-import.dto.js';
import type { CollectionColumn } from './collection-layout.js';

/** What one row says, before the catalog is consulted. */
export interface ParsedRow {
  line: number;
  /** The name on the case. */
  title: string | null;
  reference: TitleReference;
  /** The disc's year, which the film's cannot follow. */
  latestYear: number | null;
  editionName: string | null;
  publisher: string | null;
  region: string | null;
  ean: string | null;
  formats: Format[];
  seasonNumbers: number[];
  isSeries: boolean;
  item: ImportedItem;
  /** Set by our own export only. */
  exported: { editionId: string | null; isManual: boolean; titleLinks: ExportedTitleLink[] };
  reasons: ImportReason[];
}

const WATCHED_STATUS = /^(completed|watched|vu)$/;
const TRAILING_ARTICLE = /^(.+?)(?:, | \()(the|an?|les?|la|l['’]|une?)\)?$/i;
const TRAILING_YEAR = /^(.+?) ?\(((?:18|19|20)\d\d)\)$/;
const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

const parseSource = createLabelParser({
  catalog: Object.values(SOURCE_LABELS.catalog),
  manual: Object.values(SOURCE_LABELS.manual),
});

function parseId(text: string): string {
  if (!idSchema.safeParse(text).success) throw createInvalidValueError('a UUID', text);
  return text.toLowerCase();
}

function parseTitleLinks(text: string): ExportedTitleLink[] {
  const links = splitList(text);
  if (links.length > MAX_INCLUDED_TITLE_COUNT) {
    throw createInvalidValueError(`at most ${MAX_INCLUDED_TITLE_COUNT} titles`, text);
  }
  return links.map((link) => {
    const [titleId = '', seasons = ''] = link.split(':');
    return { titleId: parseId(titleId), seasonNumbers: parseSeasonNumbers(seasons) };
  });
}

function parseTimestamp(text: string, dateOrder: DateOrder | null): string {
  // At noon UTC, a date with no time is the same day in nearly every time zone.
  const noon = `${parseDate(text, dateOrder)}T12:00:00.000Z`;
  return ISO_TIMESTAMP.test(text) && Date.parse(text) ? new Date(text).toISOString() : noon;
}

function readName(cells: CellReader, column: CollectionColumn): string | null {
  const text = cells.getText(column).replace(/\p{Cc}+/gu, ' ');
  return cells.limitLength(column, text.trim(), MAX_TITLE_LENGTH) || null;
}

function readFormats(cells: CellReader, titleFormats: Format[]): Format[] {
  const statedFormats = findFormats(`${cells.getText('format')}|${cells.getText('mediaType')}`);
  if (statedFormats.length > 0) return statedFormats;

  // Blu-ray.com counts a 4K disc as a Blu-ray disc, and only the title tells them apart.
  const hasDiscs = (column: CollectionColumn): boolean => Number(cells.getText(column)) > 0;
  const formats = [...titleFormats];
  if (hasDiscs('blurayDiscCount') && !formats.includes('uhd4k')) formats.push('bluray');
  if (hasDiscs('dvdDiscCount')) formats.push('dvd');
  return sortFormats(formats);
}

function readItem(cells: CellReader, dateOrder: DateOrder | null): ImportedItem {
  const hasWatchedStatus = WATCHED_STATUS.test(normalizeText(cells.getText('status')));
  return {
    quantity: cells.read('quantity', (text) => parseInteger(text, 1, MAX_QUANTITY)) ?? 1,
    condition: cells.read('condition', parseCondition) ?? 'good',
    purchasePriceCents: cells.read('purchasePrice', parsePriceCents),
    purchaseDate: cells.read('purchaseDate', (text) => parseDate(text, dateOrder)),
    notes: cells.limitLength('notes', cells.getText('notes'), MAX_NOTES_LENGTH),
    favorite: cells.read('favorite', parseBoolean) ?? false,
    watched: cells.read('watched', parseBoolean) ?? hasWatchedStatus,
    addedAt: cells.read('addedAt', (text) => parseTimestamp(text, dateOrder)),
  };
}

export function parseCollectionRow(
  line: number,
  cells: CellReader,
  dateOrder: DateOrder | null,
): ParsedRow {
  const names = [readName(cells, 'title'), readName(cells, 'originalTitle')].filter(
    (name) => name !== null,
  );
  const [name = ''] = names;
  const caseTitle = parseCaseTitle(name);
  const [, nameWithoutYear, titleYear] = TRAILING_YEAR.exec(caseTitle.caseName) ?? [];
  if (nameWithoutYear) names.push(nameWithoutYear);
  const [, nameWithoutArticle, article] =
    TRAILING_ARTICLE.exec(nameWithoutYear ?? caseTitle.baseName) ?? [];
  if (article) names.push(`${article} ${nameWithoutArticle}`);

  const editionName = readName(cells, 'editionName');
  const statedSeasons =
    cells.read('seasonNumbers', parseSeasonNumbers) ??
    findEditionNameSeasons(editionName ?? '', caseTitle.baseName);
  const mediaType = statedSeasons.length > 0 ? 'tv' : findMediaType(cells.getText('mediaType'));
  const year = cells.read('year', parseYear) ?? (titleYear ? Number(titleYear) : null);
  const source = cells.read('source', parseSource);
  return {
    line,
    title: (source ? name : caseTitle.caseName) || null,
    reference: { names, mediaType, tmdbId: null, year },
    latestYear: Number(/\b\d{4}\b/.exec(cells.getText('releaseDate'))?.[0]) || null,
    editionName,
    publisher: readName(cells, 'publisher'),
    region: readName(cells, 'region'),
    ean: cells.read('barcode', parseBarcode) ?? cells.read('upc', parseBarcode),
    formats: readFormats(cells, caseTitle.formats),
    seasonNumbers: statedSeasons.length > 0 ? statedSeasons : caseTitle.seasonNumbers,
    isSeries: mediaType === null ? caseTitle.isSeries : mediaType === 'tv',
    item: readItem(cells, dateOrder),
    exported: {
      editionId: cells.read('editionId', parseId),
      isManual: source === 'manual',
      titleLinks: cells.read('titleLinks', parseTitleLinks) ?? [],
    },
    reasons: cells.reasons,
  };
}
