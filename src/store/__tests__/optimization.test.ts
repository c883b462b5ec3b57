import {
  flushPromises,
  startRuntimeWithModel,
} from '../../../test/helpers/testRuntime';

// The scripted engine is fastest on the GPU, and on the CPU with 4 threads.

function getOverrides({ stores, model }) {
  return stores.settings.getState().engineOverridesByModel[model.id];
}

async function optimizeModel({ stores, model }) {
  await stores.benchmark.getState().optimizeModel(model);
  return stores.benchmark.getState().optimization?.report;
}

/** Replaces the outcome of every load on the GPU. */
function overrideGpuLoad(engine, getResult) {
  const load = engine.load;
  engine.load = async (options, onProgress) =>
    options.backend === 'gpu'
      ? getResult(() => load(options, onProgress))
      : load(options, onProgress);
}

function corruptGpuOutput(engine) {
  engine.scripts = [
    () => ({
      text:
        engine.loadedOptions.backend === 'gpu' ? '@@ @@' : '3 holds 85 maps',
    }),
  ];
}

test('saves the fastest choice and loads the model with it', async () => {
  const runtime = await startRuntimeWithModel();

  const report = await optimizeModel(runtime);

  expect(report).toMatchObject({
    before: { backend: 'cpu', threadCount: 4 },
    after: { backend: 'gpu' },
  });
  expect(getOverrides(runtime)).toEqual({ backend: 'gpu', threadCount: 4 });
  expect(runtime.engine.loadedOptions.backend).toBe('gpu');
});

test('tries no more threads than the phone has processors', async () => {
  const runtime = await startRuntimeWithModel();
  runtime.services.device.processorCount = 6;

  const { trials } = await optimizeModel(runtime);

  expect(trials.map(trial => `${trial.backend} ${trial.threadCount}`)).toEqual([
    'cpu 4',
    'cpu 2',
    'cpu 6',
    'gpu 4',
  ]);
});

test('rejects a faster GPU whose output departs from that of the CPU', async () => {
  const runtime = await startRuntimeWithModel();
  corruptGpuOutput(runtime.engine);

  const report = await optimizeModel(runtime);

  expect(report.trials.at(-1)).toMatchObject({
    backend: 'gpu',
    status: 'wrongOutput',
  });
  expect(runtime.engine.loadedOptions.backend).toBe('cpu');
});

test('moves a model off the GPU that it was using when the output is wrong', async () => {
  const runtime = await startRuntimeWithModel();
  runtime.stores.settings.getState().updateSettings({ backend: 'gpu' });
  corruptGpuOutput(runtime.engine);

  expect(await optimizeModel(runtime)).toMatchObject({
    before: { status: 'wrongOutput' },
    after: { backend: 'cpu', threadCount: 4 },
  });
});

test('reports a GPU load that fell back to the CPU as unavailable', async () => {
  const runtime = await startRuntimeWithModel();
  overrideGpuLoad(runtime.engine, async load => ({
    ...(await load()),
    backend: 'cpu',
  }));

  expect((await optimizeModel(runtime)).trials.at(-1).status).toBe(
    'unavailable',
  );
});

test('skips a choice that fails to load', async () => {
  const runtime = await startRuntimeWithModel();
  overrideGpuLoad(runtime.engine, () =>
    Promise.reject(new Error('Out of memory')),
  );

  const report = await optimizeModel(runtime);

  expect(report.trials.at(-1).status).toBe('failed');
  expect(report.after.backend).toBe('cpu');
});

test('keeps the current settings when the gain is within the noise', async () => {
  const runtime = await startRuntimeWithModel();
  const createSample = decodeTps => ({
    prefillTps: 100,
    decodeTps,
    ttftMs: 100,
  });
  runtime.engine.benchmarkSamples.push(
    ...Array.from({ length: 15 }, (_, index) =>
      createSample(index < 3 ? 20 : 20.2),
    ),
  );

  const report = await optimizeModel(runtime);

  expect(report.after).toBe(report.before);
});

test('keeps a context length override through an optimization and its reset', async () => {
  const runtime = await startRuntimeWithModel();
  runtime.stores.settings
    .getState()
    .setEngineOverrides(runtime.model.id, { contextLength: 2048 });

  await optimizeModel(runtime);
  const optimizedOverrides = getOverrides(runtime);
  runtime.stores.benchmark.getState().resetOptimization(runtime.model.id);

  expect(optimizedOverrides).toEqual({
    contextLength: 2048,
    backend: 'gpu',
    threadCount: 4,
  });
  expect(getOverrides(runtime)).toEqual({ contextLength: 2048 });
});

test('a cancel saves nothing and leaves no trial settings loaded', async () => {
  const runtime = await startRuntimeWithModel();
  runtime.engine.holdNext('benchmark');
  const completion = optimizeModel(runtime);
  await flushPromises();

  runtime.stores.benchmark.getState().cancelMeasurement();
  await completion;
  await flushPromises();

  expect(getOverrides(runtime)).toBeUndefined();
  expect(runtime.engine.loadedOptions).toBeNull();
});
