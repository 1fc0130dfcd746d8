import type { Database } from '../../database/database';
import { countFilterMatches, NO_FILTERS } from '../../database/listing';
import {
  type CollectionTotals,
  countItemsAddedBetween,
  getCollectionTotals,
} from '../../database/stats';
import { type GenreShare, getGenreShares, getRecentMonths } from './statsRules';

export interface MonthCount {
  start: Date;
  itemCount: number;
}

export interface Stats {
  totals: CollectionTotals;
  genreShares: GenreShare[];
  months: MonthCount[];
}

export async function loadStats(database: Database, now: Date): Promise<Stats> {
  const [totals, filterCounts, months] = await Promise.all([
    getCollectionTotals(database),
    countFilterMatches(database, { filters: NO_FILTERS, findText: '' }),
    Promise.all(
      getRecentMonths(now).map(async ({ start, end }) => ({
        start,
        itemCount: await countItemsAddedBetween(database, start, end),
      })),
    ),
  ]);
  return { totals, genreShares: getGenreShares(filterCounts), months };
}
