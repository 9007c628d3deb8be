import NetInfo, { useNetInfo } from '@react-native-community/netinfo';
import { createContext, useContext, useEffect, useState } from 'react';
import type { AdService } from '../services/AdService';
import { useAppSelector } from '../store/hooks';
import { useEnvironment } from './useEnvironment';

// By default NetInfo polls a remote host. The app makes no requests.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const AdsContext = createContext<AdService | undefined>(undefined);

/** Called once, to provide `AdsContext`. Settles tracking consent before it yields the service. */
export function useAvailableAdService(): AdService | undefined {
  const { ads, trackingConsent } = useEnvironment();
  const showsAds = useAppSelector(({ settings }) => settings.onboarded && !settings.adsRemoved);
  const { isConnected } = useNetInfo();
  const [isConsentSettled, setIsConsentSettled] = useState(false);

  useEffect(() => {
    async function settleConsent(service: AdService): Promise<void> {
      const consent = await trackingConsent?.requestConsent().catch(() => 'denied');
      service.setPersonalised(consent === 'granted');
      setIsConsentSettled(true);
    }
    if (ads && showsAds) {
      void settleConsent(ads);
    }
  }, [ads, showsAds, trackingConsent]);

  return showsAds && isConsentSettled && isConnected ? ads : undefined;
}

/** Undefined whenever no ad may be loaded or shown. */
export function useAds(): AdService | undefined {
  return useContext(AdsContext);
}
