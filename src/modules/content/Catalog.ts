import { compareSessions, getPaperId } from './sessions';
import type {
  ContentPack,
  GradeBoundary,
  Language,
  LocalizedText,
  Subject,
  SubjectId,
  TaskSummary,
  Topic,
} from './types';

export function getTaskTitle({ titles }: TaskSummary, language: Language): LocalizedText {
  return { text: titles[language] ?? titles.fi, isFallback: !titles[language] };
}

/** Look-ups over the index of the pack. */
export class Catalog {
  private readonly tasksById: Map<string, TaskSummary>;

  constructor(readonly pack: ContentPack) {
    this.tasksById = new Map(pack.tasks.map(task => [task.id, task]));
  }

  findTask(taskId: string): TaskSummary | undefined {
    return this.tasksById.get(taskId);
  }

  findSubject(subjectId: string): Subject | undefined {
    return this.pack.subjects.find(subject => subject.id === subjectId);
  }

  getSubject(subjectId: SubjectId): Subject {
    const subject = this.findSubject(subjectId);
    if (!subject) {
      throw new Error(`The pack has no subject with id "${subjectId}"`);
    }
    return subject;
  }

  getSubjectTasks(subjectId: SubjectId): TaskSummary[] {
    return this.pack.tasks.filter(task => task.subjectId === subjectId);
  }

  getPaperTasks(paperId: string): TaskSummary[] {
    return this.pack.tasks.filter(task => getPaperId(task) === paperId);
  }

  getTopics(subjectId: SubjectId): Topic[] {
    return this.pack.topics.filter(topic => topic.subjectId === subjectId);
  }

  /** Falls back to the code for a stored result whose topic has left the pack. */
  getTopicName(subjectId: SubjectId, topicId: string, language: Language): string {
    return (
      this.getTopics(subjectId).find(topic => topic.id === topicId)?.names[language] ?? topicId
    );
  }

  /** Newest first. */
  getGradeBoundaries(subjectId: SubjectId): GradeBoundary[] {
    return this.pack.gradeBoundaries
      .filter(table => table.subjectId === subjectId)
      .sort((first, second) => compareSessions(second, first));
  }
}
