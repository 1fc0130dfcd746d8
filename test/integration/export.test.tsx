import { screen } from '@testing-library/react-native';
import { editions } from '../support/fixtures';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { renderCollection } from '../support/renderCollection';

async function openExport({ user }: RenderedApp) {
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(await screen.findByRole('button', { name: 'Export as CSV' }));
}

async function shareFile(app: RenderedApp) {
  await openExport(app);
  await app.user.press(await screen.findByRole('button', { name: 'Share the CSV file' }));
}

test('a free user exports every item offline, in title order', async () => {
  const app = await renderCollection([editions.shiningDvd, editions.alienBluray], {
    isOnline: false,
  });

  await shareFile(app);

  await screen.findByText('Collection exported');
  const [{ text }] = app.services.shareSheet.shareTextFile.mock.calls[0];
  const firstCells = text
    .trim()
    .split('\r\n')
    .map((line) => line.split(';')[0]);
  expect(firstCells).toEqual(['Title', 'Alien', 'Shining']);
});

test('the screen says that photos are not included', async () => {
  await openExport(await renderCollection([editions.shiningDvd]));

  expect(await screen.findByText('Photos are not included')).toBeOnTheScreen();
});

test('an empty collection has nothing to export', async () => {
  await openExport(await renderApp());

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

test('a failed share is shown', async () => {
  const app = await renderCollection([editions.shiningDvd]);
  app.services.shareSheet.shareTextFile.mockRejectedValueOnce(new Error('disk full'));

  await shareFile(app);

  expect(await screen.findByText('The file could not be shared')).toBeOnTheScreen();
});
