import { getTaskTitle } from '../content/Catalog';
import type { Language, Session, TaskSummary, Topic } from '../content/types';
import type { LatestAttempts } from '../records/schemas';
import { getTaskStatus, type TaskStatus } from './completion';

export interface TaskFilter {
  query: string;
  status?: TaskStatus;
  year?: number;
  session?: Session;
}

export interface TopicGroup {
  topic: Topic;
  allTasks: TaskSummary[];
  matchingTasks: TaskSummary[];
}

export const EMPTY_FILTER: TaskFilter = { query: '' };

export function isFilterActive({ query, status, year, session }: TaskFilter): boolean {
  return Boolean(query.trim() || status || year || session);
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s'’\-–]/g, '');
}

/** Lists each task under each of its topics. Leaves out the topics that have no match. */
export function groupTasksByTopic(
  tasks: TaskSummary[],
  topics: Topic[],
  filter: TaskFilter,
  latestAttempts: LatestAttempts,
  language: Language,
): TopicGroup[] {
  const query = normalizeForSearch(filter.query);
  const matchesQuery = (text: string): boolean =>
    !query || normalizeForSearch(text).includes(query);
  const matchesFields = (task: TaskSummary): boolean =>
    (!filter.year || task.year === filter.year) &&
    (!filter.session || task.session === filter.session) &&
    (!filter.status || getTaskStatus(latestAttempts[task.id]) === filter.status);

  return topics
    .map(topic => {
      const topicMatches = matchesQuery(topic.id) || matchesQuery(topic.names[language]);
      const allTasks = tasks.filter(task => task.topicIds.includes(topic.id));
      const matchingTasks = allTasks.filter(
        task =>
          matchesFields(task) && (topicMatches || matchesQuery(getTaskTitle(task, language).text)),
      );
      return { topic, allTasks, matchingTasks };
    })
    .filter(group => group.matchingTasks.length > 0);
}
