import { getShortPrefixEntry } from './words.js';

/**
 * What a title must contain: for each word of a query, one of its alternatives. An alternative is
 * a word from `splitWords`, or two of them with a space between.
 */
export type WordPattern = string[][];

/** Whether the last word of a pattern can be the start of a longer word. */
export type LastWordMode = 'whole' | 'prefix';

const MAX_SPELLING_COUNT = 500;

export function toWordPattern(words: string[]): WordPattern {
  return words.map((word) => [word]);
}

/** Returns the text of a PostgreSQL tsquery that matches any of `patterns`. */
export function toTsquery(patterns: WordPattern[], mode: LastWordMode): string {
  const clauses = patterns.map((pattern) =>
    pattern.map((alternatives, index) => {
      const isPrefix = mode === 'prefix' && index === pattern.length - 1;
      // The words hold only letters and digits, so they cannot be read as operators.
      const terms = alternatives.map((text) =>
        isPrefix ? (getShortPrefixEntry(text) ?? `${text}:*`) : text.replace(' ', ' & '),
      );
      return `(${terms.join(' | ')})`;
    }),
  );
  return clauses.map((clause) => clause.join(' & ')).join(' | ');
}

/** Returns the queries that `pattern` stands for, up to a limit. */
export function listSpellings(pattern: WordPattern): string[] {
  let spellings: string[][] = [[]];
  for (const alternatives of pattern) {
    spellings = spellings
      .flatMap((words) => alternatives.map((alternative) => [...words, alternative]))
      .slice(0, MAX_SPELLING_COUNT);
  }
  return spellings.map((words) => words.join(' '));
}

/** Returns the spelling of `pattern` that a title contains, with its last word completed, if any. */
export function findSpelling(pattern: WordPattern, titleWords: string[]): string | undefined {
  const words = pattern.map((alternatives, index) => {
    const wholeMatch = alternatives.find((text) =>
      text.split(' ').every((word) => titleWords.includes(word)),
    );
    if (wholeMatch !== undefined || index < pattern.length - 1) return wholeMatch;
    return titleWords.find((word) => alternatives.some((prefix) => word.startsWith(prefix)));
  });
  return words.includes(undefined) ? undefined : words.join(' ');
}
