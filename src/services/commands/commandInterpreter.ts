import type {
  CommandInput,
  CommandVocabulary,
  Interpretation,
  RawCall,
} from '../../types/commands';
import type { InferenceRunner } from '../../types/inference';
import type { Model } from '../../types/model';
import { AppError } from '../../utils/appError';
import { createGreedyParams } from '../inference/generationParams';
import { CHAT_TEMPLATE_FORMAT } from './chatTemplateFormat';
import { createCommandGrammar } from './commandGrammar';
import { validateCall } from './commandTool';
import { FUNCTION_GEMMA_FORMAT } from './functionGemmaFormat';
import type { PromptFormat } from './promptFormat';

const PROMPT_FORMATS: Record<Model['promptFormat'], PromptFormat> = {
  chatTemplate: CHAT_TEMPLATE_FORMAT,
  functionGemma: FUNCTION_GEMMA_FORMAT,
};

export interface CommandInterpreter<Call> {
  /** Evaluates everything that precedes the user's words into the KV cache. */
  prefillPrompt(
    model: Model,
    stateText: string,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Rejects with `commandCutOff` when the context fills before the last call ends. */
  interpretCommand(
    model: Model,
    input: CommandInput,
    signal: AbortSignal,
  ): Promise<Interpretation<Call>>;
}

export function createCommandInterpreter<Call>(
  inference: InferenceRunner,
  vocabulary: CommandVocabulary<Call>,
): CommandInterpreter<Call> {
  function isRedundant(
    rawCall: RawCall,
    previousCall: RawCall | undefined,
  ): boolean {
    const isRepeatable = vocabulary.tools.some(
      tool => tool.name === rawCall.name && tool.isRepeatable,
    );
    return (
      !isRepeatable && JSON.stringify(rawCall) === JSON.stringify(previousCall)
    );
  }

  function validateCalls(rawCalls: RawCall[]): Interpretation<Call> {
    const results = rawCalls
      .filter((rawCall, index) => !isRedundant(rawCall, rawCalls[index - 1]))
      .map(rawCall => validateCall(vocabulary.tools, rawCall));
    const calls = results.filter(call => call !== null);
    // Running only the valid part of a command would do something that the user did not ask for.
    if (calls.length < results.length) {
      return { status: 'invalidOutput' };
    }
    return calls.length > 0
      ? { status: 'understood', calls }
      : { status: 'noAction' };
  }

  return {
    prefillPrompt: (model, stateText, signal) =>
      inference.prefill(
        PROMPT_FORMATS[model.promptFormat].createPromptPrefix(
          vocabulary,
          stateText,
        ),
        { signal },
      ),

    async interpretCommand(model, input, signal) {
      const format = PROMPT_FORMATS[model.promptFormat];
      const { gbnf, maxTokens } = createCommandGrammar(
        vocabulary,
        format.syntax,
      );
      const { text, finishReason } = await inference.generate(
        {
          prompt: format.createPrompt(vocabulary, input),
          grammar: gbnf,
          params: createGreedyParams(maxTokens),
        },
        { signal },
      );
      if (finishReason === 'stopped' || signal.aborted) {
        return { status: 'stopped' };
      }
      if (finishReason !== 'complete') {
        throw new AppError(
          'commandCutOff',
          `Generation ended early: finishReason=${finishReason}`,
          { name: model.name },
        );
      }
      const rawCalls = format.parseOutput(text);
      return rawCalls === null
        ? { status: 'invalidOutput' }
        : validateCalls(rawCalls);
    },
  };
}
