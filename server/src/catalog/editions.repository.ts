import { Injectable } from '@nestjs/common';
import { inArray, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { getImagePath } from '../images/image-path.js';
import type { Edition, IncludedTitle } from './catalog.dto.js';
import { editions, includedTitles } from './catalog.tables.js';
import {
  type EditionRow,
  type LinkedTitle,
  type PreparedEditionQuery,
  selectEditions,
  selectEditionsByBarcode,
} from './select-editions.js';

@Injectable()
export class EditionsRepository {
  private readonly barcodeQuery: PreparedEditionQuery;
  private readonly idsQuery: PreparedEditionQuery;
  private readonly titleIdsQuery: PreparedEditionQuery;

  constructor(@InjectDatabase() database: Database) {
    const ids = sql.placeholder('ids');
    const editionIdsOfTitles = database
      .select({ id: includedTitles.editionId })
      .from(includedTitles)
      .where(sql`${includedTitles.titleId} = ANY(${ids})`);

    this.barcodeQuery = selectEditionsByBarcode(database).prepare('editions_by_barcode');
    this.idsQuery = selectEditions(database, sql`${editions.id} = ANY(${ids})`).prepare(
      'editions_by_ids',
    );
    this.titleIdsQuery = selectEditions(database, inArray(editions.id, editionIdsOfTitles)).prepare(
      'editions_by_titles',
    );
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
