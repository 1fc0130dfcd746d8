import type { RequestHandler } from 'express';

export const AUTH_MODES = ['normal', 'refuse', 'timeout'] as const;
export type AuthMode = (typeof AUTH_MODES)[number];

/** Applies the current mode to each request that creates or uses a session. */
export function createFaultInjector(getMode: () => AuthMode): RequestHandler {
  return (request, response, next) => {
    const usesSession = request.headers.authorization || request.path === '/auth/session';
    if (getMode() === 'normal' || !usesSession) {
      next();
    } else if (getMode() === 'refuse') {
      response
        .status(401)
        .json({ code: 'unauthorized', message: 'The fake auth server is in refuse mode' });
    }
    // In timeout mode the request stays unanswered until the client aborts it.
  };
}
