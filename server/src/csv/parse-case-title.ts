import { normalizeText } from '../domain/text.js';
import type { Format } from '../domain/vocabulary.js';
import { CellError } from './csv-errors.js';
import { findFormats, sortFormats } from './parse-labels.js';
import { parseSeasonNumbers } from './parse-values.js';

/** The parts of a name such as "The Crown - Saison 5 [Blu-ray]". */
export interface CaseTitle {
  /** "The Crown - Saison 5" */
  caseName: string;
  /** "The Crown" */
  baseName: string;
  formats: Format[];
  seasonNumbers: number[];
  /** True when a suffix names a season or a complete series. */
  isSeries: boolean;
}

const CARDINALS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');

const START = String.raw`(?:^|[\s,:–—(\[-]{1,6})`;
const END = String.raw`[)\]]?$`;
const FORMAT_WORD = String.raw`(?:blu[- ]?ray(?: 3d)?|dvd|4k|uhd|ultra hd)`;
const SEASON_LIST = String.raw`\d{1,2}(?:\s*(?:[-–,&+]|à|a|to|et|and)\s*\d{1,2})*`;
const COMPLETE = String.raw`(?:(?:l['’])?int[ée]grale (?:de la |des )?|coffret |(?:the )?complete |the )?`;

const FORMAT_SUFFIX = new RegExp(
  String.raw`${START}(?:combo )?${FORMAT_WORD}(?:[\s+/&]+(?:${FORMAT_WORD}|digital(?: copy| hd)?))*${END}`,
  'i',
);
const SEASON_SUFFIX = new RegExp(
  String.raw`${START}${COMPLETE}(?:(?:saisons?|seasons?) (${SEASON_LIST}|${CARDINALS.join('|')})|(${ORDINALS.join('|')}) season)${END}`,
  'i',
);
const COMPLETE_SERIES_SUFFIX = new RegExp(
  String.raw`${START}(?:(?:l['’])?int[ée]grale de la s[ée]rie|(?:la )?s[ée]rie compl[èe]te|(?:the )?complete series)${END}`,
  'i',
);

const PACKAGING_WORDS = /\b(\d{4}|steelbook|collection|collector|limited)\b|[ée]dition/gi;

function readSeasonNumbers(text: string): number[] {
  const word = text.toLowerCase();
  const wordIndex = Math.max(CARDINALS.indexOf(word), ORDINALS.indexOf(word));
  if (wordIndex >= 0) return [wordIndex + 1];
  try {
    return parseSeasonNumbers(text);
  } catch (error) {
    if (error instanceof CellError) return [];
    throw error;
  }
}

function splitSuffixes(text: string): CaseTitle {
  let caseName = text;
  const formats: Format[] = [];
  for (let match; (match = FORMAT_SUFFIX.exec(caseName));) {
    formats.push(...findFormats(match[0]));
    caseName = caseName.slice(0, match.index);
  }
  const season = SEASON_SUFFIX.exec(caseName);
  const seriesSuffix = season ?? COMPLETE_SERIES_SUFFIX.exec(caseName);
  // "Dune 4K (Blu-ray)" names one disc: only a "+" or a "/" makes a pack.
  const isPack = /[+/&]/.test(text.slice(caseName.length));
  return {
    caseName,
    baseName: caseName.slice(0, seriesSuffix?.index),
    formats: sortFormats(formats).slice(0, isPack ? undefined : 1),
    seasonNumbers: season ? readSeasonNumbers(season[1] ?? season[2] ?? '') : [],
    isSeries: seriesSuffix !== null,
  };
}

/** Splits the format and season suffixes off `text`, unless nothing else would remain. */
export function parseCaseTitle(text: string): CaseTitle {
  const caseTitle = splitSuffixes(text);
  if (caseTitle.baseName !== '') return caseTitle;
  return { caseName: text, baseName: text, formats: [], seasonNumbers: [], isSeries: false };
}

/**
 * Returns the seasons of an edition name that says nothing else, as "Season 2 Blu-ray" does.
 * "Tom Baker Complete Season Two" gives none, since it is not the series' second season.
 */
export function findEditionNameSeasons(editionName: string, seriesName: string): number[] {
  const { baseName, seasonNumbers } = splitSuffixes(
    editionName.replace(PACKAGING_WORDS, '').trim(),
  );
  return normalizeText(seriesName).startsWith(normalizeText(baseName)) ? seasonNumbers : [];
}

/** Returns true for what spreadsheets have below their data: "Total", or a rule such as "---". */
export function isFooterLabel(text: string): boolean {
  return text !== '' && /^((sous )?(total|totaux)( general)?)?$/.test(normalizeText(text));
}

/** Returns "Breaking Bad : Saison 2", "… : Saisons 1 à 3" or "… : Saisons 1, 3". */
export function formatSeasonTitle(seriesName: string, seasonNumbers: number[]): string {
  const [first] = seasonNumbers;
  if (first === undefined) return seriesName;
  if (seasonNumbers.length === 1) return `${seriesName} : Saison ${first}`;
  const isRange = seasonNumbers.every((seasonNumber, index) => seasonNumber === first + index);
  const list = isRange ? `${first} à ${seasonNumbers.at(-1)}` : seasonNumbers.join(', ');
  return `${seriesName} : Saisons ${list}`;
}
