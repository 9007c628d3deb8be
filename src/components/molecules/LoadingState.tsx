import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { layout, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useLocale();
  return (
    <View style={[layout.center, styles.container]}>
      <ActivityIndicator
        size="large"
        color={usePalette().primary}
        aria-label={t('common.loading')}
      />
      {message !== undefined && (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md, padding: spacing.xl },
});
