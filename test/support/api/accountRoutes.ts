import { createHash, randomUUID } from 'node:crypto';
import type { Edition, Schemas } from '../../../src/api/types';
import type { Catalog } from './catalogRoutes';
import { buildErrorResponse, type RouteContext, type Router } from './router';

const DAY_MS = 24 * 60 * 60 * 1000;

function createAccount(email: string) {
  return {
    id: randomUUID(),
    email,
    version: 0,
    itemsById: new Map<string, Schemas['SyncItem']>(),
    manualEditions: new Map<string, Edition>(),
    coversByKey: new Map<string, Uint8Array<ArrayBuffer>>(),
  };
}

export type StandInAccount = ReturnType<typeof createAccount>;

/**
 * Sessions, covers and last-writer-wins sync, for tests of the screens. The sync protocol itself
 * is tested against the real server, in test/sync.
 */
export function addAccountRoutes(router: Router, catalog: Catalog) {
  const accountsByEmail = new Map<string, StandInAccount>();
  const accountsByToken = new Map<string, StandInAccount>();
  const emailsByCodeChallenge = new Map<string, string>();

  function getAccount(email: string) {
    if (!accountsByEmail.has(email)) accountsByEmail.set(email, createAccount(email));
    return accountsByEmail.get(email)!;
  }

  function createSession(email: string): Schemas['Session'] {
    const account = getAccount(email);
    const token = randomUUID();
    accountsByToken.set(token, account);
    return {
      token,
      expiresAt: new Date(Date.now() + 180 * DAY_MS).toISOString(),
      renewAfter: new Date(Date.now() + DAY_MS).toISOString(),
      account: { id: account.id, email, createdAt: new Date().toISOString() },
    };
  }

  function addPrivateRoute(
    method: string,
    path: string,
    handler: (context: RouteContext & { account: StandInAccount; token: string }) => unknown,
  ) {
    router.addRoute(method, path, (context) => {
      const token = context.request.headers.get('authorization')?.replace('Bearer ', '') ?? '';
      const account = accountsByToken.get(token);
      if (!account || !accountsByEmail.has(account.email)) {
        return buildErrorResponse(401, 'unauthorized');
      }
      return handler({ ...context, account, token });
    });
  }

  function getEditions(account: StandInAccount, items: Schemas['SyncItem'][]) {
    const editions = [...catalog.editions, ...account.manualEditions.values()];
    return editions.filter(({ id }) => items.some((item) => item.editionId === id));
  }

  function applyChange(
    account: StandInAccount,
    { manualEdition, ...change }: Schemas['ItemChange'],
  ) {
    const { id, editionId } = change;
    const stored = account.itemsById.get(id);
    if (!manualEdition && !catalog.editions.some((edition) => edition.id === editionId)) {
      return { id, status: 'rejected', error: { code: 'unknown_edition', message: editionId } };
    }
    if (stored?.mutationId === change.mutationId) return { id, status: 'applied', error: null };
    if (stored && !change.deletedAt && (stored.deletedAt || stored.updatedAt >= change.updatedAt)) {
      return { id, status: 'superseded', error: null };
    }
    if (manualEdition) account.manualEditions.set(editionId, manualEdition as Edition);
    account.itemsById.set(id, { ...change, version: ++account.version, replacedByItemId: null });
    return { id, status: 'applied', error: null };
  }

  router.addRoute('POST', '/auth/session', async ({ request }) => {
    const { codeVerifier } = await request.json();
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    const email = emailsByCodeChallenge.get(codeChallenge);
    return email ? createSession(email) : buildErrorResponse(400, 'invalid_authorization_code');
  });
  addPrivateRoute('POST', '/auth/renew', ({ account }) => createSession(account.email));
  addPrivateRoute('POST', '/auth/signout', ({ token }) => {
    accountsByToken.delete(token);
    return new Response(null, { status: 204 });
  });
  addPrivateRoute('DELETE', '/account', ({ account }) => {
    accountsByEmail.delete(account.email);
    return new Response(null, { status: 204 });
  });
  addPrivateRoute('POST', '/sync/push', async ({ account, request }) => {
    const changes: Schemas['ItemChange'][] = (await request.json()).items;
    const results = changes.map((change) => applyChange(account, change));
    const items = changes.flatMap(({ id }) => account.itemsById.get(id) ?? []);
    return { results, items, editions: getEditions(account, items) };
  });
  addPrivateRoute('GET', '/sync/pull', ({ account, query }) => {
    const since = Number(query.get('since'));
    const items = [...account.itemsById.values()].filter((item) => item.version > since);
    const cursor = String(account.version);
    return { items, editions: getEditions(account, items), cursor, hasMore: false, isReset: false };
  });
  addPrivateRoute('POST', '/covers', async ({ account, request }) => {
    const key = randomUUID();
    account.coversByKey.set(key, await request.bytes());
    return Response.json({ key }, { status: 201 });
  });
  addPrivateRoute('GET', '/covers/{key}', ({ account, params }) => {
    const bytes = account.coversByKey.get(params.key);
    return bytes ? new Response(bytes) : buildErrorResponse(404, 'cover_not_found');
  });

  return {
    accountsByEmail,
    /** Clearing it makes the API refuse every token. */
    accountsByToken,
    getAccount,
    createSession,
    /** Returns the URL that the hosted page at `pageUrl` redirects to once `email` has signed in. */
    completeSignInPage(pageUrl: string, email: string) {
      const query = new URL(pageUrl).searchParams;
      emailsByCodeChallenge.set(query.get('code_challenge')!, email);
      return `${query.get('redirect_uri')}?code=${randomUUID()}&state=${query.get('state')}`;
    },
    /** Stores a later edit of an item, as another device's push would. */
    editItem(email: string, id: string, values: Partial<Schemas['SyncItem']>) {
      const account = getAccount(email);
      account.itemsById.set(id, {
        ...account.itemsById.get(id)!,
        mutationId: randomUUID(),
        updatedAt: new Date(Date.now() + 1000).toISOString(),
        version: ++account.version,
        ...values,
      });
    },
  };
}
