import { readFileSync } from 'node:fs';
import { initLlama } from 'llama.rn';
import {
  addCleanup,
  createChat,
  generateGreedily,
  loadTestEngine,
  writeTemporaryFile,
} from '../harness/testEngine';
import { createTestImage } from '../harness/testImage';
import { waitUntil } from '../harness/waitUntil';
import { redirectNativeLog } from '../host/hostAddon';
import { getScriptedModelPath, getTestModelPath } from '../models/testModels';

const SECRET = 'Zanzibar';
const tools = [{ name: 'wait', description: 'Waits.', parameters: {} }];

/** The log of one reply, without that of the load, which lists a part of the vocabulary. */
async function captureLog(
  reply: string,
  prompt,
  lastLine = 'graphs reused',
): Promise<string> {
  const engine = await loadTestEngine(getScriptedModelPath({ reply }));
  await engine.loadProjector(getTestModelPath('projector'));
  const logPath = writeTemporaryFile('');
  redirectNativeLog(logPath);
  addCleanup(() => redirectNativeLog());

  await generateGreedily(engine, prompt);

  // A worker thread writes a part of the log.
  await waitUntil(() => readFileSync(logPath, 'utf8').includes(lastLine));
  await engine.unload();
  return readFileSync(logPath, 'utf8');
}

test('a text prompt is logged neither as text nor as token ids', async () => {
  const context = await initLlama({
    model: getScriptedModelPath({ reply: 'Hi' }),
    vocab_only: true,
  });
  addCleanup(() => context.release());
  const { tokens } = await context.tokenize(SECRET);

  const log = await captureLog('Hi', createChat([SECRET]));

  expect(log).not.toContain(SECRET);
  expect(log).not.toContain(tokens.join(' '));
});

test('the text of a media prompt is not logged', async () => {
  const media = { kind: 'image', path: writeTemporaryFile(createTestImage()) };
  const prompt = createChat([{ role: 'user', text: SECRET, media }]);

  expect(await captureLog('Hi', prompt)).not.toContain(SECRET);
});

test('output that awaits a tool call is not logged', async () => {
  const prompt = createChat(['Hi'], { tools });

  expect(await captureLog(SECRET, prompt)).not.toContain(SECRET);
});

test('output that llama.cpp cannot parse is not logged', async () => {
  const log = await captureLog(
    `<|channel> ${SECRET}`,
    createChat(['Hi']),
    'unparsed',
  );

  expect(log).not.toContain(SECRET);
});
