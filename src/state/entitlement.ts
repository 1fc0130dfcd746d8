import { z } from 'zod';

import type { Entitlement } from '../services/billing';

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  plan: 'none',
  state: 'expired',
  expiresAt: null,
};

/** The last entitlement that billing reported. */
export const entitlementStateSchema = z.object({
  entitlement: z
    .object({
      tier: z.enum(['free', 'premium']),
      plan: z.enum(['monthly', 'yearly', 'lifetime', 'none']),
      state: z.enum(['trial', 'active', 'grace', 'expired', 'lifetime']),
      expiresAt: z.string().nullable(),
    })
    .catch(FREE_ENTITLEMENT),
});

export interface EntitlementRefreshState {
  /** Whether billing has answered, or failed to, since launch. */
  hasRefreshed: boolean;
  /** Grows with each refresh and purchase, so that a late answer can be told from the latest. */
  revision: number;
}

export type EntitlementState = z.infer<typeof entitlementStateSchema>;
