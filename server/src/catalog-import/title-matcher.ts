import type pg from 'pg';
import { parseCaseTitle } from '../csv/parse-case-title.js';
import { normalizeText } from '../domain/text.js';
import type { MediaType } from '../domain/vocabulary.js';

export interface KnownTitle {
  id: string;
  mediaType: MediaType;
  tmdbId: number | null;
  title: string;
  originalTitle: string | null;
  year: number | null;
}

/** What a row of a file says about its title. */
export interface TitleReference {
  /** The title as written, suffixes included, then any other name of it. */
  names: string[];
  mediaType: MediaType | null;
  tmdbId: number | null;
  year: number | null;
}

interface NameKey {
  key: string;
  /** The key is what precedes a season suffix. */
  isSeries: boolean;
}

/** Catalogs tell remakes apart with a year, as in "Doctor Who (2005)". */
const YEAR_SUFFIX = /\s*\(\d{4}\)$/;

/** The name as written comes first, so that the film "Open Season 2" is not read as a season. */
function getNameKeys(reference: TitleReference): NameKey[] {
  return reference.names
    .flatMap((name) => {
      const { caseName, baseName, isSeries } = parseCaseTitle(name);
      return [...new Set([name, caseName, baseName])].map((text) => ({
        key: normalizeText(text),
        isSeries: isSeries && text === baseName,
      }));
    })
    .filter(({ key }) => key !== '');
}

function addToGroup<Key>(groups: Map<Key, KnownTitle[]>, key: Key, title: KnownTitle): void {
  const group = groups.get(key);
  if (!group) groups.set(key, [title]);
  else if (!group.includes(title)) group.push(title);
}

/** Finds the catalog titles that rows refer to, for staff files and collectors' files alike. */
export class TitleMatcher {
  private readonly titlesByName = new Map<string, KnownTitle[]>();
  private readonly titlesByTmdbId = new Map<number, KnownTitle[]>();

  /** Loads every title that one of `references` can match, in one query. */
  static async load(
    client: pg.ClientBase | pg.Pool,
    references: TitleReference[],
  ): Promise<TitleMatcher> {
    const keys = new Set(references.flatMap(getNameKeys).map(({ key }) => key));
    const { rows } = await client.query<KnownTitle>(
      `SELECT id, media_type AS "mediaType", tmdb_id AS "tmdbId", title,
         original_title AS "originalTitle", year
       FROM titles
       WHERE normalized_title = ANY($1) OR normalized_original_title = ANY($1) OR tmdb_id = ANY($2)
         OR (title LIKE '%(____)' AND left(normalized_title, -5) = ANY($1))
       ORDER BY year, id`,
      [[...keys], references.flatMap((reference) => reference.tmdbId ?? [])],
    );
    const matcher = new TitleMatcher();
    for (const title of rows) matcher.addTitle(title);
    return matcher;
  }

  /** Also call it again for a title that gained a TMDB id. */
  addTitle(title: KnownTitle): void {
    const names = new Set([title.title, title.title.replace(YEAR_SUFFIX, ''), title.originalTitle]);
    for (const name of names) if (name) addToGroup(this.titlesByName, normalizeText(name), title);
    if (title.tmdbId !== null) addToGroup(this.titlesByTmdbId, title.tmdbId, title);
  }

  /** Returns the titles that `reference` can be. Only a single result is a match. */
  findTitles(reference: TitleReference): KnownTitle[] {
    const { mediaType, tmdbId, year } = reference;
    const fitsMediaType = (title: KnownTitle): boolean =>
      mediaType === null || title.mediaType === mediaType;

    const titlesWithId = this.titlesByTmdbId.get(tmdbId ?? 0)?.filter(fitsMediaType) ?? [];
    if (titlesWithId.length === 1) return titlesWithId;

    for (const { key, isSeries } of getNameKeys(reference)) {
      const namesakes = (this.titlesByName.get(key) ?? []).filter(
        (title) =>
          fitsMediaType(title) &&
          (!isSeries || title.mediaType === 'tv') &&
          (titlesWithId.length > 0
            ? titlesWithId.includes(title)
            : tmdbId === null || title.tmdbId === null),
      );
      let matches = namesakes.filter((title) => year === null || title.year === year);
      if (matches.length === 0 && isSeries && year !== null) {
        // A season's row often has the season's year, which follows the series' own.
        matches = namesakes.filter((title) => title.year !== null && title.year < year);
      }
      if (matches.length > 0) return matches;
    }
    return titlesWithId;
  }
}
