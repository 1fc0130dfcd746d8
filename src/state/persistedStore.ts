import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '../services/types';

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '{}');
  } catch {
    return {};
  }
}

/**
 * Resolves once the stored value is loaded, so that the first frame already shows it. Each field
 * of `schema` needs a `.catch()` default, which replaces a missing or invalid stored value.
 */
export async function loadPersistedStore<State extends object>(
  services: Pick<AppServices, 'settingsStorage' | 'crashReporter'>,
  key: string,
  schema: z.ZodType<State>,
): Promise<StoreApi<State>> {
  const initialState = schema.parse(parseJson(await services.settingsStorage.getItem(key)));
  const store = createStore<State>(() => initialState);
  store.subscribe((state) => {
    services.settingsStorage
      .setItem(key, JSON.stringify(state))
      .catch((error: unknown) => services.crashReporter.reportError(error, 'saveSettings'));
  });
  return store;
}
