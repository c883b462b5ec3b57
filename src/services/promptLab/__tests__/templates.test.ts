import { DEFAULT_DRAFT, buildPromptText } from '../templates';

const OPTIONS = { rewrite: 'formal', summarize: 'sentence', code: 'cpp' };

test.each([
  ['rewrite', 'formal'],
  ['summarize', 'a single sentence'],
  ['code', 'C++'],
])('the %s template names its option before the text', (template, phrase) => {
  const [instruction, text] = buildPromptText({
    template,
    options: OPTIONS,
    input: ' My text\n',
  }).split('\n\n');

  expect(instruction).toContain(phrase);
  expect(text).toBe('My text');
});

test('free form adds nothing to the text', () => {
  expect(
    buildPromptText({
      ...DEFAULT_DRAFT,
      template: 'freeForm',
      input: 'Say $& {{x}}',
    }),
  ).toBe('Say $& {{x}}');
});
