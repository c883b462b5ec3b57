import type { Metadata } from './gguf';

const TOKEN_TYPES = { normal: 1, control: 3, userDefined: 4, byte: 6 };

const CONTROL_TOKENS =
  `<pad> <eos> <bos> <unk> <|turn> <turn|> <|think|> <|tool> <tool|>
  <|image> <image|> <|audio> <audio|> <start_of_turn> <end_of_turn>`.split(
    /\s+/,
  );

/** "thought" is one token, as in Gemma 4, so that the thinking budget finds the start of reasoning. */
const USER_DEFINED_TOKENS =
  `<|channel> thought <channel|> <|tool_call> <tool_call|>
  <|tool_response> <tool_response|> <|"|> <start_function_call> <end_function_call>
  <start_function_response> <escape>`.split(/\s+/);

export interface Token {
  /** A space is written as U+2581. */
  text: string;
  type: keyof typeof TOKEN_TYPES;
}

function createTokens(type: Token['type'], texts: string[]): Token[] {
  return texts.map(text => ({ text, type }));
}

function createRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

function getByteToken(byte: number): string {
  return `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`;
}

/** Text is tokenized one character at a time. `extraTexts` can only be generated. */
export function createVocabulary(
  minSize: number,
  extraTexts: string[] = [],
): Token[] {
  const asciiTexts = createRange(33, 127).map(code =>
    String.fromCharCode(code),
  );
  const tokens = [
    ...createTokens('control', CONTROL_TOKENS),
    ...createTokens('userDefined', USER_DEFINED_TOKENS),
    ...createTokens('byte', createRange(0, 256).map(getByteToken)),
    ...createTokens('normal', [...asciiTexts, '\n', '▁', '▁▁']),
  ];
  for (const text of extraTexts) {
    if (!tokens.some(token => token.text === text)) {
      tokens.push({ text, type: 'normal' });
    }
  }
  while (tokens.length < minSize) {
    tokens.push({ text: `▁filler${tokens.length}`, type: 'normal' });
  }
  return tokens;
}

/** Text made of these tokens has no marker or whitespace, and tokenizes back to the same ids. */
export function isAlphanumeric(token: Token): boolean {
  return /^[A-Za-z0-9]$/.test(token.text);
}

export function createTokenizerMetadata(vocabulary: Token[]): Metadata {
  return {
    'tokenizer.ggml.model': 'gemma4',
    'tokenizer.ggml.tokens': {
      type: 'string',
      value: vocabulary.map(token => token.text),
    },
    'tokenizer.ggml.token_type': {
      type: 'i32',
      value: vocabulary.map(token => TOKEN_TYPES[token.type]),
    },
    'tokenizer.ggml.merges': { type: 'string', value: ['▁ ▁'] },
    'tokenizer.ggml.padding_token_id': CONTROL_TOKENS.indexOf('<pad>'),
    'tokenizer.ggml.eos_token_id': CONTROL_TOKENS.indexOf('<eos>'),
    'tokenizer.ggml.bos_token_id': CONTROL_TOKENS.indexOf('<bos>'),
    'tokenizer.ggml.unknown_token_id': CONTROL_TOKENS.indexOf('<unk>'),
    'tokenizer.ggml.add_bos_token': true,
    'tokenizer.ggml.add_space_prefix': false,
  };
}
