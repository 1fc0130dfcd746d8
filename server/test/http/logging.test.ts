import { createServer } from 'node:http';
import { Logger } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { type Options, pinoHttp } from 'pino-http';
import supertest from 'supertest';
import { expect, test, vi } from 'vitest';
import { parseConfig } from '../../src/config/config.js';
import { logError } from '../../src/http/log-error.js';
import { createLoggerOptions } from '../../src/http/logger-options.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();

async function getRequestLog(url: string) {
  const write = vi.fn<(line: string) => void>();
  const logRequest = pinoHttp(createLoggerOptions(parseConfig({})).pinoHttp as Options, { write });
  const server = createServer((request, response) => {
    logRequest(request, response);
    response.setHeader('Set-Cookie', 'session=secret').end();
  });
  await supertest(server).get(url).set('Authorization', 'Bearer secret');
  return write.mock.calls.join('');
}

test('a request is logged without its headers or query string', async () => {
  const log = await getRequestLog('/web?code=secret');

  expect(log).toContain('"path":"/web"');
  expect(log).not.toContain('secret');
});

test('a request is logged without the id of its sign-in attempt', async () => {
  expect(await getRequestLog('/auth/code/secret')).toContain('"path":"/auth/code/:id"');
});

test('a failed query is logged without its parameters', async () => {
  const logger = new Logger();
  const writeError = vi.spyOn(logger, 'error').mockReturnValue();
  const error = await api.database
    .execute(sql`SELECT ${'secret'} FROM missing`)
    .catch((thrown) => thrown);

  logError(logger, 'internal_server_error', error);

  const logged = JSON.stringify(writeError.mock.calls);
  expect(logged).toContain('does not exist');
  expect(logged).not.toContain('secret');
});
