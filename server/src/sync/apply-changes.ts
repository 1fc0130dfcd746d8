import type { ErrorBody } from '../http/api-error.js';
import type { LockedCollection } from './locked-collection.js';
import { mergeChanges } from './merge-changes.js';
import type { ItemRow, ItemState } from './sync.tables.js';

export interface AppliedChanges {
  /** Applied by this push or by an earlier attempt. */
  appliedMutationIds: Set<string>;
  errorsByChange: Map<ItemState, ErrorBody>;
  /** The current state of every affected item, in version order. */
  items: ItemRow[];
}

function getCoverKeys(items: ItemState[]): string[] {
  return [...new Set(items.flatMap((item) => item.personalCoverKey ?? []))];
}

/** A deletion is not checked: it must succeed whatever the item referred to. */
async function findReferenceErrors(
  collection: LockedCollection,
  changes: ItemState[],
): Promise<Map<ItemState, ErrorBody>> {
  const edits = changes.filter((change) => change.deletedAt === null);
  const editionIds = await collection.findCatalogEditionIds(edits.map((edit) => edit.editionId));
  const coverKeys = await collection.findCoverKeys(getCoverKeys(edits));

  const errorsByChange = new Map<ItemState, ErrorBody>();
  for (const edit of edits) {
    const { editionId, manualEdition, personalCoverKey } = edit;
    if (!manualEdition && !editionIds.has(editionId)) {
      const message = `editionId ${editionId} is not in the catalog, and manualEdition is null`;
      errorsByChange.set(edit, { code: 'unknown_edition', message });
    } else if (personalCoverKey && !coverKeys.has(personalCoverKey)) {
      const message = `personalCoverKey ${personalCoverKey} is not a cover of this account`;
      errorsByChange.set(edit, { code: 'unknown_cover', message });
    }
  }
  return errorsByChange;
}

/** Stores the winning changes. The number of statements does not depend on `changes.length`. */
export async function applyChanges(
  collection: LockedCollection,
  changes: ItemState[],
): Promise<AppliedChanges> {
  const repeatedIds = await collection.findAppliedMutationIds(
    changes.map((change) => change.mutationId),
  );
  const newChanges = changes.filter((change) => !repeatedIds.has(change.mutationId));
  const errorsByChange = await findReferenceErrors(collection, newChanges);
  const storedItems = await collection.findAffectedItems(changes);

  const { changedItems, appliedMutationIds } = mergeChanges({
    changes: newChanges.filter((change) => !errorsByChange.has(change)),
    storedItems,
    now: new Date(),
  });
  const savedItems = await collection.saveItems(changedItems);
  await collection.recordMutations([...appliedMutationIds]);
  await collection.updateCoverReferences(getCoverKeys([...storedItems, ...savedItems]));

  const itemsById = new Map([...storedItems, ...savedItems].map((item) => [item.id, item]));
  return {
    appliedMutationIds: new Set([...repeatedIds, ...appliedMutationIds]),
    errorsByChange,
    items: [...itemsById.values()].sort((left, right) => left.version - right.version),
  };
}
