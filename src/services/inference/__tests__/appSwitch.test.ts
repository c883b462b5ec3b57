import {
  flushPromises,
  startRuntime,
  startRuntimeWithModel,
} from '../../../../test/helpers/testRuntime';
import {
  createTestServices,
  installModel,
} from '../../../../test/helpers/testServices';

/** Runs a load whose native part ends while the app is in the background, and then returns to the app. */
async function loadAcrossAppSwitch(backend, endNativeLoad) {
  const services = createTestServices();
  const model = installModel(services);
  const { context, engine } = startRuntime(services);
  const nativeLoad = engine.holdNext('load');
  const result = context.modelSession.load(model, { settings: { backend } });
  await flushPromises();

  services.lifecycle.setForeground(false);
  endNativeLoad(nativeLoad, engine);
  await flushPromises();
  services.lifecycle.setForeground(true);
  await result;
  return { session: context.modelSession.getState(), engine };
}

test('starts no native load in the background', async () => {
  const services = createTestServices();
  const model = installModel(services);
  const { context, engine } = startRuntime(services);
  services.lifecycle.setForeground(false);

  void context.modelSession.load(model);
  await flushPromises();

  expect(engine.loads).toEqual([]);
});

test('repeats a GPU load that fell back to the CPU in the background', async () => {
  const { session } = await loadAcrossAppSwitch('gpu', (nativeLoad, engine) => {
    nativeLoad.resolve();
    // The scripted engine reports the backend of the options that it received.
    engine.loads[0].backend = 'cpu';
  });

  expect(session).toMatchObject({ settings: { backend: 'gpu' } });
});

test('repeats a load that failed in the background', async () => {
  const { session } = await loadAcrossAppSwitch('gpu', nativeLoad =>
    nativeLoad.reject(new Error('Metal is unavailable')),
  );

  expect(session.status).toBe('ready');
});

test('keeps a load that succeeded in the background', async () => {
  const { engine } = await loadAcrossAppSwitch('gpu', nativeLoad =>
    nativeLoad.resolve(),
  );

  expect(engine.calls).toEqual(['load']);
});

test('reports a generation that the app switch made fail as stopped', async () => {
  const { stores, engine, services } = await startRuntimeWithModel();
  const reply = engine.queueManualReply();
  const sending = stores.chatConversation.getState().sendMessage('Count');
  await reply.emitTokens(['One']);
  // Metal fails the running batch before the engine reads its stop flag.
  engine.stop = () => void reply.fail();

  services.lifecycle.setForeground(false);
  await sending;

  expect(stores.chatConversation.getState().messages[1]).toMatchObject({
    status: 'stopped',
    text: 'One',
  });
});
