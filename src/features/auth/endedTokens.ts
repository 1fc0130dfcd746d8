import { z } from 'zod';

import { callApi } from '../../api/client';
import { parseJsonAs } from '../../lib/json';
import type { AccountRuntime } from './accountRuntime';
import { getAuthHeaders, isTokenRefusal } from './authRequests';

const ENDED_TOKENS_KEY = 'endedTokens';

async function readEndedTokens({ services }: AccountRuntime): Promise<string[]> {
  const text = await services.secureStorage.getItem(ENDED_TOKENS_KEY);
  return parseJsonAs(text, z.array(z.string())) ?? [];
}

function updateEndedTokens(
  runtime: AccountRuntime,
  update: (tokens: string[]) => string[],
): Promise<void> {
  const { secureStorage } = runtime.services;
  return runtime.database.runExclusive(async () => {
    const tokens = update(await readEndedTokens(runtime));
    if (tokens.length === 0) await secureStorage.removeItem(ENDED_TOKENS_KEY);
    else await secureStorage.setItem(ENDED_TOKENS_KEY, JSON.stringify(tokens));
  });
}

/** Keeps a token in the keychain until the server has revoked it, so a sign-out works offline. */
export function addEndedToken(runtime: AccountRuntime, token: string): Promise<void> {
  return updateEndedTokens(runtime, (tokens) => [...tokens, token]);
}

/** Never rejects. A token that the server does not answer for stays for the next call. */
export async function revokeEndedTokens(runtime: AccountRuntime): Promise<void> {
  try {
    for (const token of await readEndedTokens(runtime)) {
      const headers = getAuthHeaders(token);
      const isRevoked = await callApi((signal) =>
        runtime.api.POST('/auth/signout', { headers, signal }),
      ).then(() => true, isTokenRefusal);
      if (!isRevoked) return;
      await updateEndedTokens(runtime, (tokens) => tokens.filter((other) => other !== token));
    }
  } catch (error) {
    runtime.services.crashReporter.reportError(error, 'revokeEndedTokens');
  }
}
