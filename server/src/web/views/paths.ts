import type { ImageWidth } from '../../images/images.dto.js';
import { type ListingQuery, listingQuerySchema } from '../web.dto.js';
import type { OwnedItem } from '../web.service.js';

const DEFAULT_QUERY = listingQuerySchema.parse({});

function formatQuery(query: ListingQuery): string {
  const entries = Object.entries(query)
    .filter(([name, value]) => value !== DEFAULT_QUERY[name as keyof ListingQuery])
    .map(([name, value]): [string, string] => [name, String(value)]);
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
}

export function getListingPath(query: ListingQuery): string {
  return `/web${formatQuery(query)}`;
}

/** The item's page keeps the query, so that its back link returns to the same listing. */
export function getItemPath(item: OwnedItem, query: ListingQuery): string {
  return `/web/items/${item.id}${formatQuery(query)}`;
}

export function getCoverPath(item: OwnedItem, width: ImageWidth): string | null {
  if (item.personalCoverKey) return `/web/covers/${item.personalCoverKey}?width=${width}`;
  return item.edition.coverUrl && `${item.edition.coverUrl}&width=${width}`;
}
