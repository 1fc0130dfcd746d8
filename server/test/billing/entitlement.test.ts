import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  BILLING_EVENT_TYPES,
  type BillingEvent,
  type BillingEventType,
  evaluateEntitlement,
  type Plan,
  PLANS,
  replayEvents,
} from '../../src/billing/entitlement.js';

function getDay(day: number) {
  return new Date(Date.UTC(2026, 0, day));
}

function buildEvent(
  type: BillingEventType,
  plan: Plan,
  day: number,
  endDay?: number,
): BillingEvent {
  const expiresAt = endDay === undefined ? null : getDay(endDay);
  return { id: randomUUID(), type, plan, occurredAt: getDay(day), expiresAt };
}

function evaluateOnDay(day: number, ...events: BillingEvent[]) {
  return evaluateEntitlement(replayEvents(events), getDay(day));
}

const trial = buildEvent('trial_started', 'monthly', 1, 8);
const firstCharge = buildEvent('charged', 'monthly', 8, 38);
const failedRenewal = buildEvent('payment_failed', 'monthly', 38, 45);
const lifetime = buildEvent('charged', 'lifetime', 10);

test('an account with no event is free', () => {
  expect(evaluateOnDay(1)).toEqual({
    tier: 'free',
    plan: 'none',
    state: 'expired',
    expiresAt: null,
  });
});

describe('a trial', () => {
  test('is premium', () => {
    expect(evaluateOnDay(2, trial)).toEqual({
      tier: 'premium',
      plan: 'monthly',
      state: 'trial',
      expiresAt: getDay(8),
    });
  });

  test('becomes active on the first charge', () => {
    expect(evaluateOnDay(9, trial, firstCharge)).toMatchObject({
      state: 'active',
      expiresAt: getDay(38),
    });
  });

  test('expires at its end', () => {
    expect(evaluateOnDay(8, trial)).toMatchObject({ tier: 'free', state: 'expired' });
  });

  test('gets no grace period when the first charge fails', () => {
    const failure = buildEvent('payment_failed', 'monthly', 8, 15);

    expect(evaluateOnDay(9, trial, failure).state).toBe('expired');
  });

  test('ends when a paid plan is taken', () => {
    const yearly = buildEvent('charged', 'yearly', 3, 368);

    expect(evaluateOnDay(4, trial, yearly)).toMatchObject({ plan: 'yearly', state: 'active' });
  });

  test('does not shorten a paid period', () => {
    const secondTrial = buildEvent('trial_started', 'yearly', 10, 17);

    expect(evaluateOnDay(20, firstCharge, secondTrial).state).toBe('active');
  });
});

describe('an active plan', () => {
  test('is extended by a renewal', () => {
    expect(evaluateOnDay(50, firstCharge, buildEvent('charged', 'monthly', 38, 68)).state).toBe(
      'active',
    );
  });

  test('expires at the end of the period', () => {
    expect(evaluateOnDay(38, firstCharge)).toEqual({
      tier: 'free',
      plan: 'monthly',
      state: 'expired',
      expiresAt: getDay(38),
    });
  });

  test('enters grace on a billing failure', () => {
    expect(evaluateOnDay(40, firstCharge, failedRenewal)).toMatchObject({
      tier: 'premium',
      state: 'grace',
    });
  });

  test('is not ended by the cancellation of the previous plan', () => {
    const events = [
      buildEvent('charged', 'yearly', 20, 385),
      buildEvent('cancelled', 'monthly', 21),
    ];

    expect(evaluateOnDay(22, firstCharge, ...events).state).toBe('active');
  });

  test('ends with its refund', () => {
    expect(evaluateOnDay(10, firstCharge, buildEvent('refunded', 'monthly', 9)).tier).toBe('free');
  });
});

describe('a grace period', () => {
  test('returns to active on a charge', () => {
    const recovery = buildEvent('charged', 'monthly', 41, 71);

    expect(evaluateOnDay(50, firstCharge, failedRenewal, recovery).state).toBe('active');
  });

  test('expires at its end', () => {
    expect(evaluateOnDay(45, firstCharge, failedRenewal).state).toBe('expired');
  });
});

describe('a cancellation', () => {
  test.each([
    ['trial', 3, [trial]],
    ['active', 20, [firstCharge]],
    ['grace', 40, [firstCharge, failedRenewal]],
  ])('moves %s to expired', (_state, day, events) => {
    expect(evaluateOnDay(day, ...events, buildEvent('cancelled', 'monthly', day))).toMatchObject({
      state: 'expired',
      expiresAt: getDay(day),
    });
  });

  test('is not undone by a billing failure', () => {
    const cancellation = buildEvent('cancelled', 'monthly', 20);

    expect(evaluateOnDay(40, firstCharge, cancellation, failedRenewal).state).toBe('expired');
  });

  test('is undone by a new charge', () => {
    const events = [
      buildEvent('cancelled', 'monthly', 20),
      buildEvent('charged', 'monthly', 25, 55),
    ];

    expect(evaluateOnDay(26, firstCharge, ...events).state).toBe('active');
  });
});

describe('a lifetime purchase', () => {
  test('never expires', () => {
    expect(evaluateOnDay(100_000, lifetime)).toEqual({
      tier: 'premium',
      plan: 'lifetime',
      state: 'lifetime',
      expiresAt: null,
    });
  });

  test.each(BILLING_EVENT_TYPES)('is not changed by a subscription’s %s event', (type) => {
    const event = buildEvent(type, 'monthly', 11, 12);

    expect(evaluateOnDay(13, firstCharge, lifetime, event).state).toBe('lifetime');
  });

  test('leaves the running subscription when it is refunded', () => {
    const refund = buildEvent('refunded', 'lifetime', 11);

    expect(evaluateOnDay(12, firstCharge, lifetime, refund).state).toBe('active');
  });
});

test('the order of arrival never changes the result', () => {
  const dayArbitrary = fc.integer({ min: 1, max: 5 });
  const eventArbitrary = fc
    .tuple(
      fc.constantFrom(...BILLING_EVENT_TYPES),
      fc.constantFrom(...PLANS),
      dayArbitrary,
      dayArbitrary,
    )
    .map(([type, plan, day, dayCount]) => buildEvent(type, plan, day, day + dayCount));

  const property = fc.property(fc.array(eventArbitrary), (events) => {
    expect(replayEvents(events.toReversed())).toEqual(replayEvents(events));
  });

  fc.assert(property, { seed: 20_270_110, numRuns: 500 });
});
