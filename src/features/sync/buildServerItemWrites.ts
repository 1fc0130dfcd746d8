import type { Edition } from '../../api/types';
import { buildUpdateConflicts, findConflictsOfItems } from '../../database/conflicts';
import { buildSaveEditions } from '../../database/editions';
import { buildRemoveItems, buildSaveItems } from '../../database/itemRows';
import {
  buildDeferItems,
  buildRemoveDeferredItems,
  buildReplaceItemId,
  findAccountItemsOfEditions,
  findItemsIncludingDeleted,
  findResentItemIds,
  type ServerItem,
} from '../../database/syncItems';
import { splitIntoChunks } from '../../lib/arrays';
import type { SqlStatement } from '../../services/storage';
import { type PushOutcomes, reconcileItems } from './reconcileItems';
import type { SyncRun } from './syncRun';

const EDITION_CHUNK_SIZE = 100;

/** Normalizing titles is the slowest step of a page, so it yields to the UI between chunks. */
async function buildSaveEditionsInChunks(editions: Edition[]): Promise<SqlStatement[]> {
  const statements: SqlStatement[] = [];
  for (const chunk of splitIntoChunks(editions, EDITION_CHUNK_SIZE)) {
    if (editions.length > EDITION_CHUNK_SIZE)
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    statements.push(...buildSaveEditions(chunk));
  }
  return statements;
}

/** Returns the statements that store `serverItems`. The caller holds the database lock. */
export async function buildServerItemWrites(
  { database, userId }: SyncRun,
  serverItems: ServerItem[],
  outcomes: PushOutcomes = new Map(),
): Promise<SqlStatement[]> {
  if (serverItems.length === 0) return [];
  const ids = serverItems.map((item) => item.id);
  const survivorIds = serverItems.flatMap((item) => item.replacedByItemId ?? []);
  const namedItems = await findItemsIncludingDeleted(database, [...ids, ...survivorIds]);
  const accountItems = namedItems.filter((item) => item.userId === userId);

  const heldEditionIds = new Set(
    accountItems.filter((item) => item.deletedAt === null).map((item) => item.editionId),
  );
  const otherEditionIds = serverItems
    .map((item) => item.editionId)
    .filter((editionId) => !heldEditionIds.has(editionId));
  const [otherItems, resentItemIds, conflicts] = await Promise.all([
    findAccountItemsOfEditions(database, userId, otherEditionIds),
    findResentItemIds(database, ids),
    findConflictsOfItems(database, ids),
  ]);

  const result = reconcileItems({
    userId,
    serverItems,
    outcomes,
    localItems: [...accountItems, ...otherItems],
    resentItemIds: new Set(resentItemIds),
    conflicts,
  });
  const savedIds = new Set(result.savedItems.map((item) => item.id));
  const editions = serverItems.flatMap((item) => (savedIds.has(item.id) && item.edition) || []);

  return [
    // A phone restored from its own backup can hold an unmerged copy of an account's item.
    ...namedItems.filter((item) => item.userId !== userId).map(({ id }) => buildReplaceItemId(id)),
    ...buildRemoveItems(result.removedItemIds),
    ...(await buildSaveEditionsInChunks(editions)),
    ...buildSaveItems(result.savedItems),
    ...buildRemoveDeferredItems(ids),
    ...buildDeferItems(userId, result.deferredItems),
    ...buildUpdateConflicts(result.addedConflicts, result.removedConflictIds),
  ];
}
