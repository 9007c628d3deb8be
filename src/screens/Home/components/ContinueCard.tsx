import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { ActiveRunRow } from '../../../components/organisms/ActiveRunRow';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useOpenTask } from '../../../hooks/useOpenTask';
import { useReviewQueue } from '../../../hooks/useReviewQueue';
import { useLocale } from '../../../i18n/useLocale';
import { getTaskTitle } from '../../../modules/content/Catalog';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveRun, selectResumableDrafts } from '../../../store/selectors';
import { PenLineIcon } from '../../../theme/icons';

/** The unfinished run and the newest draft, if there are any. */
export function ContinueCard(): ReactElement {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const openTask = useOpenTask();
  const { catalog } = useEnvironment();
  const { dueTaskIds } = useReviewQueue();
  const run = useAppSelector(selectActiveRun);
  const { task, isReview } = useAppSelector(state => {
    const draft = selectResumableDrafts(state).find(({ scope, taskId }) =>
      scope === 'review' ? dueTaskIds.includes(taskId) : catalog.findTask(taskId),
    );
    return { task: draft && catalog.findTask(draft.taskId), isReview: draft?.scope === 'review' };
  }, shallowEqual);

  return (
    <RowGroup>
      {run && <ActiveRunRow run={run} />}
      {task && (
        <ListRow
          leading={<IconTile icon={PenLineIcon} tone="lime" />}
          title={t('home.continueTask')}
          subtitle={`${getTaskTitle(task, language).text} · ${catalog.getSubject(task.subjectId).names[language]}`}
          onPress={() =>
            isReview ? navigation.navigate('Review', { taskId: task.id }) : openTask(task.id, [])
          }
        />
      )}
    </RowGroup>
  );
}
