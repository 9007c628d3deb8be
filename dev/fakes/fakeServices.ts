import type { BillingService } from '../../src/services/BillingService';
import type { Services } from '../../src/services/Services';
import type { Controls } from './controls';
import { createFakeAdService } from './fakeAds';

function createFakeBillingService(controls: Controls): BillingService {
  return {
    async purchaseRemoveAds() {
      if (controls.values.storeResult === 'success') {
        controls.update({ ownership: 'owned' });
      }
      return controls.values.storeResult;
    },
    restore: async () => controls.values.storeResult,
    isOwned: async () => controls.values.ownership === 'owned',
  };
}

export function createFakeServices(controls: Controls): Omit<Services, 'content' | 'storage'> {
  return {
    clock: { now: () => new Date(Date.now() + controls.values.clockOffsetMs) },
    random: () => controls.values.fixedRandomValue ?? Math.random(),
    ads: createFakeAdService(controls),
    trackingConsent: { requestConsent: async () => controls.values.trackingConsent },
    billing: createFakeBillingService(controls),
  };
}
