import type pg from 'pg';
import { CellError } from '../csv/csv-errors.js';
import type { CsvLayout } from '../csv/csv-header.js';
import { hasExtraCells, openCsv } from '../csv/csv-reader.js';
import type { CsvSource } from '../csv/csv-source.js';
import type { DateOrder } from '../csv/parse-date.js';
import { changeCatalog } from './catalog-transaction.js';
import { DateReader, RowReader } from './row-reader.js';

export interface ImportListener {
  onProgress(message: string): void;
  onRejectedRow(line: number, cause: string): void;
  /** The row was imported, and needs a look. */
  onWarning(line: number, message: string): void;
}

export interface ImportOptions {
  isDryRun: boolean;
  dateOrder?: DateOrder;
  listener: ImportListener;
}

export interface ImportCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
}

export interface ImportSummary extends ImportCounts {
  rowCount: number;
  rejectedRowCount: number;
  warningCount: number;
}

export interface ImportContext<Column extends string> extends ImportListener {
  client: pg.ClientBase;
  /** Streams the file through `parseRow`, and rejects each row for which it throws a `CellError`. */
  readRows<Row>(parseRow: (row: RowReader<Column>) => Row): AsyncIterable<Row>;
}

export interface ImportJob<Column extends string> {
  layout: CsvLayout<Column>;
  load(context: ImportContext<Column>): Promise<ImportCounts>;
}

const PROGRESS_ROW_COUNT = 50_000;

export async function runImportJob<Column extends string>(
  pool: pg.Pool,
  job: ImportJob<Column>,
  source: CsvSource,
  { isDryRun, dateOrder, listener }: ImportOptions,
): Promise<ImportSummary> {
  const { header, records } = await openCsv(source, job.layout);
  const readIndexes = new Set(header.columnIndexes.values());
  const ignoredNames = header.names.filter((name, index) => name !== '' && !readIndexes.has(index));
  if (ignoredNames.length > 0) listener.onProgress(`ignoring columns: ${ignoredNames.join(', ')}`);
  const totals = { rowCount: 0, rejectedRowCount: 0, warningCount: 0 };

  function onRejectedRow(line: number, cause: string): void {
    totals.rejectedRowCount += 1;
    listener.onRejectedRow(line, cause);
  }

  function onWarning(line: number, message: string): void {
    totals.warningCount += 1;
    listener.onWarning(line, message);
  }

  async function* readRows<Row>(parseRow: (row: RowReader<Column>) => Row): AsyncGenerator<Row> {
    const dates = new DateReader(dateOrder);
    for await (const { line, cells } of records) {
      totals.rowCount += 1;
      if (totals.rowCount % PROGRESS_ROW_COUNT === 0) {
        listener.onProgress(`read ${totals.rowCount} rows`);
      }
      if (hasExtraCells(header, cells)) {
        const counts = `${cells.length} fields and the header has ${header.names.length}`;
        onRejectedRow(line, `the row has ${counts}: quote values that contain the separator`);
        continue;
      }
      try {
        yield parseRow(new RowReader(header, cells, line, dates));
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        onRejectedRow(line, error.message);
      }
    }
    dates.verifyOrder();
  }

  const counts = await changeCatalog(pool, { isDryRun }, (client) =>
    job.load({ client, readRows, onRejectedRow, onWarning, onProgress: listener.onProgress }),
  );
  return { ...totals, ...counts };
}
