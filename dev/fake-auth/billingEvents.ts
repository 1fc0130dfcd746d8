import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import type { components } from '../../src/api/schema.generated';
import type { Entitlement } from '../../src/services/billing';

type BillingEvent = components['schemas']['BillingEvent'];
type Transition = Pick<BillingEvent, 'type' | 'plan' | 'expiresAt'>;

export interface BillingTarget {
  apiUrl: string;
  /** The API's BILLING_WEBHOOK_SECRET. */
  billingSecret: string;
}

const RESET_TRANSITIONS: Transition[] = [
  { type: 'refunded', plan: 'lifetime', expiresAt: null },
  { type: 'refunded', plan: 'yearly', expiresAt: null },
  { type: 'refunded', plan: 'monthly', expiresAt: null },
];

function getTransitions({ plan, state, expiresAt }: Entitlement): Transition[] {
  if (plan === 'none') return [];
  if (state === 'trial') return [{ type: 'trial_started', plan, expiresAt }];
  const charge: Transition = { type: 'charged', plan, expiresAt };
  if (state === 'grace') return [charge, { type: 'payment_failed', plan, expiresAt }];
  if (state === 'expired') return [charge, { type: 'cancelled', plan, expiresAt: null }];
  return [charge];
}

let latestEventTime = 0;

/** The API orders events by `occurredAt`, so no two may share a millisecond. */
function getNextEventTime(): string {
  latestEventTime = Math.max(Date.now(), latestEventTime + 1);
  return new Date(latestEventTime).toISOString();
}

async function sendEvent(target: BillingTarget, event: BillingEvent): Promise<void> {
  const body = JSON.stringify(event);
  const sentAt = new Date();
  const response = await fetch(`${target.apiUrl}/billing/events`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': event.id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(target.billingSecret).sign(event.id, sentAt, body),
    },
    body,
  });
  if (!response.ok) {
    throw new Error(`POST /billing/events answered ${response.status}: ${await response.text()}`);
  }
}

/** Sends the signed events that bring an account from any state to `entitlement`. */
export async function reportEntitlement(
  target: BillingTarget,
  userId: string,
  entitlement: Entitlement,
): Promise<void> {
  for (const transition of [...RESET_TRANSITIONS, ...getTransitions(entitlement)]) {
    await sendEvent(target, {
      ...transition,
      id: randomUUID(),
      userId,
      occurredAt: getNextEventTime(),
    });
  }
}

export async function fetchEntitlement(
  { apiUrl }: BillingTarget,
  authorization: string,
): Promise<Entitlement> {
  const response = await fetch(`${apiUrl}/billing/entitlement`, { headers: { authorization } });
  return (await response.json()) as Entitlement;
}
