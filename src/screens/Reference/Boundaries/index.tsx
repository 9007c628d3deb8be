import type { ReactElement } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Banner } from '../../../components/molecules/Banner';
import { SectionHeading } from '../../../components/molecules/SectionHeading';
import { SubjectSelect } from '../../../components/organisms/SubjectSelect';
import { ScrollColumn } from '../../../components/templates/ScrollColumn';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useSubjects, useSubjectSelection } from '../../../hooks/useSubjects';
import { useLocale } from '../../../i18n/useLocale';
import { BoundaryTable } from './components/BoundaryTable';
import { BoundaryTrend } from './components/BoundaryTrend';

export function BoundariesScreen(): ReactElement {
  const { t } = useLocale();
  const { allSubjects } = useSubjects();
  const [subject, selectSubject] = useSubjectSelection(allSubjects);
  const tables = useEnvironment().catalog.getGradeBoundaries(subject.id);
  const maxPoints = Math.max(...tables.map(table => table.maxPoints));
  return (
    <StackScreen title={t('reference.boundaries')}>
      <ScrollColumn>
        <SubjectSelect subjects={allSubjects} value={subject} onChange={selectSubject} />
        {subject.id === 'literacy' && <Banner text={t('reference.literacyBoundaries')} />}
        <Card>
          <SectionHeading title={t('reference.table', { maxPoints })} />
          <BoundaryTable tables={tables} />
        </Card>
        <Card>
          <SectionHeading title={t('reference.trend')} />
          <BoundaryTrend key={subject.id} tables={tables} maxPoints={maxPoints} />
        </Card>
      </ScrollColumn>
    </StackScreen>
  );
}
