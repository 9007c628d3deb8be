import type { ReactElement } from 'react';
import { ProgressRing } from '../../../components/atoms/ProgressRing';
import { ListRow } from '../../../components/molecules/ListRow';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { SubjectSelect } from '../../../components/organisms/SubjectSelect';
import { ScrollColumn } from '../../../components/templates/ScrollColumn';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useSubjects, useSubjectSelection } from '../../../hooks/useSubjects';
import { useLocale } from '../../../i18n/useLocale';
import type { Paper } from '../../../modules/content/types';
import { getCompletion } from '../../../modules/progress/completion';
import type { StackProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectLatestAttempts } from '../../../store/selectors';
import { SUBJECT_APPEARANCE } from '../../../theme/subjectAppearance';

export function PapersScreen({ navigation }: StackProps<'Papers'>): ReactElement {
  const { t, formatSession } = useLocale();
  const { catalog } = useEnvironment();
  const latestAttempts = useAppSelector(selectLatestAttempts);
  const { allSubjects } = useSubjects();
  const [subject, selectSubject] = useSubjectSelection(allSubjects);

  function renderPaper(paper: Paper): ReactElement {
    const { doneCount, totalCount, percentage } = getCompletion(
      catalog.getPaperTasks(paper.id),
      latestAttempts,
    );
    return (
      <ListRow
        key={paper.id}
        leading={
          <ProgressRing percentage={percentage} tone={SUBJECT_APPEARANCE[subject.id].tone} />
        }
        title={formatSession(paper)}
        subtitle={t('practice.progress', { doneCount, totalCount })}
        onPress={() => navigation.navigate('Paper', { paperId: paper.id })}
      />
    );
  }

  return (
    <StackScreen title={t('reference.papers')}>
      <ScrollColumn>
        <SubjectSelect subjects={allSubjects} value={subject} onChange={selectSubject} />
        <RowGroup>
          {catalog.pack.papers.filter(paper => paper.subjectId === subject.id).map(renderPaper)}
        </RowGroup>
      </ScrollColumn>
    </StackScreen>
  );
}
