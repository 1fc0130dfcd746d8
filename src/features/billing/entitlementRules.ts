import type { Entitlement, Offer } from '../../services/billing';

const MONTHS_PER_YEAR = 12;

/** Returns `entitlement` as it stands at `nowMs`: a period that has ended is expired. */
export function applyExpiry(entitlement: Entitlement, nowMs: number): Entitlement {
  const hasEnded = entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) <= nowMs;
  return hasEnded ? { ...entitlement, tier: 'free', state: 'expired' } : entitlement;
}

/** A trial is offered once, to a user who never had a plan. */
export function getTrialDays(offer: Offer, entitlement: Entitlement): number {
  return entitlement.plan === 'none' ? offer.trialDays : 0;
}

/** Leaves out the plan that is already paid for. During a trial, every plan can be taken. */
export function getAvailableOffers(offers: Offer[], { plan, state }: Entitlement): Offer[] {
  if (state === 'lifetime') return [];
  return state === 'active' ? offers.filter((offer) => offer.plan !== plan) : offers;
}

/** Returns what the yearly plan saves over twelve months, rounded down, or 0. */
export function getYearlySavingPercent(offers: Offer[]): number {
  const monthly = offers.find((offer) => offer.plan === 'monthly');
  const yearly = offers.find((offer) => offer.plan === 'yearly');
  if (!monthly || !yearly) return 0;
  return Math.max(
    0,
    Math.floor(100 * (1 - yearly.priceEur / (MONTHS_PER_YEAR * monthly.priceEur))),
  );
}
