import { z } from 'zod';
import { generationParamsSchema } from './model';
import { storedErrorSchema } from './storedError';

export const PROMPT_TEMPLATES = [
  'rewrite',
  'summarize',
  'code',
  'freeForm',
] as const;

/** The tones, summary styles and programming languages. The first of each is the default. */
export const TEMPLATE_OPTIONS = {
  rewrite: ['friendly', 'formal', 'concise', 'confident', 'simple'],
  summarize: ['bulletPoints', 'paragraph', 'sentence', 'headline'],
  code: [
    'python',
    'javascript',
    'typescript',
    'java',
    'kotlin',
    'swift',
    'cpp',
    'go',
    'rust',
    'sql',
    'bash',
  ],
} as const;

const templateOptionsSchema = z.object({
  rewrite: z.enum(TEMPLATE_OPTIONS.rewrite),
  summarize: z.enum(TEMPLATE_OPTIONS.summarize),
  code: z.enum(TEMPLATE_OPTIONS.code),
});
export type TemplateOptions = z.infer<typeof templateOptionsSchema>;

const promptInputSchema = z.object({
  template: z.enum(PROMPT_TEMPLATES),
  options: templateOptionsSchema,
  /** What the user typed, without the template's instruction. */
  input: z.string(),
});
export type PromptInput = z.infer<typeof promptInputSchema>;

export const promptDraftSchema = promptInputSchema.extend({
  /** Null follows the loaded model's recommended values. */
  params: generationParamsSchema.nullable(),
});
export type PromptDraft = z.infer<typeof promptDraftSchema>;

export const promptRunSchema = promptInputSchema.extend({
  id: z.string(),
  /** Shown as "Run 7". */
  number: z.int().positive(),
  modelId: z.string(),
  /** Keeps the run readable after its model is deleted. */
  modelName: z.string(),
  /** The exact text of the user turn. */
  prompt: z.string(),
  params: generationParamsSchema,
  output: z.string(),
  /** 0 when too few tokens were generated to measure a rate. */
  tokensPerSec: z.number().nonnegative(),
  ttftMs: z.number().optional(),
  status: z.enum(['streaming', 'done', 'stopped', 'error']),
  /** True when the output ended at the token or context limit. */
  isTruncated: z.boolean().optional(),
  error: storedErrorSchema.optional(),
  createdAt: z.iso.datetime(),
});
export type PromptRun = z.infer<typeof promptRunSchema>;
