import { normalizeBarcode } from '../domain/barcode.js';
import { getTitleSortKey, normalizeText } from '../domain/text.js';
import { type Format, FORMATS } from '../domain/vocabulary.js';
import type { ListingQuery } from './web.dto.js';

/** What finding and sorting need from one item. */
export interface ListingEntry {
  id: string;
  quantity: number;
  favorite: boolean;
  addedAt: Date;
  title: string;
  format: Format;
  includedFormats: Format[];
  ean: string | null;
  year: number | null;
  /** The edition's name, and the French and original names of its titles. */
  otherNames: string;
}

/** The lowest rank comes first, and equal ranks are in title order. */
const RANKS: Record<ListingQuery['sort'], (entry: ListingEntry) => number> = {
  title: () => 0,
  added: (entry) => -entry.addedAt.getTime(),
  year: (entry) => -(entry.year ?? 0),
  format: (entry) => FORMATS.indexOf(entry.format),
};

function matchesFilter(entry: ListingEntry, filter: ListingQuery['filter']): boolean {
  if (filter === 'all') return true;
  if (filter === 'favorites') return entry.favorite;
  return entry.format === filter || entry.includedFormats.includes(filter);
}

function findByText(entries: ListingEntry[], text: string): ListingEntry[] {
  if (text === '') return entries;
  const ean = normalizeBarcode(text);
  if (ean) return entries.filter((entry) => entry.ean === ean);

  const words = normalizeText(text).split(' ');
  return entries.filter((entry) => {
    // With the spaces removed, both "spiderman" and "spider man" find Spider-Man.
    const names = normalizeText(`${entry.title} ${entry.otherNames}`).replaceAll(' ', '');
    return words.every((word) => names.includes(word));
  });
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/**
 * Sorts here and not in SQL, because the sort key is the app's own function, and a stored key
 * would go stale when a catalog import renames an edition.
 */
export function selectEntries(entries: ListingEntry[], query: ListingQuery): ListingEntry[] {
  const filtered = entries.filter((entry) => matchesFilter(entry, query.filter));
  return findByText(filtered, query.q)
    .map((entry) => ({ entry, rank: RANKS[query.sort](entry), key: getTitleSortKey(entry.title) }))
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        compareText(left.key, right.key) ||
        (left.entry.year ?? 0) - (right.entry.year ?? 0) ||
        compareText(left.entry.id, right.entry.id),
    )
    .map(({ entry }) => entry);
}
