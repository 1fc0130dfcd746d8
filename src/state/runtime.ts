import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '../api/client';
import { createDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import type { AppServices } from '../services/types';
import {
  type EntitlementRefreshState,
  type EntitlementState,
  entitlementStateSchema,
} from './entitlement';
import type { OfflineCoverState } from './offlineCovers';
import { loadPersistedStore } from './persistedStore';
import { type Preferences, preferencesSchema } from './preferences';
import type { ScanSessionState } from './scanSession';
import { loadSessionStore, type SessionState } from './session';
import type { ToastState } from './toasts';

/** The objects that live as long as the app does. Nothing is a module-level singleton. */
export interface Runtime {
  services: AppServices;
  api: ApiClient;
  database: Database;
  queryClient: QueryClient;
  preferencesStore: StoreApi<Preferences>;
  entitlementStore: StoreApi<EntitlementState>;
  entitlementRefreshStore: StoreApi<EntitlementRefreshState>;
  sessionStore: StoreApi<SessionState>;
  connectivityStore: StoreApi<{ isOnline: boolean }>;
  offlineCoverStore: StoreApi<OfflineCoverState>;
  scanSessionStore: StoreApi<ScanSessionState>;
  toastStore: StoreApi<ToastState>;
}

function createQueryClient(): QueryClient {
  // Screens show their own offline and retry states, so queries neither pause nor retry.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Migrates the database and loads the stored state. It makes no request. */
export async function createRuntime(services: AppServices): Promise<Runtime> {
  const [preferencesStore, entitlementStore, isOnline] = await Promise.all([
    loadPersistedStore(services, 'preferences', preferencesSchema),
    loadPersistedStore(services, 'entitlement', entitlementStateSchema),
    services.connectivity.getIsOnline(),
    migrateDatabase(services.database),
  ]);
  const database = createDatabase(services.database);
  return {
    services,
    api: createApiClient(services),
    database,
    queryClient: createQueryClient(),
    preferencesStore,
    entitlementStore,
    sessionStore: await loadSessionStore(services, database),
    entitlementRefreshStore: createStore<EntitlementRefreshState>(() => ({
      hasRefreshed: false,
      revision: 0,
    })),
    connectivityStore: createStore(() => ({ isOnline })),
    offlineCoverStore: createStore<OfflineCoverState>(() => ({
      storedPaths: new Set(),
      missingCount: 0,
    })),
    scanSessionStore: createStore<ScanSessionState>(() => ({ savedCount: 0, lastChange: null })),
    toastStore: createStore<ToastState>(() => ({ toast: null })),
  };
}
