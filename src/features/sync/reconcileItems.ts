import type { OwnedItem } from '../../database/collectionItem';
import type { Conflict } from '../../database/conflicts';
import type { ServerItem } from '../../database/syncItems';
import { toLocalItem } from './itemMapping';
import { hasSameValues } from './itemValues';

/** The server's answer to each pushed edit, by mutation id. */
export type PushOutcomes = ReadonlyMap<string, 'applied' | 'superseded'>;

export interface ReconcileInput {
  userId: string;
  serverItems: ServerItem[];
  outcomes: PushOutcomes;
  /** The account's items that the server items name, or that have one of their editions. */
  localItems: OwnedItem[];
  resentItemIds: ReadonlySet<string>;
  /** The stored conflicts of the server items. */
  conflicts: Conflict[];
}

export interface Reconciliation {
  savedItems: OwnedItem[];
  removedItemIds: string[];
  deferredItems: ServerItem[];
  addedConflicts: Conflict[];
  removedConflictIds: string[];
}

/** True also for an edit that was made while the item's previous edit was being pushed. */
function hasUnansweredEdit(item: OwnedItem | undefined, outcomes: PushOutcomes): boolean {
  return item?.syncState === 'pending' && !outcomes.has(item.mutationId);
}

function getConflict(
  serverItem: ServerItem,
  localItem: OwnedItem,
  { userId, outcomes, resentItemIds }: ReconcileInput,
): Conflict | null {
  if (localItem.deletedAt !== null) return null;
  const conflict = { id: localItem.mutationId, userId, losingItem: localItem };
  if (serverItem.replacedByItemId !== null) {
    return { ...conflict, itemId: serverItem.replacedByItemId, reason: 'duplicate' };
  }
  // A resent item that loses was only out of date: the user did not edit it.
  if (outcomes.get(localItem.mutationId) !== 'superseded' || resentItemIds.has(localItem.id)) {
    return null;
  }
  return { ...conflict, itemId: localItem.id, reason: serverItem.deletedAt ? 'deleted' : 'edited' };
}

/** A conflict is obsolete when its item has the same values, or when the user deleted the item. */
function findObsoleteConflicts(
  conflicts: Conflict[],
  currentItems: OwnedItem[],
  { localItems, outcomes, resentItemIds }: ReconcileInput,
): Conflict[] {
  const itemsById = new Map(currentItems.map((item) => [item.id, item]));
  const deletedHereIds = new Set(
    localItems
      .filter((item) => item.deletedAt !== null && outcomes.has(item.mutationId))
      .filter((item) => !resentItemIds.has(item.id))
      .map((item) => item.id),
  );
  return conflicts.filter(({ itemId, losingItem }) => {
    const item = itemsById.get(itemId);
    return (
      deletedHereIds.has(itemId) || (item?.deletedAt === null && hasSameValues(item, losingItem))
    );
  });
}

/**
 * Decides what to store for the server's copies of items. The server settles every conflict, so
 * its copy replaces the local one unless that has an edit which the server has not answered.
 */
export function reconcileItems(input: ReconcileInput): Reconciliation {
  const { userId, serverItems, outcomes, localItems } = input;
  const localItemsById = new Map(localItems.map((item) => [item.id, item]));
  const liveItemsByEditionId = new Map(
    localItems.filter((item) => item.deletedAt === null).map((item) => [item.editionId, item]),
  );
  const savedItems: OwnedItem[] = [];
  const removedItemIds: string[] = [];
  const deferredItems: ServerItem[] = [];
  const addedConflicts: Conflict[] = [];

  for (const serverItem of serverItems) {
    const localItem = localItemsById.get(serverItem.id);
    const isDeleted = serverItem.deletedAt !== null;
    if (hasUnansweredEdit(localItem, outcomes) || (isDeleted && !localItem)) continue;

    const conflict = localItem && getConflict(serverItem, localItem, input);
    if (conflict) addedConflicts.push(conflict);

    const item = toLocalItem(serverItem, localItem, userId);
    const itemOfEdition = isDeleted ? undefined : liveItemsByEditionId.get(item.editionId);
    if (hasUnansweredEdit(itemOfEdition, outcomes)) {
      // The push of that edit decides which of the two items keeps the edition.
      deferredItems.push({ ...serverItem, edition: item.edition });
      removedItemIds.push(item.id);
      continue;
    }
    // Another item of this edition has changed on the server too, and the pull brings it back.
    if (itemOfEdition && itemOfEdition.id !== item.id) removedItemIds.push(itemOfEdition.id);
    savedItems.push(item);
  }

  // A removed row can hold the very values that lost, so it must not be compared with them.
  const removedIds = new Set(removedItemIds);
  const currentItems = [...localItems.filter((item) => !removedIds.has(item.id)), ...savedItems];
  const allConflicts = [...input.conflicts, ...addedConflicts];
  const removedConflictIds = findObsoleteConflicts(allConflicts, currentItems, input).map(
    (conflict) => conflict.id,
  );
  return { savedItems, removedItemIds, deferredItems, addedConflicts, removedConflictIds };
}
