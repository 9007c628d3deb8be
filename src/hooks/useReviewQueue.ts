import { useMemo } from 'react';
import { getReviewQueue, type ReviewQueue } from '../modules/review/queue';
import { useAppSelector } from '../store/hooks';
import { selectLatestAttempts, selectLockedTaskIds, selectSubjectIds } from '../store/selectors';
import { useNow } from './useClock';
import { useEnvironment } from './useEnvironment';

/** The queue of the chosen subjects, without the tasks of a running simulation. */
export function useReviewQueue(): ReviewQueue {
  const { catalog } = useEnvironment();
  const subjectIds = useAppSelector(selectSubjectIds);
  const lockedTaskIds = useAppSelector(selectLockedTaskIds);
  const latestAttempts = useAppSelector(selectLatestAttempts);
  const now = useNow();
  return useMemo(() => {
    const tasks = catalog.pack.tasks.filter(
      task => subjectIds.includes(task.subjectId) && !lockedTaskIds.includes(task.id),
    );
    return getReviewQueue(tasks, latestAttempts, now);
  }, [catalog, subjectIds, lockedTaskIds, latestAttempts, now]);
}
