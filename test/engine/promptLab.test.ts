import { startEngineRuntime } from './harness/engineApp';
import { getTestModelPath } from './models/testModels';

const GREEDY_PARAMS = { temperature: 0, topK: 40, topP: 0.95, maxTokens: 48 };

async function runPrompt({ stores }, params = GREEDY_PARAMS) {
  stores.promptLab
    .getState()
    .updateDraft({ input: 'Send the report by Friday.', params });
  await stores.promptLab.getState().runDraft();
  return stores.promptLab.getState().runs[0];
}

describe.each([
  ['without a drafter', () => ({ weights: getTestModelPath('random') })],
  [
    'with multi-token prediction',
    () => ({
      weights: getTestModelPath('random'),
      drafter: getTestModelPath('drafter'),
    }),
  ],
])('%s', (_name, getPaths) => {
  test('check 6: two runs at temperature 0 are identical, and both are saved with their parameters', async () => {
    const runtime = await startEngineRuntime(getPaths());
    const { output } = await runPrompt(runtime);
    await runPrompt(runtime);

    const { promptLab } = (await runtime.restart()).stores;
    promptLab.getState().loadMoreRuns();

    expect(output.length).toBeGreaterThan(16);
    expect(promptLab.getState().runs).toMatchObject(
      Array(2).fill({ output, params: GREEDY_PARAMS, status: 'done' }),
    );
  });

  test('check 6: a run right after a chat equals one on a fresh model', async () => {
    const runtime = await startEngineRuntime(getPaths());
    const freshRun = await runPrompt(runtime);

    await runtime.stores.chatConversation
      .getState()
      .sendMessage('Rewrite the text below in another way');

    expect(await runPrompt(runtime)).toMatchObject({
      number: 2,
      output: freshRun.output,
    });
  });
});

test('a high temperature changes the output', async () => {
  const runtime = await startEngineRuntime({
    weights: getTestModelPath('random'),
  });
  const greedyRun = await runPrompt(runtime);

  const sampledRun = await runPrompt(runtime, {
    ...GREEDY_PARAMS,
    temperature: 2,
    topP: 1,
  });

  expect(sampledRun.output).not.toBe(greedyRun.output);
});
