import { z } from 'zod';

export const PROMPT_TOKEN_CHOICES = [128, 512, 1024] as const;
export const OUTPUT_TOKEN_RANGE = { min: 64, max: 512, step: 32 };
export const RUN_COUNT_CHOICES = [1, 2, 3, 4, 5] as const;

export const benchmarkConfigSchema = z.object({
  promptTokens: z.literal(PROMPT_TOKEN_CHOICES),
  outputTokens: z.int().min(OUTPUT_TOKEN_RANGE.min).max(OUTPUT_TOKEN_RANGE.max),
  runs: z.literal(RUN_COUNT_CHOICES),
});
export type BenchmarkConfig = z.infer<typeof benchmarkConfigSchema>;

const rangeSchema = z.object({ min: z.number(), max: z.number() });
export type ValueRange = z.infer<typeof rangeSchema>;

/** The rates and `ttftMs` are medians over `runs` completions. */
export const benchmarkRunSchema = benchmarkConfigSchema.extend({
  id: z.string(),
  modelId: z.string(),
  /** Keeps the run readable after its model is deleted. */
  modelName: z.string(),
  loadMs: z.int().nonnegative(),
  prefillTps: z.number().positive(),
  decodeTps: z.number().positive(),
  ttftMs: z.int().nonnegative(),
  peakMemMB: z.int().nonnegative(),
  ranges: z.object({
    prefillTps: rangeSchema,
    decodeTps: rangeSchema,
    ttftMs: rangeSchema,
  }),
  backend: z.enum(['cpu', 'gpu']),
  threadCount: z.int().positive(),
  contextLength: z.int().positive(),
  isMtpEnabled: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type BenchmarkRun = z.infer<typeof benchmarkRunSchema>;
