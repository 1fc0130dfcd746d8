import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { editions, titles } from '../catalog/catalog.tables.js';
import { type Database, InjectDatabase } from '../database/database.js';
import type { ImageOwner } from './image-path.js';

@Injectable()
export class ImagesRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Only staff jobs write these columns, so no request can choose what the server downloads. */
  async findSourceUrl(owner: ImageOwner, id: string): Promise<string | null> {
    const [table, url] =
      owner === 'titles' ? [titles, titles.posterUrl] : [editions, editions.coverUrl];
    const [row] = await this.database.select({ url }).from(table).where(eq(table.id, id));
    return row?.url ?? null;
  }
}
