import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { NotFoundScreen } from '../../../components/templates/NotFoundScreen';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useLocale } from '../../../i18n/useLocale';
import type { Subject } from '../../../modules/content/types';
import {
  EMPTY_FILTER,
  groupTasksByTopic,
  isFilterActive,
} from '../../../modules/progress/taskFilter';
import type { StackProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectLatestAttempts } from '../../../store/selectors';
import { SearchXIcon } from '../../../theme/icons';
import { FilterBar } from './components/FilterBar';
import { TopicList } from './components/TopicList';

function SubjectTasks({ subject }: { subject: Subject }): ReactElement {
  const { t, language } = useLocale();
  const { catalog } = useEnvironment();
  const latestAttempts = useAppSelector(selectLatestAttempts);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const tasks = useMemo(() => catalog.getSubjectTasks(subject.id), [catalog, subject]);
  return (
    <TopicList
      groups={groupTasksByTopic(
        tasks,
        catalog.getTopics(subject.id),
        filter,
        latestAttempts,
        language,
      )}
      isFiltered={isFilterActive(filter)}
      header={
        <FilterBar
          filter={filter}
          years={[...new Set(tasks.map(task => task.year))]}
          onChange={setFilter}
        />
      }
      emptyState={
        <EmptyState
          icon={SearchXIcon}
          title={t('subject.noMatchTitle')}
          body={t('subject.noMatchBody')}
          actionLabel={t('subject.clearFilters')}
          onAction={() => setFilter(EMPTY_FILTER)}
        />
      }
    />
  );
}

export function SubjectScreen({ route }: StackProps<'Subject'>): ReactElement {
  const { language } = useLocale();
  const subject = useEnvironment().catalog.findSubject(route.params.subjectId);
  if (!subject) {
    return <NotFoundScreen />;
  }
  return (
    <StackScreen title={subject.names[language]}>
      <SubjectTasks subject={subject} />
    </StackScreen>
  );
}
