import type { Edition } from '../../../src/api/types';
import type { OwnedItem } from '../../../src/database/collectionItem';
import { addItem, updateItem } from '../../../src/database/itemEdits';
import { restoreConflict } from '../../../src/features/sync/resolveConflict';
import { dropReply, dropRequest, type HeadlessDevice, type Interceptor } from './headlessDevice';
import { buildManualEdition, HOUR_MS, runWithClockOffset } from './setUpRealServer';

const CLOCK_OFFSETS_MS = [0, 0, -HOUR_MS, HOUR_MS, -20, 20];

export interface Simulation {
  pick<Value>(values: Value[]): Value;
  editions: Edition[];
  photo: Uint8Array;
  /** Requests that timed out on their device and have yet to reach the server. */
  delayedRequests: (() => Promise<unknown>)[];
}

/** Acts at random on one device, and records what must not disappear from it silently. */
export function createSimulatedUser(device: HeadlessDevice, name: string, simulation: Simulation) {
  const { pick, editions } = simulation;
  /** The user's edits by mutation id, less those that the user replaced before they were answered. */
  const edits = new Map<string, OwnedItem>();
  const deletedItemIds = new Set<string>();
  const shownConflictIds = new Set<string>();
  let clockOffsetMs = pick(CLOCK_OFFSETS_MS);
  let editCount = 0;

  /** Unique notes tell each edit from every other. */
  const createNotes = () => ({ notes: `${name} ${++editCount}` });

  function forgetIfPending(item: OwnedItem) {
    if (item.syncState === 'pending') edits.delete(item.mutationId);
  }

  async function add(edition: Edition) {
    const { status, item } = await addItem(device.getDatabase(), edition, createNotes());
    if (status === 'saved') edits.set(item.mutationId, item);
  }

  async function edit(current: OwnedItem, values: Parameters<typeof updateItem>[2] = {}) {
    const database = device.getDatabase();
    const { status, item } = await updateItem(database, current.id, {
      ...values,
      ...createNotes(),
    });
    if (status !== 'saved') return;
    forgetIfPending(current);
    edits.set(item.mutationId, item);
  }

  async function remove(item: OwnedItem) {
    await device.remove(item.id);
    forgetIfPending(item);
    deletedItemIds.add(item.id);
  }

  async function restoreFirstConflict() {
    const [conflict] = await device.getConflicts();
    if (!conflict) return;
    const previousItems = await device.getItems();
    await restoreConflict(device.getDatabase(), conflict);
    const mutationIds = (await device.getItems()).map((item) => item.mutationId);
    previousItems.filter((item) => !mutationIds.includes(item.mutationId)).forEach(forgetIfPending);
  }

  async function recordConflicts() {
    for (const { id } of await device.getConflicts()) shownConflictIds.add(id);
  }

  async function changeCollection() {
    await recordConflicts();
    const item = pick(await device.getItems());
    const additions = [
      () => add(pick(editions)),
      () => add(pick(editions)),
      () => add(buildManualEdition({ ean: null, title: `Manual ${name} ${editCount}` })),
    ];
    const changes = [
      () => edit(item),
      () => edit(item),
      () => edit(item, { edition: pick(editions) }),
      () => edit(item, { edition: pick(editions) }),
      () => edit(item, { edition: renameIfManual(item.edition) }),
      async () => edit(item, await device.storePhoto(simulation.photo)),
      () => remove(item),
      restoreFirstConflict,
    ];
    await runWithClockOffset(clockOffsetMs, pick(item ? [...additions, ...changes] : additions));
  }

  function runBeforeReply(task: () => Promise<void>): Interceptor {
    return async (request, send) => {
      const reply = await send(request);
      await task();
      return reply;
    };
  }

  const delayRequest: Interceptor = async (request, send) => {
    const { url, method, headers } = request;
    const body = method === 'POST' ? await request.bytes() : undefined;
    simulation.delayedRequests.push(() => send(new Request(url, { method, headers, body })));
    return dropRequest(request, send);
  };

  async function syncWithFault() {
    const faults = [
      dropRequest,
      dropReply,
      delayRequest,
      runBeforeReply(changeCollection),
      runBeforeReply(device.restart),
    ];
    device.interceptOnce(pick(['/sync/push', '/sync/push', '/sync/pull', '/covers']), pick(faults));
    await device.sync();
    device.clearInterceptors();
  }

  async function performAction() {
    const changeClock = () => (clockOffsetMs = pick(CLOCK_OFFSETS_MS));
    const actions = [
      ...Array(6).fill(changeCollection),
      ...Array(3).fill(syncWithFault),
      device.sync,
      pick([device.restart, changeClock]),
    ];
    await pick(actions)();
  }

  return { device, edits, deletedItemIds, shownConflictIds, performAction, recordConflicts };
}

function renameIfManual(edition: Edition) {
  return edition.source === 'manual' ? { ...edition, title: `${edition.title}+` } : edition;
}
