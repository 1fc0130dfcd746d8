import createClient, { type Client } from 'openapi-fetch';

import type { AppServices } from '../services/types';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

export function createApiClient(services: Pick<AppServices, 'apiUrl' | 'fetch'>): ApiClient {
  return createClient<paths>({ baseUrl: services.apiUrl, fetch: services.fetch });
}

interface ApiReply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

function getErrorCode(body: unknown): string {
  const hasCode = typeof body === 'object' && body !== null && 'code' in body;
  return hasCode ? String(body.code) : 'unknown';
}

/**
 * Sends one request and returns its body, or throws ApiError or NetworkError. `send` must pass its
 * signal to the client: `callApi((signal) => api.GET('/health', { signal }))`.
 */
export async function callApi<Data>(
  send: (signal: AbortSignal) => Promise<ApiReply<Data>>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: { signal?: AbortSignal; timeoutMs?: number } = {},
): Promise<Data> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  let reply: ApiReply<Data>;
  try {
    reply = await send(controller.signal);
  } catch (cause) {
    throw new NetworkError(`API request got no answer (timeoutMs ${timeoutMs})`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
  if (!reply.response.ok) throw new ApiError(reply.response.status, getErrorCode(reply.error));
  return reply.data as Data;
}
