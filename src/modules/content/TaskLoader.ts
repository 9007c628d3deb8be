import type { ContentSource } from '../../services/ContentSource';
import { getPaperId } from './sessions';
import { decodeTask } from './taskCodec';
import type { GlyphTable, Language, Task, TaskSummary } from './types';

/** Holds a full simulation, and bounds the memory that browsing takes. */
const MAX_CACHED_TASKS = 20;

/** Decodes tasks on demand and keeps the most recent ones. */
export class TaskLoader {
  /** Filled by the first `loadTask`. */
  private glyphs?: GlyphTable;
  private readonly cache = new Map<string, Task>();

  constructor(private readonly source: ContentSource) {}

  getCachedTask(taskId: string, language: Language): Task | undefined {
    return this.cache.get(`${taskId}.${language}`);
  }

  async loadTask(summary: TaskSummary, language: Language): Promise<Task> {
    const cacheKey = `${summary.id}.${language}`;
    const task = this.cache.get(cacheKey) ?? (await this.readTask(summary, language));
    this.cache.delete(cacheKey);
    this.cache.set(cacheKey, task);
    [...this.cache.keys()].slice(0, -MAX_CACHED_TASKS).forEach(key => this.cache.delete(key));
    return task;
  }

  /** Replaces the glyph references in a loaded task's `FormulaImage.path` with their outlines. */
  expandGlyphs(path: string): string {
    return path.replace(/#([^;]+);/g, (_, id: string) => this.glyphs?.[id] ?? '');
  }

  private async readTask(summary: TaskSummary, language: Language): Promise<Task> {
    const paperId = getPaperId(summary);
    const [paper, glyphs] = await Promise.all([
      this.source.loadPaper(paperId, language),
      this.glyphs ?? this.source.loadGlyphs(),
    ]);
    const encodedTask = paper[summary.id];
    if (!encodedTask) {
      throw new Error(`Paper "${paperId}" has no task with id "${summary.id}"`);
    }
    this.glyphs = glyphs;
    return decodeTask(encodedTask);
  }
}
