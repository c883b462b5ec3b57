import { readFileSync, writeFileSync } from 'node:fs';
import { completionLog } from './harness/completionLog';
import {
  createChat,
  createFillerText,
  generateCold,
  generateGreedily,
  loadTestEngine,
  writeTemporaryFile,
} from './harness/testEngine';
import { getTestModelPath } from './models/testModels';

const LONG_QUESTION = createFillerText(1200);
/** The question "Why?", with the end of its turn and the header of the model's. */
const NEW_TOKEN_COUNT = 13;
/** Also the last token of the previous answer, the end of that turn and the header of the user's. */
const FOLLOW_UP_TOKEN_COUNT = NEW_TOKEN_COUNT + 9;

/** One output token, so that no verified draft is counted. */
async function countEvaluatedTokens(engine, prompt) {
  await generateGreedily(engine, prompt, 1);
  return completionLog.getLastGeneration().evaluatedTokenCount;
}

describe.each([
  { name: 'an attention model', model: 'random' },
  { name: 'a model with MTP', model: 'twoLetter', drafter: 'drafter' },
  { name: 'a hybrid model', model: 'hybrid' },
] as const)('$name', ({ model, drafter }) => {
  function loadEngine() {
    return loadTestEngine(getTestModelPath(model), {
      drafterPath: drafter && getTestModelPath(drafter),
    });
  }

  async function startConversation(engine) {
    const { text } = await generateGreedily(
      engine,
      createChat([LONG_QUESTION]),
    );
    return createChat([LONG_QUESTION, text, 'Why?']);
  }

  test('a follow-up evaluates only its new tokens', async () => {
    const engine = await loadEngine();
    const followUp = await startConversation(engine);

    expect(await countEvaluatedTokens(engine, followUp)).toBeLessThanOrEqual(
      FOLLOW_UP_TOKEN_COUNT,
    );
  });

  test('a request evaluates only what follows the prefill', async () => {
    const engine = await loadEngine();
    const tools = [{ name: 'wait', description: 'Waits.', parameters: {} }];
    await engine.prefill(createChat([LONG_QUESTION, 'Yes', ''], { tools }));

    const prompt = createChat([LONG_QUESTION, 'Yes', 'Why?'], { tools });

    expect(await countEvaluatedTokens(engine, prompt)).toBeLessThanOrEqual(
      NEW_TOKEN_COUNT,
    );
  });

  test('a cache file is reused by another context', async () => {
    const [engine, nextEngine] = [await loadEngine(), await loadEngine()];
    const followUp = await startConversation(engine);
    const path = writeTemporaryFile('');
    await engine.saveCache(path);

    await nextEngine.restoreCache(path);

    expect(
      await countEvaluatedTokens(nextEngine, followUp),
    ).toBeLessThanOrEqual(FOLLOW_UP_TOKEN_COUNT);
  });

  test('a rollback past the sliding window equals a cold run', async () => {
    const engine = await loadEngine();
    const start = createFillerText(700);
    await generateGreedily(
      engine,
      createChat([start, createFillerText(1500), 'a']),
    );
    const prompt = createChat([start, 'Yes', 'Why?']);

    const { text } = await generateGreedily(engine, prompt);

    expect(text).toBe(await generateCold(engine, prompt));
  });

  test('a truncated cache file is rejected and changes no result', async () => {
    const engine = await loadEngine();
    const followUp = await startConversation(engine);
    const path = writeTemporaryFile('');
    await engine.saveCache(path);
    writeFileSync(path, readFileSync(path).subarray(0, -100));

    await expect(engine.restoreCache(path)).rejects.toThrow();

    const { text } = await generateGreedily(engine, followUp);
    expect(text).toBe(await generateCold(engine, followUp));
  });
});

test('a text prompt reuses its prefilled start', async () => {
  const engine = await loadTestEngine(getTestModelPath('random'));
  const prompt = {
    kind: 'text',
    text: LONG_QUESTION,
    stopSequences: [],
  } as const;
  await engine.prefill(prompt);

  const request = { ...prompt, text: `${LONG_QUESTION}Why?` };

  expect(await countEvaluatedTokens(engine, request)).toBe(4);
});

test('a prefill that exceeds the context leaves the cache as it is', async () => {
  const engine = await loadTestEngine(getTestModelPath('random'));
  await engine.prefill(createChat([LONG_QUESTION]));

  await engine.prefill(createChat([createFillerText(5000, 7)]));

  const prompt = createChat([`${LONG_QUESTION}Why?`]);
  expect(await countEvaluatedTokens(engine, prompt)).toBe(NEW_TOKEN_COUNT);
});

test('a missing cache file is rejected', async () => {
  const engine = await loadTestEngine(getTestModelPath('random'));

  const path = `${writeTemporaryFile('')}.missing`;

  await expect(engine.restoreCache(path)).rejects.toThrow();
});
