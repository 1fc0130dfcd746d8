import { randomUUID } from 'node:crypto';
import type { ItemState } from './sync.tables.js';

export interface MergeInput {
  changes: ItemState[];
  /** Every stored item that has the id of a change, or is undeleted and has its edition or barcode. */
  storedItems: ItemState[];
  now: Date;
}

export interface MergeResult {
  /** The items to write, deletions first. */
  changedItems: ItemState[];
  /** The changes that won. The others are superseded. */
  appliedMutationIds: Set<string>;
}

function isWinningChange(change: ItemState, stored: ItemState | undefined): boolean {
  if (!stored) return true;
  if (stored.deletedAt) return false;
  return change.deletedAt !== null || change.updatedAt > stored.updatedAt;
}

/**
 * A time in the future is stored as `now`, or a fast clock would beat later edits. The result
 * stays after the replaced state, so an item's updatedAt only ever increases.
 */
function clampTimestamps(change: ItemState, stored: ItemState | undefined, now: Date): ItemState {
  const earliestTime = stored ? stored.updatedAt.getTime() + 1 : -Infinity;
  const clampedTime = Math.min(change.updatedAt.getTime(), now.getTime());
  const updatedAt = new Date(Math.max(clampedTime, earliestTime));
  return { ...change, updatedAt, deletedAt: change.deletedAt && updatedAt };
}

/** Two devices that save one unknown barcode by hand give the same disc two edition ids. */
function getDiscKey({ editionId, manualEdition }: ItemState): string {
  return manualEdition?.ean ? `${manualEdition.ean}:${manualEdition.format}` : editionId;
}

const UNIQUE_KEY_GETTERS = [(item: ItemState): string => item.editionId, getDiscKey];

/** Returns a tombstone for each undeleted item that shares its key with a later one. */
function replaceDuplicates(
  items: ItemState[],
  getKey: (item: ItemState) => string,
  now: Date,
): ItemState[] {
  const liveItems = items.filter((item) => item.deletedAt === null);
  const groups = Map.groupBy(liveItems, getKey);

  return [...groups.values()].flatMap((group) => {
    const survivor = group.reduce((latest, item) =>
      item.updatedAt > latest.updatedAt ? item : latest,
    );
    return group
      .filter((item) => item !== survivor)
      .map((item) => ({
        ...item,
        mutationId: randomUUID(),
        deletedAt: now,
        replacedByItemId: survivor.id,
      }));
  });
}

/**
 * Applies the conflict rules: the later updatedAt wins, a deletion beats an edit, and an edition
 * has one undeleted item. The last rule runs after all changes, so that one push can delete an
 * item and add its edition again.
 */
export function mergeChanges({ changes, storedItems, now }: MergeInput): MergeResult {
  const itemsById = new Map(storedItems.map((item) => [item.id, item]));
  const appliedMutationIds = new Set<string>();

  for (const change of changes) {
    const stored = itemsById.get(change.id);
    if (isWinningChange(change, stored)) {
      itemsById.set(change.id, clampTimestamps(change, stored, now));
      appliedMutationIds.add(change.mutationId);
    } else if (change.deletedAt) {
      // The item is already deleted, which is the state that the change asks for.
      appliedMutationIds.add(change.mutationId);
    }
  }

  for (const getKey of UNIQUE_KEY_GETTERS) {
    for (const tombstone of replaceDuplicates([...itemsById.values()], getKey, now)) {
      const replacedItem = itemsById.get(tombstone.id);
      if (replacedItem) appliedMutationIds.delete(replacedItem.mutationId);
      itemsById.set(tombstone.id, tombstone);
    }
  }

  const unchangedItems = new Set(storedItems);
  const changedItems = [...itemsById.values()]
    .filter((item) => !unchangedItems.has(item))
    .sort((left, right) => Number(left.deletedAt === null) - Number(right.deletedAt === null));
  return { changedItems, appliedMutationIds };
}
