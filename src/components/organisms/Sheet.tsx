import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { XIcon } from '../../theme/icons';
import { layout, spacing } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { Divider } from '../atoms/Divider';
import { IconButton } from '../atoms/IconButton';
import { AppModal } from './AppModal';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useLocale();
  return (
    <AppModal label={title} placement="bottom" onClose={onClose}>
      <View style={[layout.row, styles.header]}>
        <AppText role="heading" variant="heading" color="heading" sizing="fill">
          {title}
        </AppText>
        <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
      </View>
      <Divider />
      {children}
    </AppModal>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.sm, paddingLeft: spacing.md } });
