import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import type { Genre } from '../domain/vocabulary.js';
import { getImagePath } from '../images/image-path.js';
import type { Edition, IncludedTitle } from './catalog.dto.js';
import { editions, includedTitles } from './catalog.tables.js';

type LinkedTitle = IncludedTitle & {
  tmdbId: number | null;
  posterUrl: string | null;
  genres: Genre[];
};
type EditionRow = typeof editions.$inferSelect & { linkedTitles: LinkedTitle[] };

interface EditionQuery {
  execute(placeholders: Record<string, unknown>): Promise<EditionRow[]>;
}

const linkedTitles = sql<LinkedTitle[]>`(
  SELECT coalesce(json_agg(json_build_object(
    'titleId', titles.id, 'seasonNumbers', season_numbers, 'title', titles.title,
    'originalTitle', original_title, 'year', titles.year, 'mediaType', titles.media_type,
    'tmdbId', tmdb_id, 'posterUrl', poster_url, 'genres', titles.genres
  ) ORDER BY position, titles.id), '[]')
  FROM included_titles JOIN titles ON titles.id = title_id
  WHERE edition_id = editions.id
)`;

@Injectable()
export class EditionsRepository {
  private readonly barcodeQuery: EditionQuery;
  private readonly idsQuery: EditionQuery;
  private readonly titleIdsQuery: EditionQuery;

  constructor(@InjectDatabase() private readonly database: Database) {
    const ids = sql.placeholder('ids');
    const editionIdsOfTitles = database
      .select({ id: includedTitles.editionId })
      .from(includedTitles)
      .where(sql`${includedTitles.titleId} = ANY(${ids})`);

    this.barcodeQuery = this.prepareQuery('by_barcode', eq(editions.ean, sql.placeholder('ean')));
    this.idsQuery = this.prepareQuery('by_ids', sql`${editions.id} = ANY(${ids})`);
    this.titleIdsQuery = this.prepareQuery('by_titles', inArray(editions.id, editionIdsOfTitles));
  }

  async findByBarcode(ean: string): Promise<Edition[]> {
    return (await this.barcodeQuery.execute({ ean })).map(toEdition);
  }

  async findByIds(ids: string[]): Promise<Edition[]> {
    return (await this.idsQuery.execute({ ids })).map(toEdition);
  }

  async findByTitleIds(ids: string[]): Promise<Edition[]> {
    return (await this.titleIdsQuery.execute({ ids })).map(toEdition);
  }

  private prepareQuery(name: string, condition: SQL): EditionQuery {
    return this.database
      .select({ ...getTableColumns(editions), linkedTitles })
      .from(editions)
      .where(condition)
      .orderBy(sql`${editions.releaseDate} DESC NULLS LAST`, editions.title, editions.id)
      .prepare(`editions_${name}`);
  }
}

function toEdition(row: EditionRow): Edition {
  const [firstTitle] = row.linkedTitles;
  const posterPath = firstTitle && getImagePath('titles', firstTitle.titleId, firstTitle.posterUrl);
  return {
    id: row.id,
    ean: row.ean,
    title: row.title,
    editionName: row.editionName,
    format: row.format,
    includedFormats: row.includedFormats,
    publisher: row.publisher,
    region: row.region,
    releaseDate: row.releaseDate,
    coverUrl: getImagePath('editions', row.id, row.coverUrl) ?? posterPath ?? null,
    tmdbId: firstTitle?.tmdbId ?? null,
    mediaType: row.mediaType,
    year: row.year ?? firstTitle?.year ?? null,
    genres: [...new Set([...row.genres, ...row.linkedTitles.flatMap((title) => title.genres)])],
    source: 'catalog',
    ownerId: null,
    includedTitles: row.linkedTitles.map(toIncludedTitle),
  };
}

function toIncludedTitle(linkedTitle: LinkedTitle): IncludedTitle {
  const { titleId, seasonNumbers, title, originalTitle, year, mediaType } = linkedTitle;
  return { titleId, seasonNumbers, title, originalTitle, year, mediaType };
}
