import { MAX_YEAR, MIN_YEAR } from '../domain/limits.js';
import { normalizeText } from '../domain/text.js';
import { CellError, createInvalidValueError } from './csv-errors.js';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?:[T ]\d{1,2}:\d\d.*)?$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d\d)(?:,? \d{1,2}:\d\d.*)?$/;
const DAY_THEN_MONTH_NAME = /^(?<day>\d{1,2})(?:er)? (?<month>[a-z]{3,}) (?<year>\d{4}|\d\d)\b/;
const MONTH_NAME_THEN_DAY = /^(?<month>[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{4})\b/;
/** A date cell that lost its format shows its day count: these are the years 1982 to 2064. */
const SERIAL_DATE = /^[3-5]\d{4}$/;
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
  const isInRange = year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= MONTH_COUNT;
  const exists = isInRange && day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month);
  if (!exists) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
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

  if (SERIAL_DATE.test(text)) {
    return new Date(Date.UTC(1899, 11, 30 + Number(text))).toISOString().slice(0, 10);
  }

  const words = normalizeText(text);
  const named = (DAY_THEN_MONTH_NAME.exec(words) ?? MONTH_NAME_THEN_DAY.exec(words))?.groups;
  if (!named?.month) return null;
  return formatDate(Number(named.year), findMonthNumber(named.month), Number(named.day));
}

/** Returns the order that `text` proves, as `31/01/2024` does, else null. */
export function detectDateOrder(text: string): DateOrder | null {
  const [, first, second] = YEAR_LAST_DATE.exec(text) ?? [];
  const isDayFirst = Number(first) > MONTH_COUNT;
  const isMonthFirst = Number(second) > MONTH_COUNT;
  if (isDayFirst === isMonthFirst) return null;
  return isDayFirst ? 'day_first' : 'month_first';
}

/** Returns true for `01/02/2024`, which is another date in each order. */
export function isAmbiguousDate(text: string): boolean {
  const [, first, second] = YEAR_LAST_DATE.exec(text) ?? [];
  return Math.max(Number(first), Number(second)) <= MONTH_COUNT && Number(first) !== Number(second);
}

/** Returns `YYYY-MM-DD`. With a null `order`, an ambiguous date is refused. */
export function parseDate(text: string, order: DateOrder | null): string {
  const date = readDate(text, order ?? detectDateOrder(text) ?? 'day_first');
  if (date === null) {
    const example = order === 'month_first' ? '01/31/2024' : '31/01/2024';
    throw createInvalidValueError(`a date such as 2024-01-31 or ${example}`, text);
  }
  if (order === null && isAmbiguousDate(text)) {
    const otherDate = readDate(text, 'month_first');
    throw new CellError('ambiguous_date', `can be ${date} or ${otherDate}, received "${text}"`);
  }
  return date;
}
