import type { IncludedTitle } from '../catalog/catalog.dto.js';
import { sortSeasonNumbers } from '../csv/parse-values.js';
import { MAX_INCLUDED_TITLE_COUNT } from '../domain/limits.js';
import { normalizeText } from '../domain/text.js';
import type { ImportRow } from './collection-import.dto.js';
import { createImportRow, createRowReason } from './import-row.js';

function getEditionKey({ editionId, manualEdition }: ImportRow): string | null {
  if (!manualEdition) return editionId;
  const { exportedId, ean, title, year, includedFormats, editionName, mediaType } = manualEdition;
  const names = [title, editionName ?? ''].map((name) => normalizeText(name) || name);
  return exportedId ?? ean ?? JSON.stringify([names, year, includedFormats, mediaType]);
}

function mergeLinks(links: IncludedTitle[], otherLinks: IncludedTitle[]): IncludedTitle[] {
  const linksByTitleId = new Map(links.map((link) => [link.titleId, link]));
  for (const link of otherLinks) {
    const knownSeasons = linksByTitleId.get(link.titleId)?.seasonNumbers ?? [];
    const seasonNumbers = sortSeasonNumbers([...knownSeasons, ...link.seasonNumbers]);
    linksByTitleId.set(link.titleId, { ...link, seasonNumbers });
  }
  return [...linksByTitleId.values()].slice(0, MAX_INCLUDED_TITLE_COUNT);
}

/** Turns each row whose edition an earlier row already adds into a duplicate of that row. */
export function markDuplicates(rows: ImportRow[]): ImportRow[] {
  const firstRows = new Map<string, ImportRow>();
  return rows.map((row) => {
    const key = getEditionKey(row);
    if (key === null) return row;
    const firstRow = firstRows.get(key);
    if (!firstRow) {
      firstRows.set(key, row);
      return row;
    }
    // Some apps list a box set as one row per film, all with its barcode.
    if (firstRow.manualEdition && row.manualEdition) {
      const { manualEdition } = firstRow;
      manualEdition.includedTitles = mergeLinks(
        manualEdition.includedTitles,
        row.manualEdition.includedTitles,
      );
    }
    return createImportRow({
      line: row.line,
      title: row.title,
      outcome: 'duplicate',
      reasons: [createRowReason('repeated_row')],
      duplicateOfLine: firstRow.line,
    });
  });
}
