import { createRandom, pickItem } from '../../benchmarks/support/generated-catalog';
import { createHeadlessDevice, type HeadlessDevice } from '../support/sync/headlessDevice';
import { createServerHistory } from '../support/sync/serverHistory';
import { createJpeg, setUpRealServer, syncInOrder } from '../support/sync/setUpRealServer';
import { createSimulatedUser, type Simulation } from '../support/sync/simulatedUser';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 15);
const STEP_COUNT = 50;

// With few editions, the devices often add and move to the same one.
const server = setUpRealServer(4);

/** Leaves out what differs between devices by design: the photo's path and an open conflict. */
async function getSharedValues(device: HeadlessDevice) {
  const items = await device.getItems();
  return items.map(({ personalCoverPath, syncState, ...item }) => ({
    ...item,
    hasPhoto: personalCoverPath !== null,
    isPending: syncState === 'pending',
  }));
}

async function runSimulation(seed: number) {
  const random = createRandom(seed);
  const simulation: Simulation = {
    pick: (values) => pickItem(values, random),
    editions: server.editions,
    photo: await createJpeg(),
    delayedRequests: [],
  };
  const history = createServerHistory();
  const options = { session: await server.signIn(), send: history.send };
  const users = [];
  for (const name of ['phone', 'tablet', 'old phone']) {
    const device = await createHeadlessDevice(server.url, options);
    users.push(createSimulatedUser(device, name, simulation));
  }
  const devices = users.map((user) => user.device);

  for (let step = 0; step < STEP_COUNT; step++) {
    await simulation.pick(users).performAction();
    if (random() < 0.1) await simulation.delayedRequests.shift()?.();
    if (random() < 0.04) await Promise.all(devices.map((device) => device.sync()));
  }
  await syncInOrder(...devices);
  for (const sendRequest of simulation.delayedRequests) await sendRequest();
  await syncInOrder(...devices);

  const newDevice = await createHeadlessDevice(server.url, options);
  await newDevice.sync();
  return { users, history, serverValues: await getSharedValues(newDevice) };
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

test.each(seeds)('three devices converge and lose no write (seed %i)', async (seed) => {
  const { users, history, serverValues } = await runSimulation(seed);

  expect(history.findLostChanges()).toEqual([]);
  expect(serverValues.map((item) => item.mutationId).sort()).toEqual(
    history
      .getLiveStates()
      .map((state) => state.mutationId)
      .sort(),
  );
  for (const { device, edits, deletedItemIds, shownConflictIds, recordConflicts } of users) {
    await recordConflicts();
    // An edit that the server did not apply is shown as a conflict, unless its item was deleted here.
    const silentlyLostEdits = [...edits.values()].filter(({ id, mutationId }) => {
      const survivorId = history.getStates(id).at(-1)?.replacedByItemId ?? id;
      const isAccountedFor = history.isApplied(mutationId) || shownConflictIds.has(mutationId);
      return !isAccountedFor && !deletedItemIds.has(survivorId);
    });

    expect(await getSharedValues(device)).toEqual(serverValues);
    expect(silentlyLostEdits).toEqual([]);
    expect(serverValues.filter((item) => deletedItemIds.has(item.id))).toEqual([]);
  }
});
