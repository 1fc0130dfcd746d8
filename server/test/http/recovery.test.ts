import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase } from '../../src/database/database.js';
import { DRAIN_TIMEOUT_MS } from '../../src/http/connection-drainer.js';
import { runAdminQuery } from '../support/postgres.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

function getDatabaseName(api: TestApp) {
  return new URL(api.config.DATABASE_URL).pathname.slice(1);
}

/** Returns a request that waits on a table lock until `releaseLock` is called. */
async function startBlockedRequest(api: TestApp) {
  const lockHolder = await createDatabase(api.config.DATABASE_URL).$client.connect();
  await lockHolder.query('BEGIN; LOCK TABLE search_titles');
  const response = api.request.get('/catalog/search').then();
  const waitingQuery =
    "SELECT pid FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'";
  const pid = await vi.waitUntil(
    async () => (await runAdminQuery(waitingQuery, [getDatabaseName(api)])).rows[0]?.pid,
    { timeout: 20_000 },
  );
  return { response, pid, releaseLock: () => lockHolder.release(true) };
}

test('shutdown lets a running request finish', async () => {
  const api = await createTestApp();
  const { response, releaseLock } = await startBlockedRequest(api);

  const shutdown = api.close();
  await vi.waitUntil(() => !api.app.getHttpServer().listening, { timeout: 20_000 });
  releaseLock();

  expect((await response).status).toBe(200);
  await shutdown;
});

test('shutdown closes a stalled upload at the drain timeout', async () => {
  const api = await createTestApp();
  const server = api.app.getHttpServer();
  const socket = connect(Number(new URL(api.url).port), '127.0.0.1').resume();
  socket.write('POST /covers HTTP/1.1\r\nHost: localhost\r\nContent-Length: 1000\r\n\r\nstart');
  await once(server, 'request');
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  const shutdown = api.close();
  await vi.waitUntil(() => !server.listening, { timeout: 20_000 });
  vi.advanceTimersByTime(DRAIN_TIMEOUT_MS);

  await Promise.all([once(socket, 'close'), shutdown]);
  expect(socket.bytesRead).toBe(0);
});

test('a request whose connection is terminated gets 503', async () => {
  const api = await createTestApp();
  onTestFinished(api.close);
  const { response, pid, releaseLock } = await startBlockedRequest(api);
  onTestFinished(releaseLock);

  await runAdminQuery('SELECT pg_terminate_backend($1)', [pid]);

  expect(await response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
});

test('the API reconnects after its idle connections are terminated', async () => {
  const api = await createTestApp();
  onTestFinished(api.close);
  await api.request.get('/health').expect(200);

  await runAdminQuery('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
    getDatabaseName(api),
  ]);
  await vi.waitUntil(() => api.database.$client.totalCount === 0, { timeout: 20_000 });

  await api.request.get('/health').expect(200);
});

test('the health check fails when the database is gone', async () => {
  const api = await createTestApp();
  onTestFinished(api.close);

  await runAdminQuery(`DROP DATABASE ${getDatabaseName(api)} WITH (FORCE)`);

  await api.request.get('/health').expect(503);
});
