import { completionLog } from '../harness/completionLog';
import { stopNextCompletion } from '../harness/nativeStop';
import {
  createChat,
  createFillerText,
  generateCold,
  generateGreedily,
  loadTestEngine,
  writeTemporaryFile,
} from '../harness/testEngine';
import { createTestImage } from '../harness/testImage';
import { getScriptedModelPath, getTestModelPath } from '../models/testModels';

const CONTEXT_LENGTH = 16_384;
/** Takes seconds to evaluate, so a stop arrives long before its end. */
const VERY_LONG_TEXT = createFillerText(16_000);
const STOP_DELAY_MS = 150;

function loadEngine(options = {}) {
  return loadTestEngine(getTestModelPath('random'), {
    contextLength: CONTEXT_LENGTH,
    ...options,
  });
}

function getCachedTokenCount(): number {
  return completionLog.entries.at(-1).result.tokens_cached;
}

describe('during the prompt', () => {
  test('a prefill stops between two batches of 64 tokens', async () => {
    const engine = await loadEngine();
    stopNextCompletion(STOP_DELAY_MS, engine.stop);

    await engine.prefill(createChat([VERY_LONG_TEXT]));

    expect(getCachedTokenCount()).toBeLessThan(VERY_LONG_TEXT.length);
    expect(getCachedTokenCount() % 64).toBe(0);
  });

  test('a prefill has evaluated its tokens when it resolves', async () => {
    const engine = await loadEngine();

    await engine.prefill(createChat([createFillerText(100)]));

    const { evaluatedTokenCount } = completionLog.entries.at(-1);
    expect(evaluatedTokenCount).toBe(getCachedTokenCount());
  });

  test('a completion with MTP stops', async () => {
    const engine = await loadEngine({
      drafterPath: getTestModelPath('drafter'),
    });
    stopNextCompletion(STOP_DELAY_MS, engine.stop);

    await generateGreedily(engine, createChat([VERY_LONG_TEXT]));

    expect(getCachedTokenCount()).toBeLessThan(VERY_LONG_TEXT.length);
  });

  test('the text after an image stops', async () => {
    const engine = await loadEngine();
    await engine.loadProjector(getTestModelPath('projector'));
    const media = {
      kind: 'image',
      path: writeTemporaryFile(createTestImage()),
    };
    stopNextCompletion(4 * STOP_DELAY_MS, engine.stop);

    await engine.prefill(
      createChat([{ role: 'user', text: VERY_LONG_TEXT, media }]),
    );

    expect(getCachedTokenCount()).toBeLessThan(VERY_LONG_TEXT.length);
  });

  test('a stop before the first batch does not mark the prompt as cached', async () => {
    const engine = await loadEngine();
    const prompt = createChat([createFillerText(2000)]);
    stopNextCompletion(0, engine.stop);
    await generateGreedily(engine, prompt);

    const { text } = await generateGreedily(engine, prompt);

    expect(text).toBe(await generateCold(engine, prompt));
  });
});

describe('inside a multi-byte character', () => {
  test('the end of the turn ends the reply without a replacement character', async () => {
    const reply = 'Hi<0xF0><0x9F>';
    const engine = await loadTestEngine(getScriptedModelPath({ reply }));

    const result = await generateGreedily(engine, createChat(['Hi']));

    expect(result).toMatchObject({ text: 'Hi', finishReason: 'complete' });
  });

  test('maxTokens ends the reply without a replacement character', async () => {
    const reply = 'Hi<0xF0><0x9F><0x98><0x80>';
    const engine = await loadTestEngine(getScriptedModelPath({ reply }));

    const result = await generateGreedily(engine, createChat(['Hi']), 3);

    expect(result).toMatchObject({ text: 'Hi', finishReason: 'maxTokens' });
  });
});
