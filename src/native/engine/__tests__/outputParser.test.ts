import fc from 'fast-check';
import { createOutputParser } from '../outputParser';
import { getOutputSyntax } from '../outputSyntax';

const GEMMA = {
  prompt: '<|turn>model\n',
  preserved_tokens: ['<|channel>', '<channel|>', '<|tool_call>', '<|turn>'],
  thinking_start_tag: '<|channel>thought',
  thinking_end_tag: '<channel|>',
};
const QWEN = {
  prompt: '<|im_start|>assistant\n',
  preserved_tokens: ['<tool_call>', '</tool_call>', '<function='],
  thinking_start_tag: '<think>',
  thinking_end_tag: '</think>',
};

function parseDeltas(format, ...deltas: string[]) {
  const parser = createOutputParser(getOutputSyntax(format));
  deltas.forEach(parser.append);
  return parser.finish();
}

test('separates the reasoning from the answer and trims both', () => {
  expect(parseDeltas(QWEN, '<think>\nHm.\n</think>\n\nA\n\nB\n')).toEqual({
    reasoning: 'Hm.',
    text: 'A\n\nB',
    hasToolCall: false,
  });
});

test('starts in the reasoning when the prompt has opened it', () => {
  const format = { ...QWEN, prompt: `${QWEN.prompt}<think>\n` };

  expect(parseDeltas(format, 'Hm.</think>Yes')).toMatchObject({
    reasoning: 'Hm.',
    text: 'Yes',
  });
});

test('holds back the possible start of a marker', () => {
  const parser = createOutputParser(getOutputSyntax(QWEN));

  expect(parser.append('a <th').text).toBe('a');
  expect(parser.append('>').text).toBe('a <th>');
});

test('releases held text at the end', () => {
  expect(parseDeltas(QWEN, 'a <').text).toBe('a <');
});

test('removes a stray marker', () => {
  expect(parseDeltas(GEMMA, 'Hi<channel|><|turn>').text).toBe('Hi');
});

test('keeps a preserved token that is no control token', () => {
  expect(parseDeltas(QWEN, 'Write <function=name>').text).toBe(
    'Write <function=name>',
  );
});

test('hides everything from the start of a tool call', () => {
  expect(
    parseDeltas(QWEN, 'Wait.<tool_call>{"a"</tool_call>more'),
  ).toMatchObject({
    text: 'Wait.',
    hasToolCall: true,
  });
});

test('a tool call marker inside the reasoning is no call', () => {
  expect(parseDeltas(QWEN, '<think>Use <tool_call>?</think>No')).toMatchObject({
    text: 'No',
    hasToolCall: false,
  });
});

test('the result does not depend on how the output is split into tokens', () => {
  const pieces = [
    '<|channel>',
    'thought',
    '<channel|>',
    '<|tool_call>',
    '<',
    '<|',
    ' ',
    'a',
    '😀',
  ];

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces)), parts => {
      const text = parts.join('');
      expect(parseDeltas(GEMMA, ...text)).toEqual(parseDeltas(GEMMA, text));
    }),
    { seed: 1 },
  );
});
