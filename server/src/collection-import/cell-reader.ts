import { CellError } from '../csv/csv-errors.js';
import type { CsvHeader } from '../csv/csv-header.js';
import { getCell } from '../csv/csv-reader.js';
import { unescapeCell } from '../domain/collection-csv.js';
import type { ImportReason } from './collection-import.dto.js';
import type { CollectionColumn } from './collection-layout.js';

const MAX_REPORTED_VALUE_LENGTH = 80;
/** Above the limit of every field. It bounds the time that one cell takes to parse. */
const MAX_CELL_LENGTH = 20_000;

/** Cuts `text` to `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const start = text.slice(0, maxLength);
  return start.isWellFormed() ? start : start.slice(0, -1).toWellFormed();
}

function getReasonCode(column: CollectionColumn, error: CellError): ImportReason['code'] {
  if (error.code === 'ambiguous_date') return 'ambiguous_date';
  if (error.code === 'scientific_notation') return 'barcode_scientific_notation';
  return column === 'barcode' || column === 'upc' ? 'invalid_barcode' : 'invalid_value';
}

/** Reads the cells of one row. An unreadable cell adds a reason, and does not cost the row. */
export class CellReader {
  readonly reasons: ImportReason[] = [];
  private readonly cells: string[];

  constructor(
    private readonly header: CsvHeader<CollectionColumn>,
    cells: string[],
  ) {
    const subtitlesIndex = header.columnIndexes.get('subtitles');
    const lacksSubtitles = subtitlesIndex !== undefined && cells.length === header.names.length - 1;
    this.cells = lacksSubtitles ? cells.toSpliced(subtitlesIndex, 0, '') : cells;
  }

  /** Returns the cell with its spaces. PostgreSQL cannot store U+0000, so it is dropped. */
  getText(column: CollectionColumn): string {
    const text = getCell(this.header, this.cells, column).slice(0, MAX_CELL_LENGTH);
    return unescapeCell(text).replaceAll('\0', '');
  }

  read<Value>(column: CollectionColumn, parse: (text: string) => Value): Value | null {
    const text = this.getText(column).trim();
    if (text === '') return null;
    try {
      return parse(text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.reasons.push(this.createReason(getReasonCode(column, error), column));
      return null;
    }
  }

  /** Returns `text`, cut to `maxLength` with a reason if it is longer. */
  limitLength(column: CollectionColumn, text: string, maxLength: number): string {
    if (text.length > maxLength) this.reasons.push(this.createReason('text_truncated', column));
    return truncateText(text, maxLength);
  }

  createReason(code: ImportReason['code'], column: CollectionColumn): ImportReason {
    return {
      code,
      column: getCell(this.header, this.header.names, column).trim(),
      value: truncateText(this.getText(column).trim(), MAX_REPORTED_VALUE_LENGTH),
    };
  }
}
