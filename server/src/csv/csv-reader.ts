import { pipeline, Readable } from 'node:stream';
import { CsvError, Parser } from 'csv-parse';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { CsvFileError } from './csv-errors.js';
import { findHeader, PARSER_OPTIONS, type CsvHeader, type CsvLayout } from './csv-header.js';
import { type CsvSource, HEADER_SAMPLE_BYTES, readSample } from './csv-source.js';

export interface CsvRecord {
  /** The line on which the record starts, counted from 1. */
  line: number;
  cells: string[];
}

export interface CsvFile<Column extends string> {
  header: CsvHeader<Column>;
  /** The records below the header, without the empty ones. */
  records: AsyncIterable<CsvRecord>;
}

const MAX_RECORD_BYTES = 1024 * 1024;
const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'cp1252'];
const LINE_BREAK = /\r\n|\r|\n/g;

function countLines(cells: string[]): number {
  return 1 + (cells.join(' ').match(LINE_BREAK)?.length ?? 0);
}

async function* readRecords(
  source: CsvSource,
  encoding: string,
  header: CsvHeader<string>,
): AsyncGenerator<CsvRecord> {
  const parser = new Parser({
    ...PARSER_OPTIONS,
    delimiter: header.delimiter,
    max_record_size: MAX_RECORD_BYTES,
  });
  // The callback is empty because a failure also destroys the parser, which throws in the loop.
  pipeline(Readable.from(source()), iconv.decodeStream(encoding), parser, () => {});

  let line = 1;
  let recordIndex = 0;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      if (recordIndex > header.recordIndex && cells.some((cell) => cell.trim() !== '')) {
        yield { line, cells };
      }
      line += countLines(cells);
      recordIndex += 1;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CsvFileError('not_csv', `the file is not valid CSV: ${error.message}`);
  }
}

/** Opens a CSV file as spreadsheets save it. Throws `CsvFileError`, also while it is iterated. */
export async function openCsv<Column extends string>(
  source: CsvSource,
  layout: CsvLayout<Column>,
): Promise<CsvFile<Column>> {
  const sample = await readSample(source);
  const { encoding, mimeType } = chardet.detect(sample, {
    includeEncodings: ENCODINGS,
    maxBytes: Math.max(sample.length, 1),
  });
  if (encoding === null) {
    throw new CsvFileError('not_csv', `the file must be CSV text, received ${mimeType}`);
  }
  const headerText = iconv.decode(sample.subarray(0, HEADER_SAMPLE_BYTES), encoding);
  const header = findHeader(headerText, layout);
  return { header, records: readRecords(source, encoding, header) };
}

/** Returns the text of `column`, or '' when the file or the record lacks it. */
export function getCell<Column extends string>(
  header: CsvHeader<Column>,
  cells: string[],
  column: Column,
): string {
  const index = header.columnIndexes.get(column);
  return index === undefined ? '' : (cells[index] ?? '');
}

/** An unquoted delimiter shifts the cells after it, so none of such a record can be trusted. */
export function hasExtraCells(header: CsvHeader<string>, cells: string[]): boolean {
  return cells.slice(header.names.length).some((cell) => cell.trim() !== '');
}
