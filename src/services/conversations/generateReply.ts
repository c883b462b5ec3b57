import type { Conversation, Message } from '../../types/conversation';
import type { GenerationOutput, ToolCall } from '../../types/engine';
import type {
  InferenceRunner,
  TimedGenerationResult,
} from '../../types/inference';
import type { GenerationParams } from '../../types/model';
import type { Clock } from '../../types/platform';
import type { ToolProvider } from '../../types/tools';
import { toAppError, toStoredError } from '../../utils/appError';
import { isOutputTruncated } from '../inference/outputLimits';
import { throttleCheckpoints } from '../storage/checkpoints';
import { buildPrompt, type PromptFrame, type Turn } from './buildPrompt';
import { selectTurns } from './contextWindow';
import { createToolResultBudget } from './toolResultBudget';

export const MAX_TOOL_CALL_COUNT = 5;

export type LiveOutput = GenerationOutput & { reasoningMs?: number };

export type ReplyEvent =
  /** A message to store and show. */
  | { type: 'message'; message: Message }
  /** A streaming message to store without showing it again. */
  | { type: 'checkpoint'; message: Message }
  | { type: 'messageDiscarded'; messageId: string }
  | { type: 'output'; messageId: string; output: LiveOutput }
  | {
      type: 'context';
      changes: Partial<
        Pick<Conversation, 'firstContextMessageId' | 'contextTokenCount'>
      >;
    };

/** How the loaded model is prompted for one task. */
export interface ReplySetup {
  frame: PromptFrame;
  params: GenerationParams;
  contextLength: number;
  toolProvider?: ToolProvider;
}

export interface ReplyRequest extends ReplySetup {
  conversationId: string;
  /** The turns that the model may see; the last one is unanswered. */
  turns: Turn[];
  signal: AbortSignal;
}

export interface ReplyDependencies {
  inference: InferenceRunner;
  clock: Clock;
  createMessage(
    fields: Pick<Message, 'role' | 'text' | 'status'> & Partial<Message>,
  ): Message;
  emit(event: ReplyEvent): void;
}

export function selectPromptTurns(
  inference: InferenceRunner,
  { frame, params, contextLength }: ReplySetup,
  turns: Turn[],
  signal: AbortSignal,
): Promise<Turn[]> {
  return selectTurns(
    turns,
    { contextLength, maxTokens: params.maxTokens },
    candidates =>
      inference.countTokens(buildPrompt(frame, candidates), { signal }),
  );
}

function getResultFields(result: TimedGenerationResult): Partial<Message> {
  return {
    text: result.text,
    reasoning: result.reasoning || undefined,
    status: result.finishReason === 'stopped' ? 'stopped' : 'done',
    tokensPerSec: result.tokensPerSec || undefined,
    ttftMs: result.ttftMs,
    isTruncated: isOutputTruncated(result) || undefined,
  };
}

function getFailureFields(cause: unknown): Partial<Message> {
  const error = toAppError(cause);
  return error.code === 'cancelled'
    ? { status: 'stopped' }
    : { status: 'error', error: toStoredError(error) };
}

/** Answers the last turn: prompt, trim, stream and store, repeated for each tool call of the model. */
export async function generateReply(
  { inference, clock, createMessage, emit }: ReplyDependencies,
  request: ReplyRequest,
): Promise<void> {
  const { conversationId, params, signal, toolProvider } = request;
  const resultBudget = createToolResultBudget(request.contextLength, text =>
    inference.countTokens(
      { kind: 'text', text, stopSequences: [] },
      { signal },
    ),
  );
  let { turns } = request;

  function finishMessage(message: Message): void {
    turns.at(-1)?.responses.push(message);
    emit({ type: 'message', message });
  }

  async function trimTurns(frame: PromptFrame): Promise<void> {
    const selectedTurns = await selectPromptTurns(
      inference,
      { ...request, frame },
      turns,
      signal,
    );
    if (selectedTurns.length < turns.length) {
      turns = selectedTurns;
      emit({
        type: 'context',
        changes: { firstContextMessageId: turns[0]?.question.id },
      });
    }
  }

  /** Resolves with the call that the model made, if any. */
  async function streamAssistantMessage(
    frame: PromptFrame,
  ): Promise<ToolCall | undefined> {
    let message = createMessage({
      role: 'assistant',
      text: '',
      status: 'streaming',
    });
    let firstOutputMs: number | undefined;
    const saveCheckpoint = throttleCheckpoints<Message>(clock, checkpoint =>
      emit({ type: 'checkpoint', message: checkpoint }),
    );
    emit({ type: 'message', message });

    function handleOutput({ text, reasoning }: GenerationOutput): void {
      const timeMs = clock.getUptimeMs();
      firstOutputMs ??= timeMs;
      const isReasoning = reasoning !== '' && message.text === '';
      const reasoningMs = isReasoning
        ? timeMs - firstOutputMs
        : message.reasoningMs;
      message = {
        ...message,
        text,
        reasoning: reasoning || undefined,
        reasoningMs,
      };
      emit({
        type: 'output',
        messageId: message.id,
        output: { text, reasoning, reasoningMs },
      });
      saveCheckpoint(message);
    }

    let result: TimedGenerationResult;
    try {
      await trimTurns(frame);
      result = await inference.generate(
        { prompt: buildPrompt(frame, turns), params },
        { signal, cacheId: conversationId, onOutput: handleOutput },
      );
    } catch (cause) {
      finishMessage({ ...message, ...getFailureFields(cause) });
      return undefined;
    }

    const toolCall =
      frame.tools && result.finishReason !== 'stopped'
        ? result.toolCall
        : undefined;
    if (toolCall && result.text === '' && result.reasoning === '') {
      emit({ type: 'messageDiscarded', messageId: message.id });
    } else {
      finishMessage({ ...message, ...getResultFields(result) });
    }
    if (result.promptTokenCount > 0) {
      emit({
        type: 'context',
        changes: {
          contextTokenCount: result.promptTokenCount + result.outputTokenCount,
        },
      });
    }
    return toolCall;
  }

  /** Resolves with false when the reply must not continue. */
  async function runToolCall(
    provider: ToolProvider,
    call: ToolCall,
  ): Promise<boolean> {
    let message = createMessage({
      role: 'tool',
      text: '',
      status: 'streaming',
      toolName: call.name,
      toolArguments: call.argumentsJson,
    });
    emit({ type: 'message', message });
    try {
      const result = await provider.runCall(call, {
        messageId: message.id,
        signal,
      });
      if (signal.aborted && result.isError) {
        finishMessage({ ...message, status: 'stopped' });
        return false;
      }
      message = {
        ...message,
        toolPayload: result.payload,
        status: result.isError ? 'error' : 'done',
      };
      finishMessage({
        ...message,
        text: await resultBudget.fitText(result.text),
      });
      return !signal.aborted;
    } catch (cause) {
      finishMessage({ ...message, ...getFailureFields(cause) });
      return false;
    }
  }

  for (let callCount = 0; callCount < MAX_TOOL_CALL_COUNT; callCount += 1) {
    const toolCall = await streamAssistantMessage(request.frame);
    if (
      !toolCall ||
      !toolProvider ||
      !(await runToolCall(toolProvider, toolCall))
    ) {
      return;
    }
  }
  await streamAssistantMessage({ ...request.frame, tools: undefined });
}
