import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { SubjectId } from '../modules/content/types';
import { getCompletion, type Completion } from '../modules/progress/completion';
import { useAppSelector } from '../store/hooks';
import { selectLatestAttempts } from '../store/selectors';
import { useEnvironment } from './useEnvironment';

/** Re-renders only when this subject's counts change. */
export function useSubjectCompletion(subjectId: SubjectId): Completion {
  const { catalog } = useEnvironment();
  const selectCompletion = useMemo(() => {
    const tasks = catalog.getSubjectTasks(subjectId);
    return createSelector([selectLatestAttempts], latestAttempts =>
      getCompletion(tasks, latestAttempts),
    );
  }, [catalog, subjectId]);
  return useAppSelector(selectCompletion, shallowEqual);
}
