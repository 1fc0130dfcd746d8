import { describe, expect, test } from 'vitest';
import { findEditionNameSeasons, parseCaseTitle } from '../../src/csv/parse-case-title.js';
import { detectDateOrder, parseDate } from '../../src/csv/parse-date.js';
import { findFormats, parseCondition, parseGenres } from '../../src/csv/parse-labels.js';
import {
  parseBarcode,
  parseHttpUrl,
  parseInteger,
  parsePriceCents,
  parseSeasonNumbers,
  parseText,
} from '../../src/csv/parse-values.js';

describe('barcodes', () => {
  test.each([
    ['85392118823', '0085392118823'],
    ['085392118823', '0085392118823'],
    ['3 459379 419178', '3459379419178'],
    ["'3459379419178", '3459379419178'],
    ['="0085392118823"', '0085392118823'],
    ['3459379419178.0', '3459379419178'],
  ])('reads %s as %s', (text, barcode) => {
    expect(parseBarcode(text)).toBe(barcode);
  });

  test.each([
    ['3.45938E+12', /scientific notation/],
    ['3,45938E+12', /scientific notation/],
    ['780273072192', /check digit/],
    ['85392118824', /8, 12 or 13 digits/],
    ['2288', /8, 12 or 13 digits/],
  ])('refuses %s and names the cause', (text, cause) => {
    expect(() => parseBarcode(text)).toThrow(cause);
  });
});

describe('numbers', () => {
  test.each([
    ['12,50', 1250],
    ['12.5', 1250],
    ['12,50 €', 1250],
    ['EUR 19.99', 1999],
    ['1\u202F234,5', 123_450],
    ['1.234,50', 123_450],
    ['1,234.50', 123_450],
    ['0', 0],
  ])('reads the price %s', (text, cents) => {
    expect(parsePriceCents(text)).toBe(cents);
  });

  test.each(['1.234', '1,234', '-5', '10000', '$12.50', 'NaN', '#N/A'])(
    'refuses the price %s',
    (text) => {
      expect(() => parsePriceCents(text)).toThrow('must be an amount in euros');
    },
  );

  test('reads an integer that a spreadsheet wrote with a decimal', () => {
    expect(parseInteger('2,0', 1, 99)).toBe(2);
  });

  test.each(['0', '1.5', '1,000', 'two'])('refuses %s as an integer from 1 to 99', (text) => {
    expect(() => parseInteger(text, 1, 99)).toThrow(`received "${text}"`);
  });
});

describe('dates', () => {
  test.each([
    '2025-02-24',
    '2025/2/24',
    '2025-02-24 18:30:00',
    '24/02/2025',
    '2/24/2025',
    '24.02.25',
    'Feb 24, 2025',
    '24 février 2025',
    '24-févr.-25',
    '45712',
  ])('reads %s without being told the order', (text) => {
    expect(parseDate(text, null)).toBe('2025-02-24');
  });

  test('refuses a date that reads both ways when the order is unknown', () => {
    expect(() => parseDate('03/04/2021', null)).toThrow('can be 2021-04-03 or 2021-03-04');
  });

  test.each([
    ['day_first', '2021-04-03'],
    ['month_first', '2021-03-04'],
  ] as const)('follows the order %s', (order, date) => {
    expect(parseDate('03/04/2021', order)).toBe(date);
  });

  test.each(['2025-02-30', '31/04/2025', '1 jui 2025', '2025'])('refuses %s', (text) => {
    expect(() => parseDate(text, 'day_first')).toThrow('must be a date');
  });

  test.each([
    ['24/02/2025', 'day_first'],
    ['02/24/2025', 'month_first'],
    ['02/02/2025', null],
    ['2025-02-24', null],
  ])('finds that %s proves the order %s', (text, order) => {
    expect(detectDateOrder(text)).toBe(order);
  });
});

describe('labels', () => {
  test.each([
    ['BR', ['bluray']],
    ['BD', ['bluray']],
    ['Blu ray', ['bluray']],
    ['4K', ['uhd4k']],
    ['Blu-ray 4K Ultra HD', ['uhd4k']],
    ['bluray|uhd4k', ['uhd4k', 'bluray']],
    ['DVD, Blu-ray, Digital', ['bluray', 'dvd']],
    ['HD DVD', []],
  ])('finds the formats of %s', (text, formats) => {
    expect(findFormats(text)).toEqual(formats);
  });

  test('reads French and English genre labels', () => {
    expect(parseGenres('Épouvante-horreur|Science-Fiction, comedy')).toEqual([
      'horror',
      'science_fiction',
      'comedy',
    ]);
  });

  test('lists the accepted values for an unknown label', () => {
    expect(() => parseCondition('bof')).toThrow('one of new, good, worn, damaged, received "bof"');
  });
});

describe('titles and seasons', () => {
  test.each([
    ['The Crown - Saison 5', 'The Crown', [5], []],
    ['Lost : Saisons 1 à 3 [Blu-ray]', 'Lost', [1, 2, 3], ['bluray']],
    ['Alias: The Complete Fifth Season DVD', 'Alias', [5], ['dvd']],
    ['Dune 4K (Blu-ray)', 'Dune', [], ['uhd4k']],
    ['Dune (4K Ultra HD + Blu-ray + Digital)', 'Dune', [], ['uhd4k', 'bluray']],
    ['Dernière saison', 'Dernière saison', [], []],
    ['Saison 2', 'Saison 2', [], []],
  ])('splits %s', (text, baseName, seasonNumbers, formats) => {
    expect(parseCaseTitle(text)).toMatchObject({ baseName, seasonNumbers, formats });
  });

  test.each([
    ['2021 Season 3 Blu-ray Steelbook', [3]],
    ['Doctor Who: Season Two', [2]],
    ['Tom Baker Complete Season Two', []],
    ['Season 2 Part 1', []],
  ])('finds the seasons of the edition name %s', (editionName, seasonNumbers) => {
    expect(findEditionNameSeasons(editionName, 'Doctor Who')).toEqual(seasonNumbers);
  });

  test('sorts a season list and expands its ranges', () => {
    expect(parseSeasonNumbers('5|1-3|2')).toEqual([1, 2, 3, 5]);
  });
});

describe('text', () => {
  test('composes accents and drops control characters', () => {
    expect(parseText('Le\u0301on\0\n le film', 100)).toBe('Léon le film');
  });

  test('refuses text that was decoded with the wrong encoding', () => {
    expect(() => parseText('L\uFFFDon', 100)).toThrow('UTF-8');
  });

  test('refuses a URL that is not http or https', () => {
    expect(() => parseHttpUrl('ftp://example.com/a.jpg')).toThrow('an http or https URL');
  });
});
