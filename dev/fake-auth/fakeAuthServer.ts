import { Mutex } from 'async-mutex';
import express, { type Request, type RequestHandler, type Router } from 'express';
import { createProxyServer } from 'http-proxy-3';
import { z } from 'zod';
import { startHttpServer, type RunningServer } from '../http/listen';
import { createAssetRouter } from '../http/page';
import { fetchEntitlement, reportEntitlement, type BillingTarget } from './billingEvents';
import { completeHostedSignIn, signInThroughInbox } from './hostedSignIn';
import { renderLoginPage } from './loginPage';
import { AUTH_MODES, createFaultInjector, type AuthMode } from './modes';
import { TEST_LOGINS } from './testLogins';

export interface FakeAuthOptions extends BillingTarget {
  inboxUrl: string;
  host?: string;
  port?: number;
}

const modeSchema = z.enum(AUTH_MODES);

function getQuery(request: Request): URLSearchParams {
  return new URL(request.originalUrl, 'http://localhost').searchParams;
}

function createLoginHandler(options: FakeAuthOptions, getMode: () => AuthMode): RequestHandler {
  // Concurrent sign-ins to one address would read each other's code from the inbox.
  const mutex = new Mutex();

  return async (request, response) => {
    const login = TEST_LOGINS.find(({ email }) => email === request.body?.email);
    if (!login) {
      response.status(400).json({ code: 'unknown_login', message: 'email must be a test login' });
      return;
    }
    const target = { ...options, email: login.email };
    const redirect = await mutex.runExclusive(async () => {
      const { account, token } = await signInThroughInbox(target);
      const { plan } = await fetchEntitlement(options, `Bearer ${token}`);
      // Only a new account is set up, so that a purchase made with a test login is kept.
      if (plan === 'none') await reportEntitlement(options, account.id, login.buildEntitlement());
      return completeHostedSignIn(target, getQuery(request));
    });
    // The redirect comes from the API, which has checked it against its allowed URIs.
    const location = redirect.headers.get('location') ?? '';
    if (getMode() === 'refuse') {
      response.redirect(303, location.replace(/code=[^&]+/, 'error=access_denied'));
    } else {
      response.set('Set-Cookie', redirect.headers.getSetCookie()).redirect(303, location);
    }
  };
}

function createEntitlementRouter(options: FakeAuthOptions): Router {
  return express.Router().put('/', express.json(), async (request, response) => {
    const headers = { authorization: request.headers.authorization ?? '' };
    const accountResponse = await fetch(`${options.apiUrl}/account`, { headers });
    if (!accountResponse.ok) {
      response.status(accountResponse.status).json(await accountResponse.json());
      return;
    }
    const account = (await accountResponse.json()) as { id: string };
    await reportEntitlement(options, account.id, request.body);
    response.json(await fetchEntitlement(options, headers.authorization));
  });
}

/**
 * Starts a proxy in front of the real API. It adds the test logins, which complete the real
 * sign-in through the SMTP inbox, the refuse and timeout modes, and the route through which the
 * fake billing service reports purchases.
 */
export async function startFakeAuthServer(options: FakeAuthOptions): Promise<RunningServer> {
  let mode: AuthMode = 'normal';
  const getMode = (): AuthMode => mode;
  const proxy = createProxyServer({ target: options.apiUrl });
  const app = express();

  app.use(createAssetRouter());
  app.get('/auth/sign-in', (request, response, next) => {
    if (request.query.hosted) next();
    else response.send(renderLoginPage(getQuery(request), mode));
  });
  app.post('/fake-auth/login', express.urlencoded(), createLoginHandler(options, getMode));
  app.post('/fake-auth/mode', express.urlencoded(), (request, response) => {
    mode = modeSchema.parse(request.body.mode);
    response.redirect(303, `/auth/sign-in?${getQuery(request)}`);
  });
  app.put('/fake-auth/mode', express.json(), (request, response) => {
    mode = modeSchema.parse(request.body.mode);
    response.json({ mode });
  });
  app.use(createFaultInjector(getMode));
  app.use('/fake-auth/entitlement', createEntitlementRouter(options));
  app.use((request, response) => {
    // With the API down, the client sees a dropped connection, as it would with no proxy.
    proxy.web(request, response, {}, () => response.destroy());
  });

  return startHttpServer(app, options.host ?? '127.0.0.1', options.port ?? 0);
}
