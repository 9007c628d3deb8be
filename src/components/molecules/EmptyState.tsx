import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { spacing } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { IconTile } from '../atoms/IconTile';

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  body: string;
  actionLabel: string;
  onAction(): void;
}

export function EmptyState({
  icon,
  tone = 'indigo',
  title,
  body,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="huge" />
      <AppText role="heading" variant="title" color="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {body}
      </AppText>
      <View style={styles.action}>
        <Button label={actionLabel} onPress={onAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.sm },
});
