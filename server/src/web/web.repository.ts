import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { isAnyOf } from '../database/is-any-of.js';
import { collectionItems, type ItemRow } from '../sync/sync.tables.js';
import type { ListingEntry } from './listing.js';

const LISTING_QUERY = `
  SELECT item.id, item.quantity, item.favorite, item.added_at AS "addedAt",
    coalesce(editions.title, manual_edition ->> 'title') AS title,
    coalesce(editions.format, manual_edition ->> 'format') AS format,
    coalesce(to_jsonb(editions.included_formats), manual_edition -> 'includedFormats')
      AS "includedFormats",
    coalesce(editions.ean, manual_edition ->> 'ean') AS ean,
    coalesce(editions.year, (manual_edition ->> 'year')::integer, linked.year) AS year,
    concat_ws(' ', editions.edition_name, manual_edition ->> 'editionName', linked.names)
      AS "otherNames"
  FROM collection_items item
  LEFT JOIN editions ON editions.id = item.edition_id AND manual_edition IS NULL
  CROSS JOIN LATERAL (
    SELECT (array_agg(titles.year ORDER BY link.position))[1] AS year,
      string_agg(concat_ws(' ', titles.title, titles.original_title), ' ') AS names
    FROM (
      SELECT title_id, position FROM included_titles WHERE edition_id = editions.id
      UNION ALL
      SELECT (value ->> 'titleId')::uuid, ordinality
      FROM jsonb_array_elements(manual_edition -> 'includedTitles') WITH ORDINALITY
    ) link
    CROSS JOIN LATERAL (SELECT * FROM titles WHERE id = link.title_id LIMIT 1) titles
  ) linked
  WHERE item.user_id = $1 AND item.deleted_at IS NULL
    AND (editions.id IS NOT NULL OR manual_edition IS NOT NULL)
`;

@Injectable()
export class WebRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async findListingEntries(userId: string): Promise<ListingEntry[]> {
    return (await this.database.$client.query<ListingEntry>(LISTING_QUERY, [userId])).rows;
  }

  findItems(userId: string, ids: string[]): Promise<ItemRow[]> {
    return this.database
      .select()
      .from(collectionItems)
      .where(
        and(
          eq(collectionItems.userId, userId),
          isAnyOf(collectionItems.id, ids),
          isNull(collectionItems.deletedAt),
        ),
      );
  }
}
