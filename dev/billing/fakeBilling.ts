import { applyExpiry } from '../../src/features/billing/entitlementRules';
import type { BillingService, Entitlement, Offer, Plan } from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/storage';
import { FREE_ENTITLEMENT } from '../../src/state/entitlement';

export const ENTITLEMENT_PRESETS = [
  'free',
  'trial',
  'active',
  'grace',
  'expired',
  'lifetime',
] as const;
export type EntitlementPreset = (typeof ENTITLEMENT_PRESETS)[number];

export const BILLING_OUTCOMES = [
  'purchased',
  'cancelled',
  'refused',
  'unavailable',
  'unreachable',
  'unresponsive',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBilling extends BillingService {
  setEntitlement(entitlement: EntitlementPreset | Entitlement): Promise<Entitlement>;
}

const STORAGE_KEY = 'dev.entitlement';
const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAYS = 7;

const OFFERS: Offer[] = [
  { plan: 'monthly', priceEur: 1.99, trialDays: TRIAL_DAYS },
  { plan: 'yearly', priceEur: 14.99, trialDays: TRIAL_DAYS },
  { plan: 'lifetime', priceEur: 39.99, trialDays: 0 },
];

const DAYS_UNTIL_EXPIRY = { trial: TRIAL_DAYS, active: 30, grace: 3, expired: -1 };

export function buildEntitlement(preset: EntitlementPreset, plan: Plan = 'monthly'): Entitlement {
  if (preset === 'free') return FREE_ENTITLEMENT;
  if (preset === 'lifetime') {
    return { tier: 'premium', plan: 'lifetime', state: 'lifetime', expiresAt: null };
  }
  const dayCount = preset === 'active' && plan === 'yearly' ? 365 : DAYS_UNTIL_EXPIRY[preset];
  return {
    tier: preset === 'expired' ? 'free' : 'premium',
    plan,
    state: preset,
    expiresAt: new Date(Date.now() + dayCount * DAY_MS).toISOString(),
  };
}

/** `getOutcome` decides how the next call ends: `unreachable` rejects, `unresponsive` never settles. */
export function createFakeBilling(
  storage: KeyValueStorage,
  getOutcome: () => BillingOutcome,
): FakeBilling {
  async function waitForOutcome(): Promise<
    Exclude<BillingOutcome, 'unreachable' | 'unresponsive'>
  > {
    const outcome = getOutcome();
    if (outcome === 'unreachable') throw new Error('The fake billing service is unreachable');
    return outcome === 'unresponsive' ? new Promise(() => {}) : outcome;
  }

  async function getEntitlement(): Promise<Entitlement> {
    await waitForOutcome();
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? FREE_ENTITLEMENT : applyExpiry(JSON.parse(json), Date.now());
  }

  async function setEntitlement(value: EntitlementPreset | Entitlement): Promise<Entitlement> {
    const entitlement = typeof value === 'string' ? buildEntitlement(value) : value;
    await storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  return {
    getEntitlement,
    setEntitlement,
    restore: getEntitlement,
    async getOffers() {
      await waitForOutcome();
      return OFFERS;
    },
    async purchase(plan) {
      const status = await waitForOutcome();
      if (status !== 'purchased') return { status };
      const isFirstPurchase = (await getEntitlement()).plan === 'none';
      const subscriptionState = isFirstPurchase ? 'trial' : 'active';
      const entitlement = buildEntitlement(plan === 'lifetime' ? plan : subscriptionState, plan);
      return { status, entitlement: await setEntitlement(entitlement) };
    },
  };
}
