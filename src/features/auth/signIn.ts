import { callApi } from '../../api/client';
import type { Runtime } from '../../state/runtime';
import { createRandomSecret, getCodeChallenge } from './pkce';
import { beginSession } from './sessionLifecycle';

export type SignInOutcome = 'signedIn' | 'cancelled' | 'refused';

/** Opens the hosted page and exchanges its code for a session. Rejects when that request fails. */
export async function signIn(runtime: Runtime, language: string): Promise<SignInOutcome> {
  const { apiUrl, authBrowser } = runtime.services;
  const codeVerifier = createRandomSecret();
  const state = createRandomSecret();
  const query = new URLSearchParams({
    redirect_uri: authBrowser.redirectUri,
    code_challenge: getCodeChallenge(codeVerifier),
    state,
    lang: language,
  });
  const redirectUrl = await authBrowser.openAuthSession(`${apiUrl}/auth/sign-in?${query}`);
  if (redirectUrl === null) return 'cancelled';

  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get('code');
  if (code === null || searchParams.get('state') !== state) return 'refused';

  const session = await callApi((signal) =>
    runtime.api.POST('/auth/session', { body: { code, codeVerifier }, signal }),
  );
  await beginSession(runtime, session);
  return 'signedIn';
}
