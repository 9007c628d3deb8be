import { z } from 'zod';
import { settingsSchema } from '../../modules/records/schemas';

export const settingsRowSchema = z.object({ settings: settingsSchema, savedAt: z.iso.datetime() });

/** Its records are validated one by one. */
export const historyRowSchema = z.object({
  attempts: z.array(z.unknown()),
  simulations: z.array(z.unknown()),
});

/** Attempt id to `answerText`, for the history row with the same id. */
export const answersRowSchema = z.record(z.string(), z.string());
