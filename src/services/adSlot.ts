import type { ComponentType } from 'react';

export type PremiumFeature =
  'noAds' | 'offline' | 'stats' | 'prices' | 'filters' | 'favorites' | 'web';

/** The slot gets no collection data: these props are all that it knows. */
export interface AdSlotProps {
  placement: 'collection' | 'search';
  onOpenPaywall: (feature: PremiumFeature) => void;
  onLoadError: () => void;
}

/** Fills the fixed-height frame that the banner reserves for it. */
export type AdSlot = ComponentType<AdSlotProps>;
