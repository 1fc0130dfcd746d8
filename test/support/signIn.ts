import { markSignedIn } from '../../src/database/accounts';
import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate';
import { storeSession } from '../../src/state/session';
import type { TestDevice } from './testDevice';

export const EMAIL = 'collector@example.com';

/** Stores a session on a device that has not launched yet, and returns it. */
export async function signInDevice({ services, api }: TestDevice, email = EMAIL) {
  const session = api.accounts.createSession(email);
  await migrateDatabase(services.database);
  await storeSession(services.secureStorage, session);
  await markSignedIn(createDatabase(services.database), session.account);
  return session;
}

/** Makes the hosted page sign `email` in the next time that the app opens it. */
export function answerSignInPage({ services, api }: TestDevice, email = EMAIL) {
  services.authBrowser.openAuthSession.mockImplementationOnce(async (url) =>
    api.accounts.completeSignInPage(url, email),
  );
}
