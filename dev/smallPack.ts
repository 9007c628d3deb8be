import { getPaperId } from '../src/modules/content/sessions';
import type { ContentPack } from '../src/modules/content/types';

const TASK_IDS = [
  'math-advanced-2025-autumn-1',
  'english-2026-spring-11',
  'physics-2025-spring-4',
  'history-2025-spring-1',
  'history-2026-spring-1',
  'literacy-2025-spring-3',
];

/**
 * A few real tasks. History gets the made-up figures of the acceptance checks: a paper of 12
 * tasks, and boundaries on which E takes 0.72 of the maximum.
 */
export function createSmallPack(pack: ContentPack): ContentPack {
  const tasks = pack.tasks.filter(task => TASK_IDS.includes(task.id));
  return {
    ...pack,
    version: `${pack.version}-small`,
    taskCount: tasks.length,
    tasks,
    papers: pack.papers.filter(paper => tasks.some(task => getPaperId(task) === paper.id)),
    subjects: pack.subjects.map(subject =>
      subject.id === 'history'
        ? { ...subject, fullExamTaskCount: 12, fullExamMaxPoints: 240 }
        : subject,
    ),
    gradeBoundaries: pack.gradeBoundaries.map(table =>
      table.subjectId === 'history'
        ? {
            ...table,
            maxPoints: 100,
            minPoints: { L: 90, E: 72, M: 60, C: 45, B: 30, A: 20, I: 0 },
          }
        : table,
    ),
  };
}
