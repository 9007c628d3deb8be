import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { SectionHeading } from '../../../components/molecules/SectionHeading';
import { LanguagePicker } from '../../../components/organisms/LanguagePicker';
import { TabScreen } from '../../../components/templates/TabScreen';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useLocale } from '../../../i18n/useLocale';
import { useAppSelector } from '../../../store/hooks';
import { selectSubjectIds } from '../../../store/selectors';
import { BookOpenIcon, ShieldCheckIcon } from '../../../theme/icons';
import { PurchaseRows } from './components/PurchaseRows';
import { ResetRow } from './components/ResetRow';

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { billing } = useEnvironment();
  const subjectCount = useAppSelector(selectSubjectIds).length;
  return (
    <TabScreen title={t('settings.title')}>
      <Card>
        <SectionHeading title={t('settings.language')} />
        <LanguagePicker />
      </Card>
      <RowGroup title={t('settings.study')}>
        <ListRow
          leading={<IconTile icon={BookOpenIcon} tone="blue" />}
          title={t('settings.subjects')}
          subtitle={t('settings.subjectCount', { count: subjectCount })}
          onPress={() => navigation.navigate('Subjects')}
        />
        <ResetRow />
      </RowGroup>
      {billing && <PurchaseRows billing={billing} />}
      <RowGroup title={t('settings.about')}>
        <ListRow
          leading={<IconTile icon={ShieldCheckIcon} tone="violet" />}
          title={t('settings.notice')}
          subtitle={t('settings.noticeHint')}
          onPress={() => navigation.navigate('Sources')}
        />
      </RowGroup>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('settings.privacy')}
      </AppText>
    </TabScreen>
  );
}
