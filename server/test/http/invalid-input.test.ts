import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { UsersRepository } from '../../src/account/users.repository.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { createRequestArbitrary, listOperations } from '../support/openapi-arbitraries.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();

async function createToken() {
  const userId = await api.app.get(UsersRepository).upsertByEmail(`${randomUUID()}@example.com`);
  return (await api.app.get(SessionsService).createAppSession(userId)).token;
}

test.each(listOperations())(
  '$method $path refuses invalid input with a 4xx and an error body',
  async ({ method, path, operation }) => {
    const token = await createToken();

    const property = fc.asyncProperty(
      createRequestArbitrary(path, operation),
      async ({ url, content }) => {
        const headers = {
          Authorization: `Bearer ${token}`,
          'Content-Type': content?.type ?? 'text/plain',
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

    await fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
  },
);
