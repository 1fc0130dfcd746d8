import { callApi, createApiClient } from '../../api/client';
import type { BillingService, Entitlement } from '../../services/billing';
import type { AppServices } from '../../services/types';
import { FREE_ENTITLEMENT } from '../../state/entitlement';
import { readAccessToken } from '../../state/session';

const ENTITLEMENT_TIMEOUT_MS = 5000;

/** Reads the offers and the account's entitlement from the API. No store is connected to it. */
export function createApiBillingService(
  services: Pick<AppServices, 'apiUrl' | 'fetch' | 'secureStorage'>,
): BillingService {
  const api = createApiClient(services);

  async function getEntitlement(): Promise<Entitlement> {
    const token = await readAccessToken(services.secureStorage);
    if (token === null) return FREE_ENTITLEMENT;
    const headers = { Authorization: `Bearer ${token}` };
    return callApi((signal) => api.GET('/billing/entitlement', { headers, signal }), {
      timeoutMs: ENTITLEMENT_TIMEOUT_MS,
    });
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getOffers: async () =>
      (await callApi((signal) => api.GET('/billing/offers', { signal }))).offers,
    purchase: async () => ({ status: 'unavailable' }),
  };
}
