import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { getTaskTitle } from '../../modules/content/Catalog';
import type { TaskSummary } from '../../modules/content/types';
import { getTaskStatus, type TaskStatus } from '../../modules/progress/completion';
import { useAppSelector } from '../../store/hooks';
import { selectLatestAttempts } from '../../store/selectors';
import type { Tone } from '../../theme/colors';
import { layout } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { Chip } from '../atoms/Chip';
import { FallbackTag } from '../molecules/FallbackTag';
import { ListRow } from '../molecules/ListRow';

const STATUS_TONES: Record<TaskStatus, Tone> = {
  new: 'orange',
  attempted: 'blue',
  mastered: 'green',
};

interface TaskRowProps {
  task: TaskSummary;
  onOpen(taskId: string): void;
}

export const TaskRow = memo(function TaskRow({ task, onOpen }: TaskRowProps): ReactElement {
  const { t, language, formatSession } = useLocale();
  const attempt = useAppSelector(state => selectLatestAttempts(state)[task.id]);
  const status = getTaskStatus(attempt);
  const title = getTaskTitle(task, language);
  return (
    <ListRow
      title={`${task.number}. ${title.text}`}
      onPress={() => onOpen(task.id)}
      details={
        <View style={layout.wrap}>
          <Chip label={formatSession(task)} />
          <Chip label={t(`subject.statusChip.${status}`)} tone={STATUS_TONES[status]} />
          <FallbackTag texts={[title]} />
        </View>
      }
      trailing={
        <AppText variant="caption" color="textMuted" sizing="fixed">
          {attempt
            ? t('common.score', { points: attempt.points, maxPoints: attempt.maxPoints })
            : t('common.points', { points: task.maxPoints })}
        </AppText>
      }
    />
  );
});
