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

/** Text is tokenized one character at a time, unless merges lead to `extraTexts`. */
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
  const baseTexts = new Set(tokens.map(token => token.text));
  for (const text of new Set(extraTexts)) {
    if (!baseTexts.has(text)) {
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

/**
 * Every run of up to three lower-case letters, with or without a leading space,
 * in the order of its merge. English then takes about one token per three characters.
 */
export function createSubwords(): string[] {
  const letters = [...'abcdefghijklmnopqrstuvwxyz'];
  const appendLetters = (texts: string[]): string[] =>
    texts.flatMap(text => letters.map(letter => text + letter));
  const pairs = appendLetters(letters);
  const runs = [...appendLetters(pairs), ...pairs];
  return [...[...runs, ...letters].map(run => `▁${run}`), ...runs];
}

/** Each of `subwords` is merged from its last character and the rest. */
export function createTokenizerMetadata(
  vocabulary: Token[],
  subwords: string[] = [],
): Metadata {
  const merges = ['▁▁', ...subwords].map(
    text => `${text.slice(0, -1)} ${text.slice(-1)}`,
  );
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
    'tokenizer.ggml.merges': { type: 'string', value: merges },
    'tokenizer.ggml.padding_token_id': CONTROL_TOKENS.indexOf('<pad>'),
    'tokenizer.ggml.eos_token_id': CONTROL_TOKENS.indexOf('<eos>'),
    'tokenizer.ggml.bos_token_id': CONTROL_TOKENS.indexOf('<bos>'),
    'tokenizer.ggml.unknown_token_id': CONTROL_TOKENS.indexOf('<unk>'),
    'tokenizer.ggml.add_bos_token': true,
    'tokenizer.ggml.add_space_prefix': false,
  };
}
