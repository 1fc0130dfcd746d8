import { v4 as createUuid } from 'uuid';

import type { Edition } from '../api/types';
import { MAX_QUANTITY } from '../lib/domain';
import type { SqlStatement } from '../services/storage';
import {
  type CollectionItem,
  DEFAULT_ITEM_FIELDS,
  type ItemFields,
  type OwnedItem,
} from './collectionItem';
import type { Database } from './database';
import { buildSaveEditions } from './editions';
import { findItem, findItemsOfEdition } from './itemQueries';
import { buildRemoveItems, buildSaveItems } from './itemRows';
import { getSignedInUserId } from './signedInAccount';

/** With `duplicate`, nothing was written and `item` is the one that already has the edition. */
export interface SaveResult {
  status: 'saved' | 'duplicate';
  item: OwnedItem;
}

export function createItem(
  edition: Edition,
  fields: Partial<ItemFields>,
  userId: string | null,
): OwnedItem {
  const now = new Date().toISOString();
  return {
    ...DEFAULT_ITEM_FIELDS,
    ...fields,
    id: createUuid(),
    userId,
    editionId: edition.id,
    edition,
    addedAt: now,
    updatedAt: now,
    deletedAt: null,
    syncState: userId === null ? 'local' : 'pending',
    mutationId: createUuid(),
    isHidden: false,
  };
}

/** The new `updatedAt` follows the edited version's even when this device's clock is behind. */
export function markAsEdited<Item extends CollectionItem>(item: Item): Item {
  return {
    ...item,
    updatedAt: new Date(Math.max(Date.now(), Date.parse(item.updatedAt) + 1)).toISOString(),
    syncState: item.userId === null ? 'local' : 'pending',
    mutationId: createUuid(),
  };
}

async function getItem(database: Database, id: string): Promise<OwnedItem> {
  const item = await findItem(database, id);
  if (item === null) throw new Error(`no collection item has id ${id}`);
  return item;
}

export function addItem(
  database: Database,
  edition: Edition,
  fields: Partial<ItemFields> = {},
): Promise<SaveResult> {
  return database.runExclusive(async () => {
    const [existingItem] = await findItemsOfEdition(database, edition);
    if (existingItem) return { status: 'duplicate', item: existingItem };

    const item = createItem(edition, fields, await getSignedInUserId(database));
    await database.write([...buildSaveEditions([edition]), ...buildSaveItems([item])], 'edit');
    return { status: 'saved', item };
  });
}

/** `edition` moves the item to another edition, or replaces the values of its manual edition. */
export function updateItem(
  database: Database,
  id: string,
  { edition, ...fields }: Partial<ItemFields> & { edition?: Edition },
): Promise<SaveResult> {
  return database.runExclusive(async () => {
    const current = await getItem(database, id);
    if (edition && (edition.id !== current.editionId || edition.ean !== current.edition.ean)) {
      const otherItem = (await findItemsOfEdition(database, edition)).find(
        (item) => item.id !== id,
      );
      if (otherItem) return { status: 'duplicate', item: otherItem };
    }

    const newEdition = edition ?? current.edition;
    const item = markAsEdited({
      ...current,
      ...fields,
      editionId: newEdition.id,
      edition: newEdition,
    });
    await database.write(
      [...buildSaveEditions(edition ? [edition] : []), ...buildSaveItems([item])],
      'edit',
    );
    return { status: 'saved', item };
  });
}

/** Writes nothing when the new quantity would be below 1 or above MAX_QUANTITY. */
export function changeQuantity(
  database: Database,
  id: string,
  difference: number,
): Promise<{ status: 'saved' | 'out_of_range'; item: OwnedItem }> {
  return database.runExclusive(async () => {
    const current = await getItem(database, id);
    const quantity = current.quantity + difference;
    if (quantity < 1 || quantity > MAX_QUANTITY) return { status: 'out_of_range', item: current };

    const item = markAsEdited({ ...current, quantity });
    await database.write(buildSaveItems([item]), 'edit');
    return { status: 'saved', item };
  });
}

/** An account's item stays as a tombstone, which sync sends to the server. */
function buildDeleteItem(item: OwnedItem): SqlStatement[] {
  if (item.userId === null) return buildRemoveItems([item.id]);
  const edited = markAsEdited(item);
  return buildSaveItems([{ ...edited, deletedAt: edited.updatedAt }]);
}

export function deleteItem(database: Database, id: string): Promise<void> {
  return database.runExclusive(async () => {
    const current = await findItem(database, id);
    if (current !== null) await database.write(buildDeleteItem(current), 'edit');
  });
}

/** Deletes the item `sourceId` and adds `quantity` copies to `targetId`, in one transaction. */
export function mergeItems(
  database: Database,
  { sourceId, targetId, quantity }: { sourceId: string; targetId: string; quantity: number },
): Promise<OwnedItem> {
  return database.runExclusive(async () => {
    const source = await getItem(database, sourceId);
    const target = await getItem(database, targetId);
    const item = markAsEdited({ ...target, quantity: target.quantity + quantity });
    await database.write([...buildDeleteItem(source), ...buildSaveItems([item])], 'edit');
    return item;
  });
}
