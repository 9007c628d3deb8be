import { z } from 'zod';
import { GRADES, LANGUAGES, SESSIONS, SUBJECT_IDS } from '../content/types';

// These schemas are storage format 1. See docs/storage.md before changing one.

export const RATINGS = ['hard', 'ok', 'easy'] as const;
export const SIMULATION_LENGTHS = [30, 60, 120, 360] as const;

const timestamp = z.iso.datetime();
const choiceIdsByPart = z.record(z.string(), z.array(z.string()));

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  subjectIds: z.array(z.enum(SUBJECT_IDS)),
  adsRemoved: z.boolean(),
  onboarded: z.boolean(),
  /** Keys of damaged rows whose notice the student has dismissed. */
  dismissedFaultKeys: z.array(z.string()),
});

const reviewCardSchema = z.object({
  ease: z.number(),
  /** Unrounded. */
  intervalDays: z.number(),
  dueAt: timestamp,
  lapses: z.number(),
  /** The study day (yyyy-MM-dd) of the rating that last changed the card. */
  ratedOn: z.string(),
});

export const attemptSchema = z.object({
  /** The id of the draft that it was made from, so one draft never gives two attempts. */
  id: z.string(),
  taskId: z.string(),
  answerText: z.string().optional(),
  /** `PART_ID:CHOICE_ID` for each selected choice. */
  choiceIds: z.array(z.string()).optional(),
  points: z.number(),
  maxPoints: z.number(),
  rating: z.enum(RATINGS).optional(),
  createdAt: timestamp,
  simulationId: z.string().optional(),
  /** The task's review card after this attempt. */
  card: reviewCardSchema.optional(),
});

const markSchema = z.object({
  points: z.number(),
  /** The ticked `items` or the picked one of `levels`. */
  selectedIndexes: z.array(z.number()).optional(),
});

export const draftSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  /** 'practice', 'review' or a simulation's id. */
  scope: z.string(),
  /** By part id. */
  texts: z.record(z.string(), z.string()),
  choiceIds: choiceIdsByPart,
  isRevealed: z.boolean(),
  /** By `getMarkKey`. */
  marks: z.record(z.string(), markSchema),
  /** Set by the stepper; overrides the sum of `marks`. */
  manualPoints: z.number().optional(),
  updatedAt: timestamp,
});

const simulationBase = z.object({
  id: z.string(),
  subjectId: z.enum(SUBJECT_IDS),
  minutes: z.literal(SIMULATION_LENGTHS),
  taskIds: z.array(z.string()),
  startedAt: timestamp,
  endsAt: timestamp,
  submittedAt: timestamp.optional(),
});

/** A simulation that has no result. */
export const runSchema = simulationBase.extend({
  state: z.enum(['running', 'scoring', 'abandoned']),
  currentIndex: z.number(),
});

/** Holds everything that Result shows, so a new pack cannot change it. */
export const finishedSimulationSchema = simulationBase.extend({
  state: z.literal('finished'),
  totalPoints: z.number(),
  maxPoints: z.number(),
  estimatedGrade: z.enum(GRADES),
  boundaries: z.object({
    year: z.number(),
    session: z.enum(SESSIONS),
    minPoints: z.record(z.enum(GRADES), z.number()),
    maxPoints: z.number(),
  }),
  taskScores: z.array(
    z.object({
      taskId: z.string(),
      topicIds: z.array(z.string()),
      points: z.number(),
      maxPoints: z.number(),
    }),
  ),
});

export type Rating = (typeof RATINGS)[number];
export type SimulationLength = (typeof SIMULATION_LENGTHS)[number];
export type Settings = z.infer<typeof settingsSchema>;
export type ReviewCard = z.infer<typeof reviewCardSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type Mark = z.infer<typeof markSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type Run = z.infer<typeof runSchema>;
export type FinishedSimulation = z.infer<typeof finishedSimulationSchema>;
export type TaskScore = FinishedSimulation['taskScores'][number];

/** Task id to its most recent attempt. */
export type LatestAttempts = Record<string, Attempt>;
