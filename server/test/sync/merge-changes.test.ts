import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeChanges } from '../../src/sync/merge-changes.js';
import { itemChangeSchema } from '../../src/sync/sync.dto.js';
import type { ItemState } from '../../src/sync/sync.tables.js';
import { buildChange } from '../support/item-changes.js';

const NOW = new Date(50);
const SEED = 20_270_110;

const baseItem = { ...itemChangeSchema.parse(buildChange()), replacedByItemId: null };

const changeArbitrary = fc
  .record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    editionId: fc.constantFrom('x', 'y', 'z'),
    time: fc.integer({ min: 0, max: 100 }),
    isDeletion: fc.constantFrom(false, false, false, true),
  })
  .map(({ time, isDeletion, ...ids }): ItemState => {
    const updatedAt = new Date(time);
    const deletedAt = isDeletion ? updatedAt : null;
    return { ...baseItem, ...ids, mutationId: randomUUID(), updatedAt, deletedAt };
  });

/** Calls `check` with the stored items before and after each of a random series of pushes. */
function checkEachPush(check: (before: ItemState[], after: ItemState[]) => void) {
  const property = fc.property(fc.array(fc.array(changeArbitrary, { maxLength: 4 })), (pushes) => {
    let storedItems: ItemState[] = [];
    for (const changes of pushes) {
      const { changedItems } = mergeChanges({ changes, storedItems, now: NOW });
      const itemsById = new Map([...storedItems, ...changedItems].map((item) => [item.id, item]));
      check(storedItems, [...itemsById.values()]);
      storedItems = [...itemsById.values()];
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
}

test('an edition never has two undeleted items', () => {
  checkEachPush((_before, after) => {
    const editionIds = after.filter((item) => !item.deletedAt).map((item) => item.editionId);
    expect(new Set(editionIds).size).toBe(editionIds.length);
  });
});

test('a tombstone never changes', () => {
  checkEachPush((before, after) => {
    expect(after).toEqual(expect.arrayContaining(before.filter((item) => item.deletedAt)));
  });
});

test('the updatedAt of an item never decreases', () => {
  checkEachPush((before, after) => {
    for (const [index, item] of before.entries()) {
      expect(after[index]!.updatedAt.getTime()).toBeGreaterThanOrEqual(item.updatedAt.getTime());
    }
  });
});
