import { Injectable } from '@nestjs/common';
import type { TitleSummary } from '../catalog/catalog.dto.js';
import { withPosterPath } from '../catalog/titles.repository.js';
import { normalizeBarcode } from '../domain/barcode.js';
import { GENRES } from '../domain/vocabulary.js';
import { getImagePath } from '../images/image-path.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import { QueryCorrector } from './query-corrector.js';
import type { GenreList, SearchPage, SearchQuery } from './search.dto.js';
import { type PageRequest, SearchRepository, type SearchRow } from './search.repository.js';
import { getTitleKey, splitWords } from './words.js';

const POSTERS_PER_GENRE = 3;
const POSTER_CANDIDATES_PER_GENRE = 12;

interface Matches {
  rows: SearchRow[];
  correctedQuery: string | null;
}

@Injectable()
export class SearchService {
  constructor(
    private readonly repository: SearchRepository,
    private readonly corrector: QueryCorrector,
  ) {}

  async searchTitles({ q, cursor, limit, ...filters }: SearchQuery): Promise<SearchPage> {
    const after = cursor === undefined ? null : decodeCursor(cursor);
    // One extra row tells whether there is a next page.
    const { rows, correctedQuery } = await this.findMatches(q, {
      filters,
      after,
      limit: limit + 1,
    });
    const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      titles: rows.slice(0, limit).map(toTitleSummary),
      nextCursor: lastRow
        ? encodeCursor({
            isExact: lastRow.isExact,
            popularity: lastRow.popularity,
            id: lastRow.id,
            correctedQuery,
          })
        : null,
      correctedQuery,
    };
  }

  /** Lists every genre. Posters that no earlier genre shows come first, so that the tiles differ. */
  async getGenres(): Promise<GenreList> {
    const posters = await this.repository.findGenrePosters(POSTER_CANDIDATES_PER_GENRE);
    const shownIds = new Set<string>();
    const genres = GENRES.map((genre) => {
      const selected = posters
        .filter((poster) => poster.genre === genre)
        .toSorted((left, right) => Number(shownIds.has(left.id)) - Number(shownIds.has(right.id)))
        .slice(0, POSTERS_PER_GENRE);
      for (const { id } of selected) shownIds.add(id);
      const posterUrls = selected.flatMap(
        ({ id, posterUrl }) => getImagePath('titles', id, posterUrl) ?? [],
      );
      return { genre, posterUrls };
    });
    return { genres };
  }

  private async findMatches(text: string, page: PageRequest): Promise<Matches> {
    if (text.trim() === '')
      return { rows: await this.repository.findAll(page), correctedQuery: null };

    const ean = normalizeBarcode(text);
    if (ean !== null) {
      return { rows: await this.repository.findByBarcode(ean, page), correctedQuery: null };
    }

    const previousCorrection = page.after?.correctedQuery ?? null;
    const words = splitWords(previousCorrection ?? text);
    if (words.length === 0) return { rows: [], correctedQuery: null };

    const rows = await this.repository.findByWords(words, page);
    if (page.after || rows.some((row) => row.hasAllWords)) {
      return { rows, correctedQuery: previousCorrection };
    }

    const correctedQuery = rows[0]
      ? respaceQuery(text, rows[0])
      : await this.correctTypo(words, page);
    if (correctedQuery === null) return { rows, correctedQuery };
    return {
      rows: await this.repository.findByWords(splitWords(correctedQuery), page),
      correctedQuery,
    };
  }

  private async correctTypo(words: string[], { filters }: PageRequest): Promise<string | null> {
    // A query that only the filters leave empty is spelled correctly.
    if (Object.values(filters).some((value) => value !== undefined)) {
      const unfiltered = await this.repository.findByWords(words, {
        filters: {},
        after: null,
        limit: 1,
      });
      if (unfiltered.length > 0) return null;
    }
    return this.corrector.correctQuery(words, filters);
  }
}

/** "starwars" equals one title. With that title's spaces, the query also finds its sequels. */
function respaceQuery(text: string, { title, originalTitle }: SearchRow): string {
  const name = getTitleKey(title) === getTitleKey(text) ? title : (originalTitle ?? title);
  return splitWords(name).join(' ');
}

function toTitleSummary(row: SearchRow): TitleSummary {
  const { id, title, originalTitle, year, mediaType, posterUrl } = row;
  return withPosterPath({ id, title, originalTitle, year, mediaType, posterUrl });
}
