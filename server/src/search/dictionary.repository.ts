import { Injectable } from '@nestjs/common';
import { type Database, InjectDatabase } from '../database/database.js';

/** Tests a few hundred spellings at a time, with one index probe each. */
@Injectable()
export class DictionaryRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the `candidates` that are words of some title. */
  findWords(candidates: string[]): Promise<Set<string>> {
    return this.selectWords(
      'dictionary_words',
      // The subquery keeps the planner from estimating each element, which costs more than the probes.
      "SELECT word FROM search_words WHERE word = ANY((SELECT string_to_array($1, ' '))::text[])",
      candidates,
    );
  }

  /** Returns the `candidates` with which a word of some title starts. */
  findPrefixes(candidates: string[]): Promise<Set<string>> {
    return this.selectWords(
      'dictionary_prefixes',
      `SELECT prefix AS word FROM string_to_table($1, ' ') AS prefix
       WHERE starts_with((SELECT min(word) FROM search_words WHERE word >= prefix), prefix)`,
      candidates,
    );
  }

  /** One text parameter is cheaper to encode and to plan than an array of that size. */
  private async selectWords(name: string, text: string, words: string[]): Promise<Set<string>> {
    const values = [words.join(' ')];
    const { rows } = await this.database.$client.query<{ word: string }>({ name, text, values });
    return new Set(rows.map((row) => row.word));
  }
}
