import { createContext } from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { Part, Task } from '../../../modules/content/types';
import type { Answers } from '../../../modules/scoring/answers';
import { useAppSelector } from '../../../store/hooks';
import { selectAnswers } from '../../../store/selectors';
import type { DraftEdit, DraftKey } from '../../../store/slices/work';

export interface TaskContextValue {
  task: Task;
  draftKey: DraftKey;
  applyEdit(edit: DraftEdit): void;
  openMaterial(part: Part): void;
}

export const TaskContext = createContext<TaskContextValue | undefined>(undefined);

export function useTaskContext(): TaskContextValue {
  return useRequiredContext(TaskContext, 'TaskContext');
}

/** Re-renders only when the selected value changes, so a keystroke redraws its own box alone. */
export function useAnswers<Value>(select: (answers: Answers) => Value): Value {
  const { draftKey } = useTaskContext();
  return useAppSelector(state => select(selectAnswers(state, draftKey)));
}
