import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../store/hooks';
import { taskListOpened } from '../store/slices/session';

/** Returns a function that opens a task with `listedTasks` as its previous and next. */
export function useOpenTask(): (taskId: string, listedTasks: { id: string }[]) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    (taskId, listedTasks) => {
      dispatch(taskListOpened(listedTasks.map(task => task.id)));
      navigation.navigate('Task', { taskId });
    },
    [dispatch, navigation],
  );
}
