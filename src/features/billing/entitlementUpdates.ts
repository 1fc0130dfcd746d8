import type { Entitlement } from '../../services/billing';
import type { Runtime } from '../../state/runtime';
import { applyExpiry } from './entitlementRules';

/** Stores an entitlement, and voids the answer of any refresh that is still in flight. */
export function storeEntitlement(
  { entitlementStore, entitlementRefreshStore }: Runtime,
  entitlement: Entitlement,
): void {
  entitlementStore.setState({ entitlement: applyExpiry(entitlement, Date.now()) });
  entitlementRefreshStore.setState(({ revision }) => ({
    revision: revision + 1,
    hasRefreshed: true,
  }));
}

/** When billing is unreachable, the last known entitlement holds until it expires. */
export async function refreshEntitlement(runtime: Runtime): Promise<void> {
  const { services, entitlementStore, entitlementRefreshStore } = runtime;
  const revision = entitlementRefreshStore.getState().revision + 1;
  entitlementRefreshStore.setState({ revision });

  const entitlement = await services.billing
    .getEntitlement()
    .catch(() => entitlementStore.getState().entitlement);
  if (entitlementRefreshStore.getState().revision === revision)
    storeEntitlement(runtime, entitlement);
}
