import { runQuery } from '../../dev/stack/postgres';
import { buildEdition } from '../support/factories';
import { dropReply, dropRequest, type HeadlessDevice } from '../support/sync/headlessDevice';
import {
  createDevicePair,
  createDevicePairWithItem,
  createJpeg,
  setUpRealServer,
  syncInOrder,
} from '../support/sync/setUpRealServer';

/** More than two batches. */
const EDITION_COUNT = 1100;

const server = setUpRealServer(EDITION_COUNT);

function letNextRequestPass(device: HeadlessDevice, pathPrefix: string) {
  device.interceptOnce(pathPrefix, (request, send) => send(request));
}

function killAppBeforeReply(device: HeadlessDevice, pathPrefix: string) {
  device.interceptOnce(pathPrefix, async (request, send) => {
    const reply = await send(request);
    await device.restart();
    return reply;
  });
}

/** The API has received half of the request's body when it dies. */
function killApiDuringRequest(device: HeadlessDevice, pathPrefix: string) {
  device.interceptOnce(pathPrefix, async (request, send) => {
    const bytes = await request.bytes();
    const body = new ReadableStream({
      async start(controller) {
        controller.enqueue(bytes.slice(0, bytes.length / 2));
        await fetch(`${server.url}/health`);
        await server.kill();
        controller.close();
      },
    });
    const { url, method, headers } = request;
    return send(url, { method, headers, body, duplex: 'half' });
  });
}

function countRequests(device: HeadlessDevice, path: string) {
  return device.requestPaths.filter((requestPath) => requestPath === path).length;
}

async function readPhoto(device: HeadlessDevice) {
  const [{ personalCoverPath }] = await device.getItems();
  return (
    personalCoverPath && device.fileSystem.readFile(device.fileStorage.getUri(personalCoverPath))
  );
}

describe('an app that is killed', () => {
  test('during a push sends the rest after its restart, with no duplicate', async () => {
    const { phone, tablet } = await createDevicePair(server);
    await phone.addAll(server.editions);
    letNextRequestPass(phone, '/sync/push');
    killAppBeforeReply(phone, '/sync/push');
    await phone.sync();

    await syncInOrder(phone, tablet);

    expect(await tablet.getItems()).toHaveLength(EDITION_COUNT);
    expect(await phone.getItems()).toEqual(await tablet.getItems());
  });

  test('during a pull resumes at the page that it did not store', async () => {
    const { phone, tablet } = await createDevicePair(server);
    await phone.addAll(server.editions);
    await phone.sync();
    letNextRequestPass(tablet, '/sync/pull');
    killAppBeforeReply(tablet, '/sync/pull');

    await syncInOrder(tablet, tablet);

    expect(await tablet.getItems()).toHaveLength(EDITION_COUNT);
    expect(countRequests(tablet, '/sync/pull')).toBe(4);
  });
});

describe('an API that is killed', () => {
  test('in the middle of storing a push loses nothing', async () => {
    const { phone, tablet } = await createDevicePair(server);
    await phone.addAll(server.editions.slice(0, 10));
    await runQuery(
      server.databaseUrl,
      `CREATE FUNCTION delay_insert() RETURNS trigger LANGUAGE plpgsql
         AS 'BEGIN PERFORM pg_sleep(2); RETURN NULL; END';
       CREATE TRIGGER delay_insert AFTER INSERT ON collection_items EXECUTE FUNCTION delay_insert()`,
    );
    const interruptedSync = phone.sync();
    const isStoring = `SELECT FROM pg_stat_activity WHERE wait_event = 'PgSleep' AND datname = current_database()`;
    while ((await runQuery(server.databaseUrl, isStoring)) === 0);

    await server.kill();
    const { failure } = await interruptedSync;
    await runQuery(server.databaseUrl, 'DROP FUNCTION delay_insert CASCADE');
    await server.start();
    await syncInOrder(phone, tablet);

    expect(failure).toBe('request');
    expect(await tablet.getItems()).toHaveLength(10);
  });

  test('during an upload gets the whole photo once it is back', async () => {
    const { phone, tablet, id } = await createDevicePairWithItem(server);
    await phone.edit(id, await phone.storePhoto(await createJpeg()));
    killApiDuringRequest(phone, '/covers');
    const { failure } = await phone.sync();

    await server.start();
    await syncInOrder(phone, tablet);

    expect(failure).toBe('request');
    expect(await readPhoto(tablet)).toEqual(expect.any(Uint8Array));
  });
});

describe('a server restored from an older backup', () => {
  test('gets back the additions, edits, deletions and photos that it lost', async () => {
    const { phone, tablet } = await createDevicePair(server);
    const [edited, deleted] = await phone.addAll(server.editions.slice(0, 2));
    await phone.sync();
    await server.backUp();
    await phone.edit(edited.id, {
      notes: 'edited',
      ...(await phone.storePhoto(await createJpeg())),
    });
    await phone.remove(deleted.id);
    const added = await phone.add(server.editions[2]);
    await phone.sync();

    await server.restoreBackup();
    await syncInOrder(phone, tablet);

    const items = await tablet.getItems();
    expect(items.map(({ id }) => id).sort()).toEqual([edited.id, added.id].sort());
    expect(items.find(({ id }) => id === edited.id)).toMatchObject({
      notes: 'edited',
      personalCoverPath: expect.any(String),
    });
  });

  test('updates an outdated device without a conflict', async () => {
    const { phone, tablet, id } = await createDevicePairWithItem(server);
    await server.backUp();
    await phone.edit(id, { notes: 'seen by the tablet' });
    await syncInOrder(phone, tablet);
    await phone.edit(id, { notes: 'latest' });
    await phone.sync();

    await server.restoreBackup();
    await syncInOrder(phone, tablet);

    expect(await tablet.getItems()).toMatchObject([{ notes: 'latest', syncState: 'synced' }]);
  });
});

describe('an item that the server rejects', () => {
  test('stays pending and does not block the others', async () => {
    const { phone, tablet } = await createDevicePair(server);
    const rejected = await phone.add(buildEdition({ title: 'Absent du catalogue' }));
    const accepted = await phone.add(server.editions[0]);

    const { rejections } = await phone.sync();
    await tablet.sync();

    expect(rejections).toEqual([{ itemId: rejected.id, code: 'unknown_edition' }]);
    expect(await phone.getItems()).toMatchObject([
      { syncState: 'pending' },
      { syncState: 'synced' },
    ]);
    expect(await tablet.getItems()).toMatchObject([{ id: accepted.id }]);
  });

  test('does not block the others even when a whole batch is rejected', async () => {
    const { phone, tablet } = await createDevicePair(server);
    await phone.addAll(Array.from({ length: 501 }, () => buildEdition()));
    await phone.add(server.editions[0]);

    await syncInOrder(phone, tablet);

    expect(await tablet.getItems()).toHaveLength(1);
  });
});

describe('a personal photo', () => {
  async function createPairWithPhoto(bytes?: Uint8Array) {
    const pair = await createDevicePairWithItem(server);
    const photo = await pair.phone.storePhoto(bytes ?? (await createJpeg()));
    await pair.phone.edit(pair.id, { notes: 'with photo', ...photo });
    return { ...pair, photo };
  }

  test('is replaced on the other device', async () => {
    const { phone, tablet, id } = await createPairWithPhoto();
    await syncInOrder(phone, tablet);
    const firstPhoto = await readPhoto(tablet);

    await phone.edit(id, await phone.storePhoto(await createJpeg('orange')));
    await syncInOrder(phone, tablet);

    expect(await readPhoto(tablet)).toEqual(expect.any(Uint8Array));
    expect(await readPhoto(tablet)).not.toEqual(firstPhoto);
  });

  test('is not downloaded by the device that took it', async () => {
    const { phone, photo } = await createPairWithPhoto();

    await phone.sync();

    expect(await phone.getItems()).toMatchObject([{ personalCoverPath: photo.personalCoverPath }]);
  });

  test('that fails to upload is reported, and does not block other items', async () => {
    const { phone, tablet } = await createPairWithPhoto();
    await phone.add(server.editions[1]);
    phone.interceptOnce('/covers', dropRequest);

    const { failure } = await phone.sync();
    await tablet.sync();

    expect(failure).toBe('upload');
    expect(await tablet.getItems()).toHaveLength(2);
  });

  test('that fails to upload is sent after a restart', async () => {
    const { phone, tablet } = await createPairWithPhoto();
    phone.interceptOnce('/covers', dropReply);
    await phone.sync();

    await phone.restart();
    await syncInOrder(phone, tablet);

    expect(await readPhoto(tablet)).toEqual(expect.any(Uint8Array));
  });

  test('that fails to download is fetched by the next sync', async () => {
    const { phone, tablet } = await createPairWithPhoto();
    tablet.interceptOnce('/covers', dropRequest);

    await syncInOrder(phone, tablet, tablet);

    expect(await readPhoto(tablet)).toEqual(expect.any(Uint8Array));
  });

  test('that the server refuses is kept and reported', async () => {
    const { phone, id, photo } = await createPairWithPhoto(Buffer.from('not a JPEG'));

    const { rejections } = await phone.sync();

    expect(rejections).toEqual([{ itemId: id, code: 'invalid_cover' }]);
    expect(await phone.getItems()).toMatchObject([photo]);
  });

  test('whose file is gone does not keep its item pending', async () => {
    const { phone, tablet, photo } = await createPairWithPhoto();
    await phone.fileStorage.deleteFile(photo.personalCoverPath);

    await syncInOrder(phone, tablet);

    expect(await tablet.getItems()).toMatchObject([{ notes: 'with photo' }]);
  });

  test('that holds back its item does not hide the same edition from another device', async () => {
    const { phone, tablet } = await createDevicePair(server);
    const blocked = await phone.add(
      server.editions[0],
      await phone.storePhoto(Buffer.from('text')),
    );
    await tablet.add(server.editions[0], { notes: 'from the tablet' });
    await syncInOrder(tablet, phone);

    await phone.edit(blocked.id, { edition: server.editions[1] });
    await phone.sync();

    expect((await phone.getItems()).map(({ notes }) => notes).sort()).toEqual([
      '',
      'from the tablet',
    ]);
  });
});
