import { Injectable } from '@nestjs/common';
import { TitleMatcher, type TitleReference } from '../catalog-import/title-matcher.js';
import type { TitleSummary } from '../catalog/catalog.dto.js';
import { editions, titles } from '../catalog/catalog.tables.js';
import { titleSummaryColumns, withPosterPath } from '../catalog/titles.repository.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { isAnyOf } from '../database/is-any-of.js';

@Injectable()
export class CollectionImportRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  loadTitleMatcher(references: TitleReference[]): Promise<TitleMatcher> {
    return TitleMatcher.load(this.database.$client, references);
  }

  async findEditionIds(barcodes: string[]): Promise<string[]> {
    const rows = await this.database
      .select({ id: editions.id })
      .from(editions)
      .where(isAnyOf(editions.ean, barcodes));
    return rows.map(({ id }) => id);
  }

  async findTitleSummaries(ids: string[]): Promise<TitleSummary[]> {
    const rows = await this.database
      .select(titleSummaryColumns)
      .from(titles)
      .where(isAnyOf(titles.id, ids));
    return rows.map(withPosterPath);
  }
}
