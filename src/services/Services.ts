import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { AdService, TrackingConsent } from './AdService';
import type { BillingService } from './BillingService';
import type { Clock } from './Clock';
import type { ContentSource } from './ContentSource';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setItem' | 'removeMany'
>;

/** Everything that the entry point hands to the app. */
export interface Services {
  content: ContentSource;
  storage: KeyValueStorage;
  clock: Clock;
  /** Returns a number in [0, 1) for the simulation draw. */
  random(): number;
  /** Without it, the app draws no ad space. */
  ads?: AdService;
  /** Without it, ads are not personalised. */
  trackingConsent?: TrackingConsent;
  /** Without it, Settings has no purchase rows. */
  billing?: BillingService;
}
