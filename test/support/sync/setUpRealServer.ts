import sharp from 'sharp';
import { buildEdition, type EditionOptions } from '../factories';
import { createHeadlessDevice, type HeadlessDevice } from './headlessDevice';
import { type RealServer, startRealServer } from './realServer';

const SERVER_TIMEOUT_MS = 180_000;

export const HOUR_MS = 60 * 60 * 1000;

/** Starts one server for the tests of a file. The returned object is filled before the first. */
export function setUpRealServer(editionCount = 3) {
  const server = {} as RealServer;
  jest.setTimeout(SERVER_TIMEOUT_MS);
  beforeAll(async () => void Object.assign(server, await startRealServer(editionCount)));
  afterAll(() => server.close());
  return server;
}

/** Returns two devices that are signed in to one new account. */
export async function createDevicePair(server: RealServer) {
  const session = await server.signIn();
  const phone = await createHeadlessDevice(server.url, { session });
  const tablet = await createHeadlessDevice(server.url, { session });
  return { phone, tablet, session };
}

/** Also gives them one synced item, of the first edition. */
export async function createDevicePairWithItem(server: RealServer) {
  const pair = await createDevicePair(server);
  const { id } = await pair.phone.add(server.editions[0], { notes: 'original' });
  await syncInOrder(pair.phone, pair.tablet);
  return { ...pair, id };
}

export async function syncInOrder(...devices: HeadlessDevice[]) {
  for (const device of devices) await device.sync();
}

/** Runs `task` with the clock moved by `offsetMs`, as on a device whose time is wrong. */
export async function runWithClockOffset<Result>(offsetMs: number, task: () => Promise<Result>) {
  jest.useFakeTimers({
    now: Date.now() + offsetMs,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  try {
    return await task();
  } finally {
    jest.useRealTimers();
  }
}

export function buildManualEdition(options: EditionOptions = {}) {
  return buildEdition({ titles: [], source: 'manual', title: 'Film de vacances', ...options });
}

export function createJpeg(background = 'teal') {
  return sharp({ create: { width: 50, height: 70, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
