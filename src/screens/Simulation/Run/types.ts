import type { TaskPager } from '../../../components/templates/TaskLayout/TaskFooter';
import type { Task } from '../../../modules/content/types';
import type { Run } from '../../../modules/records/schemas';

export interface PhaseProps {
  run: Run;
  tasks: Task[];
  currentTask: Task;
  pager: TaskPager;
}
