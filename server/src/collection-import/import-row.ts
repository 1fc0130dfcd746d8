import type { ImportReason, ImportRow } from './collection-import.dto.js';

type RequiredFields = 'line' | 'title' | 'outcome' | 'reasons';

export function createImportRow(
  fields: Pick<ImportRow, RequiredFields> & Partial<ImportRow>,
): ImportRow {
  return {
    item: null,
    editionId: null,
    matchedBy: null,
    manualEdition: null,
    duplicateOfLine: null,
    candidateTitleIds: [],
    seasonNumbers: [],
    ...fields,
  };
}

/** Returns a reason that concerns the whole row and not one cell. */
export function createRowReason(code: ImportReason['code']): ImportReason {
  return { code, column: null, value: null };
}
