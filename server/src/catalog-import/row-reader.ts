import { CellError } from '../csv/csv-errors.js';
import type { CsvHeader } from '../csv/csv-header.js';
import { getCell } from '../csv/csv-reader.js';
import { type DateOrder, detectDateOrder, isAmbiguousDate, parseDate } from '../csv/parse-date.js';

/** Reads the dates of one file: day first, unless `order` says otherwise. */
export class DateReader {
  private readonly provenOrders = new Set<DateOrder>();
  private hasAssumedOrder = false;

  constructor(private readonly order: DateOrder | undefined) {}

  readonly parse = (text: string): string => {
    if (this.order) return parseDate(text, this.order);
    const provenOrder = detectDateOrder(text);
    if (provenOrder) this.provenOrders.add(provenOrder);
    this.hasAssumedOrder ||= isAmbiguousDate(text);
    return parseDate(text, 'day_first');
  };

  /** Throws if dates were read day first from a file that has only proved month first. */
  verifyOrder(): void {
    const isMonthFirst = this.provenOrders.has('month_first') && this.provenOrders.size === 1;
    if (isMonthFirst && this.hasAssumedOrder) {
      throw new Error('the dates look month-first: pass --date-order month_first or day_first');
    }
  }
}

/** Parses the cells of one record, and names the column in each `CellError`. */
export class RowReader<Column extends string> {
  constructor(
    private readonly header: CsvHeader<Column>,
    private readonly cells: string[],
    readonly line: number,
    readonly dates: DateReader,
  ) {}

  readOptional<Value>(column: Column, parse: (text: string) => Value): Value | null {
    const text = getCell(this.header, this.cells, column).trim();
    if (text === '') return null;
    try {
      return parse(text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      throw new CellError(error.code, `${column} ${error.message}`);
    }
  }

  readRequired<Value>(column: Column, parse: (text: string) => Value): Value {
    const value = this.readOptional(column, parse);
    if (!value && value !== 0) throw new CellError('missing_value', `${column} is required`);
    return value;
  }
}
