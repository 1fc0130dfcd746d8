import type { Edition } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import type { Database } from '../../database/database';
import {
  countListedItems,
  findListedItems,
  type ListingQuery,
  NO_FILTERS,
} from '../../database/listing';
import { toCalendarDate } from '../../lib/calendarDate';
import { type ExportLanguage, type ExportRow, formatCollectionCsv } from '../../lib/domain';

const ALL_BY_TITLE: ListingQuery = {
  sort: { key: 'title', direction: 'ascending' },
  filters: NO_FILTERS,
  findText: '',
};

export interface ExportOverview {
  itemCount: number;
  firstEditions: Edition[];
}

export async function loadExportOverview(
  database: Database,
  editionCount: number,
): Promise<ExportOverview> {
  const items = await findListedItems(database, ALL_BY_TITLE, { offset: 0, limit: editionCount });
  return {
    itemCount: await countListedItems(database),
    firstEditions: items.map((item) => item.edition),
  };
}

function toExportRow({ edition, ...item }: OwnedItem): ExportRow {
  return { ...edition, ...item };
}

export function getExportFileName(): string {
  return `cinerayon-collection-${toCalendarDate(new Date())}.csv`;
}

/** Returns the CSV text of every item of the grid, from SQLite alone. */
export async function buildCollectionCsv(
  database: Database,
  language: ExportLanguage,
): Promise<string> {
  const items = await database.runExclusive(async () =>
    findListedItems(database, ALL_BY_TITLE, { offset: 0, limit: await countListedItems(database) }),
  );
  return formatCollectionCsv(items.map(toExportRow), language);
}
