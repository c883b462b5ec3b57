import { z } from 'zod';
import { storedErrorSchema } from './storedError';

export const TASKS = [
  'skills',
  'chat',
  'image',
  'audio',
  'promptLab',
  'actions',
  'garden',
] as const;
export type Task = (typeof TASKS)[number];

export const generationParamsSchema = z.object({
  temperature: z.number().min(0).max(2),
  topK: z.int().min(1).max(100),
  topP: z.number().min(0).max(1),
  maxTokens: z.int().min(16).max(4096),
});
export type GenerationParams = z.infer<typeof generationParamsSchema>;

export const modelFileSchema = z.object({
  role: z.enum(['weights', 'projector', 'drafter']),
  /** Relative to the app's directory. */
  path: z.string(),
  sizeBytes: z.int().nonnegative(),
  /** Absent for an imported file. */
  url: z.string().optional(),
  sha256: z.string().optional(),
});
export type ModelFile = z.infer<typeof modelFileSchema>;

/** Lists the projector and the drafter of a model whose catalog entry cannot. */
export const manifestReferenceSchema = z.object({
  urls: z.array(z.string()),
  sha256: z.string(),
});
export type ManifestReference = z.infer<typeof manifestReferenceSchema>;

export const downloadRequestSchema = z.object({
  /** `queued` includes the running download. `interrupted` resumes on reconnect, foreground and launch. */
  phase: z.enum(['queued', 'paused', 'interrupted']),
  isMeteredAllowed: z.boolean(),
  /** Adds the manifest's files to a ready model, which a cancellation or a failure restores. */
  isSupplement: z.boolean(),
});
export type DownloadRequest = z.infer<typeof downloadRequestSchema>;

export const modelSchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.enum(['catalog', 'imported']),
  /** Path of the weights, relative to the app's directory. */
  fileUri: z.string(),
  /** Sum of the sizes of all files. */
  sizeBytes: z.int().nonnegative(),
  minRamMB: z.int().nonnegative(),
  tasks: z.array(z.enum(TASKS)),
  supportsThinking: z.boolean(),
  supportsVision: z.boolean(),
  supportsAudio: z.boolean(),
  supportsMtp: z.boolean(),
  contextLength: z.int().positive(),
  state: z.enum(['absent', 'downloading', 'ready', 'failed']),
  downloadProgress: z.number().min(0).max(1),
  /** SHA-256 of the weights. */
  checksum: z.string().optional(),
  addedAt: z.iso.datetime(),
  files: z.array(modelFileSchema),
  promptFormat: z.enum(['chatTemplate', 'functionGemma']),
  /** Sampling values that the model's publisher recommends. */
  recommendedParams: generationParamsSchema.partial().optional(),
  license: z.string().optional(),
  licenseUrl: z.string().optional(),
  description: z.string().optional(),
  manifest: manifestReferenceSchema.optional(),
  /** Present in the state `downloading`. */
  download: downloadRequestSchema.optional(),
  /** Why the download failed, or why the app paused it. */
  error: storedErrorSchema.optional(),
});
export type Model = z.infer<typeof modelSchema>;

/** The progress of the running download. It is held in memory only. */
export interface Transfer {
  modelId: string;
  phase: 'receiving' | 'retrying' | 'verifying';
  receivedBytes: number;
  /** Absent until enough bytes have arrived to measure it. */
  bytesPerSec?: number;
}
