import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import supertest from 'supertest';
import { UsersRepository } from '../../src/account/users.repository.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { EntitlementsRepository } from '../../src/billing/entitlements.repository.js';
import { HousekeepingService } from '../../src/housekeeping/housekeeping.service.js';
import type { PullResponse, PushResponse } from '../../src/sync/sync.dto.js';
import type { TestApp } from './test-app.js';

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function createJpeg(width = 50, height = 70) {
  return sharp({ create: { width, height, channels: 3, background: '#7450f0' } }).jpeg();
}

export function createClient(api: TestApp, token: string) {
  const request = supertest.agent(api.url).auth(token, { type: 'bearer' });
  return {
    request,
    async push(...items: object[]): Promise<PushResponse> {
      return (await request.post('/sync/push').send({ items }).expect(200)).body;
    },
    async pull(since?: string): Promise<PullResponse> {
      return (await request.get('/sync/pull').query({ since }).expect(200)).body;
    },
    async uploadCover(bytes?: Buffer): Promise<string> {
      const body = bytes ?? (await createJpeg().toBuffer());
      return (await request.post('/covers').type('jpeg').send(body).expect(201)).body.key;
    },
  };
}

/** Signs in with no email exchange. Passing an account's `email` adds a session to it. */
export async function createAccount(api: TestApp, email = generateEmail()) {
  const id = await api.app.get(UsersRepository).upsertByEmail(email);
  const { token } = await api.app.get(SessionsService).createAppSession(id);
  return { id, email, token, ...createClient(api, token) };
}

export function grantYearlyPlan(api: TestApp, userId: string, expiresAt = new Date('2100-01-01')) {
  return api.app.get(EntitlementsRepository).recordEvent(userId, {
    id: randomUUID(),
    type: 'charged',
    plan: 'yearly',
    occurredAt: new Date(),
    expiresAt,
  });
}

export async function createWebClient(api: TestApp, userId: string) {
  const webToken = await api.app.get(SessionsService).createWebSession(userId);
  const browser = supertest.agent(api.url).set('Accept-Language', 'en');
  browser.jar.setCookie(`cinerayon-session=${webToken}`, '127.0.0.1', '/');
  return browser;
}

export function runHousekeeping(api: TestApp) {
  return api.app.get(HousekeepingService).queueRun();
}
