import { screen, waitFor } from '@testing-library/react-native';
import { readAccessToken } from '../../src/state/session';
import {
  openTab,
  pressButton,
  renderSettings,
  renderSignedInSettings,
  renderSyncedSettings,
} from '../support/accountFlows';
import { buildEdition } from '../support/factories';
import { editions } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { getTileTitles, renderCollection } from '../support/renderCollection';
import { answerSignInPage, EMAIL } from '../support/signIn';
import { createTestDevice } from '../support/testDevice';

const MERGE_TITLE = 'Add these items to your account?';

async function countStoredItems({ database }) {
  return (await database.query('SELECT id FROM collection_items')).length;
}

async function signIn(app, email = EMAIL) {
  answerSignInPage(app, email);
  await pressButton(app, 'Sign in');
  await screen.findByText(`Signed in as ${email}`);
}

async function signOut(app, choice) {
  await pressButton(app, 'Sign out');
  await pressButton(app, choice);
  await screen.findByText('Signed out');
}

describe('sign-in', () => {
  test('keeps the token in the keychain only', async () => {
    const app = await renderSettings();

    await signIn(app);

    const [token] = app.api.accounts.accountsByToken.keys();
    expect(await readAccessToken(app.services.secureStorage)).toBe(token);
    expect([...app.services.settingsStorage.values.values()].join()).not.toContain(token);
  });

  test('from the empty Collection brings the account’s items', async () => {
    const { api } = await renderSyncedSettings([editions.duneBluray]);
    await screen.unmount();
    const app = await renderApp({ api });
    answerSignInPage(app);

    await pressButton(app, 'I already have an account');

    await waitFor(() => expect(getTileTitles()).toEqual(['Dune']));
  });

  test.each([
    [
      'an error',
      (url) => `cinerayon://auth/callback?error=access_denied&${url.match(/state=\w+/)}`,
    ],
    ['another request’s state', () => 'cinerayon://auth/callback?code=1&state=other'],
  ])('is refused when the redirect carries %s', async (_name, getRedirectUrl) => {
    const app = await renderSettings();
    app.services.authBrowser.openAuthSession.mockImplementation(async (url) => getRedirectUrl(url));

    await pressButton(app, 'Sign in');

    expect(await screen.findByText('Sign-in was refused. Try again.')).toBeOnTheScreen();
    expect(app.api.requestLog).not.toContain('POST /auth/session');
  });

  test('says so when the API is unreachable', async () => {
    const app = await renderSettings();
    app.api.setFault({ type: 'refused' });
    answerSignInPage(app);

    await pressButton(app, 'Sign in');

    expect(await screen.findByText(/^Sign-in did not finish/)).toBeOnTheScreen();
  });

  test('does not open the browser when offline', async () => {
    const app = await renderSettings([], { isOnline: false });

    await pressButton(app, 'Sign in');

    expect(await screen.findByText('Signing in needs a connection.')).toBeOnTheScreen();
    expect(app.services.authBrowser.openAuthSession).not.toHaveBeenCalled();
  });
});

describe('the merge offer', () => {
  async function signInWithLocalItem() {
    const app = await renderSettings([editions.duneBluray]);
    await signIn(app);
    await screen.findByText(MERGE_TITLE);
    return { ...app, serverItems: app.api.accounts.getAccount(EMAIL).itemsById };
  }

  test('sends the local items when it is accepted', async () => {
    const app = await signInWithLocalItem();

    await pressButton(app, 'Merge into my account');

    await waitFor(() => expect(app.serverItems.size).toBe(1));
  });

  test('hides the local items when it is declined', async () => {
    const app = await signInWithLocalItem();

    await pressButton(app, 'Not now');
    await openTab(app, 'Collection');

    expect(await screen.findByText('Your shelf is empty')).toBeOnTheScreen();
  });

  test('comes back after a restart when it was not answered', async () => {
    const app = await signInWithLocalItem();

    await app.restart();

    expect(await screen.findByText(MERGE_TITLE)).toBeOnTheScreen();
  });

  test('can be accepted later from Settings', async () => {
    const app = await signInWithLocalItem();
    await pressButton(app, 'Not now');
    await app.restart();
    await openTab(app, 'Settings');

    await pressButton(app, /^Merge items on this device/);
    await pressButton(app, 'Merge into my account');

    await waitFor(() => expect(app.serverItems.size).toBe(1));
  });

  test('names the other account that the items come from', async () => {
    const app = await renderSyncedSettings([editions.duneBluray]);
    await signOut(app, 'Keep on this device');

    await signIn(app, 'other@example.com');

    expect(await screen.findByText(new RegExp(`collection of ${EMAIL}`))).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test.each([
    ['Keep on this device', 1],
    ['Remove from this device', 0],
  ])('with "%s" leaves %i item', async (choice, expectedCount) => {
    const app = await renderSyncedSettings([editions.duneBluray]);

    await signOut(app, choice);

    expect(await countStoredItems(app)).toBe(expectedCount);
  });

  test('revokes the token', async () => {
    const app = await renderSyncedSettings();

    await signOut(app, 'Keep on this device');

    await waitFor(() => expect(app.api.accounts.accountsByToken.size).toBe(0));
  });

  test('warns of edits that have not synced', async () => {
    const app = await renderSignedInSettings([editions.duneBluray], { isOnline: false });

    await pressButton(app, 'Sign out');

    expect(await screen.findByText('1 change has not synced')).toBeOnTheScreen();
  });

  test('that removes the data also deletes the photos', async () => {
    const device = await createTestDevice();
    const { fileStorage } = device.services;
    await fileStorage.copyFile(device.fileSystem.writeTemporaryFile('a', 'photo'), 'covers/a.jpg');
    const seed = { edition: editions.duneBluray, personalCoverPath: 'covers/a.jpg' };
    const app = await renderSyncedSettings([seed], { device });

    await signOut(app, 'Remove from this device');

    await waitFor(async () => expect(await fileStorage.listFiles('covers')).toEqual([]));
  });

  test('during a pull stores nothing of its reply', async () => {
    const { api } = await renderSyncedSettings([editions.duneBluray]);
    await screen.unmount();
    const releasePull = api.holdRequests('/sync/pull');
    const app = await renderSignedInSettings([], { api });

    await signOut(app, 'Remove from this device');
    releasePull();
    await openTab(app, 'Collection');

    expect(await countStoredItems(app)).toBe(0);
  });
});

test('a refused token says that the collection is kept, and which edits wait', async () => {
  const app = await renderSignedInSettings([editions.duneBluray], { isOnline: false });
  app.api.accounts.accountsByToken.clear();

  await app.services.connectivity.setIsOnline(true);

  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
  expect(await screen.findByText(`Sign in as ${EMAIL} to send 1 change.`)).toBeOnTheScreen();
});

describe('account deletion', () => {
  async function confirmDeletion(app) {
    await pressButton(app, 'Delete account');
    await pressButton(app, 'Delete my account');
  }

  test('removes the account and its items', async () => {
    const app = await renderSyncedSettings([editions.duneBluray]);

    await confirmDeletion(app);

    await screen.findByText('Your account was deleted');
    expect(app.api.accounts.accountsByEmail.size).toBe(0);
    expect(await countStoredItems(app)).toBe(0);
  });

  test('that fails removes nothing', async () => {
    const app = await renderSyncedSettings([editions.duneBluray]);
    app.api.setFault({ type: 'failed', status: 503 }, '/account');

    await confirmDeletion(app);

    await screen.findByText('The deletion was not confirmed');
    expect(await countStoredItems(app)).toBe(1);
  });
});

describe('the backup reminder', () => {
  const REMINDER = 'Your collection is only on this device';
  const buildEditions = (length) => Array.from({ length }, () => buildEdition());

  test('is not shown at 50 items', async () => {
    await renderCollection(buildEditions(50));

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('says that sync is paused when an account already has the collection', async () => {
    const app = await renderSignedInSettings(buildEditions(51), { isOnline: false });

    await signOut(app, 'Keep on this device');
    await openTab(app, 'Collection');

    expect(await screen.findByRole('button', { name: /^Sync is paused/ })).toBeOnTheScreen();
  });

  test('is shown past 50 items until it is dismissed', async () => {
    const app = await renderCollection(buildEditions(51));

    await pressButton(app, 'Dismiss the backup reminder');
    await app.restart();

    await screen.findAllByRole('button', { name: /×\d/ });
    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});
