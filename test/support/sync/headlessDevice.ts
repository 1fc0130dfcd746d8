import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from '../../../src/api/client';
import type { Edition } from '../../../src/api/types';
import type { ItemFields } from '../../../src/database/collectionItem';
import { findConflicts } from '../../../src/database/conflicts';
import { createDatabase } from '../../../src/database/database';
import { buildSaveEditions } from '../../../src/database/editions';
import { addItem, createItem, deleteItem, updateItem } from '../../../src/database/itemEdits';
import { SELECT_LIVE_ITEMS } from '../../../src/database/itemQueries';
import { buildSaveItems, type OwnedItemRow, parseItemRow } from '../../../src/database/itemRows';
import { migrateDatabase } from '../../../src/database/migrate';
import { getSignedInUserId } from '../../../src/database/signedInAccount';
import type { AccountRuntime } from '../../../src/features/auth/accountRuntime';
import { beginSession } from '../../../src/features/auth/sessionLifecycle';
import { createSyncEngine } from '../../../src/features/sync/syncEngine';
import type { SqlDatabase } from '../../../src/services/storage';
import { loadSessionStore, type Session } from '../../../src/state/session';
import { createTestDatabase } from '../database';
import {
  createFakeFileStorage,
  createFakeFileSystem,
  createFakeFileTransfer,
} from '../fakes/files';
import { createMemoryStorage } from '../fakes/storage';

/** Stands between a device and the network. `send` performs the request. */
export type Interceptor = (request: Request, send: typeof fetch) => Promise<Response>;

const passThrough: Interceptor = (request, send) => send(request);

export const dropRequest: Interceptor = () =>
  Promise.reject(new TypeError('Network request failed'));

export const dropReply: Interceptor = async (request, send) => {
  await (await send(request)).arrayBuffer();
  return dropRequest(request, send);
};

interface DeviceOptions {
  session?: Session;
  connection?: SqlDatabase;
  send?: typeof fetch;
}

/** The app's database, session and sync code with no UI. It syncs only when `sync` is called. */
export async function createHeadlessDevice(apiUrl: string, options: DeviceOptions = {}) {
  const { session, send = fetch } = options;
  const connection = options.connection ?? (await createTestDatabase());
  const secureStorage = createMemoryStorage();
  const fileSystem = createFakeFileSystem();
  const fileStorage = createFakeFileStorage(fileSystem);
  const interceptors: { pathPrefix: string; intercept: Interceptor }[] = [];
  const requestPaths: string[] = [];
  await migrateDatabase(connection);

  async function launchApp() {
    const state = { isKilled: false, errors: [] as unknown[] };

    function sendRequest(request: Request) {
      if (state.isKilled) return dropRequest(request, send);
      const { pathname } = new URL(request.url);
      requestPaths.push(pathname);
      const index = interceptors.findIndex(({ pathPrefix }) => pathname.startsWith(pathPrefix));
      return (index < 0 ? passThrough : interceptors.splice(index, 1)[0].intercept)(request, send);
    }

    const database = createDatabase({
      query: connection.query,
      async executeBatch(statements) {
        if (state.isKilled) throw new Error('The app was killed before this write');
        await connection.executeBatch(statements);
      },
    });
    const services = {
      apiUrl,
      secureStorage,
      fileStorage,
      fileTransfer: createFakeFileTransfer(fileSystem, sendRequest),
      crashReporter: { reportError: (error: unknown) => void state.errors.push(error) },
    };
    const runtime: AccountRuntime = {
      services,
      database,
      api: createApiClient({ apiUrl, fetch: sendRequest }),
      sessionStore: await loadSessionStore(services, database),
      connectivityStore: createStore(() => ({ isOnline: true })),
    };
    return { state, runtime, database, engine: createSyncEngine(runtime) };
  }

  let app = await launchApp();
  if (session) await beginSession(app.runtime, session);

  return {
    fileSystem,
    fileStorage,
    requestPaths,
    getRuntime: () => app.runtime,
    getDatabase: () => app.database,
    signIn: (newSession: Session) => beginSession(app.runtime, newSession),
    /** Applies `intercept` to the next request whose path starts with `pathPrefix`. */
    interceptOnce: (pathPrefix: string, intercept: Interceptor) =>
      void interceptors.push({ pathPrefix, intercept }),
    clearInterceptors: () => void interceptors.splice(0),
    /** Kills the app, so that what it was doing can no longer write or send, and launches it again. */
    async restart() {
      app.state.isKilled = true;
      app = await launchApp();
    },
    /** Returns the status after one sync. An error that the app would report fails the test. */
    async sync() {
      const { engine, state } = app;
      await engine.synchronize();
      if (state.errors.length > 0 && !state.isKilled) throw state.errors[0];
      return engine.statusStore.getState();
    },
    add: async (edition: Edition, fields: Partial<ItemFields> = {}) =>
      (await addItem(app.database, edition, fields)).item,
    /** Adds the items in one write, as an import does. */
    async addAll(editions: Edition[]) {
      const userId = await getSignedInUserId(app.database);
      const items = editions.map((edition) => createItem(edition, {}, userId));
      await app.database.write([...buildSaveEditions(editions), ...buildSaveItems(items)], 'edit');
      return items;
    },
    edit: async (id: string, values: Parameters<typeof updateItem>[2]) =>
      (await updateItem(app.database, id, values)).item,
    remove: (id: string) => deleteItem(app.database, id),
    /** Returns the fields that attach a new photo to an item. */
    async storePhoto(bytes: Uint8Array) {
      const personalCoverPath = `covers/${randomUUID()}.jpg`;
      await fileStorage.copyFile(fileSystem.writeTemporaryFile('photo', bytes), personalCoverPath);
      return { personalCoverPath, personalCoverKey: null };
    },
    /** Returns the items of the grid, in the order of their editions. */
    async getItems() {
      const sql = `${SELECT_LIVE_ITEMS} AND is_hidden = 0 ORDER BY edition.sort_title, item.edition_id`;
      return (await app.database.query<OwnedItemRow>(sql)).map(parseItemRow);
    },
    getConflicts: async () =>
      findConflicts(app.database, (await getSignedInUserId(app.database)) ?? '', 1000),
  };
}

export type HeadlessDevice = Awaited<ReturnType<typeof createHeadlessDevice>>;
