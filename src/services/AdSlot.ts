import type { ComponentType } from 'react';

export const AD_BANNER_HEIGHT = 52;

export interface AdBannerProps {
  onOpenPurchase(): void;
}

export interface AdSlot {
  /** Renders an ad of AD_BANNER_HEIGHT. The slot collapses if it renders null or throws. */
  Banner: ComponentType<AdBannerProps>;
}
