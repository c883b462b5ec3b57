import type { GenerationRequest, GenerationResult } from '../../types/engine';
import type { LoadedModelSession } from '../../types/inference';
import { AppError } from '../../utils/appError';

/** A prompt must leave at least this many tokens for the reply. */
const MIN_OUTPUT_TOKENS = 16;
/** Share of the output limit that reasoning may use, so that an answer always follows. */
const THINKING_FRACTION = 2 / 3;

export function assertPromptFits(
  tokenCount: number,
  { model, settings }: LoadedModelSession,
): void {
  const limit = settings.contextLength - MIN_OUTPUT_TOKENS;
  if (tokenCount > limit) {
    throw new AppError(
      'promptTooLong',
      `Prompt tokenCount=${tokenCount} exceeds limit=${limit}`,
      {
        name: model.name,
        tokenCount,
        limit,
      },
    );
  }
}

/** Clamps the output and the reasoning to the room that the prompt leaves in the context. */
export function applyOutputLimits(
  request: GenerationRequest,
  freeTokenCount: number,
): GenerationRequest {
  const maxTokens = Math.min(request.params.maxTokens, freeTokenCount);
  const isThinking =
    request.prompt.kind === 'chat' && request.prompt.isThinkingEnabled;
  return {
    thinkingBudgetTokens: isThinking
      ? Math.floor(maxTokens * THINKING_FRACTION)
      : undefined,
    ...request,
    params: { ...request.params, maxTokens },
  };
}

/** True when the output ended at the token limit or the context limit. */
export function isOutputTruncated({ finishReason }: GenerationResult): boolean {
  return finishReason === 'maxTokens' || finishReason === 'contextFull';
}
