import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../i18n/useLocale';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../theme/icons';
import { layout, spacing } from '../../../theme/metrics';
import { IconButton } from '../../atoms/IconButton';
import { FooterBar } from '../FooterBar';

/** The task's position in a list, and the way to move along it. */
export interface TaskPager {
  index: number;
  count: number;
  onSelect(index: number): void;
}

interface TaskFooterProps extends PropsWithChildren {
  pager: TaskPager;
  above?: ReactNode;
  below?: ReactNode;
}

/** Previous, the action in `children`, and next. */
export function TaskFooter({ pager, above, below, children }: TaskFooterProps): ReactElement {
  const { t } = useLocale();
  const { index, count, onSelect } = pager;
  const variant = below ? 'plain' : 'outlined';
  return (
    <FooterBar>
      {above}
      <View style={[layout.row, Boolean(below) && styles.captionRow]}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('task.previous')}
          variant={variant}
          onPress={index > 0 ? () => onSelect(index - 1) : undefined}
        />
        <View style={layout.fill}>{children}</View>
        <IconButton
          icon={ChevronRightIcon}
          label={t('task.next')}
          variant={variant}
          onPress={index < count - 1 ? () => onSelect(index + 1) : undefined}
        />
      </View>
      {below}
    </FooterBar>
  );
}

const styles = StyleSheet.create({ captionRow: { marginVertical: -spacing.sm } });
