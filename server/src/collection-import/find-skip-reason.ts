import { isFooterLabel } from '../csv/parse-case-title.js';
import { findFormats } from '../csv/parse-labels.js';
import { normalizeText } from '../domain/text.js';
import type { CellReader } from './cell-reader.js';
import type { ImportReason } from './collection-import.dto.js';
import type { CollectionColumn } from './collection-layout.js';

// These patterns apply to normalized text.
const NON_VIDEO_TYPE =
  /^((e ?)?book|livre|(video ?|board ?)?game|jeux?|music|musique|cd|vinyle?)s?\b/;
const OWNED_STATUS = /^((in |my )?collection|for sale|owned|a vendre)$/;
const NOT_OWNED_STATUS = /\b(wish ?list|souhaits?|envies?|a acheter|vendu|sold|on order)\b/;
const OTHER_FORMAT = /\b(vhs|laser ?disc|hd ?dvd|digital|numerique|s?vcd|umd|cd|vod|betamax)\b/;

/** Returns why the row is not a disc that the collector owns, or null if it is one. */
export function findSkipReason(cells: CellReader): ImportReason | null {
  const getWords = (column: CollectionColumn): string => normalizeText(cells.getText(column));
  for (const column of ['itemType', 'mediaType', 'format'] as const) {
    const isNonVideo = NON_VIDEO_TYPE.test(getWords(column));
    if (isNonVideo && findFormats(cells.getText(column)).length === 0) {
      return cells.createReason('not_a_video', column);
    }
  }
  if (getWords('collectionStatus') !== '' && !OWNED_STATUS.test(getWords('collectionStatus'))) {
    return cells.createReason('not_owned', 'collectionStatus');
  }
  if (NOT_OWNED_STATUS.test(getWords('status'))) return cells.createReason('not_owned', 'status');
  if (OTHER_FORMAT.test(getWords('format')) && findFormats(cells.getText('format')).length === 0) {
    return cells.createReason('unsupported_format', 'format');
  }
  const hasDiscFields = (['format', 'barcode', 'upc'] as const).some((column) => getWords(column));
  if (!hasDiscFields && isFooterLabel(cells.getText('title').trim())) {
    return cells.createReason('not_a_video', 'title');
  }
  return null;
}
