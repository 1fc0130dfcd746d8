import { createHash, randomBytes } from 'node:crypto';
import type { components } from '../../src/api/schema.generated';
import { fetchLatestCode } from '../smtp-inbox/message';

type Session = components['schemas']['Session'];

export interface SignInTarget {
  /** The real API, not the fake auth server. */
  apiUrl: string;
  inboxUrl: string;
  email: string;
}

async function assertStatus(response: Response, expectedStatus: number): Promise<Response> {
  if (response.status === expectedStatus) return response;
  const body = (await response.text()).slice(0, 300);
  throw new Error(`${response.url} answered ${response.status}, not ${expectedStatus}: ${body}`);
}

/** Fills in the real hosted page with the emailed code, and returns its final redirect. */
export async function completeHostedSignIn(
  { apiUrl, inboxUrl, email }: SignInTarget,
  query: URLSearchParams,
): Promise<Response> {
  const page = await assertStatus(await fetch(`${apiUrl}/auth/sign-in?${query}`), 200);
  const csrfToken = (await page.text()).match(/name="csrfToken" value="([^"]+)"/)?.[1] ?? '';
  const cookies = page.headers.getSetCookie().map((header) => header.split(';')[0]);

  async function submitForm(path: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(`${apiUrl}${path}`, {
      method: 'POST',
      redirect: 'manual',
      headers: { cookie: cookies.join('; '), 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...fields, csrfToken }).toString(),
    });
    return assertStatus(response, 303);
  }

  const codeRequest = await submitForm(`/auth/sign-in?${query}`, { email });
  const code = await fetchLatestCode(inboxUrl, email);
  return submitForm(codeRequest.headers.get('location') ?? '', { code });
}

/** Signs in as the app does, with no browser. */
export async function signInThroughInbox(target: SignInTarget): Promise<Session> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const redirect = await completeHostedSignIn(
    target,
    new URLSearchParams({
      redirect_uri: 'cinerayon://auth/callback',
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    }),
  );
  const code = new URL(redirect.headers.get('location') ?? '').searchParams.get('code');
  const response = await fetch(`${target.apiUrl}/auth/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ code, codeVerifier }),
  });
  await assertStatus(response, 200);
  return (await response.json()) as Session;
}
