import { useEffect, useRef } from 'react';
import { useAds } from '../../../../hooks/useAds';

/**
 * Loads an interstitial. The returned function shows it if it has loaded, and never waits for
 * it: the ad covers the next screen, so one that fails or hangs holds nothing back.
 */
export function useInterstitial(): () => void {
  const ads = useAds();
  const isLoadedRef = useRef(false);

  useEffect(() => {
    void ads
      ?.loadInterstitial()
      .catch(() => 'failed')
      .then(result => {
        isLoadedRef.current = result === 'loaded';
      });
  }, [ads]);

  return function showInterstitial(): void {
    if (isLoadedRef.current) {
      isLoadedRef.current = false;
      ads?.showInterstitial().catch(() => undefined);
    }
  };
}
