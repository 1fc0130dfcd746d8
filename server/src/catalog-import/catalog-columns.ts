import { parseInteger, parseText } from '../csv/parse-values.js';
import { MAX_TITLE_LENGTH } from '../domain/limits.js';

const MAX_TMDB_ID = 2 ** 31 - 1;

export const EAN_ALIASES = ['ean', 'ean13', 'barcode', 'code-barres', 'code-barre', 'upc'];

/** The header names of the columns that describe a title, in both title and edition files. */
export const TITLE_ALIASES = {
  title: ['title', 'titre'],
  media_type: ['media_type', 'type'],
  tmdb_id: ['tmdb_id', 'id tmdb', 'tmdb'],
  year: ['year', 'année'],
  genres: ['genres', 'genre'],
};

export function parseName(text: string): string {
  return parseText(text, MAX_TITLE_LENGTH);
}

export function parseTmdbId(text: string): number {
  return parseInteger(text, 1, MAX_TMDB_ID);
}
