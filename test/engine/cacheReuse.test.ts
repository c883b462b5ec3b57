import { truncateSync } from 'node:fs';
import { getCachePath } from '../../src/services/inference/promptCache';
import { completionLog } from './harness/completionLog';
import { type EngineRuntime, startEngineRuntime } from './harness/engineApp';
import { createFillerText, loadTestEngine } from './harness/testEngine';
import { createTestImage } from './harness/testImage';
import { waitUntil } from './harness/waitUntil';
import { getScriptedModelPath, getTestModelPath } from './models/testModels';

const LONG_QUESTION = createFillerText(1500);
/** The question "Why?", with the end of its turn and the header of the model's. */
const NEW_TOKEN_COUNT = 13;
/** Also the last token of the previous answer, the end of that turn and the header of the user's. */
const FOLLOW_UP_TOKEN_COUNT = NEW_TOKEN_COUNT + 9;

const weights = getTestModelPath('random');
const projector = getTestModelPath('projector');

/** Sends `text`, and returns the stored answer with the engine request and what was evaluated for it. */
async function sendQuestion(
  runtime: EngineRuntime,
  text: string,
  store = runtime.stores.chatConversation,
) {
  const generate = jest.spyOn(runtime.services.engine, 'generate');
  await store.getState().sendMessage(text);
  const [request] = generate.mock.lastCall;
  generate.mockRestore();
  const { evaluatedTokenCount } = completionLog.getLastGeneration();
  const answer = store.getState().messages.at(-1).text;
  return { answer, request, evaluatedTokenCount };
}

async function expectColdAnswer(turn, weightsPath = weights) {
  const engine = await loadTestEngine(weightsPath);
  await engine.loadProjector(projector);
  const { text } = await engine.generate(turn.request, () => {});
  expect(turn.answer).not.toBe('');
  expect(turn.answer).toBe(text);
}

/** Runs `action`, and waits for the idle prefill that follows from it. */
async function waitForPrefillAfter(action: () => unknown) {
  const entryCount = completionLog.entries.length;
  await action();
  await waitUntil(() => {
    const last = completionLog.entries.slice(entryCount).at(-1);
    return last?.params.n_predict === 0 && !last.result.interrupted;
  });
}

function showScreen(
  runtime: EngineRuntime,
  store = runtime.stores.chatConversation,
) {
  store.getState().prefillWhileVisible(runtime.context.disposeSignal);
}

/** Waits for the cache file, restarts the app and opens the same conversation. */
async function reopenAfterRestart(
  runtime: EngineRuntime,
  storeName = 'chatConversation',
) {
  const { id } = runtime.stores[storeName].getState().conversation;
  await waitUntil(() => runtime.context.promptCache.getSizeBytes() > 0);
  const nextRuntime = await runtime.restart();
  nextRuntime.stores[storeName].getState().openConversation(id);
  return nextRuntime;
}

describe('the prompt cache in memory', () => {
  test('a follow-up evaluates only its new tokens', async () => {
    const runtime = await startEngineRuntime({ weights });
    await sendQuestion(runtime, LONG_QUESTION);

    const turn = await sendQuestion(runtime, 'Why?');

    expect(turn.evaluatedTokenCount).toBeLessThanOrEqual(FOLLOW_UP_TOKEN_COUNT);
    await expectColdAnswer(turn);
  });

  test('a follow-up with MTP reuses it', async () => {
    const drafter = getTestModelPath('drafter');
    const runtime = await startEngineRuntime({ weights, drafter });
    await sendQuestion(runtime, LONG_QUESTION);

    const turn = await sendQuestion(runtime, 'Why?');

    const { draft_tokens, tokens_predicted } =
      completionLog.getLastGeneration().result;
    expect(draft_tokens).toBeGreaterThan(0);
    expect(turn.evaluatedTokenCount).toBeLessThanOrEqual(
      FOLLOW_UP_TOKEN_COUNT + draft_tokens + tokens_predicted,
    );
    await expectColdAnswer(turn);
  });

  test('a send directly after a stop equals a cold run', async () => {
    const runtime = await startEngineRuntime({ weights });
    const chat = runtime.stores.chatConversation;
    const unsubscribe = chat.subscribe(({ liveOutputs, stopReply }) => {
      if (Object.values(liveOutputs).some(output => output.text)) {
        unsubscribe();
        stopReply();
      }
    });
    await chat.getState().sendMessage(LONG_QUESTION);
    expect(chat.getState().messages.at(-1).status).toBe('stopped');

    await expectColdAnswer(await sendQuestion(runtime, 'Why?'));
  });
});

describe('the cache file', () => {
  test('is reused after a restart', async () => {
    const firstRuntime = await startEngineRuntime({ weights });
    await sendQuestion(firstRuntime, LONG_QUESTION);
    const runtime = await reopenAfterRestart(firstRuntime);

    const turn = await sendQuestion(runtime, 'Why?');

    expect(turn.evaluatedTokenCount).toBeLessThanOrEqual(FOLLOW_UP_TOKEN_COUNT);
    await expectColdAnswer(turn);
  });

  test('only costs time when it is truncated', async () => {
    const firstRuntime = await startEngineRuntime({ weights });
    await sendQuestion(firstRuntime, LONG_QUESTION);
    const runtime = await reopenAfterRestart(firstRuntime);
    const { id } = runtime.stores.chatConversation.getState().conversation;
    truncateSync(
      runtime.services.fileSystem.getAbsolutePath(getCachePath(id)),
      99_999,
    );

    const turn = await sendQuestion(runtime, 'Why?');

    expect(turn.evaluatedTokenCount).toBeGreaterThan(LONG_QUESTION.length);
    await expectColdAnswer(turn);
  });
});

describe('idle prefill', () => {
  test('evaluates the system prompt when the screen opens', async () => {
    const runtime = await startEngineRuntime({ weights });
    runtime.stores.settings
      .getState()
      .updateSettings({ systemPrompt: LONG_QUESTION });
    await waitForPrefillAfter(() => showScreen(runtime));

    const turn = await sendQuestion(runtime, 'Why?');

    expect(turn.evaluatedTokenCount).toBe(NEW_TOKEN_COUNT);
    await expectColdAnswer(turn);
  });

  test('evaluates the last answer once its reasoning is dropped', async () => {
    const reply =
      '<|channel>thought\nTwo plus two.<channel|>It is four, as always.';
    const runtime = await startEngineRuntime({
      weights: getScriptedModelPath({ reply }),
    });
    runtime.stores.settings
      .getState()
      .updateSettings({ isThinkingEnabled: true });
    showScreen(runtime);
    await waitForPrefillAfter(() => sendQuestion(runtime, 'What is 2 + 2?'));

    const turn = await sendQuestion(runtime, 'Why?');

    expect(turn.evaluatedTokenCount).toBe(NEW_TOKEN_COUNT);
  });

  test('a send that interrupts it equals a cold run', async () => {
    const runtime = await startEngineRuntime({ weights });
    runtime.stores.settings
      .getState()
      .updateSettings({ systemPrompt: createFillerText(3000) });
    const prefill = jest.spyOn(runtime.services.engine, 'prefill');
    showScreen(runtime);
    await waitUntil(() => prefill.mock.calls.length > 0);

    await expectColdAnswer(await sendQuestion(runtime, 'Why?'));
  });
});

describe('a photo', () => {
  async function startWithPhoto() {
    const runtime = await startEngineRuntime({ weights, projector });
    const store = runtime.stores.imageConversation;
    const path = runtime.context.createTemporaryPath('jpg');
    await runtime.services.fileSystem.writeBytes(path, createTestImage());
    showScreen(runtime, store);
    await waitForPrefillAfter(() =>
      store.getState().startImageConversation(path),
    );
    return runtime;
  }

  test('is evaluated when it is picked', async () => {
    const runtime = await startWithPhoto();

    const turn = await sendQuestion(
      runtime,
      'Why?',
      runtime.stores.imageConversation,
    );

    expect(turn.evaluatedTokenCount).toBe(NEW_TOKEN_COUNT);
    await expectColdAnswer(turn);
  });

  test('is not evaluated again after a restart', async () => {
    const firstRuntime = await startWithPhoto();
    await sendQuestion(
      firstRuntime,
      'What?',
      firstRuntime.stores.imageConversation,
    );
    const runtime = await reopenAfterRestart(firstRuntime, 'imageConversation');

    const turn = await sendQuestion(
      runtime,
      'Why?',
      runtime.stores.imageConversation,
    );

    expect(turn.evaluatedTokenCount).toBeLessThanOrEqual(FOLLOW_UP_TOKEN_COUNT);
    await expectColdAnswer(turn);
  });
});

describe('at the context limit', () => {
  const TURN_COUNT = 30;

  async function runTurns(hasIdleTime: boolean) {
    const runtime = await startEngineRuntime(
      { weights },
      { contextLength: 1024 },
    );
    if (hasIdleTime) {
      showScreen(runtime);
    }
    const turns = [];
    while (turns.length < TURN_COUNT) {
      const addTurn = async () =>
        turns.push(await sendQuestion(runtime, 'Why?'));
      await (hasIdleTime ? waitForPrefillAfter(addTurn) : addTurn());
    }
    return turns.slice(1);
  }

  test('turns are dropped in large steps, and the turns between them reuse the cache', async () => {
    const turns = await runTurns(false);

    const missCount = turns.filter(
      turn => turn.evaluatedTokenCount > FOLLOW_UP_TOKEN_COUNT,
    ).length;
    expect(missCount).toBeGreaterThan(0);
    expect(missCount).toBeLessThanOrEqual(TURN_COUNT / 5);
  });

  test('idle prefill predicts each step', async () => {
    const turns = await runTurns(true);

    const counts = new Set(turns.map(turn => turn.evaluatedTokenCount));
    expect([...counts]).toEqual([NEW_TOKEN_COUNT]);
  });

  test('every answer equals a cold run', async () => {
    const turns = await runTurns(true);

    const engine = await loadTestEngine(weights);
    for (const { request, answer } of turns) {
      await engine.clearCache();
      expect(answer).toBe((await engine.generate(request, () => {})).text);
    }
  });
});
