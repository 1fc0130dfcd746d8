import type { Edition } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import type { Database } from '../../database/database';
import { findLiveItems, isSameEdition } from '../../database/itemQueries';
import { groupBy } from '../../lib/arrays';
import { checkOwnership } from '../ownership/checkOwnership';
import { hasSameContent } from '../ownership/contentParts';
import type { Ownership } from '../ownership/getOwnershipStatus';
import { type DraftRow, getCaseKey, hasExportedId, identifiesEdition } from './draftRows';
import { type BatchOptions, mapInBatches } from './mapInBatches';

export interface OwnedMatch {
  /**
   * `certain`: the row is this item, and cannot be added. `likely`: the row is left out unless the
   * user adds it. `possible` and `other_edition`: the row is added unless the user leaves it out.
   */
  kind: 'certain' | 'likely' | 'possible' | 'other_edition';
  item: OwnedItem;
}

export interface CheckedRow extends DraftRow {
  match: OwnedMatch | null;
}

/**
 * Returns a constant-time lookup of the item that a row repeats exactly. Unlike the owned check,
 * it is certain of a manual edition with no barcode, so that a second import adds nothing.
 */
export async function loadSameItemFinder(
  database: Database,
  rows: DraftRow[],
): Promise<(row: DraftRow) => OwnedItem | undefined> {
  const items = await findLiveItems(database);
  const itemsByEditionId = groupBy(items, (item) => item.editionId);
  const itemsByBarcode = groupBy(items, (item) => item.edition.ean);
  // An item that one row names by id does not also stand for that row's namesakes.
  const rowEditionIds = new Set(rows.map((row) => row.edition?.id));
  const itemsByCaseKey = groupBy(
    items.filter(
      ({ edition }) =>
        edition.source === 'manual' && edition.ean === null && !rowEditionIds.has(edition.id),
    ),
    (item) => getCaseKey(item.edition),
  );

  function findByBarcode(edition: Edition): OwnedItem | undefined {
    return itemsByBarcode.get(edition.ean)?.find((item) => isSameEdition(item.edition, edition));
  }

  function findByCase(edition: Edition): OwnedItem | undefined {
    if (edition.source !== 'manual') return undefined;
    const isUnlinked = edition.includedTitles.length === 0;
    return itemsByCaseKey
      .get(getCaseKey(edition))
      ?.find(
        (item) =>
          item.edition.year === edition.year &&
          (isUnlinked || hasSameContent(edition, item.edition)),
      );
  }

  return ({ edition }) => {
    if (edition === null) return undefined;
    const [item] = itemsByEditionId.get(edition.id) ?? [];
    return item ?? (edition.ean === null ? findByCase(edition) : findByBarcode(edition));
  };
}

/** A row with a barcode can be an item that an earlier file, with no barcodes, added. */
function canBeSameDisc(row: DraftRow, { edition }: OwnedItem): boolean {
  const hasNoBarcode = edition.source === 'manual' && edition.ean === null;
  return !identifiesEdition(row) || (hasNoBarcode && !hasExportedId(row));
}

function findSimilarMatch(
  row: DraftRow & { edition: Edition },
  { status, items, possibleItems }: Ownership,
): OwnedMatch | null {
  const [item] = items;
  if (item === undefined) return null;
  if (status === 'same_edition') return { kind: 'certain', item };
  if (status === 'same_format') {
    const likelyItem = items.find((candidate) => canBeSameDisc(row, candidate));
    return likelyItem ? { kind: 'likely', item: likelyItem } : { kind: 'other_edition', item };
  }

  const uncertainItems = status === 'possible_match' ? items : possibleItems;
  const caseKey = getCaseKey(row.edition);
  const namesake = uncertainItems.find(({ edition }) => getCaseKey(edition) === caseKey);
  if (namesake && canBeSameDisc(row, namesake)) return { kind: 'likely', item: namesake };

  const possibleItem = uncertainItems.find(({ edition }) =>
    edition.includedFormats.includes(row.edition.format),
  );
  return possibleItem ? { kind: 'possible', item: possibleItem } : null;
}

/** Runs the owned check, in bulk. The rows are not compared with each other. */
async function checkSimilarItems(database: Database, rows: CheckedRow[]): Promise<CheckedRow[]> {
  const openRows = rows.filter(
    (row): row is CheckedRow & { edition: Edition } => row.edition !== null && row.match === null,
  );
  const ownerships = await checkOwnership(
    database,
    openRows.map(({ edition }) => ({ kind: 'edition', edition })),
  );
  const matches = new Map<CheckedRow, OwnedMatch | null>(
    openRows.map((row, index) => {
      const ownership = ownerships[index];
      return [row, ownership ? findSimilarMatch(row, ownership) : null];
    }),
  );
  return rows.map((row) => ({ ...row, match: row.match ?? matches.get(row) ?? null }));
}

/** Compares each row with the collection. It writes nothing. */
export async function checkRows(
  database: Database,
  rows: DraftRow[],
  options?: BatchOptions,
): Promise<CheckedRow[]> {
  const findSameItem = await loadSameItemFinder(database, rows);

  function checkSameItem(row: DraftRow): CheckedRow {
    const item = findSameItem(row);
    return { ...row, match: item ? { kind: 'certain', item } : null };
  }

  return mapInBatches(
    rows,
    (batch) => checkSimilarItems(database, batch.map(checkSameItem)),
    options,
  );
}
