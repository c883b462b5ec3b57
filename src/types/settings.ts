import { z } from 'zod';
import { generationParamsSchema } from './model';

const backendSchema = z.enum(['cpu', 'gpu']);

export const engineOverridesSchema = z.object({
  backend: backendSchema.optional(),
  threadCount: z.int().positive().optional(),
  contextLength: z.int().positive().optional(),
});

export const settingsSchema = z.object({
  themeMode: z.enum(['system', 'light', 'dark']),
  backend: backendSchema,
  /** Null derives the count from the number of processors. */
  threadCount: z.int().positive().nullable(),
  /** Null uses the address in the app's configuration. */
  catalogUrl: z.string().nullable(),
  isThinkingEnabled: z.boolean(),
  systemPrompt: z.string(),
  /** Chat parameters that the user changed, by model id. */
  paramsByModel: z.record(z.string(), generationParamsSchema),
  /** Results of "Optimize for this phone" and of crash recovery, by model id. */
  engineOverridesByModel: z.record(z.string(), engineOverridesSchema),
});
export type Settings = z.infer<typeof settingsSchema>;
