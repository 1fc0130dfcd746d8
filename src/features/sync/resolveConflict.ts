import type { OwnedItem } from '../../database/collectionItem';
import {
  buildRemoveAllConflicts,
  buildUpdateConflicts,
  type Conflict,
} from '../../database/conflicts';
import type { Database } from '../../database/database';
import { buildSaveEditions } from '../../database/editions';
import { createItem, markAsEdited } from '../../database/itemEdits';
import { findItem } from '../../database/itemQueries';
import { buildSaveItems } from '../../database/itemRows';
import { findAccountItemsOfEditions } from '../../database/syncItems';
import { copyValues } from './itemValues';

/** Returns the item that a restore would change, or null when a restore would add one. */
export async function findWinningItem(
  database: Database,
  { userId, itemId, losingItem }: Conflict,
): Promise<OwnedItem | null> {
  const [item] = await findAccountItemsOfEditions(database, userId, [losingItem.editionId]);
  return item ?? findItem(database, itemId);
}

/** Saves the losing values as a new edit. A deletion is final, so they then become a new item. */
export function restoreConflict(database: Database, conflict: Conflict): Promise<void> {
  return database.runExclusive(async () => {
    const { losingItem, userId } = conflict;
    const target = (await findWinningItem(database, conflict)) ?? {
      ...createItem(losingItem.edition, {}, userId),
      addedAt: losingItem.addedAt,
    };
    await database.write(
      [
        ...buildSaveEditions([losingItem.edition]),
        ...buildSaveItems([markAsEdited(copyValues(losingItem, target))]),
        ...buildUpdateConflicts([], [conflict.id]),
      ],
      'edit',
    );
  });
}

export function dismissConflict(database: Database, conflict: Conflict): Promise<void> {
  return database.runExclusive(() =>
    database.write(buildUpdateConflicts([], [conflict.id]), 'edit'),
  );
}

export function dismissAllConflicts(database: Database, userId: string): Promise<void> {
  return database.runExclusive(() => database.write(buildRemoveAllConflicts(userId), 'edit'));
}
