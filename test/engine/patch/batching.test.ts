import { initLlama } from 'llama.rn';
import {
  addCleanup,
  createChat,
  generateCold,
  generateGreedily,
  loadTestEngine,
  writeTemporaryFile,
} from '../harness/testEngine';
import { createTestImage } from '../harness/testImage';
import { getScriptedModelPath, getTestModelPath } from '../models/testModels';

test('a token event holds only its own text, so its cost does not grow with the reply', async () => {
  const model = getScriptedModelPath({ reply: 'One two' });
  const context = await initLlama({ model, n_ctx: 256, n_threads: 1 });
  addCleanup(() => context.release());
  const events = [];

  await context.completion({ prompt: '\n' }, event => events.push(event));

  expect(events).toEqual([{ token: 'One' }, { token: ' two' }]);
});

test("the call's batch size does not split an image", async () => {
  const engine = await loadTestEngine(getTestModelPath('random'));
  await engine.loadProjector(getTestModelPath('projector'));
  const path = writeTemporaryFile(createTestImage('green', 1024));
  const prompt = createChat([
    { role: 'user', text: 'What is it?', media: { kind: 'image', path } },
  ]);
  // A prefill and a generation use different batch sizes.
  await engine.prefill(prompt);

  const { text } = await generateGreedily(engine, prompt, 200);

  expect(text).toBe(await generateCold(engine, prompt, 200));
});

test('the token that follows a prompt batch is counted', async () => {
  const engine = await loadTestEngine(
    getScriptedModelPath({ reply: 'One two' }),
  );

  const { outputTokenCount } = await generateGreedily(
    engine,
    createChat(['Hi']),
  );

  expect(outputTokenCount).toBe(2);
});
