import { HttpStatus, Injectable } from '@nestjs/common';
import { type Edition, idSchema } from '../catalog/catalog.dto.js';
import { ApiError } from '../http/api-error.js';
import { ItemEditionsService } from '../sync/item-editions.service.js';
import type { ItemRow } from '../sync/sync.tables.js';
import { selectEntries } from './listing.js';
import type { ListingQuery } from './web.dto.js';
import { WebRepository } from './web.repository.js';

export const PAGE_SIZE = 60;

export type OwnedItem = ItemRow & { edition: Edition };

export interface Listing {
  items: OwnedItem[];
  /** The request's query, with `page` limited to `pageCount`. */
  query: ListingQuery;
  pageCount: number;
  /** The sum of the quantities of all the matching items. */
  discCount: number;
  isCollectionEmpty: boolean;
}

@Injectable()
export class WebService {
  constructor(
    private readonly repository: WebRepository,
    private readonly itemEditionsService: ItemEditionsService,
  ) {}

  async getListing(userId: string, query: ListingQuery): Promise<Listing> {
    const entries = await this.repository.findListingEntries(userId);
    const matches = selectEntries(entries, query);
    const pageCount = Math.max(Math.ceil(matches.length / PAGE_SIZE), 1);
    const page = Math.min(query.page, pageCount);
    const ids = matches.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(({ id }) => id);
    return {
      items: await this.getItems(userId, ids),
      query: { ...query, page },
      pageCount,
      discCount: matches.reduce((sum, entry) => sum + entry.quantity, 0),
      isCollectionEmpty: entries.length === 0,
    };
  }

  async getItem(userId: string, id: string): Promise<OwnedItem> {
    const [item] = idSchema.safeParse(id).success ? await this.getItems(userId, [id]) : [];
    if (!item) throw new ApiError(HttpStatus.NOT_FOUND, 'item_not_found', 'No item has this id');
    return item;
  }

  /** Returns the items in the order of `ids`. */
  private async getItems(userId: string, ids: string[]): Promise<OwnedItem[]> {
    const rows = await this.repository.findItems(userId, ids);
    const editions = await this.itemEditionsService.getEditions(rows);
    const editionsById = new Map(editions.map((edition) => [edition.id, edition]));
    return rows
      .sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id))
      .flatMap((row) => {
        const edition = editionsById.get(row.editionId);
        return edition ? [{ ...row, edition }] : [];
      });
  }
}
