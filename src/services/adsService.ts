import type { ComponentType } from 'react';

export interface BannerSlotProps {
  onLoad(): void;
  onError(): void;
}

export interface AdsService {
  /** Whether the provider has a banner. The app checks Pro and consent. */
  canShow(): boolean;
  /** Renders nothing until it has called `onLoad`. */
  BannerSlot: ComponentType<BannerSlotProps>;
}
