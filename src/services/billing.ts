export type Plan = 'monthly' | 'yearly' | 'lifetime';

export interface Offer {
  plan: Plan;
  priceEur: number;
  trialDays: number;
}

export interface Entitlement {
  tier: 'free' | 'premium';
  plan: Plan | 'none';
  /** A user who never subscribed has plan `none` and state `expired`. */
  state: 'trial' | 'active' | 'grace' | 'expired' | 'lifetime';
  /** ISO 8601. Null for a lifetime purchase and for plan `none`. */
  expiresAt: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' | 'refused' | 'unavailable' };

/** Every method rejects when billing is unreachable. */
export interface BillingService {
  getOffers(): Promise<Offer[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
