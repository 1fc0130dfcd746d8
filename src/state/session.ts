import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { markSignedOut } from '../database/accounts';
import type { Database } from '../database/database';
import { getSignedInUserId } from '../database/signedInAccount';
import { parseJsonAs } from '../lib/json';
import type { KeyValueStorage } from '../services/storage';
import type { AppServices } from '../services/types';

const SESSION_KEY = 'session';

const sessionSchema = z.object({
  token: z.string(),
  renewAfter: z.string(),
  account: z.object({ id: z.string(), email: z.string() }),
});

export type Session = z.infer<typeof sessionSchema>;

export interface SessionState {
  /** Null when signed out. A renewal replaces it, so watch `account.id` to detect a sign-in. */
  session: Session | null;
  /** True when the last session ended because the API refused its token. */
  wasRefused: boolean;
}

async function readSession(secureStorage: KeyValueStorage): Promise<Session | null> {
  return parseJsonAs(await secureStorage.getItem(SESSION_KEY), sessionSchema);
}

/** For services that are created before the runtime. Returns null when signed out. */
export async function readAccessToken(secureStorage: KeyValueStorage): Promise<string | null> {
  return (await readSession(secureStorage))?.token ?? null;
}

export function storeSession(secureStorage: KeyValueStorage, session: Session): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeStoredSession(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}

/**
 * The user is signed in when the keychain and the database name the same account. They differ
 * after an interrupted sign-in or sign-out, and on a phone restored from a backup, which has no
 * keychain entry. The app then starts signed out, with all of its data.
 */
export async function loadSessionStore(
  { secureStorage, crashReporter }: Pick<AppServices, 'secureStorage' | 'crashReporter'>,
  database: Database,
): Promise<StoreApi<SessionState>> {
  const store = createStore<SessionState>(() => ({ session: null, wasRefused: false }));
  const userId = await getSignedInUserId(database);
  try {
    const session = await readSession(secureStorage);
    if (session?.account.id === userId) store.setState({ session });
    else if (session !== null) await removeStoredSession(secureStorage);
  } catch (error) {
    crashReporter.reportError(error, 'readSession');
  }
  if (userId !== null && store.getState().session === null) await markSignedOut(database);
  return store;
}
