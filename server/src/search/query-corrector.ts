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
    const patterns = [
      ...(await this.buildTypoPatterns(words, knownWords)),
      ...joins.filter((join) => join.every((word) => knownWords.has(word))).map(toWordPattern),
    ];
    return (
      (await this.findWholeTitle(patterns, filters)) ??
      (await this.findInTitles(patterns, 'whole', filters)) ??
      (await this.correctUnfinishedQuery(words, knownWords, filters))
    );
  }

  /** The last word is unfinished, and the typo is either in an earlier word or in that one. */
  private async correctUnfinishedQuery(
    words: string[],
    knownWords: Set<string>,
    filters: SearchFilters,
  ): Promise<string | null> {
    const leadingWords = words.slice(0, -1);
    const lastWord = words.at(-1) ?? '';
    const canCorrectLastWord =
      lastWord.length >= MIN_PREFIX_LENGTH && leadingWords.every((word) => knownWords.has(word));
    const edits = canCorrectLastWord ? listSingleEdits(lastWord) : [];
    const prefixes = await this.dictionary.findPrefixes([lastWord, ...edits]);

    if (prefixes.has(lastWord)) {
      const leadingPatterns = await this.buildTypoPatterns(leadingWords, knownWords);
      const patterns = leadingPatterns.map((pattern) => [...pattern, [lastWord]]);
      const correction = await this.findInTitles(patterns, 'prefix', filters);
      if (correction !== null) return correction;
    }
    const knownEdits = edits.filter((edit) => prefixes.has(edit));
    if (knownEdits.length === 0) return null;
    return this.findInTitles([[...toWordPattern(leadingWords), knownEdits]], 'prefix', filters);
  }

  /**
   * Unknown words are all wrong, so one pattern replaces them together. When every word is known,
   * any one of them can be the typo, so each gets its own pattern.
   */
  private async buildTypoPatterns(
    words: string[],
    knownWords: Set<string>,
  ): Promise<WordPattern[]> {
    const unknownWords = words.filter((word) => !knownWords.has(word));
    if (unknownWords.length > MAX_UNKNOWN_WORD_COUNT) return [];

    const hasUnknownWord = unknownWords.length > 0;
    const alternatives = await this.findAlternatives(hasUnknownWord ? unknownWords : words);
    const patterns = hasUnknownWord
      ? [words.map((word) => alternatives.get(word) ?? [word])]
      : words.map((word, index) => toWordPattern(words).with(index, alternatives.get(word) ?? []));
    return patterns.filter((pattern) => pattern.every((choices) => choices.length > 0));
  }

  /** Maps each of `words` to the dictionary words, and pairs of them, that are one typo away. */
  private async findAlternatives(words: string[]): Promise<Map<string, string[]>> {
    const candidates = words.map((word) => ({
      word,
      edits: listSingleEdits(word),
      splits: listSplits(word),
    }));
    const knownWords = await this.dictionary.findWords(
      candidates.flatMap(({ edits, splits }) => edits.concat(...splits)),
    );
    const isKnown = (word: string): boolean => knownWords.has(word);
    return new Map(
      candidates.map(({ word, edits, splits }) => [
        word,
        [
          ...edits.filter(isKnown),
          ...splits.filter((pair) => pair.every(isKnown)).map((pair) => pair.join(' ')),
        ],
      ]),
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
