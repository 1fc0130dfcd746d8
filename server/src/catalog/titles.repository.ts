import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { isAnyOf } from '../database/is-any-of.js';
import type { MediaType } from '../domain/vocabulary.js';
import { getImagePath } from '../images/image-path.js';
import type { Title } from './catalog.dto.js';
import { titles } from './catalog.tables.js';

export type TitleDetails = Omit<Title, 'editions'>;

export const titleSummaryColumns = {
  id: titles.id,
  title: titles.title,
  originalTitle: titles.originalTitle,
  year: titles.year,
  mediaType: titles.mediaType,
  posterUrl: titles.posterUrl,
};

/** Replaces the poster's source URL with its path on this API. */
export function withPosterPath<Row extends { id: string; posterUrl: string | null }>(
  row: Row,
): Row {
  return { ...row, posterUrl: getImagePath('titles', row.id, row.posterUrl) };
}

@Injectable()
export class TitlesRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  findByIds(ids: string[]): Promise<TitleDetails[]> {
    return this.findWhere(isAnyOf(titles.id, ids));
  }

  findByTmdbId(tmdbId: number, mediaType?: MediaType): Promise<TitleDetails[]> {
    return this.findWhere(
      and(eq(titles.tmdbId, tmdbId), mediaType && eq(titles.mediaType, mediaType)),
    );
  }

  private async findWhere(condition: SQL | undefined): Promise<TitleDetails[]> {
    const rows = await this.database
      .select({
        ...titleSummaryColumns,
        tmdbId: titles.tmdbId,
        overview: titles.overview,
        runtime: titles.runtime,
        seasons: titles.seasons,
        genres: titles.genres,
        cast: titles.cast,
      })
      .from(titles)
      .where(condition);
    return rows.map(withPosterPath);
  }
}
