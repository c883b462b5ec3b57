import { savePromptRun } from '../../../dev/samples/promptLab';
import {
  flushPromises,
  getNoticeError,
  startRuntime,
  startRuntimeWithModel,
} from '../../../test/helpers/testRuntime';
import { createTestServices } from '../../../test/helpers/testServices';

function getLab(runtime) {
  return runtime.stores.promptLab.getState();
}

async function startLab(setup) {
  const runtime = await startRuntimeWithModel(setup);
  getLab(runtime).updateDraft({ template: 'freeForm', input: 'Name a plant' });
  return runtime;
}

async function startStreamingRun(runtime) {
  const reply = runtime.engine.queueManualReply();
  const completion = getLab(runtime).runDraft();
  await reply.emitTokens(['Fern']);
  return { reply, completion };
}

function readRunsAfterRestart(runtime) {
  const restarted = runtime.restart();
  getLab(restarted).loadMoreRuns();
  return getLab(restarted).runs;
}

test('saves a run with its model, prompt, parameters and output', async () => {
  const runtime = await startLab();
  const params = { temperature: 0.2, topK: 5, topP: 0.5, maxTokens: 64 };
  getLab(runtime).updateDraft({ params });
  runtime.engine.queueReply('A green fern');

  await getLab(runtime).runDraft();

  expect(runtime.engine.requests[0].params).toEqual(params);
  expect(readRunsAfterRestart(runtime)).toMatchObject([
    {
      number: 1,
      modelId: 'gemma-4-e2b',
      template: 'freeForm',
      prompt: 'Name a plant',
      params,
      output: 'A green fern',
      status: 'done',
    },
  ]);
});

test('clears the cache before it generates', async () => {
  const runtime = await startLab();

  await getLab(runtime).runDraft();

  expect(runtime.engine.calls.slice(-2)).toEqual(['clearCache', 'generate']);
});

test('keeps the draft through a restart', async () => {
  const runtime = await startLab();

  expect(getLab(runtime.restart()).draft).toMatchObject({
    template: 'freeForm',
    input: 'Name a plant',
  });
});

test('keeps the partial output of a stopped run', async () => {
  const runtime = await startLab();
  const { completion } = await startStreamingRun(runtime);

  getLab(runtime).stopRun();
  await completion;

  expect(readRunsAfterRestart(runtime)).toMatchObject([
    { output: 'Fern', status: 'stopped' },
  ]);
});

test('keeps the partial output of a run whose process was killed', async () => {
  const runtime = await startLab();
  await startStreamingRun(runtime);

  expect(readRunsAfterRestart(runtime)).toMatchObject([
    { output: 'Fern', status: 'stopped' },
  ]);
});

test('keeps the partial output of a run that failed', async () => {
  const runtime = await startLab();
  const { reply, completion } = await startStreamingRun(runtime);

  await reply.fail();
  await completion;

  expect(getLab(runtime).runs).toMatchObject([
    { output: 'Fern', status: 'error', error: { code: 'generationFailed' } },
  ]);
});

test('refuses a prompt that exceeds the context, and keeps the draft', async () => {
  const runtime = await startLab({ modelChanges: { contextLength: 64 } });
  const input = 'word '.repeat(100);
  getLab(runtime).updateDraft({ input });

  await getLab(runtime).runDraft();

  expect(getLab(runtime)).toMatchObject({
    error: { code: 'promptTooLong' },
    runs: [],
    liveRun: null,
    draft: { input },
  });
});

test('ignores a second start while a run streams', async () => {
  const runtime = await startLab();
  await startStreamingRun(runtime);

  await getLab(runtime).runDraft();

  expect(getLab(runtime).runs).toHaveLength(1);
});

test('does not bring back a run that was deleted while it streamed', async () => {
  const runtime = await startLab();
  const { completion } = await startStreamingRun(runtime);

  getLab(runtime).deleteRun(getLab(runtime).liveRun.id);
  await completion;
  await flushPromises();

  expect(readRunsAfterRestart(runtime)).toEqual([]);
});

test('repeats a run with its own prompt and parameters, not those of the draft', async () => {
  const runtime = await startLab();
  const savedRun = savePromptRun(runtime.services);

  await getLab(runtime).repeatRun(savedRun);

  expect(getLab(runtime).runs[0]).toMatchObject({
    number: 2,
    prompt: savedRun.prompt,
    params: savedRun.params,
  });
});

test('keeps the output on screen when it cannot be saved', async () => {
  const runtime = await startLab();
  const { reply, completion } = await startStreamingRun(runtime);
  runtime.services.storage.isWriteFailing = true;

  await reply.finish();
  await completion;

  expect(getLab(runtime).runs[0].output).toBe('Fern');
  expect(getNoticeError(runtime).code).toBe('saveFailed');
});

test('reads saved runs one page at a time, newest first', () => {
  const services = createTestServices();
  Array.from({ length: 45 }, () => savePromptRun(services));
  const runtime = startRuntime(services);

  getLab(runtime).loadMoreRuns();
  const firstPageLength = getLab(runtime).runs.length;
  getLab(runtime).loadMoreRuns();

  expect(firstPageLength).toBe(30);
  expect(getLab(runtime).runs.map(run => run.number)).toEqual(
    Array.from({ length: 45 }, (_, index) => 45 - index),
  );
});
