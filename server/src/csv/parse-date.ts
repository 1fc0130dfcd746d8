import { MAX_YEAR, MIN_YEAR } from '../domain/limits.js';
import { normalizeText } from '../domain/text.js';
import { CellError, createInvalidValueError } from './csv-errors.js';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?:[T ]\d{1,2}:\d\d.*)?$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d\d)(?:,? \d{1,2}:\d\d.*)?$/;
const DAY_THEN_MONTH_NAME = /^(?<day>\d{1,2})(?:er)? (?<month>[a-z]{3,}) (?<year>\d{4}|\d\d)\b/;
const MONTH_NAME_THEN_DAY = /^(?<month>[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{4})\b/;
const MONTH_COUNT = 12;
/** Two-digit years from this one on are in the 1900s. */
const CENTURY_PIVOT_YEAR = 70;

const MONTH_NAMES = Array.from({ length: MONTH_COUNT }, (_, monthIndex) =>
  ['fr', 'en'].map((locale) =>
    normalizeText(new Date(2000, monthIndex).toLocaleString(locale, { month: 'long' })),
  ),
);

/** Returns the number of the one month that starts with `prefix`, else 0. */
function findMonthNumber(prefix: string): number {
  const matches = MONTH_NAMES.filter((names) => names.some((name) => name.startsWith(prefix)));
  return matches.length === 1 ? MONTH_NAMES.findIndex((names) => names === matches[0]) + 1 : 0;
}

/** Returns `YYYY-MM-DD`, or null when the calendar has no such day. */
function formatDate(writtenYear: number, month: number, day: number): string | null {
  let year = writtenYear;
  if (year < 100) year += year < CENTURY_PIVOT_YEAR ? 2000 : 1900;
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && year >= MIN_YEAR && year <= MAX_YEAR;
  return exists ? date.toISOString().slice(0, 10) : null;
}

function readDate(text: string, order: DateOrder): string | null {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst)
    return formatDate(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]));

  const yearLast = YEAR_LAST_DATE.exec(text);
  if (yearLast) {
    const [first, second, year] = [Number(yearLast[1]), Number(yearLast[2]), Number(yearLast[3])];
    return order === 'day_first'
      ? formatDate(year, second, first)
      : formatDate(year, first, second);
  }

  const words = normalizeText(text);
  const named = (DAY_THEN_MONTH_NAME.exec(words) ?? MONTH_NAME_THEN_DAY.exec(words))?.groups;
  if (!named?.month) return null;
  return formatDate(Number(named.year), findMonthNumber(named.month), Number(named.day));
}

/** Returns the order that `text` proves, as `31/01/2024` does, else null. */
export function detectDateOrder(text: string): DateOrder | null {
  if (!YEAR_LAST_DATE.test(text)) return null;
  const [order = null, otherOrder] = DATE_ORDERS.filter((each) => readDate(text, each) !== null);
  return otherOrder ? null : order;
}

/** Returns `YYYY-MM-DD`. With a null `order`, a date that reads both ways is refused. */
export function parseDate(text: string, order: DateOrder | null): string {
  const dates = (order ? [order] : DATE_ORDERS).flatMap((each) => readDate(text, each) ?? []);
  const [date, otherDate = date] = dates;
  if (date === undefined) {
    const example = order === 'month_first' ? '01/31/2024' : '31/01/2024';
    throw createInvalidValueError(`a date such as 2024-01-31 or ${example}`, text);
  }
  if (otherDate !== date) {
    throw new CellError('ambiguous_date', `can be ${date} or ${otherDate}, received "${text}"`);
  }
  return date;
}
