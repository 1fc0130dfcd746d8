import { CsvFileError } from '../csv/csv-errors.js';
import type { CsvHeader } from '../csv/csv-header.js';
import { type CsvRecord, getCell, hasExtraCells, openCsv } from '../csv/csv-reader.js';
import { createBufferSource } from '../csv/csv-source.js';
import { type DateOrder, detectDateOrder } from '../csv/parse-date.js';
import { MAX_IMPORT_ROW_COUNT } from '../domain/collection-csv.js';
import { MAX_TITLE_LENGTH } from '../domain/limits.js';
import { CellReader, truncateText } from './cell-reader.js';
import type { ImportRow } from './collection-import.dto.js';
import { COLLECTION_LAYOUT, type CollectionColumn } from './collection-layout.js';
import { findSkipReason } from './find-skip-reason.js';
import { createImportRow, createRowReason } from './import-row.js';
import { parseCollectionRow, type ParsedRow } from './parse-collection-row.js';
import type { TimeSlicer } from './time-slicer.js';

export interface CollectionFile {
  hasBarcodeColumn: boolean;
  hasFormatColumn: boolean;
  parsedRows: ParsedRow[];
  /** The rows that are skipped or rejected whatever the catalog holds. */
  excludedRows: ImportRow[];
}

const DATE_COLUMNS = ['purchaseDate', 'addedAt', 'releaseDate'] as const;

/** Returns the order that the file's dates prove, or null if they prove none or both. */
function inferDateOrder(
  header: CsvHeader<CollectionColumn>,
  records: CsvRecord[],
): DateOrder | null {
  const orders = new Set(
    records.flatMap(({ cells }) =>
      DATE_COLUMNS.flatMap(
        (column) => detectDateOrder(getCell(header, cells, column).trim()) ?? [],
      ),
    ),
  );
  const [order = null] = orders;
  return orders.size === 1 ? order : null;
}

async function collectRecords(source: AsyncIterable<CsvRecord>): Promise<CsvRecord[]> {
  const records: CsvRecord[] = [];
  for await (const record of source) {
    if (records.push(record) > MAX_IMPORT_ROW_COUNT) {
      const message = `the file must have at most ${MAX_IMPORT_ROW_COUNT} rows`;
      throw new CsvFileError('too_many_rows', message);
    }
  }
  return records;
}

export async function readCollectionFile(
  bytes: Buffer,
  statedDateOrder: DateOrder | undefined,
  slicer: TimeSlicer,
): Promise<CollectionFile> {
  const readChunks = createBufferSource(bytes);
  const { header, records: recordStream } = await openCsv(
    () => slicer.iterate(readChunks()),
    COLLECTION_LAYOUT,
  );
  const records = await collectRecords(recordStream);
  const dateOrder = statedDateOrder ?? inferDateOrder(header, records);

  const parsedRows: ParsedRow[] = [];
  const excludedRows: ImportRow[] = [];
  for await (const record of slicer.iterate(records)) {
    const { line } = record;
    const cells = new CellReader(header, record.cells);
    const title = truncateText(cells.getText('title').trim(), MAX_TITLE_LENGTH) || null;
    const skipReason = findSkipReason(cells);
    if (hasExtraCells(header, record.cells)) {
      const reasons = [createRowReason('extra_cells')];
      excludedRows.push(createImportRow({ line, title, outcome: 'rejected', reasons }));
    } else if (skipReason) {
      const reasons = [skipReason];
      excludedRows.push(createImportRow({ line, title, outcome: 'skipped', reasons }));
    } else {
      parsedRows.push(parseCollectionRow(line, cells, dateOrder));
    }
  }

  const hasColumn = (column: CollectionColumn): boolean => header.columnIndexes.has(column);
  return {
    hasBarcodeColumn: hasColumn('barcode') || hasColumn('upc'),
    hasFormatColumn: hasColumn('format') || hasColumn('blurayDiscCount'),
    parsedRows,
    excludedRows,
  };
}
