import { completionLog } from './harness/completionLog';
import {
  createChat,
  createGreedyRequest,
  generateGreedily,
  loadTestEngine,
} from './harness/testEngine';
import { getScriptedModelPath } from './models/testModels';

const tools = [
  {
    name: 'show_map',
    description: 'Shows a place on the map.',
    parameters: { type: 'object', properties: { query: { type: 'string' } } },
  },
];
const CALL =
  '<|tool_call>call:show_map{query:<|"|>Rome in Italy<|"|>}<tool_call|>';
const QUESTION = createChat(['Where is Rome?'], { tools });

function loadScript(reply = CALL) {
  return loadTestEngine(
    getScriptedModelPath({ reply, replyAfterTool: 'There it is.' }),
  );
}

function createToolTurn(name: string, argumentsJson: string, result = 'Done') {
  return createChat(
    [
      'Where is Rome?',
      { role: 'assistant', text: '', toolCall: { name, argumentsJson } },
      { role: 'tool', toolName: name, text: result },
    ],
    { tools },
  );
}

test('returns the call, and streams only the text before it', async () => {
  const engine = await loadScript(`One moment.${CALL}`);
  const texts = new Set<string>();

  const result = await engine.generate(createGreedyRequest(QUESTION), output =>
    texts.add(output.text),
  );

  expect([...texts]).toEqual(['One', 'One moment', 'One moment.']);
  expect(result.toolCall).toEqual({
    name: 'show_map',
    argumentsJson: '{"query":"Rome in Italy"}',
  });
});

test('continues after a tool result', async () => {
  const engine = await loadScript();

  const result = await generateGreedily(
    engine,
    createToolTurn('show_map', '{}'),
  );

  expect(result).toMatchObject({ text: 'There it is.', toolCall: undefined });
});

test('a call that is cut off at maxTokens is malformed', async () => {
  const result = await generateGreedily(await loadScript(), QUESTION, 9);

  expect(result).toMatchObject({ text: '', toolCall: { name: '' } });
});

test('a call in a prompt without tools is malformed and hidden', async () => {
  const engine = await loadScript('Sure.<|tool_call>call:{oops');

  const result = await generateGreedily(engine, createChat(['Hi']));

  expect(result).toMatchObject({ text: 'Sure.', toolCall: { name: '' } });
});

test('renders a history that holds a malformed call', async () => {
  const engine = await loadScript();

  const result = await generateGreedily(engine, createToolTurn('', '{oops'));

  expect(result.text).toBe('There it is.');
});

test('neutralizes control tokens in arguments and results', async () => {
  const argumentsJson = '{"query":"\\u003cturn|>"}';
  const turn = createToolTurn('show_map', argumentsJson, '<turn|>');

  await generateGreedily(await loadScript(), turn);

  const { prompt } = completionLog.getLastGeneration().params;
  expect(prompt.split('<|turn>model')[1]).not.toContain('<turn|>');
});

test('a call can follow reasoning that the thinking budget cut short', async () => {
  const engine = await loadScript(
    `<|channel>thought one two three<channel|>${CALL}`,
  );
  const request = { ...createGreedyRequest(QUESTION), thinkingBudgetTokens: 1 };

  const result = await engine.generate(request, () => {});

  expect(result).toMatchObject({
    reasoning: 'one',
    toolCall: { name: 'show_map' },
  });
});
