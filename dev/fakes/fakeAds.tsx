import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/atoms/AppText';
import { Button } from '../../src/components/atoms/Button';
import type { AdLoadResult, AdService } from '../../src/services/AdService';
import { brand } from '../../src/theme/colors';
import { layout, spacing } from '../../src/theme/metrics';
import { usePalette } from '../../src/theme/useTheme';
import type { Controls } from './controls';

export function createFakeAdService(controls: Controls): AdService {
  let isPersonalised = true;

  function loadAd(): Promise<AdLoadResult> {
    const { adResult } = controls.values;
    return adResult === 'hangs' ? new Promise(() => {}) : Promise.resolve(adResult);
  }

  function Banner(): ReactElement {
    return (
      <View style={[layout.center, styles.banner, { backgroundColor: usePalette().track }]}>
        <AppText variant="caption" color="neutral" allowFontScaling={false}>
          {isPersonalised ? 'Test ad (personalised)' : 'Test ad (non-personalised)'}
        </AppText>
      </View>
    );
  }

  return {
    async showBanner() {
      const status = await loadAd();
      return status === 'loaded' ? { status, Banner } : { status };
    },
    loadInterstitial: loadAd,
    showInterstitial: () =>
      new Promise(resolve => {
        controls.update({
          closeInterstitial() {
            controls.update({ closeInterstitial: undefined });
            resolve();
          },
        });
      }),
    setPersonalised(value) {
      isPersonalised = value;
    },
  };
}

/** Covers the app, as an ad network's own native screen would. */
export function FakeInterstitial({ controls }: { controls: Controls }): ReactElement | null {
  const { closeInterstitial } = useSyncExternalStore(controls.subscribe, () => controls.values);
  if (!closeInterstitial) {
    return null;
  }
  return (
    <View role="dialog" aria-label="Test interstitial" style={[layout.center, styles.interstitial]}>
      <AppText variant="title" color="white">
        Test interstitial
      </AppText>
      <Button label="Close ad" variant="lime" onPress={closeInterstitial} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: 320,
    maxWidth: '90%',
    minHeight: 50,
    marginVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
  interstitial: {
    position: 'absolute',
    inset: 0,
    gap: spacing.lg,
    backgroundColor: brand.navyDeep,
  },
});
