import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { layout, spacing } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { AppModal } from './AppModal';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useLocale();
  return (
    <AppModal label={title} placement="center" onClose={onCancel}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title" color="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{body}</AppText>
        {children}
      </ScrollView>
      <View style={[layout.wrap, styles.actions]}>
        <Button label={t('common.cancel')} variant="secondary" fillsRow onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          fillsRow
          onPress={onConfirm}
        />
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.ms, padding: spacing.lg, paddingBottom: 0 },
  actions: { padding: spacing.lg },
});
