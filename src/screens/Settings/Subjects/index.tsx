import type { ReactElement } from 'react';
import { Banner } from '../../../components/molecules/Banner';
import { SubjectChecklist } from '../../../components/organisms/SubjectChecklist';
import { ScrollColumn } from '../../../components/templates/ScrollColumn';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useLocale } from '../../../i18n/useLocale';

export function SubjectsScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <StackScreen title={t('settings.subjects')}>
      <ScrollColumn>
        <SubjectChecklist />
        <Banner text={t('settings.subjectsHint')} />
      </ScrollColumn>
    </StackScreen>
  );
}
