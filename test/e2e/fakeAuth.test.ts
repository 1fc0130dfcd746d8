import { randomUUID } from 'node:crypto';
import { buildEntitlement, ENTITLEMENT_PRESETS } from '../../dev/billing/fakeBilling';
import { startFakeAuthServer } from '../../dev/fake-auth/fakeAuthServer';
import { signInThroughInbox } from '../../dev/fake-auth/hostedSignIn';
import type { StackUrls } from '../../dev/stack/startStack';
import { expect, test } from '../support/browser/fixtures';

async function createAuthorizationHeader({ realApiUrl, inboxUrl }: StackUrls) {
  const email = `${randomUUID()}@cinerayon.test`;
  const { token } = await signInThroughInbox({ apiUrl: realApiUrl, inboxUrl, email });
  return { authorization: `Bearer ${token}` };
}

/** The mode is global to a server, so these tests do not use the one that all tests share. */
async function startServerInMode({ realApiUrl, inboxUrl }: StackUrls, mode: string) {
  const server = await startFakeAuthServer({ apiUrl: realApiUrl, inboxUrl, billingSecret: '' });
  await fetch(`${server.url}/fake-auth/mode`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ mode }),
  });
  return { url: server.url, [Symbol.asyncDispose]: server.close };
}

for (const preset of ENTITLEMENT_PRESETS) {
  test(`brings a lifetime account to the ${preset} state`, async ({ request, stack }) => {
    const url = `${stack.apiUrl}/fake-auth/entitlement`;
    const headers = await createAuthorizationHeader(stack);
    await request.put(url, { headers, data: buildEntitlement('lifetime') });
    const entitlement = buildEntitlement(preset);

    const response = await request.put(url, { headers, data: entitlement });

    expect(await response.json()).toEqual(entitlement);
  });
}

test('refuses a valid token in refuse mode', async ({ request, stack }) => {
  await using server = await startServerInMode(stack, 'refuse');
  const headers = await createAuthorizationHeader(stack);

  expect((await request.get(`${server.url}/account`, { headers })).status()).toBe(401);
});

test('leaves a request with a token unanswered in timeout mode', async ({ request, stack }) => {
  await using server = await startServerInMode(stack, 'timeout');
  const headers = await createAuthorizationHeader(stack);

  const reply = request.get(`${server.url}/account`, { headers, timeout: 500 });

  await expect(reply).rejects.toThrow(/timeout/i);
});
