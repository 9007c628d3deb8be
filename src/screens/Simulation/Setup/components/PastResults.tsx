import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Banner } from '../../../../components/molecules/Banner';
import { GradeBadge } from '../../../../components/molecules/GradeBadge';
import { ListRow } from '../../../../components/molecules/ListRow';
import { PagedList } from '../../../../components/molecules/PagedList';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { useEnvironment } from '../../../../hooks/useEnvironment';
import { useLocale } from '../../../../i18n/useLocale';
import type { FinishedSimulation } from '../../../../modules/records/schemas';
import { useAppSelector } from '../../../../store/hooks';
import { selectFinishedSimulations } from '../../../../store/selectors';
import { ChartLineIcon } from '../../../../theme/icons';

export function PastResults(): ReactElement {
  const { t, language, formatDate, formatMinutes } = useLocale();
  const navigation = useNavigation();
  const { catalog } = useEnvironment();
  const simulations = useAppSelector(selectFinishedSimulations, shallowEqual);

  function renderResult(simulation: FinishedSimulation): ReactElement {
    const score = t('common.score', {
      points: simulation.totalPoints,
      maxPoints: simulation.maxPoints,
    });
    return (
      <ListRow
        key={simulation.id}
        leading={<GradeBadge grade={simulation.estimatedGrade} size="small" />}
        title={catalog.getSubject(simulation.subjectId).names[language]}
        subtitle={[
          formatDate(simulation.startedAt, 'full'),
          formatMinutes(simulation.minutes),
          score,
        ].join(' · ')}
        onPress={() => navigation.navigate('Result', { simulationId: simulation.id })}
      />
    );
  }

  if (simulations.length === 0) {
    return <Banner icon={ChartLineIcon} text={t('simulation.noResults')} />;
  }
  return (
    <RowGroup title={t('simulation.pastResults')}>
      <PagedList items={[...simulations].reverse()} renderItem={renderResult} />
    </RowGroup>
  );
}
