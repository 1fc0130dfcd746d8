import { parse, type Options } from 'csv-parse/sync';
import { normalizeText } from '../domain/text.js';
import { CsvFileError } from './csv-errors.js';

export interface CsvLayout<Column extends string> {
  /** The header names of each column, preferred first. Case, accents and punctuation are ignored. */
  aliases: Record<Column, readonly string[]>;
  /** The header must have at least one column of each group. */
  requiredColumnGroups: readonly (readonly Column[])[];
}

export interface CsvHeader<Column extends string> {
  delimiter: string;
  /** The number of records above the header, such as a title or an export date. */
  recordIndex: number;
  names: string[];
  columnIndexes: Map<Column, number>;
}

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_RECORD_COUNT = 30;

export const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function mapColumns<Column extends string>(
  names: string[],
  aliases: Record<Column, readonly string[]>,
): Map<Column, number> {
  const normalizedNames = names.map(normalizeText);
  const columnIndexes = new Map<Column, number>();
  for (const column of Object.keys(aliases) as Column[]) {
    const index = aliases[column]
      .map((alias) => normalizedNames.indexOf(normalizeText(alias)))
      .find((aliasIndex) => aliasIndex >= 0);
    if (index !== undefined) columnIndexes.set(column, index);
  }
  return columnIndexes;
}

/**
 * Returns the record and delimiter that give the most known column names. Counting delimiters
 * instead would be misled by a title row and by decimal commas.
 */
export function findHeader<Column extends string>(
  text: string,
  layout: CsvLayout<Column>,
): CsvHeader<Column> {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(text, {
      ...PARSER_OPTIONS,
      delimiter,
      to: MAX_HEADER_RECORD_COUNT,
      skip_records_with_error: true,
    }).map((names, recordIndex) => ({
      delimiter,
      recordIndex,
      names,
      columnIndexes: mapColumns(names, layout.aliases),
    })),
  );
  const [header] = candidates.sort((a, b) => b.columnIndexes.size - a.columnIndexes.size);
  if (!header) throw new CsvFileError('not_csv', 'the file is empty');

  const missingColumns = layout.requiredColumnGroups
    .filter((group) => !group.some((column) => header.columnIndexes.has(column)))
    .map((group) => group.join(' or '));
  if (missingColumns.length > 0) {
    throw new CsvFileError(
      'missing_columns',
      `the header lacks required columns: ${missingColumns.join(', ')}`,
    );
  }
  return header;
}
