import { buildEntitlement } from '../billing/fakeBilling';
import type { Entitlement } from '../../src/services/billing';

export interface TestLogin {
  name: string;
  description: string;
  email: string;
  buildEntitlement(): Entitlement;
}

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export const TEST_LOGINS: TestLogin[] = [
  {
    name: 'Free',
    description: 'Sync, with ads',
    email: 'free@cinerayon.test',
    buildEntitlement: () => buildEntitlement('free'),
  },
  {
    name: 'Premium',
    description: 'Active yearly plan',
    email: 'premium@cinerayon.test',
    buildEntitlement: () => ({
      ...buildEntitlement('active', 'yearly'),
      expiresAt: new Date(Date.now() + YEAR_MS).toISOString(),
    }),
  },
  {
    name: 'Expired',
    description: 'Monthly plan that has ended',
    email: 'expired@cinerayon.test',
    buildEntitlement: () => buildEntitlement('expired'),
  },
];
