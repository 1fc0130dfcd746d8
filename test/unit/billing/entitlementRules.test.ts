import { buildEntitlement } from '../../../dev/billing/fakeBilling';
import {
  applyExpiry,
  getAvailableOffers,
  getTrialDays,
  getYearlySavingPercent,
} from '../../../src/features/billing/entitlementRules';

const OFFERS = [
  { plan: 'monthly', priceEur: 1.99, trialDays: 7 },
  { plan: 'yearly', priceEur: 14.99, trialDays: 7 },
  { plan: 'lifetime', priceEur: 39.99, trialDays: 0 },
];

test.each(['trial', 'active', 'grace'])('%s holds until its expiry', (state) => {
  const entitlement = buildEntitlement(state);

  expect(applyExpiry(entitlement, Date.parse(entitlement.expiresAt) - 1)).toEqual(entitlement);
});

test.each(['trial', 'active', 'grace'])('%s expires at its expiry', (state) => {
  const entitlement = buildEntitlement(state);

  expect(applyExpiry(entitlement, Date.parse(entitlement.expiresAt))).toMatchObject({
    tier: 'free',
    state: 'expired',
  });
});

test('lifetime never expires', () => {
  expect(applyExpiry(buildEntitlement('lifetime'), Date.parse('2199-01-01')).tier).toBe('premium');
});

test('a former subscriber gets no second trial', () => {
  expect(getTrialDays(OFFERS[0], buildEntitlement('expired'))).toBe(0);
});

test('the active plan is not offered again', () => {
  expect(
    getAvailableOffers(OFFERS, buildEntitlement('active', 'monthly')).map((offer) => offer.plan),
  ).toEqual(['yearly', 'lifetime']);
});

test('the yearly saving is rounded down', () => {
  expect(getYearlySavingPercent(OFFERS)).toBe(37);
});
