import { readFileSync } from 'node:fs';
import architectures from '../../../data/architectures.json';
import { describeProjector, describeWeights } from '../modelHeader';

const QWEN_HEADER = {
  'general.architecture': 'qwen3',
  'general.name': 'Qwen3 0.6B',
  'qwen3.context_length': '40960',
  'qwen3.block_count': '28',
  'qwen3.embedding_length': '1024',
  'qwen3.attention.head_count': '16',
  'qwen3.attention.head_count_kv': '8',
  'qwen3.attention.key_length': '128',
  'qwen3.attention.value_length': '128',
  'tokenizer.chat_template':
    '{% if tools %}{% endif %}{% if enable_thinking %}{% endif %}',
};

test('reads the name, the context limit and the abilities', () => {
  expect(describeWeights(QWEN_HEADER)).toMatchObject({
    name: 'Qwen3 0.6B',
    maxContextLength: 40960,
    supportsThinking: true,
    supportsTools: true,
    promptFormat: 'chatTemplate',
  });
});

test('computes the KV cache size per token', () => {
  expect(describeWeights(QWEN_HEADER).kvBytesPerToken).toBe(
    28 * 8 * (128 + 128) * 2,
  );
});

test('uses the largest value of a per-layer head count', () => {
  const header = {
    ...QWEN_HEADER,
    'qwen3.attention.head_count_kv': '[0, 8, 2]',
  };

  expect(describeWeights(header).kvBytesPerToken).toBe(
    describeWeights(QWEN_HEADER).kvBytesPerToken,
  );
});

test('a model without attention needs no KV cache', () => {
  expect(
    describeWeights({ 'general.architecture': 'mamba' }).kvBytesPerToken,
  ).toBe(0);
});

test('a template without a thinking switch means no thinking', () => {
  expect(
    describeWeights({
      ...QWEN_HEADER,
      'tokenizer.chat_template': '{{ messages }}',
    }).supportsThinking,
  ).toBe(false);
});

test.each([
  ['tokenizer.chat_template', '<start_function_call>call:'],
  ['general.name', 'Functiongemma 270m It'],
])('detects FunctionGemma from %s', (key, value) => {
  expect(
    describeWeights({ 'general.architecture': 'gemma3', [key]: value })
      .promptFormat,
  ).toBe('functionGemma');
});

test.each([
  ['importIsProjector', { 'general.architecture': 'clip' }],
  ['importIsDrafter', { 'general.architecture': 'gemma4-assistant' }],
  ['importIsSplit', { 'split.count': '3' }],
  ['importIsAdapter', { 'general.type': 'adapter', 'adapter.type': 'lora' }],
  ['importIsEmbedding', { 'general.architecture': 'nomic-bert' }],
  ['importIsEmbedding', { 'qwen3.pooling_type': '3' }],
  ['importIsEmbedding', { 'qwen3.attention.causal': 'false' }],
  ['importUnknownArchitecture', { 'general.architecture': 'flux' }],
])('rejects with %s for %j', (code, changes) => {
  expect(() => describeWeights({ ...QWEN_HEADER, ...changes })).toThrow(
    expect.objectContaining({ code }),
  );
});

test('reads the encoders of a projector', () => {
  expect(
    describeProjector({
      'general.architecture': 'clip',
      'clip.has_vision_encoder': 'true',
    }),
  ).toEqual({ supportsVision: true, supportsAudio: false });
});

test('rejects weights that were picked as a projector', () => {
  expect(() => describeProjector(QWEN_HEADER)).toThrow(
    expect.objectContaining({ code: 'importNotProjector' }),
  );
});

test('src/data/architectures.json lists the architectures of the installed llama.rn', () => {
  const source = readFileSync(
    'node_modules/llama.rn/cpp/llama-arch.cpp',
    'utf8',
  );
  const [table] = source.match(/LLM_ARCH_NAMES = \{[^;]+;/);
  const names = [...table.matchAll(/"([^"(]+)"/g)].map(match => match[1]);

  expect(architectures).toEqual(names.sort());
});
