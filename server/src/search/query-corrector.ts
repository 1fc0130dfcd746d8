import { Injectable } from '@nestjs/common';
import { DictionaryRepository } from './dictionary.repository.js';
import type { SearchFilters } from './search.dto.js';
import { SearchRepository } from './search.repository.js';
import { listJoins, listSingleEdits, listSplits } from './typos.js';
import {
  findSpelling,
  type LastWordMode,
  listSpellings,
  toTsquery,
  toWordPattern,
  type WordPattern,
} from './word-pattern.js';
import { getTitleKey } from './words.js';

const MIN_QUERY_LENGTH = 3;
const MIN_PREFIX_LENGTH = 4;
const MAX_UNKNOWN_WORD_COUNT = 3;
const MAX_CORRECTED_WORD_COUNT = 20;

/** Finds what the user meant by a query that matches no title. */
@Injectable()
export class QueryCorrector {
  constructor(
    private readonly dictionary: DictionaryRepository,
    private readonly repository: SearchRepository,
  ) {}

  /**
   * Returns a query one typo away from `words` that has results under `filters`, or null. It
   * prefers a whole title, then whole words of a title, then an unfinished last word.
   */
  async correctQuery(words: string[], filters: SearchFilters): Promise<string | null> {
    const isTooShort = words.join('').length < MIN_QUERY_LENGTH;
    if (isTooShort || words.length > MAX_CORRECTED_WORD_COUNT) return null;

    const joins = listJoins(words);
    const knownWords = await this.dictionary.findWords([...new Set([...words, ...joins.flat()])]);
    const unknownWords = words.filter((word) => !knownWords.has(word));
    if (unknownWords.length > MAX_UNKNOWN_WORD_COUNT) return null;

    const alternatives = await this.findAlternatives(
      unknownWords.length > 0 ? unknownWords : words,
    );
    const patterns = [
      ...buildPatterns(words, alternatives, unknownWords.length > 0),
      ...joins.filter((join) => join.every((word) => knownWords.has(word))).map(toWordPattern),
    ];
    return (
      (await this.findWholeTitle(patterns, filters)) ??
      (await this.findInTitles(patterns, 'whole', filters)) ??
      (await this.correctUnfinishedQuery(words, knownWords, alternatives, filters))
    );
  }

  /** Maps each of `words` to the dictionary words, and pairs of them, that are one typo away. */
  private async findAlternatives(words: string[]): Promise<Map<string, string[]>> {
    const candidates = words.map((word) => ({
      word,
      texts: [...listSingleEdits(word), ...listSplits(word)],
    }));
    const knownWords = await this.dictionary.findWords(candidates.flatMap(({ texts }) => texts));
    const isKnown = (text: string): boolean =>
      text.split(' ').every((word) => knownWords.has(word));
    return new Map(candidates.map(({ word, texts }) => [word, texts.filter(isKnown)]));
  }

  /** The last word is unfinished, and the typo is either in an earlier word or in that one. */
  private async correctUnfinishedQuery(
    words: string[],
    knownWords: Set<string>,
    alternatives: Map<string, string[]>,
    filters: SearchFilters,
  ): Promise<string | null> {
    const leadingWords = words.slice(0, -1);
    const lastWord = words.at(-1) ?? '';
    const hasUnknownLeadingWord = leadingWords.some((word) => !knownWords.has(word));
    if (hasUnknownLeadingWord) {
      const patterns = buildPatterns(leadingWords, alternatives, true);
      return this.findInTitles(
        patterns.map((pattern) => [...pattern, [lastWord]]),
        'prefix',
        filters,
      );
    }

    const edits = lastWord.length >= MIN_PREFIX_LENGTH ? listSingleEdits(lastWord) : [];
    const prefixes = [...(await this.dictionary.findPrefixes(edits))];
    const lastWordPatterns =
      prefixes.length > 0 ? [[...toWordPattern(leadingWords), prefixes]] : [];
    const correction = await this.findInTitles(lastWordPatterns, 'prefix', filters);
    if (correction !== null || leadingWords.length === 0) return correction;

    const patterns = buildPatterns(leadingWords, await this.findAlternatives(leadingWords), false);
    return this.findInTitles(
      patterns.map((pattern) => [...pattern, [lastWord]]),
      'prefix',
      filters,
    );
  }

  private async findWholeTitle(
    patterns: WordPattern[],
    filters: SearchFilters,
  ): Promise<string | null> {
    if (patterns.length === 0) return null;
    const spellings = new Map(
      patterns.flatMap(listSpellings).map((text) => [getTitleKey(text), text]),
    );
    const key = await this.repository.findMostPopularKey([...spellings.keys()], filters);
    return key === null ? null : (spellings.get(key) ?? null);
  }

  private async findInTitles(
    patterns: WordPattern[],
    mode: LastWordMode,
    filters: SearchFilters,
  ): Promise<string | null> {
    if (patterns.length === 0) return null;
    const titleWords = await this.repository.findMostPopularWords(
      toTsquery(patterns, mode),
      filters,
    );
    return patterns.map((pattern) => findSpelling(pattern, titleWords)).find(Boolean) ?? null;
  }
}

/**
 * Unknown words are all wrong, so one pattern replaces them together. When every word is known,
 * any one of them can be the typo, so each gets its own pattern.
 */
function buildPatterns(
  words: string[],
  alternatives: Map<string, string[]>,
  hasUnknownWord: boolean,
): WordPattern[] {
  const patterns = hasUnknownWord
    ? [words.map((word) => alternatives.get(word) ?? [word])]
    : words.map((word, index) => toWordPattern(words).with(index, alternatives.get(word) ?? []));
  return patterns.filter((pattern) => pattern.every((choices) => choices.length > 0));
}
