// The collection export: the app writes it, and the server's import reads it back.

export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

export type ExportLanguage = 'fr' | 'en';
type Label = Record<ExportLanguage, string>;

export interface ExportedTitleLink {
  titleId: string;
  seasonNumbers: readonly number[];
}

/** One collection item with its edition. */
export interface ExportRow {
  editionId: string;
  source: 'catalog' | 'manual';
  title: string;
  editionName: string | null;
  publisher: string | null;
  region: string | null;
  includedFormats: readonly (keyof typeof FORMAT_LABELS)[];
  ean: string | null;
  year: number | null;
  mediaType: keyof typeof MEDIA_TYPE_LABELS;
  includedTitles: readonly ExportedTitleLink[];
  quantity: number;
  condition: keyof typeof CONDITION_LABELS;
  purchasePriceCents: number | null;
  /** `YYYY-MM-DD`. */
  purchaseDate: string | null;
  notes: string;
  favorite: boolean;
  watched: boolean;
  /** As `Date.prototype.toISOString` writes it. */
  addedAt: string;
}

interface ExportColumn {
  header: Label;
  formatValue(row: ExportRow, language: ExportLanguage): string;
}

const FORMAT_LABELS = { dvd: 'DVD', bluray: 'Blu-ray', uhd4k: '4K UHD' };
const MEDIA_TYPE_LABELS = { movie: { fr: 'Film', en: 'Movie' }, tv: { fr: 'Série', en: 'Series' } };
const CONDITION_LABELS = {
  new: { fr: 'Neuf', en: 'New' },
  good: { fr: 'Bon', en: 'Good' },
  worn: { fr: 'Usé', en: 'Worn' },
  damaged: { fr: 'Abîmé', en: 'Damaged' },
};
const BOOLEAN_LABELS = { true: { fr: 'Oui', en: 'Yes' }, false: { fr: 'Non', en: 'No' } };
export const SOURCE_LABELS = {
  catalog: { fr: 'Catalogue', en: 'Catalog' },
  manual: { fr: 'Saisie manuelle', en: 'Manual entry' },
};

const BYTE_ORDER_MARK = '\uFEFF';
/** Matches a formula after any number of escapes, so that escaping is reversible. */
const FORMULA_START = /^'*(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Prefixes text that a spreadsheet could run as a formula with an apostrophe. */
export function escapeCell(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Reverses `escapeCell`. Other apostrophes stay, as in the title "'71". */
export function unescapeCell(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** With hyphens, a spreadsheet keeps the code as text instead of showing 3,45938E+12. */
function formatBarcode(ean: string): string {
  return [ean.slice(0, 1), ean.slice(1, 7), ean.slice(7)].join('-');
}

function formatTitleLink({ titleId, seasonNumbers }: ExportedTitleLink): string {
  return seasonNumbers.length > 0 ? `${titleId}:${seasonNumbers.join('+')}` : titleId;
}

function formatPrice(cents: number, language: ExportLanguage): string {
  const amount = (cents / 100).toFixed(2);
  return language === 'fr' ? amount.replace('.', ',') : amount;
}

export const EXPORT_COLUMNS = {
  title: { header: { fr: 'Titre', en: 'Title' }, formatValue: (row) => row.title },
  editionName: {
    header: { fr: 'Édition', en: 'Edition' },
    formatValue: (row) => row.editionName ?? '',
  },
  format: {
    header: { fr: 'Support', en: 'Format' },
    formatValue: (row) => row.includedFormats.map((format) => FORMAT_LABELS[format]).join(' + '),
  },
  barcode: {
    header: { fr: 'Code-barres', en: 'Barcode' },
    formatValue: (row) => (row.ean === null ? '' : formatBarcode(row.ean)),
  },
  year: { header: { fr: 'Année', en: 'Year' }, formatValue: (row) => String(row.year ?? '') },
  mediaType: {
    header: { fr: 'Type', en: 'Type' },
    formatValue: (row, language) => MEDIA_TYPE_LABELS[row.mediaType][language],
  },
  publisher: {
    header: { fr: 'Éditeur', en: 'Publisher' },
    formatValue: (row) => row.publisher ?? '',
  },
  region: { header: { fr: 'Zone', en: 'Region' }, formatValue: (row) => row.region ?? '' },
  quantity: {
    header: { fr: 'Quantité', en: 'Quantity' },
    formatValue: (row) => String(row.quantity),
  },
  condition: {
    header: { fr: 'État', en: 'Condition' },
    formatValue: (row, language) => CONDITION_LABELS[row.condition][language],
  },
  purchasePrice: {
    header: { fr: 'Prix d’achat', en: 'Purchase price' },
    formatValue: ({ purchasePriceCents }, language) =>
      purchasePriceCents === null ? '' : formatPrice(purchasePriceCents, language),
  },
  purchaseDate: {
    header: { fr: 'Date d’achat', en: 'Purchase date' },
    formatValue: (row) => row.purchaseDate ?? '',
  },
  favorite: {
    header: { fr: 'Favori', en: 'Favorite' },
    formatValue: (row, language) => BOOLEAN_LABELS[`${row.favorite}`][language],
  },
  watched: {
    header: { fr: 'Vu', en: 'Watched' },
    formatValue: (row, language) => BOOLEAN_LABELS[`${row.watched}`][language],
  },
  notes: { header: { fr: 'Notes', en: 'Notes' }, formatValue: (row) => row.notes },
  addedAt: { header: { fr: 'Date d’ajout', en: 'Date added' }, formatValue: (row) => row.addedAt },
  source: {
    header: { fr: 'Fiche Cinérayon', en: 'Cinérayon source' },
    formatValue: (row, language) => SOURCE_LABELS[row.source][language],
  },
  editionId: {
    header: { fr: 'Identifiant Cinérayon', en: 'Cinérayon id' },
    formatValue: (row) => row.editionId,
  },
  titleLinks: {
    header: { fr: 'Titres liés Cinérayon', en: 'Cinérayon linked titles' },
    formatValue: (row) => row.includedTitles.map(formatTitleLink).join('|'),
  },
} satisfies Record<string, ExportColumn>;

function formatLine(cells: string[]): string {
  const quotedCells = cells
    .map(escapeCell)
    .map((cell) => (/[";\r\n\t]|^\s|\s$/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell));
  return `${quotedCells.join(';')}\r\n`;
}

/** Returns the text of the export, to be saved as UTF-8, in the form that a French Excel opens. */
export function formatCollectionCsv(rows: readonly ExportRow[], language: ExportLanguage): string {
  const columns: ExportColumn[] = Object.values(EXPORT_COLUMNS);
  const header = formatLine(columns.map((column) => column.header[language]));
  const lines = rows.map((row) =>
    formatLine(columns.map((column) => column.formatValue(row, language))),
  );
  return BYTE_ORDER_MARK + header + lines.join('');
}
