import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { updateItem } from '../../src/database/itemEdits';
import {
  openTab,
  pressButton,
  renderSignedInSettings,
  renderSyncedSettings,
} from '../support/accountFlows';
import { buildEdition } from '../support/factories';
import { editions } from '../support/fixtures';
import { EMAIL } from '../support/signIn';
import { createTestDevice } from '../support/testDevice';

async function openFirstItem(app) {
  await openTab(app, 'Collection');
  await pressButton(app, /, Owned ×/);
}

function editOnOtherDevice(app, values) {
  app.api.accounts.editItem(EMAIL, app.getServerItems()[0].id, values);
}

describe('a sync runs', () => {
  test('after an edit', async () => {
    const app = await renderSyncedSettings([editions.duneBluray]);
    await openFirstItem(app);

    await app.user.press(await screen.findByRole('switch', { name: 'Watched' }));

    await waitFor(() => expect(app.getServerItems()).toMatchObject([{ watched: true }]));
  });

  test('on reconnect, also for edits queued before Premium expired', async () => {
    const options = { isOnline: false, entitlement: 'expired' };
    const app = await renderSignedInSettings([editions.duneBluray], options);
    await screen.findByText('Offline · 1 change waiting');

    await app.services.connectivity.setIsOnline(true);

    await waitFor(() => expect(app.getServerItems()).toHaveLength(1));
  });

  test('on a return to the foreground', async () => {
    AppState.addEventListener.mockClear();
    const app = await renderSyncedSettings([editions.duneBluray]);
    await openTab(app, 'Collection');
    editOnOtherDevice(app, { quantity: 4 });

    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    });

    expect(await screen.findByRole('button', { name: /Owned ×4/ })).toBeOnTheScreen();
  });

  test('on pull to refresh', async () => {
    const app = await renderSyncedSettings([editions.duneBluray]);
    await openTab(app, 'Collection');
    editOnOtherDevice(app, { quantity: 4 });

    await act(() => RefreshControl.latestRef.props.onRefresh());

    expect(await screen.findByRole('button', { name: /Owned ×4/ })).toBeOnTheScreen();
  });

  test('again on its own after a failure', async () => {
    const device = await createTestDevice();
    device.api.setFault({ type: 'failed', status: 503 }, '/sync');
    await renderSignedInSettings([editions.duneBluray], { device });
    await screen.findByText('Could not sync');

    device.api.clearFaults();

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });
});

test('a failed upload shows in the sync status', async () => {
  const device = await createTestDevice();
  const photoUri = device.fileSystem.writeTemporaryFile('photo.jpg', 'photo');
  await device.services.fileStorage.copyFile(photoUri, 'covers/a.jpg');
  device.api.setFault({ type: 'refused' }, '/covers');

  await renderSignedInSettings(
    [{ edition: editions.duneBluray, personalCoverPath: 'covers/a.jpg' }],
    { device },
  );

  expect(await screen.findByText('A photo could not be uploaded')).toBeOnTheScreen();
});

test('a rejected item is listed with its reason', async () => {
  const app = await renderSignedInSettings([buildEdition({ title: 'Zardoz' })]);

  await pressButton(app, /1 item was not accepted/);

  expect(
    await screen.findByRole('button', { name: /Zardoz.*Its edition has left the catalog/ }),
  ).toBeOnTheScreen();
});

describe('a conflict', () => {
  async function renderConflicts(seeds, otherValues = { notes: 'Theirs' }) {
    const app = await renderSyncedSettings(seeds);
    await app.services.connectivity.setIsOnline(false);
    for (const { id } of app.getServerItems()) {
      await updateItem(app.database, id, { notes: 'Mine' });
      app.api.accounts.editItem(EMAIL, id, otherValues);
    }
    await app.services.connectivity.setIsOnline(true);
    await screen.findByText(/conflicts? to review/);
    return app;
  }

  async function openReview() {
    const app = await renderConflicts([editions.duneBluray]);
    await openFirstItem(app);
    await pressButton(app, /^Changed on two devices/);
    await screen.findByText('Your version');
    return app;
  }

  test('shows only the values that differ', async () => {
    await openReview();

    expect(screen.getByText('Mine')).toBeOnTheScreen();
    expect(screen.queryByText('Quantity')).toBeNull();
  });

  test('that is restored sends the user’s values', async () => {
    const app = await openReview();

    await pressButton(app, 'Restore my version');

    await waitFor(() => expect(app.getServerItems()).toMatchObject([{ notes: 'Mine' }]));
  });

  test('that is dismissed leaves the item synced', async () => {
    const app = await openReview();

    await pressButton(app, 'Dismiss my version');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  test('cannot be restored offline by a free user', async () => {
    const app = await openReview();

    await app.services.connectivity.setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Restore my version' })).toBeDisabled();
  });

  test('with a deletion is reviewed from Settings', async () => {
    const app = await renderConflicts([editions.duneBluray], {
      deletedAt: new Date().toISOString(),
    });

    await pressButton(app, /1 conflict to review/);
    await pressButton(app, /Deleted on another device/);

    expect(await screen.findByText('Mine')).toBeOnTheScreen();
  });

  test('can be dismissed with all the others', async () => {
    const app = await renderConflicts([editions.duneBluray, editions.alienBluray]);
    await pressButton(app, /2 conflicts to review/);

    await pressButton(app, 'Dismiss all');
    await app.user.press(screen.getAllByRole('button', { name: 'Dismiss all' }).at(-1));

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });
});
