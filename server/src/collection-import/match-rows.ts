import type { KnownTitle, TitleMatcher } from '../catalog-import/title-matcher.js';
import type { Edition, IncludedTitle } from '../catalog/catalog.dto.js';
import { formatSeasonTitle, parseCaseTitle } from '../csv/parse-case-title.js';
import { MAX_TITLE_LENGTH } from '../domain/limits.js';
import { normalizeText } from '../domain/text.js';
import type { Format } from '../domain/vocabulary.js';
import { truncateText } from './cell-reader.js';
import type { ImportReason, ImportRow } from './collection-import.dto.js';
import { createImportRow, createRowReason } from './import-row.js';
import type { ParsedRow } from './parse-collection-row.js';

/** The part of the catalog that one file can refer to. */
export interface CatalogLookup {
  titleMatcher: TitleMatcher;
  titlesById: Map<string, Omit<KnownTitle, 'tmdbId'>>;
  editionsById: Map<string, Edition>;
  editionsByBarcode: Map<string | null, Edition[]>;
  /** Editions that hold a single title, by that title's id. */
  editionsByTitleId: Map<string | undefined, Edition[]>;
}

interface TitleLinks {
  includedTitles: IncludedTitle[];
  candidates: KnownTitle[];
  reasonCode: ImportReason['code'] | null;
}

const MAX_CANDIDATE_COUNT = 10;

export function findRowTitles(row: ParsedRow, titleMatcher: TitleMatcher): KnownTitle[] {
  const latestYear = row.reference.year === null ? row.latestYear : null;
  return titleMatcher
    .findTitles(row.reference)
    .filter((title) => latestYear === null || (title.year ?? 0) <= latestYear);
}

function toIncludedTitle(
  { id, title, originalTitle, year, mediaType }: Omit<KnownTitle, 'tmdbId'>,
  seasonNumbers: readonly number[],
): IncludedTitle {
  const seasons = mediaType === 'tv' ? [...seasonNumbers] : [];
  return { titleId: id, seasonNumbers: seasons, title, originalTitle, year, mediaType };
}

function linkTitles(row: ParsedRow, catalog: CatalogLookup): TitleLinks {
  const { titleLinks, isManual } = row.exported;
  const includedTitles = titleLinks.flatMap(({ titleId, seasonNumbers }) => {
    const title = catalog.titlesById.get(titleId);
    return title ? [toIncludedTitle(title, seasonNumbers)] : [];
  });
  if (includedTitles.length > 0 || (isManual && titleLinks.length === 0)) {
    const reasonCode = includedTitles.length < titleLinks.length ? 'unknown_title' : null;
    return { includedTitles, candidates: [], reasonCode };
  }

  const candidates = findRowTitles(row, catalog.titleMatcher);
  const [title] = candidates;
  if (candidates.length > 1)
    return { includedTitles: [], candidates, reasonCode: 'ambiguous_title' };
  if (title) {
    const link = toIncludedTitle(title, row.seasonNumbers);
    return { includedTitles: [link], candidates: [], reasonCode: null };
  }

  // Sources disagree on a film's year by one (production or release), but so do two namesakes.
  const { year } = row.reference;
  const nearTitles = (year === null ? [] : [year - 1, year + 1]).flatMap((nearYear) =>
    catalog.titleMatcher.findTitles({ ...row.reference, year: nearYear }),
  );
  const reasonCode = nearTitles.length > 0 ? 'year_mismatch' : 'unknown_title';
  return { includedTitles: [], candidates: nearTitles, reasonCode };
}

function hasSameText(text: string | null, otherText: string | null): boolean {
  return normalizeText(text ?? '') === normalizeText(otherText ?? '');
}

/** Narrows the editions that share the row's barcode by each thing that the row also says. */
function findBarcodeEditions(row: ParsedRow, catalog: CatalogLookup): Edition[] {
  const filters: ((edition: Edition) => boolean)[] = [
    (edition) => edition.format === row.formats[0],
    (edition) => hasSameText(edition.title, row.title),
    (edition) => row.editionName !== null && hasSameText(edition.editionName, row.editionName),
  ];
  let editions = catalog.editionsByBarcode.get(row.ean) ?? [];
  for (const filter of filters) {
    if (editions.length > 1 && editions.some(filter)) editions = editions.filter(filter);
  }
  return editions;
}

/** Returns the title's edition in `formats`, if the catalog has exactly one. */
function findTitleEdition(
  row: ParsedRow,
  link: IncludedTitle,
  formats: Format[],
  catalog: CatalogLookup,
): Edition | undefined {
  if (link.mediaType === 'tv' && link.seasonNumbers.length === 0) return undefined;
  const editions = (catalog.editionsByTitleId.get(link.titleId) ?? []).filter(
    (edition) =>
      edition.includedFormats.join() === formats.join() &&
      edition.includedTitles[0]?.seasonNumbers.join() === link.seasonNumbers.join() &&
      (row.editionName === null || hasSameText(edition.editionName, row.editionName)),
  );
  return editions.length === 1 ? editions[0] : undefined;
}

/** Adds the seasons of a separate column to the title, so that two seasons have two names. */
function getManualTitle(title: string, row: ParsedRow): string {
  const isComplete = row.exported.isManual || parseCaseTitle(title).isSeries;
  if (isComplete) return title;
  return truncateText(formatSeasonTitle(title, row.seasonNumbers), MAX_TITLE_LENGTH);
}

export function matchRow(
  row: ParsedRow,
  catalog: CatalogLookup,
  fallbackFormat: Format | undefined,
): ImportRow {
  const { line, title, item, exported } = row;
  const reasons = [...row.reasons];
  const createMatchedRow = (
    { id: editionId }: Edition,
    matchedBy: ImportRow['matchedBy'],
  ): ImportRow =>
    createImportRow({ line, title, outcome: 'matched', reasons, item, editionId, matchedBy });
  const createRejectedRow = (code: ImportReason['code']): ImportRow => {
    reasons.unshift(createRowReason(code));
    return createImportRow({ line, title, outcome: 'rejected', reasons });
  };

  const exportedEdition = catalog.editionsById.get(exported.editionId ?? '');
  if (exportedEdition && !exported.isManual) return createMatchedRow(exportedEdition, 'id');
  if (row.ean !== null && !exported.isManual) {
    const [edition, otherEdition] = findBarcodeEditions(row, catalog);
    if (edition && !otherEdition) return createMatchedRow(edition, 'barcode');
    reasons.push(createRowReason(edition ? 'ambiguous_barcode' : 'unknown_barcode'));
  }

  if (title === null) return createRejectedRow('missing_title');
  const format = row.formats[0] ?? fallbackFormat;
  if (!format) return createRejectedRow('missing_format');
  const includedFormats = row.formats.length > 0 ? row.formats : [format];

  const { includedTitles, candidates, reasonCode } = linkTitles(row, catalog);
  const [link] = includedTitles;
  if (link && row.ean === null && exported.editionId === null && !exported.isManual) {
    const edition = findTitleEdition(row, link, includedFormats, catalog);
    if (edition) return createMatchedRow(edition, 'title');
  }
  if (reasonCode) reasons.push(createRowReason(reasonCode));

  const inferredLink = exported.isManual ? undefined : link;
  return createImportRow({
    line,
    title,
    outcome: 'manual',
    reasons,
    item,
    manualEdition: {
      exportedId: exported.isManual ? exported.editionId : null,
      title: getManualTitle(title, row),
      editionName: row.editionName,
      publisher: row.publisher,
      region: row.region,
      ean: row.ean,
      format,
      includedFormats,
      year: row.reference.year ?? inferredLink?.year ?? null,
      mediaType: inferredLink?.mediaType ?? (row.isSeries ? 'tv' : 'movie'),
      includedTitles,
    },
    candidateTitleIds: [...new Set(candidates.map(({ id }) => id))].slice(0, MAX_CANDIDATE_COUNT),
    seasonNumbers: row.seasonNumbers,
  });
}
