import type { CompletionParams, NativeCompletionResult } from 'llama.rn';
import type {
  GenerationOutput,
  GenerationRequest,
  GenerationResult,
  ToolCall,
} from '../../types/engine';
import { createCompletionParams } from './completionParams';
import type { LoadedModel } from './loadModel';
import { createOutputParser, createRawOutputParser } from './outputParser';
import { getOutputSyntax } from './outputSyntax';
import type { ChatFormat, RenderedPrompt } from './renderPrompt';
import { getDecodeRate, getFinishReason, runCompletion } from './runCompletion';

const MALFORMED_CALL: ToolCall = { name: '', argumentsJson: '' };

const STOPPED_BEFORE_START: GenerationResult = {
  text: '',
  reasoning: '',
  finishReason: 'stopped',
  promptTokenCount: 0,
  outputTokenCount: 0,
  tokensPerSec: 0,
};

/** The template's tool grammar and parser, and the thinking budget. */
function createChatParams(
  format: ChatFormat,
  request: GenerationRequest,
): CompletionParams {
  return {
    grammar: format.grammar,
    grammar_lazy: format.grammar_lazy,
    grammar_triggers: format.grammar_triggers,
    preserved_tokens: format.preserved_tokens,
    chat_format: format.chat_format,
    chat_parser: format.chat_parser,
    generation_prompt: format.generation_prompt,
    reasoning_format: 'auto',
    thinking_start_tag: format.thinking_start_tag,
    thinking_end_tag: format.thinking_end_tag,
    thinking_forced_open: format.thinking_forced_open,
    // Any budget also keeps the tool grammar from starting inside the reasoning.
    thinking_budget_tokens:
      request.thinkingBudgetTokens ?? request.params.maxTokens,
  } as CompletionParams;
}

/** llama.rn holds back a possible stop sequence, and ends a cut character with U+FFFD. */
function getUnstreamedText(text: string, streamedLength: number): string {
  return text.slice(streamedLength).replace(/\uFFFD$/, '');
}

function readToolCall(
  result: NativeCompletionResult,
  hasToolCallMarker: boolean,
): ToolCall | undefined {
  const call = result.tool_calls?.[0]?.function;
  if (result.interrupted || (!call && !hasToolCallMarker)) {
    return undefined;
  }
  // llama.cpp also parses a call that was cut off, and completes its arguments.
  return call && getFinishReason(result) === 'complete'
    ? { name: call.name, argumentsJson: call.arguments }
    : MALFORMED_CALL;
}

export async function runGeneration(
  model: LoadedModel,
  request: GenerationRequest,
  prompt: RenderedPrompt,
  signal: AbortSignal,
  onOutput: (output: GenerationOutput) => void,
): Promise<GenerationResult> {
  const format = request.grammar ? undefined : prompt.chatFormat;
  const parser = format
    ? createOutputParser(getOutputSyntax(format))
    : createRawOutputParser();
  const canUseMtp = model.isMtpEnabled && prompt.media.length === 0;
  const params = {
    ...createCompletionParams(request.params, canUseMtp),
    ...(format
      ? createChatParams(format, request)
      : { grammar: request.grammar }),
    prompt: prompt.text,
    media_paths: prompt.media.map(media => media.path),
    stop:
      request.prompt.kind === 'text'
        ? request.prompt.stopSequences
        : (prompt.chatFormat?.additional_stops ?? []),
  };

  let streamedLength = 0;
  const result = await runCompletion(model.context, params, signal, data => {
    streamedLength += data.token.length;
    onOutput(parser.append(data.token));
  });
  if (!result) {
    return STOPPED_BEFORE_START;
  }

  parser.append(getUnstreamedText(result.text, streamedLength));
  const { text, reasoning, hasToolCall } = parser.finish();
  const toolCall = readToolCall(result, hasToolCall);
  // Llama 3 writes a call as bare JSON, which only llama.cpp's parser tells from text.
  const isCallUnmarked = toolCall && !hasToolCall;
  return {
    text: isCallUnmarked ? (result.content ?? '').trim() : text,
    reasoning,
    toolCall,
    finishReason: getFinishReason(result),
    promptTokenCount: result.tokens_evaluated,
    outputTokenCount: result.tokens_predicted,
    tokensPerSec: getDecodeRate(result),
  };
}
