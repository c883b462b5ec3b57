import { completionLog } from './harness/completionLog';
import {
  createChat,
  generateGreedily,
  loadTestEngine,
} from './harness/testEngine';
import { getTestModelPath } from './models/testModels';

function createToolTurn({
  question = 'Where?',
  description = 'Shows a place.',
  query = 'Rome',
  result = 'Done',
}) {
  const name = 'show_map';
  return createChat(
    [
      question,
      {
        role: 'assistant',
        text: '',
        toolCall: { name, argumentsJson: JSON.stringify({ query }) },
      },
      { role: 'tool', toolName: name, text: result },
    ],
    { tools: [{ name, description, parameters: { type: 'object' } }] },
  );
}

test.each(['question', 'description', 'query', 'result'])(
  'a lone surrogate in the %s becomes U+FFFD, and an emoji stays',
  async field => {
    const engine = await loadTestEngine(getTestModelPath('random'));

    await generateGreedily(engine, createToolTurn({ [field]: 'a\ud83d 😀z' }));

    expect(completionLog.getLastGeneration().params.prompt).toContain(
      'a\ufffd 😀z',
    );
  },
);

test('a NUL character does not end the prompt', async () => {
  const engine = await loadTestEngine(getTestModelPath('random'));

  const plain = await generateGreedily(engine, createChat(['a-z']));
  const withNul = await generateGreedily(engine, createChat(['a\0z']));

  expect(withNul.promptTokenCount).toBe(plain.promptTokenCount);
});
