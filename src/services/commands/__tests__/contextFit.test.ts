import { startRuntimeWithModel } from '../../../../test/helpers/testRuntime';
import { MAX_COMMAND_LENGTH } from '../../../store/commandLog';

const CONTEXT_LENGTH = 1024;
/** Room for two email calls of ordinary length. */
const MIN_OUTPUT_TOKENS = 128;
const LONG_COMMAND = 'Please water it. '
  .repeat(40)
  .slice(0, MAX_COMMAND_LENGTH);

/** Counts each marker, digit, punctuation mark and run of up to eight letters, as an estimate of Gemma's tokenizer. */
function estimateTokenCount(prompt) {
  return prompt.text.match(/<\w+>|[A-Za-z]{1,8}|[^ ]/g).length;
}

test.each(['actions', 'garden'])(
  "the longest %s command leaves room for its calls in FunctionGemma's context",
  async task => {
    const { stores, engine } = await startRuntimeWithModel({
      modelChanges: {
        promptFormat: 'functionGemma',
        contextLength: CONTEXT_LENGTH,
      },
    });
    engine.countTokens = async prompt => estimateTokenCount(prompt);

    await stores[task].getState().sendCommand(LONG_COMMAND);

    const { prompt, params } = engine.requests[0];
    expect(params.maxTokens).toBeGreaterThanOrEqual(MIN_OUTPUT_TOKENS);
    expect(params.maxTokens).toBeLessThanOrEqual(
      CONTEXT_LENGTH - estimateTokenCount(prompt),
    );
  },
);
