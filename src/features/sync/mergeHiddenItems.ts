import { v4 as createUuid } from 'uuid';

import { buildClearCursor } from '../../database/accounts';
import type { OwnedItem } from '../../database/collectionItem';
import { buildUpdateConflicts, type Conflict } from '../../database/conflicts';
import type { Database } from '../../database/database';
import { buildSaveEditions } from '../../database/editions';
import { findHiddenItems } from '../../database/hiddenItems';
import { markAsEdited } from '../../database/itemEdits';
import { buildRemoveItems, buildSaveItems } from '../../database/itemRows';
import { getSignedInUserId } from '../../database/signedInAccount';
import { findAccountItemsOfEditions } from '../../database/syncItems';
import { removeDuplicates } from '../../lib/arrays';
import { copyValues, hasSameValues } from './itemValues';

/** An item from another account gets new ids, since that account can pull the old ones again. */
function assignToAccount(item: OwnedItem, userId: string): OwnedItem {
  const getId = (id: string): string => (item.userId === null ? id : createUuid());
  const edition =
    item.edition.source === 'manual'
      ? { ...item.edition, id: getId(item.editionId), ownerId: userId }
      : item.edition;
  return {
    ...item,
    id: getId(item.id),
    userId,
    edition,
    editionId: edition.id,
    personalCoverKey: null,
    syncState: 'pending',
    mutationId: createUuid(),
    isHidden: false,
  };
}

/** One item remains for each edition. It has the later values, and the others become a conflict. */
function planMerge(
  newItems: OwnedItem[],
  accountItems: OwnedItem[],
  userId: string,
): { savedItems: OwnedItem[]; conflicts: Conflict[] } {
  const itemsByEditionId = new Map(accountItems.map((item) => [item.editionId, item]));
  const conflicts: Conflict[] = [];
  for (const item of newItems) {
    const existingItem = itemsByEditionId.get(item.editionId);
    if (existingItem === undefined) {
      itemsByEditionId.set(item.editionId, item);
    } else if (!hasSameValues(item, existingItem)) {
      const isLater = item.updatedAt > existingItem.updatedAt;
      if (isLater)
        itemsByEditionId.set(item.editionId, markAsEdited(copyValues(item, existingItem)));
      const losingItem = isLater ? existingItem : item;
      const id = losingItem.mutationId;
      conflicts.push({ id, userId, itemId: existingItem.id, reason: 'duplicate', losingItem });
    }
  }
  const unchangedItems = new Set(accountItems);
  const savedItems = [...itemsByEditionId.values()].filter((item) => !unchangedItems.has(item));
  return { savedItems, conflicts };
}

/** Moves every item that the signed-in account does not own into it. */
export function mergeHiddenItems(database: Database): Promise<void> {
  return database.runExclusive(async () => {
    const userId = await getSignedInUserId(database);
    if (userId === null) return;

    const hiddenItems = await findHiddenItems(database);
    const newItems = hiddenItems.map((item) => assignToAccount(item, userId));
    const editionIds = removeDuplicates(newItems.map((item) => item.editionId));
    const accountItems = await findAccountItemsOfEditions(database, userId, editionIds);
    const { savedItems, conflicts } = planMerge(newItems, accountItems, userId);
    const editions = savedItems.map((item) => item.edition);
    const previousOwnerIds = removeDuplicates(hiddenItems.flatMap((item) => item.userId ?? []));
    await database.write(
      [
        ...buildRemoveItems(hiddenItems.map((item) => item.id)),
        ...buildSaveEditions(editions.filter((edition) => edition.source === 'manual')),
        ...buildSaveItems(savedItems),
        ...buildUpdateConflicts(conflicts, []),
        ...previousOwnerIds.map(buildClearCursor),
      ],
      'edit',
    );
  });
}
