import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { ExternalLinkIcon } from '../../theme/icons';
import { layout } from '../../theme/metrics';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';
import { showToast } from './AppToast';

export function ExternalLink({ label, url }: { label: string; url: string }): ReactElement {
  const { t } = useLocale();
  return (
    <Touchable
      role="link"
      style={[layout.row, layout.shrink]}
      onPress={() => void Linking.openURL(url).catch(() => showToast('error', t('errors.link')))}
    >
      <AppText variant="label" color="blue">
        {label}
      </AppText>
      <AppIcon icon={ExternalLinkIcon} size="small" color="blue" />
    </Touchable>
  );
}
