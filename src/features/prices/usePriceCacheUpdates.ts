import { type CreateDownload, useBackgroundDownload } from '../../state/useBackgroundDownload';
import { useIsPremium } from '../billing/usePremiumGate';
import { updatePriceCache } from './priceCache';

const createPriceDownload: CreateDownload = (context) => (sinceRevision) =>
  updatePriceCache(context, sinceRevision);

/** Keeps a premium user's recommended prices on the device, for Stats and for offline reading. */
export function usePriceCacheUpdates(): void {
  useBackgroundDownload('updatePriceCache', createPriceDownload, useIsPremium());
}
