export const LANGUAGES = ['fi', 'sv', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SESSIONS = ['spring', 'autumn'] as const;
export type Session = (typeof SESSIONS)[number];

/** Lowest first. */
export const GRADES = ['I', 'A', 'B', 'C', 'M', 'E', 'L'] as const;
export type Grade = (typeof GRADES)[number];

export const SUBJECT_IDS = [
  'math-advanced',
  'math-basic',
  'english',
  'physics',
  'history',
  'social-studies',
  'biology',
  'psychology',
  'literacy',
] as const;
export type SubjectId = (typeof SUBJECT_IDS)[number];

export interface ExamSession {
  year: number;
  session: Session;
}

export interface Subject {
  id: SubjectId;
  names: Record<Language, string>;
  fullExamMinutes: number;
  fullExamTaskCount: number;
  fullExamMaxPoints: number;
  /** The tasks that a full simulation draws from each section, in the paper's order. */
  fullPaper: { section: string; taskCount: number }[];
}

export interface Topic {
  /** The module code. Unique within a subject only. */
  id: string;
  subjectId: SubjectId;
  names: Record<Language, string>;
}

/** The grade boundaries of one exam. */
export interface BoundaryTable extends ExamSession {
  minPoints: Record<Grade, number>;
  maxPoints: number;
}

export interface GradeBoundary extends BoundaryTable {
  subjectId: SubjectId;
}

export interface ExamDate extends ExamSession {
  subjectId: SubjectId;
  date: string;
  isPreliminary: boolean;
}

export interface Paper extends ExamSession {
  id: string;
  subjectId: SubjectId;
  sourceUrl: string;
}

/** The fields of a task that lists and the simulation draw need without loading its paper. */
export interface TaskSummary extends ExamSession {
  id: string;
  subjectId: SubjectId;
  number: string;
  section: string;
  /** The main topic is first. */
  topicIds: string[];
  maxPoints: number;
  titles: { fi: string } & Partial<Record<Language, string>>;
}

/** The index of the pack: the only content that is loaded at start. */
export interface ContentPack {
  version: string;
  publishedAt: string;
  taskCount: number;
  subjects: Subject[];
  topics: Topic[];
  gradeBoundaries: GradeBoundary[];
  examDates: ExamDate[];
  /** Newest first. */
  papers: Paper[];
  /** Newest paper first, then by task number. */
  tasks: TaskSummary[];
}

/** Task id to its encoded `Task`: the tasks of one paper in one language. */
export type PaperFile = Record<string, string>;

/** Glyph id to its outline as a relative SVG path. */
export type GlyphTable = Record<string, string>;

export interface LocalizedText {
  text: string;
  /** True if the text is Finnish because its translation is missing. */
  isFallback: boolean;
}

export interface LocalizedMarkdown {
  /** Top-level Markdown blocks, each of which parses on its own. */
  blocks: string[];
  isFallback: boolean;
}

/** A formula or a piece of one. Lengths are in 1/1000 em, and the baseline is at y = 0. */
export interface FormulaImage {
  /** SVG path data in which `#ID;` refers to the `GlyphTable`. */
  path: string;
  width: number;
  ascent: number;
  depth: number;
}

export interface Formula {
  /** A long inline formula has several images, between which a line may break. */
  images: FormulaImage[];
  spokenText: string;
}

export interface Figure {
  xml: string;
  width: number;
  height: number;
}

export interface Choice {
  id: string;
  text: LocalizedMarkdown;
}

export interface Criterion {
  criterion: LocalizedMarkdown;
  points: number;
}

export interface RubricRow extends Criterion {
  /** Any number can be ticked; `points` caps their sum. */
  items?: Criterion[];
  /** At most one is picked. */
  levels?: Criterion[];
}

interface PartBase {
  /** The part's number, or the task's number if the task has no sub-tasks. */
  id: string;
  number?: string;
  points: number;
  intro?: LocalizedMarkdown;
  text?: LocalizedMarkdown;
}

export interface ChoicePart extends PartBase {
  kind: 'choice';
  choices: Choice[];
  correctChoiceIds: string[];
  partialPoints: Record<string, number>;
  /** Zero or negative. */
  wrongPoints: number;
  why: LocalizedMarkdown;
}

export interface TypedPart extends PartBase {
  kind: 'typed';
  acceptedAnswers: { text: string; points: number }[];
  matchCase: boolean;
  why?: LocalizedMarkdown;
}

export interface OpenPart extends PartBase {
  kind: 'open';
  pointsSplit: RubricRow[];
  maxCharacters?: number;
}

export type Part = ChoicePart | TypedPart | OpenPart;

/** A task in one language. */
export interface Task extends Omit<TaskSummary, 'titles'> {
  type: 'choice' | 'open';
  title: LocalizedText;
  prompt: LocalizedMarkdown;
  substitutionNote?: LocalizedText;
  material?: LocalizedMarkdown;
  parts: Part[];
  /** If set, only this many of the parts are answered. */
  chooseCount?: number;
  explanation: LocalizedMarkdown;
  goodAnswerFeatures: LocalizedMarkdown;
  typicalTrap: LocalizedMarkdown;
  needsComputer: boolean;
  ownSplit: boolean;
  secondHand: boolean;
  /** The URL of the board's grading notes. */
  sourceCredit: string;
  /** Figures by file name. */
  assets: Record<string, Figure>;
  /** Formulas by their source text, delimiters included. */
  formulas: Record<string, Formula>;
}
