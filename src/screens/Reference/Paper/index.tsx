import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { ExternalLink } from '../../../components/molecules/ExternalLink';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { TaskRow } from '../../../components/organisms/TaskRow';
import { NotFoundScreen } from '../../../components/templates/NotFoundScreen';
import { ScrollColumn } from '../../../components/templates/ScrollColumn';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useOpenTask } from '../../../hooks/useOpenTask';
import { useLocale } from '../../../i18n/useLocale';
import type { StackProps } from '../../../navigation/routes';
import { layout } from '../../../theme/metrics';

export function PaperScreen({ route }: StackProps<'Paper'>): ReactElement {
  const { t, language, formatSession } = useLocale();
  const { catalog } = useEnvironment();
  const openTask = useOpenTask();
  const paper = catalog.pack.papers.find(({ id }) => id === route.params.paperId);
  if (!paper) {
    return <NotFoundScreen />;
  }
  const tasks = catalog.getPaperTasks(paper.id);
  return (
    <StackScreen title={catalog.getSubject(paper.subjectId).names[language]}>
      <ScrollColumn>
        <View style={layout.rowBetween}>
          <AppText role="heading" variant="title" color="heading">
            {formatSession(paper)}
          </AppText>
          <ExternalLink label={t('solution.original')} url={paper.sourceUrl} />
        </View>
        <RowGroup>
          {tasks.map(task => (
            <TaskRow key={task.id} task={task} onOpen={taskId => openTask(taskId, tasks)} />
          ))}
        </RowGroup>
      </ScrollColumn>
    </StackScreen>
  );
}
