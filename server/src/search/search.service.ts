import { Injectable } from '@nestjs/common';
import { and, arrayContains, desc, like } from 'drizzle-orm';
import { titles } from '../catalog/catalog.tables.js';
import { titleSummaryColumns, withPosterPath } from '../catalog/titles.repository.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { normalizeText } from '../domain/text.js';
import { GENRES } from '../domain/vocabulary.js';
import type { GenreList, SearchPage, SearchQuery } from './search.dto.js';

@Injectable()
export class SearchService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async searchTitles({ q, genre, limit }: SearchQuery): Promise<SearchPage> {
    const rows = await this.database
      .select(titleSummaryColumns)
      .from(titles)
      .where(
        and(
          like(titles.normalizedTitle, `%${normalizeText(q)}%`),
          genre && arrayContains(titles.genres, [genre]),
        ),
      )
      .orderBy(desc(titles.popularity))
      .limit(limit);
    return { titles: rows.map(withPosterPath), nextCursor: null, correctedQuery: null };
  }

  async getGenres(): Promise<GenreList> {
    const genres = GENRES.map(async (genre) => {
      const page = await this.searchTitles({ q: '', genre, limit: 3 });
      return { genre, posterUrls: page.titles.flatMap((title) => title.posterUrl ?? []) };
    });
    return { genres: await Promise.all(genres) };
  }
}
