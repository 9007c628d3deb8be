import { z } from 'zod';

const text = z.string().trim().min(1);
const points = z.number().nonnegative().multipleOf(0.5);
const positivePoints = points.positive();

const criterionSchema = z.strictObject({ points, text });
const rowSchema = z.strictObject({
  points: positivePoints,
  text,
  items: z.array(criterionSchema).min(1).optional(),
  levels: z.array(criterionSchema).min(1).optional(),
});

const partSchema = z.strictObject({
  number: text.optional(),
  points: positivePoints,
  intro: text.optional(),
  text: text.optional(),
  options: z.record(z.string(), text).optional(),
  correct: z.union([text.transform(id => [id]), z.array(text).min(1)]).optional(),
  partial: z.record(z.string(), positivePoints).optional(),
  wrong: z.number().negative().multipleOf(0.5).optional(),
  why: text.optional(),
  accept: z.record(text, positivePoints).optional(),
  matchCase: z.boolean().optional(),
  criteria: z.array(rowSchema).min(1).optional(),
  maxCharacters: z.int().positive().optional(),
});

/** The shape of `NUMBER.yaml`. `taskRules.ts` checks the relations between its fields. */
export const taskSchema = z.strictObject({
  title: text,
  section: text,
  points: positivePoints,
  topics: z.array(text).min(1),
  prompt: text,
  substitutionNote: text.optional(),
  material: text.optional(),
  parts: z.array(partSchema).min(1),
  choose: z.int().positive().optional(),
  needsComputer: z.boolean().default(false),
  ownSplit: z.boolean().default(false),
  secondHand: z.boolean().default(false),
  explanation: text,
  goodAnswerFeatures: text,
  typicalTrap: text,
});

const translatedCriterion = criterionSchema.pick({ text: true }).partial();
const translatedRow = translatedCriterion.extend({
  items: z.array(translatedCriterion).optional(),
  levels: z.array(translatedCriterion).optional(),
});
const translatedPart = partSchema
  .pick({ number: true, intro: true, text: true, options: true, why: true, accept: true })
  .extend({ criteria: z.array(translatedRow).optional() });

/** The shape of `NUMBER.sv.yaml` and `NUMBER.en.yaml`: texts only, each optional. */
export const translationSchema = taskSchema
  .pick({
    title: true,
    prompt: true,
    substitutionNote: true,
    material: true,
    explanation: true,
    goodAnswerFeatures: true,
    typicalTrap: true,
  })
  .extend({ parts: z.array(translatedPart) })
  .partial();

export type TaskSource = z.output<typeof taskSchema>;
export type PartSource = z.output<typeof partSchema>;
export type RowSource = z.output<typeof rowSchema>;
export type CriterionSource = z.output<typeof criterionSchema>;
export type TranslationSource = z.output<typeof translationSchema>;
export type TranslatedPartSource = z.output<typeof translatedPart>;
