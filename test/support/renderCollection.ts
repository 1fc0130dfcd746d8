import { screen } from '@testing-library/react-native';
import { type ItemSeed, openCollection } from './ownedItems';
import { renderApp, type RenderAppOptions } from './renderApp';
import { createTestDevice } from './testDevice';

/** Launches the app on a device that already owns `seeds`, and waits for the grid. */
export async function renderCollection(seeds: ItemSeed[], options: RenderAppOptions = {}) {
  const device = options.device ?? (await createTestDevice(options));
  const database = await openCollection(seeds, device.services.database);
  const app = await renderApp({ ...options, device });
  await screen.findAllByRole('button', { name: /×\d/ });
  return { ...app, database };
}

/** Returns the titles of the grid's tiles, in order. */
export function getTileTitles() {
  return screen
    .queryAllByRole('button', { name: /, Owned ×\d/ })
    .map((tile) => tile.props.accessibilityLabel.split(', ')[0]);
}
