const ZERO_WIDTH_SPACE = '\u200B';

/** The text between the angle brackets of a control token. */
const TOKEN_BODIES = [
  // Gemma 4, Qwen and Llama 3: <|turn>, <turn|>, <|im_start|>, <|"|> and its JSON-escaped form.
  /\|[\w"\\]+\|?/,
  /\w+\|/,
  // DeepSeek's distillations of Qwen and Llama use full-width bars.
  /｜[\w▁]+｜/,
  // Gemma 3 and FunctionGemma.
  /(?:start|end)_of_(?:turn|image|audio)/,
  /(?:start|end)_function_(?:call|declaration|response)/,
  /(?:image|audio)_soft_token|escape|bos|eos|pad|unk|unused\d+/,
  // Qwen.
  /\/?(?:think|tool_call|tool_response)/,
  // Llama 2.
  /<\/?SYS>/,
  // llama.rn replaces this marker with an image or a recording.
  /__media__/,
];

const CONTROL_TOKEN_START = new RegExp(
  `<(?=(?:${TOKEN_BODIES.map(body => body.source).join('|')})>)|\\[(?=/?INST\\])`,
  'g',
);

/**
 * Keeps text from being tokenized as a model's control tokens by inserting a
 * zero-width space into each one. All other text is unchanged. Idempotent.
 */
export function neutralizeControlTokens(text: string): string {
  return text.replace(CONTROL_TOKEN_START, `$&${ZERO_WIDTH_SPACE}`);
}
