import { stripVTControlCharacters } from 'node:util';
import { normalizeBarcode } from '../domain/barcode.js';
import { MAX_PRICE_CENTS, MAX_SEASON_NUMBER, MAX_YEAR, MIN_YEAR } from '../domain/limits.js';
import { CellError, createInvalidValueError } from './csv-errors.js';

const REPLACEMENT_CHARACTER = '\uFFFD';
const MAX_URL_LENGTH = 2000;

/** Returns `text` on one line, with composed accents and no control characters. */
export function parseText(text: string, maxLength: number): string {
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw createInvalidValueError('in one encoding: save the file as UTF-8 with a BOM', text);
  }
  const value = stripVTControlCharacters(text)
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize('NFC');
  if (value.length > maxLength) {
    throw createInvalidValueError(`at most ${maxLength} characters`, text);
  }
  return value;
}

export function splitList(text: string, separator: string | RegExp = '|'): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

/** Reads `12.5`, `12,5`, `1 234,5`, `1.234,5` and `1,234.5`. Returns NaN for other text. */
function convertToNumber(text: string): number {
  let digits = text.normalize('NFKC').replace(/\s/g, '');
  if (/^\d{1,3}(\.\d{3})+,\d+$/.test(digits)) digits = digits.replaceAll('.', '');
  if (/^\d{1,3}(,\d{3})+\.\d+$/.test(digits)) digits = digits.replaceAll(',', '');
  return /^\d+([.,]\d+)?(e[+-]?\d+)?$/i.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}

export function parseDecimal(text: string, max: number): number {
  const value = convertToNumber(text);
  if (!(value <= max)) throw createInvalidValueError(`a number from 0 to ${max}`, text);
  return value;
}

export function parseInteger(text: string, min: number, max: number): number {
  // "1,000" is one or a thousand, depending on the spreadsheet's language.
  const value = /[.,]\d{3}$/.test(text) ? NaN : convertToNumber(text);
  if (!Number.isInteger(value) || value < min || value > max) {
    throw createInvalidValueError(`an integer from ${min} to ${max}`, text);
  }
  return value;
}

export function parseYear(text: string): number {
  return parseInteger(text, MIN_YEAR, MAX_YEAR);
}

/** Reads an amount in euros. Three decimals are refused, since `1.234` can also mean 1234. */
export function parsePriceCents(text: string): number {
  const amount = text.replace(/€|eur(os?)?/i, '').trim();
  const cents = Math.round(convertToNumber(amount) * 100);
  if (!(cents <= MAX_PRICE_CENTS) || /[.,]\d{3}$/.test(amount)) {
    const expected = `an amount in euros from 0 to ${MAX_PRICE_CENTS / 100} with at most 2 decimals`;
    throw createInvalidValueError(expected, text);
  }
  return cents;
}

/** Returns the stored form of a barcode, with the leading zeros that a spreadsheet dropped. */
export function parseBarcode(text: string): string {
  if (/^\d[.,]?\d*e\+?\d+$/i.test(text)) {
    throw new CellError(
      'scientific_notation',
      `lost digits to scientific notation: format the column as text, received "${text}"`,
    );
  }
  // Exporters write '0123 or ="0123" to keep a spreadsheet from reading a number.
  const digits = text.normalize('NFKC').replace(/^[='"]+|"$|[.,]0+$|[\s-]/g, '');
  // A UPC-A starts with at most two zeros. Padding shorter values would turn one in ten shelf
  // numbers into a valid code.
  const barcode = normalizeBarcode(/^\d{10,11}$/.test(digits) ? digits.padStart(12, '0') : digits);
  if (barcode !== null) return barcode;
  const hasValidLength = /^(\d{8}|\d{12,13})$/.test(digits);
  throw createInvalidValueError(
    hasValidLength ? 'a barcode with a valid check digit' : 'a barcode of 8, 12 or 13 digits',
    text,
  );
}

export function parseHttpUrl(text: string): string {
  const url = URL.parse(text);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.href.length > MAX_URL_LENGTH) {
    throw createInvalidValueError('an http or https URL', text);
  }
  return url.href;
}

/** Reads `2`, `1|2`, `1, 2 et 3`, `1-3` and `1 à 3` as a sorted list. */
export function parseSeasonNumbers(text: string): number[] {
  const seasonNumbers: number[] = [];
  for (const part of splitList(text, /[|,&+]|\bet\b|\band\b/i)) {
    const [first = 0, last = first, ...rest] = part
      .split(/[-–àa]|to/i)
      .map((bound) => parseInteger(bound, 0, MAX_SEASON_NUMBER));
    if (last < first || rest.length > 0) throw createInvalidValueError('an ascending range', part);
    for (let number = first; number <= last; number += 1) seasonNumbers.push(number);
    if (seasonNumbers.length > MAX_SEASON_NUMBER) {
      throw createInvalidValueError(`at most ${MAX_SEASON_NUMBER} seasons`, text);
    }
  }
  return sortSeasonNumbers(seasonNumbers);
}

/** Returns the distinct `seasonNumbers`, ascending. */
export function sortSeasonNumbers(seasonNumbers: readonly number[]): number[] {
  return [...new Set(seasonNumbers)].sort((a, b) => a - b);
}
