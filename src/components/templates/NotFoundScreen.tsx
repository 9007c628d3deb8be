import type { ReactElement } from 'react';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useLocale } from '../../i18n/useLocale';
import { SearchXIcon } from '../../theme/icons';
import { EmptyState } from '../molecules/EmptyState';
import { ScrollColumn } from './ScrollColumn';
import { StackScreen } from './StackScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useLocale();
  const openTab = useOpenTab();
  return (
    <StackScreen title={t('common.appName')}>
      <ScrollColumn>
        <EmptyState
          icon={SearchXIcon}
          title={t('errors.notFoundTitle')}
          body={t('errors.notFoundBody')}
          actionLabel={t('common.toHome')}
          onAction={() => openTab('Home')}
        />
      </ScrollColumn>
    </StackScreen>
  );
}
