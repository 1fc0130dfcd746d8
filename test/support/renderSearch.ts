import { screen, waitFor } from '@testing-library/react-native';
import { type ItemSeed, openCollection } from './ownedItems';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';
import { createTestDevice } from './testDevice';

interface RenderSearchOptions extends RenderAppOptions {
  owned?: ItemSeed[];
}

export function getSearchField() {
  return screen.getByRole('searchbox', { name: 'Film or series title' });
}

export async function openSearchTab({ user }: RenderedApp) {
  await user.press(await screen.findByRole('tab', { name: 'Search' }));
}

/** Launches the app on a device that owns `owned`, and opens the Search tab. */
export async function renderSearch({ owned = [], ...options }: RenderSearchOptions = {}) {
  const device = await createTestDevice(options);
  await openCollection(owned, device.services.database);
  const app = await renderApp({ ...options, device });
  await openSearchTab(app);
  const { user, api } = app;
  return {
    ...app,
    searchFor: (text: string) => user.paste(getSearchField(), text),
    pressButton: async (name: string | RegExp) =>
      user.press(await screen.findByRole('button', { name })),
    /** Returns the query parameters of each search request so far. */
    getSearchRequests: () =>
      api.requestLog
        .filter((line) => line.startsWith('GET /catalog/search'))
        .map((line) => Object.fromEntries(new URLSearchParams(line.split('?')[1]))),
  };
}

/** Returns the accessible names of the result tiles, in order. */
export function getResultNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /^[^:]+, \d{4}(,|$)/ })
    .map((tile) => tile.props.accessibilityLabel);
}

export function expectResults(names: string[]) {
  return waitFor(() => expect(getResultNames()).toEqual(names));
}
