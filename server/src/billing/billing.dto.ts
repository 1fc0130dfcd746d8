import { z } from 'zod';
import { idSchema } from '../catalog/catalog.dto.js';
import { timestampInputSchema } from '../http/field-schemas.js';
import { BILLING_EVENT_TYPES, ENTITLEMENT_STATES, PLANS } from './entitlement.js';

const offerSchema = z
  .object({ plan: z.enum(PLANS), priceEur: z.number(), trialDays: z.int() })
  .meta({ id: 'Offer' });

export const offerListSchema = z.object({ offers: z.array(offerSchema) }).meta({ id: 'OfferList' });
export type OfferList = z.infer<typeof offerListSchema>;

export const entitlementSchema = z
  .object({
    tier: z.enum(['free', 'premium']),
    plan: z.enum([...PLANS, 'none']),
    state: z.enum(ENTITLEMENT_STATES),
    expiresAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Entitlement' });
export type EntitlementReply = z.infer<typeof entitlementSchema>;

export const billingEventSchema = z
  .object({
    id: z.string().regex(/^[!-~]{1,200}$/, 'must be 1 to 200 printable ASCII characters'),
    userId: idSchema,
    type: z.enum(BILLING_EVENT_TYPES),
    plan: z.enum(PLANS),
    occurredAt: timestampInputSchema,
    expiresAt: timestampInputSchema
      .nullable()
      .describe('The end of the trial, paid period or grace period that the event starts.'),
  })
  .refine(({ plan, type }) => plan !== 'lifetime' || type === 'charged' || type === 'refunded', {
    path: ['type'],
    message: 'must be charged or refunded when plan is lifetime',
  })
  .refine(
    ({ plan, type, expiresAt }) =>
      expiresAt !== null || plan === 'lifetime' || type === 'cancelled' || type === 'refunded',
    { path: ['expiresAt'], message: 'is required when the event starts a period' },
  )
  .meta({ id: 'BillingEvent' });
export type BillingEventRequest = z.infer<typeof billingEventSchema>;
