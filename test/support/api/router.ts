import { setTimeout as sleep } from 'node:timers/promises';

export interface RouteContext {
  request: Request;
  params: Record<string, string>;
  query: URLSearchParams;
}

/** Returns a Response, or a value that is sent as JSON with status 200. */
export type RouteHandler = (context: RouteContext) => unknown;

export type Fault =
  | { type: 'slow'; delayMs: number }
  | { type: 'refused' }
  | { type: 'failed'; status: number; code?: string }
  | { type: 'held'; released: Promise<void> };

export function buildErrorResponse(status: number, code: string): Response {
  return Response.json({ code, message: `The stand-in API answered ${code}` }, { status });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Answers requests in process, so that tests open no socket. */
export function createRouter() {
  const routes: { method: string; pattern: RegExp; handler: RouteHandler }[] = [];
  const faultsByPathPrefix = new Map<string, Fault>();
  /** Each request received, as `GET /path?query`. */
  const requestLog: string[] = [];

  async function routeRequest(request: Request, url: URL) {
    for (const { method, pattern, handler } of routes) {
      const match = method === request.method && pattern.exec(url.pathname);
      if (!match) continue;
      const result = await handler({
        request,
        params: match.groups ?? {},
        query: url.searchParams,
      });
      return result instanceof Response ? result : Response.json(result);
    }
    return buildErrorResponse(404, 'not_found');
  }

  async function answerRequest(request: Request) {
    const url = new URL(request.url);
    requestLog.push(`${request.method} ${url.pathname}${url.search}`);
    const fault = [...faultsByPathPrefix].find(([prefix]) => url.pathname.startsWith(prefix))?.[1];
    if (fault?.type === 'refused') throw new TypeError('Network request failed');
    if (fault?.type === 'failed') {
      return buildErrorResponse(fault.status, fault.code ?? 'internal_error');
    }
    if (fault?.type === 'slow') await sleep(fault.delayMs, undefined, { ref: false });
    if (fault?.type === 'held') await fault.released;
    return routeRequest(request, url);
  }

  return {
    requestLog,
    fetch: (request: Request) =>
      Promise.race([rejectOnAbort(request.signal), answerRequest(request)]),
    /** `path` is written as in OpenAPI: `/editions/{id}/price`. A later route replaces an earlier one. */
    addRoute(method: string, path: string, handler: RouteHandler) {
      const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
      routes.unshift({ method, pattern, handler });
    },
    setFault: (fault: Fault, pathPrefix = '/') => void faultsByPathPrefix.set(pathPrefix, fault),
    clearFaults: () => faultsByPathPrefix.clear(),
    /** Leaves matching requests unanswered until the returned function is called. */
    holdRequests(pathPrefix = '/') {
      const { promise, resolve } = Promise.withResolvers<void>();
      faultsByPathPrefix.set(pathPrefix, { type: 'held', released: promise });
      return () => {
        faultsByPathPrefix.delete(pathPrefix);
        resolve();
      };
    },
  };
}

export type Router = ReturnType<typeof createRouter>;
