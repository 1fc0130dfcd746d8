import type { Schemas } from '../../../src/api/types';

type SyncItem = Schemas['SyncItem'];

/** Records what the server acknowledged, including the replies that no device received. */
export function createServerHistory() {
  const appliedChanges = new Map<string, Schemas['ItemChange']>();
  const statesByVersion = new Map<number, SyncItem>();

  async function send(request: Request) {
    const { pathname } = new URL(request.url);
    const body = pathname === '/sync/push' ? await request.clone().json() : null;
    const response = await fetch(request);
    if (!pathname.startsWith('/sync/')) return response;

    const reply = await response.clone().json();
    expect(response.status).toBe(200);
    for (const item of reply.items) statesByVersion.set(item.version, item);
    for (const [index, change] of body?.items.entries() ?? []) {
      if (reply.results[index].status === 'applied') appliedChanges.set(change.mutationId, change);
    }
    return response;
  }

  /** Returns the states that an item has had on the server, oldest first. */
  function getStates(id: string) {
    return [...statesByVersion.values()]
      .filter((state) => state.id === id)
      .sort((first, second) => first.version - second.version);
  }

  /** The spec's rules: a later edit, a deletion, or a later item of the same edition. */
  function isAllowedSuccessor(previous: SyncItem, next: SyncItem) {
    if (previous.deletedAt !== null) return false;
    if (next.replacedByItemId !== null) {
      return getStates(next.replacedByItemId).some(
        (survivor) => survivor.editionId === next.editionId && survivor.updatedAt >= next.updatedAt,
      );
    }
    const change = appliedChanges.get(next.mutationId);
    return (
      change !== undefined && (change.deletedAt !== null || change.updatedAt > previous.updatedAt)
    );
  }

  /** Returns the acknowledged changes that were not stored, or were replaced against the rules. */
  function findLostChanges() {
    return [...appliedChanges.values()].filter((change) => {
      const states = getStates(change.id);
      if (change.deletedAt !== null) return !states.at(-1)?.deletedAt;
      const index = states.findIndex((state) => state.mutationId === change.mutationId);
      const [stored, next] = states.slice(index);
      if (index < 0 || stored.notes !== change.notes) return true;
      return next !== undefined && !isAllowedSuccessor(stored, next);
    });
  }

  function getLiveStates() {
    const ids = new Set([...statesByVersion.values()].map((state) => state.id));
    return [...ids].map((id) => getStates(id).at(-1)!).filter((state) => state.deletedAt === null);
  }

  return {
    send: send as typeof fetch,
    isApplied: (mutationId: string) => appliedChanges.has(mutationId),
    getStates,
    getLiveStates,
    findLostChanges,
  };
}
