import { LlamaContext } from 'llama.rn';
import { createWavFile } from '../../dev/standIns/wavFiles';
import { completionLog } from './harness/completionLog';
import {
  createChat,
  generateCold,
  generateGreedily,
  loadTestEngine,
  writeTemporaryFile,
} from './harness/testEngine';
import { createTestImage } from './harness/testImage';
import { getTestModelPath } from './models/testModels';

async function loadEngine(drafterPath?: string) {
  const engine = await loadTestEngine(getTestModelPath('random'), {
    drafterPath,
  });
  await engine.loadProjector(getTestModelPath('projector'));
  return engine;
}

function createImage(color?: string) {
  return { kind: 'image', path: writeTemporaryFile(createTestImage(color)) };
}

function createAudio() {
  const path = writeTemporaryFile(createWavFile({ durationSec: 2 }));
  return { kind: 'audio', path };
}

function createQuestion(media, text = 'What is it?', ...laterMessages) {
  return createChat([{ role: 'user', text, media }, ...laterMessages]);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['an image before', createImage, '<__media__>What is it?'],
  ['audio after', createAudio, 'What is it?<__media__>'],
])('puts %s the text', async (_title, createMedia, expectedText) => {
  await generateGreedily(await loadEngine(), createQuestion(createMedia()));

  const { prompt } = completionLog.getLastGeneration().params;
  expect(prompt).toContain(expectedText);
});

test.each([
  ['an image', createImage],
  ['audio', createAudio],
])('countTokens includes the tokens of %s', async (_title, createMedia) => {
  const engine = await loadEngine();
  const prompt = createQuestion(createMedia());

  const { promptTokenCount } = await generateGreedily(engine, prompt);

  expect(await engine.countTokens(prompt)).toBe(promptTokenCount);
});

test('decodes an image once to count any number of prompts', async () => {
  const engine = await loadEngine();
  const image = createImage();
  const tokenize = jest.spyOn(LlamaContext.prototype, 'tokenize');

  await engine.countTokens(createQuestion(image, ''));
  await engine.countTokens(createQuestion(image));

  expect(tokenize.mock.calls.filter(([, options]) => options)).toHaveLength(1);
});

test('another image with the same question gets its own answer', async () => {
  const engine = await loadEngine();
  const first = await generateGreedily(
    engine,
    createQuestion(createImage('red')),
  );
  const prompt = createQuestion(createImage('blue'));

  const { text } = await generateGreedily(engine, prompt);

  expect(text).not.toBe(first.text);
  expect(text).toBe(await generateCold(engine, prompt));
});

test('a question reuses the prefilled image, also with a drafter', async () => {
  const engine = await loadEngine(getTestModelPath('drafter'));
  const image = createImage();
  await engine.prefill(createQuestion(image, ''));

  await generateGreedily(engine, createQuestion(image, 'Why?'));

  expect(completionLog.getLastGeneration().evaluatedTokenCount).toBe(13);
});

test('a cache file keeps the image and the turns after it', async () => {
  const [engine, nextEngine] = [await loadEngine(), await loadEngine()];
  const image = createImage();
  const path = writeTemporaryFile('');
  await engine.prefill(createQuestion(image, 'What?', 'A circle.', ''));
  await engine.saveCache(path);
  await nextEngine.restoreCache(path);

  await generateGreedily(
    nextEngine,
    createQuestion(image, 'What?', 'A circle.', 'Why?'),
  );

  expect(completionLog.getLastGeneration().evaluatedTokenCount).toBe(13);
});

test('a prefill ends before the audio that follows the text', async () => {
  const engine = await loadEngine();

  await engine.prefill(createQuestion(createAudio()));

  expect(completionLog.entries.at(-1).params).toMatchObject({
    prompt: expect.stringMatching(/What is it\?$/),
    media_paths: [],
  });
});
