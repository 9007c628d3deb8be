import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useLocale } from '../../i18n/useLocale';
import type { Run } from '../../modules/records/schemas';
import { ListChecksIcon, TimerIcon } from '../../theme/icons';
import { IconTile } from '../atoms/IconTile';
import { ListRow } from '../molecules/ListRow';
import { Countdown } from './Countdown';

export function ActiveRunRow({ run }: { run: Run }): ReactElement {
  const { t, language, formatMinutes } = useLocale();
  const { catalog } = useEnvironment();
  const navigation = useNavigation();
  const isRunning = run.state === 'running';
  return (
    <ListRow
      leading={<IconTile icon={isRunning ? TimerIcon : ListChecksIcon} tone="lime" />}
      title={t(isRunning ? 'simulation.continueRun' : 'simulation.continueScoring')}
      subtitle={`${catalog.getSubject(run.subjectId).names[language]} · ${formatMinutes(run.minutes)}`}
      details={isRunning && <Countdown run={run} variant="caption" />}
      onPress={() => navigation.navigate('SimulationRun')}
    />
  );
}
