import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { TabScreen } from '../../../components/templates/TabScreen';
import { useReviewQueue } from '../../../hooks/useReviewQueue';
import { useSubjectCompletion } from '../../../hooks/useSubjectCompletion';
import { useSubjects } from '../../../hooks/useSubjects';
import { useLocale } from '../../../i18n/useLocale';
import type { Subject } from '../../../modules/content/types';
import { RepeatIcon } from '../../../theme/icons';
import { SUBJECT_APPEARANCE } from '../../../theme/subjectAppearance';

function SubjectRow({ subject }: { subject: Subject }): ReactElement {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { doneCount, totalCount } = useSubjectCompletion(subject.id);
  return (
    <ListRow
      leading={<IconTile {...SUBJECT_APPEARANCE[subject.id]} />}
      title={subject.names[language]}
      subtitle={t('practice.progress', { doneCount, totalCount })}
      onPress={() => navigation.navigate('Subject', { subjectId: subject.id })}
    />
  );
}

export function SubjectListScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { ownSubjects, otherSubjects } = useSubjects();
  const { dueTaskIds } = useReviewQueue();
  return (
    <TabScreen title={t('practice.title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={RepeatIcon} tone="lime" />}
          title={t('review.title')}
          subtitle={t('practice.due', { count: dueTaskIds.length })}
          onPress={() => navigation.navigate('Review')}
        />
      </RowGroup>
      <RowGroup title={t('common.mySubjects')}>
        {ownSubjects.map(subject => (
          <SubjectRow key={subject.id} subject={subject} />
        ))}
      </RowGroup>
      <RowGroup title={t('common.otherSubjects')}>
        {otherSubjects.map(subject => (
          <SubjectRow key={subject.id} subject={subject} />
        ))}
      </RowGroup>
    </TabScreen>
  );
}
