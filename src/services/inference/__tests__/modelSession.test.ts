import {
  flushPromises,
  startRuntime,
  startRuntimeWithModel,
} from '../../../../test/helpers/testRuntime';
import {
  createTestServices,
  installModel,
} from '../../../../test/helpers/testServices';

function startWithTwoModels() {
  const services = createTestServices();
  const modelA = installModel(services, 'gemma-4-e2b');
  const modelB = installModel(services, 'gemma-3-1b');
  const runtime = startRuntime(services);
  return { ...runtime, session: runtime.context.modelSession, modelA, modelB };
}

afterEach(() => jest.useRealTimers());

test('skips the load when the same model is in memory', async () => {
  const { context, engine, model } = await startRuntimeWithModel();

  await context.modelSession.load(model);

  expect(engine.loads).toHaveLength(1);
});

test('unloads the current model before it loads another', async () => {
  const { session, engine, modelA, modelB } = startWithTwoModels();

  await session.load(modelA);
  await session.load(modelB);

  expect(engine.calls).toEqual(['load', 'unload', 'load']);
});

test('ends with the last of three quick selections', async () => {
  const { session, engine, modelA, modelB } = startWithTwoModels();
  const firstLoad = engine.holdNext('load');
  const results = [session.load(modelA)];
  await flushPromises();

  results.push(session.load(modelB), session.load(modelA));
  firstLoad.resolve();

  expect(await Promise.all(results)).toEqual([false, false, true]);
  expect(session.getState()).toMatchObject({
    status: 'ready',
    modelId: modelA.id,
  });
});

test('enables multi-token prediction for a model with a drafter', async () => {
  const { context } = await startRuntimeWithModel();

  expect(context.modelSession.getState()).toMatchObject({ isMtpEnabled: true });
});

test('loads again when the engine settings have changed', async () => {
  const { context, stores, engine, model } = await startRuntimeWithModel();

  stores.settings.getState().updateSettings({ threadCount: 2 });
  await context.modelSession.load(model);

  expect(engine.loads.map(load => load.threadCount)).toEqual([4, 2]);
});

test('marks a load as slow after 90 s', async () => {
  jest.useFakeTimers();
  const { session, engine, modelA } = startWithTwoModels();
  engine.holdNext('load');
  void session.load(modelA);

  await jest.advanceTimersByTimeAsync(89_999);
  expect(session.getState()).toMatchObject({ isSlow: false });
  await jest.advanceTimersByTimeAsync(1);
  expect(session.getState()).toMatchObject({ isSlow: true });
});

test('returns from a cancelled load before the engine does', async () => {
  const { session, engine, modelA } = startWithTwoModels();
  engine.holdNext('load');
  const result = session.load(modelA);
  await flushPromises();

  void session.unload();

  expect(await result).toBe(false);
  expect(session.getState().status).toBe('idle');
});

test('releases the context of a cancelled load when it arrives', async () => {
  const { session, engine, modelA } = startWithTwoModels();
  const nativeLoad = engine.holdNext('load');
  void session.load(modelA);
  await flushPromises();

  const release = session.unload();
  nativeLoad.resolve();
  await release;

  expect(engine.calls).toEqual(['load', 'unload']);
});

test('reports a failed load with the name of the model', async () => {
  const { session, engine, modelA } = startWithTwoModels();
  engine.failNext('load');

  await session.load(modelA);

  expect(session.getState()).toMatchObject({
    status: 'failed',
    error: { code: 'modelLoadFailed', values: { name: 'Gemma 4 E2B' } },
  });
});

test('remembers a load during which the process died, and loads nothing by itself', async () => {
  const { session, engine, modelA, restart } = startWithTwoModels();
  engine.holdNext('load');
  void session.load(modelA);
  await flushPromises();

  const relaunched = restart();
  await flushPromises();

  expect(relaunched.stores.session.getState().interruptedLoad?.modelId).toBe(
    modelA.id,
  );
  expect(relaunched.engine.loads).toEqual([]);
});

test('reports no interrupted load after one that finished', async () => {
  const { restart } = await startRuntimeWithModel();

  expect(restart().stores.session.getState().interruptedLoad).toBeNull();
});

test('keeps the model through an app switch', async () => {
  const { context, services } = await startRuntimeWithModel();

  services.lifecycle.setForeground(false);
  services.lifecycle.setForeground(true);

  expect(context.modelSession.getState().status).toBe('ready');
});

test('releases the model on a memory warning in the background', async () => {
  const { engine, services } = await startRuntimeWithModel();

  services.lifecycle.setForeground(false);
  services.lifecycle.emitMemoryWarning();
  await flushPromises();

  expect(engine.loadedOptions).toBeNull();
});

test('loads a model although the disk is full', async () => {
  const { session, services, modelA } = startWithTwoModels();
  services.storage.isWriteFailing = true;

  expect(await session.load(modelA)).toBe(true);
});

test('remembers that the process died while it loaded the projector', async () => {
  const { context, engine, model, restart } = await startRuntimeWithModel();
  engine.holdNext('loadProjector');
  void context.inference.preloadProjector();
  await flushPromises();

  expect(restart().stores.session.getState().interruptedLoad?.modelId).toBe(
    model.id,
  );
});
