export type CsvFileErrorCode = 'not_csv' | 'missing_columns' | 'too_many_rows';

/** The file as a whole cannot be read. */
export class CsvFileError extends Error {
  constructor(
    readonly code: CsvFileErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export type CellErrorCode =
  'invalid_value' | 'missing_value' | 'scientific_notation' | 'ambiguous_date';

/** One cell cannot be read. `message` completes a sentence that starts with the column's name. */
export class CellError extends Error {
  constructor(
    readonly code: CellErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const MAX_QUOTED_LENGTH = 80;

export function createInvalidValueError(expected: string, text: string): CellError {
  const received = JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
  return new CellError('invalid_value', `must be ${expected}, received ${received}`);
}
