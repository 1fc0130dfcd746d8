import { removeDuplicates } from './arrays';
import { normalizeText } from './domain';

const ARTICLE = '(?:l|le|la|les|un|une|the|a|an)';
const LEADING_ARTICLE = new RegExp(`^${ARTICLE} `);
const TRAILING_ARTICLE = new RegExp(` ${ARTICLE}$`);
const CONJUNCTIONS = new Set(['et', 'and']);
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;
const BRACKETED_YEAR = /[([]((?:18|19|20)\d\d)[)\]]/;
const TRAILING_YEAR = / ((?:18|19|20)\d\d)$/;
const SEASON_LIST = / (?:(?:saisons?|seasons?) ?|s)(\d\d?\b(?: (?:(?:a|to|et|and) )?\d\d?\b)*)/;
const ORDINAL = '(?:premiere|first|second|seconde|third|[a-z]+(?:ieme|th)|\\d\\d?[a-z]+)';
const SEASON_SUFFIX = new RegExp(
  ` (?:(?:${ORDINAL} )?(?:saisons?|seasons?)(?![a-z])|s\\d\\d?\\b).*$`,
);
const BOX_SET_WORDS =
  /\b(?:coffret|integrale|[a-z]+logie|trilogy|quadrilogy|anthology|saga|collection|complete|box ?set)\b(?: (?:des?|du|d|la|series?|\d+ films)\b)*/g;
const PACKAGING_SUFFIX =
  / (?:dvd|blu ?ray|bd|4k|uhd|ultra hd|3d|steelbook|combo|collector(?: ?s)?|special|limited|ultimate|extended|widescreen|vf|vo|vost(?:fr)?|1|i|(?:director s|final) cut|(?:edition|version)\b.*)$/;

/** Captures what precedes a dash when the rest names an edition: "Alien - 40th Anniversary 4K". */
const TITLE_BEFORE_EDITION = /^(.+?)\s[-–]\s.*(?:dvd|blu.?ray|4k|uhd|[eé]dition|steelbook)/i;

/** Returns the words of `text` that identify a title: no article at either end, no conjunction. */
function getSignificantWords(text: string): string[] {
  return normalizeText(text)
    .replace(LEADING_ARTICLE, '')
    .replace(TRAILING_ARTICLE, '')
    .split(' ')
    .filter((word) => !CONJUNCTIONS.has(word))
    .map((word) => String(ROMAN_NUMERALS.indexOf(word) + 1 || word));
}

/** Spellings of one title share a key: "Le Grand Bleu" and "grand bleu (le)", "Rocky II" and "Rocky 2". */
export function getNameKey(name: string): string {
  return getSignificantWords(name).join('');
}

/** Returns the keys of the first word of `name`, of its first two words, and so on. */
export function getPrefixKeys(name: string): string[] {
  const words = getSignificantWords(name);
  return words.map((_word, index) => words.slice(0, index + 1).join(''));
}

/** Returns the keys of the last two words of `name`, of its last three, and so on. */
export function getSuffixKeys(name: string): string[] {
  const words = getSignificantWords(name);
  return words.slice(1, -1).map((_word, index) => words.slice(index + 1).join(''));
}

function parseSeasonNumbers(name: string): number[] {
  const text = normalizeText(name.replace(/(\d)\s*[-–]\s*(?=\d)/g, '$1 to '));
  const list = SEASON_LIST.exec(text)?.[1] ?? '';
  const seasonNumbers = [...list.matchAll(/(\d+)(?: (?:a|to) (\d+))?/g)].flatMap(
    ([, first, last = first]) => {
      const count = Math.max(1, Number(last) - Number(first) + 1);
      return Array.from({ length: count }, (_value, index) => Number(first) + index);
    },
  );
  return removeDuplicates(seasonNumbers);
}

export interface CaseName {
  /** The whole name first, then each shorter text that may be the title. */
  readings: { text: string; year: number | null }[];
  seasonNumbers: number[];
  isBoxSet: boolean;
}

/**
 * Reads a name as people type it, such as "Dune (2021) Blu-ray" or "Lost saisons 1 à 3". A suffix
 * can be part of the title ("Saw 3D", "Blade Runner 2049"), so every step is kept as a reading.
 */
export function parseCaseName(name: string): CaseName {
  let year = Number(BRACKETED_YEAR.exec(name)?.[1]) || null;
  const readings: CaseName['readings'] = [];
  function addReading(text: string): string {
    const normalizedText = normalizeText(text);
    if (!readings.some((reading) => reading.text === normalizedText)) {
      readings.push({ text: normalizedText, year });
    }
    return normalizedText;
  }

  addReading(name);
  const titleBeforeEdition = TITLE_BEFORE_EDITION.exec(name)?.[1];
  if (titleBeforeEdition) addReading(titleBeforeEdition);
  const unbracketedText = addReading(name.replace(BRACKETED_TEXT, ' '));
  const seasonlessText = addReading(unbracketedText.replace(SEASON_SUFFIX, ''));
  let text = addReading(seasonlessText.replace(BOX_SET_WORDS, ' '));
  const isBoxSet = text !== seasonlessText;
  while (PACKAGING_SUFFIX.test(text) || TRAILING_YEAR.test(text)) {
    const trailingYear = TRAILING_YEAR.exec(text)?.[1];
    year ??= Number(trailingYear) || null;
    text = addReading(text.replace(trailingYear ? TRAILING_YEAR : PACKAGING_SUFFIX, ''));
  }
  return {
    readings: readings.filter((reading) => reading.text !== ''),
    seasonNumbers: parseSeasonNumbers(name),
    isBoxSet,
  };
}
