import type { Edition, Schemas, Title } from '../../src/api/types';
import { buildIncludedTitle } from './factories';

type ImportRow = Schemas['ImportRow'];
type RowSeed = Partial<ImportRow> & { edition?: Edition; candidates?: Title[]; titles?: Title[] };

const DEFAULT_ITEM: Schemas['ImportedItem'] = {
  quantity: 1,
  condition: 'good',
  purchasePriceCents: null,
  purchaseDate: null,
  notes: '',
  favorite: false,
  watched: false,
  addedAt: null,
};

export function buildMatchedRow(
  edition: Edition,
  matchedBy: ImportRow['matchedBy'] = 'barcode',
): RowSeed {
  const { id: editionId, title } = edition;
  return { outcome: 'matched', title, item: DEFAULT_ITEM, editionId, matchedBy, edition };
}

/** A Blu-ray with no barcode, linked to `titles` or offering `candidates`. */
export function buildManualRow(
  title: string,
  options: Partial<Schemas['ImportedEdition']> & { titles?: Title[]; candidates?: Title[] } = {},
): RowSeed {
  const { titles = [], candidates = [], format = 'bluray', ...fields } = options;
  return {
    outcome: 'manual',
    title,
    item: DEFAULT_ITEM,
    titles,
    candidates,
    reasons: candidates.length > 0 ? [{ code: 'ambiguous_title', column: null, value: null }] : [],
    manualEdition: {
      exportedId: null,
      title,
      editionName: null,
      publisher: null,
      region: null,
      ean: null,
      format,
      includedFormats: [format],
      year: titles[0]?.year ?? null,
      mediaType: titles[0]?.mediaType ?? 'movie',
      includedTitles: titles.map((linkedTitle) => buildIncludedTitle(linkedTitle)),
      ...fields,
    },
  };
}

export function buildExcludedRow(
  outcome: 'skipped' | 'rejected',
  reason: Partial<Schemas['ImportReason']> & Pick<Schemas['ImportReason'], 'code'>,
): RowSeed {
  return { outcome, title: 'Alien', reasons: [{ column: null, value: null, ...reason }] };
}

/** Returns the server's reply for a file whose rows start at line 2. */
export function buildPreview(
  seeds: RowSeed[],
  overrides: Partial<Schemas['ImportPreview']> = {},
): Schemas['ImportPreview'] {
  return {
    hasBarcodeColumn: true,
    hasFormatColumn: true,
    ambiguousDate: null,
    editions: seeds.flatMap((seed) => seed.edition ?? []),
    titles: seeds
      .flatMap(({ titles = [], candidates = [] }) => [...titles, ...candidates])
      .map(({ id, title, originalTitle, year, mediaType, posterUrl }) => {
        return { id, title, originalTitle, year, mediaType, posterUrl };
      }),
    rows: seeds.map(({ edition: _edition, titles: _titles, candidates = [], ...row }, index) => ({
      line: index + 2,
      title: null,
      outcome: 'rejected',
      reasons: [],
      item: null,
      editionId: null,
      matchedBy: null,
      manualEdition: null,
      duplicateOfLine: null,
      candidateTitleIds: candidates.map((title) => title.id),
      seasonNumbers: [],
      ...row,
    })),
    ...overrides,
  };
}
