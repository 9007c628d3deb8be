import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAds } from '../../../hooks/useAds';
import { useLocale } from '../../../i18n/useLocale';
import type { BannerResult } from '../../../services/AdService';
import { layout } from '../../../theme/metrics';

/** Takes no space unless a banner has loaded. */
export function AdBanner(): ReactElement | null {
  const { t } = useLocale();
  const ads = useAds();
  const [result, setResult] = useState<BannerResult>();

  useFocusEffect(
    useCallback(() => {
      ads?.showBanner().then(setResult, () => setResult({ status: 'failed' }));
    }, [ads]),
  );

  if (!ads || result?.status !== 'loaded') {
    return null;
  }
  return (
    <View role="complementary" aria-label={t('home.advertisement')} style={layout.center}>
      <result.Banner />
    </View>
  );
}
