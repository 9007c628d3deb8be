import type { ReactElement } from 'react';
import { TabScreen } from '../../../components/templates/TabScreen';
import { useLocale } from '../../../i18n/useLocale';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveRun } from '../../../store/selectors';
import { PastResults } from './components/PastResults';
import { SetupForm } from './components/SetupForm';
import { UnfinishedRun } from './components/UnfinishedRun';

export function SimulationSetupScreen(): ReactElement {
  const { t } = useLocale();
  const run = useAppSelector(selectActiveRun);
  return (
    <TabScreen key={run?.id} title={t('simulation.title')}>
      {run ? <UnfinishedRun run={run} /> : <SetupForm />}
      <PastResults />
    </TabScreen>
  );
}
