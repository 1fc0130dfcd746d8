export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export const BILLING_EVENT_TYPES = [
  'trial_started',
  'charged',
  'payment_failed',
  'cancelled',
  'refunded',
] as const;
export type BillingEventType = (typeof BILLING_EVENT_TYPES)[number];

export const ENTITLEMENT_STATES = ['trial', 'active', 'grace', 'expired', 'lifetime'] as const;

export interface BillingEvent {
  id: string;
  type: BillingEventType;
  plan: Plan;
  occurredAt: Date;
  /** The end of the trial, paid period or grace period that the event starts. */
  expiresAt: Date | null;
}

export interface EntitlementRecord {
  plan: Plan | 'none';
  state: (typeof ENTITLEMENT_STATES)[number];
  expiresAt: Date | null;
}

export interface Entitlement extends EntitlementRecord {
  tier: 'free' | 'premium';
}

export const NO_PURCHASE: EntitlementRecord = { plan: 'none', state: 'expired', expiresAt: null };
const LIFETIME: EntitlementRecord = { plan: 'lifetime', state: 'lifetime', expiresAt: null };

function isCurrent({ state, expiresAt }: EntitlementRecord, time: Date): boolean {
  return state !== 'expired' && (expiresAt === null || expiresAt > time);
}

function applySubscriptionEvent(record: EntitlementRecord, event: BillingEvent): EntitlementRecord {
  const { type, plan, occurredAt, expiresAt } = event;
  const isPaidState = record.state === 'active' || record.state === 'grace';

  if (type === 'charged') return { plan, state: 'active', expiresAt };
  if (type === 'trial_started') {
    const isInPaidPeriod = isPaidState && isCurrent(record, occurredAt);
    return isInPaidPeriod ? record : { plan, state: 'trial', expiresAt };
  }
  // After a change of plan, the store still reports the end of the previous plan.
  if (plan !== record.plan) return record;

  switch (type) {
    case 'payment_failed':
      return isPaidState ? { plan, state: 'grace', expiresAt } : record;
    case 'cancelled':
      return {
        plan,
        state: 'expired',
        expiresAt: isCurrent(record, occurredAt) ? occurredAt : record.expiresAt,
      };
    case 'refunded':
      return NO_PURCHASE;
  }
}

/** Events of one instant apply in the order of BILLING_EVENT_TYPES, then by id. */
function compareEvents(left: BillingEvent, right: BillingEvent): number {
  return (
    left.occurredAt.getTime() - right.occurredAt.getTime() ||
    BILLING_EVENT_TYPES.indexOf(left.type) - BILLING_EVENT_TYPES.indexOf(right.type) ||
    (left.id < right.id ? -1 : 1)
  );
}

/** Applies all of an account's events in the order of occurrence, whatever the order of arrival. */
export function replayEvents(events: BillingEvent[]): EntitlementRecord {
  const sortedEvents = events.toSorted(compareEvents);
  const lastLifetimeEvent = sortedEvents.findLast((event) => event.plan === 'lifetime');
  if (lastLifetimeEvent?.type === 'charged') return LIFETIME;

  return sortedEvents
    .filter((event) => event.plan !== 'lifetime')
    .reduce(applySubscriptionEvent, NO_PURCHASE);
}

/** The end of a period needs no event: it follows from `expiresAt`. */
export function evaluateEntitlement(record: EntitlementRecord, now: Date): Entitlement {
  return isCurrent(record, now)
    ? { ...record, tier: 'premium' }
    : { ...record, tier: 'free', state: 'expired' };
}
