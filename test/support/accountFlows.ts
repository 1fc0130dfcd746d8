import { screen } from '@testing-library/react-native';
import { type ItemSeed, openCollection } from './ownedItems';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';
import { signInDevice } from './signIn';
import { createTestDevice } from './testDevice';

export async function pressButton({ user }: RenderedApp, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function openTab({ user }: RenderedApp, name: string) {
  await user.press(screen.getByRole('tab', { name }));
}

/** Launches signed out, on Settings. */
export async function renderSettings(seeds: ItemSeed[] = [], options: RenderAppOptions = {}) {
  const device = options.device ?? (await createTestDevice(options));
  const database = await openCollection(seeds, device.services.database);
  const app = await renderApp({ ...options, device });
  await openTab(app, 'Settings');
  return { ...app, database };
}

/** Launches signed in, on Settings, with `seeds` as pending items of the account. */
export async function renderSignedInSettings(
  seeds: ItemSeed[] = [],
  options: RenderAppOptions = {},
) {
  const device = options.device ?? (await createTestDevice(options));
  const { account } = await signInDevice(device);
  const accountSeeds = seeds.map((seed) => ({
    ...('edition' in seed ? seed : { edition: seed }),
    userId: account.id,
    syncState: 'pending' as const,
  }));
  const app = await renderSettings(accountSeeds, { ...options, device });
  const getServerItems = () => [...app.api.accounts.getAccount(account.email).itemsById.values()];
  return { ...app, getServerItems };
}

/** Also waits until the first sync has sent `seeds`. */
export async function renderSyncedSettings(seeds: ItemSeed[] = [], options: RenderAppOptions = {}) {
  const app = await renderSignedInSettings(seeds, options);
  await screen.findByText('Synced just now');
  return app;
}
