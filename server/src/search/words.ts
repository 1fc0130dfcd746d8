import { MAX_TITLE_LENGTH } from '../domain/limits.js';
import { normalizeText } from '../domain/text.js';

// Stored rows follow these rules: after a change, run the `rebuild-search-index` command.

// Normalization can lengthen a text many times over, and index entries have a size limit.
const MAX_WORD_LENGTH = 64;
const MAX_WORD_COUNT = 60;
const MAX_JOINED_PART_COUNT = 8;

/** No word starts with it. */
export const SHORT_PREFIX_MARKER = '_';

// Joined, "d'une" and "l'une" would fill the results for "dune" and "lune".
const MISLEADING_JOINS = new Set(['d une', 'l une']);

const ROMAN_NUMERALS = ['ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const DIGIT_BY_ROMAN_NUMERAL = new Map(
  ROMAN_NUMERALS.map((numeral, index) => [numeral, `${index + 2}`]),
);

/** Returns the normalized words of `text`, which hold only letters and digits. */
export function splitWords(text: string): string[] {
  const words = normalizeText(text).split(' ', MAX_WORD_COUNT).filter(Boolean);
  return words.map((word) => truncateText(word, MAX_WORD_LENGTH));
}

/** Returns what two spellings of one whole title share: "Spider-Man" and "spiderman" are equal. */
export function getTitleKey(text: string): string {
  return truncateText(splitWords(text).join(''), MAX_TITLE_LENGTH);
}

/** Returns every word by which a user may look for `title`. */
function getIndexWords(title: string): string[] {
  const words = title.split(/\s+/).flatMap((token) => joinAdjacentParts(splitWords(token)));
  const digits = words.flatMap((word) => DIGIT_BY_ROMAN_NUMERAL.get(word) ?? []);
  const conjunctions = title.includes('&') ? ['et', 'and'] : [];
  return [...words, ...digits, ...conjunctions];
}

/**
 * Returns the entry under which a prefix of one or two characters is indexed, or null for a longer
 * one. GIN answers a prefix by collecting all of its rows, which is slow for the shortest ones.
 */
export function getShortPrefixEntry(prefix: string): string | null {
  return [...prefix].length <= 2 ? `${SHORT_PREFIX_MARKER}${prefix}` : null;
}

/** Returns the words of `title` and the entries of their short prefixes. */
export function getIndexEntries(title: string): string[] {
  const words = getIndexWords(title);
  const prefixes = words.flatMap((word) => [truncateText(word, 1), truncateText(word, 2)]);
  return [
    ...new Set([...words, ...prefixes.flatMap((prefix) => getShortPrefixEntry(prefix) ?? [])]),
  ];
}

/** Users leave out hyphens, apostrophes and dots: "Spider-Man" gives spider, man and spiderman. */
function joinAdjacentParts(parts: string[]): string[] {
  if (MISLEADING_JOINS.has(parts.join(' '))) return parts;
  return parts.flatMap((_part, start) => {
    const run = parts.slice(start, start + MAX_JOINED_PART_COUNT);
    return run.map((_, index) => truncateText(run.slice(0, index + 1).join(''), MAX_WORD_LENGTH));
  });
}

/** Cuts between code points, since PostgreSQL refuses half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : [...text].slice(0, maxLength).join('');
}
