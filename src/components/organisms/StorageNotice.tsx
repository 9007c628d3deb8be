import type { PropsWithChildren, ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/useLocale';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { ReadFault } from '../../store/persistence/types';
import { selectIsEverythingSaved } from '../../store/selectors';
import { faultsDismissed } from '../../store/slices/settings';
import { TriangleAlertIcon } from '../../theme/icons';
import { BAR_MAX_FONT_SCALE, layout, spacing } from '../../theme/metrics';
import { MaxFontScaleContext } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Banner } from '../molecules/Banner';

interface ReadFaultBannerProps {
  fault: ReadFault;
  onReload(): void;
  onDismiss(): void;
}

function ReadFaultBanner({ fault, onReload, onDismiss }: ReadFaultBannerProps): ReactElement {
  const { t } = useLocale();
  const isSaved = useAppSelector(selectIsEverythingSaved);
  return (
    <Banner variant="warning" icon={TriangleAlertIcon} text={t(`storage.${fault.kind}`)}>
      <View style={layout.wrap}>
        <Button label={t('common.retry')} isDisabled={!isSaved} onPress={onReload} />
        <Button label={t('common.close')} variant="secondary" onPress={onDismiss} />
      </View>
    </Banner>
  );
}

/** Shows read and write faults above every screen. `onReload` reads the storage again. */
export function StorageNotice({
  onReload,
  children,
}: PropsWithChildren<{ onReload(): void }>): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const readFaults = useAppSelector(state => state.storageStatus.readFaults);
  const dismissedKeys = useAppSelector(state => state.settings.dismissedFaultKeys);
  const isWriteFailing = useAppSelector(
    state => state.storageStatus.isWriteFailing && !selectIsEverythingSaved(state),
  );
  const [isDismissed, setIsDismissed] = useState(false);
  const fault = isDismissed
    ? undefined
    : readFaults.find(({ key }) => !dismissedKeys.includes(key));
  const isVisible = isWriteFailing || fault !== undefined;
  const screenInsets = useMemo(
    () => (isVisible ? { ...insets, top: 0 } : insets),
    [insets, isVisible],
  );

  function dismissFaults(): void {
    setIsDismissed(true);
    // A fault that may pass is reported again at the next launch; damage is reported once.
    dispatch(
      faultsDismissed(readFaults.filter(({ kind }) => kind === 'invalid').map(({ key }) => key)),
    );
  }

  return (
    <>
      {isVisible && (
        <View style={[layout.column, styles.notices, { marginTop: insets.top }]}>
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
            {isWriteFailing && (
              <Banner variant="error" icon={TriangleAlertIcon} text={t('storage.writeFailed')} />
            )}
            {fault && (
              <ReadFaultBanner fault={fault} onReload={onReload} onDismiss={dismissFaults} />
            )}
          </MaxFontScaleContext>
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm, padding: spacing.sm } });
