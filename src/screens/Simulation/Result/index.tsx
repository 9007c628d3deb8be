import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { NotFoundScreen } from '../../../components/templates/NotFoundScreen';
import { ScrollColumn } from '../../../components/templates/ScrollColumn';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useLocale } from '../../../i18n/useLocale';
import type { StackProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectFinishedSimulations } from '../../../store/selectors';
import { EstimateCard } from './components/EstimateCard';
import { HistoryCard } from './components/HistoryCard';
import { LossesCard } from './components/LossesCard';
import { TaskScores } from './components/TaskScores';

export function ResultScreen({ route }: StackProps<'Result'>): ReactElement {
  const { t } = useLocale();
  const simulations = useAppSelector(selectFinishedSimulations, shallowEqual);
  const simulation = simulations.find(({ id }) => id === route.params.simulationId);
  if (!simulation) {
    return <NotFoundScreen />;
  }
  return (
    <StackScreen title={t('result.title')}>
      <ScrollColumn>
        <EstimateCard simulation={simulation} />
        <LossesCard simulation={simulation} />
        <HistoryCard
          simulations={simulations.filter(({ subjectId }) => subjectId === simulation.subjectId)}
        />
        <TaskScores simulation={simulation} />
      </ScrollColumn>
    </StackScreen>
  );
}
