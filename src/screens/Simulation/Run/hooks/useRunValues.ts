import { shallowEqual } from 'react-redux';
import type { Task } from '../../../../modules/content/types';
import type { Answers } from '../../../../modules/scoring/answers';
import { useAppSelector } from '../../../../store/hooks';
import { selectAnswers } from '../../../../store/selectors';

/** One primitive value per task of the run. Re-renders only when one of them changes. */
export function useRunValues<Value>(
  runId: string,
  tasks: Task[],
  getValue: (task: Task, answers: Answers) => Value,
): Value[] {
  return useAppSelector(
    state =>
      tasks.map(task => getValue(task, selectAnswers(state, { taskId: task.id, scope: runId }))),
    shallowEqual,
  );
}
