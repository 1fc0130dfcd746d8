import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();

function postBatch(body: string) {
  return api.request.post('/catalog/titles/batch').type('json').send(body);
}

test.each([
  ['an unknown route', () => api.request.get('/missing'), 404, 'not_found'],
  [
    'an oversized URL',
    () => api.request.get(`/catalog/search?q=${'a'.repeat(20_000)}`),
    431,
    'headers_too_large',
  ],
  ['a malformed path', () => api.request.get('/catalog/ean/%E0%A4%A'), 400, 'bad_request'],
  ['a NUL byte in a path', () => api.request.get('/catalog/ean/%00'), 400, 'invalid_request'],
  [
    'a NUL byte in a query',
    () => api.request.get('/catalog/search?q=a%00'),
    400,
    'invalid_request',
  ],
  [
    'a repeated parameter',
    () => api.request.get('/catalog/search?q=a&q=b'),
    400,
    'invalid_request',
  ],
  ['an id that is not a UUID', () => api.request.get('/catalog/titles/1'), 400, 'invalid_request'],
  ['an integer past 32 bits', () => api.request.get('/titles/2147483648'), 400, 'invalid_request'],
  ['no body', () => api.request.post('/catalog/titles/batch'), 400, 'invalid_request'],
  ['malformed JSON', () => postBatch('{"ids":'), 400, 'bad_request'],
  [
    'deeply nested JSON',
    () => postBatch(`{"ids":${'['.repeat(40_000)}${']'.repeat(40_000)}}`),
    400,
    'invalid_request',
  ],
  [
    'a million invalid ids',
    () => postBatch(JSON.stringify({ ids: Array(1_000_000).fill(0) })),
    413,
    'payload_too_large',
  ],
  ['an oversized body', () => postBatch(`"${'a'.repeat(5_000_000)}"`), 413, 'payload_too_large'],
  [
    'a compressed push',
    () =>
      api.request
        .post('/sync/push')
        .type('json')
        .set('Content-Encoding', 'gzip')
        .serialize((body) => body)
        .send(gzipSync('{}')),
    415,
    'unsupported_media_type',
  ],
  [
    'an unknown encoding',
    () => postBatch('{}').set('Content-Encoding', 'lzma'),
    415,
    'unsupported_media_type',
  ],
])('%s is a client error', async (_kind, sendRequest, status, code) => {
  const { body } = await sendRequest().expect(status);

  expect(body).toEqual({ code, message: expect.any(String) });
});
