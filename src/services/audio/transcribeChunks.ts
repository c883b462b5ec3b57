import type { GenerationRequest } from '../../types/engine';
import type { InferenceRunner, ModelSession } from '../../types/inference';
import type { AppServices } from '../../types/services';
import type { Transcript, TranscriptChunk } from '../../types/transcript';
import { toAppError, toStoredError } from '../../utils/appError';
import { createGreedyParams } from '../inference/generationParams';
import { getChunkPath } from './audioFiles';
import { getLanguageName } from './languages';

/** Several times what 30 s of fast speech needs in any script. */
const MAX_CHUNK_TOKENS = 1024;
/** Each failure reloads the model, so a fault that affects every chunk must end the run. */
const MAX_CONSECUTIVE_FAILURES = 2;
/** Errors that one chunk may cause. Any other would repeat for every chunk. */
const CHUNK_ERROR_CODES = ['generationFailed', 'transcriptCutOff'];

export interface TranscriptionContext {
  services: Pick<AppServices, 'fileSystem'>;
  inference: InferenceRunner;
  modelSession: ModelSession;
}

export interface TranscriptionListeners {
  /** The cumulative text of the running chunk; empty when it starts. */
  onText(chunkIndex: number, text: string): void;
  onChunkEnd(chunkIndex: number, chunk: TranscriptChunk): void;
}

function createRequest(
  { targetLang }: Transcript,
  audioPath: string,
): GenerationRequest {
  // Small models stop early when they are asked for the transcription and the translation together.
  const text =
    targetLang === undefined
      ? 'Transcribe the following speech segment in its original language. Write only the transcription, with no comment.'
      : `Translate the following speech segment into ${getLanguageName(targetLang)}. Write only the translation, with no comment.`;
  return {
    prompt: {
      kind: 'chat',
      isThinkingEnabled: false,
      messages: [
        { role: 'user', text, media: { kind: 'audio', path: audioPath } },
      ],
    },
    params: createGreedyParams(MAX_CHUNK_TOKENS),
  };
}

async function transcribeChunk(
  inference: InferenceRunner,
  request: GenerationRequest,
  chunk: TranscriptChunk,
  signal: AbortSignal,
  onText: (text: string) => void,
): Promise<TranscriptChunk> {
  const { durationSec } = chunk;
  let streamedText = '';
  onText('');
  try {
    const result = await inference.generate(request, {
      signal,
      onOutput(output) {
        streamedText = output.text.trim();
        onText(streamedText);
      },
    });
    const text = result.text.trim();
    if (result.finishReason === 'complete') {
      return { durationSec, status: 'done', text };
    }
    return result.finishReason === 'stopped'
      ? { durationSec, status: 'pending', text: text || chunk.text }
      : {
          durationSec,
          status: 'failed',
          text,
          error: { code: 'transcriptCutOff', values: {} },
        };
  } catch (cause) {
    return {
      durationSec,
      status: 'failed',
      text: streamedText || chunk.text,
      error: toStoredError(toAppError(cause, 'generationFailed')),
    };
  }
}

/** Runs each chunk that is not `done`, in order, until `signal` aborts or the model changes. */
export async function transcribeChunks(
  { services, inference, modelSession }: TranscriptionContext,
  transcript: Transcript,
  signal: AbortSignal,
  listeners: TranscriptionListeners,
): Promise<void> {
  let failureCount = 0;

  function canContinue(): boolean {
    const session = modelSession.getState();
    return (
      !signal.aborted &&
      failureCount < MAX_CONSECUTIVE_FAILURES &&
      session.status !== 'idle' &&
      session.model.id === transcript.modelId
    );
  }

  for (const [chunkIndex, storedChunk] of transcript.chunks.entries()) {
    const request = createRequest(
      transcript,
      services.fileSystem.getAbsolutePath(
        getChunkPath(transcript.id, chunkIndex),
      ),
    );
    let chunk = storedChunk;
    // An app switch stops the chunk. The next attempt waits in the queue for the foreground.
    while (chunk.status !== 'done' && canContinue()) {
      chunk = await transcribeChunk(inference, request, chunk, signal, text =>
        listeners.onText(chunkIndex, text),
      );
      listeners.onChunkEnd(chunkIndex, chunk);
      if (chunk.error !== undefined) {
        failureCount += CHUNK_ERROR_CODES.includes(chunk.error.code)
          ? 1
          : MAX_CONSECUTIVE_FAILURES;
        break;
      }
      failureCount = 0;
    }
  }
}
