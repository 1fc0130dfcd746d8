import { describe, expect, test } from 'vitest';
import { useTestApp } from '../support/test-app.js';

describe('CORS', () => {
  const api = useTestApp({ CORS_ORIGINS: 'https://one.example, https://two.example/' });

  test.each([
    ['allows a listed origin', 'https://two.example', 'https://two.example'],
    ['does not allow another origin', 'https://three.example', undefined],
  ])('%s', async (_rule, origin, expected) => {
    const response = await api.request.get('/health').set('Origin', origin);

    expect(response.get('Access-Control-Allow-Origin')).toBe(expected);
  });
});

describe('rate limiting behind a proxy', () => {
  const api = useTestApp({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' });
  const requestFrom = (address: string, path = '/catalog/genres') =>
    api.request.get(path).set('X-Forwarded-For', address);

  test('refuses a client past the limit, and says when to retry', async () => {
    await requestFrom('192.0.2.1').expect(200);

    const { body } = await requestFrom('192.0.2.1').expect(429).expect('Retry-After', /^\d+$/);

    expect(body.code).toBe('too_many_requests');
  });

  test('counts each client apart', async () => {
    await requestFrom('192.0.2.2').expect(200);

    await requestFrom('192.0.2.3').expect(200);
  });

  test('spares the health check', async () => {
    await requestFrom('192.0.2.4', '/health').expect(200);

    await requestFrom('192.0.2.4', '/health').expect(200, { status: 'ok' });
  });
});

describe('rate limiting with no proxy', () => {
  const api = useTestApp({ RATE_LIMIT_PER_MINUTE: '1' });

  test('ignores X-Forwarded-For', async () => {
    await api.request.get('/catalog/genres').set('X-Forwarded-For', '192.0.2.1').expect(200);

    await api.request.get('/catalog/genres').set('X-Forwarded-For', '192.0.2.2').expect(429);
  });
});

describe('keep-alive', () => {
  const api = useTestApp();

  test('outlasts the 60 s for which a proxy reuses a connection', async () => {
    const response = await api.request.get('/health').set('Connection', 'keep-alive');

    expect(response.get('Keep-Alive')).toBe('timeout=75');
  });
});
