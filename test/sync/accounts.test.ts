import { findItem } from '../../src/database/itemQueries';
import { revokeEndedTokens } from '../../src/features/auth/endedTokens';
import { deleteAccount, signOut } from '../../src/features/auth/sessionLifecycle';
import { mergeHiddenItems } from '../../src/features/sync/mergeHiddenItems';
import type { Session } from '../../src/state/session';
import {
  createHeadlessDevice,
  dropRequest,
  type HeadlessDevice,
} from '../support/sync/headlessDevice';
import {
  buildManualEdition,
  createDevicePair,
  createDevicePairWithItem,
  createJpeg,
  runWithClockOffset,
  setUpRealServer,
  syncInOrder,
} from '../support/sync/setUpRealServer';

const server = setUpRealServer();

function getSession(device: HeadlessDevice) {
  return device.getRuntime().sessionStore.getState().session;
}

function sendWithToken(method: string, path: string, { token }: Session) {
  return fetch(server.url + path, { method, headers: { authorization: `Bearer ${token}` } });
}

async function getServerItems(email: string) {
  const device = await createHeadlessDevice(server.url, { session: await server.signIn(email) });
  await device.sync();
  return device.getItems();
}

describe('a refused token', () => {
  async function refuseTokenWithPendingEdit() {
    const { phone, id, session } = await createDevicePairWithItem(server);
    await phone.edit(id, { notes: 'pending' });
    await sendWithToken('POST', '/auth/signout', session);
    await phone.sync();
    return { phone, email: session.account.email };
  }

  test('signs the user out and keeps the local data', async () => {
    const { phone } = await refuseTokenWithPendingEdit();

    expect(getSession(phone)).toBeNull();
    expect(await phone.getItems()).toMatchObject([{ notes: 'pending', syncState: 'pending' }]);
  });

  test('leaves edits that are sent when the same account returns', async () => {
    const { phone, email } = await refuseTokenWithPendingEdit();

    await phone.signIn(await server.signIn(email));
    await phone.sync();

    expect(await getServerItems(email)).toMatchObject([{ notes: 'pending' }]);
  });

  test('leaves edits that another account does not receive', async () => {
    const { phone } = await refuseTokenWithPendingEdit();
    const other = await server.signIn();

    await phone.signIn(other);
    await phone.sync();

    expect(await getServerItems(other.account.email)).toEqual([]);
  });

  test('leaves edits that outlast the visit of another account', async () => {
    const { phone, email } = await refuseTokenWithPendingEdit();
    await phone.signIn(await server.signIn());
    await phone.sync();
    await signOut(phone.getRuntime(), 'remove');

    await phone.signIn(await server.signIn(email));
    await phone.sync();

    expect(await getServerItems(email)).toMatchObject([{ notes: 'pending' }]);
  });
});

describe('a session', () => {
  test('outlasts an unreachable API', async () => {
    const { phone, session } = await createDevicePair(server);
    phone.interceptOnce('/', dropRequest);

    await phone.sync();

    expect(getSession(phone)?.token).toBe(session.token);
  });

  test('outlasts a 401 that does not come from the API', async () => {
    const { phone, session } = await createDevicePair(server);
    phone.interceptOnce('/', async () => new Response('Hotel Wi-Fi login', { status: 401 }));

    await phone.sync();

    expect(getSession(phone)?.token).toBe(session.token);
  });

  test('is renewed in the keychain once it is due', async () => {
    const session = { ...(await server.signIn()), renewAfter: new Date(0).toISOString() };
    const phone = await createHeadlessDevice(server.url, { session });

    await phone.sync();
    await phone.restart();

    expect(Date.parse(getSession(phone)!.renewAfter)).toBeGreaterThan(Date.now());
  });

  test('ends, with the data kept, when the keychain has lost it', async () => {
    const { phone } = await createDevicePairWithItem(server);
    await phone.getRuntime().services.secureStorage.removeItem('session');

    await phone.restart();
    const newItem = await phone.add(server.editions[1]);

    expect(newItem.userId).toBeNull();
    expect(await phone.getItems()).toHaveLength(2);
  });
});

describe('a sign-out', () => {
  test('made offline revokes the token after a restart', async () => {
    const { phone, session } = await createDevicePair(server);
    await signOut(phone.getRuntime(), 'keep');
    phone.interceptOnce('/', dropRequest);
    await revokeEndedTokens(phone.getRuntime());

    await phone.restart();
    await revokeEndedTokens(phone.getRuntime());

    expect((await sendWithToken('GET', '/account', session)).status).toBe(401);
  });

  test('that removed the data pulls it again at the next sign-in', async () => {
    const { phone, id, session } = await createDevicePairWithItem(server);
    await signOut(phone.getRuntime(), 'remove');

    await phone.signIn(await server.signIn(session.account.email));
    await phone.sync();

    expect(await phone.getItems()).toMatchObject([{ id }]);
  });
});

describe('a merge', () => {
  async function signInWithLocalItem(offsetMs: number, editionIndex: number) {
    const { phone, session } = await createDevicePairWithItem(server);
    const newPhone = await createHeadlessDevice(server.url);
    const { id } = await runWithClockOffset(offsetMs, () =>
      newPhone.add(server.editions[editionIndex], { notes: 'local' }),
    );
    await newPhone.signIn(session);
    await newPhone.sync();
    return { phone, newPhone, id };
  }

  test('that is not accepted hides the local item and keeps it', async () => {
    const { newPhone, id } = await signInWithLocalItem(0, 1);

    expect(await newPhone.getItems()).toMatchObject([{ notes: 'original' }]);
    expect(await findItem(newPhone.getDatabase(), id)).toMatchObject({ isHidden: true });
  });

  test('sends the local item to the account', async () => {
    const { phone, newPhone, id } = await signInWithLocalItem(0, 1);

    await mergeHiddenItems(newPhone.getDatabase());
    await syncInOrder(newPhone, phone);

    expect((await phone.getItems()).map((item) => item.id)).toContain(id);
  });

  test.each([
    { offsetMs: 1000, kept: 'local', lost: 'original' },
    { offsetMs: -60_000, kept: 'original', lost: 'local' },
  ])('of an edition that the account has keeps the later, $kept values', async (expected) => {
    const { phone, newPhone } = await signInWithLocalItem(expected.offsetMs, 0);

    await mergeHiddenItems(newPhone.getDatabase());
    await syncInOrder(newPhone, phone);

    expect(await phone.getItems()).toMatchObject([{ notes: expected.kept }]);
    expect(await newPhone.getConflicts()).toMatchObject([{ losingItem: { notes: expected.lost } }]);
  });

  describe('of another account’s items', () => {
    async function mergeIntoSecondAccount() {
      const { phone, session: first } = await createDevicePair(server);
      await phone.add(buildManualEdition(), await phone.storePhoto(await createJpeg()));
      await phone.sync();
      await signOut(phone.getRuntime(), 'keep');
      const second = await server.signIn();
      await phone.signIn(second);
      await mergeHiddenItems(phone.getDatabase());
      await phone.sync();
      return { phone, first, second };
    }

    test('uploads their photos to the new account', async () => {
      const { second } = await mergeIntoSecondAccount();

      expect(await getServerItems(second.account.email)).toMatchObject([
        { edition: { ownerId: second.account.id }, personalCoverPath: expect.any(String) },
      ]);
    });

    test('leaves the first account its own copies', async () => {
      const { phone, first } = await mergeIntoSecondAccount();
      await signOut(phone.getRuntime(), 'keep');

      await phone.signIn(await server.signIn(first.account.email));
      await phone.sync();

      expect(await phone.getItems()).toMatchObject([{ userId: first.account.id }]);
    });
  });
});

describe('an account deletion', () => {
  test('signs the other device out, which keeps its data', async () => {
    const { phone, tablet } = await createDevicePairWithItem(server);

    await deleteAccount(phone.getRuntime(), 'remove');
    await tablet.sync();

    expect(getSession(tablet)).toBeNull();
    expect(await tablet.getItems()).toHaveLength(1);
  });

  test('can leave a copy that belongs to no account', async () => {
    const { phone } = await createDevicePairWithItem(server);

    await deleteAccount(phone.getRuntime(), 'keep');

    expect(await phone.getItems()).toMatchObject([{ userId: null, syncState: 'local' }]);
  });
});
