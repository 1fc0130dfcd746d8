import { randomUUID, randomBytes } from 'node:crypto';
import { days, hours } from '@nestjs/throttler';
import { Webhook } from 'standardwebhooks';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { registerGrantEntitlementCommand } from '../../src/billing/grant-entitlement.command.js';
import { createAccount, type TestAccount } from '../support/accounts.js';
import { advanceClock } from '../support/clock.js';
import { runStaffCommand } from '../support/staff-command.js';
import { createTestApp, useTestApp } from '../support/test-app.js';

const api = useTestApp();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(api);
});

const PERIOD_END = '2100-01-01T00:00:00.000Z';

function buildEvent(values: object = {}) {
  return {
    id: randomUUID(),
    userId: account.id,
    type: 'charged',
    plan: 'monthly',
    occurredAt: '2024-03-01T10:00:00Z',
    expiresAt: PERIOD_END,
    ...values,
  };
}

function postEvent(
  event: object | string,
  { secret = api.config.BILLING_WEBHOOK_SECRET, sentAt = new Date() } = {},
) {
  const body = typeof event === 'string' ? event : JSON.stringify(event, null, 2);
  return api.request
    .post('/billing/events')
    .type('json')
    .set('webhook-id', 'message')
    .set('webhook-timestamp', String(Math.floor(sentAt.getTime() / 1000)))
    .set('webhook-signature', new Webhook(secret).sign('message', sentAt, body))
    .send(body);
}

async function getEntitlement() {
  return (await account.request.get('/billing/entitlement').expect(200)).body;
}

describe('offers', () => {
  test('need no account', async () => {
    await api.request.get('/billing/offers').expect(200, {
      offers: [
        { plan: 'monthly', priceEur: 1.99, trialDays: 7 },
        { plan: 'yearly', priceEur: 14.99, trialDays: 7 },
        { plan: 'lifetime', priceEur: 39.99, trialDays: 0 },
      ],
    });
  });

  test('follow the configuration', async () => {
    const configuredApi = await createTestApp({ MONTHLY_PRICE_EUR: '2.49', TRIAL_DAYS: '14' });
    onTestFinished(configuredApi.close);

    const { body } = await configuredApi.request.get('/billing/offers');

    expect(body.offers[0]).toEqual({ plan: 'monthly', priceEur: 2.49, trialDays: 14 });
  });
});

test('a new account has no plan', async () => {
  expect(await getEntitlement()).toEqual({
    tier: 'free',
    plan: 'none',
    state: 'expired',
    expiresAt: null,
  });
});

describe('a billing event', () => {
  test('makes the account premium on all its devices', async () => {
    await postEvent(buildEvent()).expect(204);
    const otherDevice = await createAccount(api, account.email);

    await otherDevice.request
      .get('/billing/entitlement')
      .expect(200, { tier: 'premium', plan: 'monthly', state: 'active', expiresAt: PERIOD_END });
  });

  test('is ignored when its id was already received', async () => {
    const event = buildEvent();
    await postEvent(event);

    await postEvent({ ...event, type: 'refunded' }).expect(204);

    expect((await getEntitlement()).state).toBe('active');
  });

  test('is applied in the order of occurrence when it arrives early', async () => {
    await postEvent(buildEvent({ type: 'payment_failed', occurredAt: '2024-04-01T10:00:00Z' }));
    await postEvent(buildEvent({ expiresAt: '2024-04-01T10:00:00Z' }));

    expect((await getEntitlement()).state).toBe('grace');
  });

  test('is not lost among concurrent events', async () => {
    const events = [1, 2, 3, 4, 5, 6].map((day) =>
      buildEvent({
        occurredAt: `2024-03-0${day}T10:00:00Z`,
        expiresAt: `2100-01-0${day}T00:00:00Z`,
      }),
    );

    await Promise.all(events.toReversed().map((event) => postEvent(event)));

    expect((await getEntitlement()).expiresAt).toBe('2100-01-06T00:00:00.000Z');
  });

  test('is refused with no signature, even from the account itself', async () => {
    await account.request
      .post('/billing/events')
      .send(buildEvent())
      .expect(401, /invalid_signature/);
  });

  test('is refused when signed with another secret', async () => {
    await postEvent(buildEvent(), { secret: randomBytes(32).toString('base64') }).expect(401);
  });

  test.each(['v1', 'v1,', 'v1,%%%', 'é'])('is refused with the signature "%s"', async (value) => {
    await postEvent(buildEvent()).set('webhook-signature', value).expect(401);
  });

  test('is refused when its signature is an hour old', async () => {
    await postEvent(buildEvent(), { sentAt: new Date(Date.now() - hours(1)) }).expect(401);
  });

  test.each([
    ['type', { type: 'paused' }],
    ['type', { type: 'cancelled', plan: 'lifetime' }],
    ['expiresAt', { expiresAt: null }],
    ['occurredAt', { occurredAt: '0000-01-01T00:00:00Z' }],
  ])('is refused for its %s in %o', async (field, values) => {
    await postEvent(buildEvent(values)).expect(400, new RegExp(field));
  });

  test.each(['{', ''])('is refused when its signed body is "%s"', async (body) => {
    await postEvent(body).expect(400, /invalid_request/);
  });

  test('is refused for an unknown account', async () => {
    await postEvent(buildEvent({ userId: randomUUID() })).expect(404, /account_not_found/);
  });
});

describe('grant-entitlement', () => {
  function runGrant(...args: string[]) {
    return runStaffCommand(api, registerGrantEntitlementCommand, ['grant-entitlement', ...args]);
  }

  test('grants lifetime', async () => {
    await runGrant(account.email.toUpperCase(), '--plan', 'lifetime');

    expect((await getEntitlement()).state).toBe('lifetime');
  });

  test('grants a plan to the end of the given day', async () => {
    await runGrant(account.email, '--plan', 'yearly', '--until', '2099-06-30');

    expect(await getEntitlement()).toMatchObject({
      state: 'active',
      expiresAt: '2099-06-30T23:59:59.000Z',
    });
  });

  test('grants one period by default', async () => {
    await runGrant(account.email, '--plan', 'monthly');

    advanceClock(days(30));
    expect((await getEntitlement()).state).toBe('active');
    advanceClock(days(2));
    expect((await getEntitlement()).state).toBe('expired');
  });

  test('fails for an address with no account', async () => {
    await expect(runGrant('nobody@example.com', '--plan', 'yearly')).rejects.toThrow(/no account/);
  });

  test('fails for an invalid date', async () => {
    const grant = runGrant(account.email, '--plan', 'yearly', '--until', '30/06/2099');

    await expect(grant).rejects.toThrow(/YYYY-MM-DD/);
  });
});
