import { screen } from '@testing-library/react-native';
import { SELECT_LIVE_ITEMS } from '../../src/database/itemQueries';
import { type OwnedItemRow, parseItemRow } from '../../src/database/itemRows';
import type { Edition } from './factories';
import { type ItemSeed, openCollection } from './ownedItems';
import { renderApp, type RenderAppOptions } from './renderApp';
import { createTestDevice } from './testDevice';

/** Launches the app on a device that owns `seeds`, and opens the Scan tab. */
export async function renderScan(seeds: ItemSeed[] = [], options: RenderAppOptions = {}) {
  const device = options.device ?? (await createTestDevice(options));
  const database = await openCollection(seeds, device.services.database);
  const app = await renderApp({ ...options, device });
  const { user, services } = app;

  const press = async (name: string | RegExp, role = 'button') =>
    user.press(await screen.findByRole(role, { name }));
  const fill = async (label: string, text: string) =>
    user.paste(await screen.findByLabelText(label), text);

  await press('Scan', 'tab');
  await screen.findByRole('button', { name: 'Type the code' });
  return {
    ...app,
    database,
    press,
    fill,
    scanCode: services.camera.scanBarcode,
    scanEdition: (edition: Edition) => services.camera.scanBarcode(edition.ean!),
    async typeCode(code: string) {
      await press('Type the code');
      await fill('Barcode', code);
      await press('Check');
    },
    readItems: async () =>
      (await database.query<OwnedItemRow>(SELECT_LIVE_ITEMS)).map(parseItemRow),
  };
}

export type RenderedScan = Awaited<ReturnType<typeof renderScan>>;
