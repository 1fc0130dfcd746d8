import { callApi } from '../../api/client';
import {
  buildDetachAccount,
  buildRemoveAccount,
  markSignedIn,
  markSignedOut,
} from '../../database/accounts';
import type { SqlStatement } from '../../services/storage';
import { removeStoredSession, type Session, storeSession } from '../../state/session';
import type { AccountRuntime } from './accountRuntime';
import { getAuthHeaders, isTokenRefusal } from './authRequests';
import { addEndedToken } from './endedTokens';

/** What happens to the account's items on this device when its session ends. */
export type LocalDataChoice = 'keep' | 'remove';

// The store changes under the database lock. That aborts a running sync before its next write.

export function beginSession(runtime: AccountRuntime, session: Session): Promise<void> {
  return runtime.database.runExclusive(async () => {
    await storeSession(runtime.services.secureStorage, session);
    await markSignedIn(runtime.database, session.account);
    runtime.sessionStore.setState({ session, wasRefused: false });
  });
}

function endSession(
  runtime: AccountRuntime,
  { statements = [], wasRefused = false }: { statements?: SqlStatement[]; wasRefused?: boolean },
): Promise<void> {
  return runtime.database.runExclusive(async () => {
    await removeStoredSession(runtime.services.secureStorage);
    await markSignedOut(runtime.database, statements);
    runtime.sessionStore.setState({ session: null, wasRefused });
  });
}

/** Keeps all local data. Pending edits are sent when the same account signs in again. */
export function endRefusedSession(runtime: AccountRuntime): Promise<void> {
  return endSession(runtime, { wasRefused: true }).catch((error: unknown) =>
    runtime.services.crashReporter.reportError(error, 'endRefusedSession'),
  );
}

/** Returns the session to use. The old token stays valid, so only a refusal is an error. */
export async function renewSessionIfDue(
  { api, database, services, sessionStore }: AccountRuntime,
  session: Session,
  signal: AbortSignal,
): Promise<Session> {
  if (Date.now() < Date.parse(session.renewAfter)) return session;
  const headers = getAuthHeaders(session.token);
  try {
    const renewed = await callApi(
      (requestSignal) => api.POST('/auth/renew', { headers, signal: requestSignal }),
      { signal },
    );
    await database.runExclusive(async () => {
      if (sessionStore.getState().session !== session) return;
      await storeSession(services.secureStorage, renewed);
      sessionStore.setState({ session: renewed });
    });
    return renewed;
  } catch (error) {
    if (isTokenRefusal(error)) throw error;
    return session;
  }
}

/** Completes on the device with no network. The sync engine then has the token revoked. */
export async function signOut(runtime: AccountRuntime, localData: LocalDataChoice): Promise<void> {
  const { session } = runtime.sessionStore.getState();
  if (session === null) return;
  await addEndedToken(runtime, session.token);
  const statements = localData === 'remove' ? buildRemoveAccount(session.account.id) : [];
  await endSession(runtime, { statements });
}

/** Changes local data only once the server has confirmed the deletion. */
export async function deleteAccount(
  runtime: AccountRuntime,
  localData: LocalDataChoice,
): Promise<void> {
  const { session } = runtime.sessionStore.getState();
  if (session === null) return;
  const headers = getAuthHeaders(session.token);
  try {
    await callApi((signal) => runtime.api.DELETE('/account', { headers, signal }));
  } catch (error) {
    if (isTokenRefusal(error)) await endRefusedSession(runtime);
    throw error;
  }
  const buildStatements = localData === 'remove' ? buildRemoveAccount : buildDetachAccount;
  await endSession(runtime, { statements: buildStatements(session.account.id) });
}
