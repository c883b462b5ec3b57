import { z } from 'zod';
import { storedErrorSchema } from './storedError';

export const transcriptChunkSchema = z.object({
  durationSec: z.number().positive(),
  /** A stopped chunk stays `pending`. A silent chunk is `done` from the start. */
  status: z.enum(['pending', 'done', 'failed']),
  /** Partial unless the status is `done`. */
  text: z.string(),
  error: storedErrorSchema.optional(),
});
export type TranscriptChunk = z.infer<typeof transcriptChunkSchema>;

const modeSchema = z.enum(['transcribe', 'translate']);

export const transcriptSchema = z.object({
  id: z.string(),
  modelId: z.string(),
  /** Path of the first chunk, relative to the app's directory; see `getChunkPath`. */
  audioUri: z.string(),
  durationSec: z.number().positive(),
  mode: modeSchema,
  /** A BCP 47 tag. Present in the mode `translate`. */
  targetLang: z.string().optional(),
  /** The texts of the chunks, joined in order. */
  text: z.string(),
  createdAt: z.iso.datetime(),
  chunks: z.array(transcriptChunkSchema).min(1),
  /** Height of each waveform bar, from 0 to 1. */
  waveform: z.array(z.number()),
  /** Name of the picked file; absent for a recording. */
  fileName: z.string().optional(),
  /** A call or an app switch ended the recording. */
  wasInterrupted: z.boolean().optional(),
});
export type Transcript = z.infer<typeof transcriptSchema>;

/** The user's choice for the next recording. */
export const scribeOptionsSchema = z.object({
  mode: modeSchema,
  targetLang: z.string(),
});
export type ScribeOptions = z.infer<typeof scribeOptionsSchema>;

/** The fields of a transcript that describe its audio files. */
export type StoredAudio = Pick<
  Transcript,
  | 'audioUri'
  | 'durationSec'
  | 'chunks'
  | 'waveform'
  | 'fileName'
  | 'wasInterrupted'
>;
