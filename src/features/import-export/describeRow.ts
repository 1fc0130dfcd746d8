import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/types';
import { describeItem } from '../ownership/describeOwnership';
import { isAdded, type PlannedRow } from './planRows';

export interface RowNote {
  text: string;
  isWarning: boolean;
}

function describeReason(t: TFunction, { code, column, value }: Schemas['ImportReason']): string {
  return t(`importFile.reasons.${code}`, { column, value });
}

function describeOverlap(t: TFunction, { match, repeatedLine }: PlannedRow): string[] {
  if (match) {
    const text = t(`importFile.matches.${match.kind}`, { item: describeItem(t, match.item) });
    return match.item.isHidden ? [text, t('importFile.matches.hidden')] : [text];
  }
  return repeatedLine === null ? [] : [t('importFile.repeats', { line: repeatedLine })];
}

function describeAddition(t: TFunction, { source, edition, candidates }: PlannedRow): RowNote[] {
  const linkedTitles = edition?.includedTitles ?? [];
  const isChosen = candidates.length > 0 && linkedTitles.length > 0;
  const notes = source.reasons
    .filter(({ code }) => !isChosen || (code !== 'ambiguous_title' && code !== 'year_mismatch'))
    .map((reason) => ({
      text: describeReason(t, reason),
      isWarning: reason.code !== 'unknown_title' && reason.code !== 'unknown_barcode',
    }));

  if (source.matchedBy !== null) {
    return [{ text: t(`importFile.matchedBy.${source.matchedBy}`), isWarning: false }, ...notes];
  }
  if (linkedTitles.length > 0) {
    const titles = linkedTitles.map(({ title, year }) => (year ? `${title} (${year})` : title));
    const text = t('importFile.linkedTo', { titles: titles.join(', ') });
    return [{ text, isWarning: false }, ...notes];
  }
  return notes.length > 0 ? notes : [{ text: t('importFile.unlinked'), isWarning: false }];
}

/** Returns at least one note, which says why the row is in its group. */
export function describeRow(t: TFunction, row: PlannedRow): RowNote[] {
  const overlapNotes = describeOverlap(t, row).map((text) => ({ text, isWarning: row.isOptional }));
  if (isAdded(row)) return [...describeAddition(t, row), ...overlapNotes];
  if (overlapNotes.length > 0) return overlapNotes;
  return row.source.reasons.map((reason) => ({
    text: describeReason(t, reason),
    isWarning: false,
  }));
}
