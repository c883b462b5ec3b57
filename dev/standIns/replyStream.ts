import type {
  GenerationOutput,
  GenerationRequest,
  GenerationResult,
  ToolCall,
} from '../../src/types/engine';
import { subscribeToAbort, waitForTimeout } from '../../src/utils/abort';
import type { ScriptedReply } from '../replies/replyScript';
import { createDeferred } from './deferred';
import { countPromptTokens, splitTokens } from './tokens';

const TOKENS_PER_SEC = 24.6;

/** One generation. It ends at the token limit, at the context length and on a stop. */
export interface ReplyStream {
  result: Promise<GenerationResult>;
  isEnded(): boolean;
  emitToken(token: string, channel: keyof GenerationOutput): void;
  finish(toolCall?: ToolCall): void;
  fail(error: Error): void;
}

export function createReplyStream(
  request: GenerationRequest,
  contextLength: number,
  onOutput: (output: GenerationOutput) => void,
  stopSignal: AbortSignal,
): ReplyStream {
  const promptTokenCount = countPromptTokens(request.prompt);
  if (promptTokenCount >= contextLength) {
    throw new Error(
      `Context is full: promptTokenCount=${promptTokenCount}, contextLength=${contextLength}`,
    );
  }
  const completion = createDeferred<GenerationResult>();
  const output = { text: '', reasoning: '' };
  let outputTokenCount = 0;
  let isEnded = false;

  function endStream(
    finishReason: GenerationResult['finishReason'],
    toolCall?: ToolCall,
  ): void {
    isEnded = true;
    const tokensPerSec = outputTokenCount > 1 ? TOKENS_PER_SEC : 0;
    completion.resolve({
      ...output,
      finishReason,
      toolCall,
      promptTokenCount,
      outputTokenCount,
      tokensPerSec,
    });
  }

  subscribeToAbort(stopSignal, () => endStream('stopped'));
  return {
    result: completion.promise,
    isEnded: () => isEnded,
    emitToken(token, channel) {
      if (isEnded) {
        return;
      }
      output[channel] += token;
      outputTokenCount += 1;
      onOutput({ ...output });
      if (outputTokenCount >= request.params.maxTokens) {
        endStream('maxTokens');
      } else if (promptTokenCount + outputTokenCount >= contextLength) {
        endStream('contextFull');
      }
    },
    finish: toolCall => endStream('complete', toolCall),
    fail(error) {
      isEnded = true;
      completion.reject(error);
    },
  };
}

/** A `tokenDelayMs` of 0 uses no timer, so it also works under fake timers. */
export async function playReply(
  stream: ReplyStream,
  reply: ScriptedReply,
  request: GenerationRequest,
  tokenDelayMs: number,
): Promise<void> {
  const { prompt, thinkingBudgetTokens } = request;
  const reasoning =
    prompt.kind === 'chat' && prompt.isThinkingEnabled ? reply.reasoning : '';
  const tokensByChannel = {
    reasoning: splitTokens(reasoning ?? '').slice(0, thinkingBudgetTokens),
    text: splitTokens(reply.text ?? ''),
  };
  for (const channel of ['reasoning', 'text'] as const) {
    for (const token of tokensByChannel[channel]) {
      await (tokenDelayMs > 0 ? waitForTimeout(tokenDelayMs) : undefined);
      if (stream.isEnded()) {
        return;
      }
      stream.emitToken(token, channel);
    }
  }
  if (reply.error) {
    stream.fail(reply.error);
  } else {
    stream.finish(reply.toolCall);
  }
}
