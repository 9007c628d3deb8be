import type { ComponentType } from 'react';

export type AdLoadResult = 'loaded' | 'failed' | 'offline';

export type BannerResult =
  { status: 'loaded'; Banner: ComponentType } | { status: Exclude<AdLoadResult, 'loaded'> };

/** The app calls none of these once ads are removed, or while the device is offline. */
export interface AdService {
  /** Loads a banner. Home draws the returned component. */
  showBanner(): Promise<BannerResult>;
  loadInterstitial(): Promise<AdLoadResult>;
  /** Covers the app with the loaded interstitial. Resolves when it is closed. */
  showInterstitial(): Promise<void>;
  /** Called before any ad is loaded. */
  setPersonalised(isPersonalised: boolean): void;
}

export interface TrackingConsent {
  /** Shows the platform's tracking prompt if the student has not answered it yet. */
  requestConsent(): Promise<'granted' | 'denied'>;
}
