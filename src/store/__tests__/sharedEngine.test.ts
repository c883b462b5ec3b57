import {
  flushPromises,
  startRuntimeWithModel,
} from '../../../test/helpers/testRuntime';

/** Each feature's way to start work on the engine, and its busy flag. */
const FEATURES = {
  chat: {
    start: stores => stores.chatConversation.getState().sendMessage('Hello'),
    isBusy: stores => stores.chatConversation.getState().isReplying,
  },
  skills: {
    start: stores => stores.skillsConversation.getState().sendMessage('Hello'),
    isBusy: stores => stores.skillsConversation.getState().isReplying,
  },
  promptLab: {
    start(stores) {
      stores.promptLab.getState().updateDraft({ input: 'Hello' });
      return stores.promptLab.getState().runDraft();
    },
    isBusy: stores => stores.promptLab.getState().liveRun !== null,
  },
  garden: {
    start: stores => stores.garden.getState().sendCommand('Plant a rose'),
    isBusy: stores => stores.garden.getState().isWorking,
  },
};
const FEATURE_NAMES = Object.keys(FEATURES);

test('a request waits for the reply of another feature, and both get their own text', async () => {
  const { stores, engine } = await startRuntimeWithModel();
  const chatReply = engine.queueManualReply();
  engine.queueReply('Lab output');
  const chat = FEATURES.chat.start(stores);
  await chatReply.emitTokens(['Chat ']);
  const promptRun = FEATURES.promptLab.start(stores);

  await chatReply.emitTokens(['answer']);
  await chatReply.finish();
  await Promise.all([chat, promptRun]);

  expect([
    stores.chatConversation.getState().messages[1].text,
    stores.promptLab.getState().runs[0].output,
  ]).toEqual(['Chat answer', 'Lab output']);
});

test('stopping a waiting request leaves the running reply of another feature', async () => {
  const { stores, engine } = await startRuntimeWithModel();
  const chatReply = engine.queueManualReply();
  void FEATURES.chat.start(stores);
  await chatReply.emitTokens(['Chat ']);
  const promptRun = FEATURES.promptLab.start(stores);

  stores.promptLab.getState().stopRun();
  await promptRun;

  expect(FEATURES.chat.isBusy(stores)).toBe(true);
});

test.each(FEATURE_NAMES)(
  'deleting the model while %s generates ends all running and waiting work',
  async firstName => {
    const { stores, engine, services, model } = await startRuntimeWithModel();
    const reply = engine.queueManualReply();
    void FEATURES[firstName].start(stores);
    await reply.emitTokens(['[']);
    FEATURE_NAMES.forEach(name => void FEATURES[name].start(stores));

    await stores.models.getState().deleteModel(model.id);
    await flushPromises();

    expect({
      busyNames: FEATURE_NAMES.filter(name => FEATURES[name].isBusy(stores)),
      requestCount: engine.requests.length,
      isKeptAwake: services.display.isKeptAwake,
      paths: services.fileSystem.getPaths(),
    }).toEqual({
      busyNames: [],
      requestCount: 1,
      isKeptAwake: false,
      paths: [],
    });
  },
);
