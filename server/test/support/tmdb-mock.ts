import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import { TmdbClient } from '../../src/tmdb/tmdb-client.js';

const TOKEN = 'test-token';

interface Failure {
  status: number;
  headers?: Record<string, string>;
}

/** Serves `/movie/{id}` and `/tv/{id}` on a free port, with a client whose clock never waits. */
export async function startTmdbMock(replies: Record<string, object>, token = TOKEN) {
  const failures: Failure[] = [];
  const requestUrls: string[] = [];
  let timeMs = 0;

  const server = createServer((request, response) => {
    requestUrls.push(request.url!);
    const reply = replies[request.url!.split('?')[0]!];
    const isAuthorized = request.headers.authorization === `Bearer ${TOKEN}`;
    const failure = failures.shift();
    const status = failure?.status ?? (isAuthorized ? (reply ? 200 : 404) : 401);
    response.writeHead(status, { 'Content-Type': 'application/json', ...failure?.headers });
    response.end(JSON.stringify(status === 200 ? reply : { success: false }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server[Symbol.asyncDispose]());

  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const clock = {
    getTimeMs: () => timeMs,
    async sleep(durationMs: number) {
      timeMs += durationMs;
    },
  };
  const client = new TmdbClient({ token, apiUrl, imageUrl: `${apiUrl}/images` }, clock);
  return { client, apiUrl, clock, failures, requestUrls };
}
