import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { CsvError, Parser } from 'csv-parse';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { CsvFileError } from './csv-errors.js';
import { findHeader, PARSER_OPTIONS, type CsvHeader, type CsvLayout } from './csv-header.js';

export interface CsvSource {
  /** The start of the file, from which the encoding and the header are read. */
  sample: Buffer;
  createStream(): Readable;
}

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

const SAMPLE_BYTES = 2 * 1024 * 1024;
const HEADER_SAMPLE_BYTES = 64 * 1024;
const CHUNK_BYTES = 64 * 1024;
const MAX_RECORD_BYTES = 1024 * 1024;
const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'cp1252'];
const LINE_BREAK = /\r\n|\r|\n/g;

export async function createFileSource(path: string): Promise<CsvSource> {
  const sample = await buffer(createReadStream(path, { end: SAMPLE_BYTES - 1 }));
  return { sample, createStream: () => createReadStream(path) };
}

export function createBufferSource(bytes: Buffer): CsvSource {
  // Small chunks let a consumer stop at its row limit before the rest is parsed.
  function* splitChunks(): Generator<Buffer> {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      yield bytes.subarray(start, start + CHUNK_BYTES);
    }
  }
  return {
    sample: bytes.subarray(0, SAMPLE_BYTES),
    createStream: () => Readable.from(splitChunks()),
  };
}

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
  pipeline(source.createStream(), iconv.decodeStream(encoding), parser, () => {});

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
export function openCsv<Column extends string>(
  source: CsvSource,
  layout: CsvLayout<Column>,
): CsvFile<Column> {
  const { encoding, mimeType } = chardet.detect(source.sample, {
    includeEncodings: ENCODINGS,
    maxBytes: SAMPLE_BYTES,
  });
  if (encoding === null) {
    throw new CsvFileError('not_csv', `the file must be CSV text, received ${mimeType}`);
  }
  const headerText = iconv.decode(source.sample.subarray(0, HEADER_SAMPLE_BYTES), encoding);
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
