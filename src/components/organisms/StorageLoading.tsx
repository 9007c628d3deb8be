import { useEffect, useState, type ReactElement } from 'react';
import BootSplash from 'react-native-bootsplash';
import { useLocale } from '../../i18n/useLocale';
import { LoadingState } from '../molecules/LoadingState';

const SLOW_LOAD_MS = 1500;

/** Keeps the splash up while the stored state loads, and says so if that is slow. */
export function StorageLoading(): ReactElement | null {
  const { t } = useLocale();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setIsSlow(true);
      void BootSplash.hide();
    }, SLOW_LOAD_MS);
    return () => {
      clearTimeout(timer);
      void BootSplash.hide();
    };
  }, []);
  return isSlow ? <LoadingState message={t('storage.slow')} /> : null;
}
