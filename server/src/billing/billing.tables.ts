import { index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../account/account.tables.js';
import { BILLING_EVENT_TYPES, ENTITLEMENT_STATES, PLANS } from './entitlement.js';

export const billingEvents = pgTable(
  'billing_events',
  {
    id: text('id').primaryKey(),
    userId: createUserIdColumn(),
    type: text('type', { enum: BILLING_EVENT_TYPES }).notNull(),
    plan: text('plan', { enum: PLANS }).notNull(),
    occurredAt: timestamp('occurred_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }),
  },
  (table) => [index('billing_events_user_id_index').on(table.userId)],
);

/** The result of `replayEvents` on the account's events. The tier follows from the time. */
export const entitlements = pgTable('entitlements', {
  userId: createUserIdColumn().primaryKey(),
  plan: text('plan', { enum: [...PLANS, 'none'] }).notNull(),
  state: text('state', { enum: ENTITLEMENT_STATES }).notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }),
});
