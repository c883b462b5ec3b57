import { createI18n } from '../../../i18n/createI18n';
import {
  createExportFileName,
  formatConversation,
} from '../exportConversation';

const translator = createI18n();
const conversation = { title: 'Trains', modelName: 'Gemma 4 E2B' };

test('writes each turn under a heading, with the reasoning as a quote', () => {
  const markdown = formatConversation(translator, conversation, [
    { role: 'user', text: 'How fast?' },
    { role: 'assistant', reasoning: 'Divide.\nCheck.', text: '**120 km/h**' },
  ]);

  expect(markdown.split('\n\n')).toEqual([
    '# Trains',
    'A conversation with Gemma 4 E2B, exported from Cloche.',
    '## You',
    'How fast?',
    '## Assistant',
    '> **Reasoning**\n>\n> Divide.\n> Check.',
    '**120 km/h**\n',
  ]);
});

test('closes the code block of a stopped reply', () => {
  const markdown = formatConversation(translator, conversation, [
    { role: 'assistant', text: '```sh\nls\n```\n\n````md\n```' },
    { role: 'user', text: 'Go on' },
  ]);

  expect(markdown).toContain('```sh\nls\n```\n\n````md\n```\n````\n\n## You');
});

test.each([
  ['Café & Bar #1?', 'Café-Bar-1.md'],
  ['../../models/a', 'models-a.md'],
  ['😀', 'conversation.md'],
  ['語'.repeat(120), `${'語'.repeat(50)}.md`],
])('derives a safe file name from the title %j', (title, expectedName) => {
  expect(createExportFileName(title)).toBe(expectedName);
});
