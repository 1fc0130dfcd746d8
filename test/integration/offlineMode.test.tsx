import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, renderSettings } from '../support/accountFlows';
import { buildEdition } from '../support/factories';
import { editions } from '../support/fixtures';
import { createTestDevice } from '../support/testDevice';

async function createDevice(entitlement = 'lifetime') {
  const device = await createTestDevice({ entitlement });
  device.api.addRoute('GET', '/images/titles/{id}', () => new Response('image'));
  return device;
}

function listCovers({ services }) {
  return services.fileStorage.listFiles('offline-covers');
}

async function renderWithStoredCover() {
  const app = await renderSettings([editions.duneBluray], { device: await createDevice() });
  await waitFor(async () => expect(await listCovers(app)).toHaveLength(1));
  return app;
}

function getImageUris() {
  return screen.container
    .queryAll((node) => node.type === 'Image')
    .map((node) => node.props.source.uri);
}

test('the grid shows the stored cover after a restart with no network', async () => {
  const app = await renderWithStoredCover();
  const [path] = await listCovers(app);

  await app.services.connectivity.setIsOnline(false);
  await app.restart();

  await waitFor(() => expect(getImageUris()).toEqual([app.services.fileStorage.getUri(path)]));
});

test('the cover of an added item is stored beside the others', async () => {
  const app = await renderWithStoredCover();
  const edition = buildEdition({ coverUrl: '/images/titles/other?v=1' });
  app.api.catalog.editions.push(edition);
  await openTab(app, 'Scan');

  await app.services.camera.scanBarcode(edition.ean);
  await pressButton(app, 'Save');

  await waitFor(async () => expect(await listCovers(app)).toHaveLength(2));
});

test('no cover is stored for a free user', async () => {
  const app = await renderSettings([editions.duneBluray], { device: await createDevice('free') });

  await waitFor(() => expect(app.api.requestLog).toContain('POST /catalog/titles/batch'));

  expect(await listCovers(app)).toEqual([]);
});

test('switching offline mode off deletes the stored covers', async () => {
  const app = await renderWithStoredCover();

  await app.user.press(screen.getByRole('switch', { name: 'Offline mode' }));

  await waitFor(async () => expect(await listCovers(app)).toEqual([]));
});

test('the cover of a deleted item is deleted', async () => {
  const app = await renderWithStoredCover();
  await openTab(app, 'Collection');
  await pressButton(app, /, Owned ×/);

  await pressButton(app, 'Delete');
  await app.user.press(screen.getByText('Delete'));

  await waitFor(async () => expect(await listCovers(app)).toEqual([]));
});

test('the progress counts titles and covers, and ends when a failed download is retried', async () => {
  const device = await createDevice();
  device.api.setFault({ type: 'refused' }, '/images');
  await renderSettings([editions.duneBluray], { device });
  await screen.findByText('50%');

  device.api.clearFaults();

  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  expect(await listCovers(device)).toHaveLength(1);
});

test('a cover that the API lacks does not hold the progress back', async () => {
  const device = await createDevice();
  const releaseImages = device.api.holdRequests('/images');
  device.api.addRoute('GET', '/images/titles/{id}', () => new Response(null, { status: 404 }));
  await renderSettings([editions.duneBluray], { device });
  await screen.findByText('50%');

  releaseImages();

  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
});
