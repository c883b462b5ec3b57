import { screen } from '@testing-library/react-native';
import { openTask, renderApp } from '../helpers/renderApp';
import { askWithSkills } from '../helpers/skillScreens';
import { completionLog } from './harness/completionLog';
import { createEngineServices, startEngineRuntime } from './harness/engineApp';
import { installModelFiles } from './harness/modelInstallation';
import { getScriptedModelPath } from './models/testModels';

const QUESTION = 'Who designed the Eiffel Tower?';
const ANSWER = 'Koechlin and Nouguier.';
const WIKIPEDIA_CALL =
  '<|tool_call>call:search_wikipedia{query:<|"|>Eiffel Tower<|"|>}<tool_call|>';

function getWeights(reply = WIKIPEDIA_CALL) {
  return getScriptedModelPath({ reply, replyAfterTool: ANSWER });
}

async function completeReply(weights) {
  const { stores } = await startEngineRuntime({ weights });
  await stores.skillsConversation.getState().sendMessage(QUESTION);
  return stores.skillsConversation.getState().messages;
}

test('a tool call shows its card, and the model continues after it', async () => {
  const services = createEngineServices();
  const model = installModelFiles(services, { weights: getWeights() });
  const { user } = await renderApp(services);
  await openTask(user, 'Agent Skills', model.name);
  await screen.findByLabelText('Ask with skills', {}, { timeout: 20_000 });

  await askWithSkills(user, QUESTION);

  expect(
    await screen.findByText(ANSWER, {}, { timeout: 20_000 }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Eiffel Tower' }),
  ).toBeOnTheScreen();
});

test('the continuation reads the tool result without evaluating the declarations again', async () => {
  const [, toolMessage] = await completeReply(getWeights());

  const { params, evaluatedTokenCount } = completionLog.getLastGeneration();
  expect(params.prompt).toContain('Maurice Koechlin');
  // The test tokenizer has at most one token per character.
  expect(evaluatedTokenCount).toBeLessThan(2 * toolMessage.text.length);
});

test('nested arguments reach the summary card', async () => {
  const call =
    '<|tool_call>call:show_summary{figures:[{label:<|"|>Height<|"|>,value:330}],key_points:[<|"|>Iron<|"|>],title:<|"|>Tower<|"|>}<tool_call|>';

  const [, toolMessage] = await completeReply(getWeights(call));

  expect(toolMessage.toolPayload.summary).toMatchObject({
    title: 'Tower',
    figures: [{ label: 'Height', value: '330' }],
    sections: [{ items: ['Iron'] }],
  });
});

test('a malformed call gives an error result, then an answer without markers', async () => {
  const messages = await completeReply(getWeights('<|tool_call>call:{oops'));

  expect(messages.slice(1)).toMatchObject([
    { role: 'tool', status: 'error' },
    { role: 'assistant', text: ANSWER },
  ]);
});
