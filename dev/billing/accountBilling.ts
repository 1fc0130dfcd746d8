import { createApiBillingService } from '../../src/features/billing/apiBillingService';
import type { Entitlement } from '../../src/services/billing';
import type { AppServices } from '../../src/services/types';
import { readAccessToken } from '../../src/state/session';
import type { FakeBilling } from './fakeBilling';

const UNREPORTED_KEY = 'dev.unreportedEntitlement';
const REPORT_TIMEOUT_MS = 5000;

type Host = Pick<AppServices, 'apiUrl' | 'fetch' | 'secureStorage' | 'settingsStorage'>;

/**
 * Does what a store's backend would: it reports this device's purchases to the dev API, at once
 * or at the next sign-in. Premium then comes from the device's purchase or from the account.
 */
export function linkBillingToAccount(store: FakeBilling, host: Host): FakeBilling {
  const accountBilling = createApiBillingService(host);

  async function sendReport(): Promise<void> {
    const body = await host.settingsStorage.getItem(UNREPORTED_KEY);
    const token = await readAccessToken(host.secureStorage);
    if (body === null || token === null) return;
    const response = await host.fetch(
      new Request(`${host.apiUrl}/fake-auth/entitlement`, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body,
        signal: AbortSignal.timeout(REPORT_TIMEOUT_MS),
      }),
    );
    if (response.ok) await host.settingsStorage.removeItem(UNREPORTED_KEY);
  }

  async function queueReport(entitlement: Entitlement): Promise<void> {
    // A device that bought nothing must not take Premium from the account that signs in next.
    if (entitlement.plan === 'none' && (await readAccessToken(host.secureStorage)) === null) {
      await host.settingsStorage.removeItem(UNREPORTED_KEY);
      return;
    }
    await host.settingsStorage.setItem(UNREPORTED_KEY, JSON.stringify(entitlement));
    // A report that fails stays queued, and the next refresh sends it.
    await sendReport().catch(() => undefined);
  }

  async function getEntitlement(): Promise<Entitlement> {
    const deviceEntitlement = await store.getEntitlement();
    await sendReport().catch(() => undefined);
    if (deviceEntitlement.tier === 'premium') return deviceEntitlement;
    const accountEntitlement = await accountBilling.getEntitlement();
    return accountEntitlement.plan === 'none' ? deviceEntitlement : accountEntitlement;
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getOffers: store.getOffers,
    async purchase(plan) {
      const result = await store.purchase(plan);
      if (result.status === 'purchased') await queueReport(result.entitlement);
      return result;
    },
    async setEntitlement(value) {
      const entitlement = await store.setEntitlement(value);
      await queueReport(entitlement);
      return entitlement;
    },
  };
}
