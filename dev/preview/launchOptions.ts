import type { Entitlement } from '../../src/services/billing';
import type { EntitlementPreset } from '../billing/fakeBilling';
import type { DevControls } from '../controls/devEnvironment';
import type { DevSettings } from '../controls/devSettings';

export interface LaunchOptions extends Partial<DevSettings> {
  entitlement?: EntitlementPreset | Entitlement;
  hasSampleCollection?: boolean;
}

/** Applies the JSON in the `launch` query parameter once: a reload is then a plain restart. */
export async function applyLaunchOptions(controls: DevControls): Promise<void> {
  const url = new URL(location.href);
  const options: LaunchOptions = JSON.parse(url.searchParams.get('launch') ?? '{}');
  url.searchParams.delete('launch');
  history.replaceState(null, '', url);

  const { entitlement, hasSampleCollection, ...settings } = options;
  if (entitlement) await controls.setEntitlement(entitlement);
  if (hasSampleCollection) await controls.fillSampleCollection();
  controls.updateSettings(settings);
}
