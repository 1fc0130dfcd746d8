import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createAccount } from '../support/accounts.js';
import { createRequestArbitrary, listOperations } from '../support/openapi-arbitraries.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp({ TRUSTED_PROXY_COUNT: '1' });
let requestCount = 0;

const createToken = async () => (await createAccount(api)).token;

describe.each([
  { state: 'signed in', getToken: createToken, runCount: 60 },
  { state: 'with an invalid token', getToken: async () => 'e30.e30.e30', runCount: 10 },
  { state: 'signed out', getToken: async () => null, runCount: 10 },
])('$state', ({ getToken, runCount }) => {
  test.each(listOperations())(
    '$method $path refuses invalid input with a 4xx and an error body',
    async ({ method, path, operation }) => {
      const token = await getToken();

      const property = fc.asyncProperty(
        createRequestArbitrary(path, operation),
        async ({ url, content }) => {
          const headers = {
            ...(token && { Authorization: `Bearer ${token}` }),
            'Content-Type': content?.type ?? 'text/plain',
            // The import's rate limit would otherwise answer half of its requests.
            'X-Forwarded-For': `192.0.2.${requestCount++ % 256}`,
          };
          const response = await fetch(api.url + url, { method, headers, body: content?.body });
          const text = await response.text();
          if (response.ok) return;

          expect(response.status).toBeLessThan(500);
          expect(JSON.parse(text)).toEqual({
            code: expect.stringMatching(/^[a-z_]+$/),
            message: expect.any(String),
          });
        },
      );

      await fc.assert(property, { seed: runCount, numRuns: runCount, endOnFailure: true });
    },
  );
});
